// Kodowanie długości serii (RLE): koduje napis i odtwarza go z kodu.
// Wejście: jeden wiersz znaków ASCII.
// Wyjście: pary (długość,znak), a pod nimi zdekodowany napis.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <string>
#include <string_view>
#include <vector>

// Długość serii ma się zmieścić w jednym bajcie.
constexpr std::size_t max_run_length = 255;

struct Run {
    std::size_t count;
    char symbol;
};

std::vector<Run> encode_run_length(std::string_view text) {
    std::vector<Run> runs;
    std::size_t start = 0;
    while (start < text.size()) {
        const std::size_t limit = std::min(text.size(), start + max_run_length);
        std::size_t end = start + 1;
        while (end < limit && text[end] == text[start]) {
            ++end;
        }
        runs.push_back({end - start, text[start]});
        // Znak, który nie wszedł do serii, rozpoczyna następną.
        start = end;
    }
    return runs;
}

std::string decode_run_length(const std::vector<Run>& runs) {
    std::string text;
    for (const auto& [count, symbol] : runs) {
        text.append(count, symbol);
    }
    return text;
}

int main() {
    std::string text;
    std::getline(std::cin, text);
    if (!text.empty() && text.back() == '\r') {
        text.pop_back();
    }

    const auto runs = encode_run_length(text);

    std::string_view separator;
    for (const auto& [count, symbol] : runs) {
        std::cout << separator << '(' << count << ',' << symbol << ')';
        separator = " ";
    }
    std::cout << '\n' << decode_run_length(runs) << '\n';
}
