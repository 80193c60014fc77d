// Metoda Gaussa: wyznacza datę Wielkanocy w kalendarzu gregoriańskim.
// Wejście: q, a potem q lat, od roku 1583 wzwyż.
// Wyjście: dla każdego roku dzień i miesiąc Wielkanocy.
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    int day;
    int month;
} EasterDate;

EasterDate get_easter_date(int year) {
    // Przesunięcia pełni i dni tygodnia (M i N) zależą tylko od stulecia.
    int century = year / 100;
    int solar_correction = century - century / 4;
    int lunar_correction = (8 * century + 13) / 25;
    int moon_shift = (15 + solar_correction - lunar_correction) % 30;
    int week_shift = (4 + solar_correction) % 7;

    // Pełnia paschalna wypada d dni po 21 marca.
    int a = year % 19;
    int d = (19 * a + moon_shift) % 30;
    // Nie może wypaść po 18 kwietnia ani powtórzyć daty w cyklu 19 lat.
    if (d == 29 || (d == 28 && a > 10)) {
        d--;
    }

    // Od dnia po pełni do niedzieli brakuje e dni.
    int e = (2 * (year % 4) + 4 * (year % 7) + 6 * d + week_shift) % 7;
    int march_day = 22 + d + e;
    if (march_day <= 31) {
        return (EasterDate){.day = march_day, .month = 3};
    }
    return (EasterDate){.day = march_day - 31, .month = 4};
}

int main(void) {
    int year_count;
    if (scanf("%d", &year_count) != 1) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < year_count; i++) {
        int year;
        if (scanf("%d", &year) != 1) {
            return EXIT_FAILURE;
        }
        EasterDate easter = get_easter_date(year);
        printf("%d %d\n", easter.day, easter.month);
    }
    return EXIT_SUCCESS;
}
