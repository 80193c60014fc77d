// Wyszukiwanie binarne po wyniku: dobiera ładowność promu.
// Wejście: n i limit kursów k, a potem masy n kolejnych pojazdów.
// Wyjście: najmniejsza ładowność, przy której wystarcza k kursów.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

// Wskaźnik context przekazuje warunkowi dane zadania.
typedef bool Predicate(long long candidate, const void *context);

// Zwraca najmniejszą liczbę z [left, right], która spełnia warunek.
// Warunek musi być monotoniczny i prawdziwy dla right.
long long binary_search_on_answer(long long left, long long right,
                                  Predicate *is_feasible, const void *context) {
    while (left < right) {
        long long middle = left + (right - left) / 2;
        if (is_feasible(middle, context)) {
            right = middle;
        } else {
            left = middle + 1;
        }
    }
    return left;
}

typedef struct {
    const int *weights;
    int count;
    int trip_limit;
} Problem;

// Zakłada, że żadna masa nie przekracza capacity.
static bool fits_trip_limit(long long capacity, const void *context) {
    const Problem *problem = context;
    int trip_count = 1;
    long long load = 0;
    for (int i = 0; i < problem->count; i++) {
        if (load + problem->weights[i] > capacity) {
            trip_count++;
            load = 0;
        }
        load += problem->weights[i];
    }
    return trip_count <= problem->trip_limit;
}

long long find_min_capacity(const int weights[], int count, int trip_limit) {
    int max_weight = 0;
    long long total_weight = 0;
    for (int i = 0; i < count; i++) {
        if (weights[i] > max_weight) {
            max_weight = weights[i];
        }
        total_weight += weights[i];
    }
    Problem problem = {weights, count, trip_limit};
    return binary_search_on_answer(max_weight, total_weight, fits_trip_limit,
                                   &problem);
}

int main(void) {
    int count;
    int trip_limit;
    if (scanf("%d %d", &count, &trip_limit) != 2 || count < 0) {
        return EXIT_FAILURE;
    }
    int *weights = calloc((size_t)count, sizeof *weights);
    if (weights == NULL && count > 0) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < count; i++) {
        if (scanf("%d", &weights[i]) != 1) {
            free(weights);
            return EXIT_FAILURE;
        }
    }

    printf("%lld\n", find_min_capacity(weights, count, trip_limit));
    free(weights);
    return EXIT_SUCCESS;
}
