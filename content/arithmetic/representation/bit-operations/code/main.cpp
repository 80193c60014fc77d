// Operacje bitowe: odczyt i zmiana bitu oraz zliczanie jedynek.
// Wejście: q, a potem q par: 32-bitowa liczba x i numer bitu k (0–30).
// Wyjście: bit; x po jego ustawieniu, wyzerowaniu, odwróceniu; liczba jedynek.
#include <cstdint>
#include <iostream>

constexpr bool get_bit(std::int32_t x, int k) {
    return (x & (1 << k)) != 0;
}

constexpr std::int32_t set_bit(std::int32_t x, int k) {
    return x | (1 << k);
}

constexpr std::int32_t clear_bit(std::int32_t x, int k) {
    return x & ~(1 << k);
}

constexpr std::int32_t toggle_bit(std::int32_t x, int k) {
    return x ^ (1 << k);
}

constexpr int count_ones(std::int32_t x) {
    // W typie ze znakiem odjęcie 1 od -2^31 byłoby przepełnieniem.
    auto bits = static_cast<std::uint32_t>(x);
    int count = 0;
    while (bits != 0) {
        // Usuwamy najmłodszą jedynkę.
        bits &= bits - 1;
        ++count;
    }
    return count;
}

int main() {
    int query_count = 0;
    std::cin >> query_count;
    for (int i = 0; i < query_count; ++i) {
        std::int32_t x = 0;
        int k = 0;
        std::cin >> x >> k;
        std::cout << get_bit(x, k) << ' ' << set_bit(x, k) << ' '
                  << clear_bit(x, k) << ' ' << toggle_bit(x, k) << ' '
                  << count_ones(x) << '\n';
    }
}
