// Zachłanne wydawanie reszty: zawsze największy nominał, który się mieści.
// Wejście: n (co najmniej 1) i kwota, a potem n różnych dodatnich nominałów.
// Wyjście: liczba monet i wiersze „nominał sztuki” albo BRAK.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

static int compare_descending(const void *first, const void *second) {
    int a = *(const int *)first;
    int b = *(const int *)second;
    return (a < b) - (a > b);
}

// Sortuje nominały malejąco i wpisuje do counts liczby ich sztuk.
// Zwraca false, gdy metoda utknie, choć inny zestaw monet może istnieć.
bool make_greedy_change(int denominations[], int n, int amount, int counts[]) {
    qsort(denominations, (size_t)n, sizeof *denominations, compare_descending);
    int remaining = amount;
    for (int i = 0; i < n; i++) {
        // Jedno dzielenie zastępuje wielokrotne odejmowanie tej samej monety.
        counts[i] = remaining / denominations[i];
        remaining %= denominations[i];
    }
    return remaining == 0;
}

static void print_change(const int denominations[], const int counts[], int n) {
    int coin_count = 0;
    for (int i = 0; i < n; i++) {
        coin_count += counts[i];
    }
    printf("%d\n", coin_count);
    for (int i = 0; i < n; i++) {
        if (counts[i] > 0) {
            printf("%d %d\n", denominations[i], counts[i]);
        }
    }
}

int main(void) {
    int n;
    int amount;
    if (scanf("%d %d", &n, &amount) != 2 || n < 1) {
        return EXIT_FAILURE;
    }
    int *denominations = malloc((size_t)n * sizeof *denominations);
    int *counts = malloc((size_t)n * sizeof *counts);
    bool is_valid = denominations != NULL && counts != NULL;
    for (int i = 0; is_valid && i < n; i++) {
        is_valid = scanf("%d", &denominations[i]) == 1;
    }

    if (is_valid) {
        if (make_greedy_change(denominations, n, amount, counts)) {
            print_change(denominations, counts, n);
        } else {
            puts("BRAK");
        }
    }
    free(denominations);
    free(counts);
    return is_valid ? EXIT_SUCCESS : EXIT_FAILURE;
}
