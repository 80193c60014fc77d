// Wzór Zellera: wyznacza dzień tygodnia w kalendarzu gregoriańskim.
// Wejście: q, a potem q dat w postaci: dzień, miesiąc, rok.
// Wyjście: dla każdej daty numer od 1 (poniedziałek) do 7 (niedziela).
#include <stdio.h>
#include <stdlib.h>

int get_day_of_week(int day, int month, int year) {
    // Styczeń i luty to miesiące 13 i 14 poprzedniego roku.
    if (month <= 2) {
        month += 12;
        year--;
    }
    int month_shift = 13 * (month + 1) / 5;
    int year_shift = year + year / 4 - year / 100 + year / 400;
    int days_since_saturday = (day + month_shift + year_shift) % 7;
    // Sobota wypada pięć dni po poniedziałku, od którego numerujemy.
    return (days_since_saturday + 5) % 7 + 1;
}

int main(void) {
    int date_count;
    if (scanf("%d", &date_count) != 1) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < date_count; i++) {
        int day, month, year;
        if (scanf("%d %d %d", &day, &month, &year) != 3) {
            return EXIT_FAILURE;
        }
        printf("%d\n", get_day_of_week(day, month, year));
    }
    return EXIT_SUCCESS;
}
