import re

import pytest

EMBED_PATH = "/embed/abcDEF123_-"


def test_page_is_html_for_the_video(client):
    response = client.get(EMBED_PATH)

    assert response.mimetype == "text/html"
    assert 'data-video-id="abcDEF123_-"' in response.text


@pytest.mark.parametrize("video_id", ["short", "abcDEF123_-x", '"><script>a', "abcDEF123_-%0A"])
def test_malformed_id_is_refused(client, video_id):
    assert client.get(f"/embed/{video_id}").status_code == 422


def test_player_receives_the_origin_as_referrer(client):
    assert client.get(EMBED_PATH).headers["Referrer-Policy"] == "strict-origin-when-cross-origin"


def test_policy_allows_only_the_player_frame(client):
    policy = client.get(EMBED_PATH).content_security_policy

    assert (policy.default_src, policy.frame_src) == ("'none'", "https://www.youtube.com")


def test_policy_allows_the_scripts_of_the_page_by_nonce(client):
    response = client.get(EMBED_PATH)

    [nonce] = set(re.findall(r'<script nonce="(.+?)"', response.text))

    assert response.content_security_policy.script_src == f"'nonce-{nonce}' 'strict-dynamic'"


def test_nonce_differs_between_responses(client):
    policies = {client.get(EMBED_PATH).headers["Content-Security-Policy"] for _ in range(2)}

    assert len(policies) == 2
