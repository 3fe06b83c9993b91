import json
from datetime import UTC, datetime
from pathlib import Path

from tzfpy import get_tz

from mynah.ip_addresses import IpAddress
from mynah.ip_lookup import errors
from mynah.ip_lookup.data_files import find_location, find_operator
from mynah.ip_lookup.reserved_networks import is_reserved_address
from mynah.ip_lookup.schemas import IpResult

COORDINATE_DECIMAL_COUNT = 4
# The English territory names of Unicode CLDR, by ISO 3166-1 code.
COUNTRY_NAMES: dict[str, str] = json.loads(
    Path(__file__).with_name("country_names.json").read_bytes()
)


def look_up_address(data_directory: Path, address: IpAddress | None) -> IpResult:
    if address is None:
        raise errors.InvalidIpAddressError
    if is_reserved_address(address):
        raise errors.PrivateAddressError
    try:
        location = find_location(data_directory, address)
        operator = find_operator(data_directory, address)
    except FileNotFoundError as error:
        raise errors.GeolocationUnavailableError from error

    has_coordinates = (location.latitude, location.longitude) != (0, 0)
    return IpResult(
        query=str(address),
        country=COUNTRY_NAMES.get(location.country_code),
        country_code=location.country_code or None,
        region=location.region or None,
        city=location.city or None,
        isp=operator,
        timezone=(get_tz(location.longitude, location.latitude) or None)
        if has_coordinates
        else None,
        lat=round(location.latitude, COORDINATE_DECIMAL_COUNT) if has_coordinates else None,
        lon=round(location.longitude, COORDINATE_DECIMAL_COUNT) if has_coordinates else None,
        fetched_at=datetime.now(UTC),
    )
