// Metoda Gaussa: wyznacza datę Wielkanocy w kalendarzu gregoriańskim.
// Wejście: q, a potem q lat, od roku 1583 wzwyż.
// Wyjście: dla każdego roku dzień i miesiąc Wielkanocy.
#include <iostream>

struct EasterDate {
    int day;
    int month;
};

EasterDate get_easter_date(int year) {
    // Przesunięcia pełni i dni tygodnia (M i N) zależą tylko od stulecia.
    const int century = year / 100;
    const int solar_correction = century - century / 4;
    const int lunar_correction = (8 * century + 13) / 25;
    const int moon_shift = (15 + solar_correction - lunar_correction) % 30;
    const int week_shift = (4 + solar_correction) % 7;

    // Pełnia paschalna wypada d dni po 21 marca.
    const int a = year % 19;
    int d = (19 * a + moon_shift) % 30;
    // Nie może wypaść po 18 kwietnia ani powtórzyć daty w cyklu 19 lat.
    if (d == 29 || (d == 28 && a > 10)) {
        --d;
    }

    // Od dnia po pełni do niedzieli brakuje e dni.
    const int e = (2 * (year % 4) + 4 * (year % 7) + 6 * d + week_shift) % 7;
    const int march_day = 22 + d + e;
    if (march_day <= 31) {
        return {march_day, 3};
    }
    return {march_day - 31, 4};
}

int main() {
    int year_count = 0;
    std::cin >> year_count;
    for (int i = 0; i < year_count; ++i) {
        int year = 0;
        std::cin >> year;
        const auto [day, month] = get_easter_date(year);
        std::cout << day << ' ' << month << '\n';
    }
}
