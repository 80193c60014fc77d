// Drzewo potęgowe: zmiana elementu i suma przedziału w czasie O(log n).
// Wejście: n i q, n liczb, a potem q operacji: 0 p x (dodaj) lub 1 l r.
// Wyjście: dla każdego zapytania suma przedziału [l, r).
#include <iostream>
#include <vector>

class FenwickTree {
public:
    explicit FenwickTree(const std::vector<long long>& values)
        : size_(static_cast<int>(values.size())), sums_(size_ + 1) {
        for (int i = 1; i <= size_; ++i) {
            sums_[i] += values[i - 1];
            // Suma bloku i jest już gotowa, więc przekazujemy ją rodzicowi.
            const int parent = i + (i & -i);
            if (parent <= size_) {
                sums_[parent] += sums_[i];
            }
        }
    }

    void add_value(int index, long long delta) {
        // Elementy liczymy od 0, a komórki drzewa od 1.
        for (int i = index + 1; i <= size_; i += i & -i) {
            sums_[i] += delta;
        }
    }

    long long sum_prefix(int length) const {
        long long total = 0;
        for (int i = length; i > 0; i -= i & -i) {
            total += sums_[i];
        }
        return total;
    }

    long long sum_range(int left, int right) const {
        return sum_prefix(right) - sum_prefix(left);
    }

private:
    int size_;
    // Komórka i to suma ostatnich i & -i elementów przed indeksem i.
    std::vector<long long> sums_;
};

int main() {
    std::ios::sync_with_stdio(false);
    std::cin.tie(nullptr);
    int n, q;
    std::cin >> n >> q;
    std::vector<long long> values(n);
    for (long long& value : values) {
        std::cin >> value;
    }
    FenwickTree tree(values);

    for (int i = 0; i < q; ++i) {
        int command;
        std::cin >> command;
        if (command == 0) {
            int index;
            long long delta;
            std::cin >> index >> delta;
            tree.add_value(index, delta);
        } else {
            int left, right;
            std::cin >> left >> right;
            std::cout << tree.sum_range(left, right) << '\n';
        }
    }
}
