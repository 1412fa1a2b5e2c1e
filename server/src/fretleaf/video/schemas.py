from marshmallow import fields
from marshmallow.validate import Length, Regexp

from fretleaf.schemas import CamelCaseSchema

# YouTube's format.
VIDEO_ID_LENGTH = 11
VIDEO_ID_PATTERN = rf"^[A-Za-z0-9_-]{{{VIDEO_ID_LENGTH}}}$"


class EmbedPathSchema(CamelCaseSchema):
    # Length refuses the trailing newline that `$` allows.
    video_id = fields.String(
        required=True, validate=[Regexp(VIDEO_ID_PATTERN), Length(equal=VIDEO_ID_LENGTH)]
    )
