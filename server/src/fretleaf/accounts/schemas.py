import unicodedata

from marshmallow import ValidationError, fields
from marshmallow.validate import Length, Regexp

from fretleaf.accounts.codes import CODE_LENGTH
from fretleaf.schemas import CamelCaseSchema

# The longest address that SMTP can carry (RFC 5321).
MAX_EMAIL_LENGTH = 254
ENCODED_WORD_PREFIX = "=?"


def normalize_email(email: object) -> str:
    """Return the canonical form of `email`, a JSON value that is not yet validated."""
    return unicodedata.normalize("NFC", email.strip().lower()) if isinstance(email, str) else ""


def validate_plain_text(email: str) -> None:
    # Mail software decodes an RFC 2047 word, and would deliver the code to another address.
    if not email.isprintable() or ENCODED_WORD_PREFIX in email:
        raise ValidationError("Must contain no control character and no encoded word.")


class CodeRequestSchema(CamelCaseSchema):
    email = fields.Email(
        required=True,
        validate=[Length(max=MAX_EMAIL_LENGTH), validate_plain_text],
        pre_load=normalize_email,
    )


class VerifyRequestSchema(CodeRequestSchema):
    code = fields.String(required=True, validate=Regexp(f"^[0-9]{{{CODE_LENGTH}}}$"))


class CredentialsSchema(CamelCaseSchema):
    token = fields.String(required=True)
    user_id = fields.UUID(required=True)
