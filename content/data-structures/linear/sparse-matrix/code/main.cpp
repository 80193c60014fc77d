// Macierz rzadka w formacie CSR: budowa, odczyt, zapis i mnożenie przez wektor.
// Wejście: n, m, t, t trójek i j v, u, u przypisań, wektor x, q oraz q par i j.
// Wyjście: trzy tablice CSR, iloczyn Ax i odczytane elementy.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <numeric>
#include <utility>
#include <vector>

struct Entry {
    int row;
    int column;
    long long value;

    std::pair<int, int> position() const { return {row, column}; }
};

bool operator<(const Entry& a, const Entry& b) {
    return a.position() < b.position();
}

class SparseMatrix {
public:
    SparseMatrix(int row_count, std::vector<Entry> entries)
        : row_starts_(row_count + 1) {
        // Po sortowaniu wpisy dotyczące tej samej komórki sąsiadują ze sobą.
        std::sort(entries.begin(), entries.end());
        auto it = entries.begin();
        while (it != entries.end()) {
            const Entry first = *it;
            long long value = 0;
            while (it != entries.end() && it->position() == first.position()) {
                value += it->value;
                ++it;
            }
            if (value != 0) {
                columns_.push_back(first.column);
                values_.push_back(value);
                ++row_starts_[first.row + 1];
            }
        }
        // Sumy prefiksowe zamieniają długości wierszy na ich początki.
        std::partial_sum(row_starts_.begin(), row_starts_.end(),
                         row_starts_.begin());
    }

    const std::vector<int>& row_starts() const { return row_starts_; }
    const std::vector<int>& columns() const { return columns_; }
    const std::vector<long long>& values() const { return values_; }

    long long get_value(int row, int column) const {
        const int k = find_index(row, column);
        const int end = row_starts_[row + 1];
        return k < end && columns_[k] == column ? values_[k] : 0;
    }

    // Wpisanie zera usuwa element z tablic.
    void set_value(int row, int column, long long value) {
        const int k = find_index(row, column);
        const bool is_stored = get_value(row, column) != 0;
        if (is_stored && value != 0) {
            values_[k] = value;
        } else if (is_stored) {
            columns_.erase(columns_.begin() + k);
            values_.erase(values_.begin() + k);
            shift_rows_after(row, -1);
        } else if (value != 0) {
            columns_.insert(columns_.begin() + k, column);
            values_.insert(values_.begin() + k, value);
            shift_rows_after(row, 1);
        }
    }

    std::vector<long long>
    multiply_vector(const std::vector<long long>& x) const {
        std::vector<long long> product(row_starts_.size() - 1);
        for (std::size_t row = 0; row < product.size(); ++row) {
            for (int k = row_starts_[row]; k < row_starts_[row + 1]; ++k) {
                product[row] += values_[k] * x[columns_[k]];
            }
        }
        return product;
    }

private:
    // Zwraca indeks, pod którym element leży albo powinien zostać wstawiony.
    int find_index(int row, int column) const {
        const auto start = columns_.begin() + row_starts_[row];
        const auto end = columns_.begin() + row_starts_[row + 1];
        const auto found = std::lower_bound(start, end, column);
        return static_cast<int>(found - columns_.begin());
    }

    void shift_rows_after(int row, int offset) {
        for (std::size_t i = row + 1; i < row_starts_.size(); ++i) {
            row_starts_[i] += offset;
        }
    }

    // Wiersz i zajmuje indeksy [row_starts_[i], row_starts_[i + 1]).
    std::vector<int> row_starts_;
    std::vector<int> columns_;
    std::vector<long long> values_;
};

template <typename T>
void print_line(const std::vector<T>& numbers) {
    for (std::size_t i = 0; i < numbers.size(); ++i) {
        std::cout << (i > 0 ? " " : "") << numbers[i];
    }
    std::cout << '\n';
}

int main() {
    int row_count, column_count, entry_count;
    std::cin >> row_count >> column_count >> entry_count;
    std::vector<Entry> entries(entry_count);
    for (Entry& entry : entries) {
        std::cin >> entry.row >> entry.column >> entry.value;
    }
    SparseMatrix matrix(row_count, std::move(entries));
    int update_count;
    std::cin >> update_count;
    for (int i = 0; i < update_count; ++i) {
        Entry update;
        std::cin >> update.row >> update.column >> update.value;
        matrix.set_value(update.row, update.column, update.value);
    }
    std::vector<long long> x(column_count);
    for (long long& value : x) {
        std::cin >> value;
    }
    print_line(matrix.row_starts());
    print_line(matrix.columns());
    print_line(matrix.values());
    print_line(matrix.multiply_vector(x));
    int query_count;
    std::cin >> query_count;
    for (int i = 0; i < query_count; ++i) {
        int row, column;
        std::cin >> row >> column;
        std::cout << matrix.get_value(row, column) << '\n';
    }
}
