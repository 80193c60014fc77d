// Sumowanie Kahana: dodaje liczby, odzyskując błędy zaokrągleń.
// Wejście: n, a potem n liczb rzeczywistych.
// Wyjście: zwykła suma, a pod nią suma Kahana.
#include <cstddef>
#include <iomanip>
#include <iostream>
#include <numeric>
#include <vector>

// Nie kompiluj z opcją `-ffast-math`: pozwala ona usunąć poprawkę.
double compute_kahan_sum(const std::vector<double>& values) {
    double sum = 0.0;
    double compensation = 0.0;
    for (const double value : values) {
        const double term = value + compensation;
        const double next_sum = sum + term;
        // W nawiasie jest to, o ile suma naprawdę urosła.
        compensation = term - (next_sum - sum);
        sum = next_sum;
    }
    return sum;
}

double compute_naive_sum(const std::vector<double>& values) {
    return std::accumulate(values.begin(), values.end(), 0.0);
}

int main() {
    std::size_t count = 0;
    std::cin >> count;
    std::vector<double> values(count);
    for (double& value : values) {
        std::cin >> value;
    }
    std::cout << std::fixed << std::setprecision(6);
    std::cout << compute_naive_sum(values) << '\n';
    std::cout << compute_kahan_sum(values) << '\n';
}
