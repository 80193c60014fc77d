// Sito segmentowe: wyznacza liczby pierwsze z przedziału od a do b.
// Wejście: liczby całkowite a i b, gdzie 0 <= a <= b.
// Wyjście: ile jest liczb pierwszych, a w drugim wierszu ich lista.
#include <algorithm>
#include <cmath>
#include <iostream>
#include <vector>

using PrimeList = std::vector<long long>;

constexpr int MIN_SEGMENT_SIZE = 32768;

PrimeList find_base_primes(int limit) {
    PrimeList primes;
    std::vector<bool> is_prime(limit + 1, true);
    for (long long p = 2; p <= limit; ++p) {
        if (is_prime[p]) {
            primes.push_back(p);
            for (long long multiple = p * p; multiple <= limit; multiple += p) {
                is_prime[multiple] = false;
            }
        }
    }
    return primes;
}

// Dopisuje do listy primes liczby pierwsze od left do right.
void sieve_segment(long long left, long long right,
                   const PrimeList& base_primes, PrimeList& primes) {
    std::vector<bool> is_prime(right - left + 1, true);
    for (const long long p : base_primes) {
        // Pierwsza wielokrotność p od left wzwyż, ale nie mniejsza od p * p.
        const long long start = std::max(p * p, (left + p - 1) / p * p);
        for (long long multiple = start; multiple <= right; multiple += p) {
            is_prime[multiple - left] = false;
        }
    }
    for (long long x = left; x <= right; ++x) {
        if (is_prime[x - left]) {
            primes.push_back(x);
        }
    }
}

PrimeList segmented_sieve(long long a, long long b) {
    const int limit = static_cast<int>(std::sqrt(b));
    const PrimeList base_primes = find_base_primes(limit);
    const int segment_size = std::max(limit, MIN_SEGMENT_SIZE);
    PrimeList primes;
    // Zera i jedynki nic by nie wykreśliło, więc je pomijamy.
    for (long long left = std::max(a, 2LL); left <= b; left += segment_size) {
        const long long right = std::min(left + segment_size - 1, b);
        sieve_segment(left, right, base_primes, primes);
    }
    return primes;
}

int main() {
    long long a = 0;
    long long b = 0;
    std::cin >> a >> b;
    const PrimeList primes = segmented_sieve(a, b);
    std::cout << primes.size() << '\n';
    const char* separator = "";
    for (const long long prime : primes) {
        std::cout << separator << prime;
        separator = " ";
    }
    std::cout << '\n';
}
