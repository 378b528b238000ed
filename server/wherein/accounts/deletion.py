from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from wherein.credits.service import lock_user
from wherein.integrations.file_storage import FileStorage
from wherein.models.accounts import SignInCode, User
from wherein.models.projects import Project
from wherein.models.rate_limits import RateLimitCounter
from wherein.projects.service import delete_project_rows


async def delete_account(session: AsyncSession, file_storage: FileStorage, user: User) -> None:
    """Erase everything but the grant receipts and the ledger entries, which lose their links."""
    await lock_user(session, user.id)
    storage_keys = await delete_project_rows(session, Project.user_id == user.id)
    await session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    await session.execute(
        delete(RateLimitCounter).where(RateLimitCounter.key.endswith(f":{user.id}"))
    )
    await session.execute(delete(User).where(User.id == user.id))
    await session.commit()
    # If the process stops here, the `delete_orphaned_files` job removes the files.
    await file_storage.delete_files(storage_keys)
