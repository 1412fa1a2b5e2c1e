"""Where an upload's files are. The API and the Celery worker share UPLOAD_DIRECTORY."""

from pathlib import Path

from flask import current_app
from werkzeug.utils import secure_filename

from fretleaf.uploads.models import Upload

# No upload has this extension, so the two names never collide.
REPORT_FILE_NAME = "report.log"
MAX_STORED_NAME_LENGTH = 100


def get_upload_directory(upload: Upload) -> Path:
    return Path(current_app.config["UPLOAD_DIRECTORY"], str(upload.id)).absolute()


def get_source_path(upload: Upload) -> Path:
    stored_name = secure_filename(upload.file_name)[-MAX_STORED_NAME_LENGTH:]
    return get_upload_directory(upload) / stored_name


def get_report_path(upload: Upload) -> Path:
    return get_upload_directory(upload) / REPORT_FILE_NAME
