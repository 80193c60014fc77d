// Algorytm bankiera: spełnia żądanie, jeśli stan pozostanie bezpieczny.
// Wejście: n, m, q, wolne zasoby, n wierszy (przydział, maksimum), q żądań.
// Wyjście: ciąg bezpieczny lub BRAK, potem decyzje TAK, NIE, BRAK lub LIMIT.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <numeric>
#include <optional>
#include <utility>
#include <valarray>
#include <vector>

// Działania na valarray wykonują się osobno na każdej pozycji.
using Resources = std::valarray<int>;

enum class Decision { granted, unsafe, unavailable, over_limit };

struct Process {
    Resources allocation;
    Resources need;
};

bool is_within(const Resources& amounts, const Resources& limits) {
    for (std::size_t j = 0; j < amounts.size(); ++j) {
        if (amounts[j] > limits[j]) {
            return false;
        }
    }
    return true;
}

class Banker {
public:
    Banker(Resources available, std::vector<Process> processes)
        : available_(std::move(available)), processes_(std::move(processes)) {}

    std::optional<std::vector<int>> find_safe_sequence() const {
        Resources work = available_;
        auto is_runnable = [&](int id) {
            return is_within(processes_[id].need, work);
        };
        std::vector<int> pending(processes_.size());
        std::iota(pending.begin(), pending.end(), 0);
        std::vector<int> sequence;
        while (!pending.empty()) {
            auto next =
                std::find_if(pending.begin(), pending.end(), is_runnable);
            if (next == pending.end()) {
                return std::nullopt;
            }
            // Zasobów w work nie ubywa, więc wyboru nie trzeba cofać.
            work += processes_[*next].allocation;
            sequence.push_back(*next);
            pending.erase(next);
        }
        return sequence;
    }

    Decision request_resources(int id, const Resources& amounts) {
        Process& process = processes_[id];
        if (!is_within(amounts, process.need)) {
            return Decision::over_limit;
        }
        if (!is_within(amounts, available_)) {
            return Decision::unavailable;
        }
        move_resources(process, amounts);
        if (!find_safe_sequence()) {
            move_resources(process, -amounts);
            return Decision::unsafe;
        }
        return Decision::granted;
    }

private:
    // Ujemne ilości cofają przydział.
    void move_resources(Process& process, const Resources& amounts) {
        available_ -= amounts;
        process.need -= amounts;
        process.allocation += amounts;
    }

    Resources available_;
    std::vector<Process> processes_;
};

Resources read_vector(std::size_t m) {
    Resources amounts(m);
    for (int& amount : amounts) {
        std::cin >> amount;
    }
    return amounts;
}

int main() {
    const char* labels[] = {"TAK", "NIE", "BRAK", "LIMIT"};
    int n, m, request_count;
    std::cin >> n >> m >> request_count;
    Resources available = read_vector(m);
    std::vector<Process> processes(n);
    for (Process& process : processes) {
        process.allocation = read_vector(m);
        Resources maximum = read_vector(m);
        process.need = maximum - process.allocation;
    }
    Banker banker(std::move(available), std::move(processes));
    if (auto sequence = banker.find_safe_sequence()) {
        for (int i = 0; i < n; ++i) {
            std::cout << (*sequence)[i] << (i + 1 < n ? ' ' : '\n');
        }
    } else {
        std::cout << "BRAK\n";
    }
    for (int i = 0; i < request_count; ++i) {
        int id;
        std::cin >> id;
        Decision decision = banker.request_resources(id, read_vector(m));
        std::cout << labels[static_cast<int>(decision)] << '\n';
    }
}
