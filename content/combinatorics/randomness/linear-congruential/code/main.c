// Liniowy generator kongruencyjny: wytwarza liczby pseudolosowe.
// Wejście: n, a potem mnożnik, przyrost, moduł (do 2^32) i ziarno.
// Wyjście: n kolejnych wyrazów ciągu w jednym wierszu.
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    unsigned long long multiplier;
    unsigned long long increment;
    unsigned long long modulus;
    unsigned long long state;
} LinearCongruential;

unsigned long long generate_value(LinearCongruential *generator) {
    // Iloczyn może przekroczyć 2^63, dlatego typ jest bez znaku.
    unsigned long long product = generator->multiplier * generator->state;
    generator->state = (product + generator->increment) % generator->modulus;
    return generator->state;
}

int main(void) {
    int count;
    LinearCongruential generator;
    if (scanf("%d %llu %llu %llu %llu", &count, &generator.multiplier,
              &generator.increment, &generator.modulus,
              &generator.state) != 5) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < count; i++) {
        printf("%s%llu", i > 0 ? " " : "", generate_value(&generator));
    }
    putchar('\n');
    return EXIT_SUCCESS;
}
