// IEEE 754: koduje ułamek jako liczbę pojedynczej precyzji.
// Wejście: q, a potem q par: licznik i dodatni mianownik (moduły do 10^18).
// Wyjście: dla każdego ułamka bity znaku, cechy i mantysy.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

enum { EXPONENT_BITS = 8, MANTISSA_BITS = 23, EXPONENT_BIAS = 127 };

typedef struct {
    int sign;
    int biased_exponent;
    int mantissa;
} FloatFields;

FloatFields encode_float(long long numerator, long long denominator) {
    if (numerator == 0) {
        return (FloatFields){0, 0, 0};
    }
    int sign = numerator < 0 ? 1 : 0;
    numerator = llabs(numerator);

    // Normalizacja sprowadza ułamek do przedziału [1, 2).
    int exponent = 0;
    while (numerator >= 2 * denominator) {
        denominator *= 2;
        exponent++;
    }
    while (numerator < denominator) {
        numerator *= 2;
        exponent--;
    }

    // Pomijamy jedynkę sprzed przecinka. Każde podwojenie daje jeden bit.
    long long remainder = numerator - denominator;
    int mantissa = 0;
    for (int i = 0; i < MANTISSA_BITS; i++) {
        remainder *= 2;
        mantissa = 2 * mantissa + (int)(remainder / denominator);
        remainder %= denominator;
    }

    // Wybieramy bliższą mantysę, a przy remisie parzystą.
    bool is_tie = 2 * remainder == denominator;
    if (2 * remainder > denominator || (is_tie && mantissa % 2 == 1)) {
        mantissa++;
    }
    // Zaokrąglenie w górę mogło dać następną potęgę dwójki.
    if (mantissa == 1 << MANTISSA_BITS) {
        mantissa = 0;
        exponent++;
    }
    return (FloatFields){sign, exponent + EXPONENT_BIAS, mantissa};
}

void print_bits(int value, int width) {
    for (int i = width - 1; i >= 0; i--) {
        printf("%d", (value >> i) & 1);
    }
}

int main(void) {
    int fraction_count;
    if (scanf("%d", &fraction_count) != 1) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < fraction_count; i++) {
        long long numerator, denominator;
        if (scanf("%lld %lld", &numerator, &denominator) != 2) {
            return EXIT_FAILURE;
        }
        FloatFields fields = encode_float(numerator, denominator);
        printf("%d ", fields.sign);
        print_bits(fields.biased_exponent, EXPONENT_BITS);
        putchar(' ');
        print_bits(fields.mantissa, MANTISSA_BITS);
        putchar('\n');
    }
    return EXIT_SUCCESS;
}
