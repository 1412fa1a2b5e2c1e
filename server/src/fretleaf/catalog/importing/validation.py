"""The rules for an imported song, whichever format it came from.

They are declared with msgspec because marshmallow would add minutes to a million rows.
"""

import unicodedata
from typing import Annotated, Any

import msgspec
from msgspec import Meta

from fretleaf.catalog import limits
from fretleaf.catalog.importing.identity import hash_content, hash_origin
from fretleaf.catalog.importing.notation import infer_song_type
from fretleaf.catalog.importing.records import IncomingSong, Rejection, SongContent, SourceRow
from fretleaf.catalog.importing.text import normalize_newlines
from fretleaf.catalog.search.terms import build_name_terms
from fretleaf.video.schemas import VIDEO_ID_PATTERN

MBID_PATTERN = r"^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$"
TYPE_SPELLINGS = {"chord": "chords", "tabs": "tab"}


class SongFields(msgspec.Struct):
    title: Annotated[str, Meta(max_length=limits.MAX_NAME_LENGTH)]
    body: Annotated[str, Meta(max_length=limits.MAX_BODY_LENGTH)]
    id: Annotated[str, Meta(pattern=limits.SONG_ID_PATTERN)] | None = None
    artist: Annotated[str, Meta(max_length=limits.MAX_NAME_LENGTH)] = ""
    artist_mbid: Annotated[str, Meta(pattern=MBID_PATTERN)] | None = None
    type: limits.SongType | None = None
    original_key: Annotated[str, Meta(max_length=limits.MAX_ORIGINAL_KEY_LENGTH)] | None = None
    video_id: Annotated[str, Meta(pattern=VIDEO_ID_PATTERN)] | None = None
    rating_count: Annotated[int, Meta(ge=0, le=limits.MAX_RATING_COUNT)] = 0


FIELD_NAMES = {name.replace("_", ""): name for name in SongFields.__struct_fields__}


def validate_row(row: SourceRow, origin_prefix: str) -> IncomingSong | Rejection:
    try:
        fields = msgspec.convert(clean_fields(row.fields), SongFields, strict=False)
    except msgspec.ValidationError as error:
        return Rejection(row.location, str(error))
    content = SongContent(
        title=fields.title,
        artist=fields.artist,
        artist_mbid=fields.artist_mbid,
        type=fields.type or infer_song_type(fields.body),
        body=fields.body,
        original_key=fields.original_key,
        video_id=fields.video_id,
    )
    return IncomingSong(
        location=row.location,
        declared_id=fields.id,
        content=content,
        rating_count=fields.rating_count,
        content_hash=hash_content(content),
        origin_hash=None if fields.id else hash_origin(origin_prefix, row.location, content),
        title_terms=build_name_terms(fields.title),
        artist_terms=build_name_terms(fields.artist),
    )


def clean_fields(fields: dict[str, Any]) -> dict[str, object]:
    """Accept ratingCount, rating_count and "Rating Count". Drop unknown and blank fields."""
    cleaned_fields = {}
    for key, value in fields.items():
        name = FIELD_NAMES.get(key.lower().replace("_", "").replace(" ", ""))
        if name and value is not None and str(value).strip():
            cleaned_fields[name] = clean_value(name, value)
    return cleaned_fields


def clean_value(field_name: str, value: object) -> object:
    # Exporters write a numeric id, or a title such as 1979, as a JSON number.
    if type(value) is int:
        return str(value)
    if not isinstance(value, str):
        return value
    if "\0" in value:
        raise msgspec.ValidationError(f"Expected no NUL character - at `$.{field_name}`")
    if field_name == "body":
        return normalize_newlines(value)
    text = unicodedata.normalize("NFC", " ".join(value.split()))
    if field_name == "type":
        return TYPE_SPELLINGS.get(text.lower(), text.lower())
    return text
