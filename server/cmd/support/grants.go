package main

import (
	"context"
	"fmt"
	"net/http"
	"net/url"
	"os"
	"regexp"
	"strings"

	"github.com/urfave/cli/v3"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"gangway/api"
	"gangway/internal/adminclient"
)

// addressPattern matches a word that contains "@". The server decides whether it is valid.
var addressPattern = regexp.MustCompile(`[^\s\pZ\p{Cf},;"<>]*@[^\s\pZ\p{Cf},;"<>]*`)

func newGrantCommand() *cli.Command {
	return adminclient.NewCommand(&cli.Command{
		Name:      "grant",
		Usage:     "give a subscription to every address in a text or CSV file, with or without an account",
		ArgsUsage: "FILE",
		Flags: []cli.Flag{
			&cli.StringFlag{Name: "tier", Usage: "premium or gold", Required: true},
			&cli.IntFlag{Name: "months", Usage: "1, 3 or 6", Required: true},
			&cli.StringFlag{Name: "batch", Usage: "an `ID` such as invoice-17; repeating it grants nothing twice", Required: true},
		},
	}, func(ctx context.Context, command *cli.Command, client *adminclient.Client) error {
		emails, err := readAddresses(command)
		if err != nil {
			return err
		}
		request := api.GrantBatchRequest{
			BatchID: command.String("batch"), Emails: emails, Tier: api.PaidTier(command.String("tier")), PlanMonths: api.PlanMonths(command.Int("months")),
		}
		var batch api.GrantBatch
		if err := client.SendJSON(ctx, http.MethodPost, "/admin/grant-batches", request, &batch); err != nil {
			return err
		}
		counts := map[api.BatchGrantStatus]int{}
		for _, grant := range batch.Grants {
			counts[grant.Status]++
			fmt.Fprintf(command.Writer, "%s\t%s\t%s\n", grant.Email, grant.Status, grant.GrantID)
		}
		fmt.Fprintf(command.ErrWriter, "%d granted, %d pending until sign-in, %d repeated\n",
			counts[api.BatchGrantStatusGranted], counts[api.BatchGrantStatusPending], counts[api.BatchGrantStatusRepeated])
		return nil
	})
}

// readAddresses returns the addresses in the command's file, and reports each line that has none.
func readAddresses(command *cli.Command) (emails []string, err error) {
	path := command.Args().First()
	data, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	text, _, err := transform.String(unicode.BOMOverride(unicode.UTF8.NewDecoder()), string(data))
	if err != nil {
		return nil, fmt.Errorf("decode %s: %w", path, err)
	}
	if strings.ContainsRune(text, 0) {
		return nil, fmt.Errorf("%s is not a text file; save it as CSV", path)
	}
	for index, line := range strings.Split(text, "\n") {
		lineEmails := addressPattern.FindAllString(line, -1)
		if line = strings.TrimSpace(line); len(lineEmails) == 0 && line != "" {
			fmt.Fprintf(command.ErrWriter, "%s:%d: skipped, because it has no address: %q\n", path, index+1, line)
		}
		emails = append(emails, lineEmails...)
	}
	if len(emails) == 0 {
		return nil, fmt.Errorf("%s has no e-mail address", path)
	}
	return emails, nil
}

func newRevokeGrantCommand() *cli.Command {
	return adminclient.NewCommand(&cli.Command{
		Name:      "revoke-grant",
		Usage:     "remove a pending grant, or the unused time of one",
		ArgsUsage: "GRANT_ID",
	}, func(ctx context.Context, command *cli.Command, client *adminclient.Client) error {
		grantID := strings.TrimPrefix(command.Args().First(), "grant:") // find-learner prints this prefix.
		if err := client.SendJSON(ctx, http.MethodDelete, "/admin/entitlements/"+url.PathEscape(grantID), nil, nil); err != nil {
			return err
		}
		fmt.Fprintf(command.Writer, "Revoked %s.\n", grantID)
		return nil
	})
}
