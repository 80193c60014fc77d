// Dzielenie sekretu Shamira: podział i odtwarzanie, tylko do nauki.
// Wejście: p, n, k, współczynniki, liczba zebranych udziałów i pary x, y.
// Wyjście: wartości n udziałów, a w drugim wierszu odtworzony sekret.
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    long long x;
    long long y;
} Share;

// Pierwszy współczynnik to sekret, a pozostałe muszą być losowe.
void split_secret(const long long *coefficients, int k, int n, long long p,
                  Share *shares) {
    // Numery zaczynają się od 1, bo wartość w zerze jest sekretem.
    for (int x = 1; x <= n; x++) {
        long long y = 0;
        for (int i = k - 1; i >= 0; i--) {
            y = (y * x + coefficients[i]) % p;
        }
        shares[x - 1] = (Share){x, y};
    }
}

// Z małego twierdzenia Fermata odwrotność to potęga o wykładniku p - 2.
long long compute_inverse(long long value, long long p) {
    long long result = 1;
    for (long long exponent = p - 2; exponent > 0; exponent /= 2) {
        if (exponent % 2 == 1) {
            result = result * value % p;
        }
        value = value * value % p;
    }
    return result;
}

// Interpolacja Lagrange'a w zerze. Numery udziałów muszą być różne.
long long recover_secret(const Share *shares, int count, long long p) {
    long long secret = 0;
    for (int i = 0; i < count; i++) {
        long long numerator = 1;
        long long denominator = 1;
        for (int j = 0; j < count; j++) {
            if (j != i) {
                // Dodanie p chroni przed ujemną resztą.
                long long difference = (shares[j].x - shares[i].x + p) % p;
                numerator = numerator * shares[j].x % p;
                denominator = denominator * difference % p;
            }
        }
        long long weight = numerator * compute_inverse(denominator, p) % p;
        secret = (secret + weight * shares[i].y) % p;
    }
    return secret;
}

int read_number(void) {
    int number;
    if (scanf("%d", &number) != 1) {
        exit(EXIT_FAILURE);
    }
    return number;
}

void *allocate_array(size_t count, size_t element_size) {
    void *array = calloc(count, element_size);
    if (array == NULL && count > 0) {
        exit(EXIT_FAILURE);
    }
    return array;
}

int main(void) {
    int p = read_number();
    int n = read_number();
    int k = read_number();
    long long *coefficients = allocate_array(k, sizeof *coefficients);
    for (int i = 0; i < k; i++) {
        coefficients[i] = read_number();
    }
    int count = read_number();
    Share *collected = allocate_array(count, sizeof *collected);
    for (int i = 0; i < count; i++) {
        collected[i].x = read_number();
        collected[i].y = read_number();
    }

    Share *shares = allocate_array(n, sizeof *shares);
    split_secret(coefficients, k, n, p, shares);
    for (int i = 0; i < n; i++) {
        printf("%lld%c", shares[i].y, i + 1 < n ? ' ' : '\n');
    }
    printf("%lld\n", recover_secret(collected, count, p));
    free(shares);
    free(collected);
    free(coefficients);
    return EXIT_SUCCESS;
}
