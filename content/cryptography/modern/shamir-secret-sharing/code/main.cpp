// Dzielenie sekretu Shamira: podział i odtwarzanie, tylko do nauki.
// Wejście: p, n, k, współczynniki, liczba zebranych udziałów i pary x, y.
// Wyjście: wartości n udziałów, a w drugim wierszu odtworzony sekret.
#include <cstddef>
#include <iostream>
#include <vector>

struct Share {
    long long x;
    long long y;
};

// Pierwszy współczynnik to sekret, a pozostałe muszą być losowe.
std::vector<Share> split_secret(const std::vector<long long>& coefficients,
                                int n, long long p) {
    std::vector<Share> shares;
    // Numery zaczynają się od 1, bo wartość w zerze jest sekretem.
    for (int x = 1; x <= n; ++x) {
        long long y = 0;
        for (auto it = coefficients.rbegin(); it != coefficients.rend(); ++it) {
            y = (y * x + *it) % p;
        }
        shares.push_back({x, y});
    }
    return shares;
}

// Z małego twierdzenia Fermata odwrotność to potęga o wykładniku p - 2.
long long compute_inverse(long long value, long long p) {
    long long result = 1;
    for (long long exponent = p - 2; exponent > 0; exponent /= 2) {
        if (exponent % 2 == 1) {
            result = result * value % p;
        }
        value = value * value % p;
    }
    return result;
}

// Interpolacja Lagrange'a w zerze. Numery udziałów muszą być różne.
long long recover_secret(const std::vector<Share>& shares, long long p) {
    long long secret = 0;
    for (const auto& [x, y] : shares) {
        long long numerator = 1;
        long long denominator = 1;
        for (const Share& other : shares) {
            if (other.x != x) {
                // Dodanie p chroni przed ujemną resztą.
                const long long difference = (other.x - x + p) % p;
                numerator = numerator * other.x % p;
                denominator = denominator * difference % p;
            }
        }
        const auto weight = numerator * compute_inverse(denominator, p) % p;
        secret = (secret + weight * y) % p;
    }
    return secret;
}

int main() {
    long long p = 0;
    int n = 0;
    std::size_t k = 0;
    std::cin >> p >> n >> k;
    std::vector<long long> coefficients(k);
    for (long long& coefficient : coefficients) {
        std::cin >> coefficient;
    }
    std::size_t count = 0;
    std::cin >> count;
    std::vector<Share> collected(count);
    for (auto& [x, y] : collected) {
        std::cin >> x >> y;
    }

    for (const auto& [x, y] : split_secret(coefficients, n, p)) {
        std::cout << y << (x < n ? ' ' : '\n');
    }
    std::cout << recover_secret(collected, p) << '\n';
}
