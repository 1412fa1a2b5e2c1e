import pytest

IN_C = "{title: Ferry}\n{artist: Gulls}\n[C]row"
IN_D = "{title: Ferry}\n{artist: Gulls}\n[D]row"


@pytest.fixture
def fetch_ids_by_body(fetch_songs):
    return lambda: {song["body"]: song["id"] for song in fetch_songs("gulls")}


@pytest.fixture
def import_directory(tmp_path, write_file, run_catalog_command):
    def write_and_import(contents_by_path):
        for path, content in contents_by_path.items():
            write_file(path, content)
        return run_catalog_command("import", tmp_path)

    return write_and_import


def test_reimport_changes_nothing(import_directory, fetch_songs):
    import_directory({"a.cho": IN_C, "b.cho": IN_D})
    songs = fetch_songs("ferry")

    result = import_directory({})

    assert result.stdout == "Done: 0 added, 0 updated, 2 unchanged, 0 refused, 0 skipped\n"
    assert fetch_songs("ferry") == songs


def test_versions_with_one_title_artist_and_file_name_are_kept(import_file, fetch_ids_by_body):
    import_file("spring/ferry.cho", IN_C)
    import_file("autumn/ferry.cho", IN_D)

    assert set(fetch_ids_by_body()) == {IN_C, IN_D}


def test_json_versions_without_ids_keep_their_ids_when_reordered(import_songs, fetch_ids_by_body):
    rows = [{"id": None, "title": "Gulls", "body": body} for body in (IN_C, IN_D)]
    import_songs(*rows)
    ids = fetch_ids_by_body()

    import_songs(*reversed(rows))

    assert fetch_ids_by_body() == {IN_C: ids[IN_C], IN_D: ids[IN_D]}


def test_edited_file_keeps_its_id(import_directory, import_file, fetch_ids_by_body):
    import_directory({"folk/a.cho": IN_C})
    song_id = fetch_ids_by_body()[IN_C]

    import_file("folk/a.cho", IN_D)

    assert fetch_ids_by_body() == {IN_D: song_id}


def test_file_keeps_its_id_when_moved_and_later_edited(import_file, fetch_ids_by_body):
    import_file("old.cho", IN_C)
    song_id = fetch_ids_by_body()[IN_C]

    import_file("new.cho", IN_C)
    import_file("new.cho", IN_D)

    assert fetch_ids_by_body() == {IN_D: song_id}


def test_new_version_in_a_moved_files_place_is_a_new_song(import_directory):
    import_directory({"a.cho": IN_C})

    result = import_directory({"a.cho": IN_D, "b.cho": IN_C})

    assert result.stdout == "Done: 1 added, 0 updated, 1 unchanged, 0 refused, 0 skipped\n"


def test_earlier_content_in_another_file_is_a_new_song(import_file, fetch_ids_by_body):
    import_file("a.cho", IN_C)
    import_file("a.cho", IN_D)

    import_file("b.cho", IN_C)

    assert set(fetch_ids_by_body()) == {IN_C, IN_D}


def test_file_name_reused_for_another_song_replaces_nothing(import_file, search_titles):
    import_file("a.cho", IN_C)
    import_file("a.cho", "{title: Last Ferry}\n[C]row")

    assert search_titles("ferry") == ["Ferry", "Last Ferry"]


def test_exact_copy_is_skipped(import_directory):
    result = import_directory({"a.cho": IN_C, "b.cho": IN_C})

    assert result.stdout == "Done: 1 added, 0 updated, 0 unchanged, 0 refused, 1 skipped\n"


@pytest.mark.parametrize("rows_between", [0, 5_000])
def test_repeated_id_is_refused(client, import_songs, rows_between):
    other_songs = [{"title": "Other"}] * rows_between

    result = import_songs({"title": "First"}, *other_songs, {"id": "s0", "title": "Second"})

    assert "refused: An earlier song in this import has the id 's0'." in result.stderr
    assert client.get("/songs/s0").json["title"] == "First"


@pytest.mark.parametrize(
    ("change", "is_newer"), [({"body": "[D]row"}, True), ({"ratingCount": 9}, False)]
)
def test_updated_at_moves_only_with_the_content(client, import_songs, change, is_newer):
    import_songs({"title": "Ferry"})
    first_timestamp = client.get("/songs/s0").json["updatedAt"]

    import_songs({"title": "Ferry"} | change)

    assert (client.get("/songs/s0").json["updatedAt"] > first_timestamp) == is_newer


def test_retitled_song_is_found_by_its_new_title_only(import_songs, search_titles):
    import_songs({"title": "Ferry"})
    import_songs({"title": "Lantern"})

    assert (search_titles("ferry"), search_titles("lantern")) == ([], ["Lantern"])
