"""An AI provider on a real socket, so that tests can also break the connection itself."""

import json
from dataclasses import dataclass
from email import message_from_bytes
from email.message import Message

TRANSCRIPTION = "米、乳糖/ビタミンC"


def build_completion(content=TRANSCRIPTION, finish_reason="stop", refusal=None):
    message = {"role": "assistant", "content": content, "refusal": refusal}
    return {"choices": [{"index": 0, "finish_reason": finish_reason, "message": message}]}


def encode_response(body, status_code=200, extra_header="Server: fake"):
    content = body if isinstance(body, bytes) else json.dumps(body).encode()
    lines = [f"HTTP/1.1 {status_code} Reason", f"Content-Length: {len(content)}", extra_header]
    return "\r\n".join([*lines, "", ""]).encode() + content


@dataclass
class ProviderRequest:
    request_line: str
    headers: Message
    body: dict


class FakeProvider:
    def __init__(self):
        self.requests = []
        self.set_response(encode_response(build_completion()))

    def set_response(self, response):
        async def send_response(_reader, writer):
            writer.write(response)

        self.send_response = send_response

    async def handle_connection(self, reader, writer):
        request_line = (await reader.readline()).decode().strip()
        headers = message_from_bytes(await reader.readuntil(b"\r\n\r\n"))
        body = json.loads(await reader.readexactly(int(headers["Content-Length"])))
        self.requests.append(ProviderRequest(request_line, headers, body))
        await self.send_response(reader, writer)
