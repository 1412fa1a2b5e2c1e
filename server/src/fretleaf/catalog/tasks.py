from celery import shared_task

from fretleaf.catalog import ranking


@shared_task
def rank_catalog() -> None:
    ranking.rank_catalog()
