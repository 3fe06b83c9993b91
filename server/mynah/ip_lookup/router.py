from fastapi import APIRouter, Request

from mynah.ip_addresses import get_caller_address, parse_ip_address
from mynah.ip_lookup import service
from mynah.ip_lookup.schemas import IpResult
from mynah.rate_limits import policies
from mynah.rate_limits.dependencies import limit_per_address
from mynah.settings import SettingsDependency

router = APIRouter(tags=["ip"], dependencies=[limit_per_address(policies.IP_LOOKUPS)])


@router.get("/ip")
async def look_up_own_address(request: Request, settings: SettingsDependency) -> IpResult:
    return service.look_up_address(settings.geolocation_directory, get_caller_address(request))


@router.get("/ip/{addr}")
async def look_up_address(addr: str, settings: SettingsDependency) -> IpResult:
    return service.look_up_address(settings.geolocation_directory, parse_ip_address(addr))
