from typing import Annotated

from fastapi import APIRouter, Depends, Query

from ritma.accounts.dependencies import require_session
from ritma.billing.dependencies import CurrentEntitlement
from ritma.catalogue.classes import load_class_detail
from ritma.catalogue.coaches import load_coach, load_coach_page
from ritma.catalogue.programs import load_program_detail, load_program_page
from ritma.catalogue.schemas import ClassDetail, Coach, CoachPage, ProgramDetail, ProgramPage
from ritma.core.pagination import PageQuery
from ritma.core.schemas import ContentId
from ritma.dependencies import AppSettings, BaseUrl, Database, use_autocommit

router = APIRouter(
    tags=["catalogue"], dependencies=[Depends(use_autocommit), Depends(require_session)]
)


@router.get("/classes/{id}")
async def get_class(
    id: ContentId,
    entitlement: CurrentEntitlement,
    database: Database,
    settings: AppSettings,
    base_url: BaseUrl,
) -> ClassDetail:
    return await load_class_detail(
        database, settings, base_url=base_url, class_id=id, is_entitled=entitlement.grants_access
    )


@router.get("/coaches")
async def list_coaches(
    query: Annotated[PageQuery, Query()], database: Database, base_url: BaseUrl
) -> CoachPage:
    return await load_coach_page(database, base_url=base_url, query=query)


@router.get("/coaches/{id}")
async def get_coach(id: ContentId, database: Database, base_url: BaseUrl) -> Coach:
    return await load_coach(database, base_url=base_url, coach_id=id)


@router.get("/programs")
async def list_programs(
    query: Annotated[PageQuery, Query()], database: Database, base_url: BaseUrl
) -> ProgramPage:
    return await load_program_page(database, base_url=base_url, query=query)


@router.get("/programs/{id}")
async def get_program(id: ContentId, database: Database, base_url: BaseUrl) -> ProgramDetail:
    return await load_program_detail(database, base_url=base_url, program_id=id)
