import pytest

STAFF = "e|--0--2--|\nB|--1-----|\nG|--0h2---|\nD|--2-----|\n"
VERSE = "C        G\nrope and lantern\n"


@pytest.fixture
def import_sheet(import_file, fetch_songs):
    """Import one sheet whose title or artist has the word "ferry", and fetch it."""

    def import_and_fetch(content, file_name="sheet.cho"):
        import_file(file_name, content)
        [song] = fetch_songs("ferry")
        return song

    return import_and_fetch


@pytest.mark.parametrize(
    ("directives", "field", "expected_value"),
    [
        ("{artist: Gulls}", "artist", "Gulls"),
        ("{ ARTIST :\u00a0Grey\tGulls }", "artist", "Grey Gulls"),
        ("{artist: Gulls {live}}", "artist", "Gulls {live}"),
        ("{artist Gulls}", "artist", "Gulls"),
        ("{meta: artist Gulls}", "artist", "Gulls"),
        ("{st:Gulls}", "artist", "Gulls"),
        ("{subtitle: Live}\n{artist: Gulls}", "artist", "Gulls"),
        ("{artist: }\n{composer: Gulls}", "artist", "Gulls"),
        ("{artist: Ana}\n{artist: Ben}", "artist", "Ana, Ben"),
        ("# {artist: Gulls}", "artist", ""),
        ("{key: Bb}\n{key: C}", "originalKey", "Bb"),
        ("{meta: id ferry-1}", "id", "ferry-1"),
        ("{meta: type Tab}", "type", "tab"),
        ("{meta: video_id abcDEF123_-}", "videoId", "abcDEF123_-"),
        (
            "{meta: artist_mbid 00000000-0000-4000-8000-00000000000a}",
            "artistMbid",
            "00000000-0000-4000-8000-00000000000a",
        ),
    ],
)
def test_directive_sets_its_field(import_sheet, directives, field, expected_value):
    assert import_sheet(f"{{title: Ferry}}\n{directives}\n[C]row")[field] == expected_value


def test_rating_count_comes_from_its_directive(import_file, search_songs):
    import_file("sheet.cho", "{t: Ferry}\n{meta: rating_count 1234}\n[C]row")

    assert search_songs("ferry")[0]["ratingCount"] == 1234


@pytest.mark.parametrize("newline", ["\n", "\r\n", "\r"])
def test_body_keeps_its_directives_with_unix_newlines(import_sheet, newline):
    song = import_sheet(newline.join(["{title: Ferry}", "{capo: 2}", "[C]row", ""]))

    assert song["body"] == "{title: Ferry}\n{capo: 2}\n[C]row"


@pytest.mark.parametrize(
    ("artist", "lyrics", "encoding"),
    [
        ("Zoé", "le dernier bateau", "utf-8-sig"),
        ("Zoé", "le dernier bateau", "utf-16"),
        ("Zoé", "la marée est déjà passée près du vieux château", "cp1252"),
        ("Чайки", "последний паром уходит на рассвете", "cp1251"),
    ],
)
def test_encoding_is_detected(import_sheet, artist, lyrics, encoding):
    text = f"{{title: Ferry}}\n{{artist: {artist}}}\n[C]{lyrics}"

    assert import_sheet(text.encode(encoding))["body"] == text


@pytest.mark.parametrize(
    ("body", "expected_type"),
    [
        (VERSE, "chords"),
        ("----------\n" * 4 + VERSE, "chords"),
        (STAFF + VERSE * 4, "chords"),
        (STAFF, "tab"),
        (VERSE + STAFF, "tab"),
        ("{meta: type chords}\n" + STAFF, "chords"),
    ],
)
def test_type_is_inferred_unless_declared(import_sheet, body, expected_type):
    assert import_sheet("{title: Ferry}\n" + body)["type"] == expected_type


@pytest.mark.parametrize(
    ("file_name", "heading"),
    [
        ("1.txt", "Title: Last Ferry\nArtist: The Gulls\n"),
        ("1.txt", "=====\nSONG: Last Ferry\nBAND: The Gulls\n=====\n"),
        ("1.txt", "\nLast Ferry\nThe Gulls\n\n"),
        ("1.txt", "Last Ferry\nby The Gulls\nCapo 2\n"),
        ("1.txt", "Last Ferry – The Gulls\n\n"),
        ("1.txt", "Last Ferry Chords by The Gulls\n\n"),
        ("The Gulls - Last Ferry.txt", "[Verse]\n"),
        ("The_Gulls_-_Last_Ferry.TXT", "Slowly\n\n"),
    ],
)
def test_plain_text_is_named_by_its_heading_or_file_name(import_sheet, file_name, heading):
    song = import_sheet(heading + VERSE, file_name)

    assert (song["title"], song["artist"]) == ("Last Ferry", "The Gulls")


@pytest.mark.parametrize(
    "first_line",
    ["[Verse]", "Verse 1:", "Chorus", "Capo 2", "Capo on the 2nd fret", "Key: G", "From: Ana"],
)
def test_section_setting_or_credit_is_not_a_title(import_sheet, first_line):
    assert import_sheet(f"{first_line}\n{VERSE}", "Last Ferry.txt")["title"] == "Last Ferry"


def test_new_song_directive_separates_songs(import_file, fetch_songs):
    import_file("book.cho", "{t: Ferry}\n[C]one\n\n{new_song}\n{t: Ferry Home}\n[G]two\n")

    bodies = [song["body"] for song in fetch_songs("ferry")]

    assert bodies == ["{t: Ferry}\n[C]one", "{t: Ferry Home}\n[G]two"]


def test_refused_song_in_a_songbook_is_reported_by_its_first_line(import_file):
    result = import_file("book.cho", "{t: One}\n{ns}\n{t: Two}\n{meta: type video}\n")

    assert "book.cho:3: refused: Invalid enum value 'video' - at `$.type`" in result.stderr


@pytest.mark.parametrize(
    ("content", "expected_reason"),
    [
        pytest.param(bytes(range(256)) * 4, "The file is binary", id="binary"),
        pytest.param(b"[C]a\n" * 1_000_000, "The file is over 4,194,304 bytes", id="oversized"),
    ],
)
def test_unreadable_sheet_is_refused(import_file, content, expected_reason):
    assert f"sheet.cho:1: refused: {expected_reason}" in import_file("sheet.cho", content).stderr
