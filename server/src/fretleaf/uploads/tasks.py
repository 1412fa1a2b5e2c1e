"""Imports an uploaded file in the Celery worker."""

from dataclasses import asdict
from uuid import UUID

from celery import shared_task
from sqlalchemy import update

from fretleaf.catalog.importing.records import InvalidSourceError, Source
from fretleaf.catalog.importing.service import CatalogImport
from fretleaf.extensions import db
from fretleaf.uploads.models import Upload, UploadStatus
from fretleaf.uploads.storage import get_report_path, get_source_path


# An import is idempotent, so a job whose worker died is delivered again.
@shared_task(acks_late=True, reject_on_worker_lost=True)
def import_upload(upload_id: UUID) -> None:
    upload = db.session.get_one(Upload, upload_id)
    if upload.status in (UploadStatus.COMPLETED, UploadStatus.FAILED):
        return
    update_upload(upload_id, status=UploadStatus.RUNNING)
    try:
        run_import(upload)
    except InvalidSourceError as error:
        finish_upload(upload, UploadStatus.FAILED, str(error))
    except Exception:
        db.session.rollback()
        finish_upload(upload, UploadStatus.FAILED, "Unexpected error; see the worker's log.")
        raise
    else:
        finish_upload(upload, UploadStatus.COMPLETED)


def run_import(upload: Upload) -> None:
    with get_report_path(upload).open("w", encoding="utf-8") as report:
        catalog_import = CatalogImport(
            source=Source(get_source_path(upload), upload.file_name, origin_prefix="upload:"),
            report_rejection=lambda rejection: print(rejection, file=report),
            report_progress=lambda counts: update_upload(upload.id, **asdict(counts)),
        )
        # An open transaction would hold a connection while the import waits for its lock.
        db.session.commit()
        counts = catalog_import.run()
    update_upload(upload.id, **asdict(counts))


def finish_upload(upload: Upload, status: UploadStatus, failure_reason: str | None = None) -> None:
    get_source_path(upload).unlink(missing_ok=True)
    update_upload(upload.id, status=status, failure_reason=failure_reason)


def update_upload(upload_id: UUID, **values: object) -> None:
    db.session.execute(update(Upload).where(Upload.id == upload_id).values(values))
    db.session.commit()
