package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"time"

	"github.com/urfave/cli/v3"

	"gangway/api"
	"gangway/internal/adminclient"
)

const printedAttemptCount = 5

func newFindLearnerCommand() *cli.Command {
	return adminclient.NewCommand(&cli.Command{
		Name:      "find-learner",
		Usage:     "show the accounts with an e-mail address, name, user id, certificate code or payment id",
		ArgsUsage: "QUERY",
	}, func(ctx context.Context, command *cli.Command, client *adminclient.Client) error {
		var list api.LearnerList
		if err := client.SendJSON(ctx, http.MethodGet, "/admin/learners?query="+url.QueryEscape(command.Args().First()), nil, &list); err != nil {
			return err
		}
		if len(list.Learners) == 0 {
			return errors.New("no learner matches the whole QUERY")
		}
		for _, learner := range list.Learners {
			printLearner(command.Writer, learner)
		}
		return nil
	})
}

func newChangeEmailCommand() *cli.Command {
	return adminclient.NewCommand(&cli.Command{
		Name:      "change-email",
		Usage:     "move an account to another address, and sign its phones out",
		ArgsUsage: "OLD_EMAIL NEW_EMAIL",
	}, func(ctx context.Context, command *cli.Command, client *adminclient.Client) error {
		var user api.User
		change := api.EmailChange{Email: command.Args().Get(0), NewEmail: command.Args().Get(1)}
		if err := client.SendJSON(ctx, http.MethodPost, "/admin/email-changes", change, &user); err != nil {
			return err
		}
		fmt.Fprintf(command.Writer, "The learner can now sign in as %s. Their phones were signed out.\n", user.Email)
		return nil
	})
}

func printLearner(output io.Writer, learner api.Learner) {
	user := learner.User
	printRow := func(label, format string, values ...any) {
		fmt.Fprintf(output, "%-14s%s\n", label, fmt.Sprintf(format, values...))
	}
	printRow("Account", "%s, since %s", user.Email, formatDate(&user.CreatedAt))
	printRow("User id", "%s", user.ID)
	printRow("Names", "%q, on new certificates %q", user.DisplayName, user.CertificateName)
	printRow("Sessions", "%d", learner.SessionCount)
	printRow("Studies", "%s %s, explained in %s, %d points", user.StudyLang, user.CurrentLevel, user.ExplainLang, user.Points)
	if user.LastStudyDate != nil {
		printRow("Last study", "%s", user.LastStudyDate)
	}
	printRow("Subscription", "%s, %s, end date %s", learner.Entitlement.Tier, learner.Entitlement.Status, formatDate(learner.Entitlement.PeriodEnd))
	for _, payment := range learner.Payments {
		printRow("Payment", "%s, %d-month %s, %s, payment date %s", payment.ID, payment.PlanMonths, payment.Tier, payment.Status, formatDate(payment.PaidAt))
	}
	for _, attempt := range learner.ExamAttempts[max(0, len(learner.ExamAttempts)-printedAttemptCount):] {
		printRow("Test", "%s", formatAttempt(attempt))
	}
	for _, certificate := range learner.Certificates {
		printRow("Certificate", "%s", formatCertificate(certificate))
	}
	fmt.Fprintln(output)
}

func formatAttempt(attempt api.ExamAttempt) string {
	subject, result := string(attempt.Kind), "open"
	if attempt.Level != nil {
		subject = string(*attempt.Level)
	} else if attempt.Position != nil {
		subject = string(*attempt.Position)
	}
	if attempt.ScorePct != nil {
		result = fmt.Sprintf("%d%%", *attempt.ScorePct)
	}
	return fmt.Sprintf("%s %s, %s, %s", attempt.StudyLang, subject, formatDate(&attempt.StartedAt), result)
}

func formatDate(instant *time.Time) string {
	if instant == nil {
		return "none"
	}
	return instant.Format(time.DateOnly)
}
