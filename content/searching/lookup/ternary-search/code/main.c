// Wyszukiwanie ternarne: minimum funkcji na przykładzie trasy ratownika.
// Wejście: odległości na lądzie, w wodzie i wzdłuż brzegu, dwie prędkości.
// Wyjście: najlepsze miejsce wejścia do wody i czas dotarcia do celu.
#include <math.h>
#include <stdio.h>
#include <stdlib.h>

// Stała liczba iteracji kończy pętlę niezależnie od zaokrągleń.
enum { ITERATION_COUNT = 100 };

// Wskaźnik context przekazuje funkcji jej parametry.
typedef double Objective(double x, const void *context);

double ternary_search(Objective *objective, const void *context, double left,
                      double right) {
    for (int i = 0; i < ITERATION_COUNT; i++) {
        double p = left + (right - left) / 3;
        double q = right - (right - left) / 3;
        // Minimum nie leży za punktem o większej wartości.
        if (objective(p, context) < objective(q, context)) {
            right = q;
        } else {
            left = p;
        }
    }
    return (left + right) / 2;
}

typedef struct {
    double land;
    double water;
    double shore;
    double run_speed;
    double swim_speed;
} Route;

static double compute_time(double x, const void *context) {
    const Route *route = context;
    double run_time = hypot(route->land, x) / route->run_speed;
    double swim_time =
        hypot(route->water, route->shore - x) / route->swim_speed;
    return run_time + swim_time;
}

int main(void) {
    Route route;
    if (scanf("%lf %lf %lf %lf %lf", &route.land, &route.water, &route.shore,
              &route.run_speed, &route.swim_speed) != 5) {
        return EXIT_FAILURE;
    }

    double best_x = ternary_search(compute_time, &route, 0, route.shore);

    printf("%.2f %.2f\n", best_x, compute_time(best_x, &route));
    return EXIT_SUCCESS;
}
