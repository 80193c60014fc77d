// UTF-8: koduje punkty kodowe i dekoduje bajty, sprawdzając ich poprawność.
// Wejście: q, a potem q poleceń, np. „K U+0142” (koduj), „D C582” (dekoduj).
// Wyjście: dla K bajty, dla D punkty kodowe; BRAK dla niepoprawnych danych.
#include <array>
#include <cstddef>
#include <cstdint>
#include <iomanip>
#include <iostream>
#include <optional>
#include <string>
#include <vector>

using Bytes = std::vector<std::uint8_t>;

// Prefiksy bajtu początkowego dla zapisów o długości 1, 2, 3 i 4.
constexpr std::array<std::uint8_t, 4> prefixes = {0x00, 0xC0, 0xE0, 0xF0};

// Zwraca 0 dla surogatów i numerów spoza zakresu.
std::size_t get_encoded_length(char32_t code_point) {
    const bool is_surrogate = code_point >= 0xD800 && code_point <= 0xDFFF;
    if (is_surrogate || code_point > 0x10FFFF) {
        return 0;
    }
    if (code_point < 0x80) {
        return 1;
    }
    if (code_point < 0x800) {
        return 2;
    }
    return code_point < 0x10000 ? 3 : 4;
}

// Zwraca 0, gdy bajt nie ma żadnego z prefiksów początkowych.
std::size_t get_declared_length(std::uint8_t lead) {
    if (lead < 0x80) {
        return 1;
    }
    if (lead < 0xC0 || lead >= 0xF8) {
        return 0;
    }
    if (lead < 0xE0) {
        return 2;
    }
    return lead < 0xF0 ? 3 : 4;
}

std::optional<Bytes> encode_utf8(char32_t code_point) {
    const std::size_t length = get_encoded_length(code_point);
    if (length == 0) {
        return std::nullopt;
    }
    Bytes bytes(length);
    for (std::size_t i = length - 1; i > 0; --i) {
        bytes[i] = 0x80 | (code_point & 0x3F);
        code_point >>= 6;
    }
    bytes[0] = static_cast<std::uint8_t>(prefixes[length - 1] | code_point);
    return bytes;
}

std::optional<std::u32string> decode_utf8(const Bytes& bytes) {
    std::u32string code_points;
    std::size_t start = 0;
    while (start < bytes.size()) {
        const std::size_t length = get_declared_length(bytes[start]);
        if (length == 0 || start + length > bytes.size()) {
            return std::nullopt;
        }
        char32_t code_point = bytes[start] - prefixes[length - 1];
        for (std::size_t i = start + 1; i < start + length; ++i) {
            if ((bytes[i] & 0xC0) != 0x80) {
                return std::nullopt;
            }
            code_point = (code_point << 6) | (bytes[i] & 0x3F);
        }
        // Jeden warunek odrzuca zbyt długi zapis i niedozwolony numer.
        if (get_encoded_length(code_point) != length) {
            return std::nullopt;
        }
        code_points += code_point;
        start += length;
    }
    return code_points;
}

void print_encoded(const std::string& argument) {
    const auto bytes = encode_utf8(std::stoi(argument.substr(2), nullptr, 16));
    if (!bytes) {
        std::cout << "BRAK\n";
        return;
    }
    for (const int byte : *bytes) {
        std::cout << std::setw(2) << byte;
    }
    std::cout << '\n';
}

void print_decoded(const std::string& argument) {
    Bytes bytes;
    for (std::size_t i = 0; i < argument.size(); i += 2) {
        bytes.push_back(std::stoi(argument.substr(i, 2), nullptr, 16));
    }
    const auto code_points = decode_utf8(bytes);
    if (!code_points) {
        std::cout << "BRAK\n";
        return;
    }
    const char* separator = "";
    for (const std::uint32_t code_point : *code_points) {
        std::cout << separator << "U+" << std::setw(4) << code_point;
        separator = " ";
    }
    std::cout << '\n';
}

int main() {
    int query_count = 0;
    std::cin >> query_count;
    std::cout << std::hex << std::uppercase << std::setfill('0');
    for (int i = 0; i < query_count; ++i) {
        std::string command;
        std::string argument;
        std::cin >> command >> argument;
        if (command == "K") {
            print_encoded(argument);
        } else {
            print_decoded(argument);
        }
    }
}
