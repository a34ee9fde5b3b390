"""Writes the app's names of currencies, countries and cities from Babel's copy of Unicode CLDR."""

import json
from pathlib import Path
from zoneinfo import available_timezones

from babel import Locale
from babel.core import get_global

from twinleaf.core.locales import LOCALES

CONSTANTS_DIRECTORY = Path(__file__).parents[2] / "constants"


def build_city_names(locale: Locale) -> dict[str, str]:
    names_by_zone = {}
    for zone in sorted(available_timezones()):
        # CLDR keeps a zone's first id, such as Asia/Calcutta.
        cldr_zone = get_global("zone_aliases").get(zone, zone)
        city = locale.time_zones.get(cldr_zone, {}).get("city")
        if city and city != zone.rpartition("/")[2].replace("_", " "):
            names_by_zone[zone] = city.replace("\N{SOFT HYPHEN}", "")
    return names_by_zone


def build_display_names(locale: Locale) -> dict[str, dict[str, str]]:
    currency_codes = json.loads((CONSTANTS_DIRECTORY / "currency-codes.json").read_bytes())
    currency_names = {code: locale.currencies.get(code, code) for code in currency_codes}
    return {
        "currencies": {code: name[0].upper() + name[1:] for code, name in currency_names.items()},
        "countries": {code: name for code, name in locale.territories.items() if code.isalpha()},
        "cities": build_city_names(locale),
    }


def main() -> None:
    for tag in LOCALES:
        names = build_display_names(Locale.parse(tag, sep="-"))
        text = json.dumps(names, ensure_ascii=False, indent=2, sort_keys=True)
        (CONSTANTS_DIRECTORY / "display-names" / f"{tag}.json").write_text(f"{text}\n", "utf-8")


if __name__ == "__main__":
    main()
