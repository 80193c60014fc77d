// Haszowanie kukułcze: każdy klucz leży w jednej z dwóch komórek.
// Wejście: q, a potem q poleceń: + x (wstaw), - x (usuń), ? x (szukaj).
// Wyjście: TAK lub NIE dla każdego wyszukiwania.
#include <array>
#include <cstddef>
#include <cstdint>
#include <iostream>
#include <optional>
#include <random>
#include <utility>
#include <vector>

class CuckooHashSet {
public:
    explicit CuckooHashSet(unsigned seed) : generator_(seed) {
        reset_tables(initial_table_length);
    }

    bool contains(long long key) const { return find_index(key).has_value(); }

    void insert(long long key) {
        if (contains(key)) {
            return;
        }
        ++size_;
        if (size_ > max_load_factor * cells_.size()) {
            rehash_keys(2 * m_, key);
        } else if (Cell evicted = place_key(key)) {
            rehash_keys(m_, *evicted);
        }
    }

    void remove(long long key) {
        if (auto index = find_index(key)) {
            cells_[*index].reset();
            --size_;
        }
    }

private:
    using Cell = std::optional<long long>;

    static constexpr std::size_t initial_table_length = 8;
    static constexpr double max_load_factor = 0.4;
    static constexpr int max_evictions = 100;
    static constexpr int key_bytes = 8;

    void reset_tables(std::size_t m) {
        m_ = m;
        cells_.assign(2 * m, std::nullopt);
        for (auto& row : byte_hashes_) {
            for (std::uint32_t& hash : row) {
                hash = generator_();
            }
        }
    }

    std::size_t get_index(int side, std::uint64_t key) const {
        std::uint32_t hash = 0;
        for (int i = 0; i < key_bytes; ++i) {
            hash ^= byte_hashes_[side * key_bytes + i][key & 0xFF];
            key >>= 8;
        }
        return side * m_ + hash % m_;
    }

    std::optional<std::size_t> find_index(long long key) const {
        for (int side = 0; side < 2; ++side) {
            std::size_t index = get_index(side, key);
            if (cells_[index] == key) {
                return index;
            }
        }
        return std::nullopt;
    }

    // Zwraca klucz, który został bez miejsca, o ile taki jest.
    Cell place_key(long long key) {
        Cell pending = key;
        for (int turn = 0; pending && turn < max_evictions; ++turn) {
            std::swap(pending, cells_[get_index(turn % 2, *pending)]);
        }
        return pending;
    }

    bool place_keys(const std::vector<Cell>& cells) {
        for (const Cell& cell : cells) {
            if (cell && place_key(*cell).has_value()) {
                return false;
            }
        }
        return true;
    }

    void rehash_keys(std::size_t m, long long extra_key) {
        std::vector<Cell> old_cells = std::move(cells_);
        old_cells.push_back(extra_key);
        do {
            reset_tables(m);
        } while (!place_keys(old_cells));
    }

    // Pierwsze m_ komórek to tablica 0, następne m_ to tablica 1.
    std::vector<Cell> cells_;
    std::size_t m_ = 0;
    std::size_t size_ = 0;
    // Każda z dwóch funkcji ma osobną tabelę dla każdego bajtu klucza.
    std::array<std::array<std::uint32_t, 256>, 2 * key_bytes> byte_hashes_;
    // Generator liniowy z mnożnikiem 48271 i modułem 2^31 - 1.
    std::minstd_rand generator_;
};

int main() {
    int q;
    std::cin >> q;
    CuckooHashSet keys(123456789);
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
