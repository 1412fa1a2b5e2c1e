import pytest


@pytest.fixture
def is_found(import_songs, search_titles):
    def import_and_search(query, title, artist):
        import_songs({"title": title, "artist": artist}, {"title": "Unrelated", "artist": "Other"})
        return search_titles(query) == [title]

    return import_and_search


@pytest.mark.parametrize(
    "query",
    [
        "li",
        "LIGHTHOUSE",
        "gulls",
        "gulls waltz",
        "wal ligh gu",
        "light house",
        "lighthousewaltz",
        "light house gulls",
        "greygulls waltz",
        "lighthouse - grey gulls!",
        "lighthouse by the gulls chords",
        "lighthouse guitar tab",
    ],
)
def test_title_and_artist_match_in_any_order_and_spacing(is_found, query):
    assert is_found(query, "Lighthouse Waltz", "Grey Gulls")


@pytest.mark.parametrize(
    "query",
    [
        "lighthose",
        "lightthouse",
        "lighthouze",
        "lihgthouse",
        "ighthouse",
        "ligtho",
        "gry gulls",
        "lighthose walts",
        "lighthose by gulls chords",
    ],
)
def test_a_word_may_have_one_typo(is_found, query):
    assert is_found(query, "Lighthouse Waltz", "Grey Gulls")


@pytest.mark.parametrize(
    ("query", "title"),
    [
        ("wont wait", "Won't Wait"),
        ("won’t wait", "Wont Wait"),
        ("amfm", "AM/FM"),
        ("radio amfm", "AM/FM Radio"),
        ("am fm", "AM/FM"),
        ("sos", "S.O.S."),
        ("salt and stone", "Salt & Stone"),
        ("salt & stone", "Salt 'n' Stone"),
        ("cafe", "Café"),
        ("cafe\u0301", "Café"),
        ("duong ve", "Đường Về"),
        ("lodz", "Łódź"),
        ("sondag", "Søndag"),
        ("strasse", "Straße"),
        ("isik", "Işık"),
        ("ｍｏｏｎ", "Moon"),
        ("ЕЛКА", "Зелёная ёлка"),
        ("зиленая", "Зелёная ёлка"),
        ("ηλιοσ", "Ήλιος"),
        ("ירוק", "חתול ירוק"),
        ("नदी", "नीली नदी"),
        ("小船", "我的小船歌"),
        ("あさ", "あおいあさの歌"),
        ("바다", "푸른바다"),
        ("tokyo", "夜のTokyo"),
    ],
)
def test_case_accents_and_punctuation_are_ignored_in_any_script(is_found, query, title):
    assert is_found(query, title, "Grey Gulls")


@pytest.mark.parametrize(
    "query", ["house", "lihgthosue", "lighthouse trumpet", "lighthouse waltz zz", "?!", "  "]
)
def test_unrelated_query_finds_nothing(import_songs, search_titles, query):
    import_songs({"title": "Lighthouse Waltz"})

    assert search_titles(query) == []


def test_typo_that_is_another_songs_word_is_corrected(import_songs, search_titles):
    import_songs({"title": "Cold Harbor"}, {"title": "Gold Rush"})

    assert search_titles("gold harbor") == ["Cold Harbor"]


def test_misspelled_artist_finds_all_their_songs(import_songs, search_songs):
    import_songs(*[{"title": "Tide", "artist": "Grey Gulls"}] * 5)

    assert len(search_songs("grey gills")) == 5


def test_accidental_match_does_not_hide_a_misspelled_title(import_songs, search_titles):
    import_songs({"title": "Harbor"}, {"title": "Harpoon Song"}, {"title": "Harp Orchestra"})

    assert search_titles("harpor") == ["Harp Orchestra", "Harbor"]


def test_query_with_matches_adds_no_song_for_a_similar_word(import_songs, search_titles):
    import_songs({"title": "Cold Harbor"}, {"title": "Gold Rush"})

    assert search_titles("gold") == ["Gold Rush"]


@pytest.mark.parametrize("title", ["The The", "Chords", "By and By"])
def test_title_made_of_filler_words_is_found(is_found, title):
    assert is_found(title, title, "Grey Gulls")


@pytest.mark.parametrize("query", ["waltz:* | !(", "'waltz'; --", "%waltz_\\", "^waltz <->"])
def test_query_syntax_is_plain_text(is_found, query):
    assert is_found(query, "Lighthouse Waltz", "Grey Gulls")


def test_title_that_expands_under_normalization_is_indexed(is_found):
    assert is_found("㌖" * 100, "㌖" * 200, "ﷺ" * 200)
