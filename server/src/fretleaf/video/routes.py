import secrets
from http import HTTPStatus

from flask import Response, render_template
from flask_smorest import Blueprint

from fretleaf.video.schemas import EmbedPathSchema

# The player API's first script loads a second one, which 'strict-dynamic' allows.
CONTENT_SECURITY_POLICY = (
    "default-src 'none'; "
    "script-src 'nonce-{nonce}' 'strict-dynamic'; "
    "style-src 'nonce-{nonce}'; "
    "frame-src https://www.youtube.com; "
    "base-uri 'none'; "
    "form-action 'none'"
)

blueprint = Blueprint("video", __name__, template_folder="templates", description="A song's video")


@blueprint.get("/embed/<videoId>")
@blueprint.arguments(EmbedPathSchema, location="path", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, {"type": "string"}, content_type="text/html")
def get_embed_page(video_id: str, **_path_parameters: str) -> Response:
    """Return the player page, which posts "ready" or "error" to the app's WebView."""
    nonce = secrets.token_urlsafe()
    headers = {
        "Content-Security-Policy": CONTENT_SECURITY_POLICY.format(nonce=nonce),
        # Without a Referer header, the player fails with error 153.
        "Referrer-Policy": "strict-origin-when-cross-origin",
    }
    return Response(render_template("embed.html", video_id=video_id, nonce=nonce), headers=headers)
