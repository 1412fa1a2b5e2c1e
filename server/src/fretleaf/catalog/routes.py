from http import HTTPStatus

from flask import Response, request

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
from fretleaf.json_body import create_json_blueprint

MAX_BODY_BYTES = 16 * 1024

blueprint = create_json_blueprint("songs", "The song catalog", MAX_BODY_BYTES)


@blueprint.get("/songs")
@blueprint.arguments(SongSearchSchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, SongPageSchema)
def get_song_page(query: str, page: int, page_size: int) -> SongPage:
    """Search titles and artists: best match first, then most rated."""
    return search_songs(query, page, page_size)


@blueprint.get("/songs/<id>")
@blueprint.response(HTTPStatus.OK, SongSchema)
@blueprint.alt_response(HTTPStatus.NOT_MODIFIED, description="If-None-Match has the song's ETag.")
@blueprint.alt_response(HTTPStatus.NOT_FOUND, schema=ErrorSchema, description="song_not_found")
def get_song(id: str) -> Song:
    """Return a song with its body."""
    return service.get_song(id)


@blueprint.post("/songs/batch")
@blueprint.arguments(SongBatchRequestSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, SongBatchSchema)
def get_song_batch(ids: list[str]) -> dict[str, list[Song]]:
    """Return several songs in the order of `ids`, omitting unknown ids."""
    return {"items": service.list_songs(ids)}


@blueprint.after_request
def add_etag(response: Response) -> Response:
    """Let a client revalidate its cached copy, and answer 304 while the copy is current."""
    if request.method == "GET" and response.status_code == HTTPStatus.OK:
        response.cache_control.no_cache = True
        response.add_etag()
        response.make_conditional(request)
    return response
