// Kod U2: zapisuje liczbę całkowitą na n bitach i odczytuje ją z powrotem.
// Wejście: q, a potem q par: liczba bitów n (1–64) i liczba x.
// Wyjście: dla każdej pary kod i jego wartość albo BRAK (x poza zakresem).
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

#define MAX_WIDTH 64

// Bit o indeksie 0 jest najmłodszy, a ostatni to bit znaku.
void negate_code(int bits[], int width) {
    // Jedynka dodawana po negacji to początkowe przeniesienie.
    int carry = 1;
    for (int i = 0; i < width; i++) {
        int sum = (1 - bits[i]) + carry;
        bits[i] = sum % 2;
        carry = sum / 2;
    }
}

bool encode_twos_complement(long long value, int width, int bits[]) {
    // Dzielimy liczbę ze znakiem, bo moduł -2^63 nie mieści się w typie.
    long long quotient = value;
    for (int i = 0; i < width; i++) {
        bits[i] = quotient % 2 != 0;
        quotient /= 2;
    }
    if (value < 0) {
        negate_code(bits, width);
    }
    // Liczba spoza zakresu gubi cyfry albo dostaje zły bit znaku.
    int sign_bit = value < 0 ? 1 : 0;
    return quotient == 0 && bits[width - 1] == sign_bit;
}

long long decode_twos_complement(const int bits[], int width) {
    long long value = -bits[width - 1];
    for (int i = width - 2; i >= 0; i--) {
        value = 2 * value + bits[i];
    }
    return value;
}

int main(void) {
    int query_count;
    if (scanf("%d", &query_count) != 1) {
        return EXIT_FAILURE;
    }
    for (int query = 0; query < query_count; query++) {
        int width;
        long long value;
        if (scanf("%d %lld", &width, &value) != 2) {
            return EXIT_FAILURE;
        }
        if (width < 1 || width > MAX_WIDTH) {
            return EXIT_FAILURE;
        }
        int bits[MAX_WIDTH];
        if (!encode_twos_complement(value, width, bits)) {
            puts("BRAK");
            continue;
        }
        for (int i = width - 1; i >= 0; i--) {
            printf("%d", bits[i]);
        }
        printf(" %lld\n", decode_twos_complement(bits, width));
    }
    return EXIT_SUCCESS;
}
