// Logarytm dyskretny: szuka najmniejszego x, dla którego a^x mod m = b.
// Wejście: liczba zapytań, a potem trójki a, b, m, gdzie 0 <= a, b < m.
// Wyjście: dla każdej trójki wykładnik x albo BRAK.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

#define HASH_MULTIPLIER 2654435761ULL

enum { NO_SOLUTION = -1 };

typedef struct {
    bool is_used;
    long long key;
    long long exponent;
} Slot;

// Adresowanie otwarte: zwraca komórkę z danym kluczem albo pierwszą wolną.
Slot *find_slot(Slot *table, size_t capacity, long long key) {
    size_t index = (key * HASH_MULTIPLIER >> 16) % capacity;
    while (table[index].is_used && table[index].key != key) {
        index = (index + 1) % capacity;
    }
    return &table[index];
}

long long compute_gcd(long long a, long long b) {
    return b == 0 ? a : compute_gcd(b, a % b);
}

// Rozwiązuje start * a^x = b (mod m) dla względnie pierwszych a i m.
long long baby_step_giant_step(long long start, long long a, long long b,
                               long long m) {
    if (start % m == b % m) {
        return 0;
    }
    long long n = 1;
    while (n * n <= m) {
        n++;
    }
    size_t capacity = 2 * n;
    Slot *baby_steps = calloc(capacity, sizeof *baby_steps);
    if (baby_steps == NULL) {
        exit(EXIT_FAILURE);
    }
    long long multiplier = 1;
    for (long long j = 0; j < n; j++) {
        long long key = b * multiplier % m;
        // Większe j nadpisuje mniejsze, bo daje mniejszy wykładnik.
        *find_slot(baby_steps, capacity, key) = (Slot){true, key, j};
        multiplier = multiplier * a % m;
    }
    long long result = NO_SOLUTION;
    long long value = start;
    for (long long i = 1; i <= n; i++) {
        value = value * multiplier % m;
        const Slot *slot = find_slot(baby_steps, capacity, value);
        if (slot->is_used) {
            result = i * n - slot->exponent;
            break;
        }
    }
    free(baby_steps);
    return result;
}

long long discrete_logarithm(long long a, long long b, long long m) {
    long long power = 1 % m;
    long long offset = 0;
    long long coprime_part = m;
    // Usuwamy z modułu czynniki wspólne z a i sprawdzamy początkowe potęgi.
    while (compute_gcd(a, coprime_part) > 1) {
        if (power == b) {
            return offset;
        }
        coprime_part /= compute_gcd(a, coprime_part);
        power = power * a % m;
        offset++;
    }
    // Usunięta część modułu dzieli każdą dalszą potęgę, więc musi dzielić b.
    if (b % (m / coprime_part) != 0) {
        return NO_SOLUTION;
    }
    long long exponent = baby_step_giant_step(power, a, b, coprime_part);
    return exponent == NO_SOLUTION ? NO_SOLUTION : offset + exponent;
}

int main(void) {
    int query_count;
    if (scanf("%d", &query_count) != 1) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < query_count; i++) {
        long long a, b, m;
        if (scanf("%lld %lld %lld", &a, &b, &m) != 3) {
            return EXIT_FAILURE;
        }
        long long exponent = discrete_logarithm(a, b, m);
        if (exponent == NO_SOLUTION) {
            puts("BRAK");
        } else {
            printf("%lld\n", exponent);
        }
    }
    return EXIT_SUCCESS;
}
