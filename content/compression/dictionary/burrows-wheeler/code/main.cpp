// Transformata Burrowsa-Wheelera i transformata odwrotna.
// Wejście: jeden wiersz znaków ASCII.
// Wyjście: ostatnia kolumna, numer wiersza z oryginałem, odtworzony tekst.
#include <algorithm>
#include <array>
#include <cstddef>
#include <iostream>
#include <numeric>
#include <string>
#include <string_view>
#include <utility>
#include <vector>

constexpr std::size_t alphabet_size = 256;

struct Transform {
    std::string last_column;
    std::size_t primary_index = 0;
};

// Zwraca początki posortowanych przesunięć; przy remisie rosnąco.
std::vector<std::size_t> sort_rotations(std::string_view text) {
    const std::size_t n = text.size();
    std::vector<std::size_t> order(n);
    std::iota(order.begin(), order.end(), 0);
    std::vector<std::size_t> rank;
    for (const unsigned char symbol : text) {
        rank.push_back(symbol);
    }
    std::vector<std::pair<std::size_t, std::size_t>> keys(n);
    for (std::size_t h = 1; h < n; h *= 2) {
        // Z rang fragmentów długości h powstają rangi dla długości 2h.
        for (std::size_t i = 0; i < n; ++i) {
            keys[i] = {rank[i], rank[(i + h) % n]};
        }
        std::stable_sort(order.begin(), order.end(),
                         [&](auto a, auto b) { return keys[a] < keys[b]; });
        std::size_t new_rank = 0;
        for (std::size_t j = 0; j < n; ++j) {
            if (j > 0 && keys[order[j]] != keys[order[j - 1]]) {
                ++new_rank;
            }
            rank[order[j]] = new_rank;
        }
    }
    return order;
}

Transform encode_bwt(std::string_view text) {
    const std::size_t n = text.size();
    const auto order = sort_rotations(text);
    Transform result;
    for (std::size_t j = 0; j < n; ++j) {
        result.last_column += text[(order[j] + n - 1) % n];
        if (order[j] == 0) {
            result.primary_index = j;
        }
    }
    return result;
}

std::string decode_bwt(std::string_view last_column,
                       std::size_t primary_index) {
    std::array<std::size_t, alphabet_size> starts{};
    for (const unsigned char symbol : last_column) {
        ++starts[symbol];
    }
    std::exclusive_scan(starts.begin(), starts.end(), starts.begin(),
                        std::size_t{0});
    // Sortowanie stabilne: równe znaki zachowują kolejność wierszy.
    std::vector<std::size_t> next_rows(last_column.size());
    for (std::size_t j = 0; j < last_column.size(); ++j) {
        const unsigned char symbol = last_column[j];
        next_rows[starts[symbol]++] = j;
    }

    std::string text;
    std::size_t row = primary_index;
    while (text.size() < last_column.size()) {
        row = next_rows[row];
        text += last_column[row];
    }
    return text;
}

int main() {
    std::string text;
    std::getline(std::cin, text);
    if (!text.empty() && text.back() == '\r') {
        text.pop_back();
    }

    const auto [last_column, primary_index] = encode_bwt(text);

    std::cout << last_column << '\n' << primary_index << '\n';
    std::cout << decode_bwt(last_column, primary_index) << '\n';
}
