from http import HTTPStatus

from flask_smorest import Blueprint

from fretleaf.catalog import service
from fretleaf.catalog.models import Song
from fretleaf.catalog.schemas import (
    SongBatchRequestSchema,
    SongBatchSchema,
    SongPageSchema,
    SongSchema,
    SongSearchSchema,
)
from fretleaf.catalog.search.service import SongPage, search_songs
from fretleaf.errors import ErrorSchema

blueprint = Blueprint("songs", __name__, description="The song catalog")


@blueprint.get("/songs")
@blueprint.arguments(SongSearchSchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, SongPageSchema)
def get_song_page(query: str, page: int, page_size: int) -> SongPage:
    """Search titles and artists: best match first, then most rated."""
    return search_songs(query, page, page_size)


@blueprint.get("/songs/<id>")
@blueprint.etag
@blueprint.response(HTTPStatus.OK, SongSchema)
@blueprint.alt_response(HTTPStatus.NOT_FOUND, schema=ErrorSchema, description="song_not_found")
def get_song(**path_parameters: str) -> Song:
    """Return a song with its body."""
    return service.get_song(path_parameters["id"])


@blueprint.post("/songs/batch")
@blueprint.arguments(SongBatchRequestSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, SongBatchSchema)
def get_song_batch(ids: list[str]) -> dict[str, list[Song]]:
    """Return several songs in the order of `ids`, omitting unknown ids."""
    return {"items": service.list_songs(ids)}
