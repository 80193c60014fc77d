// IEEE 754: koduje ułamek jako liczbę pojedynczej precyzji.
// Wejście: q, a potem q par: licznik i dodatni mianownik (moduły do 10^18).
// Wyjście: dla każdego ułamka bity znaku, cechy i mantysy.
#include <bitset>
#include <cstdlib>
#include <iostream>

constexpr int EXPONENT_BITS = 8;
constexpr int MANTISSA_BITS = 23;
constexpr int EXPONENT_BIAS = 127;

struct FloatFields {
    int sign;
    int biased_exponent;
    int mantissa;
};

FloatFields encode_float(long long numerator, long long denominator) {
    if (numerator == 0) {
        return {0, 0, 0};
    }
    const int sign = numerator < 0 ? 1 : 0;
    numerator = std::abs(numerator);

    // Normalizacja sprowadza ułamek do przedziału [1, 2).
    int exponent = 0;
    while (numerator >= 2 * denominator) {
        denominator *= 2;
        ++exponent;
    }
    while (numerator < denominator) {
        numerator *= 2;
        --exponent;
    }

    // Pomijamy jedynkę sprzed przecinka. Każde podwojenie daje jeden bit.
    long long remainder = numerator - denominator;
    int mantissa = 0;
    for (int i = 0; i < MANTISSA_BITS; ++i) {
        remainder *= 2;
        mantissa = 2 * mantissa + static_cast<int>(remainder / denominator);
        remainder %= denominator;
    }

    // Wybieramy bliższą mantysę, a przy remisie parzystą.
    const bool is_tie = 2 * remainder == denominator;
    if (2 * remainder > denominator || (is_tie && mantissa % 2 == 1)) {
        ++mantissa;
    }
    // Zaokrąglenie w górę mogło dać następną potęgę dwójki.
    if (mantissa == 1 << MANTISSA_BITS) {
        mantissa = 0;
        ++exponent;
    }
    return {sign, exponent + EXPONENT_BIAS, mantissa};
}

int main() {
    int fraction_count = 0;
    std::cin >> fraction_count;
    for (int i = 0; i < fraction_count; ++i) {
        long long numerator = 0;
        long long denominator = 1;
        std::cin >> numerator >> denominator;
        const FloatFields fields = encode_float(numerator, denominator);
        std::cout << fields.sign << ' '
                  << std::bitset<EXPONENT_BITS>(fields.biased_exponent) << ' '
                  << std::bitset<MANTISSA_BITS>(fields.mantissa) << '\n';
    }
}
