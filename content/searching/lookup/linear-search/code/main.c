// Wyszukiwanie liniowe: zwykłe i z wartownikiem.
// Wejście: n, potem n liczb i klucz.
// Wyjście: dla każdej wersji pierwszy indeks klucza albo -1.
#include <stdio.h>
#include <stdlib.h>

int linear_search(const int values[], int count, int key) {
    for (int i = 0; i < count; i++) {
        if (values[i] == key) {
            return i;
        }
    }
    return -1;
}

// Tablica musi mieć count + 1 komórek: ostatnią zajmie wartownik.
int sentinel_search(int values[], int count, int key) {
    values[count] = key;
    int i = 0;
    // Pętla zatrzyma się najpóźniej na wartowniku.
    while (values[i] != key) {
        i++;
    }
    return i < count ? i : -1;
}

int main(void) {
    int count;
    if (scanf("%d", &count) != 1 || count < 0) {
        return EXIT_FAILURE;
    }
    int *values = calloc((size_t)count + 1, sizeof *values);
    if (values == NULL) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < count; i++) {
        if (scanf("%d", &values[i]) != 1) {
            free(values);
            return EXIT_FAILURE;
        }
    }
    int key;
    if (scanf("%d", &key) != 1) {
        free(values);
        return EXIT_FAILURE;
    }

    printf("%d\n", linear_search(values, count, key));
    printf("%d\n", sentinel_search(values, count, key));
    free(values);
    return EXIT_SUCCESS;
}
