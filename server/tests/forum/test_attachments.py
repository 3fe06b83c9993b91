import io

import pytest
from PIL import ExifTags, Image

from mynah.media import MEGABYTE
from tests.support.files import build_image, list_media_files
from tests.support.responses import get_item_values, get_refusal


def build_photo(value_by_tag):
    exif = Image.Exif()
    exif.update(value_by_tag)
    return build_image((40, 20), exif=exif, comment="private comment")


def build_photo_with_damaged_exif():
    """Give the text of the Model tag (0x0110) to XResolution (0x011a), which must be a number."""
    photo = build_photo({ExifTags.Base.Orientation: 6, ExifTags.Base.Model: "camera"})
    return photo.replace(b"\x01\x10\x00\x02", b"\x01\x1a\x00\x02")


@pytest.fixture
def post_and_download_image(client, reader, topic_id):
    async def post_and_download_image(content):
        key = await reader.create_attachment(content)
        await reader.create_reply(topic_id, attachmentKey=key)
        return (await client.get(f"/attachments/{key}")).raise_for_status().content

    return post_and_download_image


async def test_image_is_served_without_metadata(post_and_download_image):
    content = await post_and_download_image(build_photo({ExifTags.Base.Model: "private camera"}))

    assert b"private" not in content


async def test_image_is_rotated_upright(post_and_download_image):
    content = await post_and_download_image(build_photo({ExifTags.Base.Orientation: 6}))

    assert Image.open(io.BytesIO(content)).size == (20, 40)


async def test_transparent_pixels_become_white(post_and_download_image):
    content = await post_and_download_image(build_image(image_format="PNG", mode="RGBA"))

    assert Image.open(io.BytesIO(content)).getpixel((0, 0)) == (255, 255, 255)


async def test_reply_holds_size_of_scaled_image(post_and_download_image, reader, topic_id):
    await post_and_download_image(build_image((3200, 800)))

    response = await reader.get(f"/topics/{topic_id}/replies")

    assert get_item_values(response, "attachment") == [{"width": 1600, "height": 400}]


@pytest.mark.parametrize(
    ("build_content", "expected_refusal"),
    [
        (build_photo_with_damaged_exif, (422, "invalid_image")),
        (lambda: b"<svg/>", (422, "invalid_image")),
        (lambda: build_image((400, 400))[:1000], (422, "invalid_image")),
        (lambda: build_image(image_format="TIFF"), (422, "invalid_image")),
        (lambda: bytes(5 * MEGABYTE + 1), (413, "image_too_large")),
        (lambda: build_image((5001, 5000), "PNG", mode="1"), (413, "image_too_large")),
    ],
)
async def test_unacceptable_image_is_refused(reader, build_content, expected_refusal):
    response = await reader.upload_image(build_content())

    assert get_refusal(response) == expected_refusal


async def test_image_is_not_served_until_a_reply_carries_it(client, reader):
    key = await reader.create_attachment()

    assert (await client.get(f"/attachments/{key}")).status_code == 404


async def test_image_of_removed_reply_is_not_served(client, reader, topic_id, report_post):
    key = await reader.create_attachment()

    await report_post(await reader.create_reply(topic_id, attachmentKey=key), 3)

    assert (await client.get(f"/attachments/{key}")).status_code == 404


async def test_another_members_attachment_is_refused(author, reader, topic_id):
    draft = {"body": "Look", "attachmentKey": await author.create_attachment()}

    response = await reader.post(f"/topics/{topic_id}/replies", draft)

    assert get_refusal(response) == (422, "attachment_unavailable")


async def test_deleting_reply_deletes_its_image(settings, reader, topic_id):
    reply_id = await reader.create_reply(topic_id, attachmentKey=await reader.create_attachment())

    await reader.delete(f"/posts/{reply_id}")

    assert list_media_files(settings) == []
