// Funkcja Möbiusa: pojedyncze wartości, sito i pary względnie pierwsze.
// Wejście: q i m, a potem q liczb.
// Wyjście: wartości dla tych liczb, wartości dla 1, ..., m i liczba par.
#include <iostream>
#include <vector>

int compute_mobius(long long n) {
    int sign = 1;
    for (long long p = 2; p * p <= n; ++p) {
        if (n % p == 0) {
            n /= p;
            if (n % p == 0) {
                return 0;
            }
            sign = -sign;
        }
    }
    // Czynnik pierwszy, który został w n, też zmienia znak.
    return n > 1 ? -sign : sign;
}

std::vector<int> sieve_mobius(int limit) {
    std::vector<int> mobius(limit + 1, 0);
    mobius[1] = 1;
    // Wartości dla dzielników liczby większej od 1 sumują się do zera.
    for (int d = 1; d <= limit / 2; ++d) {
        for (int multiple = 2 * d; multiple <= limit; multiple += d) {
            mobius[multiple] -= mobius[d];
        }
    }
    return mobius;
}

long long count_coprime_pairs(const std::vector<int>& mobius, int limit) {
    long long pair_count = 0;
    for (int d = 1; d <= limit; ++d) {
        // Każda para wielokrotności d wnosi do sumy mobius[d].
        const long long multiple_count = limit / d;
        pair_count += mobius[d] * multiple_count * multiple_count;
    }
    return pair_count;
}

int main() {
    int query_count = 0;
    int limit = 0;
    std::cin >> query_count >> limit;
    for (int i = 0; i < query_count; ++i) {
        long long n = 0;
        std::cin >> n;
        std::cout << (i > 0 ? " " : "") << compute_mobius(n);
    }
    std::cout << '\n';

    const std::vector<int> mobius = sieve_mobius(limit);
    for (int i = 1; i <= limit; ++i) {
        std::cout << mobius[i] << (i < limit ? ' ' : '\n');
    }
    std::cout << count_coprime_pairs(mobius, limit) << '\n';
}
