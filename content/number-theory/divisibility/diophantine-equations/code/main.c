// Równanie diofantyczne: rozwiązuje a * x + b * y = c w liczbach całkowitych.
// Wejście: liczba równań, a potem trójki a, b, c, gdzie a > 0 i b > 0.
// Wyjście: x, y, ich kroki i liczba rozwiązań nieujemnych albo BRAK.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

// Opisuje pary (x + x_step * t, y - y_step * t), gdzie 0 <= x < x_step.
typedef struct {
    long long x, y, x_step, y_step;
} Solution;

// Zwraca d = NWD(a, b) i zapisuje takie u oraz v, że a * u + b * v = d.
long long extended_euclid(long long a, long long b, long long *u,
                          long long *v) {
    if (b == 0) {
        *u = 1;
        *v = 0;
        return a;
    }
    long long inner_u, inner_v;
    long long d = extended_euclid(b, a % b, &inner_u, &inner_v);
    *u = inner_v;
    *v = inner_u - a / b * inner_v;
    return d;
}

// Zwraca false, gdy równanie nie ma rozwiązań całkowitych.
bool solve_diophantine(long long a, long long b, long long c,
                       Solution *solution) {
    long long u, v;
    long long d = extended_euclid(a, b, &u, &v);
    if (c % d != 0) {
        return false;
    }
    long long x_step = b / d;
    // Resztę bierzemy już przed mnożeniem, żeby uniknąć przepełnienia.
    long long factor = (c / d) % x_step;
    long long x = (u * factor) % x_step;
    if (x < 0) {
        x += x_step;
    }
    *solution = (Solution){x, (c - a * x) / b, x_step, a / d};
    return true;
}

long long count_nonnegative(Solution solution) {
    return solution.y < 0 ? 0 : solution.y / solution.y_step + 1;
}

int main(void) {
    int query_count;
    if (scanf("%d", &query_count) != 1) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < query_count; i++) {
        long long a, b, c;
        if (scanf("%lld %lld %lld", &a, &b, &c) != 3 || a < 1 || b < 1) {
            return EXIT_FAILURE;
        }
        Solution solution;
        if (solve_diophantine(a, b, c, &solution)) {
            printf("%lld %lld ", solution.x, solution.y);
            printf("%lld %lld ", solution.x_step, solution.y_step);
            printf("%lld\n", count_nonnegative(solution));
        } else {
            puts("BRAK");
        }
    }
    return EXIT_SUCCESS;
}
