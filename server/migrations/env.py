"""Runs migrations against the `database_url` attribute if a caller set it, else DATABASE_URL."""

from alembic import context

from app.core.config import DatabaseSettings
from app.core.database import create_database_engine
from app.models import Base

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_database_engine(database_url)
try:
    with engine.connect() as connection:
        context.configure(connection=connection, target_metadata=Base.metadata)
        with context.begin_transaction():
            context.run_migrations()
finally:
    engine.dispose()
