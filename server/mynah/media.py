"""Files on the media volume. Each is named after a UUID that a database row holds."""

import shutil
import time
from collections.abc import Set
from pathlib import Path
from uuid import UUID

from sqlalchemy import event
from sqlalchemy.ext.asyncio import AsyncSession

MEGABYTE = 1024**2
# Room for the multipart headers around a file that is exactly at its limit.
MULTIPART_OVERHEAD_BYTES = 16 * 1024
# A newer file may belong to a transaction that has not committed yet.
MIN_ORPHAN_AGE_SECONDS = 3600


def delete_path(path: Path) -> None:
    if path.is_dir():
        shutil.rmtree(path, ignore_errors=True)
    else:
        path.unlink(missing_ok=True)


def delete_after_commit(session: AsyncSession, path: Path) -> None:
    event.listen(session.sync_session, "after_commit", lambda _session: delete_path(path))


def delete_orphans(directory: Path, referenced_ids: Set[UUID]) -> None:
    """Delete the entries of `directory` that an interrupted request left without a row."""
    referenced_names = set(map(str, referenced_ids))
    cutoff_time = time.time() - MIN_ORPHAN_AGE_SECONDS
    for path in directory.glob("*"):
        if path.stem not in referenced_names and path.stat().st_mtime < cutoff_time:
            delete_path(path)
