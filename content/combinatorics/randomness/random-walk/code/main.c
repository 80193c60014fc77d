// Błądzenie losowe: symuluje ruchy Browna krokami długości 1.
// Wejście: liczba kroków n i ziarno (od 1 do 2^31 - 2).
// Wyjście: x i y po każdym kroku, a na końcu odległość od startu.
#include <math.h>
#include <stdio.h>
#include <stdlib.h>

enum { MULTIPLIER = 48271, MODULUS = 2147483647 };

static const double PI = 3.14159265358979323846;

typedef struct {
    long long state;
} LehmerGenerator;

typedef struct {
    double x;
    double y;
} Point;

// Zwraca liczbę z przedziału (0, 1).
static double generate_real(LehmerGenerator *generator) {
    generator->state = generator->state * MULTIPLIER % MODULUS;
    return (double)generator->state / MODULUS;
}

Point advance_random_walk(Point position, LehmerGenerator *generator) {
    // Kąt jest w radianach i obejmuje pełny obrót.
    double angle = 2 * PI * generate_real(generator);
    return (Point){position.x + cos(angle), position.y + sin(angle)};
}

int main(void) {
    int step_count;
    int seed;
    if (scanf("%d %d", &step_count, &seed) != 2) {
        return EXIT_FAILURE;
    }

    LehmerGenerator generator = {.state = seed};
    Point position = {0.0, 0.0};
    for (int i = 0; i < step_count; i++) {
        position = advance_random_walk(position, &generator);
        printf("%.4f %.4f\n", position.x, position.y);
    }
    printf("%.4f\n", hypot(position.x, position.y));
    return EXIT_SUCCESS;
}
