// Adler-32: oblicza sumę kontrolną złożoną z dwóch 16-bitowych liczników.
// Wejście: jeden wiersz, traktowany jako bajty UTF-8.
// Wyjście: suma zapisana ośmioma cyframi szesnastkowymi.
#include <cstdint>
#include <iomanip>
#include <iostream>
#include <string>
#include <string_view>

// Największa liczba pierwsza mniejsza od 2^16.
constexpr std::uint32_t modulus = 65521;

std::uint32_t compute_adler32(std::string_view data) {
    std::uint32_t a = 1;
    std::uint32_t b = 0;
    // W zwykłym typie char bajty powyżej 127 mogłyby być ujemne.
    for (const unsigned char byte : data) {
        a = (a + byte) % modulus;
        // Im wcześniejszy bajt, tym więcej razy trafia do b.
        b = (b + a) % modulus;
    }
    return (b << 16) | a;
}

int main() {
    std::string line;
    std::getline(std::cin, line);
    if (!line.empty() && line.back() == '\r') {
        line.pop_back();
    }
    std::cout << std::hex << std::setfill('0') << std::setw(8)
              << compute_adler32(line) << '\n';
}
