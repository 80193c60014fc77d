// Zasada włączeń i wyłączeń: zlicza wielokrotności podanych dzielników.
// Wejście: n i k, a potem k dodatnich dzielników.
// Wyjście: ile liczb od 1 do n dzieli się przez co najmniej jeden z nich.
#include <cstddef>
#include <iostream>
#include <numeric>
#include <vector>

// Zlicza wielokrotności lcm podzielne przez któryś z dzielników
// o indeksach od start wzwyż.
long long count_by_inclusion_exclusion(long long n,
                                       const std::vector<long long>& divisors,
                                       std::size_t start = 0,
                                       long long lcm = 1) {
    long long total = 0;
    for (std::size_t i = start; i < divisors.size(); i++) {
        const long long factor = divisors[i] / std::gcd(lcm, divisors[i]);
        // Porównanie przed mnożeniem chroni NWW przed przepełnieniem.
        if (factor <= n / lcm) {
            const long long next_lcm = lcm * factor;
            total += n / next_lcm;
            total -= count_by_inclusion_exclusion(n, divisors, i + 1, next_lcm);
        }
    }
    return total;
}

int main() {
    long long n = 0;
    std::size_t k = 0;
    std::cin >> n >> k;
    std::vector<long long> divisors(k);
    for (long long& divisor : divisors) {
        std::cin >> divisor;
    }
    std::cout << count_by_inclusion_exclusion(n, divisors) << '\n';
}
