// Adresowanie otwarte z haszowaniem podwójnym: zbiór liczb całkowitych.
// Wejście: q, a potem q poleceń: + x (wstaw), - x (usuń), ? x (szukaj).
// Wyjście: TAK lub NIE dla każdego wyszukiwania.
#include <algorithm>
#include <iostream>
#include <optional>
#include <utility>
#include <vector>

class OpenAddressingSet {
public:
    OpenAddressingSet() : cells_(min_capacity) {}

    int capacity() const { return static_cast<int>(cells_.size()); }

    bool contains(long long key) const { return find_index(key).has_value(); }

    void insert(long long key) {
        if (contains(key)) {
            return;
        }
        place_key(key);
        ++size_;
        if (2 * used_count_ > capacity()) {
            rebuild_table();
        }
    }

    void remove(long long key) {
        if (std::optional<int> index = find_index(key)) {
            cells_[*index].state = State::tombstone;
            --size_;
        }
    }

private:
    enum class State { empty, occupied, tombstone };

    struct Cell {
        State state = State::empty;
        long long key = 0;
    };

    static constexpr int min_capacity = 11;

    static bool is_prime(int number) {
        for (int divisor = 2; divisor <= number / divisor; ++divisor) {
            if (number % divisor == 0) {
                return false;
            }
        }
        return number >= 2;
    }

    // Wynik jest nieujemny także dla ujemnego klucza.
    static int get_remainder(long long key, int modulus) {
        return static_cast<int>((key % modulus + modulus) % modulus);
    }

    // Rozmiar jest liczbą pierwszą, więc każdy krok obchodzi całą tablicę.
    int get_next_index(int index, long long key) const {
        int step = 1 + get_remainder(key, capacity() - 1);
        return (index + step) % capacity();
    }

    std::optional<int> find_index(long long key) const {
        // Pętla się skończy, bo ponad połowa komórek jest pusta.
        int index = get_remainder(key, capacity());
        while (cells_[index].state != State::empty) {
            const Cell& cell = cells_[index];
            if (cell.state == State::occupied && cell.key == key) {
                return index;
            }
            index = get_next_index(index, key);
        }
        return std::nullopt;
    }

    void place_key(long long key) {
        int index = get_remainder(key, capacity());
        while (cells_[index].state == State::occupied) {
            index = get_next_index(index, key);
        }
        if (cells_[index].state == State::empty) {
            ++used_count_;
        }
        cells_[index] = {State::occupied, key};
    }

    void rebuild_table() {
        int new_capacity = std::max(min_capacity, 4 * size_);
        while (!is_prime(new_capacity)) {
            ++new_capacity;
        }
        std::vector<Cell> old_cells = std::move(cells_);
        cells_ = std::vector<Cell>(new_capacity);
        used_count_ = 0;
        for (const Cell& cell : old_cells) {
            if (cell.state == State::occupied) {
                place_key(cell.key);
            }
        }
    }

    std::vector<Cell> cells_;
    int size_ = 0;
    int used_count_ = 0; // klucze razem z nagrobkami
};

int main() {
    int q;
    std::cin >> q;
    OpenAddressingSet keys;
    for (int i = 0; i < q; ++i) {
        char command;
        long long key;
        std::cin >> command >> key;
        if (command == '+') {
            keys.insert(key);
        } else if (command == '-') {
            keys.remove(key);
        } else {
            std::cout << (keys.contains(key) ? "TAK\n" : "NIE\n");
        }
    }
}
