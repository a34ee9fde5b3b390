from alembic import context
from sqlalchemy import NullPool, create_engine

import twinleaf.routers  # noqa: F401  Importing the routers registers every model.
from twinleaf.core.database import Base, build_sqlalchemy_url
from twinleaf.core.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().DATABASE_URL
engine = create_engine(build_sqlalchemy_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
