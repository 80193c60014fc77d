// ChaCha20: szyfruje albo odszyfrowuje wiadomość. Kod służy do nauki.
// Wejście: wiersze z kluczem, liczbą jednorazową, licznikiem i wiadomością.
// Wyjście: szyfrogram. Wszystko poza licznikiem jest szesnastkowe.
#include <array>
#include <cstddef>
#include <cstdint>
#include <iomanip>
#include <iostream>
#include <string>
#include <vector>

using Bytes = std::vector<std::uint8_t>;
using Word = std::uint32_t;
using State = std::array<Word, 16>;

constexpr std::size_t block_size = 64;
constexpr int double_round_count = 10;

Word rotate_left(Word word, int shift) {
    return (word << shift) | (word >> (32 - shift));
}

void apply_quarter_round(Word& a, Word& b, Word& c, Word& d) {
    a += b;
    d = rotate_left(d ^ a, 16);
    c += d;
    b = rotate_left(b ^ c, 12);
    a += b;
    d = rotate_left(d ^ a, 8);
    c += d;
    b = rotate_left(b ^ c, 7);
}

State create_state(const Bytes& key, const Bytes& nonce, Word counter) {
    // Stałe to napis `expand 32-byte k`, składany od najmłodszego bajtu.
    State state = {0x61707865, 0x3320646E, 0x79622D32, 0x6B206574};
    for (std::size_t i = 0; i < key.size(); i++) {
        state[4 + i / 4] |= Word{key[i]} << (8 * (i % 4));
    }
    state[12] = counter;
    for (std::size_t i = 0; i < nonce.size(); i++) {
        state[13 + i / 4] |= Word{nonce[i]} << (8 * (i % 4));
    }
    return state;
}

Bytes generate_block(const Bytes& key, const Bytes& nonce, Word counter) {
    const State state = create_state(key, nonce, counter);
    State x = state;
    for (int i = 0; i < double_round_count; i++) {
        // Najpierw cztery kolumny, potem cztery przekątne.
        apply_quarter_round(x[0], x[4], x[8], x[12]);
        apply_quarter_round(x[1], x[5], x[9], x[13]);
        apply_quarter_round(x[2], x[6], x[10], x[14]);
        apply_quarter_round(x[3], x[7], x[11], x[15]);
        apply_quarter_round(x[0], x[5], x[10], x[15]);
        apply_quarter_round(x[1], x[6], x[11], x[12]);
        apply_quarter_round(x[2], x[7], x[8], x[13]);
        apply_quarter_round(x[3], x[4], x[9], x[14]);
    }
    Bytes block;
    for (std::size_t i = 0; i < state.size(); i++) {
        // Bez dodania stanu dałoby się cofnąć rundy i odczytać klucz.
        const Word word = x[i] + state[i];
        for (int shift = 0; shift < 32; shift += 8) {
            block.push_back(static_cast<std::uint8_t>(word >> shift));
        }
    }
    return block;
}

// Para (key, nonce) może posłużyć tylko do jednej wiadomości.
Bytes apply_chacha20(const Bytes& key, const Bytes& nonce, Word counter,
                     Bytes message) {
    Bytes keystream;
    for (std::size_t i = 0; i < message.size(); i++) {
        if (i % block_size == 0) {
            keystream = generate_block(key, nonce, counter++);
        }
        message[i] ^= keystream[i % block_size];
    }
    return message;
}

Bytes read_hex() {
    std::string digits;
    std::cin >> digits;
    Bytes bytes;
    for (std::size_t i = 0; i < digits.size(); i += 2) {
        bytes.push_back(std::stoi(digits.substr(i, 2), nullptr, 16));
    }
    return bytes;
}

int main() {
    const Bytes key = read_hex();
    const Bytes nonce = read_hex();
    Word counter = 0;
    std::cin >> counter;
    const Bytes message = read_hex();

    std::cout << std::hex << std::setfill('0');
    for (const int value : apply_chacha20(key, nonce, counter, message)) {
        std::cout << std::setw(2) << value;
    }
    std::cout << '\n';
}
