// Przecięcie okręgów: znajduje punkty wspólne dwóch okręgów.
// Wejście: q, a potem q par okręgów (całkowite trójki x y r, r > 0).
// Wyjście: liczba punktów i ich współrzędne albo INF (ten sam okrąg).
#include <math.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    long long x;
    long long y;
    long long radius;
} Circle;

typedef struct {
    double x;
    double y;
} Point;

// Zapisuje punkty wspólne w points i zwraca ich liczbę.
// Okręgi a i b nie mogą się pokrywać.
int intersect_circles(Circle a, Circle b, Point points[2]) {
    long long dx = b.x - a.x;
    long long dy = b.y - a.y;
    long long sum = a.radius + b.radius;
    long long difference = a.radius - b.radius;
    // O liczbie punktów decydują znaki dwóch dokładnych liczb całkowitych.
    long long squared_distance = dx * dx + dy * dy;
    long long outer_slack = sum * sum - squared_distance;
    long long inner_slack = squared_distance - difference * difference;
    if (outer_slack < 0 || inner_slack < 0) {
        return 0;
    }

    // Suma promieni razy ich różnica to różnica ich kwadratów.
    double denominator = 2.0 * squared_distance;
    double t = (squared_distance + sum * difference) / denominator;
    Point midpoint = {a.x + t * dx, a.y + t * dy};
    if (outer_slack == 0 || inner_slack == 0) {
        points[0] = midpoint;
        return 1;
    }

    // Ze środka cięciwy idziemy w obie strony wzdłuż wektora (-dy, dx).
    // Iloczyn liczymy w typie double, bo może przekroczyć 64 bity.
    double k = sqrt((double)outer_slack * inner_slack) / denominator;
    points[0] = (Point){midpoint.x - k * dy, midpoint.y + k * dx};
    points[1] = (Point){midpoint.x + k * dy, midpoint.y - k * dx};
    return 2;
}

static bool read_circle(Circle *circle) {
    return scanf("%lld%lld%lld", &circle->x, &circle->y, &circle->radius) == 3;
}

int main(void) {
    int query_count;
    if (scanf("%d", &query_count) != 1) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < query_count; i++) {
        Circle a, b;
        if (!read_circle(&a) || !read_circle(&b)) {
            return EXIT_FAILURE;
        }
        if (a.x == b.x && a.y == b.y && a.radius == b.radius) {
            puts("INF");
            continue;
        }
        Point points[2];
        int point_count = intersect_circles(a, b, points);
        printf("%d", point_count);
        for (int j = 0; j < point_count; j++) {
            printf(" %.4f %.4f", points[j].x, points[j].y);
        }
        putchar('\n');
    }
    return EXIT_SUCCESS;
}
