from marshmallow import fields
from marshmallow.validate import ContainsNoneOf, Length, OneOf, Range

from fretleaf.catalog import limits
from fretleaf.schemas import CamelCaseSchema, Timestamp

reject_nul = ContainsNoneOf("\0", error="Must not contain a NUL character.")


class SongHeadingSchema(CamelCaseSchema):
    id = fields.String(required=True)
    title = fields.String(required=True)
    artist = fields.String(required=True, metadata={"description": "Empty when unknown."})
    type = fields.String(required=True, validate=OneOf(limits.SONG_TYPES))


class SongSummarySchema(SongHeadingSchema):
    rating_count = fields.Integer(required=True)


class SongSchema(SongHeadingSchema):
    artist_mbid = fields.String(required=True, allow_none=True)
    body = fields.String(required=True)
    original_key = fields.String(required=True, allow_none=True)
    video_id = fields.String(required=True, allow_none=True)
    updated_at = Timestamp(required=True)


class SongSearchSchema(CamelCaseSchema):
    query = fields.String(
        data_key="q",
        required=True,
        validate=[Length(limits.MIN_QUERY_LENGTH, limits.MAX_QUERY_LENGTH), reject_nul],
    )
    page = fields.Integer(load_default=1, validate=Range(1, limits.MAX_RESULT_COUNT))
    page_size = fields.Integer(
        data_key="limit",
        load_default=limits.DEFAULT_PAGE_SIZE,
        validate=Range(1, limits.MAX_PAGE_SIZE),
    )


class SongPageSchema(CamelCaseSchema):
    items = fields.Nested(SongSummarySchema, many=True, required=True)
    next = fields.Integer(
        required=True,
        allow_none=True,
        metadata={"description": "The next page number, or null on the last page."},
    )


class SongBatchRequestSchema(CamelCaseSchema):
    ids = fields.List(fields.String(), required=True, validate=Length(max=limits.MAX_BATCH_SIZE))


class SongBatchSchema(CamelCaseSchema):
    items = fields.Nested(SongSchema, many=True, required=True)
