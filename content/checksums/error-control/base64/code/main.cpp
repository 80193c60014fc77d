// Base64: zamienia dowolne bajty na drukowalny tekst i z powrotem.
// Wejście: wiersz do zakodowania, potem ewentualne wiersze do zdekodowania.
// Wyjście: zapis Base64, potem odzyskane bajty (szesnastkowo) albo BRAK.
#include <algorithm>
#include <cstddef>
#include <cstdint>
#include <iomanip>
#include <iostream>
#include <optional>
#include <string>
#include <string_view>
#include <vector>

using Bytes = std::vector<std::uint8_t>;

constexpr std::string_view alphabet =
    "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/";

std::string encode_base64(const Bytes& data) {
    std::string text;
    for (std::size_t i = 0; i < data.size(); i += 3) {
        const auto k = std::min<std::size_t>(3, data.size() - i);
        std::uint32_t x = 0;
        for (std::size_t j = 0; j < 3; ++j) {
            x = (x << 8) | (j < k ? data[i + j] : 0);
        }
        // Grupa k bajtów daje k + 1 znaków alfabetu; reszta to dopełnienie.
        for (std::size_t j = 0; j <= k; ++j) {
            text += alphabet[(x >> (18 - 6 * j)) & 63];
        }
        text.append(3 - k, '=');
    }
    return text;
}

std::optional<Bytes> decode_base64(std::string_view text) {
    std::string_view digits = text;
    while (!digits.empty() && digits.back() == '=') {
        digits.remove_suffix(1);
    }
    if (text.size() % 4 != 0 || text.size() - digits.size() > 2) {
        return std::nullopt;
    }
    Bytes data;
    std::size_t buffer = 0;
    int bit_count = 0;
    for (const char digit : digits) {
        const std::size_t value = alphabet.find(digit);
        if (value == std::string_view::npos) {
            return std::nullopt;
        }
        // Na odczyt czeka najwyżej 12 bitów, więc starsze odrzucamy.
        buffer = ((buffer << 6) | value) & 0xFFF;
        bit_count += 6;
        if (bit_count >= 8) {
            bit_count -= 8;
            data.push_back(static_cast<std::uint8_t>(buffer >> bit_count));
        }
    }
    return data;
}

std::string read_line() {
    std::string line;
    std::getline(std::cin, line);
    if (!line.empty() && line.back() == '\r') {
        line.pop_back();
    }
    return line;
}

int main() {
    const std::string line = read_line();
    std::cout << encode_base64(Bytes(line.begin(), line.end())) << '\n';

    std::cout << std::hex << std::setfill('0');
    while (std::cin) {
        const std::string text = read_line();
        if (text.empty()) {
            continue;
        }
        if (const auto data = decode_base64(text)) {
            for (const int byte : *data) {
                std::cout << std::setw(2) << byte;
            }
            std::cout << '\n';
        } else {
            std::cout << "BRAK\n";
        }
    }
}
