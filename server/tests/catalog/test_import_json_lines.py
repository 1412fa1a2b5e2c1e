import pytest

VALID_LINE = b'{"title": "Ferry", "body": "[C]row"}\n'


def test_import_prints_progress_and_a_summary(import_songs):
    result = import_songs({"title": "One"}, {"title": "Two"})

    assert result.exit_code == 0
    assert result.stderr == "Importing: 2 added, 0 updated, 0 unchanged, 0 refused, 0 skipped\n"
    assert result.stdout == "Done: 2 added, 0 updated, 0 unchanged, 0 refused, 0 skipped\n"


@pytest.mark.parametrize(
    ("fields", "expected_reason"),
    [
        ({"title": " "}, "missing required field `title`"),
        ({"body": None}, "missing required field `body`"),
        ({"title": "a" * 201}, "length <= 200 - at `$.title`"),
        ({"artist": "a" * 201}, "length <= 200 - at `$.artist`"),
        ({"body": "a" * 300_001}, "length <= 300000 - at `$.body`"),
        ({"body": "a\0b"}, "no NUL character - at `$.body`"),
        ({"artist": ["Ana"]}, "got `array` - at `$.artist`"),
        ({"id": "user:1"}, "at `$.id`"),
        ({"videoId": "https://example.com"}, "at `$.video_id`"),
        ({"ratingCount": -1}, ">= 0 - at `$.rating_count`"),
        ({"ratingCount": 2**31}, "<= 2147483647 - at `$.rating_count`"),
        ({"ratingCount": 1.5}, "at `$.rating_count`"),
    ],
)
def test_invalid_field_is_reported_with_file_line_and_reason(import_songs, fields, expected_reason):
    report_line = import_songs({"title": "One"}, {"title": "Two"} | fields).stderr.splitlines()[0]

    assert report_line.startswith("songs.jsonl:2: refused: ")
    assert report_line.endswith(expected_reason)


def test_refused_row_fails_the_command(import_songs):
    assert import_songs({"title": "One"}, {"title": ""}).exit_code == 1


@pytest.mark.parametrize(
    "line",
    [
        b'{"title": ',
        b"[1, 2]",
        b'{"title": "Zo\xe9", "body": "a"}',
        b'{"title": "\\ud800", "body": "a"}',
        pytest.param(b'{"a": ' + b"[" * 100_000, id="deeply nested"),
        pytest.param(b"x" * 9_000_000, id="oversized"),
    ],
)
def test_rows_after_an_unreadable_line_are_imported(import_file, line):
    result = import_file("songs.jsonl", line + b"\n" + VALID_LINE)

    assert result.stdout == "Done: 1 added, 0 updated, 0 unchanged, 1 refused, 0 skipped\n"


@pytest.mark.parametrize(
    "content",
    [b"\xef\xbb\xbf" + VALID_LINE, b"\r\n" + VALID_LINE + b" \r\n", VALID_LINE.rstrip()],
)
def test_byte_order_mark_and_blank_lines_are_ignored(import_file, content):
    result = import_file("songs.ndjson", content)

    assert result.stdout == "Done: 1 added, 0 updated, 0 unchanged, 0 refused, 0 skipped\n"


@pytest.mark.parametrize(
    "fields", [{"rating_count": 12}, {"Rating Count": "12"}, {"ratingCount": 12.0}]
)
def test_field_is_read_in_any_spelling(import_songs, search_songs, fields):
    import_songs({"title": "Ferry"} | fields)

    assert search_songs("ferry")[0]["ratingCount"] == 12


def test_numeric_id_and_title_are_read_as_text(client, import_songs):
    import_songs({"id": 42, "title": 1984})

    assert client.get("/songs/42").json["title"] == "1984"


def test_body_is_stored_verbatim(client, import_songs):
    import_songs({"title": "Ferry", "body": "  A|--4\\2--|\t\\N\n\\.\n"})

    assert client.get("/songs/s0").json["body"] == "  A|--4\\2--|\t\\N\n\\.\n"
