// Programowanie dynamiczne na maskach bitowych: najtańszy przydział zadań.
// Wejście: n (najwyżej 20), a potem koszty n zadań dla każdej z n osób.
// Wyjście: najmniejszy łączny koszt, a pod nim zadania kolejnych osób.
#include <bitset>
#include <iostream>
#include <limits>
#include <vector>

struct Assignment {
    long long cost;
    std::vector<int> tasks;
};

Assignment assign_tasks(const std::vector<std::vector<int>>& costs) {
    const int n = static_cast<int>(costs.size());
    const unsigned full_mask = (1U << n) - 1;
    std::vector<long long> best_costs(full_mask + 1);
    std::vector<int> last_tasks(full_mask + 1);
    for (unsigned mask = 1; mask <= full_mask; ++mask) {
        // Zadania z maski dostało tyle pierwszych osób, ile ma ona jedynek.
        const auto person = std::bitset<32>(mask).count() - 1;
        best_costs[mask] = std::numeric_limits<long long>::max();
        for (int task = 0; task < n; ++task) {
            const unsigned bit = 1U << task;
            if ((mask & bit) == 0) {
                continue;
            }
            const long long cost = best_costs[mask ^ bit] + costs[person][task];
            if (cost < best_costs[mask]) {
                best_costs[mask] = cost;
                last_tasks[mask] = task;
            }
        }
    }

    // Cofamy zapamiętane wybory, od ostatniej osoby do pierwszej.
    std::vector<int> tasks(n);
    unsigned remaining = full_mask;
    for (int person = n - 1; person >= 0; --person) {
        tasks[person] = last_tasks[remaining];
        remaining ^= 1U << tasks[person];
    }
    return {best_costs[full_mask], tasks};
}

int main() {
    int n = 0;
    std::cin >> n;
    std::vector costs(n, std::vector<int>(n));
    for (auto& row : costs) {
        for (int& cost : row) {
            std::cin >> cost;
        }
    }

    const auto [cost, tasks] = assign_tasks(costs);

    std::cout << cost << '\n';
    for (int person = 0; person < n; ++person) {
        std::cout << (person > 0 ? " " : "") << tasks[person];
    }
    std::cout << '\n';
}
