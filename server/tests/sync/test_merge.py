import pytest

from tests.sync.records import (
    build_category,
    build_favorite,
    build_history_entry,
    build_id,
    build_note,
    build_prefs,
    build_song,
    build_time,
    build_tombstone,
)

FUTURE_TIME = "2999-01-01T00:00:00.000Z"


@pytest.mark.parametrize(
    ("record_type", "record"),
    [
        ("favorites", build_favorite()),
        ("categories", build_category()),
        ("notes", build_note()),
        ("songPrefs", build_prefs()),
        ("history", build_history_entry()),
        ("userSongs", build_song()),
    ],
)
def test_record_arrives_unchanged_on_another_device(phone, tablet, record_type, record):
    phone.sync(**{record_type: [record]})

    assert tablet.pull_records(record_type) == [record]


@pytest.mark.parametrize(("minute", "expected_name"), [(6, "Pushed"), (5, "Stored"), (4, "Stored")])
def test_pushed_record_wins_only_if_newer(phone, tablet, new_device, minute, expected_name):
    phone.sync(categories=[build_category(minute=5, name="Stored")])
    tablet.sync(categories=[build_category(minute=minute, name="Pushed")])

    assert new_device.pull_records("categories")[0]["name"] == expected_name


def test_response_carries_a_winner_from_before_the_cursor(phone, tablet):
    phone.sync(categories=[build_category(minute=5, name="Stored")])
    tablet.sync()

    response = tablet.sync(categories=[build_category(minute=4, name="Pushed")])

    assert response["changes"]["categories"] == [build_category(minute=5, name="Stored")]


def test_device_is_not_sent_its_accepted_records(phone):
    assert phone.sync(categories=[build_category()])["changes"]["categories"] == []


def test_client_without_a_device_id_is_sent_its_accepted_records(phone):
    response = phone.post_sync(json={"since": None, "changes": {"notes": [build_note()]}})

    assert response.json["changes"]["notes"] == [build_note()]


def test_future_time_is_clamped(phone):
    response = phone.sync(categories=[build_category(updatedAt=FUTURE_TIME)])

    assert response["changes"]["categories"][0]["updatedAt"] == response["serverTime"]


def test_retry_of_a_clamped_record_does_not_undo_a_later_delete(phone, tablet, new_device):
    phone.sync(categories=[build_category(updatedAt=FUTURE_TIME)])
    tablet.sync(categories=[build_tombstone(updatedAt=FUTURE_TIME)])

    phone.sync(categories=[build_category(updatedAt=FUTURE_TIME)])

    assert new_device.pull_records("categories")[0]["deleted"] is True


def test_time_is_stored_in_utc_with_milliseconds(phone, tablet):
    phone.sync(categories=[build_category(updatedAt="2025-01-01T02:00:00.123456+02:00")])

    assert tablet.pull_records("categories")[0]["updatedAt"] == "2025-01-01T00:00:00.123Z"


def test_newest_of_two_pushes_in_one_request_wins(phone, tablet):
    phone.sync(categories=[build_category(minute=2, name="New"), build_category(name="Old")])

    assert tablet.pull_records("categories") == [build_category(minute=2, name="New")]


def test_tombstone_is_kept_without_its_payload(phone, tablet, execute_sql):
    phone.sync(notes=[build_note()])
    phone.sync(notes=[build_note(minute=1, deleted=True)])

    assert tablet.pull_records("notes") == [build_tombstone(minute=1)]
    assert execute_sql("SELECT payload IS NULL FROM sync_records") == [(True,)]


@pytest.mark.parametrize(("minute", "expected_deleted"), [(4, True), (6, False)])
def test_only_a_later_edit_restores_a_record(phone, tablet, new_device, minute, expected_deleted):
    phone.sync(favorites=[build_tombstone(minute=5)])
    tablet.sync(favorites=[build_favorite(minute=minute)])

    assert new_device.pull_records("favorites")[0]["deleted"] is expected_deleted


def test_favorite_outlives_its_category(phone, tablet):
    phone.sync(categories=[build_category(number=9)], favorites=[build_favorite()])
    phone.sync(categories=[build_tombstone(number=9, minute=1)])

    assert tablet.pull_records("favorites") == [build_favorite()]


def test_prefs_without_optional_fields_get_a_derived_id_and_defaults(phone, tablet):
    prefs = {"songRef": "s1", "transpose": 1, "scrollSpeed": 2}
    envelope = {"updatedAt": build_time(0), "deleted": False}
    phone.sync(songPrefs=[prefs | envelope])

    defaults = {"spelling": None, "capo": None, "pinnedVoicings": []}
    derived_id = {"id": "3ec7ad02-c9dd-59f3-bf03-ef7c9ad0b239"}
    assert tablet.pull_records("songPrefs") == [prefs | envelope | defaults | derived_id]


@pytest.mark.parametrize(("viewed_minute", "expected_number"), [(0, 501), (1, 1)])
def test_history_is_trimmed_by_viewed_at_then_id(phone, tablet, viewed_minute, expected_number):
    entries = [build_history_entry(number=n, viewedAt=build_time(1)) for n in range(1, 501)]
    phone.sync(history=entries)

    response = phone.sync(
        history=[build_history_entry(number=501, viewedAt=build_time(viewed_minute))]
    )

    [tombstone] = response["changes"]["history"]
    assert (tombstone["id"], tombstone["deleted"]) == (build_id(expected_number), True)
    assert sum(not entry["deleted"] for entry in tablet.pull_records("history")) == 500
