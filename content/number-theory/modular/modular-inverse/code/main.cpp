// Odwrotność modulo: znajduje takie x, że a * x przystaje do 1 modulo m.
// Wejście: liczba zapytań, a potem pary liczb a i m.
// Wyjście: dla każdej pary odwrotność od 0 do m - 1 albo BRAK.
#include <iostream>
#include <optional>
#include <utility>

std::optional<long long> modular_inverse(long long a, long long m) {
    long long r = m;
    long long s = (a % m + m) % m;
    long long x = 0;
    long long y = 1;
    // Modulo m iloczyn a * x przystaje do r, natomiast a * y do s.
    while (s != 0) {
        const long long quotient = r / s;
        r = std::exchange(s, r - quotient * s);
        x = std::exchange(y, x - quotient * y);
    }
    // W r został NWD liczb a i m.
    if (r != 1) {
        return std::nullopt;
    }
    return x < 0 ? x + m : x;
}

int main() {
    int query_count = 0;
    std::cin >> query_count;
    for (int i = 0; i < query_count; ++i) {
        long long a = 0;
        long long m = 1;
        std::cin >> a >> m;
        if (const auto inverse = modular_inverse(a, m)) {
            std::cout << *inverse << '\n';
        } else {
            std::cout << "BRAK\n";
        }
    }
}
