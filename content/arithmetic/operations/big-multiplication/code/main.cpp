// Mnożenie pisemne dużych liczb w blokach po 4 cyfry, od najmłodszego.
// Wejście: nieujemne liczby całkowite a i b w osobnych wierszach.
// Wyjście: iloczyn a * b.
#include <algorithm>
#include <cstddef>
#include <iomanip>
#include <iostream>
#include <sstream>
#include <string>
#include <vector>

constexpr int BASE = 10'000;
constexpr int BLOCK_WIDTH = 4;

using Blocks = std::vector<int>;

Blocks multiply_big(const Blocks& a, const Blocks& b) {
    Blocks product(a.size() + b.size(), 0);
    for (std::size_t j = 0; j < b.size(); ++j) {
        int carry = 0;
        for (std::size_t i = 0; i < a.size(); ++i) {
            // Ta suma jest zawsze mniejsza od BASE * BASE.
            const int column = product[i + j] + a[i] * b[j] + carry;
            product[i + j] = column % BASE;
            carry = column / BASE;
        }
        product[a.size() + j] = carry;
    }
    while (product.size() > 1 && product.back() == 0) {
        product.pop_back();
    }
    return product;
}

Blocks parse_number(const std::string& text) {
    Blocks blocks;
    for (int end = static_cast<int>(text.size()); end > 0; end -= BLOCK_WIDTH) {
        const int start = std::max(0, end - BLOCK_WIDTH);
        blocks.push_back(std::stoi(text.substr(start, end - start)));
    }
    return blocks;
}

// Wszystkie bloki poza najstarszym dopełniamy zerami.
std::string format_number(const Blocks& blocks) {
    std::ostringstream text;
    text << blocks.back() << std::setfill('0');
    for (auto it = blocks.rbegin() + 1; it != blocks.rend(); ++it) {
        text << std::setw(BLOCK_WIDTH) << *it;
    }
    return text.str();
}

int main() {
    std::string a;
    std::string b;
    std::cin >> a >> b;
    const Blocks product = multiply_big(parse_number(a), parse_number(b));
    std::cout << format_number(product) << '\n';
}
