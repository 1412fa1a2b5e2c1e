from celery import shared_task

from fretleaf.catalog.locking import lock_catalog
from fretleaf.catalog.ranking import update_tiers


@shared_task
def rank_catalog() -> None:
    with lock_catalog() as connection:
        update_tiers(connection)
