from hmac import compare_digest
from http import HTTPStatus
from uuid import UUID

from flask import Response, current_app, request, send_from_directory
from flask_smorest import Blueprint
from werkzeug.datastructures import FileStorage
from werkzeug.exceptions import NotFound

from fretleaf.accounts.authentication import read_bearer_token
from fretleaf.accounts.errors import TokenNotValidError
from fretleaf.uploads import service
from fretleaf.uploads.models import Upload
from fretleaf.uploads.schemas import UploadFormSchema, UploadSchema
from fretleaf.uploads.storage import REPORT_FILE_NAME, get_upload_directory

SECURITY_SCHEME_NAME = "operator"
OPERATOR_SECURITY: list[dict[str, list[str]]] = [{SECURITY_SCHEME_NAME: []}]

blueprint = Blueprint(
    "uploads", __name__, url_prefix="/catalog/uploads", description="Imports by an operator"
)


@blueprint.before_request
def require_operator() -> None:
    operator_token = current_app.config["OPERATOR_TOKEN"]
    if not operator_token:
        raise NotFound("Uploads are off, because OPERATOR_TOKEN is not set.")
    if not compare_digest(read_bearer_token().encode(), operator_token.encode()):
        raise TokenNotValidError("The bearer token is not OPERATOR_TOKEN.")


@blueprint.before_request
def limit_upload_size() -> None:
    request.max_content_length = current_app.config["MAX_UPLOAD_BYTES"]


@blueprint.post("")
@blueprint.doc(security=OPERATOR_SECURITY)
@blueprint.arguments(UploadFormSchema, location="files", as_kwargs=True)
@blueprint.response(HTTPStatus.ACCEPTED, UploadSchema)
def create_upload(file: FileStorage) -> Upload:
    """Store a JSON Lines file, a sheet or a ZIP archive, and queue its import."""
    return service.create_upload(file)


@blueprint.get("/<uuid:id>")
@blueprint.doc(security=OPERATOR_SECURITY)
@blueprint.response(HTTPStatus.OK, UploadSchema)
def get_upload(id: UUID) -> Upload:
    """Return the status of an upload's import, with the counts so far."""
    return service.get_upload(id)


@blueprint.get("/<uuid:id>/report")
@blueprint.doc(security=OPERATOR_SECURITY)
@blueprint.response(HTTPStatus.OK, {"type": "string"}, content_type="text/plain")
def get_report(id: UUID) -> Response:
    """Return one line for each refused or skipped row: its file, line number and reason."""
    upload_directory = get_upload_directory(service.get_upload(id))
    return send_from_directory(upload_directory, REPORT_FILE_NAME, mimetype="text/plain")
