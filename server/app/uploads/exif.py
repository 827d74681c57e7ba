"""Reads the EXIF orientation.

Pillow's parser copies every tag's value, so overlapping tags in a small file can fill gigabytes.
"""

from typing import Literal

EXIF_MARKER = b"\xff\xe1"
EXIF_IDENTIFIER = b"Exif\x00\x00"
SEGMENT_HEADER_LENGTH = 4
ENTRY_LENGTH = 12
ORIENTATION_TAG = 0x0112
UPRIGHT_ORIENTATION = 1


def find_orientation(segments: list[bytes]) -> int:
    for segment in segments:
        payload = segment[SEGMENT_HEADER_LENGTH:] if segment.startswith(EXIF_MARKER) else b""
        if payload.startswith(EXIF_IDENTIFIER):
            return find_tiff_orientation(payload.removeprefix(EXIF_IDENTIFIER))
    return UPRIGHT_ORIENTATION


def find_tiff_orientation(tiff: bytes) -> int:
    byte_order: Literal["little", "big"] = "little" if tiff.startswith(b"II") else "big"

    def read_integer(offset: int, length: int) -> int:
        return int.from_bytes(tiff[offset : offset + length], byte_order)

    directory_offset = read_integer(4, length=4)
    for entry_index in range(read_integer(directory_offset, length=2)):
        # An entry is a 2-byte tag, a 2-byte type, a 4-byte count and the value.
        entry_offset = directory_offset + 2 + entry_index * ENTRY_LENGTH
        if read_integer(entry_offset, length=2) == ORIENTATION_TAG:
            return read_integer(entry_offset + 8, length=2)
    return UPRIGHT_ORIENTATION
