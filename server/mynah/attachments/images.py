import io
from dataclasses import dataclass

from PIL import Image, ImageOps

from mynah.attachments.errors import ImageTooLargeError, InvalidImageError
from mynah.media import MEGABYTE

MAX_IMAGE_BYTES = 5 * MEGABYTE
MAX_PIXEL_COUNT = 25_000_000
MAX_OUTPUT_SIZE = (1600, 1600)
INPUT_FORMATS = ["JPEG", "PNG", "WEBP", "GIF"]
JPEG_QUALITY = 80


@dataclass(frozen=True)
class EncodedImage:
    content: bytes
    width: int
    height: int


def decode_image(content: bytes) -> Image.Image:
    """Return the image in `content` upright, scaled to fit `MAX_OUTPUT_SIZE`, in RGBA."""
    try:
        with Image.open(io.BytesIO(content), formats=INPUT_FORMATS) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise ImageTooLargeError
            image.thumbnail(MAX_OUTPUT_SIZE)
            return ImageOps.exif_transpose(image).convert("RGBA")
    except (ImageTooLargeError, Image.DecompressionBombError) as error:
        raise ImageTooLargeError from error
    except Exception as error:
        # Pillow reports a damaged file with many types, including KeyError and struct.error.
        raise InvalidImageError from error


def reencode_image(content: bytes) -> EncodedImage:
    """Return a JPEG that has the pixels of `content` and none of its metadata."""
    if len(content) > MAX_IMAGE_BYTES:
        raise ImageTooLargeError
    image = decode_image(content)
    if 0 in image.size:
        raise InvalidImageError
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    output = io.BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return EncodedImage(output.getvalue(), canvas.width, canvas.height)
