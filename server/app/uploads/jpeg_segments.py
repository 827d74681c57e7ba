"""Removes a JPEG's metadata without recompressing it, which Pillow cannot do.

A second lossy compression would further degrade the faded print that both routes exist for.
"""

import re

from app.errors import ApiError, ErrorCode

START_OF_IMAGE = b"\xff\xd8"
END_OF_IMAGE = b"\xff\xd9"
START_OF_SCAN = b"\xff\xda"
# 0xFF starts a marker unless a stuffed zero, a restart index or a fill byte follows it.
MARKER_PATTERN = re.compile(rb"\xff[^\x00\xd0-\xd7\xff]")
# Frame headers, coding tables, scans and the restart interval.
PIXEL_DATA_PATTERN = re.compile(rb"\xff[\xc0-\xcf\xda-\xdd]")
# APP0-APP15 (EXIF, XMP, ICC, IPTC, MPO index, thumbnails) and COM.
METADATA_PATTERN = re.compile(rb"\xff[\xe0-\xef\xfe]")
# Two APP segments select the color space. At these lengths they have no room for other data.
COLOR_SPACE_HEADERS = (b"\xff\xe0\x00\x10JFIF\x00", b"\xff\xee\x00\x0eAdobe")
# A camera writes a few dozen. Thousands of progressive scans would take minutes to decode.
MAX_SEGMENT_COUNT = 200


def split_segments(content: bytes) -> list[bytes]:
    """Split the first image in `content`, dropping appended data such as MPO frames or video."""
    if not content.startswith(START_OF_IMAGE):
        raise ApiError(ErrorCode.INVALID_IMAGE, "image is not a JPEG")

    segments = [START_OF_IMAGE]
    marker = MARKER_PATTERN.search(content, len(START_OF_IMAGE))
    while marker is not None:
        if marker.group() == END_OF_IMAGE:
            return [*segments, END_OF_IMAGE]
        if not (PIXEL_DATA_PATTERN.match(marker.group()) or METADATA_PATTERN.match(marker.group())):
            raise ApiError(
                ErrorCode.INVALID_IMAGE,
                f"image is corrupt: unknown marker at index={marker.start()}",
            )
        if len(segments) == MAX_SEGMENT_COUNT:
            raise ApiError(
                ErrorCode.INVALID_IMAGE, f"image exceeds max_segment_count={MAX_SEGMENT_COUNT}"
            )
        end_index = marker.end() + int.from_bytes(content[marker.end() : marker.end() + 2])
        next_marker = MARKER_PATTERN.search(content, end_index)
        if marker.group() == START_OF_SCAN and next_marker is not None:
            # A scan's length field covers only its header, not the compressed pixels after it.
            end_index = next_marker.start()
        segments.append(content[marker.start() : end_index])
        marker = next_marker
    raise ApiError(ErrorCode.INVALID_IMAGE, "image is truncated: no end-of-image marker")


def remove_metadata(segments: list[bytes]) -> bytes:
    return b"".join(
        segment
        for segment in segments
        if segment.startswith(COLOR_SPACE_HEADERS) or not METADATA_PATTERN.match(segment)
    )
