// Wzory Gaussa i Picka: pole wielokąta prostego i jego punkty kratowe.
// Wejście: n, a potem n kolejnych wierzchołków x y.
// Wyjście: pole, a pod nim liczby punktów kratowych brzegu i wnętrza.
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    long long x;
    long long y;
} Point;

// Zwraca podwojone pole, ujemne przy obiegu zgodnym z zegarem.
long long compute_shoelace_sum(const Point polygon[], int n) {
    long long sum = 0;
    for (int i = 0; i < n; i++) {
        Point a = polygon[i];
        Point b = polygon[(i + 1) % n];
        sum += a.x * b.y - b.x * a.y;
    }
    return sum;
}

static long long compute_gcd(long long a, long long b) {
    return b == 0 ? llabs(a) : compute_gcd(b, a % b);
}

long long count_boundary_points(const Point polygon[], int n) {
    long long count = 0;
    for (int i = 0; i < n; i++) {
        Point a = polygon[i];
        Point b = polygon[(i + 1) % n];
        // NWD liczy punkty boku bez końca, który należy do następnego boku.
        count += compute_gcd(b.x - a.x, b.y - a.y);
    }
    return count;
}

long long count_interior_points(long long doubled_area,
                                long long boundary_count) {
    // Wzór Picka pomnożony przez 2 to 2S = 2W + B - 2.
    return (doubled_area - boundary_count + 2) / 2;
}

int main(void) {
    int n;
    if (scanf("%d", &n) != 1 || n < 3) {
        return EXIT_FAILURE;
    }
    Point *polygon = malloc(n * sizeof *polygon);
    if (polygon == NULL) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < n; i++) {
        if (scanf("%lld %lld", &polygon[i].x, &polygon[i].y) != 2) {
            free(polygon);
            return EXIT_FAILURE;
        }
    }

    long long doubled_area = llabs(compute_shoelace_sum(polygon, n));
    long long boundary_count = count_boundary_points(polygon, n);

    printf("%.1f\n", doubled_area / 2.0);
    printf("%lld %lld\n", boundary_count,
           count_interior_points(doubled_area, boundary_count));
    free(polygon);
    return EXIT_SUCCESS;
}
