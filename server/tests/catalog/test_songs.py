import re

import pytest

FERRY = {"title": "Last Ferry", "artist": "The Gulls"}


def test_song_has_every_field(client, import_songs):
    fields = {
        "id": "ferry-1",
        "title": "Last Ferry",
        "artist": "The Gulls",
        "artistMbid": "00000000-0000-4000-8000-00000000000a",
        "type": "tab",
        "body": "[G]row",
        "originalKey": "G",
        "videoId": "abcDEF123_-",
    }
    import_songs(fields)

    song = client.get("/songs/ferry-1").json

    assert re.fullmatch(r"\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z", song.pop("updatedAt"))
    assert song == fields


def test_absent_optional_fields_are_null(client, import_songs):
    import_songs(FERRY)

    song = client.get("/songs/s0").json

    assert (song["artistMbid"], song["originalKey"], song["videoId"]) == (None, None, None)


@pytest.mark.parametrize("song_id", ["s9", "a%00b", "x" * 500])
def test_unknown_id_is_song_not_found(client, song_id):
    response = client.get(f"/songs/{song_id}")

    assert (response.status_code, response.json["code"]) == (404, "song_not_found")


@pytest.mark.parametrize("weakness_prefix", ["", "W/"])
def test_current_etag_answers_304(client, import_songs, weakness_prefix):
    import_songs(FERRY)
    etag = weakness_prefix + client.get("/songs/s0").headers["ETag"]

    assert client.get("/songs/s0", headers={"If-None-Match": etag}).status_code == 304


def test_outdated_etag_answers_with_the_new_body(client, import_songs):
    import_songs(FERRY)
    etag = client.get("/songs/s0").headers["ETag"]
    import_songs(FERRY | {"body": "[D]new"})

    assert client.get("/songs/s0", headers={"If-None-Match": etag}).json["body"] == "[D]new"


def test_batch_keeps_the_order_and_omits_unknown_ids(client, import_songs):
    import_songs({"title": "One", "body": "[A]a"}, {"title": "Two", "body": "[B]b"})

    response = client.post("/songs/batch", json={"ids": ["s1", "gone", "\0", "s0", "s1"]})

    assert [song["body"] for song in response.json["items"]] == ["[B]b", "[A]a"]


@pytest.mark.parametrize(("id_count", "expected_status"), [(0, 200), (30, 200), (31, 422)])
def test_batch_takes_at_most_30_ids(client, id_count, expected_status):
    response = client.post("/songs/batch", json={"ids": ["s0"] * id_count})

    assert response.status_code == expected_status


def test_oversized_batch_body_names_the_limit(client):
    response = client.post("/songs/batch", json={"ids": ["x" * 20_000]})

    assert response.status_code == 413
    assert response.json["message"] == "The request body exceeds 16384 bytes."


def test_oversized_chunked_body_names_the_limit(client):
    response = client.post(
        "/songs/batch",
        json={"ids": ["x" * 20_000]},
        headers={"Transfer-Encoding": "chunked"},
        environ_overrides={"wsgi.input_terminated": True},
    )

    assert response.json["message"] == "The request body exceeds 16384 bytes."


def test_malformed_batch_body_names_the_position(client):
    response = client.post("/songs/batch", data='{"ids": ', content_type="application/json")

    assert response.json["message"] == (
        "The body is not valid JSON: Expecting value: line 1 column 9 (char 8)"
    )


def test_removed_song_is_song_not_found(client, import_songs, run_catalog_command):
    import_songs(FERRY)

    run_catalog_command("remove", "s0")

    assert client.get("/songs/s0").json["code"] == "song_not_found"


def test_removed_song_leaves_search(import_songs, run_catalog_command, search_titles):
    import_songs(FERRY, {"title": "First Ferry"})

    run_catalog_command("remove", "s0")

    assert search_titles("ferry") == ["First Ferry"]


def test_removal_with_an_unknown_id_removes_nothing(client, import_songs, run_catalog_command):
    import_songs(FERRY)

    result = run_catalog_command("remove", "s0", "s9")

    assert result.stderr == "Error: No song has the id 's9'.\n"
    assert client.get("/songs/s0").status_code == 200
