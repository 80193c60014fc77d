// Test Fermata: szuka losowej podstawy, która dowodzi złożoności liczby.
// Wejście: q, a potem q liczb od 1 do 10^18.
// Wyjście: dla każdej liczby TAK (prawdopodobnie pierwsza) albo NIE.
#include <cstdint>
#include <iostream>
#include <random>

using std::uint64_t;

constexpr int TRIAL_COUNT = 20;
constexpr unsigned SEED = 12345;

// Iloczyn a * b może nie zmieścić się w 64 bitach. Mnożymy więc a przez
// kolejne cyfry ósemkowe b: wyniki pośrednie są mniejsze od 8 * n.
uint64_t multiply_mod(uint64_t a, uint64_t b, uint64_t n) {
    uint64_t product = 0;
    for (; b > 0; b /= 8) {
        product = (product + a * (b % 8)) % n;
        a = a * 8 % n;
    }
    return product;
}

uint64_t power_mod(uint64_t base, uint64_t exponent, uint64_t n) {
    uint64_t power = 1;
    for (; exponent > 0; exponent /= 2) {
        if (exponent % 2 == 1) {
            power = multiply_mod(power, base, n);
        }
        base = multiply_mod(base, base, n);
    }
    return power;
}

// Liczba Carmichaela może przejść wszystkie próby, choć jest złożona.
bool fermat_test(uint64_t n, int trial_count, unsigned seed) {
    if (n < 4) {
        return n > 1;
    }
    std::minstd_rand generator(seed);
    for (int trial = 0; trial < trial_count; ++trial) {
        // Generator MINSTD wybiera podstawę od 2 do n - 2.
        const uint64_t base = 2 + generator() % (n - 3);
        if (power_mod(base, n - 1, n) != 1) {
            return false;
        }
    }
    return true;
}

int main() {
    int query_count = 0;
    std::cin >> query_count;
    for (int i = 0; i < query_count; ++i) {
        uint64_t n = 0;
        std::cin >> n;
        std::cout << (fermat_test(n, TRIAL_COUNT, SEED) ? "TAK\n" : "NIE\n");
    }
}
