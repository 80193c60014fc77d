// Wyszukiwanie interpolacyjne: szacuje indeks klucza z jego wartości.
// Wejście: n i q, potem n liczb w kolejności niemalejącej i q kluczy.
// Wyjście: dla każdego klucza jego pierwszy indeks albo -1.
#include <stdio.h>
#include <stdlib.h>

// Wymaga values[left] < key <= values[right], więc nie dzieli przez zero.
static int estimate_index(const int values[], int left, int right, int key) {
    // W serii kopii klucza wzór cofałby się tylko o jedną komórkę.
    if (values[right - 1] == key && values[right] == key) {
        return left + (right - left) / 2;
    }
    long long offset = (long long)key - values[left];
    long long span = (long long)values[right] - values[left];
    return left + (int)(offset * (right - left) / span);
}

int interpolation_search(const int values[], int count, int key) {
    int left = 0;
    int right = count - 1;
    int found = -1;
    while (left <= right && values[left] <= key && key <= values[right]) {
        if (values[left] == key) {
            return left;
        }
        int probe = estimate_index(values, left, right, key);
        // Po trafieniu szukamy jeszcze wcześniejszej kopii klucza.
        if (values[probe] == key) {
            found = probe;
        }
        if (values[probe] < key) {
            left = probe + 1;
        } else {
            right = probe - 1;
        }
    }
    return found;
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
        printf("%d\n", interpolation_search(values, count, key));
    }
    free(values);
    return EXIT_SUCCESS;
}
