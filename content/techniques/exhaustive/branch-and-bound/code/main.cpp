// Metoda podziału i ograniczeń: dyskretny problem plecakowy.
// Wejście: n i udźwig, a potem n par: waga i wartość.
// Wyjście: największa wartość, a pod nią numery wziętych przedmiotów.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <utility>
#include <vector>

struct Item {
    int id;
    long long weight;
    long long value;
};

struct Solution {
    long long value = 0;
    std::vector<int> ids;
};

class BranchAndBound {
public:
    explicit BranchAndBound(std::vector<Item> items)
        : items_(std::move(items)) {
        // Ograniczenie jest poprawne tylko dla tej kolejności.
        std::sort(items_.begin(), items_.end(), has_higher_density);
    }

    Solution find_optimum(long long max_weight) {
        best_ = {};
        visit_node(0, max_weight, 0);
        return best_;
    }

private:
    static bool has_higher_density(const Item& a, const Item& b) {
        return a.value * b.weight > b.value * a.weight;
    }

    void visit_node(std::size_t i, long long capacity, long long value) {
        if (value > best_.value) {
            best_ = {value, taken_ids_};
        }
        // Ten warunek kończy też rekurencję po ostatnim przedmiocie.
        if (compute_bound(i, capacity, value) <= best_.value) {
            return;
        }
        const Item& item = items_[i];
        if (item.weight <= capacity) {
            taken_ids_.push_back(item.id);
            visit_node(i + 1, capacity - item.weight, value + item.value);
            taken_ids_.pop_back();
        }
        visit_node(i + 1, capacity, value);
    }

    // Dopełnia plecak zachłannie, pozwalając przeciąć ostatni przedmiot.
    long long compute_bound(std::size_t start, long long capacity,
                            long long value) const {
        for (std::size_t i = start; i < items_.size(); ++i) {
            const Item& item = items_[i];
            if (item.weight > capacity) {
                return value + capacity * item.value / item.weight;
            }
            capacity -= item.weight;
            value += item.value;
        }
        return value;
    }

    std::vector<Item> items_;
    std::vector<int> taken_ids_;
    Solution best_;
};

int main() {
    int n;
    long long max_weight;
    std::cin >> n >> max_weight;
    std::vector<Item> items(n);
    for (int id = 0; id < n; ++id) {
        items[id].id = id;
        std::cin >> items[id].weight >> items[id].value;
    }

    auto [value, ids] = BranchAndBound(items).find_optimum(max_weight);

    std::sort(ids.begin(), ids.end());
    std::cout << value << '\n';
    for (std::size_t i = 0; i < ids.size(); ++i) {
        std::cout << (i > 0 ? " " : "") << ids[i];
    }
    std::cout << '\n';
}
