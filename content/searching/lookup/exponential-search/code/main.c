// Wyszukiwanie wykładnicze: podwaja skoki, a potem połowi ostatni z nich.
// Wejście: n i q, potem n liczb w kolejności niemalejącej i q kluczy.
// Wyjście: dla każdego klucza jego pierwszy indeks albo -1.
#include <stdio.h>
#include <stdlib.h>

// Zwraca pierwszy indeks z [left, right) o wartości >= key albo right.
static int find_lower_bound(const int values[], int left, int right, int key) {
    while (left < right) {
        int middle = left + (right - left) / 2;
        if (values[middle] < key) {
            left = middle + 1;
        } else {
            right = middle;
        }
    }
    return left;
}

int exponential_search(const int values[], int count, int key) {
    int left = 0;
    int right = 0;
    // Sprawdzamy indeksy 0, 1, 3, 7, ... Elementy przed left są za małe.
    while (right < count && values[right] < key) {
        left = right + 1;
        right = 2 * right + 1;
    }
    // Ostatni skok mógł wyjść poza tablicę.
    if (right > count) {
        right = count;
    }
    int index = find_lower_bound(values, left, right, key);
    return index < count && values[index] == key ? index : -1;
}

int main(void) {
    int count;
    int query_count;
    if (scanf("%d %d", &count, &query_count) != 2 || count < 0) {
        return EXIT_FAILURE;
    }
    int *values = calloc((size_t)count, sizeof *values);
    if (values == NULL && count > 0) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < count; i++) {
        if (scanf("%d", &values[i]) != 1) {
            free(values);
            return EXIT_FAILURE;
        }
    }

    for (int i = 0; i < query_count; i++) {
        int key;
        if (scanf("%d", &key) != 1) {
            free(values);
            return EXIT_FAILURE;
        }
        printf("%d\n", exponential_search(values, count, key));
    }
    free(values);
    return EXIT_SUCCESS;
}
