// Szkic Count-Min: szacuje z góry liczbę wystąpień klucza.
// Wejście: d, w i q, a potem q poleceń: + x c (dolicz), ? x (oszacuj).
// Wyjście: oszacowanie dla każdego pytania.
#include <algorithm>
#include <cstddef>
#include <cstdint>
#include <iostream>
#include <limits>
#include <random>
#include <vector>

// Klucze to liczby od 0 do prime - 1.
class CountMinSketch {
public:
    CountMinSketch(std::size_t depth, std::size_t width, unsigned seed)
        : rows_(depth) {
        // Generator liniowy z mnożnikiem 48271 i modułem 2^31 - 1.
        std::minstd_rand generator(seed);
        for (Row& row : rows_) {
            row.a = generator();
            row.b = generator();
            row.counters.resize(width);
        }
    }

    void add(int key, long long count) {
        for (Row& row : rows_) {
            row.counters[row.get_column(key)] += count;
        }
    }

    long long estimate_count(int key) const {
        // Kolizje tylko zawyżają liczniki, więc najmniejszy jest najlepszy.
        long long estimate = std::numeric_limits<long long>::max();
        for (const Row& row : rows_) {
            estimate = std::min(estimate, row.counters[row.get_column(key)]);
        }
        return estimate;
    }

private:
    static constexpr std::uint64_t prime = 2147483647;

    struct Row {
        std::uint64_t a;
        std::uint64_t b;
        std::vector<long long> counters;

        std::size_t get_column(int key) const {
            return (a * key + b) % prime % counters.size();
        }
    };

    std::vector<Row> rows_;
};

int main() {
    int depth, width, command_count;
    std::cin >> depth >> width >> command_count;
    CountMinSketch sketch(depth, width, 123456789);
    for (int i = 0; i < command_count; ++i) {
        char command;
        int key;
        std::cin >> command >> key;
        if (command == '+') {
            long long count;
            std::cin >> count;
            sketch.add(key, count);
        } else {
            std::cout << sketch.estimate_count(key) << '\n';
        }
    }
}
