// Sito liniowe: wyznacza liczby pierwsze i najmniejsze dzielniki pierwsze.
// Wejście: n i q, a potem q liczb od 2 do n.
// Wyjście: wiersz liczb pierwszych do n i po wierszu czynników każdej liczby.
#include <iostream>
#include <vector>

struct Sieve {
    std::vector<int> primes;
    std::vector<int> smallest_factors;
};

Sieve linear_sieve(int n) {
    Sieve sieve;
    sieve.smallest_factors.assign(n + 1, 0);
    for (int i = 2; i <= n; ++i) {
        if (sieve.smallest_factors[i] == 0) {
            sieve.smallest_factors[i] = i;
            sieve.primes.push_back(i);
        }
        for (const int p : sieve.primes) {
            // Tworzymy tylko iloczyny, których najmniejszym czynnikiem jest p.
            if (p > sieve.smallest_factors[i] || p * i > n) {
                break;
            }
            sieve.smallest_factors[p * i] = p;
        }
    }
    return sieve;
}

std::vector<int> find_factors(int value, const Sieve& sieve) {
    std::vector<int> factors;
    while (value > 1) {
        factors.push_back(sieve.smallest_factors[value]);
        value /= factors.back();
    }
    return factors;
}

void print_values(const std::vector<int>& values) {
    const char* separator = "";
    for (const int value : values) {
        std::cout << separator << value;
        separator = " ";
    }
    std::cout << '\n';
}

int main() {
    int n = 0;
    int query_count = 0;
    std::cin >> n >> query_count;
    const Sieve sieve = linear_sieve(n);
    print_values(sieve.primes);
    for (int i = 0; i < query_count; ++i) {
        int value = 0;
        std::cin >> value;
        print_values(find_factors(value, sieve));
    }
}
