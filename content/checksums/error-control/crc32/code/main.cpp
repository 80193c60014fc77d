// CRC-32: oblicza sumę kontrolną stosowaną w formatach ZIP i PNG.
// Wejście: jeden wiersz, traktowany jako bajty UTF-8.
// Wyjście: suma zapisana ośmioma cyframi szesnastkowymi.
#include <array>
#include <cstdint>
#include <iomanip>
#include <iostream>
#include <string>
#include <string_view>

constexpr std::uint32_t reversed_polynomial = 0xEDB88320;

// Wykonuje osiem kroków dzielenia dla rejestru równego `index`.
constexpr std::uint32_t compute_table_entry(std::uint32_t index) {
    std::uint32_t entry = index;
    for (int step = 0; step < 8; ++step) {
        entry = (entry & 1) ? (entry >> 1) ^ reversed_polynomial : entry >> 1;
    }
    return entry;
}

constexpr std::array<std::uint32_t, 256> build_table() {
    std::array<std::uint32_t, 256> table{};
    for (std::uint32_t index = 0; index < table.size(); ++index) {
        table[index] = compute_table_entry(index);
    }
    return table;
}

std::uint32_t compute_crc32(std::string_view data) {
    static constexpr auto table = build_table();
    // Dzięki jedynkom na starcie liczą się też początkowe bajty zerowe.
    std::uint32_t crc = 0xFFFFFFFF;
    for (const unsigned char byte : data) {
        crc = (crc >> 8) ^ table[(crc ^ byte) & 0xFF];
    }
    return ~crc;
}

int main() {
    std::string line;
    std::getline(std::cin, line);
    if (!line.empty() && line.back() == '\r') {
        line.pop_back();
    }
    std::cout << std::hex << std::setfill('0') << std::setw(8)
              << compute_crc32(line) << '\n';
}
