"""Lookups in the geolocation files. They are memory-mapped, so all workers share one copy."""

import bisect
import csv
import mmap
from functools import cache
from pathlib import Path

import maxminddb
from pydantic import BaseModel, Field

from mynah.ip_addresses import IpAddress


class Location(BaseModel):
    country_code: str = ""
    region: str = Field(default="", validation_alias="state1")
    city: str = ""
    latitude: float = 0
    longitude: float = 0


@cache
def open_city_database(directory: Path, ip_version: int) -> maxminddb.Reader:
    return maxminddb.open_database(directory / f"dbip-city-mmdb/dbip-city-ipv{ip_version}.mmdb")


@cache
def open_operator_table(directory: Path, ip_version: int) -> mmap.mmap:
    """Map the CSV of `first address,last address,AS number,name`, which is sorted by address."""
    with (directory / f"asn/asn-ipv{ip_version}-num.csv").open("rb") as file:
        return mmap.mmap(file.fileno(), 0, access=mmap.ACCESS_READ)


def find_location(directory: Path, address: IpAddress) -> Location:
    record = open_city_database(directory, address.version).get(address)
    return Location.model_validate(record or {})


def read_line_at(table: mmap.mmap, offset: int) -> bytes:
    """Return the line that contains the byte at `offset`."""
    table.seek(table.rfind(b"\n", 0, offset) + 1)
    return table.readline()


def find_operator(directory: Path, address: IpAddress) -> str | None:
    table = open_operator_table(directory, address.version)
    next_range_offset = bisect.bisect_right(
        range(len(table)),
        int(address),
        key=lambda offset: int(read_line_at(table, offset).partition(b",")[0]),
    )
    if next_range_offset == 0:
        return None
    line = read_line_at(table, next_range_offset - 1).decode()
    [(_first_address, last_address, _as_number, name)] = csv.reader([line])
    return name if name and int(address) <= int(last_address) else None
