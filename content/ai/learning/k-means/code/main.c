// Algorytm k-średnich: dzieli punkty na k skupień wokół ich średnich.
// Wejście: n, d, k, potem n punktów i k środków początkowych, po d liczb.
// Wyjście: koszt, numery skupień kolejnych punktów i końcowe środki.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

// Współrzędne leżą w jednej tablicy, punkt po punkcie.
typedef struct {
    int count;
    int dimension;
    double *coordinates;
} Points;

static double *get_point(Points points, int index) {
    return points.coordinates + (size_t)index * points.dimension;
}

static double compute_squared_distance(const double a[], const double b[],
                                       int dimension) {
    double sum = 0;
    for (int axis = 0; axis < dimension; axis++) {
        sum += (a[axis] - b[axis]) * (a[axis] - b[axis]);
    }
    return sum;
}

// Przy remisie wybiera środek o mniejszym numerze.
static int find_nearest_center(const double point[], Points centers) {
    int nearest = 0;
    double best_distance = 0;
    for (int j = 0; j < centers.count; j++) {
        const double *center = get_point(centers, j);
        double distance =
            compute_squared_distance(point, center, centers.dimension);
        if (j == 0 || distance < best_distance) {
            nearest = j;
            best_distance = distance;
        }
    }
    return nearest;
}

static void move_center(Points points, const int assignment[], int cluster,
                        double center[]) {
    for (int axis = 0; axis < points.dimension; axis++) {
        double sum = 0;
        int size = 0;
        for (int i = 0; i < points.count; i++) {
            if (assignment[i] == cluster) {
                sum += get_point(points, i)[axis];
                size++;
            }
        }
        // Puste skupienie nie ma średniej, więc jego środek zostaje.
        if (size > 0) {
            center[axis] = sum / size;
        }
    }
}

// Zwraca prawdę, jeśli choć jeden punkt zmienił skupienie.
static bool assign_points(Points points, Points centers, int assignment[]) {
    bool has_changed = false;
    for (int i = 0; i < points.count; i++) {
        int nearest = find_nearest_center(get_point(points, i), centers);
        if (nearest != assignment[i]) {
            assignment[i] = nearest;
            has_changed = true;
        }
    }
    return has_changed;
}

// Przesuwa centers, wpisuje numery skupień do assignment i zwraca koszt.
double run_k_means(Points points, Points centers, int assignment[]) {
    for (int i = 0; i < points.count; i++) {
        assignment[i] = -1;
    }
    while (assign_points(points, centers, assignment)) {
        for (int j = 0; j < centers.count; j++) {
            move_center(points, assignment, j, get_point(centers, j));
        }
    }
    double cost = 0;
    for (int i = 0; i < points.count; i++) {
        const double *point = get_point(points, i);
        const double *center = get_point(centers, assignment[i]);
        cost += compute_squared_distance(point, center, points.dimension);
    }
    return cost;
}

static void *allocate_array(size_t count, size_t item_size) {
    void *array = calloc(count, item_size);
    if (array == NULL) {
        exit(EXIT_FAILURE);
    }
    return array;
}

static Points read_points(int count, int dimension) {
    size_t length = (size_t)count * dimension;
    double *coordinates = allocate_array(length, sizeof *coordinates);
    for (size_t i = 0; i < length; i++) {
        if (scanf("%lf", &coordinates[i]) != 1) {
            exit(EXIT_FAILURE);
        }
    }
    return (Points){count, dimension, coordinates};
}

int main(void) {
    int count, dimension, k;
    if (scanf("%d %d %d", &count, &dimension, &k) != 3) {
        return EXIT_FAILURE;
    }
    Points points = read_points(count, dimension);
    Points centers = read_points(k, dimension);
    int *assignment = allocate_array((size_t)count, sizeof *assignment);

    printf("%.4f\n", run_k_means(points, centers, assignment));

    for (int i = 0; i < count; i++) {
        printf("%d%c", assignment[i], i + 1 < count ? ' ' : '\n');
    }
    for (int j = 0; j < k; j++) {
        const double *center = get_point(centers, j);
        for (int axis = 0; axis < dimension; axis++) {
            printf("%.4f%c", center[axis], axis + 1 < dimension ? ' ' : '\n');
        }
    }
    free(assignment);
    free(centers.coordinates);
    free(points.coordinates);
    return EXIT_SUCCESS;
}
