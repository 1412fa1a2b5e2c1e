import pytest

from tests.sync.records import (
    build_category,
    build_favorite,
    build_history_entry,
    build_id,
    build_note,
    build_prefs,
    build_song,
)


def test_invalid_record_does_not_block_the_others(phone, tablet):
    response = phone.sync(categories=[build_category(), build_category(number=2, name="")])

    reason = "name: Length must be between 1 and 40."
    assert response["rejected"] == [
        {"recordType": "categories", "index": 1, "id": build_id(2), "reason": reason}
    ]
    assert tablet.pull_records("categories") == [build_category()]


@pytest.mark.parametrize(
    ("record_type", "record", "expected_reason"),
    [
        ("notes", build_note(text="a\x00b"), "text: Must not contain U+0000."),
        ("notes", build_note(text="a\ud83c"), "text: Must not contain U+D83C."),
        ("notes", build_note(text="a" * 5001), "text: Longer than maximum length 5000."),
        ("notes", build_note(id="\ud83c"), "id: Not a valid UUID."),
        ("notes", build_note(updatedAt="2025-01-01T00:00:00"), "updatedAt: Not a valid aware"),
        ("notes", build_note(updatedAt="0001-01-01T00:00:00+14:00"), "updatedAt: Must be in"),
        ("notes", build_note(updatedAt="9999-12-31T23:59:59-14:00"), "updatedAt: Must be in"),
        ("notes", None, "id: Missing data"),
        ("notes", {"deleted": True}, "id: Missing data"),
        ("userSongs", build_song(title=""), "title: Shorter than minimum length 1."),
        ("userSongs", build_song(title="t" * 201), "title: Longer than maximum length 200."),
        ("userSongs", build_song(body="b" * 300_001), "body: Longer than maximum length 300000."),
        ("categories", build_category(sortIndex=2**53), "sortIndex: Must be"),
        ("categories", build_category(sortIndex=1.5), "sortIndex: Not a valid integer."),
        ("songPrefs", build_prefs(transpose=12), "transpose: Must be"),
        ("songPrefs", build_prefs(scrollSpeed=0), "scrollSpeed: Must be"),
        ("songPrefs", build_prefs(pinnedVoicings=[{}]), "pinnedVoicings.0.symbol: Missing data"),
        ("songPrefs", build_prefs(pinnedVoicings=[{}] * 201), "pinnedVoicings: Longer than"),
    ],
)
def test_invalid_record_is_rejected_with_its_reason(phone, record_type, record, expected_reason):
    [rejection] = phone.sync(**{record_type: [record]})["rejected"]

    assert rejection["reason"].startswith(expected_reason)


@pytest.mark.parametrize(
    ("record_type", "record"),
    [
        ("favorites", build_favorite()),
        ("categories", build_category()),
        ("notes", build_note(baseUpdatedAt=None)),
        ("songPrefs", build_prefs()),
        ("history", build_history_entry()),
        ("userSongs", build_song(baseUpdatedAt=None)),
    ],
)
def test_every_field_rejects_unstorable_values(phone, record_type, record):
    values = ["\x00", "\udc00", float("nan"), float("inf"), 10**400, [["\x00"]], {"\x00": 1}]
    records = [record | {name: value} for name in record for value in values]

    response = phone.sync(**{record_type: records})

    assert len(response["rejected"]) == len(records)


@pytest.mark.parametrize(
    "body",
    [
        [],
        {"since": "yesterday"},
        {"since": "0001-01-01T00:00:00+14:00"},
        {"deviceId": "\x00"},
        {"changes": None},
        {"changes": {"notes": 7}},
        {"changes": {"playlists": []}},
        {"\ud800": 1},
    ],
    ids=ascii,
)
def test_malformed_request_is_refused(phone, body):
    assert phone.post_sync(json=body).status_code == 422


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b'"\xff"', b"[" * 100_000, b"1" * 5000],
    ids=["empty", "truncated", "not UTF-8", "deeply nested", "huge number"],
)
def test_unreadable_json_is_refused(phone, body):
    assert phone.post_sync(data=body, content_type="application/json").status_code == 400


def test_body_of_another_content_type_is_refused(phone):
    assert phone.post_sync(data="{}", content_type="text/plain").status_code == 415


def test_request_over_500_records_is_refused_with_its_limit(phone):
    changes = {"notes": [build_note()] * 250, "categories": [build_category()] * 251}

    response = phone.post_sync(json={"changes": changes})

    assert response.status_code == 422
    assert response.json["details"] == {"json": {"changes": ["Has 501 records; the limit is 500."]}}


def test_request_over_4_megabytes_is_refused_with_its_limit(phone):
    response = phone.post_sync(
        json={"changes": {"userSongs": [build_song(body="b" * 300_000)] * 14}}
    )

    assert response.status_code == 413
    assert response.json["message"] == "The request body exceeds 4194304 bytes."
