// Funkcja Eulera: zlicza liczby od 1 do n względnie pierwsze z n.
// Wejście: q i m, a potem q liczb.
// Wyjście: wartości dla tych liczb, a pod nimi wartości dla 1, ..., m.
#include <iostream>
#include <numeric>
#include <vector>

long long compute_totient(long long n) {
    long long totient = n;
    for (long long p = 2; p * p <= n; ++p) {
        if (n % p == 0) {
            // Czynnik p zmniejsza wynik raz, niezależnie od wykładnika.
            totient -= totient / p;
            while (n % p == 0) {
                n /= p;
            }
        }
    }
    // W n mógł zostać jeszcze jeden czynnik pierwszy.
    if (n > 1) {
        totient -= totient / n;
    }
    return totient;
}

std::vector<int> sieve_totients(int limit) {
    std::vector<int> totients(limit + 1);
    std::iota(totients.begin(), totients.end(), 0);
    for (int p = 2; p <= limit; ++p) {
        // Nietknięta komórka oznacza, że p jest liczbą pierwszą.
        if (totients[p] == p) {
            for (int multiple = p; multiple <= limit; multiple += p) {
                totients[multiple] -= totients[multiple] / p;
            }
        }
    }
    return totients;
}

int main() {
    int query_count = 0;
    int limit = 0;
    std::cin >> query_count >> limit;
    for (int i = 0; i < query_count; ++i) {
        long long n = 0;
        std::cin >> n;
        std::cout << (i > 0 ? " " : "") << compute_totient(n);
    }
    std::cout << '\n';

    const std::vector<int> totients = sieve_totients(limit);
    for (int i = 1; i <= limit; ++i) {
        std::cout << totients[i] << (i < limit ? ' ' : '\n');
    }
}
