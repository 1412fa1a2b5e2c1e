import chardet


def decode_text(content: bytes) -> str | None:
    """Return `content` in its detected encoding, or None if it is binary."""
    detection = chardet.detect(
        content, encoding_era=chardet.EncodingEra.MODERN_WEB, max_bytes=len(content) + 1
    )
    encoding = detection["encoding"]
    return content.decode(encoding, "replace") if encoding else None


def normalize_newlines(text: str) -> str:
    return text.replace("\r\n", "\n").replace("\r", "\n")
