// Liniowy generator kongruencyjny: wytwarza liczby pseudolosowe.
// Wejście: n, a potem mnożnik, przyrost, moduł (do 2^32) i ziarno.
// Wyjście: n kolejnych wyrazów ciągu w jednym wierszu.
#include <cstdint>
#include <iostream>

class LinearCongruential {
public:
    LinearCongruential(std::uint64_t multiplier, std::uint64_t increment,
                       std::uint64_t modulus, std::uint64_t seed)
        : multiplier_(multiplier), increment_(increment), modulus_(modulus),
          state_(seed) {}

    std::uint64_t generate_value() {
        // Iloczyn może przekroczyć 2^63, dlatego typ jest bez znaku.
        state_ = (multiplier_ * state_ + increment_) % modulus_;
        return state_;
    }

private:
    std::uint64_t multiplier_;
    std::uint64_t increment_;
    std::uint64_t modulus_;
    std::uint64_t state_;
};

int main() {
    int count = 0;
    std::uint64_t multiplier = 0;
    std::uint64_t increment = 0;
    std::uint64_t modulus = 1;
    std::uint64_t seed = 0;
    std::cin >> count >> multiplier >> increment >> modulus >> seed;

    LinearCongruential generator(multiplier, increment, modulus, seed);
    for (int i = 0; i < count; i++) {
        std::cout << (i > 0 ? " " : "") << generator.generate_value();
    }
    std::cout << '\n';
}
