// Algorytm LZW z kodami 12-bitowymi: kompresja i dekompresja.
// Wejście: jeden wiersz znaków ASCII.
// Wyjście: kody fraz, a pod nimi zdekodowany tekst.
#include <cstddef>
#include <iostream>
#include <string>
#include <string_view>
#include <unordered_map>
#include <vector>

using Code = std::size_t;

constexpr Code alphabet_size = 256;
constexpr Code max_code_count = 4096;

std::vector<Code> encode_lzw(std::string_view text) {
    if (text.empty()) {
        return {};
    }
    // Kodowi frazy i znakowi przypisuje kod frazy o ten znak dłuższej.
    std::unordered_map<std::size_t, Code> dictionary;
    std::vector<Code> codes;
    Code next_code = alphabet_size;
    Code current = static_cast<unsigned char>(text.front());
    for (const unsigned char symbol : text.substr(1)) {
        const std::size_t key = current * alphabet_size + symbol;
        const auto entry = dictionary.find(key);
        if (entry != dictionary.end()) {
            current = entry->second;
            continue;
        }
        codes.push_back(current);
        if (next_code < max_code_count) {
            dictionary[key] = next_code++;
        }
        current = symbol;
    }
    codes.push_back(current);
    return codes;
}

std::string decode_lzw(const std::vector<Code>& codes) {
    std::vector<std::string> phrases;
    for (Code code = 0; code < alphabet_size; ++code) {
        phrases.emplace_back(1, static_cast<char>(code));
    }
    std::string text;
    std::string previous;
    for (const Code code : codes) {
        // Nieznany kod to poprzednia fraza i jej pierwszy znak.
        const std::string phrase =
            code < phrases.size() ? phrases[code] : previous + previous.at(0);
        text += phrase;
        if (!previous.empty() && phrases.size() < max_code_count) {
            phrases.push_back(previous + phrase.front());
        }
        previous = phrase;
    }
    return text;
}

int main() {
    std::string text;
    std::getline(std::cin, text);
    if (!text.empty() && text.back() == '\r') {
        text.pop_back();
    }

    const auto codes = encode_lzw(text);

    for (std::size_t i = 0; i < codes.size(); ++i) {
        std::cout << (i > 0 ? " " : "") << codes[i];
    }
    std::cout << '\n' << decode_lzw(codes) << '\n';
}
