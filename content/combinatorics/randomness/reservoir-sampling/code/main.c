// Próbkowanie rezerwuarowe: losuje k liczb ze strumienia.
// Wejście: wiersz z k i ziarnem (od 1 do 2^31 - 2), a potem strumień liczb.
// Wyjście: wylosowana próbka w jednym wierszu.
#include <stdio.h>
#include <stdlib.h>

enum { MULTIPLIER = 48271, MODULUS = 2147483647 };

typedef struct {
    int *sample;
    int capacity;
    int seen_count;
    long long random_state;
} Reservoir;

// Generator Lehmera: zwraca liczbę od 0 do bound - 1.
static int generate_index(long long *state, int bound) {
    // Stany powyżej limit odrzucamy, bo faworyzowałyby małe indeksy.
    int limit = MODULUS - 1 - (MODULUS - 1) % bound;
    do {
        *state = *state * MULTIPLIER % MODULUS;
    } while (*state > limit);
    return (int)((*state - 1) % bound);
}

void add_item(Reservoir *reservoir, int item) {
    reservoir->seen_count++;
    if (reservoir->seen_count <= reservoir->capacity) {
        reservoir->sample[reservoir->seen_count - 1] = item;
        return;
    }
    // Element wchodzi z prawdopodobieństwem capacity / seen_count.
    int index = generate_index(&reservoir->random_state, reservoir->seen_count);
    if (index < reservoir->capacity) {
        reservoir->sample[index] = item;
    }
}

int main(void) {
    int capacity;
    int seed;
    if (scanf("%d %d", &capacity, &seed) != 2 || capacity < 1 || seed < 1) {
        return EXIT_FAILURE;
    }
    int *sample = malloc((size_t)capacity * sizeof *sample);
    if (sample == NULL) {
        return EXIT_FAILURE;
    }

    Reservoir reservoir = {
        .sample = sample,
        .capacity = capacity,
        .random_state = seed,
    };
    int item;
    while (scanf("%d", &item) == 1) {
        add_item(&reservoir, item);
    }

    for (int i = 0; i < capacity && i < reservoir.seen_count; i++) {
        printf("%s%d", i > 0 ? " " : "", sample[i]);
    }
    putchar('\n');
    free(sample);
    return EXIT_SUCCESS;
}
