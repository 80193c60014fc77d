# Numer PESEL: sprawdza poprawność, odczytuje datę urodzenia i płeć.
# Wejście: q, a potem q numerów w osobnych wierszach.
# Wyjście: dla każdego numeru data RRRR-MM-DD i płeć (K, M) albo NIE.
import re
from datetime import date
from typing import NamedTuple

WEIGHTS = (1, 3, 7, 9, 1, 3, 7, 9, 1, 3, 1)
CENTURIES = (1900, 2000, 2100, 2200, 1800)


class Person(NamedTuple):
    birth_date: date
    sex: str


def has_valid_checksum(pesel: str) -> bool:
    total = sum(WEIGHTS[i] * int(digit) for i, digit in enumerate(pesel))
    return total % 10 == 0


def parse_pesel(pesel: str) -> Person | None:
    if not re.fullmatch("[0-9]{11}", pesel) or not has_valid_checksum(pesel):
        return None
    # Iloraz z dzielenia kodu przez 20 wskazuje stulecie, a reszta miesiąc.
    century_index, month = divmod(int(pesel[2:4]), 20)
    year = CENTURIES[century_index] + int(pesel[:2])
    try:
        birth_date = date(year, month, int(pesel[4:6]))
    except ValueError:
        return None
    return Person(birth_date, "K" if int(pesel[9]) % 2 == 0 else "M")


def main() -> None:
    for _ in range(int(input())):
        person = parse_pesel(input().strip())
        print(f"{person.birth_date} {person.sex}" if person else "NIE")


if __name__ == "__main__":
    main()
