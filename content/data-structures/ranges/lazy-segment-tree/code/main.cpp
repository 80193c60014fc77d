// Drzewo przedziałowe z leniwą propagacją: dodawanie i suma na przedziale.
// Wejście: n i q, n liczb, a potem q operacji: 0 l r x (dodaj) lub 1 l r.
// Wyjście: dla każdego zapytania suma przedziału [l, r).
#include <iostream>
#include <vector>

class LazySegmentTree {
public:
    explicit LazySegmentTree(const std::vector<long long>& values)
        : size_(static_cast<int>(values.size())), sums_(4 * values.size()),
          pending_(4 * values.size()) {
        if (!values.empty()) {
            build_node(1, 0, size_, values);
        }
    }

    void add_to_range(int left, int right, long long delta) {
        update_node(1, 0, size_, left, right, delta);
    }

    // Metoda nie jest const, bo zapytanie też spycha zaległości.
    long long sum_range(int left, int right) {
        return query_node(1, 0, size_, left, right);
    }

private:
    int size_;
    std::vector<long long> sums_;
    // Przyrost wliczony do sumy węzła, ale jeszcze nie do sum jego dzieci.
    std::vector<long long> pending_;

    // W metodach pomocniczych węzeł v odpowiada za przedział [start, stop).
    void build_node(int v, int start, int stop,
                    const std::vector<long long>& values) {
        if (stop - start == 1) {
            sums_[v] = values[start];
            return;
        }
        const int middle = (start + stop) / 2;
        build_node(2 * v, start, middle, values);
        build_node(2 * v + 1, middle, stop, values);
        sums_[v] = sums_[2 * v] + sums_[2 * v + 1];
    }

    void apply_delta(int v, int length, long long delta) {
        sums_[v] += delta * length;
        pending_[v] += delta;
    }

    void push_pending(int v, int start, int middle, int stop) {
        apply_delta(2 * v, middle - start, pending_[v]);
        apply_delta(2 * v + 1, stop - middle, pending_[v]);
        pending_[v] = 0;
    }

    void update_node(int v, int start, int stop, int left, int right,
                     long long delta) {
        if (right <= start || stop <= left) {
            return;
        }
        if (left <= start && stop <= right) {
            apply_delta(v, stop - start, delta);
            return;
        }
        const int middle = (start + stop) / 2;
        // Dzieci muszą być aktualne, bo zaraz obliczymy z nich sumę węzła.
        push_pending(v, start, middle, stop);
        update_node(2 * v, start, middle, left, right, delta);
        update_node(2 * v + 1, middle, stop, left, right, delta);
        sums_[v] = sums_[2 * v] + sums_[2 * v + 1];
    }

    long long query_node(int v, int start, int stop, int left, int right) {
        if (right <= start || stop <= left) {
            return 0;
        }
        if (left <= start && stop <= right) {
            return sums_[v];
        }
        const int middle = (start + stop) / 2;
        push_pending(v, start, middle, stop);
        return query_node(2 * v, start, middle, left, right) +
               query_node(2 * v + 1, middle, stop, left, right);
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
    LazySegmentTree tree(values);

    for (int i = 0; i < q; ++i) {
        int command, left, right;
        std::cin >> command >> left >> right;
        if (command == 0) {
            long long delta;
            std::cin >> delta;
            tree.add_to_range(left, right, delta);
        } else {
            std::cout << tree.sum_range(left, right) << '\n';
        }
    }
}
