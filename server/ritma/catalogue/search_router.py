from typing import Annotated

from fastapi import APIRouter, Query

from ritma.accounts.dependencies import AuthenticatedConnection
from ritma.catalogue.class_counts import count_matching_classes
from ritma.catalogue.class_search import search_classes
from ritma.catalogue.schemas import ClassCount, ClassFilters, ClassPage, ClassPageQuery
from ritma.dependencies import BaseUrl

router = APIRouter(prefix="/classes", tags=["catalogue"])


@router.get("")
async def list_classes(
    query: Annotated[ClassPageQuery, Query()],
    connection: AuthenticatedConnection,
    base_url: BaseUrl,
) -> ClassPage:
    return await search_classes(connection, base_url=base_url, query=query)


@router.get("/count")
async def count_classes(
    filters: Annotated[ClassFilters, Query()], connection: AuthenticatedConnection
) -> ClassCount:
    return ClassCount(count=await count_matching_classes(connection, filters))
