"""The fields of each record type."""

from functools import partial
from typing import Any
from uuid import UUID, uuid5

from marshmallow import EXCLUDE, ValidationError, fields, post_load, validates_schema
from marshmallow.validate import Equal, Length, OneOf, Range

from fretleaf.catalog.limits import MAX_BODY_LENGTH, MAX_NAME_LENGTH, SONG_TYPES
from fretleaf.schemas import CamelCaseSchema
from fretleaf.sync.conflicts import CONFLICT_COPY_SUFFIX, NOTE_DIVIDER
from fretleaf.sync.fields import Integer, Text, Time, require_short_list
from fretleaf.sync.records import RecordType

MAX_SONG_REF_LENGTH = 500
MAX_CATEGORY_NAME_LENGTH = 40
MAX_NEW_NOTE_LENGTH = 5_000
MAX_PINNED_VOICING_COUNT = 200
MAX_POSITION_COUNT = 16
MAX_OFFSET_SEMITONES = 11
MAX_CAPO_FRET = 11
MAX_SCROLL_SPEED = 10

# Part of the stored format: the app derives the same ids from it.
RECORD_ID_NAMESPACE = UUID("6f1d2c3e-8a47-4b59-9c10-5e7f3a2b8d64")

# A favorite caches a catalog song, so it has the catalog's limits.
validate_label = Length(max=MAX_NAME_LENGTH)
validate_body = Length(max=MAX_BODY_LENGTH)
validate_song_type = OneOf(SONG_TYPES)


def validate_song_title(title: str) -> None:
    """The suffix of a conflict copy does not count towards the limit."""
    validate_label(title.removesuffix(CONFLICT_COPY_SUFFIX))


class RecordSchema(CamelCaseSchema):
    class Meta:
        # Drops `ownerId`, and the payload of a tombstone.
        unknown = EXCLUDE

    id = fields.UUID(required=True)
    updated_at = Time(required=True)
    deleted = fields.Boolean(required=True, validate=Equal(False))


class TextRecordSchema(RecordSchema):
    base_updated_at = Time(
        allow_none=True,
        load_only=True,
        metadata={"description": "The updatedAt that the edit started from, or null if new."},
    )


class SongRecordSchema(RecordSchema):
    song_ref = Text(required=True, validate=Length(1, MAX_SONG_REF_LENGTH))


class TombstoneSchema(TextRecordSchema):
    deleted = fields.Boolean(required=True, validate=Equal(True))


class FavoriteSchema(SongRecordSchema):
    category_id = fields.UUID(load_default=None)
    sort_index = Integer(required=True)
    added_at = Time(required=True)
    cached_body = Text(required=True, validate=validate_body)
    cached_title = Text(required=True, validate=validate_song_title)
    cached_artist = Text(required=True, validate=validate_label)
    cached_type = fields.String(load_default="chords", validate=validate_song_type)
    cached_key = Text(load_default=None, validate=validate_label)
    cached_video_id = Text(load_default=None, validate=validate_label)
    cached_updated_at = Time(load_default=None)


class CategorySchema(RecordSchema):
    name = Text(required=True, validate=Length(1, MAX_CATEGORY_NAME_LENGTH))
    sort_index = Integer(required=True)


class NoteSchema(SongRecordSchema, TextRecordSchema):
    text = Text(required=True)

    @validates_schema
    def validate_new_text(self, note: dict[str, Any], **kwargs: object) -> None:
        """A merge can take a note past the limit, so the limit applies only to a new note."""
        is_new = note.get("base_updated_at") is None and NOTE_DIVIDER not in note["text"]
        if is_new and len(note["text"]) > MAX_NEW_NOTE_LENGTH:
            raise ValidationError(f"Longer than maximum length {MAX_NEW_NOTE_LENGTH}.", "text")


class PinnedVoicingSchema(CamelCaseSchema):
    symbol = Text(required=True, validate=validate_label)
    instrument = fields.String(required=True, validate=OneOf(["guitar", "piano", "ukulele"]))
    tuning_id = Text(load_default=None, validate=validate_label)
    positions = fields.List(
        Integer(),
        required=True,
        pre_load=partial(require_short_list, max_length=MAX_POSITION_COUNT),
    )


class SongPrefsSchema(SongRecordSchema):
    id = fields.UUID(metadata={"description": "Derived from songRef if a request omits it."})
    transpose = Integer(required=True, validate=Range(-MAX_OFFSET_SEMITONES, MAX_OFFSET_SEMITONES))
    scroll_speed = Integer(required=True, validate=Range(1, MAX_SCROLL_SPEED))
    spelling = fields.String(load_default=None, validate=OneOf(["sharp", "flat"]))
    capo = Integer(load_default=None, validate=Range(0, MAX_CAPO_FRET))
    pinned_voicings = fields.List(
        fields.Nested(PinnedVoicingSchema),
        load_default=list,
        pre_load=partial(require_short_list, max_length=MAX_PINNED_VOICING_COUNT),
    )

    @post_load
    def derive_id(self, prefs: dict[str, Any], **kwargs: object) -> dict[str, Any]:
        name = f"{RecordType.SONG_PREFS}:{prefs['song_ref']}"
        return {"id": uuid5(RECORD_ID_NAMESPACE, name), **prefs}


class HistoryEntrySchema(SongRecordSchema):
    title = Text(required=True, validate=validate_song_title)
    artist = Text(required=True, validate=validate_label)
    viewed_at = Time(required=True)
    song_type = fields.String(load_default="chords", validate=validate_song_type)


class UserSongSchema(TextRecordSchema):
    title = Text(required=True, validate=[Length(min=1), validate_song_title])
    artist = Text(load_default=None, validate=validate_label)
    key = Text(load_default=None, validate=validate_label)
    body = Text(required=True, validate=validate_body)
    created_at = Time(required=True)


TOMBSTONE_SCHEMA = TombstoneSchema()
LIVE_RECORD_SCHEMAS: dict[RecordType, RecordSchema] = {
    RecordType.FAVORITES: FavoriteSchema(),
    RecordType.CATEGORIES: CategorySchema(),
    RecordType.NOTES: NoteSchema(),
    RecordType.SONG_PREFS: SongPrefsSchema(),
    RecordType.HISTORY: HistoryEntrySchema(),
    RecordType.USER_SONGS: UserSongSchema(),
}
