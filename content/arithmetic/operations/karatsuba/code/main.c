// Algorytm Karacuby: mnoży duże liczby, zapisane od cyfry jedności.
// Wejście: nieujemne liczby całkowite a i b w osobnych wierszach.
// Wyjście: iloczyn a * b.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define MAX_DIGITS 10000
#define THRESHOLD 32

static void multiply_naive(const long long a[], const long long b[], size_t n,
                           long long product[]) {
    memset(product, 0, 2 * n * sizeof *product);
    for (size_t i = 0; i < n; i++) {
        for (size_t j = 0; j < n; j++) {
            product[i + j] += a[i] * b[j];
        }
    }
}

// Dla nieparzystej długości starsza połowa ma o jeden element więcej.
static void add_halves(const long long values[], size_t n, size_t k,
                       long long sum[]) {
    memcpy(sum, values + k, (n - k) * sizeof *sum);
    for (size_t i = 0; i < k; i++) {
        sum[i] += values[i];
    }
}

// Mnoży tablice długości n bez przeniesień; wynik ma 2n elementów.
// Zwraca false, gdy zabraknie pamięci.
bool karatsuba(const long long a[], const long long b[], size_t n,
               long long product[]) {
    if (n <= THRESHOLD) {
        multiply_naive(a, b, n, product);
        return true;
    }
    size_t k = n / 2;
    size_t high_length = n - k;
    long long *buffer = malloc(4 * high_length * sizeof *buffer);
    if (buffer == NULL) {
        return false;
    }
    long long *a_sum = buffer;
    long long *b_sum = buffer + high_length;
    long long *z1 = buffer + 2 * high_length;
    add_halves(a, n, k, a_sum);
    add_halves(b, n, k, b_sum);

    // z0 ma dokładnie 2k elementów, więc z2 zaczyna się tuż za nim.
    long long *z0 = product;
    long long *z2 = product + 2 * k;
    bool succeeded = karatsuba(a + k, b + k, high_length, z2) &&
                     karatsuba(a, b, k, z0) &&
                     karatsuba(a_sum, b_sum, high_length, z1);
    if (succeeded) {
        for (size_t i = 0; i < 2 * high_length; i++) {
            z1[i] -= z2[i] + (i < 2 * k ? z0[i] : 0);
        }
        for (size_t i = 0; i < 2 * high_length; i++) {
            product[k + i] += z1[i];
        }
    }
    free(buffer);
    return succeeded;
}

// Zwraca liczbę cyfr bez zer wiodących.
size_t propagate_carries(long long digits[], size_t length) {
    for (size_t i = 0; i + 1 < length; i++) {
        digits[i + 1] += digits[i] / 10;
        digits[i] %= 10;
    }
    while (length > 1 && digits[length - 1] == 0) {
        length--;
    }
    return length;
}

// Zwraca liczbę cyfr albo 0 dla błędnych danych.
static size_t read_number(long long digits[]) {
    char line[MAX_DIGITS + sizeof "\r\n"];
    if (fgets(line, sizeof line, stdin) == NULL) {
        return 0;
    }
    size_t length = strspn(line, "0123456789");
    if (length > MAX_DIGITS) {
        return 0;
    }
    for (size_t i = 0; i < length; i++) {
        digits[i] = line[length - 1 - i] - '0';
    }
    return length;
}

int main(void) {
    // Tablice statyczne są wyzerowane, co dopełnia krótszy czynnik.
    static long long a[MAX_DIGITS], b[MAX_DIGITS], product[2 * MAX_DIGITS];
    size_t a_length = read_number(a);
    size_t b_length = read_number(b);
    size_t n = a_length > b_length ? a_length : b_length;
    if (a_length == 0 || b_length == 0 || !karatsuba(a, b, n, product)) {
        return EXIT_FAILURE;
    }
    size_t length = propagate_carries(product, 2 * n);
    for (size_t i = length; i > 0; i--) {
        printf("%lld", product[i - 1]);
    }
    putchar('\n');
    return EXIT_SUCCESS;
}
