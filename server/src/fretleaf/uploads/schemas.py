from pathlib import PurePosixPath

from flask_smorest.fields import Upload as UploadField
from marshmallow import ValidationError, fields
from werkzeug.datastructures import FileStorage

from fretleaf.catalog.importing.files import ARCHIVE_EXTENSION
from fretleaf.catalog.importing.readers import SONG_FILE_EXTENSIONS
from fretleaf.schemas import CamelCaseSchema, Timestamp
from fretleaf.uploads.models import UploadStatus

UPLOAD_EXTENSIONS = (ARCHIVE_EXTENSION, *SONG_FILE_EXTENSIONS)
MAX_FILE_NAME_BYTES = 255


def validate_file_name(file: FileStorage) -> None:
    file_name = file.filename or ""
    if PurePosixPath(file_name).suffix.lower() not in UPLOAD_EXTENSIONS:
        raise ValidationError(f"The extension must be one of {', '.join(UPLOAD_EXTENSIONS)}.")
    if "\0" in file_name or len(file_name.encode()) > MAX_FILE_NAME_BYTES:
        raise ValidationError(f"The name must have at most {MAX_FILE_NAME_BYTES} bytes, none NUL.")


class UploadFormSchema(CamelCaseSchema):
    file = UploadField(required=True, validate=validate_file_name)


class UploadSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    file_name = fields.String(required=True)
    status = fields.Enum(UploadStatus, by_value=fields.String, required=True)
    added_count = fields.Integer(required=True)
    updated_count = fields.Integer(required=True)
    unchanged_count = fields.Integer(required=True)
    refused_count = fields.Integer(required=True)
    skipped_count = fields.Integer(required=True)
    failure_reason = fields.String(required=True, allow_none=True)
    created_at = Timestamp(required=True)
