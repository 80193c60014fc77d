// Kod Graya: koduje i dekoduje liczby nieujemne.
// Wejście: długość słowa n, liczba q, a potem q liczb.
// Wyjście: słowa n-bitowe, potem każda liczba zakodowana i zdekodowana.
#include <bitset>
#include <cstdint>
#include <iostream>
#include <string>

std::uint64_t to_gray(std::uint64_t number) {
    // Jedynka powstaje tam, gdzie bit różni się od lewego sąsiada.
    return number ^ (number >> 1);
}

std::uint64_t from_gray(std::uint64_t code) {
    // Bit liczby to XOR bitów kodu od tej samej pozycji wzwyż.
    std::uint64_t number = 0;
    while (code > 0) {
        number ^= code;
        code >>= 1;
    }
    return number;
}

std::string format_word(std::uint64_t code, int n) {
    return std::bitset<64>(code).to_string().substr(64 - n);
}

int main() {
    int n = 0;
    int query_count = 0;
    std::cin >> n >> query_count;
    const unsigned word_count = 1u << n;
    for (unsigned i = 0; i < word_count; ++i) {
        const char separator = i + 1 < word_count ? ' ' : '\n';
        std::cout << format_word(to_gray(i), n) << separator;
    }
    for (int i = 0; i < query_count; ++i) {
        std::uint64_t value = 0;
        std::cin >> value;
        std::cout << to_gray(value) << ' ' << from_gray(value) << '\n';
    }
}
