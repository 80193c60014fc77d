// Algorytm Mo: liczba różnych wartości w każdym z podanych przedziałów.
// Wejście: n i q, potem n liczb oraz q par l r.
// Wyjście: dla każdej pary liczba różnych wartości w przedziale [l, r).
#include <algorithm>
#include <cmath>
#include <iostream>
#include <map>
#include <numeric>
#include <utility>
#include <vector>

struct Query {
    int start;
    int stop;
};

// Zawartość okna: numery wartości od 0 do size - 1.
class DistinctCounter {
public:
    explicit DistinctCounter(int size) : counts_(size) {}

    void add_value(int value) {
        if (++counts_[value] == 1) {
            ++distinct_count_;
        }
    }

    void remove_value(int value) {
        if (--counts_[value] == 0) {
            --distinct_count_;
        }
    }

    int get_distinct_count() const { return distinct_count_; }

private:
    std::vector<int> counts_;
    int distinct_count_ = 0;
};

// Zastępuje wartości numerami, które mogą być indeksami liczników.
std::vector<int> compress_values(const std::vector<int>& values) {
    std::map<int, int> id_by_value;
    std::vector<int> ids;
    for (const int value : values) {
        id_by_value.try_emplace(value, static_cast<int>(id_by_value.size()));
        ids.push_back(id_by_value[value]);
    }
    return ids;
}

// Zwraca numery zapytań w kolejności ich obsługi.
std::vector<int> order_queries(const std::vector<Query>& queries, int n) {
    const int q = static_cast<int>(queries.size());
    const int block_size =
        std::max(1, static_cast<int>(n / std::sqrt(std::max(1, q))));
    const auto get_key = [&](int i) {
        return std::pair(queries[i].start / block_size, queries[i].stop);
    };
    std::vector<int> order(q);
    std::iota(order.begin(), order.end(), 0);
    std::sort(order.begin(), order.end(),
              [&](int i, int j) { return get_key(i) < get_key(j); });
    return order;
}

std::vector<int> run_mo_algorithm(const std::vector<int>& values,
                                  const std::vector<Query>& queries) {
    const int n = static_cast<int>(values.size());
    const std::vector<int> ids = compress_values(values);
    DistinctCounter counter(n);
    std::vector<int> answers(queries.size());
    int left = 0;
    int right = 0;
    for (const int index : order_queries(queries, n)) {
        const auto [start, stop] = queries[index];
        // Najpierw poszerzamy okno, żeby liczniki nie spadły poniżej zera.
        while (left > start) {
            counter.add_value(ids[--left]);
        }
        while (right < stop) {
            counter.add_value(ids[right++]);
        }
        while (left < start) {
            counter.remove_value(ids[left++]);
        }
        while (right > stop) {
            counter.remove_value(ids[--right]);
        }
        answers[index] = counter.get_distinct_count();
    }
    return answers;
}

int main() {
    std::ios::sync_with_stdio(false);
    int n, q;
    std::cin >> n >> q;
    std::vector<int> values(n);
    for (int& value : values) {
        std::cin >> value;
    }
    std::vector<Query> queries(q);
    for (Query& query : queries) {
        std::cin >> query.start >> query.stop;
    }

    for (const int answer : run_mo_algorithm(values, queries)) {
        std::cout << answer << '\n';
    }
}
