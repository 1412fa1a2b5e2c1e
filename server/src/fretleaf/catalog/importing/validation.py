"""The rules for an imported song, whichever format it came from."""

import re
import unicodedata
from typing import Any

from marshmallow import Schema, ValidationError, fields, pre_load
from marshmallow.validate import Length, OneOf, Range, Regexp

from fretleaf.catalog import limits
from fretleaf.catalog.importing.identity import hash_content, hash_origin
from fretleaf.catalog.importing.notation import infer_song_type
from fretleaf.catalog.importing.records import IncomingSong, Rejection, SongContent, SourceRow
from fretleaf.catalog.importing.sheets import normalize_newlines
from fretleaf.video.ids import VIDEO_ID_PATTERN

UNSTORABLE_CHARACTER = re.compile(r"[\0\ud800-\udfff]")
MBID_PATTERN = r"[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}"
TYPE_SPELLINGS = {"chord": "chords", "tabs": "tab"}


def check_storable(text: str) -> None:
    if UNSTORABLE_CHARACTER.search(text):
        raise ValidationError("Must not contain a NUL character or an unpaired surrogate.")


def build_text_validators(max_length: int) -> list[Any]:
    return [Length(max=max_length), check_storable]


def build_format_validator(pattern: str, description: str) -> Regexp:
    return Regexp(rf"{pattern}\Z", error=f"{{input!r:.80}} is not {description}.")


class ImportedSongSchema(Schema):
    id = fields.String(
        load_default=None,
        validate=build_format_validator(
            limits.SONG_ID_PATTERN, "1 to 64 letters, digits, hyphens, underscores or inner dots"
        ),
    )
    title = fields.String(required=True, validate=build_text_validators(limits.MAX_NAME_LENGTH))
    artist = fields.String(load_default="", validate=build_text_validators(limits.MAX_NAME_LENGTH))
    artist_mbid = fields.String(
        load_default=None, validate=build_format_validator(MBID_PATTERN, "a MusicBrainz id")
    )
    type = fields.String(load_default=None, validate=OneOf(limits.SONG_TYPES))
    body = fields.String(required=True, validate=build_text_validators(limits.MAX_BODY_LENGTH))
    original_key = fields.String(
        load_default=None, validate=build_text_validators(limits.MAX_KEY_LENGTH)
    )
    video_id = fields.String(
        load_default=None,
        validate=build_format_validator(VIDEO_ID_PATTERN, "an 11-character YouTube video id"),
    )
    rating_count = fields.Integer(load_default=0, validate=Range(0, limits.MAX_RATING_COUNT))

    @pre_load
    def clean_fields(self, row: dict[str, Any], **kwargs: object) -> dict[str, Any]:
        """Accept ratingCount, rating_count and "Rating Count". Drop unknown and blank fields."""
        cleaned = {}
        for key, value in row.items():
            name = FIELD_NAMES.get(key.lower().replace("_", "").replace(" ", ""))
            if name and value is not None and str(value).strip():
                cleaned[name] = clean_value(name, value)
        return cleaned


song_schema = ImportedSongSchema()
FIELD_NAMES = {name.replace("_", ""): name for name in song_schema.fields}


def clean_value(field_name: str, value: object) -> object:
    # Exporters write a numeric id, or a title such as 1979, as a JSON number.
    if type(value) not in (str, int, float):
        return value
    if field_name == "body":
        return normalize_newlines(str(value))
    text = unicodedata.normalize("NFC", " ".join(str(value).split()))
    if field_name == "type":
        return TYPE_SPELLINGS.get(text.lower(), text.lower())
    # pandas writes the integers of a column that has gaps as 12.0.
    return text.removesuffix(".0") if isinstance(value, float) else text


def validate_row(row: SourceRow, origin_prefix: str) -> IncomingSong | Rejection:
    try:
        values = song_schema.load(row.fields)
    except ValidationError as error:
        reasons = [f"{name}: {messages[0]}" for name, messages in error.messages_dict.items()]
        return Rejection(row.location, " ".join(reasons))
    declared_id = values.pop("id")
    rating_count = values.pop("rating_count")
    values["type"] = values["type"] or infer_song_type(values["body"])
    content = SongContent(**values)
    origin_hash = None if declared_id else hash_origin(origin_prefix, row.location, content)
    return IncomingSong(
        row.location, declared_id, content, rating_count, hash_content(content), origin_hash
    )
