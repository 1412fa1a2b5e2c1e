from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import event

from fretleaf.extensions import db
from tests.sync.records import build_category, build_history_entry, build_song


def push_categories(device, numbers):
    return device.sync(categories=[build_category(number=number) for number in numbers])


def list_page_sizes(device, record_type):
    return [len(page["changes"][record_type]) for page in device.pull_pages()]


def test_record_is_pulled_once(phone, tablet):
    push_categories(phone, [1])
    tablet.sync()

    assert tablet.pull_records("categories") == []


def test_old_edit_that_is_pushed_after_the_cursor_is_pulled(phone, tablet):
    tablet.sync()
    phone.sync(categories=[build_category(updatedAt="2001-01-01T00:00:00.000Z")])

    assert len(tablet.pull_records("categories")) == 1


def test_version_rises_when_the_server_clock_is_behind_it(phone, execute_sql):
    execute_sql("UPDATE users SET sync_version = 4102444800000")

    assert phone.sync()["serverTime"] == "2100-01-01T00:00:00.001Z"


def test_reader_misses_no_record_of_two_concurrent_writers(phone, tablet, new_device):
    def push_in_batches(device, first_number):
        for number in range(first_number, first_number + 500, 5):
            push_categories(device, range(number, number + 5))

    records = []
    with ThreadPoolExecutor() as executor:
        writers = [
            executor.submit(push_in_batches, phone, 0),
            executor.submit(push_in_batches, tablet, 500),
        ]
        while not all(writer.done() for writer in writers):
            records += new_device.pull_records("categories")
    records += new_device.pull_records("categories")

    assert len({record["id"] for record in records}) == len(records) == 1000


def test_pages_do_not_split_a_version(phone, tablet):
    push_categories(phone, range(300))
    push_categories(phone, range(300, 600))
    push_categories(phone, range(600, 700))

    assert list_page_sizes(tablet, "categories") == [300, 400]


def test_pages_are_limited_in_bytes(phone, tablet):
    for first_number in (0, 10):
        numbers = range(first_number, first_number + 10)
        phone.sync(userSongs=[build_song(number=n, body="x" * 300_000) for n in numbers])

    assert list_page_sizes(tablet, "userSongs") == [10, 10]


def test_version_larger_than_a_page_is_sent_whole(phone, tablet, new_device):
    for device, body in [(phone, "[C]"), (tablet, "[D]")]:
        device.sync(
            userSongs=[build_song(number=n, body=body, baseUpdatedAt=None) for n in range(300)]
        )

    assert list_page_sizes(new_device, "userSongs") == [600]


def test_winner_beyond_the_page_is_in_the_response(phone, tablet):
    push_categories(phone, range(500))
    phone.sync(categories=[build_category(number=500, minute=5)])

    response = push_categories(tablet, [500])

    assert response["hasMore"] is True
    assert build_category(number=500, minute=5) in response["changes"]["categories"]


@pytest.mark.parametrize("record_count", [1, 500])
def test_statement_count_does_not_depend_on_the_record_count(app, phone, record_count):
    statements = []

    def record_statement(connection, cursor, statement, *args):
        statements.append(statement)

    with app.app_context():
        engine = db.engine
    event.listen(engine, "before_cursor_execute", record_statement)
    phone.sync(history=[build_history_entry(number=number) for number in range(record_count)])
    event.remove(engine, "before_cursor_execute", record_statement)

    assert len(statements) == 8
