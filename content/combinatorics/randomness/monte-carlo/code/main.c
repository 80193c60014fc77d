// Metoda Monte Carlo: przybliża liczbę pi, losując punkty w kwadracie.
// Wejście: liczba punktów n >= 1 i ziarno (od 1 do 2^31 - 2).
// Wyjście: przybliżenie z sześcioma cyframi po kropce.
#include <stdio.h>
#include <stdlib.h>

enum { MULTIPLIER = 48271, MODULUS = 2147483647 };

typedef struct {
    long long state;
} LehmerGenerator;

// Zwraca liczbę z przedziału (0, 1).
static double generate_real(LehmerGenerator *generator) {
    generator->state = generator->state * MULTIPLIER % MODULUS;
    return (double)generator->state / MODULUS;
}

double estimate_pi_monte_carlo(int point_count, int seed) {
    LehmerGenerator generator = {.state = seed};
    int hit_count = 0;
    for (int i = 0; i < point_count; i++) {
        double x = generate_real(&generator);
        double y = generate_real(&generator);
        if (x * x + y * y <= 1.0) {
            hit_count++;
        }
    }
    // Ćwiartka koła zajmuje pi / 4 pola kwadratu.
    return 4.0 * hit_count / point_count;
}

int main(void) {
    int point_count;
    int seed;
    if (scanf("%d %d", &point_count, &seed) != 2 || point_count < 1) {
        return EXIT_FAILURE;
    }
    printf("%.6f\n", estimate_pi_monte_carlo(point_count, seed));
    return EXIT_SUCCESS;
}
