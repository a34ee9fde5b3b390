from typing import Literal

Locale = Literal["en", "es", "de", "zh-Hans"]

SOURCE_LOCALE: Locale = "en"
