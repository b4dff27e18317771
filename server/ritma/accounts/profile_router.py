from fastapi import APIRouter

from ritma.accounts.dependencies import CurrentPrincipal
from ritma.accounts.schemas import ProfileUpdate, UserProfile
from ritma.accounts.users import lock_user
from ritma.dependencies import Database

router = APIRouter(tags=["member"])


@router.patch("/profile")
async def update_profile(
    body: ProfileUpdate, principal: CurrentPrincipal, database: Database
) -> UserProfile:
    user = await lock_user(database, principal.user_id)
    for field, value in body.model_dump(exclude_none=True).items():
        setattr(user, field, value)
    return UserProfile.model_validate(user)
