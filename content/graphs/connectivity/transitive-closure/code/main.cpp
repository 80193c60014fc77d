// Domknięcie przechodnie grafu skierowanego: algorytm Warshalla na bitach.
// Wejście: n i m, a potem m krawędzi skierowanych u v.
// Wyjście: macierz osiągalności, n wierszy po n zer i jedynek.
#include <cstddef>
#include <cstdint>
#include <iostream>
#include <vector>

// Zastępuje `std::bitset`, którego rozmiar trzeba znać podczas kompilacji.
class BitRow {
public:
    explicit BitRow(std::size_t size)
        : words((size + WORD_BITS - 1) / WORD_BITS) {}

    bool get_bit(std::size_t j) const {
        return (words[j / WORD_BITS] >> (j % WORD_BITS)) & 1;
    }

    void set_bit(std::size_t j) {
        words[j / WORD_BITS] |= std::uint64_t{1} << (j % WORD_BITS);
    }

    BitRow& operator|=(const BitRow& other) {
        for (std::size_t i = 0; i < words.size(); ++i) {
            words[i] |= other.words[i];
        }
        return *this;
    }

private:
    static constexpr std::size_t WORD_BITS = 64;
    std::vector<std::uint64_t> words;
};

std::vector<BitRow> transitive_closure(const std::vector<BitRow>& adjacency) {
    std::vector<BitRow> reachable = adjacency;
    for (std::size_t k = 0; k < reachable.size(); ++k) {
        for (BitRow& row : reachable) {
            // Kto dochodzi do k, dojdzie wszędzie tam, dokąd dochodzi k.
            if (row.get_bit(k)) {
                row |= reachable[k];
            }
        }
    }
    return reachable;
}

int main() {
    std::ios::sync_with_stdio(false);
    int n, m;
    std::cin >> n >> m;
    std::vector<BitRow> adjacency(n, BitRow(n));
    for (int i = 0; i < m; ++i) {
        int u, v;
        std::cin >> u >> v;
        adjacency[u].set_bit(v);
    }

    for (const BitRow& row : transitive_closure(adjacency)) {
        for (int j = 0; j < n; ++j) {
            std::cout << row.get_bit(j) << (j + 1 < n ? ' ' : '\n');
        }
    }
}
