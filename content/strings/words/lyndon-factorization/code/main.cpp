// Algorytm Duvala: rozkład Lyndona i minimalna rotacja napisu.
// Wejście: jeden wiersz małych liter od a do z.
// Wyjście: czynniki rozkładu, a pod nimi minimalna rotacja.
#include <cstddef>
#include <iostream>
#include <string>
#include <vector>

std::vector<std::string> find_lyndon_factors(const std::string& text) {
    std::vector<std::string> factors;
    std::size_t i = 0;
    while (i < text.size()) {
        std::size_t k = i;
        std::size_t j = i + 1;
        // Znaki od i do j - 1 powtarzają słowo Lyndona o długości j - k.
        while (j < text.size() && text[j] >= text[k]) {
            // Większy znak skleja cały fragment w jedno słowo Lyndona.
            k = text[j] == text[k] ? k + 1 : i;
            ++j;
        }
        // Odcinamy pełne kopie, a niedokończoną przeczytamy od nowa.
        const std::size_t period = j - k;
        while (i <= k) {
            factors.push_back(text.substr(i, period));
            i += period;
        }
    }
    return factors;
}

std::string find_minimal_rotation(const std::string& text) {
    const std::string doubled = text + text;
    std::size_t start = 0;
    // Szukamy ostatniego czynnika, który zaczyna się w pierwszej połowie.
    for (const std::string& factor : find_lyndon_factors(doubled)) {
        if (start + factor.size() >= text.size()) {
            break;
        }
        start += factor.size();
    }
    return doubled.substr(start, text.size());
}

int main() {
    std::string text;
    std::cin >> text;

    const char* separator = "";
    for (const std::string& factor : find_lyndon_factors(text)) {
        std::cout << separator << factor;
        separator = " ";
    }
    std::cout << '\n' << find_minimal_rotation(text) << '\n';
}
