"""The collaborators of one application instance, and the dependencies that provide them."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from twinleaf.core.blob_store import BlobStore
from twinleaf.core.clock import Clock
from twinleaf.core.database import Database
from twinleaf.core.mail import Mailer
from twinleaf.core.push import PushGateway
from twinleaf.core.settings import Settings
from twinleaf.core.subscriptions import SubscriptionRegistry


@dataclass(frozen=True)
class StorageContext:
    """The subset that the backup commands need."""

    database: Database
    blob_store: BlobStore
    clock: Clock


@dataclass(frozen=True)
class AppContext(StorageContext):
    settings: Settings
    mailer: Mailer
    push_gateway: PushGateway
    subscriptions: SubscriptionRegistry


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


ContextDep = Annotated[AppContext, Depends(get_context)]


async def open_session(context: ContextDep) -> AsyncIterator[AsyncSession]:
    async with context.database.sessions() as session:
        yield session
        await session.commit()


# scope="function" commits before the response starts, so a failed commit is never a 2xx.
SessionDep = Annotated[AsyncSession, Depends(open_session, scope="function")]
