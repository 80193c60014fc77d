// Algorytm rho Pollarda: rozkłada duże liczby na czynniki pierwsze.
// Wejście: q, a potem q liczb od 2 do 10^18.
// Wyjście: dla każdej liczby wiersz z jej czynnikami, niemalejąco.
#include <array>
#include <iostream>
#include <numeric>
#include <set>

// Z tymi podstawami test Millera-Rabina nie myli się do 10^18.
constexpr std::array BASES = {2, 3, 5, 7, 11, 13, 17, 19, 23};

// Mnoży a przez kolejne cyfry ósemkowe b, aby uniknąć przepełnienia.
long long multiply_mod(long long a, long long b, long long n) {
    long long product = 0;
    for (; b > 0; b /= 8) {
        product = (product + a * (b % 8)) % n;
        a = a * 8 % n;
    }
    return product;
}

long long get_next_term(long long x, long long c, long long n) {
    return (multiply_mod(x, x, n) + c) % n;
}

// Zwraca dzielnik liczby złożonej n różny od 1 i od n.
long long pollard_rho(long long n) {
    if (n % 2 == 0) {
        return 2;
    }
    for (long long c = 1;; ++c) {
        long long x = 2;
        long long y = 2;
        long long divisor = 1;
        while (divisor == 1) {
            x = get_next_term(x, c, n);
            y = get_next_term(get_next_term(y, c, n), c, n);
            divisor = std::gcd(x - y, n);
        }
        // Wynik n oznacza, że x = y. Próbujemy wtedy z następnym c.
        if (divisor < n) {
            return divisor;
        }
    }
}

long long power_mod(long long base, long long exponent, long long n) {
    long long power = 1;
    for (; exponent > 0; exponent /= 2) {
        if (exponent % 2 == 1) {
            power = multiply_mod(power, base, n);
        }
        base = multiply_mod(base, base, n);
    }
    return power;
}

// Próba Millera-Rabina: czy podstawa a dowodzi złożoności n?
bool is_witness(long long a, long long n) {
    long long exponent = n - 1;
    while (exponent % 2 == 0) {
        exponent /= 2;
    }
    long long power = power_mod(a, exponent, n);
    if (power == 1) {
        return false;
    }
    for (; exponent < n - 1; exponent *= 2) {
        if (power == n - 1) {
            return false;
        }
        power = multiply_mod(power, power, n);
    }
    return true;
}

// Zakłada, że n > 1.
bool is_prime(long long n) {
    for (const int a : BASES) {
        if (n % a == 0) {
            return n == a;
        }
        if (is_witness(a, n)) {
            return false;
        }
    }
    return true;
}

std::multiset<long long> find_prime_factors(long long n) {
    if (n == 1) {
        return {};
    }
    if (is_prime(n)) {
        return {n};
    }
    const long long divisor = pollard_rho(n);
    auto factors = find_prime_factors(divisor);
    factors.merge(find_prime_factors(n / divisor));
    return factors;
}

int main() {
    int query_count = 0;
    std::cin >> query_count;
    for (int query = 0; query < query_count; ++query) {
        long long n = 0;
        std::cin >> n;
        const char* separator = "";
        for (const long long factor : find_prime_factors(n)) {
            std::cout << separator << factor;
            separator = " ";
        }
        std::cout << '\n';
    }
}
