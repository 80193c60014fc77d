// Algorytm żółwia i zająca: cykl w ciągu x, f(x), f(f(x)), ...
// Wejście: pierwszy wyraz oraz c i m ze wzoru f(x) = (x * x + c) mod m.
// Wyjście: długość ogona i długość cyklu.
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    long long increment;
    long long modulus;
} Generator;

typedef struct {
    long long tail_length;
    long long cycle_length;
} Cycle;

// Funkcja f. Kwadrat liczby bliskiej miliarda wymaga 64 bitów.
static long long get_next(Generator generator, long long x) {
    return (x * x + generator.increment) % generator.modulus;
}

Cycle find_cycle(Generator generator, long long start) {
    long long tortoise = get_next(generator, start);
    long long hare = get_next(generator, get_next(generator, start));
    while (tortoise != hare) {
        tortoise = get_next(generator, tortoise);
        hare = get_next(generator, get_next(generator, hare));
    }

    // Zając wyprzedza start o pełne okrążenia, więc w równym tempie
    // obaj dotrą do początku cyklu jednocześnie.
    tortoise = start;
    long long tail_length = 0;
    while (tortoise != hare) {
        tortoise = get_next(generator, tortoise);
        hare = get_next(generator, hare);
        tail_length++;
    }

    // Żółw stoi, a zając mierzy jedno okrążenie.
    hare = get_next(generator, tortoise);
    long long cycle_length = 1;
    while (tortoise != hare) {
        hare = get_next(generator, hare);
        cycle_length++;
    }
    return (Cycle){tail_length, cycle_length};
}

int main(void) {
    long long start, increment, modulus;
    if (scanf("%lld %lld %lld", &start, &increment, &modulus) != 3) {
        return EXIT_FAILURE;
    }

    Cycle cycle = find_cycle((Generator){increment, modulus}, start);

    printf("%lld %lld\n", cycle.tail_length, cycle.cycle_length);
    return EXIT_SUCCESS;
}
