"""Accepts an operator's catalog file and queues its import."""

import shutil
from http import HTTPStatus
from uuid import UUID, uuid4

from celery.exceptions import OperationalError as BrokerError
from werkzeug.datastructures import FileStorage

from fretleaf.errors import DomainError
from fretleaf.extensions import db
from fretleaf.uploads.models import Upload
from fretleaf.uploads.storage import get_report_path, get_source_path, get_upload_directory
from fretleaf.uploads.tasks import import_upload


class UploadNotFoundError(DomainError):
    status = HTTPStatus.NOT_FOUND
    code = "upload_not_found"


def create_upload(file: FileStorage) -> Upload:
    upload = Upload(id=uuid4(), file_name=file.filename)
    db.session.add(upload)
    db.session.commit()
    try:
        store_file(upload, file)
        import_upload.delay(upload.id)
    except (OSError, BrokerError):
        delete_upload(upload)
        raise
    return upload


def get_upload(upload_id: UUID) -> Upload:
    upload = db.session.get(Upload, upload_id)
    if upload is None:
        raise UploadNotFoundError(f"No upload has the id {upload_id}.")
    return upload


def store_file(upload: Upload, file: FileStorage) -> None:
    get_upload_directory(upload).mkdir(parents=True)
    file.save(get_source_path(upload))
    get_report_path(upload).touch()


def delete_upload(upload: Upload) -> None:
    shutil.rmtree(get_upload_directory(upload), ignore_errors=True)
    db.session.delete(upload)
    db.session.commit()
