// Entropia informacji: średnia liczba bitów, jaką niesie jeden znak tekstu.
// Wejście: wiersz znaków ASCII.
// Wyjście: entropia w bitach na znak, a pod nią liczba bitów całego tekstu.
#include <cmath>
#include <cstddef>
#include <iomanip>
#include <iostream>
#include <string>
#include <string_view>
#include <unordered_map>

double compute_entropy(std::string_view text) {
    std::unordered_map<char, std::size_t> counts;
    for (const char symbol : text) {
        ++counts[symbol];
    }
    double entropy = 0.0;
    // W mapie są tylko znaki obecne w tekście, więc p jest dodatnie.
    for (const auto& [symbol, count] : counts) {
        const double p = static_cast<double>(count) / text.size();
        entropy += p * std::log2(1 / p);
    }
    return entropy;
}

int main() {
    std::string text;
    std::getline(std::cin, text);
    if (!text.empty() && text.back() == '\r') {
        text.pop_back();
    }
    const double entropy = compute_entropy(text);
    std::cout << std::fixed << std::setprecision(4);
    std::cout << entropy << '\n' << entropy * text.size() << '\n';
}
