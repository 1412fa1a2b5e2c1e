import pytest


def test_result_has_the_summary_fields(client, import_songs):
    import_songs({"title": "Tide", "artist": "Gulls", "type": "tab", "ratingCount": 7})

    assert client.get("/songs?q=tide").json == {
        "items": [
            {"id": "s0", "title": "Tide", "artist": "Gulls", "type": "tab", "ratingCount": 7}
        ],
        "next": None,
    }


def test_exact_name_precedes_name_prefix_and_word_match(import_songs, search_titles):
    import_songs(
        {"title": "Low Tide", "ratingCount": 900},
        {"title": "Tidewater", "ratingCount": 50},
        {"title": "The Tide", "ratingCount": 1},
    )

    assert search_titles("tide") == ["The Tide", "Tidewater", "Low Tide"]


def test_equal_matches_are_ordered_by_rating_count(import_songs, search_titles):
    import_songs(
        {"title": "Tide A", "ratingCount": 5},
        {"title": "Tide B", "ratingCount": 500},
        {"title": "Tide C", "ratingCount": 50},
    )

    assert search_titles("tide") == ["Tide B", "Tide C", "Tide A"]


def test_only_three_exact_names_precede_a_more_rated_song(import_songs, search_titles):
    import_songs(*[{"title": "Tide"}] * 4, {"title": "Tidewater", "ratingCount": 50})

    assert search_titles("tide") == ["Tide", "Tide", "Tide", "Tidewater", "Tide"]


@pytest.mark.parametrize(
    ("query", "expected_types"),
    [("tide tabs", ["tab", "chords"]), ("tide chords", ["chords", "tab"])],
)
def test_requested_type_comes_first(import_songs, search_songs, query, expected_types):
    import_songs({"title": "Tide", "type": "chords"}, {"title": "Tide", "type": "tab"})

    assert [song["type"] for song in search_songs(query)] == expected_types


@pytest.mark.parametrize("query", ["tide", "the tide", "tdie"])
def test_pages_have_no_gaps_or_repeats(import_songs, search_songs, query):
    import_songs(*[{"title": "Tide"}, {"title": "The Tidewater"}, {"title": "Low Tide"}] * 7)

    songs = [song for page in range(1, 13) for song in search_songs(query, page=page, limit=2)]

    assert len({song["id"] for song in songs}) == 21
    assert songs == search_songs(query)


@pytest.mark.parametrize(
    ("page", "expected_count", "expected_next"), [(1, 30, 2), (2, 30, None), (3, 0, None)]
)
def test_next_is_null_from_the_last_page(client, import_songs, page, expected_count, expected_next):
    import_songs(*[{"title": "Tide"}] * 60)

    song_page = client.get(f"/songs?q=tide&page={page}").json

    assert (len(song_page["items"]), song_page["next"]) == (expected_count, expected_next)


def test_results_end_at_1000(client, import_songs):
    import_songs(*[{"title": "Tide"}] * 1_001)

    song_page = client.get("/songs?q=tide&page=10&limit=100").json

    assert (len(song_page["items"]), song_page["next"]) == (100, None)


@pytest.mark.parametrize(
    ("query_string", "invalid_parameter"),
    [
        ("", "q"),
        ("q=a", "q"),
        ("q=" + "a" * 101, "q"),
        ("q=a%00b", "q"),
        ("q=ab&page=0", "page"),
        ("q=ab&page=" + "9" * 30, "page"),
        ("q=ab&limit=0", "limit"),
        ("q=ab&limit=101", "limit"),
    ],
)
def test_invalid_parameter_is_named(client, query_string, invalid_parameter):
    response = client.get(f"/songs?{query_string}")

    assert response.status_code == 422
    assert list(response.json["details"]["query"]) == [invalid_parameter]
