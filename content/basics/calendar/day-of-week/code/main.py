# Wzór Zellera: wyznacza dzień tygodnia w kalendarzu gregoriańskim.
# Wejście: q, a potem q dat w postaci: dzień, miesiąc, rok.
# Wyjście: dla każdej daty numer od 1 (poniedziałek) do 7 (niedziela).
import sys


def get_day_of_week(day: int, month: int, year: int) -> int:
    # Styczeń i luty to miesiące 13 i 14 poprzedniego roku.
    if month <= 2:
        month += 12
        year -= 1
    month_shift = 13 * (month + 1) // 5
    year_shift = year + year // 4 - year // 100 + year // 400
    days_since_saturday = (day + month_shift + year_shift) % 7
    # Sobota wypada pięć dni po poniedziałku, od którego numerujemy.
    return (days_since_saturday + 5) % 7 + 1


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    date_count = next(numbers)
    for _ in range(date_count):
        day, month, year = next(numbers), next(numbers), next(numbers)
        print(get_day_of_week(day, month, year))


if __name__ == "__main__":
    main()
