package main

import (
	"context"
	"fmt"
	"net/http"
	"net/url"

	"github.com/urfave/cli/v3"

	"gangway/api"
	"gangway/internal/adminclient"
	"gangway/internal/certificate"
)

func newCorrectCertificateCommand() *cli.Command {
	return adminclient.NewCommand(&cli.Command{
		Name:      "correct-certificate",
		Usage:     "change the name on a certificate, and keep its code and date",
		ArgsUsage: "CODE NAME",
	}, func(ctx context.Context, command *cli.Command, client *adminclient.Client) error {
		return updateCertificate(ctx, command, client, api.CertificateUpdate{CertificateName: new(command.Args().Get(1))})
	})
}

func newRevocationCommand(name, usage string, isRevoked bool) *cli.Command {
	return adminclient.NewCommand(&cli.Command{Name: name, Usage: usage, ArgsUsage: "CODE"},
		func(ctx context.Context, command *cli.Command, client *adminclient.Client) error {
			return updateCertificate(ctx, command, client, api.CertificateUpdate{Revoked: &isRevoked})
		})
}

func updateCertificate(ctx context.Context, command *cli.Command, client *adminclient.Client, update api.CertificateUpdate) error {
	var updated api.Certificate
	if err := client.SendJSON(ctx, http.MethodPatch, "/admin/certificates/"+url.PathEscape(command.Args().First()), update, &updated); err != nil {
		return err
	}
	fmt.Fprintln(command.Writer, formatCertificate(updated))
	return nil
}

func formatCertificate(issued api.Certificate) string {
	status := "valid"
	if issued.Revoked {
		status = "revoked"
	}
	return fmt.Sprintf("%s, %s, %q, %s, %s", issued.Code, status, issued.NameOnCertificate, certificate.FormatSubject(issued, api.ExplainLangEn), issued.IssueDate)
}
