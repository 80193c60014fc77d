// Wyszukiwanie ternarne: minimum funkcji na przykładzie trasy ratownika.
// Wejście: odległości na lądzie, w wodzie i wzdłuż brzegu, dwie prędkości.
// Wyjście: najlepsze miejsce wejścia do wody i czas dotarcia do celu.
#include <cmath>
#include <iomanip>
#include <iostream>

// Stała liczba iteracji kończy pętlę niezależnie od zaokrągleń.
constexpr int iteration_count = 100;

template <typename Function>
double ternary_search(Function objective, double left, double right) {
    for (int i = 0; i < iteration_count; ++i) {
        const double p = left + (right - left) / 3;
        const double q = right - (right - left) / 3;
        // Minimum nie leży za punktem o większej wartości.
        if (objective(p) < objective(q)) {
            right = q;
        } else {
            left = p;
        }
    }
    return (left + right) / 2;
}

int main() {
    double land = 0;
    double water = 0;
    double shore = 0;
    double run_speed = 0;
    double swim_speed = 0;
    std::cin >> land >> water >> shore >> run_speed >> swim_speed;

    const auto compute_time = [&](double x) {
        const double run_time = std::hypot(land, x) / run_speed;
        const double swim_time = std::hypot(water, shore - x) / swim_speed;
        return run_time + swim_time;
    };
    const double best_x = ternary_search(compute_time, 0, shore);

    std::cout << std::fixed << std::setprecision(2);
    std::cout << best_x << ' ' << compute_time(best_x) << '\n';
}
