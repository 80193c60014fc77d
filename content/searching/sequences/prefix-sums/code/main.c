// Sumy prefiksowe: suma dowolnego fragmentu tablicy w stałym czasie.
// Wejście: n i q, potem n liczb oraz q par indeksów l r.
// Wyjście: suma a[l..r] dla każdej pary, w osobnych wierszach.
#include <stdio.h>
#include <stdlib.h>

// Tablica prefix_sums musi mieć count + 1 elementów.
void build_prefix_sums(const int values[], int count, long long prefix_sums[]) {
    // Pod indeksem i stoi suma pierwszych i elementów.
    prefix_sums[0] = 0;
    for (int i = 0; i < count; i++) {
        prefix_sums[i + 1] = prefix_sums[i] + values[i];
    }
}

// Zwraca sumę elementów o indeksach od left do right włącznie.
long long sum_range(const long long prefix_sums[], int left, int right) {
    return prefix_sums[right + 1] - prefix_sums[left];
}

// Kończy program, gdy na wejściu nie ma liczby.
static int read_number(void) {
    int number;
    if (scanf("%d", &number) != 1) {
        exit(EXIT_FAILURE);
    }
    return number;
}

int main(void) {
    int count = read_number();
    int query_count = read_number();
    int *values = malloc((size_t)count * sizeof *values);
    long long *prefix_sums = malloc(((size_t)count + 1) * sizeof *prefix_sums);
    if ((values == NULL && count > 0) || prefix_sums == NULL) {
        free(prefix_sums);
        free(values);
        return EXIT_FAILURE;
    }
    for (int i = 0; i < count; i++) {
        values[i] = read_number();
    }

    build_prefix_sums(values, count, prefix_sums);

    for (int i = 0; i < query_count; i++) {
        int left = read_number();
        int right = read_number();
        printf("%lld\n", sum_range(prefix_sums, left, right));
    }
    free(prefix_sums);
    free(values);
    return EXIT_SUCCESS;
}
