import pytest

from fretleaf.catalog.importing.records import Source
from fretleaf.catalog.importing.service import CatalogImport
from fretleaf.catalog.locking import lock_catalog
from tests.catalog.fixtures import format_json_lines

FIRST_TIER_SONGS = [{"title": "A", "ratingCount": 50}] * 16_000
NEW_HIT = {"id": "hit", "title": "Tide Hit", "body": "[C]row", "ratingCount": 9_000}


def raise_interrupt(counts):
    raise KeyboardInterrupt


@pytest.fixture
def interrupt_import(app, write_file):
    """Import rows, and interrupt the run after its first batch."""

    def run_import(rows):
        source = Source(write_file("new.jsonl", format_json_lines(rows)), "new.jsonl", "")
        with app.app_context(), pytest.raises(KeyboardInterrupt), lock_catalog() as connection:
            CatalogImport(source, print, raise_interrupt).run(connection)

    return run_import


def test_imported_song_is_in_rating_order_at_once(import_songs, search_titles):
    import_songs({"title": "Tide Pool", "ratingCount": 50})

    import_songs(NEW_HIT)

    assert search_titles("tide") == ["Tide Hit", "Tide Pool"]


def test_results_continue_in_rating_order_across_tiers(import_songs, search_titles):
    import_songs(
        *FIRST_TIER_SONGS,
        {"title": "Ferry Low", "ratingCount": 1},
        {"title": "Ferry Top", "ratingCount": 900},
    )

    assert search_titles("ferry") == ["Ferry Top", "Ferry Low"]


def test_interrupted_import_leaves_its_stored_songs_searchable(interrupt_import, fetch_songs):
    interrupt_import([NEW_HIT])

    assert [song["body"] for song in fetch_songs("tide")] == ["[C]row"]


def test_import_resumes_after_an_interruption(interrupt_import, import_songs):
    rows = [NEW_HIT | {"id": f"s{index}"} for index in range(5_001)]
    interrupt_import(rows)

    result = import_songs(*rows)

    assert result.stdout == "Done: 1 added, 0 updated, 5,000 unchanged, 0 refused, 0 skipped\n"


def test_scheduled_job_ranks_an_interrupted_import(
    app, import_songs, interrupt_import, search_titles
):
    import_songs({"title": "Tide Pool"})
    interrupt_import([NEW_HIT])
    assert search_titles("tide") == ["Tide Pool", "Tide Hit"]
    celery = app.extensions["celery"]

    celery.tasks[celery.conf.beat_schedule["rank-catalog"]["task"]].apply().get()

    assert search_titles("tide") == ["Tide Hit", "Tide Pool"]
