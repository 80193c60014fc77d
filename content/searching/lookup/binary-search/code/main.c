// Wyszukiwanie binarne: znajduje klucz w posortowanej tablicy.
// Wejście: n i q, potem n liczb w kolejności niemalejącej i q kluczy.
// Wyjście: dla każdego klucza jego pierwszy indeks albo -1.
#include <assert.h>
#include <stdio.h>
#include <stdlib.h>

int binary_search(const int values[], int count, int key) {
    int left = 0;
    int right = count;
    // Elementy przed left są mniejsze od klucza, a od right wzwyż nie są.
    while (left < right) {
        // Suma left + right mogłaby przekroczyć zakres typu.
        int middle = left + (right - left) / 2;
        if (values[middle] < key) {
            left = middle + 1;
        } else {
            right = middle;
        }
    }
    return left < count && values[left] == key ? left : -1;
}

// Niezbadany przedział to [left, right), na początku [0, count).
int binary_search_recursive(const int values[], int count, int key, int left,
                            int right) {
    if (left == right) {
        return left < count && values[left] == key ? left : -1;
    }
    int middle = left + (right - left) / 2;
    if (values[middle] < key) {
        return binary_search_recursive(values, count, key, middle + 1, right);
    }
    return binary_search_recursive(values, count, key, left, middle);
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
        int index = binary_search(values, count, key);
        // Obie wersje muszą wskazać ten sam indeks.
        assert(index == binary_search_recursive(values, count, key, 0, count));
        printf("%d\n", index);
    }
    free(values);
    return EXIT_SUCCESS;
}
