// MD5: oblicza 128-bitowy skrót wiadomości. Kod służy do nauki.
// Wejście: jeden wiersz, traktowany jako bajty UTF-8.
// Wyjście: skrót zapisany 32 cyframi szesnastkowymi.
#include <array>
#include <cmath>
#include <cstddef>
#include <cstdint>
#include <iomanip>
#include <iostream>
#include <string>
#include <vector>

using Bytes = std::vector<std::uint8_t>;
using Word = std::uint32_t;
using State = std::array<Word, 4>;

constexpr std::size_t block_size = 64;
constexpr int step_count = 64;
constexpr int shifts[4][4] = {
    {7, 12, 17, 22},
    {5, 9, 14, 20},
    {4, 11, 16, 23},
    {6, 10, 15, 21},
};

std::array<Word, step_count> create_constants() {
    std::array<Word, step_count> constants{};
    for (int i = 0; i < step_count; i++) {
        const double sine = std::abs(std::sin(i + 1));
        constants[i] = static_cast<Word>(std::ldexp(sine, 32));
    }
    return constants;
}

Word rotate_left(Word word, int shift) {
    return (word << shift) | (word >> (32 - shift));
}

Bytes pad_message(Bytes message) {
    const std::uint64_t bit_count = std::uint64_t{8} * message.size();
    message.push_back(0x80);
    // Ostatnie 8 bajtów bloku zostawiamy na długość.
    while (message.size() % block_size != block_size - 8) {
        message.push_back(0);
    }
    for (int shift = 0; shift < 64; shift += 8) {
        message.push_back(static_cast<std::uint8_t>(bit_count >> shift));
    }
    return message;
}

void compress_block(State& state, const Bytes& padded, std::size_t offset) {
    static const auto constants = create_constants();
    // Słowa składamy od najmłodszego bajtu.
    std::array<Word, 16> words{};
    for (std::size_t i = 0; i < block_size; i++) {
        words[i / 4] |= Word{padded[offset + i]} << (8 * (i % 4));
    }
    auto [a, b, c, d] = state;
    for (int i = 0; i < step_count; i++) {
        Word f = 0;
        int g = 0;
        if (i < 16) {
            f = (b & c) | (~b & d);
            g = i;
        } else if (i < 32) {
            f = (d & b) | (~d & c);
            g = 5 * i + 1;
        } else if (i < 48) {
            f = b ^ c ^ d;
            g = 3 * i + 5;
        } else {
            f = c ^ (b | ~d);
            g = 7 * i;
        }
        const Word total = a + f + constants[i] + words[g % 16];
        a = d;
        d = c;
        c = b;
        b += rotate_left(total, shifts[i / 16][i % 4]);
    }
    state = {state[0] + a, state[1] + b, state[2] + c, state[3] + d};
}

Bytes compute_md5(const Bytes& message) {
    State state = {0x67452301, 0xEFCDAB89, 0x98BADCFE, 0x10325476};
    const Bytes padded = pad_message(message);
    for (std::size_t offset = 0; offset < padded.size(); offset += block_size) {
        compress_block(state, padded, offset);
    }
    Bytes digest;
    for (const Word word : state) {
        for (int shift = 0; shift < 32; shift += 8) {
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
    for (const int value : compute_md5(Bytes(line.begin(), line.end()))) {
        std::cout << std::setw(2) << value;
    }
    std::cout << '\n';
}
