// Wiadro z żetonami: mieści b żetonów i dostaje r nowych na sekundę.
// Wejście: b, r i q, a potem q żądań: czas w milisekundach oraz koszt.
// Wyjście: dla każdego żądania TAK albo NIE z czasem oczekiwania.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

// Przez milisekundę przybywa dokładnie r tysięcznych części żetonu.
enum { UNITS_PER_TOKEN = 1000 };

typedef struct {
    long long max_units;
    long long rate;
    long long units;
    long long last_refill_ms;
} TokenBucket;

TokenBucket create_bucket(long long capacity, long long rate) {
    long long units = capacity * UNITS_PER_TOKEN;
    return (TokenBucket){.max_units = units, .rate = rate, .units = units};
}

static void refill_tokens(TokenBucket *bucket, long long now_ms) {
    long long elapsed_ms = now_ms - bucket->last_refill_ms;
    // Najpierw dzielimy, bo po długiej przerwie iloczyn przekroczyłby zakres.
    if (elapsed_ms > (bucket->max_units - bucket->units) / bucket->rate) {
        bucket->units = bucket->max_units;
    } else {
        bucket->units += elapsed_ms * bucket->rate;
    }
    bucket->last_refill_ms = now_ms;
}

// Czasy żądań nie mogą maleć, a koszt przekraczać pojemności.
bool try_acquire(TokenBucket *bucket, long long now_ms, long long cost) {
    refill_tokens(bucket, now_ms);
    long long cost_units = cost * UNITS_PER_TOKEN;
    if (bucket->units < cost_units) {
        return false;
    }
    bucket->units -= cost_units;
    return true;
}

// Liczy czas od ostatniego żądania i zaokrągla go w górę.
long long get_wait_ms(const TokenBucket *bucket, long long cost) {
    long long missing_units = cost * UNITS_PER_TOKEN - bucket->units;
    if (missing_units <= 0) {
        return 0;
    }
    return (missing_units + bucket->rate - 1) / bucket->rate;
}

int main(void) {
    long long capacity, rate;
    int request_count;
    if (scanf("%lld %lld %d", &capacity, &rate, &request_count) != 3) {
        return EXIT_FAILURE;
    }
    TokenBucket bucket = create_bucket(capacity, rate);
    for (int i = 0; i < request_count; i++) {
        long long now_ms, cost;
        if (scanf("%lld %lld", &now_ms, &cost) != 2) {
            return EXIT_FAILURE;
        }
        if (try_acquire(&bucket, now_ms, cost)) {
            puts("TAK");
        } else {
            printf("NIE %lld\n", get_wait_ms(&bucket, cost));
        }
    }
    return EXIT_SUCCESS;
}
