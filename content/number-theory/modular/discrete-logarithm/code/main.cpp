// Logarytm dyskretny: szuka najmniejszego x, dla którego a^x mod m = b.
// Wejście: liczba zapytań, a potem trójki a, b, m, gdzie 0 <= a, b < m.
// Wyjście: dla każdej trójki wykładnik x albo BRAK.
#include <cmath>
#include <iostream>
#include <numeric>
#include <optional>
#include <unordered_map>

// Rozwiązuje start * a^x = b (mod m) dla względnie pierwszych a i m.
std::optional<long long> baby_step_giant_step(long long start, long long a,
                                              long long b, long long m) {
    if (start % m == b % m) {
        return 0;
    }
    const long long n = static_cast<long long>(std::sqrt(m)) + 1;
    std::unordered_map<long long, long long> baby_steps;
    baby_steps.reserve(n);
    long long multiplier = 1;
    for (long long j = 0; j < n; ++j) {
        // Większe j nadpisuje mniejsze, bo daje mniejszy wykładnik.
        baby_steps[b * multiplier % m] = j;
        multiplier = multiplier * a % m;
    }
    long long value = start;
    for (long long i = 1; i <= n; ++i) {
        value = value * multiplier % m;
        const auto match = baby_steps.find(value);
        if (match != baby_steps.end()) {
            return i * n - match->second;
        }
    }
    return std::nullopt;
}

std::optional<long long> discrete_logarithm(long long a, long long b,
                                            long long m) {
    long long power = 1 % m;
    long long offset = 0;
    long long coprime_part = m;
    // Usuwamy z modułu czynniki wspólne z a i sprawdzamy początkowe potęgi.
    while (std::gcd(a, coprime_part) > 1) {
        if (power == b) {
            return offset;
        }
        coprime_part /= std::gcd(a, coprime_part);
        power = power * a % m;
        ++offset;
    }
    // Usunięta część modułu dzieli każdą dalszą potęgę, więc musi dzielić b.
    if (b % (m / coprime_part) != 0) {
        return std::nullopt;
    }
    if (const auto exponent = baby_step_giant_step(power, a, b, coprime_part)) {
        return offset + *exponent;
    }
    return std::nullopt;
}

int main() {
    int query_count = 0;
    std::cin >> query_count;
    for (int i = 0; i < query_count; ++i) {
        long long a = 0;
        long long b = 0;
        long long m = 1;
        std::cin >> a >> b >> m;
        if (const auto exponent = discrete_logarithm(a, b, m)) {
            std::cout << *exponent << '\n';
        } else {
            std::cout << "BRAK\n";
        }
    }
}
