"""The sign-in message, and its delivery by SMTP."""

import smtplib
import ssl
from datetime import timedelta
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

from flask import current_app

from fretleaf.accounts.codes import CODE_LIFETIME

SMTP_TIMEOUT_SECONDS = 20

BODY_TEMPLATE = """\
Your Fretleaf sign-in code is {code}

It works once, within {minute_count} minutes.
If you didn't ask for it, you can ignore this message.
"""


def build_code_message(email: str, code: str) -> EmailMessage:
    sender = current_app.config["MAIL_FROM"]
    _, sender_address = parseaddr(sender)
    message = EmailMessage()
    message["Subject"] = f"{code} is your Fretleaf sign-in code"
    message["From"] = sender
    message["To"] = email
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
    minute_count = CODE_LIFETIME // timedelta(minutes=1)
    message.set_content(BODY_TEMPLATE.format(code=code, minute_count=minute_count))
    return message


def connect_to_mail_server() -> smtplib.SMTP:
    host, port = current_app.config["SMTP_HOST"], current_app.config["SMTP_PORT"]
    if current_app.config["SMTP_SECURITY"] == "tls":
        # smtplib verifies no certificate unless it is given a context.
        context = ssl.create_default_context()
        return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
    return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)


def send_message(message: EmailMessage) -> None:
    config = current_app.config
    with connect_to_mail_server() as connection:
        if config["SMTP_SECURITY"] == "starttls":
            connection.starttls(context=ssl.create_default_context())
        if config["SMTP_USERNAME"]:
            connection.login(config["SMTP_USERNAME"], config["SMTP_PASSWORD"])
        connection.send_message(message)
