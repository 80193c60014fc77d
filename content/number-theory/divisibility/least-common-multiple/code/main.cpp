// Najmniejsza wspólna wielokrotność: oblicza NWW za pomocą NWD.
// Wejście: n, a potem n liczb całkowitych.
// Wyjście: NWW wszystkich liczb.
#include <cstdlib>
#include <iostream>
#include <numeric>
#include <vector>

long long compute_lcm(long long a, long long b) {
    if (a == 0 || b == 0) {
        return 0;
    }
    // Najpierw dzielimy, bo iloczyn a * b mógłby przepełnić typ.
    return std::abs(a / std::gcd(a, b) * b);
}

long long compute_lcm_of_all(const std::vector<long long>& values) {
    long long result = 1;
    for (const long long value : values) {
        result = compute_lcm(result, value);
    }
    return result;
}

int main() {
    std::size_t count = 0;
    std::cin >> count;
    std::vector<long long> values(count);
    for (long long& value : values) {
        std::cin >> value;
    }
    std::cout << compute_lcm_of_all(values) << '\n';
}
