"""Alembic environment. Flask-Migrate runs it inside the application context."""

from alembic import context
from flask import current_app

from fretleaf.database import get_maintenance_engine
from fretleaf.extensions import Model

with get_maintenance_engine().connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=Model.metadata,
        **current_app.extensions["migrate"].configure_args,
    )
    with context.begin_transaction():
        context.run_migrations()
