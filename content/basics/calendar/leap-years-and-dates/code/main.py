# Różnica dat: liczy dni między datami kalendarza gregoriańskiego.
# Wejście: q, a potem q par dat, każda data jako dzień, miesiąc i rok.
# Wyjście: dla każdej pary liczba dni albo BRAK, gdy data jest błędna.
import sys
from itertools import islice
from typing import NamedTuple

MONTH_LENGTHS = (31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31)


class CalendarDate(NamedTuple):
    day: int
    month: int
    year: int


def is_leap_year(year: int) -> bool:
    return (year % 4 == 0 and year % 100 != 0) or year % 400 == 0


def get_month_length(month: int, year: int) -> int:
    if month == 2 and is_leap_year(year):
        return 29
    return MONTH_LENGTHS[month - 1]


def is_valid_date(date: CalendarDate) -> bool:
    return (
        date.year >= 1
        and 1 <= date.month <= 12
        and 1 <= date.day <= get_month_length(date.month, date.year)
    )


def get_day_number(date: CalendarDate) -> int:
    """Dzień 1 stycznia roku 1 ma numer 1."""
    years = date.year - 1
    days = 365 * years + years // 4 - years // 100 + years // 400
    # Dzień przestępny bieżącego roku wchodzi do sumy razem z lutym.
    for month in range(1, date.month):
        days += get_month_length(month, date.year)
    return days + date.day


def count_days_between(first: CalendarDate, second: CalendarDate) -> int:
    return get_day_number(second) - get_day_number(first)


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    query_count = next(numbers)
    for _ in range(query_count):
        first = CalendarDate(*islice(numbers, 3))
        second = CalendarDate(*islice(numbers, 3))
        if is_valid_date(first) and is_valid_date(second):
            print(count_days_between(first, second))
        else:
            print("BRAK")


if __name__ == "__main__":
    main()
