from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from fretleaf.accounts.authentication import BEARER_SECURITY, require_identity
from fretleaf.accounts.sessions import Identity
from fretleaf.json_body import create_json_blueprint
from fretleaf.sync import service
from fretleaf.sync.changes import Changes
from fretleaf.sync.schemas import SyncRequestSchema, SyncResponseSchema

MAX_BODY_BYTES = 4 * 1024 * 1024

blueprint = create_json_blueprint("sync", "The songbook, across devices", MAX_BODY_BYTES)


@blueprint.post("/sync")
@blueprint.doc(security=BEARER_SECURITY)
@require_identity
@blueprint.arguments(SyncRequestSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, SyncResponseSchema)
def sync_records(
    identity: Identity, since: datetime | None, changes: Changes, device_id: UUID | None
) -> service.SyncResult:
    """Merge the pushed records, and return a page of the records changed after `since`."""
    return service.sync_records(identity, since, changes, device_id)
