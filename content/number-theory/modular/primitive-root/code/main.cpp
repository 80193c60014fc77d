// Pierwiastek pierwotny: znajduje najmniejszy generator modulo p.
// Wejście: liczba zapytań, a potem liczby pierwsze p.
// Wyjście: dla każdego p najmniejszy pierwiastek pierwotny.
#include <algorithm>
#include <iostream>
#include <vector>

// Zwraca dzielniki pierwsze bez powtórzeń.
std::vector<long long> find_prime_factors(long long value) {
    std::vector<long long> factors;
    for (long long divisor = 2; divisor * divisor <= value; ++divisor) {
        if (value % divisor == 0) {
            factors.push_back(divisor);
            while (value % divisor == 0) {
                value /= divisor;
            }
        }
    }
    if (value > 1) {
        factors.push_back(value);
    }
    return factors;
}

// Kwadrat modułu musi mieścić się w typie long long.
long long compute_power(long long base, long long exponent, long long modulus) {
    long long result = 1;
    for (; exponent > 0; exponent /= 2) {
        if (exponent % 2 == 1) {
            result = result * base % modulus;
        }
        base = base * base % modulus;
    }
    return result;
}

bool is_primitive_root(long long g, long long p,
                       const std::vector<long long>& factors) {
    // Każdy rząd mniejszy od p - 1 dzieli któryś z badanych wykładników.
    return std::none_of(factors.begin(), factors.end(), [g, p](long long q) {
        return compute_power(g, (p - 1) / q, p) == 1;
    });
}

long long primitive_root(long long p) {
    const auto factors = find_prime_factors(p - 1);
    // Jedynka przechodzi test tylko dla p = 2.
    long long g = 1;
    while (!is_primitive_root(g, p, factors)) {
        ++g;
    }
    return g;
}

int main() {
    int query_count = 0;
    std::cin >> query_count;
    for (int i = 0; i < query_count; ++i) {
        long long p = 0;
        std::cin >> p;
        std::cout << primitive_root(p) << '\n';
    }
}
