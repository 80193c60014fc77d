// Działania na ułamkach: liczy dokładnie i skraca każdy wynik.
// Wejście: liczba zapytań, a potem czwórki a b c d, czyli ułamki a/b i c/d.
// Wyjście: suma, różnica, iloczyn, iloraz (albo BRAK) i wynik porównania.
#include <assert.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    long long numerator;
    long long denominator;
} Fraction;

static long long find_gcd(long long a, long long b) {
    return b == 0 ? llabs(a) : find_gcd(b, a % b);
}

Fraction create_fraction(long long numerator, long long denominator) {
    assert(denominator != 0);
    long long divisor = find_gcd(numerator, denominator);
    // Ujemny dzielnik przenosi minus z mianownika do licznika.
    if (denominator < 0) {
        divisor = -divisor;
    }
    return (Fraction){numerator / divisor, denominator / divisor};
}

Fraction add_fractions(Fraction x, Fraction y) {
    long long divisor = find_gcd(x.denominator, y.denominator);
    long long common = x.denominator / divisor * y.denominator;
    long long left = x.numerator * (common / x.denominator);
    long long right = y.numerator * (common / y.denominator);
    return create_fraction(left + right, common);
}

Fraction subtract_fractions(Fraction x, Fraction y) {
    return add_fractions(x, (Fraction){-y.numerator, y.denominator});
}

Fraction multiply_fractions(Fraction x, Fraction y) {
    return create_fraction(x.numerator * y.numerator,
                           x.denominator * y.denominator);
}

Fraction divide_fractions(Fraction x, Fraction y) {
    return multiply_fractions(x, create_fraction(y.denominator, y.numerator));
}

int compare_fractions(Fraction x, Fraction y) {
    // Mianowniki są dodatnie, więc mnożenie nie odwraca nierówności.
    long long left = x.numerator * y.denominator;
    long long right = y.numerator * x.denominator;
    return (left > right) - (left < right);
}

static void print_fraction(Fraction x) {
    printf("%lld/%lld ", x.numerator, x.denominator);
}

int main(void) {
    int query_count;
    if (scanf("%d", &query_count) != 1) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < query_count; i++) {
        long long a, b, c, d;
        if (scanf("%lld %lld %lld %lld", &a, &b, &c, &d) != 4) {
            return EXIT_FAILURE;
        }
        Fraction x = create_fraction(a, b);
        Fraction y = create_fraction(c, d);
        print_fraction(add_fractions(x, y));
        print_fraction(subtract_fractions(x, y));
        print_fraction(multiply_fractions(x, y));
        if (y.numerator == 0) {
            printf("BRAK ");
        } else {
            print_fraction(divide_fractions(x, y));
        }
        printf("%d\n", compare_fractions(x, y));
    }
    return EXIT_SUCCESS;
}
