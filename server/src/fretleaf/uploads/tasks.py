"""Imports an uploaded file in the Celery worker."""

from dataclasses import asdict
from uuid import UUID

from celery import shared_task
from sqlalchemy import Connection, update
from sqlalchemy.exc import OperationalError

from fretleaf.catalog.importing.records import ImportCounts, InvalidSourceError, Source
from fretleaf.catalog.importing.service import CatalogImport
from fretleaf.catalog.locking import lock_catalog
from fretleaf.extensions import db
from fretleaf.uploads.models import Upload, UploadStatus
from fretleaf.uploads.storage import get_report_path, get_source_path

MAX_RETRY_DELAY_SECONDS = 60


# An import is idempotent, so the job starts over after it loses its worker or its database.
@shared_task(
    acks_late=True,
    reject_on_worker_lost=True,
    autoretry_for=(OperationalError,),
    retry_backoff=True,
    retry_backoff_max=MAX_RETRY_DELAY_SECONDS,
    max_retries=None,
)
def import_upload(upload_id: UUID) -> None:
    # A long job is delivered again while it runs, so the status is read under the lock.
    with lock_catalog() as connection:
        upload = db.session.get_one(Upload, upload_id)
        # Detached, so that reading it opens no transaction for the length of the import.
        db.session.expunge(upload)
        if upload.status in (UploadStatus.QUEUED, UploadStatus.RUNNING):
            import_and_record_outcome(connection, upload)


def import_and_record_outcome(connection: Connection, upload: Upload) -> None:
    update_upload(upload, status=UploadStatus.RUNNING)
    try:
        counts = run_import(connection, upload)
    except InvalidSourceError as error:
        finish_upload(upload, status=UploadStatus.FAILED, failure_reason=str(error))
    except OperationalError:
        raise
    except Exception:
        finish_upload(upload, status=UploadStatus.FAILED, failure_reason="See the worker's log.")
        raise
    else:
        finish_upload(upload, status=UploadStatus.COMPLETED, **asdict(counts))


def run_import(connection: Connection, upload: Upload) -> ImportCounts:
    with get_report_path(upload).open("w", encoding="utf-8") as report:
        catalog_import = CatalogImport(
            source=Source(get_source_path(upload), upload.file_name, origin_prefix="upload:"),
            report_rejection=lambda rejection: print(rejection, file=report),
            report_progress=lambda counts: update_upload(upload, **asdict(counts)),
        )
        return catalog_import.run(connection)


def finish_upload(upload: Upload, **values: object) -> None:
    update_upload(upload, **values)
    get_source_path(upload).unlink(missing_ok=True)


def update_upload(upload: Upload, **values: object) -> None:
    db.session.execute(update(Upload).where(Upload.id == upload.id).values(values))
    db.session.commit()
