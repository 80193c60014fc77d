// Dzielniki liczby: znajduje je parami, próbując tylko do pierwiastka.
// Wejście: liczba całkowita n od 1 do 10^12.
// Wyjście: dzielniki rosnąco, a pod nimi ich liczba i suma.
#include <cstddef>
#include <iostream>
#include <numeric>
#include <vector>

std::vector<long long> find_divisors(long long n) {
    std::vector<long long> divisors;
    std::vector<long long> cofactors;
    for (long long d = 1; d * d <= n; d++) {
        if (n % d == 0) {
            divisors.push_back(d);
            // Pierwiastek tworzy parę sam ze sobą, więc bierzemy go raz.
            if (d * d != n) {
                cofactors.push_back(n / d);
            }
        }
    }
    // Duże dzielniki pojawiały się malejąco.
    divisors.insert(divisors.end(), cofactors.rbegin(), cofactors.rend());
    return divisors;
}

int main() {
    long long n = 0;
    std::cin >> n;
    const std::vector<long long> divisors = find_divisors(n);
    for (std::size_t i = 0; i < divisors.size(); i++) {
        std::cout << (i > 0 ? " " : "") << divisors[i];
    }
    const auto sum = std::accumulate(divisors.begin(), divisors.end(), 0LL);
    std::cout << '\n' << divisors.size() << ' ' << sum << '\n';
}
