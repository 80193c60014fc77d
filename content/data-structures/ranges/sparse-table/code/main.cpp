// Tablica rzadka: minimum przedziału niezmiennej tablicy w czasie stałym.
// Wejście: n i q, potem n liczb oraz q par l r, w których l < r.
// Wyjście: dla każdej pary minimum przedziału [l, r).
#include <algorithm>
#include <iostream>
#include <vector>

class SparseTable {
public:
    explicit SparseTable(const std::vector<int>& values)
        : logarithms_(values.size() + 1) {
        const int n = static_cast<int>(values.size());
        for (int length = 2; length <= n; ++length) {
            logarithms_[length] = logarithms_[length / 2] + 1;
        }
        levels_.resize(logarithms_[n] + 1);
        levels_[0] = values;
        for (int k = 1; k <= logarithms_[n]; ++k) {
            const int half = 1 << (k - 1);
            const std::vector<int>& previous = levels_[k - 1];
            levels_[k].resize(n - 2 * half + 1);
            for (int i = 0; i + 2 * half <= n; ++i) {
                levels_[k][i] = std::min(previous[i], previous[i + half]);
            }
        }
    }

    // Przedział [start, stop) nie może być pusty.
    int get_minimum(int start, int stop) const {
        const int k = logarithms_[stop - start];
        // Odcinki mogą na siebie zachodzić: to nie zmienia minimum.
        return std::min(levels_[k][start], levels_[k][stop - (1 << k)]);
    }

private:
    // Logarytmy dwójkowe długości, zaokrąglone w dół.
    std::vector<int> logarithms_;
    // Poziom k zawiera minima wszystkich odcinków długości 2^k.
    std::vector<std::vector<int>> levels_;
};

int main() {
    std::ios::sync_with_stdio(false);
    std::cin.tie(nullptr);
    int n, q;
    std::cin >> n >> q;
    std::vector<int> values(n);
    for (int& value : values) {
        std::cin >> value;
    }

    const SparseTable table(values);
    for (int i = 0; i < q; ++i) {
        int start, stop;
        std::cin >> start >> stop;
        std::cout << table.get_minimum(start, stop) << '\n';
    }
}
