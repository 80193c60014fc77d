# Metoda Gaussa: wyznacza datę Wielkanocy w kalendarzu gregoriańskim.
# Wejście: q, a potem q lat, od roku 1583 wzwyż.
# Wyjście: dla każdego roku dzień i miesiąc Wielkanocy.
import sys


def get_easter_date(year: int) -> tuple[int, int]:
    # Przesunięcia pełni i dni tygodnia (M i N) zależą tylko od stulecia.
    century = year // 100
    solar_correction = century - century // 4
    lunar_correction = (8 * century + 13) // 25
    moon_shift = (15 + solar_correction - lunar_correction) % 30
    week_shift = (4 + solar_correction) % 7

    # Pełnia paschalna wypada d dni po 21 marca.
    a = year % 19
    d = (19 * a + moon_shift) % 30
    # Nie może wypaść po 18 kwietnia ani powtórzyć daty w cyklu 19 lat.
    if d == 29 or (d == 28 and a > 10):
        d -= 1

    # Od dnia po pełni do niedzieli brakuje e dni.
    e = (2 * (year % 4) + 4 * (year % 7) + 6 * d + week_shift) % 7
    march_day = 22 + d + e
    if march_day <= 31:
        return march_day, 3
    return march_day - 31, 4


def main() -> None:
    _, *years = map(int, sys.stdin.read().split())
    for year in years:
        day, month = get_easter_date(year)
        print(day, month)


if __name__ == "__main__":
    main()
