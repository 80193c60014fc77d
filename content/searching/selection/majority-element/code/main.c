// Wyszukiwanie lidera: znajduje wartość zajmującą ponad połowę ciągu.
// Wejście: n, a potem n liczb.
// Wyjście: lider albo BRAK.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

// Jeśli lider istnieje, zapisuje go w *majority i zwraca true.
bool find_majority(const int values[], int count, int *majority) {
    int candidate = 0;
    // Przeczytane liczby to pary różnych wartości i surplus kopii kandydata.
    int surplus = 0;
    for (int i = 0; i < count; i++) {
        if (surplus == 0) {
            candidate = values[i];
        }
        surplus += values[i] == candidate ? 1 : -1;
    }

    // Jakiś kandydat zostaje także wtedy, gdy lidera nie ma.
    int occurrence_count = 0;
    for (int i = 0; i < count; i++) {
        if (values[i] == candidate) {
            occurrence_count++;
        }
    }
    if (occurrence_count > count / 2) {
        *majority = candidate;
        return true;
    }
    return false;
}

int main(void) {
    int count;
    if (scanf("%d", &count) != 1 || count < 0) {
        return EXIT_FAILURE;
    }
    int *values = malloc((size_t)count * sizeof *values);
    if (values == NULL && count > 0) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < count; i++) {
        if (scanf("%d", &values[i]) != 1) {
            free(values);
            return EXIT_FAILURE;
        }
    }

    int majority;
    if (find_majority(values, count, &majority)) {
        printf("%d\n", majority);
    } else {
        puts("BRAK");
    }
    free(values);
    return EXIT_SUCCESS;
}
