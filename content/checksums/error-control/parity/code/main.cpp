// Bit parzystości: zabezpiecza i sprawdza wiersze oraz kolumny bloku bitów.
// Wejście: r, potem r słów danych i r + 1 wierszy odebranego bloku.
// Wyjście: blok do wysłania, potem nieparzyste wiersze i kolumny odebranego.
#include <cstddef>
#include <iostream>
#include <string>
#include <vector>

using Block = std::vector<std::string>;

int compute_parity(const std::string& bits) {
    int parity = 0;
    // Każda jedynka odwraca wynik, a zero go nie zmienia.
    for (const char bit : bits) {
        parity ^= bit - '0';
    }
    return parity;
}

Block get_columns(const Block& rows) {
    Block columns(rows.front().size());
    for (const std::string& row : rows) {
        for (std::size_t j = 0; j < columns.size(); j++) {
            columns[j] += row[j];
        }
    }
    return columns;
}

Block encode_block(Block rows) {
    for (std::string& row : rows) {
        row += std::to_string(compute_parity(row));
    }
    // Ostatni wiersz obejmuje też kolumnę dopisanych bitów.
    std::string parity_row;
    for (const std::string& column : get_columns(rows)) {
        parity_row += std::to_string(compute_parity(column));
    }
    rows.push_back(parity_row);
    return rows;
}

std::vector<std::size_t> find_odd_indexes(const Block& words) {
    std::vector<std::size_t> indexes;
    for (std::size_t i = 0; i < words.size(); i++) {
        if (compute_parity(words[i]) == 1) {
            indexes.push_back(i);
        }
    }
    return indexes;
}

Block read_block(std::size_t row_count) {
    Block rows(row_count);
    for (std::string& row : rows) {
        std::cin >> row;
    }
    return rows;
}

void print_indexes(const std::vector<std::size_t>& indexes) {
    for (std::size_t i = 0; i < indexes.size(); i++) {
        std::cout << (i > 0 ? " " : "") << indexes[i];
    }
    std::cout << (indexes.empty() ? "BRAK\n" : "\n");
}

int main() {
    std::size_t word_count = 0;
    std::cin >> word_count;
    for (const std::string& row : encode_block(read_block(word_count))) {
        std::cout << row << '\n';
    }
    const Block received = read_block(word_count + 1);
    print_indexes(find_odd_indexes(received));
    print_indexes(find_odd_indexes(get_columns(received)));
}
