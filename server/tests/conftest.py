import os

import pytest
from flask_migrate import upgrade

from dev.databases import build_database_url, create_database, drop_database
from dev.settings import read_dev_settings
from fretleaf.app import create_app
from fretleaf.config import load_config
from fretleaf.extensions import Model, db

pytest_plugins = ["tests.fixtures", "tests.catalog.fixtures"]


@pytest.fixture(scope="session")
def database_url():
    database_name = f"fretleaf_test_{os.getpid()}"
    create_database(database_name)
    yield build_database_url(database_name)
    drop_database(database_name)


@pytest.fixture(scope="session")
def config(database_url):
    with pytest.MonkeyPatch.context() as patch:
        for name, value in read_dev_settings().items():
            patch.setenv(name, value)
        patch.setenv("DATABASE_URL", database_url)
        patch.setenv("REDIS_KEY_PREFIX", f"fretleaf_test_{os.getpid()}")
        return load_config()


@pytest.fixture(scope="session")
def migrated_app(config):
    app = create_app(config)
    with app.app_context():
        upgrade()
    return app


@pytest.fixture
def app(migrated_app):
    yield migrated_app
    with migrated_app.app_context():
        for table in reversed(Model.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()


@pytest.fixture
def client(app):
    return app.test_client()
