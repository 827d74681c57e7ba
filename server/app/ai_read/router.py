from typing import Annotated

from fastapi import APIRouter, Depends, File, Request
from pydantic import BaseModel, Field

from app.ai_read.call_limits import LimitedTranscriber
from app.ai_read.disconnect import cancel_on_disconnect
from app.ai_read.prompt import ILLEGIBLE_MARK
from app.errors import ErrorCode, describe_errors
from app.uploads.form import CropForm
from app.uploads.route import UPLOAD_ERROR_CODES, UploadRoute

router = APIRouter(route_class=UploadRoute)


class Transcription(BaseModel):
    text: str = Field(description=f"Never empty. {ILLEGIBLE_MARK} marks an illegible character.")


async def get_transcriber(request: Request) -> LimitedTranscriber:
    transcriber: LimitedTranscriber = request.app.state.transcriber
    return transcriber


TranscriberDep = Annotated[LimitedTranscriber, Depends(get_transcriber)]


@router.post(
    "/ai-read",
    responses=describe_errors(
        *UPLOAD_ERROR_CODES,
        ErrorCode.AI_INVALID_REPLY,
        ErrorCode.AI_UNAVAILABLE,
        ErrorCode.AI_BUSY,
        ErrorCode.AI_DAILY_LIMIT_REACHED,
        ErrorCode.AI_TIMEOUT,
    ),
)
async def transcribe_crop(
    request: Request, form: Annotated[CropForm, File()], transcriber: TranscriberDep
) -> Transcription:
    """Transcribe a cropped label with the AI provider. Nothing is stored."""
    jpeg = await form.read_sanitized_jpeg()
    text = await cancel_on_disconnect(request, transcriber.transcribe_image(jpeg))
    return Transcription(text=text)
