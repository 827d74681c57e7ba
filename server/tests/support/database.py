import asyncio
from contextlib import asynccontextmanager, closing, contextmanager
from types import SimpleNamespace

from sqlalchemy import select, text
from sqlalchemy.orm import Session

from app.reports.models import Report
from tests.support.sockets import serve_tcp


def read_reports(engine):
    with Session(engine) as session:
        return session.scalars(select(Report)).all()


@contextmanager
def reject_inserts(engine):
    """Make each insert fail with a PostgreSQL error that quotes the row."""
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        connection.execute(text("ALTER TABLE reports ADD CONSTRAINT reject CHECK (false)"))
        try:
            yield
        finally:
            connection.execute(text("ALTER TABLE reports DROP CONSTRAINT reject"))


@asynccontextmanager
async def serve_database_proxy(engine):
    """Yield a TCP proxy to `engine`'s server. Its `mode` is "forward", "close" or "hang"."""
    with engine.connect() as connection:
        connection_info = connection.connection.driver_connection.info
        host, port = connection_info.host, connection_info.port
    proxy = SimpleNamespace(mode="forward")

    async def forward_bytes(reader, writer):
        with closing(writer):
            while (data := await reader.read(65_536)) and proxy.mode != "close":
                if proxy.mode == "forward":
                    writer.write(data)

    async def handle_connection(client_reader, client_writer):
        server_reader, server_writer = await (
            asyncio.open_unix_connection(f"{host}/.s.PGSQL.{port}")
            if host.startswith("/")
            else asyncio.open_connection(host, port)
        )
        await asyncio.gather(
            forward_bytes(client_reader, server_writer), forward_bytes(server_reader, client_writer)
        )

    async with serve_tcp(handle_connection) as proxy_port:
        url = engine.url.difference_update_query(["host", "port"])
        proxy.url = url.set(host="127.0.0.1", port=proxy_port)
        yield proxy
