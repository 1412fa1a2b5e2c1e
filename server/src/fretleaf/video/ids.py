# A YouTube video id.
VIDEO_ID_PATTERN = r"[A-Za-z0-9_-]{11}"
