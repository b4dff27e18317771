from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header

from ritma.accounts.dependencies import CurrentPrincipal
from ritma.billing.dependencies import EntitledPrincipal
from ritma.dependencies import Database
from ritma.plans.creation import get_or_create_plan
from ritma.plans.schemas import Plan, PlanRequest, PlanUpdate
from ritma.plans.service import PlanNotFoundError, apply_plan_update, load_current_plan

router = APIRouter(prefix="/plans", tags=["plans"])


@router.post("")
async def create_plan(body: PlanRequest, principal: CurrentPrincipal, database: Database) -> Plan:
    plan = await get_or_create_plan(
        database, user_id=principal.user_id, plan_id=body.id, start_date=body.start_date
    )
    return Plan.model_validate(plan)


@router.get("/current")
async def get_current_plan(principal: CurrentPrincipal, database: Database) -> Plan:
    plan = await load_current_plan(database, principal.user_id)
    if plan is None:
        raise PlanNotFoundError
    return Plan.model_validate(plan)


@router.put("/{id}")
async def update_plan(
    id: UUID,
    body: PlanUpdate,
    if_match: Annotated[str, Header(alias="If-Match", pattern=r'^"?[0-9]{1,9}"?$')],
    principal: EntitledPrincipal,
    database: Database,
) -> Plan:
    """Replace the plan's content if `If-Match` is its revision. Otherwise answer 412."""
    plan = await apply_plan_update(
        database,
        user_id=principal.user_id,
        plan_id=id,
        revision=int(if_match.strip('"')),
        update=body,
    )
    return Plan.model_validate(plan)
