import io
from zipfile import ZipFile

import pytest

SHEET = "{title: Ferry}\n[C]row"


def build_archive(entries):
    buffer = io.BytesIO()
    with ZipFile(buffer, "w") as archive:
        for name, content in entries.items():
            archive.writestr(name, content)
    return buffer.getvalue()


@pytest.fixture(params=["directory", "archive"])
def import_files(request, tmp_path, write_file, import_file, run_catalog_command):
    def import_entries(entries):
        if request.param == "archive":
            return import_file("songs.zip", build_archive(entries))
        for name, content in entries.items():
            write_file(f"songs/{name}", content)
        return run_catalog_command("import", tmp_path / "songs")

    return import_entries


def test_nested_files_of_every_format_are_imported(import_files, search_titles):
    import_files(
        {
            "folk/old/a.chordpro": SHEET,
            "Ferry Home.txt": "C  G\nrow on",
            "more.jsonl": '{"title": "Last Ferry", "body": "[C]row"}',
        }
    )

    assert search_titles("ferry") == ["Ferry", "Ferry Home", "Last Ferry"]


@pytest.mark.parametrize(
    ("name", "content"),
    [("LICENSE", "Free."), ("notes.txt", "A list of sources\nBy: Ana"), ("empty.cho", "")],
)
def test_file_that_is_no_song_is_reported_without_failing(import_files, name, content):
    result = import_files({"a.cho": SHEET, name: content})

    assert f"/{name}:1: skipped: " in result.stderr
    assert result.exit_code == 0


def test_hidden_files_are_ignored(import_files):
    result = import_files({"a.cho": SHEET, ".git/b.cho": SHEET, "__MACOSX/._a.cho": b"\0\5"})

    assert result.stdout == "Done: 1 added, 0 updated, 0 unchanged, 0 refused, 0 skipped\n"


@pytest.mark.parametrize("title", ["...And the Ferry", ".45 Ferry"])
def test_title_that_starts_with_a_dot_is_not_hidden(import_files, search_titles, title):
    import_files({f"{title}.txt": "[C]row"})

    assert search_titles("ferry") == [title]


def test_source_without_songs_fails(import_files):
    result = import_files({"cover.png": b"\x89PNG"})

    assert result.stderr.endswith(" holds no songs.\n")
    assert result.exit_code == 1


@pytest.mark.parametrize(("placeholder", "encoding"), [("Caf__", "utf-8"), ("Caf_", "cp437")])
def test_entry_name_without_the_utf8_flag_is_decoded(
    import_file, search_titles, placeholder, encoding
):
    ascii_archive = build_archive({f"{placeholder} Ferry.txt": "[C]row"})
    archive = ascii_archive.replace(placeholder.encode(), "Café".encode(encoding))

    import_file("songs.zip", archive)

    assert search_titles("ferry") == ["Café Ferry"]


def test_corrupt_entry_is_refused_and_the_others_load(import_file):
    archive = build_archive({"a.cho": "[C]intact", "b.cho": SHEET}).replace(b"intact", b"broken")

    result = import_file("songs.zip", archive)

    assert result.stdout == "Done: 1 added, 0 updated, 0 unchanged, 1 refused, 0 skipped\n"


def test_truncated_archive_fails(import_file):
    result = import_file("songs.zip", build_archive({"a.cho": SHEET})[:40])

    assert result.stderr.startswith("Error: The ZIP archive is unreadable")


@pytest.mark.parametrize(("entry_count", "name_length"), [(100_001, 6), (400, 60_000)])
def test_archive_with_an_oversized_index_fails(import_file, entry_count, name_length):
    archive = build_archive({str(index).zfill(name_length): "" for index in range(entry_count)})

    assert "100,000 entries" in import_file("songs.zip", archive).stderr


def test_archive_that_unpacks_past_the_limit_fails(import_file):
    buffer = io.BytesIO()
    with ZipFile(buffer, "w") as archive:
        archive.writestr("a.jsonl", "")
        archive.getinfo("a.jsonl").file_size = 9 * 1024**3

    result = import_file("songs.zip", buffer.getvalue())

    assert result.stderr == "Error: The archive unpacks to over 8,589,934,592 bytes.\n"
