import httpx

from app.application import create_app
from app.settings import LimitSettings
from dev.report_store import InMemoryReportStore
from dev.transcriber import FakeTranscriber
from tests.support.images import JPEG

AI_READ_PATH = "/v1/ai-read"
REPORTS_PATH = "/v1/reports"
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=b"}
IMAGE_PART_HEADER = b'--b\r\nContent-Disposition: form-data; name="image"; filename="a"\r\n\r\n'


def create_test_app(transcriber=None, store=None, **limits):
    return create_app(
        transcriber or FakeTranscriber(), store or InMemoryReportStore(), LimitSettings(**limits)
    )


def create_app_client(app, client_host="127.0.0.1"):
    transport = httpx.ASGITransport(app, raise_app_exceptions=False, client=(client_host, 0))
    return httpx.AsyncClient(transport=transport, base_url="http://127.0.0.1")


def create_client(transcriber=None, store=None, **limits):
    return create_app_client(create_test_app(transcriber, store, **limits))


def create_socket_client(port):
    return httpx.AsyncClient(base_url=f"http://127.0.0.1:{port}", timeout=30)


def build_upload(client, path, image=JPEG, headers=None, **fields):
    """Build a valid upload, changed by the arguments. A field set to None is omitted."""
    defaults = {"dictionaryVersion": "2027.01", "text": "砂糖" if path == REPORTS_PATH else None}
    parts = {
        name: (None, value) for name, value in (defaults | fields).items() if value is not None
    }
    if image is not None:
        parts["image"] = ("crop.jpg", image, "image/jpeg")
    return client.build_request("POST", path, files=parts, headers=headers)


async def post_upload(client, path, **changes):
    return await client.send(build_upload(client, path, **changes))


async def post_ai_read(client, **changes):
    return await post_upload(client, AI_READ_PATH, **changes)


async def post_report(client, **changes):
    return await post_upload(client, REPORTS_PATH, **changes)


def get_error(response):
    """Return the status code and error code of a response that has the one error shape."""
    assert response.json().keys() == {"code", "message"}
    return response.status_code, response.json()["code"]
