from datetime import datetime, timedelta


def format_instant(now: datetime, day_offset: float) -> str:
    return (now + timedelta(days=day_offset)).isoformat()


def format_date(now: datetime, day_offset: int) -> str:
    return (now + timedelta(days=day_offset)).date().isoformat()
