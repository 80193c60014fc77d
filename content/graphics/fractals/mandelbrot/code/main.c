// Zbiory Mandelbrota i Julii: oblicza czas ucieczki dla każdego piksela.
// Wejście: wymiary i limit; lewy górny punkt i odstęp; M albo J a b.
// Wyjście: obraz PGM z czasami ucieczki (0 oznacza brak ucieczki).
#include <stdio.h>
#include <stdlib.h>

// Bada orbitę punktu (x, y) dla stałej c = (a, b).
int compute_escape_time(double x, double y, double a, double b, int limit) {
    for (int k = 1; k <= limit; k++) {
        // Nowe y trzeba obliczyć ze starego x.
        double next_x = x * x - y * y + a;
        y = 2 * x * y + b;
        x = next_x;
        // Orbita, która opuści koło o promieniu 2, już do niego nie wróci.
        if (x * x + y * y > 4) {
            return k;
        }
    }
    return 0;
}

int main(void) {
    int width, height, limit;
    double left, top, step;
    char fractal;
    if (scanf("%d %d %d", &width, &height, &limit) != 3 ||
        scanf("%lf %lf %lf %c", &left, &top, &step, &fractal) != 4) {
        return EXIT_FAILURE;
    }
    double a = 0;
    double b = 0;
    if (fractal == 'J' && scanf("%lf %lf", &a, &b) != 2) {
        return EXIT_FAILURE;
    }

    printf("P2\n%d %d\n%d\n", width, height, limit);
    for (int row = 0; row < height; row++) {
        double y = top - row * step;
        for (int column = 0; column < width; column++) {
            double x = left + column * step;
            int time = fractal == 'J' ? compute_escape_time(x, y, a, b, limit)
                                      : compute_escape_time(0, 0, x, y, limit);
            printf("%d%c", time, column + 1 < width ? ' ' : '\n');
        }
    }
    return EXIT_SUCCESS;
}
