"""The production application, plus a route whose unhandled exceptions quote the request."""

from fastapi import Request

from app.main import app


@app.post("/fail")
async def raise_unhandled_error(request: Request):
    text = (await request.body()).decode()
    raise RuntimeError(text) from KeyError(text)
