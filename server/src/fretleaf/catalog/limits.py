"""The values that the catalog accepts, shared by the API and the importer."""

from typing import Literal, get_args

SongType = Literal["chords", "tab"]
SONG_TYPES = get_args(SongType)
# URL-safe, and without the colon that marks the app's own songs ("user:<uuid>").
SONG_ID_PATTERN = r"^[A-Za-z0-9_-][A-Za-z0-9._-]{0,63}$"

MAX_NAME_LENGTH = 200
MAX_ORIGINAL_KEY_LENGTH = 40
MAX_BODY_LENGTH = 300_000
MAX_RATING_COUNT = 2**31 - 1

MIN_QUERY_LENGTH = 2
MAX_QUERY_LENGTH = 100
DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 100
MAX_RESULT_COUNT = 1_000
MAX_BATCH_SIZE = 30
