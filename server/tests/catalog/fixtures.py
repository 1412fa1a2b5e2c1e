"""Fixtures that fill the catalog through its command and read it through HTTP."""

import json

import pytest

BODY = "[C]rope and [G]lantern"


def format_json_lines(rows):
    return "".join(json.dumps(row) + "\n" for row in rows)


@pytest.fixture
def write_file(tmp_path):
    def write_content(relative_path, content):
        path = tmp_path / relative_path
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content if isinstance(content, bytes) else content.encode())
        return path

    return write_content


@pytest.fixture
def run_catalog_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=["catalog", *map(str, arguments)])


@pytest.fixture
def import_file(write_file, run_catalog_command):
    return lambda name, content: run_catalog_command("import", write_file(name, content))


@pytest.fixture
def import_songs(import_file):
    """Import songs given by their fields. Ids default to s0, s1 and so on."""

    def import_rows(*songs):
        rows = ({"id": f"s{index}", "body": BODY} | song for index, song in enumerate(songs))
        return import_file("songs.jsonl", format_json_lines(rows))

    return import_rows


@pytest.fixture
def search_songs(client):
    def fetch_items(query, **parameters):
        return client.get("/songs", query_string={"q": query, **parameters}).json["items"]

    return fetch_items


@pytest.fixture
def search_titles(search_songs):
    return lambda query, **parameters: [song["title"] for song in search_songs(query, **parameters)]


@pytest.fixture
def fetch_songs(client, search_songs):
    """Search, then fetch each result in full."""
    return lambda query: [client.get(f"/songs/{song['id']}").json for song in search_songs(query)]
