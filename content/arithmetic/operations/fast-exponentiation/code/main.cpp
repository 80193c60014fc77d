// Szybkie potęgowanie: oblicza a^n przez podnoszenie do kwadratu.
// Wejście: q, a potem q par: podstawa a i nieujemny wykładnik n.
// Wyjście: dla każdej pary a^n z wersji iteracyjnej i z rekurencyjnej.
#include <iostream>

constexpr long long fast_power(long long base, long long exponent) {
    long long result = 1;
    // Iloczyn result * base^exponent jest stale równy szukanej potędze.
    while (exponent > 0) {
        if (exponent % 2 == 1) {
            result *= base;
        }
        exponent /= 2;
        // Zbędny ostatni kwadrat mógłby wywołać przepełnienie.
        if (exponent > 0) {
            base *= base;
        }
    }
    return result;
}

constexpr long long fast_power_recursive(long long base, long long exponent) {
    if (exponent == 0) {
        return 1;
    }
    const long long half = fast_power_recursive(base, exponent / 2);
    return exponent % 2 == 0 ? half * half : half * half * base;
}

int main() {
    int query_count = 0;
    std::cin >> query_count;
    for (int i = 0; i < query_count; ++i) {
        long long a = 0;
        long long n = 0;
        std::cin >> a >> n;
        std::cout << fast_power(a, n) << ' ';
        std::cout << fast_power_recursive(a, n) << '\n';
    }
}
