// SHA-256: oblicza 256-bitowy skrót wiadomości. Kod służy do nauki.
// Wejście: jeden wiersz, traktowany jako bajty UTF-8.
// Wyjście: skrót zapisany 64 cyframi szesnastkowymi.
#include <algorithm>
#include <array>
#include <cmath>
#include <cstddef>
#include <cstdint>
#include <iomanip>
#include <iostream>
#include <string>
#include <vector>

constexpr std::size_t block_size = 64;
constexpr std::size_t round_count = 64;

using Bytes = std::vector<std::uint8_t>;
using Word = std::uint32_t;
using State = std::array<Word, 8>;
using RoundWords = std::array<Word, round_count>;

std::vector<int> find_primes(std::size_t count) {
    std::vector<int> primes;
    for (int candidate = 2; primes.size() < count; candidate++) {
        auto is_divisor = [&](int prime) { return candidate % prime == 0; };
        if (std::none_of(primes.begin(), primes.end(), is_divisor)) {
            primes.push_back(candidate);
        }
    }
    return primes;
}

// Zwraca pierwsze 32 bity po przecinku.
Word extract_fraction(double root) {
    return static_cast<Word>(std::ldexp(root - std::floor(root), 32));
}

Word rotate_right(Word word, int shift) {
    return (word >> shift) | (word << (32 - shift));
}

Bytes pad_message(Bytes message) {
    const std::uint64_t bit_count = std::uint64_t{8} * message.size();
    message.push_back(0x80);
    // Ostatnie 8 bajtów bloku zostawiamy na długość.
    while (message.size() % block_size != block_size - 8) {
        message.push_back(0);
    }
    for (int shift = 56; shift >= 0; shift -= 8) {
        message.push_back(static_cast<std::uint8_t>(bit_count >> shift));
    }
    return message;
}

RoundWords expand_block(const Bytes& padded, std::size_t offset) {
    // Słowa składamy od najstarszego bajtu.
    RoundWords w{};
    for (std::size_t i = 0; i < block_size; i++) {
        w[i / 4] = (w[i / 4] << 8) | padded[offset + i];
    }
    for (std::size_t i = 16; i < round_count; i++) {
        const Word x = w[i - 15];
        const Word y = w[i - 2];
        const Word s0 = rotate_right(x, 7) ^ rotate_right(x, 18) ^ (x >> 3);
        const Word s1 = rotate_right(y, 17) ^ rotate_right(y, 19) ^ (y >> 10);
        w[i] = w[i - 16] + w[i - 7] + s0 + s1;
    }
    return w;
}

State apply_round(const State& variables, Word constant, Word word) {
    const auto [a, b, c, d, e, f, g, h] = variables;
    const Word s0 =
        rotate_right(a, 2) ^ rotate_right(a, 13) ^ rotate_right(a, 22);
    const Word s1 =
        rotate_right(e, 6) ^ rotate_right(e, 11) ^ rotate_right(e, 25);
    const Word choice = (e & f) ^ (~e & g);
    const Word majority = (a & b) ^ (a & c) ^ (b & c);
    const Word t1 = h + s1 + choice + constant + word;
    const Word t2 = s0 + majority;
    return {t1 + t2, a, b, c, d + t1, e, f, g};
}

void compress_block(State& state, const RoundWords& w,
                    const RoundWords& constants) {
    State variables = state;
    for (std::size_t i = 0; i < round_count; i++) {
        variables = apply_round(variables, constants[i], w[i]);
    }
    // Bez dodania starego stanu kompresję znanego bloku dałoby się cofnąć.
    for (std::size_t i = 0; i < state.size(); i++) {
        state[i] += variables[i];
    }
}

Bytes compute_sha256(const Bytes& message) {
    static const std::vector<int> primes = find_primes(round_count);
    RoundWords constants{};
    for (std::size_t i = 0; i < round_count; i++) {
        constants[i] = extract_fraction(std::cbrt(primes[i]));
    }
    State state{};
    for (std::size_t i = 0; i < state.size(); i++) {
        state[i] = extract_fraction(std::sqrt(primes[i]));
    }

    const Bytes padded = pad_message(message);
    for (std::size_t offset = 0; offset < padded.size(); offset += block_size) {
        compress_block(state, expand_block(padded, offset), constants);
    }
    Bytes digest;
    for (const Word word : state) {
        for (int shift = 24; shift >= 0; shift -= 8) {
            digest.push_back(static_cast<std::uint8_t>(word >> shift));
        }
    }
    return digest;
}

int main() {
    std::string line;
    std::getline(std::cin, line);
    if (!line.empty() && line.back() == '\r') {
        line.pop_back();
    }
    std::cout << std::hex << std::setfill('0');
    for (const int value : compute_sha256(Bytes(line.begin(), line.end()))) {
        std::cout << std::setw(2) << value;
    }
    std::cout << '\n';
}
