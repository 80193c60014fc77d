// Krzywe eliptyczne: mnożenie punktu modulo p, tylko do nauki.
// Wejście: p, a, b, liczba zapytań, a potem trójki k, x, y.
// Wyjście: punkt k * (x, y), INF albo BRAK dla punktu spoza krzywej.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    long long p, a, b;
} EllipticCurve;

typedef struct {
    long long x, y;
    bool is_infinity;
} Point;

static const Point POINT_AT_INFINITY = {.is_infinity = true};

long long reduce_modulo(long long value, long long p) {
    return (value % p + p) % p;
}

// Z małego twierdzenia Fermata odwrotność to potęga o wykładniku p - 2.
long long divide_modulo(long long numerator, long long denominator,
                        long long p) {
    long long result = reduce_modulo(numerator, p);
    long long base = reduce_modulo(denominator, p);
    for (long long exponent = p - 2; exponent > 0; exponent /= 2) {
        if (exponent % 2 == 1) {
            result = result * base % p;
        }
        base = base * base % p;
    }
    return result;
}

bool contains_point(const EllipticCurve *curve, long long x, long long y) {
    long long right = (x * x + curve->a) % curve->p * x + curve->b;
    return (right - y * y) % curve->p == 0;
}

Point add_points(const EllipticCurve *curve, Point first, Point second) {
    if (first.is_infinity) {
        return second;
    }
    if (second.is_infinity) {
        return first;
    }
    long long p = curve->p;
    // Prosta pionowa, w tym styczna w punkcie z y = 0.
    if (first.x == second.x && (first.y + second.y) % p == 0) {
        return POINT_AT_INFINITY;
    }
    long long slope;
    if (first.x == second.x) {
        // Reszta wzięta przed mnożeniem przez 3 zapobiega przepełnieniu.
        long long square = first.x * first.x % p;
        slope = divide_modulo(3 * square + curve->a, 2 * first.y, p);
    } else {
        slope = divide_modulo(second.y - first.y, second.x - first.x, p);
    }
    long long x = reduce_modulo(slope * slope - first.x - second.x, p);
    long long y = reduce_modulo(slope * (first.x - x) - first.y, p);
    return (Point){.x = x, .y = y};
}

Point multiply_point(const EllipticCurve *curve, long long k, Point point) {
    Point result = POINT_AT_INFINITY;
    // Suma result + k * point jest po każdym obrocie ta sama.
    for (; k > 0; k /= 2) {
        if (k % 2 == 1) {
            result = add_points(curve, result, point);
        }
        point = add_points(curve, point, point);
    }
    return result;
}

int main(void) {
    EllipticCurve curve;
    int count;
    if (scanf("%lld %lld %lld %d", &curve.p, &curve.a, &curve.b, &count) != 4) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < count; i++) {
        long long k, x, y;
        if (scanf("%lld %lld %lld", &k, &x, &y) != 3) {
            return EXIT_FAILURE;
        }
        if (!contains_point(&curve, x, y)) {
            puts("BRAK");
            continue;
        }
        Point result = multiply_point(&curve, k, (Point){.x = x, .y = y});
        if (result.is_infinity) {
            puts("INF");
        } else {
            printf("%lld %lld\n", result.x, result.y);
        }
    }
    return EXIT_SUCCESS;
}
