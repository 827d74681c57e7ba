from io import BytesIO
from random import Random

from PIL import ExifTags, Image


def create_image(size=(64, 32), mode="RGB"):
    return Image.frombytes("RGB", size, Random(0).randbytes(size[0] * size[1] * 3)).convert(mode)


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or create_image()).save(output, image_format, **options)
    return output.getvalue()


def create_exif(orientation=1, endian=">"):
    exif = Image.Exif()
    exif.endian = endian
    exif[ExifTags.Base.Model] = "Phone model"
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.Base.GPSInfo] = {ExifTags.GPS.GPSLatitude: (35.0, 41.0, 0.0)}
    return exif


def encode_segment(marker, payload):
    return marker + (len(payload) + 2).to_bytes(2) + payload


JPEG = encode_image()
