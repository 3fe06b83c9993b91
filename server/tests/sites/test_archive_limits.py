import stat
from zipfile import ZIP_BZIP2, ZIP_STORED, ZipInfo

import pytest

from mynah.errors import ApiError
from mynah.media import MEGABYTE
from mynah.sites.archive import extract_site
from tests.support.files import build_zip, list_media_files


def build_site(content_by_name, **options):
    return build_zip({"index.html": "Home", **content_by_name}, **options)


def build_pages(page_count):
    return build_site({f"{index}.html": "" for index in range(page_count - 1)})


def build_site_with_link():
    link = ZipInfo("link.html")
    link.external_attr = (stat.S_IFLNK | 0o777) << 16
    return build_site({link: "index.html"})


def build_site_with_wrong_checksum():
    return build_site({"last.html": "intact"}, compression=ZIP_STORED).replace(b"intact", b"broken")


@pytest.mark.parametrize(
    ("build_archive", "expected_code"),
    [
        (lambda: b"not a zip", "site_archive_invalid"),
        (build_site_with_wrong_checksum, "site_archive_invalid"),
        (lambda: build_site({}, compression=ZIP_BZIP2), "site_archive_invalid"),
        (lambda: bytes(20 * MEGABYTE + 1), "site_archive_too_large"),
        (lambda: bytes(21 * MEGABYTE), "request_too_large"),
        (lambda: build_site({"large.txt": bytes(50 * MEGABYTE)}), "site_content_too_large"),
        (lambda: build_pages(501), "site_too_many_files"),
        (lambda: build_site({"order.php": ""}), "site_file_type_unsupported"),
        (lambda: build_zip({"shop/index.html": ""}), "site_index_missing"),
        (build_site_with_link, "site_path_invalid"),
    ],
)
async def test_refused_archive_leaves_nothing_behind(
    settings, publish_archive, build_archive, expected_code
):
    response = await publish_archive(build_archive())

    assert response.json()["code"] == expected_code
    assert list_media_files(settings) == []


@pytest.mark.parametrize(
    "path",
    [
        "../page.html",
        "/page.html",
        "..\\page.html",
        "C:/page.html",
        "index.html/page.html",
        "a/" * 10 + "page.html",
        "a" * 251 + ".html",
    ],
)
async def test_invalid_entry_path_is_refused(publish_archive, path):
    response = await publish_archive(build_site({path: ""}))

    assert response.json()["code"] == "site_path_invalid"


async def test_accepts_file_count_at_limit(publish_archive):
    response = await publish_archive(build_pages(500))

    assert response.status_code == 201


async def test_accepts_directory_entries(publish_archive):
    response = await publish_archive(build_site({"images/": "", "images/Logo.PNG": ""}))

    assert response.status_code == 201


def test_any_corrupted_byte_is_tolerated_or_refused(tmp_path):
    archive = build_site({"assets/site.css": "h1 {}"})
    refusal_statuses = set()

    for offset in range(len(archive)):
        corrupted_archive = archive[:offset] + b"\xff" + archive[offset + 1 :]
        try:
            extract_site(corrupted_archive, tmp_path / str(offset))
        except ApiError as error:
            refusal_statuses.add(error.status)

    assert refusal_statuses == {413, 422}
