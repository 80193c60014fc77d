// Test pierwszości: szuka dzielnika nie większego od pierwiastka z liczby.
// Wejście: q, a potem q liczb całkowitych.
// Wyjście: dla każdej liczby wiersz TAK (pierwsza) albo NIE.
#include <iostream>

bool is_prime(long long n) {
    if (n < 2) {
        return false;
    }
    if (n % 2 == 0) {
        return n == 2;
    }
    // Liczba nieparzysta ma tylko nieparzyste dzielniki.
    // Iloraz w warunku zastępuje kwadrat, który grozi przepełnieniem.
    for (long long divisor = 3; divisor <= n / divisor; divisor += 2) {
        if (n % divisor == 0) {
            return false;
        }
    }
    return true;
}

int main() {
    int query_count = 0;
    std::cin >> query_count;
    for (int i = 0; i < query_count; ++i) {
        long long n = 0;
        std::cin >> n;
        std::cout << (is_prime(n) ? "TAK" : "NIE") << '\n';
    }
}
