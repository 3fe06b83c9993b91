"""Validation and extraction of an uploaded site."""

import io
import stat
import zlib
from pathlib import Path, PurePosixPath
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile, ZipInfo

from mynah.media import MEGABYTE
from mynah.sites import errors

MAX_ARCHIVE_BYTES = 20 * MEGABYTE
MAX_CONTENT_BYTES = 50 * MEGABYTE
MAX_FILE_COUNT = 500
MAX_PATH_BYTES = 255
MAX_PATH_DEPTH = 10
DISK_BLOCK_BYTES = 4096
CENTRAL_DIRECTORY_SIGNATURE = b"PK\x01\x02"
STATIC_FILE_SUFFIXES = {
    *(".html", ".htm", ".css", ".js", ".mjs", ".json", ".webmanifest", ".xml", ".txt", ".pdf"),
    *(".png", ".jpg", ".jpeg", ".gif", ".webp", ".avif", ".svg", ".ico"),
    *(".woff", ".woff2", ".ttf", ".otf", ".mp3", ".ogg", ".mp4", ".webm"),
}
# zipfile reports an encrypted entry or an unsupported feature as a RuntimeError.
ARCHIVE_ERRORS = (BadZipFile, zlib.error, EOFError, RuntimeError, ValueError, OverflowError)


def check_entry_path(entry: ZipInfo) -> None:
    path = entry.orig_filename
    segments = path.removesuffix("/").split("/")
    if (
        stat.S_ISLNK(entry.external_attr >> 16)
        or any(segment in ("", ".", "..") for segment in segments)
        or any(character in path for character in "\\:\0")
        or len(segments) > MAX_PATH_DEPTH
        or len(path.encode()) > MAX_PATH_BYTES
    ):
        raise errors.SitePathInvalidError


def check_files(files: list[ZipInfo]) -> None:
    if len(files) > MAX_FILE_COUNT:
        raise errors.SiteTooManyFilesError
    # With these two methods, zipfile never decompresses more than an entry's declared size.
    if any(file.compress_type not in (ZIP_STORED, ZIP_DEFLATED) for file in files):
        raise errors.SiteArchiveInvalidError
    if sum(file.file_size for file in files) > MAX_CONTENT_BYTES:
        raise errors.SiteContentTooLargeError

    paths = {PurePosixPath(file.filename) for file in files}
    if len(paths) < len(files) or any(paths.intersection(path.parents) for path in paths):
        raise errors.SitePathInvalidError
    for path in sorted(paths):
        if path.suffix.lower() not in STATIC_FILE_SUFFIXES:
            raise errors.SiteFileTypeUnsupportedError(path.name)
    if PurePosixPath("index.html") not in paths:
        raise errors.SiteIndexMissingError


def extract_site(content: bytes, output_directory: Path) -> int:
    """Validate the zip in `content`, extract it, and return its disk usage in bytes."""
    if len(content) > MAX_ARCHIVE_BYTES:
        raise errors.SiteArchiveTooLargeError
    # Parsing the 400,000 entries that fit in an upload would take seconds.
    if content.count(CENTRAL_DIRECTORY_SIGNATURE) > MAX_FILE_COUNT * MAX_PATH_DEPTH:
        raise errors.SiteTooManyFilesError
    try:
        with ZipFile(io.BytesIO(content)) as archive:
            for entry in archive.infolist():
                check_entry_path(entry)
            files = [entry for entry in archive.infolist() if not entry.is_dir()]
            check_files(files)
            output_directory.mkdir(parents=True)
            archive.extractall(output_directory, files)
    except ARCHIVE_ERRORS as error:
        raise errors.SiteArchiveInvalidError from error
    return sum(max(path.stat().st_size, DISK_BLOCK_BYTES) for path in output_directory.rglob("*"))
