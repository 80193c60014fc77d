// Kod Graya: koduje i dekoduje liczby nieujemne.
// Wejście: długość słowa n, liczba q, a potem q liczb.
// Wyjście: słowa n-bitowe, potem każda liczba zakodowana i zdekodowana.
#include <stdio.h>
#include <stdlib.h>

unsigned long long to_gray(unsigned long long number) {
    // Jedynka powstaje tam, gdzie bit różni się od lewego sąsiada.
    return number ^ (number >> 1);
}

unsigned long long from_gray(unsigned long long code) {
    // Bit liczby to XOR bitów kodu od tej samej pozycji wzwyż.
    unsigned long long number = 0;
    while (code > 0) {
        number ^= code;
        code >>= 1;
    }
    return number;
}

static void print_word(unsigned long long code, int n) {
    for (int bit = n - 1; bit >= 0; bit--) {
        putchar((code >> bit) & 1 ? '1' : '0');
    }
}

int main(void) {
    int n, query_count;
    if (scanf("%d %d", &n, &query_count) != 2) {
        return EXIT_FAILURE;
    }
    unsigned word_count = 1u << n;
    for (unsigned i = 0; i < word_count; i++) {
        print_word(to_gray(i), n);
        putchar(i + 1 < word_count ? ' ' : '\n');
    }
    for (int i = 0; i < query_count; i++) {
        unsigned long long value;
        if (scanf("%llu", &value) != 1) {
            return EXIT_FAILURE;
        }
        printf("%llu %llu\n", to_gray(value), from_gray(value));
    }
    return EXIT_SUCCESS;
}
