// Dekompozycja pierwiastkowa: dodawanie na przedziale i suma przedziału.
// Wejście: n, q, n liczb i q operacji: 0 l r x (dodaj x) lub 1 l r (suma).
// Wyjście: dla każdego zapytania suma przedziału [l, r).
#include <algorithm>
#include <cmath>
#include <iostream>
#include <vector>

class SqrtDecomposition {
public:
    explicit SqrtDecomposition(const std::vector<long long>& values)
        : values_(values) {
        const int n = static_cast<int>(values.size());
        block_size_ = std::max(1, static_cast<int>(std::sqrt(n)));
        const int block_count = (n + block_size_ - 1) / block_size_;
        sums_.resize(block_count);
        pending_.resize(block_count);
        for (int i = 0; i < n; ++i) {
            sums_[i / block_size_] += values[i];
        }
    }

    void add_to_range(int start, int stop, long long delta) {
        int i = start;
        while (i < stop) {
            const int block = i / block_size_;
            if (is_full_block(i, stop)) {
                pending_[block] += delta;
                sums_[block] += block_size_ * delta;
                i += block_size_;
            } else {
                values_[i] += delta;
                sums_[block] += delta;
                ++i;
            }
        }
    }

    long long get_sum(int start, int stop) const {
        long long total = 0;
        int i = start;
        while (i < stop) {
            const int block = i / block_size_;
            if (is_full_block(i, stop)) {
                total += sums_[block];
                i += block_size_;
            } else {
                total += values_[i] + pending_[block];
                ++i;
            }
        }
        return total;
    }

private:
    int block_size_;
    std::vector<long long> values_;
    std::vector<long long> sums_;
    // Dodatki bloków są wliczone w sumy, ale nie w elementy.
    std::vector<long long> pending_;

    // Krótszy ostatni blok zawsze obsługujemy element po elemencie.
    bool is_full_block(int index, int stop) const {
        return index % block_size_ == 0 && index + block_size_ <= stop;
    }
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

    SqrtDecomposition blocks(values);
    for (int i = 0; i < q; ++i) {
        int operation, start, stop;
        std::cin >> operation >> start >> stop;
        if (operation == 0) {
            long long delta;
            std::cin >> delta;
            blocks.add_to_range(start, stop, delta);
        } else {
            std::cout << blocks.get_sum(start, stop) << '\n';
        }
    }
}
