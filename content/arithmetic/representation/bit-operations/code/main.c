// Operacje bitowe: odczyt i zmiana bitu oraz zliczanie jedynek.
// Wejście: q, a potem q par: 32-bitowa liczba x i numer bitu k (0–30).
// Wyjście: bit; x po jego ustawieniu, wyzerowaniu, odwróceniu; liczba jedynek.
#include <stdint.h>
#include <stdio.h>
#include <stdlib.h>

int get_bit(int x, int k) {
    return (x & (1 << k)) != 0;
}

int set_bit(int x, int k) {
    return x | (1 << k);
}

int clear_bit(int x, int k) {
    return x & ~(1 << k);
}

int toggle_bit(int x, int k) {
    return x ^ (1 << k);
}

int count_ones(int x) {
    // W typie ze znakiem odjęcie 1 od -2^31 byłoby przepełnieniem.
    uint32_t bits = (uint32_t)x;
    int count = 0;
    while (bits != 0) {
        // Usuwamy najmłodszą jedynkę.
        bits &= bits - 1;
        count++;
    }
    return count;
}

int main(void) {
    int query_count;
    if (scanf("%d", &query_count) != 1) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < query_count; i++) {
        int x, k;
        if (scanf("%d %d", &x, &k) != 2) {
            return EXIT_FAILURE;
        }
        printf("%d %d %d %d %d\n", get_bit(x, k), set_bit(x, k),
               clear_bit(x, k), toggle_bit(x, k), count_ones(x));
    }
    return EXIT_SUCCESS;
}
