"""Builders of records as a client sends them."""

from uuid import UUID


def build_id(number):
    return str(UUID(int=number, version=4))


def build_time(minute):
    return f"2025-01-01T{minute // 60:02}:{minute % 60:02}:00.000Z"


def build_record(payload, number=1, minute=0, **overrides):
    envelope = {"id": build_id(number), "updatedAt": build_time(minute), "deleted": False}
    return envelope | payload | overrides


def build_tombstone(**overrides):
    return build_record({"deleted": True}, **overrides)


def build_category(**overrides):
    return build_record({"name": "Waltzes", "sortIndex": 0}, **overrides)


def build_note(**overrides):
    return build_record({"songRef": "s1", "text": "Capo 2"}, **overrides)


def build_song(**overrides):
    payload = {"title": "Tide", "artist": None, "key": "G", "body": "[G]Low"}
    return build_record(payload | {"createdAt": build_time(0)}, **overrides)


def build_history_entry(**overrides):
    payload = {"songRef": "s1", "title": "Tide", "artist": "", "songType": "tab"}
    return build_record(payload | {"viewedAt": build_time(0)}, **overrides)


def build_prefs(**overrides):
    voicing = {
        "symbol": "C",
        "instrument": "ukulele",
        "tuningId": "low-g",
        "positions": [0, 0, 0, 3],
    }
    payload = {
        "songRef": "s1",
        "transpose": -2,
        "scrollSpeed": 4,
        "spelling": "flat",
        "capo": 3,
        "pinnedVoicings": [voicing],
    }
    return build_record(payload, **overrides)


def build_favorite(**overrides):
    payload = {
        "songRef": "s1",
        "categoryId": build_id(9),
        "sortIndex": -(2**53) + 1,
        "addedAt": build_time(0),
        "cachedBody": "[G]Прилив 🎸\r\n\t",
        "cachedTitle": "Tide",
        "cachedArtist": "",
        "cachedType": "tab",
        "cachedKey": "G",
        "cachedVideoId": "abc",
        "cachedUpdatedAt": build_time(0),
    }
    return build_record(payload, **overrides)
