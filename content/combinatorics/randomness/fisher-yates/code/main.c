// Tasowanie Fishera-Yatesa: ustawia liczby w losowej kolejności.
// Wejście: n i ziarno (od 1 do 2^31 - 2), a potem n liczb.
// Wyjście: potasowane liczby w jednym wierszu.
#include <stdio.h>
#include <stdlib.h>

enum { MULTIPLIER = 48271, MODULUS = 2147483647 };

typedef struct {
    long long state;
} LehmerGenerator;

// Zwraca liczbę od 0 do bound - 1.
int generate_index(LehmerGenerator *generator, int bound) {
    // Stany od 1 do limit dają każdą resztę tyle samo razy.
    int limit = MODULUS - 1 - (MODULUS - 1) % bound;
    do {
        generator->state = generator->state * MULTIPLIER % MODULUS;
    } while (generator->state > limit);
    return (int)((generator->state - 1) % bound);
}

void fisher_yates_shuffle(int values[], int count, LehmerGenerator *generator) {
    for (int i = count - 1; i > 0; i--) {
        // Pula obejmuje też indeks i: element może zostać na miejscu.
        int j = generate_index(generator, i + 1);
        int chosen = values[j];
        values[j] = values[i];
        values[i] = chosen;
    }
}

int main(void) {
    int count;
    int seed;
    if (scanf("%d %d", &count, &seed) != 2 || count < 0 || seed < 1) {
        return EXIT_FAILURE;
    }
    int *values = malloc((size_t)count * sizeof *values);
    if (values == NULL && count > 0) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < count; i++) {
        if (scanf("%d", &values[i]) != 1) {
            free(values);
            return EXIT_FAILURE;
        }
    }

    LehmerGenerator generator = {.state = seed};
    fisher_yates_shuffle(values, count, &generator);

    for (int i = 0; i < count; i++) {
        printf("%s%d", i > 0 ? " " : "", values[i]);
    }
    putchar('\n');
    free(values);
    return EXIT_SUCCESS;
}
