"""Converts every exception to the one error shape."""

import logging

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from app.errors import STATUS_CODES, ApiError, ErrorCode, ErrorResponse

logger = logging.getLogger(__name__)

ROUTING_ERROR_CODES = {404: ErrorCode.NOT_FOUND, 405: ErrorCode.METHOD_NOT_ALLOWED}


def create_error_response(code: ErrorCode, message: str) -> Response:
    body = ErrorResponse(code=code, message=message)
    return JSONResponse(body.model_dump(), STATUS_CODES[code])


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> Response:
        response = create_error_response(error.code, error.message)
        if error.retry_after_seconds is not None:
            response.headers["Retry-After"] = str(error.retry_after_seconds)
        if response.status_code >= 500:
            logger.warning("%s: %s", error.code, error.message)
        return response

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
        # FastAPI's default handler also returns each detail's `input`, which is the label text.
        message = "; ".join(f"{detail['loc'][-1]}: {detail['msg']}" for detail in error.errors())
        return create_error_response(ErrorCode.INVALID_REQUEST, message)

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_request: Request, error: HTTPException) -> Response:
        code = ROUTING_ERROR_CODES.get(error.status_code, ErrorCode.INVALID_REQUEST)
        response = create_error_response(code, error.detail)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(ClientDisconnect)
    async def handle_disconnect(_request: Request, _error: ClientDisconnect) -> Response:
        # The response is never delivered. Handling the exception keeps it out of the error log.
        return create_error_response(ErrorCode.INVALID_REQUEST, "client disconnected")

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> Response:
        # Starlette re-raises after this handler, so uvicorn logs the traceback.
        return create_error_response(ErrorCode.INTERNAL_ERROR, "unexpected server error")
