// Rozkład na czynniki pierwsze metodą dzielenia próbnego.
// Wejście: liczba całkowita n, co najmniej 2.
// Wyjście: czynniki pierwsze n, niemalejąco, w jednym wierszu.
#include <iostream>
#include <vector>

std::vector<long long> find_prime_factors(long long n) {
    std::vector<long long> factors;
    long long divisor = 2;
    // Liczba n nie ma dzielników od 2 do divisor - 1, więc znaleziony
    // dzielnik jest zawsze pierwszy.
    while (divisor * divisor <= n) {
        if (n % divisor == 0) {
            factors.push_back(divisor);
            n /= divisor;
        } else {
            ++divisor;
        }
    }
    // Została liczba pierwsza, chyba że funkcję wywołano dla n = 1.
    if (n > 1) {
        factors.push_back(n);
    }
    return factors;
}

int main() {
    long long n = 0;
    std::cin >> n;
    const char* separator = "";
    for (const long long factor : find_prime_factors(n)) {
        std::cout << separator << factor;
        separator = " ";
    }
    std::cout << '\n';
}
