// Kody Eliasa: gamma, delta i omega zapisują liczby bez separatorów.
// Wejście: n, a potem n dodatnich liczb całkowitych.
// Wyjście: dla każdego kodu wiersz bitów i wiersz odczytanych z nich liczb.
#include <bitset>
#include <cstddef>
#include <cstdint>
#include <iostream>
#include <string>
#include <string_view>
#include <vector>

// Zapis dwójkowy dodatniej liczby, bez zer wiodących.
std::string format_binary(std::uint64_t x) {
    const std::string padded = std::bitset<64>(x).to_string();
    return padded.substr(padded.find('1'));
}

std::string encode_gamma(std::uint64_t x) {
    const std::string binary = format_binary(x);
    return std::string(binary.size() - 1, '0') + binary;
}

std::string encode_delta(std::uint64_t x) {
    const std::string binary = format_binary(x);
    return encode_gamma(binary.size()) + binary.substr(1);
}

std::string encode_omega(std::uint64_t x) {
    // Słowo rośnie od końca: każda grupa zapowiada długość następnej.
    std::string codeword = "0";
    while (x > 1) {
        const std::string binary = format_binary(x);
        codeword.insert(0, binary);
        x = binary.size() - 1;
    }
    return codeword;
}

// Przeczytany bit znika z początku widoku.
bool read_bit(std::string_view& bits) {
    const bool bit = bits.at(0) == '1';
    bits.remove_prefix(1);
    return bit;
}

// Dokleja bit_count kolejnych bitów do wiodącej jedynki.
std::uint64_t read_number(std::string_view& bits, std::uint64_t bit_count) {
    std::uint64_t x = 1;
    for (std::uint64_t i = 0; i < bit_count; ++i) {
        x = 2 * x + read_bit(bits);
    }
    return x;
}

std::uint64_t decode_gamma(std::string_view& bits) {
    int zero_count = 0;
    while (!read_bit(bits)) {
        ++zero_count;
    }
    return read_number(bits, zero_count);
}

std::uint64_t decode_delta(std::string_view& bits) {
    return read_number(bits, decode_gamma(bits) - 1);
}

std::uint64_t decode_omega(std::string_view& bits) {
    std::uint64_t x = 1;
    // Jedynka otwiera następną grupę, a zero kończy słowo.
    while (read_bit(bits)) {
        x = read_number(bits, x);
    }
    return x;
}

template <typename Encoder, typename Decoder>
void print_round_trip(const std::vector<std::uint64_t>& values, Encoder encode,
                      Decoder decode) {
    std::string bits;
    for (const std::uint64_t value : values) {
        bits += encode(value);
    }
    std::cout << bits << '\n';
    std::string_view unread_bits = bits;
    for (std::size_t i = 0; i < values.size(); ++i) {
        std::cout << (i > 0 ? " " : "") << decode(unread_bits);
    }
    std::cout << '\n';
}

int main() {
    std::size_t n = 0;
    std::cin >> n;
    std::vector<std::uint64_t> values(n);
    for (std::uint64_t& value : values) {
        std::cin >> value;
    }
    print_round_trip(values, encode_gamma, decode_gamma);
    print_round_trip(values, encode_delta, decode_delta);
    print_round_trip(values, encode_omega, decode_omega);
}
