"""A local SMTP server: `python -m dev.mail_sink MAILDIR` prints and stores each sign-in code."""

import re
import signal
from argparse import ArgumentParser
from email.message import Message
from pathlib import Path

from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Mailbox

from dev.settings import read_dev_settings

LOOPBACK_ADDRESS = "127.0.0.1"
CODE_PATTERN = re.compile(r"\b\d{6}\b")
STOP_SIGNALS = {signal.SIGINT, signal.SIGTERM}


def read_code(message: Message) -> str | None:
    match = CODE_PATTERN.search(message.get("Subject", ""))
    return match.group() if match else None


class CodePrintingMailbox(Mailbox):
    def handle_message(self, message: Message) -> None:
        super().handle_message(message)
        print(f"Sign-in code for {message['To']}: {read_code(message)}", flush=True)


def create_maildir(maildir: Path) -> None:
    # mailbox.Maildir creates no subdirectories in a directory that exists already.
    for name in ("tmp", "new", "cur"):
        (maildir / name).mkdir(parents=True, exist_ok=True)


def main() -> None:
    parser = ArgumentParser(description=__doc__)
    parser.add_argument("maildir", type=Path)
    maildir = parser.parse_args().maildir
    port = int(read_dev_settings()["SMTP_PORT"])

    create_maildir(maildir)
    signal.pthread_sigmask(signal.SIG_BLOCK, STOP_SIGNALS)
    controller = Controller(CodePrintingMailbox(maildir), hostname=LOOPBACK_ADDRESS, port=port)
    controller.start()
    print(f"Mail sink listening on {LOOPBACK_ADDRESS}:{port}", flush=True)
    signal.sigwait(STOP_SIGNALS)
    controller.stop()


if __name__ == "__main__":
    main()
