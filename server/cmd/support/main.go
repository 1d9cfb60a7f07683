// Command support is the operator's tool for learners' accounts. docs/support.md describes it.
package main

import (
	"github.com/urfave/cli/v3"

	"gangway/internal/adminclient"
)

func main() {
	adminclient.RunTool(newRootCommand())
}

func newRootCommand() *cli.Command {
	return &cli.Command{
		Name:  "support",
		Usage: "look up and help Gangway's learners",
		Commands: []*cli.Command{
			newFindLearnerCommand(),
			newChangeEmailCommand(),
			newCorrectCertificateCommand(),
			newRevocationCommand("revoke-certificate", "make a certificate invalid", true),
			newRevocationCommand("reinstate-certificate", "make a revoked certificate valid again", false),
			newGrantCommand(),
			newRevokeGrantCommand(),
		},
	}
}
