// Mersenne Twister (MT19937): wytwarza 32-bitowe liczby pseudolosowe.
// Wejście: n, liczba wyników do pominięcia i ziarno.
// Wyjście: n następnych wyników w jednym wierszu.
#include <inttypes.h>
#include <stdio.h>
#include <stdlib.h>

enum { STATE_SIZE = 624, MIDDLE_OFFSET = 397 };

typedef struct {
    uint32_t state[STATE_SIZE];
    int index;
} MersenneTwister;

void seed_generator(MersenneTwister *generator, uint32_t seed) {
    generator->state[0] = seed;
    for (uint32_t i = 1; i < STATE_SIZE; i++) {
        uint32_t previous = generator->state[i - 1];
        // Typ bez znaku sam obcina wynik do 32 bitów.
        generator->state[i] = 1812433253u * (previous ^ (previous >> 30)) + i;
    }
    // Pierwsze losowanie zacznie od odświeżenia stanu.
    generator->index = STATE_SIZE;
}

// Działa w miejscu: dalsze słowa korzystają z już odświeżonych.
static void twist_state(uint32_t state[]) {
    for (int i = 0; i < STATE_SIZE; i++) {
        uint32_t upper = state[i] & 0x80000000u;
        uint32_t lower = state[(i + 1) % STATE_SIZE] & 0x7FFFFFFFu;
        uint32_t combined = upper | lower;
        state[i] = state[(i + MIDDLE_OFFSET) % STATE_SIZE] ^ (combined >> 1);
        if (combined & 1) {
            state[i] ^= 0x9908B0DFu;
        }
    }
}

uint32_t generate_value(MersenneTwister *generator) {
    if (generator->index == STATE_SIZE) {
        twist_state(generator->state);
        generator->index = 0;
    }
    uint32_t value = generator->state[generator->index++];
    value ^= value >> 11;
    value ^= (value << 7) & 0x9D2C5680u;
    value ^= (value << 15) & 0xEFC60000u;
    return value ^ (value >> 18);
}

int main(void) {
    int count;
    int skip_count;
    uint32_t seed;
    if (scanf("%d %d %" SCNu32, &count, &skip_count, &seed) != 3) {
        return EXIT_FAILURE;
    }

    MersenneTwister generator;
    seed_generator(&generator, seed);
    for (int i = 0; i < skip_count; i++) {
        generate_value(&generator);
    }
    for (int i = 0; i < count; i++) {
        printf("%s%" PRIu32, i > 0 ? " " : "", generate_value(&generator));
    }
    putchar('\n');
    return EXIT_SUCCESS;
}
