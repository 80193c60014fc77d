// Symulowane wyżarzanie: skraca zamkniętą trasę ruchami 2-opt.
// Wejście: n, ziarno, liczba prób, temperatura, jej mnożnik i n punktów x y.
// Wyjście: długość najlepszej znalezionej trasy, a pod nią kolejne punkty.
#include <math.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

enum { MAX_POINTS = 1000, MULTIPLIER = 48271, MODULUS = 2147483647 };

typedef struct {
    int id;
    int x;
    int y;
} Point;

typedef struct {
    int iteration_count;
    double initial_temperature;
    double cooling_factor;
} Schedule;

typedef struct {
    long long state;
} LehmerGenerator;

static int generate_index(LehmerGenerator *generator, int bound) {
    generator->state = generator->state * MULTIPLIER % MODULUS;
    return (int)(generator->state % bound);
}

// Stan nigdy nie jest zerem, więc wynik leży w przedziale (0, 1).
static double generate_fraction(LehmerGenerator *generator) {
    return (double)generate_index(generator, MODULUS) / MODULUS;
}

static int measure_edge(Point a, Point b) {
    return (int)lround(hypot(a.x - b.x, a.y - b.y));
}

// Odwrócenie fragmentu zmienia tylko dwa odcinki na jego końcach.
static int compute_delta(const Point tour[], int n, int i, int j) {
    Point before = tour[i - 1];
    Point after = tour[(j + 1) % n];
    int added = measure_edge(before, tour[j]) + measure_edge(tour[i], after);
    return added - measure_edge(before, tour[i]) - measure_edge(tour[j], after);
}

static void reverse_segment(Point tour[], int i, int j) {
    for (; i < j; i++, j--) {
        Point point = tour[i];
        tour[i] = tour[j];
        tour[j] = point;
    }
}

// Kryterium Metropolisa zapisane bez dzielenia przez temperaturę.
static bool should_accept(int delta, double temperature,
                          LehmerGenerator *generator) {
    return delta <= 0 ||
           delta < -temperature * log(generate_fraction(generator));
}

// Zmienia tour. Najlepszą trasę zapisuje w best_tour i zwraca jej długość.
int simulate_annealing(Point tour[], int n, Schedule schedule,
                       LehmerGenerator *generator, Point best_tour[]) {
    int length = 0;
    for (int i = 0; i < n; i++) {
        length += measure_edge(tour[i], tour[(i + 1) % n]);
    }
    int best_length = length;
    memcpy(best_tour, tour, n * sizeof *tour);
    // Przy najwyżej trzech punktach wszystkie trasy są równie długie.
    if (n <= 3) {
        return best_length;
    }

    double temperature = schedule.initial_temperature;
    for (int k = 0; k < schedule.iteration_count; k++) {
        int first = 1 + generate_index(generator, n - 1);
        int second = 1 + generate_index(generator, n - 1);
        int i = first < second ? first : second;
        int j = first < second ? second : first;
        int delta = compute_delta(tour, n, i, j);
        if (should_accept(delta, temperature, generator)) {
            reverse_segment(tour, i, j);
            length += delta;
            if (length < best_length) {
                best_length = length;
                memcpy(best_tour, tour, n * sizeof *tour);
            }
        }
        temperature *= schedule.cooling_factor;
    }
    return best_length;
}

int main(void) {
    int n;
    LehmerGenerator generator;
    if (scanf("%d %lld", &n, &generator.state) != 2 || n < 1 ||
        n > MAX_POINTS) {
        return EXIT_FAILURE;
    }
    Schedule schedule;
    if (scanf("%d %lf %lf", &schedule.iteration_count,
              &schedule.initial_temperature, &schedule.cooling_factor) != 3) {
        return EXIT_FAILURE;
    }
    Point points[MAX_POINTS];
    for (int id = 0; id < n; id++) {
        points[id].id = id;
        if (scanf("%d %d", &points[id].x, &points[id].y) != 2) {
            return EXIT_FAILURE;
        }
    }

    Point tour[MAX_POINTS];
    printf("%d\n", simulate_annealing(points, n, schedule, &generator, tour));
    for (int i = 0; i < n; i++) {
        printf("%d%c", tour[i].id, i < n - 1 ? ' ' : '\n');
    }
    return EXIT_SUCCESS;
}
