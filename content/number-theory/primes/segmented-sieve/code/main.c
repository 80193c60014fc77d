// Sito segmentowe: wyznacza liczby pierwsze z przedziału od a do b.
// Wejście: liczby całkowite a i b, gdzie 0 <= a <= b.
// Wyjście: ile jest liczb pierwszych, a w drugim wierszu ich lista.
#include <math.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

#define MIN_SEGMENT_SIZE 32768

typedef struct {
    long long *items;
    size_t count;
    size_t capacity;
} PrimeList;

// Kończy program, gdy zabraknie pamięci.
static void *check_allocation(void *memory) {
    if (memory == NULL) {
        exit(EXIT_FAILURE);
    }
    return memory;
}

static void append_prime(PrimeList *list, long long prime) {
    if (list->count == list->capacity) {
        list->capacity = 2 * list->capacity + 1;
        size_t byte_count = list->capacity * sizeof *list->items;
        list->items = check_allocation(realloc(list->items, byte_count));
    }
    list->items[list->count++] = prime;
}

static bool *create_true_flags(long long count) {
    bool *flags = check_allocation(malloc((size_t)count * sizeof *flags));
    for (long long i = 0; i < count; i++) {
        flags[i] = true;
    }
    return flags;
}

static PrimeList find_base_primes(long long limit) {
    PrimeList primes = {0};
    bool *is_prime = create_true_flags(limit + 1);
    for (long long p = 2; p <= limit; p++) {
        if (is_prime[p]) {
            append_prime(&primes, p);
            for (long long multiple = p * p; multiple <= limit; multiple += p) {
                is_prime[multiple] = false;
            }
        }
    }
    free(is_prime);
    return primes;
}

// Dopisuje do listy primes liczby pierwsze od left do right.
static void sieve_segment(long long left, long long right,
                          const PrimeList *base_primes, PrimeList *primes) {
    bool *is_prime = create_true_flags(right - left + 1);
    for (size_t i = 0; i < base_primes->count; i++) {
        long long p = base_primes->items[i];
        // Pierwsza wielokrotność p od left wzwyż, ale nie mniejsza od p * p.
        long long start = (left + p - 1) / p * p;
        if (start < p * p) {
            start = p * p;
        }
        for (long long multiple = start; multiple <= right; multiple += p) {
            is_prime[multiple - left] = false;
        }
    }
    for (long long x = left; x <= right; x++) {
        if (is_prime[x - left]) {
            append_prime(primes, x);
        }
    }
    free(is_prime);
}

// Tablicę items w zwróconej liście trzeba zwolnić.
PrimeList segmented_sieve(long long a, long long b) {
    int limit = (int)sqrt((double)b);
    PrimeList base_primes = find_base_primes(limit);
    int segment_size = limit > MIN_SEGMENT_SIZE ? limit : MIN_SEGMENT_SIZE;
    PrimeList primes = {0};
    // Zera i jedynki nic by nie wykreśliło, więc je pomijamy.
    for (long long left = a < 2 ? 2 : a; left <= b; left += segment_size) {
        long long right = left + segment_size - 1;
        sieve_segment(left, right < b ? right : b, &base_primes, &primes);
    }
    free(base_primes.items);
    return primes;
}

int main(void) {
    long long a, b;
    if (scanf("%lld %lld", &a, &b) != 2 || b < 0) {
        return EXIT_FAILURE;
    }
    PrimeList primes = segmented_sieve(a, b);
    printf("%zu\n", primes.count);
    for (size_t i = 0; i < primes.count; i++) {
        printf("%s%lld", i > 0 ? " " : "", primes.items[i]);
    }
    putchar('\n');
    free(primes.items);
    return EXIT_SUCCESS;
}
