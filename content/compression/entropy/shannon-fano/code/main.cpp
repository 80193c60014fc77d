// Kodowanie Shannona-Fano: kod z podziałów znaków na grupy o bliskich sumach.
// Wejście: wiersz znaków ASCII.
// Wyjście: k, potem k wierszy „znak słowo”, bity i odczytany z nich tekst.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <map>
#include <string>
#include <string_view>
#include <unordered_map>
#include <vector>

struct Entry {
    char symbol;
    std::size_t count;
    std::string codeword;
};

using CodeTable = std::vector<Entry>;
using Iterator = CodeTable::iterator;

Iterator find_split(Iterator first, Iterator last) {
    std::size_t total = 0;
    for (auto entry = first; entry != last; ++entry) {
        total += entry->count;
    }
    std::size_t left_sum = first->count;
    auto split = first + 1;
    // Przesuwamy granicę, dopóki zmniejsza to różnicę sum obu części.
    while (2 * left_sum + split->count < total) {
        left_sum += split->count;
        ++split;
    }
    return split;
}

void assign_codes(Iterator first, Iterator last, const std::string& prefix) {
    if (last - first == 1) {
        // Jedyny znak tekstu nie przechodzi żadnego podziału i dostaje 0.
        first->codeword = prefix.empty() ? "0" : prefix;
    } else if (last - first > 1) {
        const auto split = find_split(first, last);
        assign_codes(first, split, prefix + '0');
        assign_codes(split, last, prefix + '1');
    }
}

CodeTable build_shannon_fano_codes(std::string_view text) {
    std::map<char, std::size_t> counts;
    for (const char symbol : text) {
        ++counts[symbol];
    }
    CodeTable codes;
    for (const auto& [symbol, count] : counts) {
        codes.push_back({symbol, count, ""});
    }
    const auto is_more_frequent = [](const Entry& a, const Entry& b) {
        return a.count > b.count;
    };
    std::stable_sort(codes.begin(), codes.end(), is_more_frequent);
    assign_codes(codes.begin(), codes.end(), "");
    return codes;
}

std::string encode_text(std::string_view text, const CodeTable& codes) {
    std::unordered_map<char, std::string> codewords;
    for (const Entry& entry : codes) {
        codewords[entry.symbol] = entry.codeword;
    }
    std::string bits;
    for (const char symbol : text) {
        bits += codewords.at(symbol);
    }
    return bits;
}

std::string decode_bits(std::string_view bits, const CodeTable& codes) {
    std::unordered_map<std::string, char> symbols;
    for (const Entry& entry : codes) {
        symbols[entry.codeword] = entry.symbol;
    }
    std::string text;
    std::string prefix;
    for (const char bit : bits) {
        prefix += bit;
        // W kodzie prefiksowym pierwsze pasujące słowo jest jedynym.
        if (const auto match = symbols.find(prefix); match != symbols.end()) {
            text += match->second;
            prefix.clear();
        }
    }
    return text;
}

int main() {
    std::string text;
    std::getline(std::cin, text);
    if (!text.empty() && text.back() == '\r') {
        text.pop_back();
    }
    const CodeTable codes = build_shannon_fano_codes(text);
    const std::string bits = encode_text(text, codes);
    std::cout << codes.size() << '\n';
    for (const Entry& entry : codes) {
        std::cout << entry.symbol << ' ' << entry.codeword << '\n';
    }
    std::cout << bits << '\n' << decode_bits(bits, codes) << '\n';
}
