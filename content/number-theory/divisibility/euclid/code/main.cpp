// Algorytm Euklidesa: oblicza największy wspólny dzielnik.
// Wejście: dwie liczby całkowite a i b.
// Wyjście: NWD(a, b) z wersji iteracyjnej, a pod nim z rekurencyjnej.
#include <cstdlib>
#include <iostream>

long long euclid_gcd(long long a, long long b) {
    // Przejście od pary (a, b) do (b, a mod b) nie zmienia NWD.
    while (b != 0) {
        const long long remainder = a % b;
        a = b;
        b = remainder;
    }
    // Dla ujemnych danych w a może zostać NWD ze znakiem minus.
    return std::abs(a);
}

long long euclid_gcd_recursive(long long a, long long b) {
    if (b == 0) {
        return std::abs(a);
    }
    return euclid_gcd_recursive(b, a % b);
}

int main() {
    long long a = 0;
    long long b = 0;
    std::cin >> a >> b;
    std::cout << euclid_gcd(a, b) << '\n';
    std::cout << euclid_gcd_recursive(a, b) << '\n';
}
