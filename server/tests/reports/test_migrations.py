from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from app.reports.models import Base
from dev.database import create_alembic_config, migrate_database


def test_migrations_match_the_models(engine):
    with engine.connect() as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})

        assert compare_metadata(context, Base.metadata) == []


def test_the_schema_has_no_column_for_client_data(engine):
    column_names = {
        table_name: [column["name"] for column in columns]
        for (_, table_name), columns in inspect(engine).get_multi_columns().items()
    }

    assert column_names == {
        "alembic_version": ["version_num"],
        "reports": ["id", "crop_image", "text", "dictionary_version", "created_at"],
    }


def test_downgrade_removes_the_schema(engine):
    command.downgrade(create_alembic_config(engine.url), "base")
    table_names = inspect(engine).get_table_names()
    migrate_database(engine.url)

    assert table_names == ["alembic_version"]
