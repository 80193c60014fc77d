// Test Millera-Rabina: rozstrzyga, czy liczba jest pierwsza.
// Wejście: q, a potem q liczb od 1 do 10^18.
// Wyjście: dla każdej liczby TAK (pierwsza) albo NIE.
#include <algorithm>
#include <array>
#include <iostream>

// Te podstawy wykrywają każdą liczbę złożoną do 10^18.
constexpr std::array BASES = {2, 3, 5, 7, 11, 13, 17, 19, 23};

// Mnoży a przez kolejne cyfry ósemkowe b. Wyniki pośrednie są mniejsze
// od 8 * n, więc dla n do 10^18 nie ma przepełnienia.
long long multiply_mod(long long a, long long b, long long n) {
    long long product = 0;
    for (; b > 0; b /= 8) {
        product = (product + a * (b % 8)) % n;
        a = a * 8 % n;
    }
    return product;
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

bool is_witness(long long a, long long n) {
    // Zapisujemy n - 1 jako 2^s * d, gdzie d jest nieparzyste.
    long long d = n - 1;
    int s = 0;
    while (d % 2 == 0) {
        d /= 2;
        ++s;
    }
    long long x = power_mod(a, d, n);
    if (x == 1) {
        return false;
    }
    // Dla liczby pierwszej kolejne kwadraty dochodzą do 1 przez n - 1.
    for (int i = 0; i < s; ++i) {
        if (x == n - 1) {
            return false;
        }
        x = multiply_mod(x, x, n);
    }
    return true;
}

bool miller_rabin(long long n) {
    if (n < 2) {
        return false;
    }
    for (const int a : BASES) {
        if (n % a == 0) {
            return n == a;
        }
    }
    return std::none_of(BASES.begin(), BASES.end(),
                        [n](int a) { return is_witness(a, n); });
}

int main() {
    std::ios::sync_with_stdio(false);
    std::cin.tie(nullptr);
    int query_count = 0;
    std::cin >> query_count;
    for (int i = 0; i < query_count; ++i) {
        long long n = 0;
        std::cin >> n;
        std::cout << (miller_rabin(n) ? "TAK" : "NIE") << '\n';
    }
}
