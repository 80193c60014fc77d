// Mersenne Twister (MT19937): wytwarza 32-bitowe liczby pseudolosowe.
// Wejście: n, liczba wyników do pominięcia i ziarno.
// Wyjście: n następnych wyników w jednym wierszu.
#include <array>
#include <cstdint>
#include <iostream>

class MersenneTwister {
public:
    using Word = std::uint32_t;

    explicit MersenneTwister(Word seed) {
        state_[0] = seed;
        for (int i = 1; i < state_size; i++) {
            const Word previous = state_[i - 1];
            // Typ bez znaku sam obcina wynik do 32 bitów.
            state_[i] = 1812433253u * (previous ^ (previous >> 30)) + i;
        }
    }

    Word generate_value() {
        if (index_ == state_size) {
            twist_state();
            index_ = 0;
        }
        Word value = state_[index_++];
        value ^= value >> 11;
        value ^= (value << 7) & 0x9D2C5680u;
        value ^= (value << 15) & 0xEFC60000u;
        return value ^ (value >> 18);
    }

private:
    static constexpr int state_size = 624;
    static constexpr int middle_offset = 397;

    // Działa w miejscu: dalsze słowa korzystają z już odświeżonych.
    void twist_state() {
        for (int i = 0; i < state_size; i++) {
            const Word upper = state_[i] & 0x80000000u;
            const Word lower = state_[(i + 1) % state_size] & 0x7FFFFFFFu;
            const Word combined = upper | lower;
            const Word middle = state_[(i + middle_offset) % state_size];
            state_[i] = middle ^ (combined >> 1);
            if (combined & 1) {
                state_[i] ^= 0x9908B0DFu;
            }
        }
    }

    std::array<Word, state_size> state_{};
    // Pierwsze losowanie zacznie od odświeżenia stanu.
    int index_ = state_size;
};

int main() {
    int count = 0;
    int skip_count = 0;
    MersenneTwister::Word seed = 0;
    std::cin >> count >> skip_count >> seed;

    MersenneTwister generator(seed);
    for (int i = 0; i < skip_count; i++) {
        generator.generate_value();
    }
    for (int i = 0; i < count; i++) {
        std::cout << (i > 0 ? " " : "") << generator.generate_value();
    }
    std::cout << '\n';
}
