// Sito Eratostenesa: wyznacza wszystkie liczby pierwsze od 2 do n.
// Wejście: nieujemna liczba całkowita n.
// Wyjście: ile jest liczb pierwszych, a w drugim wierszu ich lista.
#include <iostream>
#include <vector>

std::vector<int> sieve_of_eratosthenes(int n) {
    // Komórek o indeksach 0 i 1 nie odczytujemy.
    std::vector<bool> is_prime(n + 1, true);
    for (int p = 2; p * p <= n; ++p) {
        if (is_prime[p]) {
            // Wielokrotności poniżej p * p są już wykreślone.
            for (int multiple = p * p; multiple <= n; multiple += p) {
                is_prime[multiple] = false;
            }
        }
    }

    std::vector<int> primes;
    for (int i = 2; i <= n; ++i) {
        if (is_prime[i]) {
            primes.push_back(i);
        }
    }
    return primes;
}

int main() {
    int n = 0;
    std::cin >> n;
    const std::vector<int> primes = sieve_of_eratosthenes(n);
    std::cout << primes.size() << '\n';
    const char* separator = "";
    for (const int prime : primes) {
        std::cout << separator << prime;
        separator = " ";
    }
    std::cout << '\n';
}
