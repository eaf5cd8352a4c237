from alembic import context
from sqlalchemy import create_engine

from supperday.models import Base
from supperday.startup import load_settings

# Tests pass database_url as an attribute; the command line reads it from the environment.
database_url = context.config.attributes.get("database_url") or load_settings().database_url

# The application's engine turns on SQLite's foreign keys. This one must not: a batch operation
# drops and recreates its table, which would cascade to the rows that reference it.
engine = create_engine(database_url)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata, render_as_batch=True)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
