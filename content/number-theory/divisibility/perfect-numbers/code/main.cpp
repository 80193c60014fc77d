// Liczby doskonałe i zaprzyjaźnione: bada sumę dzielników właściwych.
// Wejście: liczba zapytań, a potem dodatnie liczby całkowite.
// Wyjście: dla każdej suma oraz TAK/NIE: czy doskonała, czy zaprzyjaźniona.
#include <iostream>

long long sum_proper_divisors(long long n) {
    if (n < 2) {
        return 0;
    }
    // Z pary (1, n) dzielnikiem właściwym jest tylko jedynka.
    long long total = 1;
    for (long long d = 2; d * d <= n; d++) {
        if (n % d == 0) {
            total += d;
            // Pierwiastek z n dodajemy tylko raz.
            if (d * d != n) {
                total += n / d;
            }
        }
    }
    return total;
}

bool is_perfect(long long n) {
    return sum_proper_divisors(n) == n;
}

bool is_amicable(long long n) {
    // Tylko m może być drugą liczbą w parze.
    const long long m = sum_proper_divisors(n);
    return m != n && sum_proper_divisors(m) == n;
}

int main() {
    int query_count = 0;
    std::cin >> query_count;
    for (int i = 0; i < query_count; i++) {
        long long n = 0;
        std::cin >> n;
        std::cout << sum_proper_divisors(n) << ' ';
        std::cout << (is_perfect(n) ? "TAK" : "NIE") << ' ';
        std::cout << (is_amicable(n) ? "TAK" : "NIE") << '\n';
    }
}
