from typing import Annotated

from fastapi import APIRouter, Depends, Request

from mynah.rate_limits import policies
from mynah.rate_limits.dependencies import limit_per_address
from mynah.settings import SettingsDependency
from mynah.translation import service
from mynah.translation.engine_pool import EnginePool
from mynah.translation.schemas import LanguageList, TranslationCreate, TranslationResponse

router = APIRouter(tags=["translation"])


async def get_engine_pool(request: Request) -> EnginePool:
    engine_pool: EnginePool = request.app.state.engine_pool
    return engine_pool


@router.get("/languages")
async def list_languages(settings: SettingsDependency) -> LanguageList:
    """All 48 languages, by English name."""
    return LanguageList(items=service.list_languages(settings.translation_model_directory))


@router.post("/translate", dependencies=[limit_per_address(policies.TRANSLATIONS)])
async def translate_text(
    body: TranslationCreate,
    engine_pool: Annotated[EnginePool, Depends(get_engine_pool)],
    settings: SettingsDependency,
) -> TranslationResponse:
    """Stores nothing."""
    return await service.translate_text(engine_pool, settings.translation_model_directory, body)
