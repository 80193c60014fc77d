// AES: szyfruje i odszyfrowuje pojedyncze bloki. Kod służy do nauki.
// Wejście: klucz, q, a potem q poleceń `E blok` lub `D blok`.
// Wyjście: wynik każdego polecenia. Klucz i bloki są szesnastkowe.
#include <algorithm>
#include <array>
#include <cstddef>
#include <cstdint>
#include <iomanip>
#include <iostream>
#include <string>
#include <vector>

using Bytes = std::vector<std::uint8_t>;
using Coefficients = std::array<int, 4>;

constexpr int block_size = 16;
constexpr Coefficients mix = {2, 3, 1, 1};
constexpr Coefficients inverse_mix = {14, 11, 13, 9};

// Mnoży w ciele GF(2^8): sumuje podwojenia a wskazane bitami b.
int multiply_bytes(int a, int b) {
    int product = 0;
    for (; b > 0; b >>= 1) {
        if (b & 1) {
            product ^= a;
        }
        a <<= 1;
        if (a > 0xFF) {
            a ^= 0x11B;
        }
    }
    return product;
}

std::uint8_t compute_substitute(int value) {
    // Zero nie ma odwrotności, więc w jej miejsce bierzemy zero.
    int inverse = 0;
    while (value != 0 && multiply_bytes(value, inverse) != 1) {
        inverse++;
    }
    int result = 0x63;
    for (int shift = 0; shift <= 4; shift++) {
        result ^= (inverse << shift) | (inverse >> (8 - shift));
    }
    return static_cast<std::uint8_t>(result);
}

Bytes substitute_bytes(Bytes bytes, const Bytes& table) {
    for (auto& value : bytes) {
        value = table[value];
    }
    return bytes;
}

// Stan leży kolumnami, więc bajt i należy do wiersza i % 4.
Bytes shift_rows(const Bytes& state, int shift) {
    Bytes shifted(block_size);
    for (int i = 0; i < block_size; i++) {
        shifted[i] = state[(i + 4 * shift * (i % 4)) % block_size];
    }
    return shifted;
}

Bytes mix_columns(const Bytes& state, const Coefficients& coefficients) {
    Bytes mixed(block_size);
    for (int i = 0; i < block_size; i++) {
        const int column_start = i - i % 4;
        for (int k = 0; k < 4; k++) {
            const int value = state[column_start + (i + k) % 4];
            mixed[i] ^= multiply_bytes(value, coefficients[k]);
        }
    }
    return mixed;
}

class Aes {
public:
    explicit Aes(const Bytes& key)
        : round_count_(static_cast<int>(key.size()) / 4 + 6) {
        for (int value = 0; value < 256; value++) {
            sbox_[value] = compute_substitute(value);
            inverse_sbox_[sbox_[value]] = static_cast<std::uint8_t>(value);
        }
        expand_key(key);
    }

    Bytes encrypt_block(const Bytes& block) const {
        Bytes state = add_round_key(block, 0);
        for (int round = 1; round <= round_count_; round++) {
            state = shift_rows(substitute_bytes(state, sbox_), 1);
            if (round < round_count_) {
                state = mix_columns(state, mix);
            }
            state = add_round_key(state, round);
        }
        return state;
    }

    Bytes decrypt_block(const Bytes& block) const {
        Bytes state = block;
        for (int round = round_count_; round >= 1; round--) {
            state = add_round_key(state, round);
            if (round < round_count_) {
                state = mix_columns(state, inverse_mix);
            }
            // Trzy przesunięcia w lewo to jedno w prawo.
            state = substitute_bytes(shift_rows(state, 3), inverse_sbox_);
        }
        return add_round_key(state, 0);
    }

private:
    void expand_key(const Bytes& key) {
        const int key_size = static_cast<int>(key.size());
        schedule_ = key;
        int round_constant = 1;
        for (int i = key_size; i < block_size * (round_count_ + 1); i += 4) {
            Bytes word(schedule_.end() - 4, schedule_.end());
            if (i % key_size == 0) {
                std::rotate(word.begin(), word.begin() + 1, word.end());
                word = substitute_bytes(word, sbox_);
                word[0] ^= round_constant;
                round_constant = multiply_bytes(round_constant, 2);
            } else if (key_size == 32 && i % 32 == 16) {
                // Tylko AES-256 podstawia także w połowie długości klucza.
                word = substitute_bytes(word, sbox_);
            }
            for (int k = 0; k < 4; k++) {
                schedule_.push_back(schedule_[i + k - key_size] ^ word[k]);
            }
        }
    }

    Bytes add_round_key(Bytes state, int round) const {
        for (int i = 0; i < block_size; i++) {
            state[i] ^= schedule_[block_size * round + i];
        }
        return state;
    }

    int round_count_;
    Bytes sbox_ = Bytes(256);
    Bytes inverse_sbox_ = Bytes(256);
    Bytes schedule_;
};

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
    const Aes aes(read_hex());
    int command_count = 0;
    std::cin >> command_count;

    std::cout << std::hex << std::setfill('0');
    for (int i = 0; i < command_count; i++) {
        std::string command;
        std::cin >> command;
        const Bytes block = read_hex();
        const Bytes result = command == "E" ? aes.encrypt_block(block)
                                            : aes.decrypt_block(block);
        for (const int value : result) {
            std::cout << std::setw(2) << value;
        }
        std::cout << '\n';
    }
}
