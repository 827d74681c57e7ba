from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Text
from sqlalchemy.orm import DeclarativeBase, Mapped, MappedAsDataclass, mapped_column


class Base(MappedAsDataclass, DeclarativeBase):
    pass


class Report(Base, kw_only=True):
    __tablename__ = "reports"

    id: Mapped[UUID] = mapped_column(primary_key=True, default_factory=uuid4)
    crop_image: Mapped[bytes] = mapped_column(repr=False)
    text: Mapped[str] = mapped_column(Text, repr=False)
    dictionary_version: Mapped[str] = mapped_column(Text)
    created_at: Mapped[datetime] = mapped_column(
        DateTime(timezone=True), index=True, default_factory=lambda: datetime.now(UTC)
    )
