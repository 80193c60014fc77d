// Chińskie twierdzenie o resztach: rozwiązuje układ kongruencji.
// Wejście: n, a potem n par: reszta i moduł.
// Wyjście: najmniejsze nieujemne rozwiązanie i okres albo BRAK.
#include <cstddef>
#include <iostream>
#include <optional>
#include <utility>
#include <vector>

struct Congruence {
    long long remainder;
    long long modulus;
};

long long reduce_modulo(long long value, long long modulus) {
    return (value % modulus + modulus) % modulus;
}

// Zwraca NWD(a, b) i takie u, że u * a przystaje do NWD modulo b.
std::pair<long long, long long> compute_extended_gcd(long long a, long long b) {
    long long u = 1;
    long long next_u = 0;
    while (b != 0) {
        u = std::exchange(next_u, u - a / b * next_u);
        a = std::exchange(b, a % b);
    }
    return {a, u};
}

std::optional<Congruence>
chinese_remainder(const std::vector<Congruence>& congruences) {
    long long x = 0;
    long long period = 1;
    // Rozwiązania dotychczasowych kongruencji to liczby x + k * period.
    for (const auto& [remainder, modulus] : congruences) {
        const auto [gcd, u] = compute_extended_gcd(period, modulus);
        const long long difference = reduce_modulo(remainder - x, modulus);
        if (difference % gcd != 0) {
            return std::nullopt;
        }
        const long long factor = modulus / gcd;
        // Reszta wzięta przed mnożeniem przez okres zapobiega przepełnieniu.
        const long long k = reduce_modulo(difference / gcd * u, factor);
        x += k * period;
        period *= factor;
    }
    return Congruence{x, period};
}

int main() {
    std::size_t count = 0;
    std::cin >> count;
    std::vector<Congruence> congruences(count);
    for (auto& [remainder, modulus] : congruences) {
        std::cin >> remainder >> modulus;
    }

    if (const auto solution = chinese_remainder(congruences)) {
        std::cout << solution->remainder << ' ' << solution->modulus << '\n';
    } else {
        std::cout << "BRAK\n";
    }
}
