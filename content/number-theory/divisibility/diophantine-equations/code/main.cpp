// Równanie diofantyczne: rozwiązuje a * x + b * y = c w liczbach całkowitych.
// Wejście: liczba równań, a potem trójki a, b, c, gdzie a > 0 i b > 0.
// Wyjście: x, y, ich kroki i liczba rozwiązań nieujemnych albo BRAK.
#include <iostream>
#include <optional>

// Opisuje pary (x + x_step * t, y - y_step * t), gdzie 0 <= x < x_step.
struct Solution {
    long long x;
    long long y;
    long long x_step;
    long long y_step;
};

// Spełnia równość d = NWD(a, b) = a * u + b * v.
struct BezoutIdentity {
    long long d;
    long long u;
    long long v;
};

BezoutIdentity extended_euclid(long long a, long long b) {
    if (b == 0) {
        return {a, 1, 0};
    }
    const auto [d, u, v] = extended_euclid(b, a % b);
    return {d, v, u - a / b * v};
}

std::optional<Solution> solve_diophantine(long long a, long long b,
                                          long long c) {
    const auto [d, u, v] = extended_euclid(a, b);
    if (c % d != 0) {
        return std::nullopt;
    }
    const long long x_step = b / d;
    // Resztę bierzemy już przed mnożeniem, żeby uniknąć przepełnienia.
    const long long factor = (c / d) % x_step;
    long long x = (u * factor) % x_step;
    if (x < 0) {
        x += x_step;
    }
    return Solution{x, (c - a * x) / b, x_step, a / d};
}

long long count_nonnegative(const Solution& solution) {
    return solution.y < 0 ? 0 : solution.y / solution.y_step + 1;
}

int main() {
    int query_count = 0;
    std::cin >> query_count;
    for (int i = 0; i < query_count; i++) {
        long long a = 0;
        long long b = 0;
        long long c = 0;
        std::cin >> a >> b >> c;
        if (const auto solution = solve_diophantine(a, b, c)) {
            const auto [x, y, x_step, y_step] = *solution;
            std::cout << x << ' ' << y << ' ' << x_step << ' ' << y_step << ' '
                      << count_nonnegative(*solution) << '\n';
        } else {
            std::cout << "BRAK\n";
        }
    }
}
