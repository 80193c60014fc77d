// Algorytm Kadane'a: niepusty spójny podciąg o największej sumie.
// Wejście: n (co najmniej 1), a potem n liczb.
// Wyjście: największa suma, a pod nią indeksy końców fragmentu.
#include <cstddef>
#include <iostream>
#include <vector>

struct Subarray {
    long long sum;
    std::size_t left;
    std::size_t right;
};

// Tablica values nie może być pusta.
Subarray find_maximum_subarray(const std::vector<int>& values) {
    Subarray best{values[0], 0, 0};
    // Suma i początek najlepszego fragmentu o końcu w bieżącym elemencie.
    long long current_sum = values[0];
    std::size_t start = 0;
    for (std::size_t i = 1; i < values.size(); ++i) {
        // Przedłużać opłaca się tylko fragment o dodatniej sumie.
        if (current_sum > 0) {
            current_sum += values[i];
        } else {
            current_sum = values[i];
            start = i;
        }
        if (current_sum > best.sum) {
            best = {current_sum, start, i};
        }
    }
    return best;
}

int main() {
    std::size_t count = 0;
    std::cin >> count;
    std::vector<int> values(count);
    for (int& value : values) {
        std::cin >> value;
    }

    const auto [sum, left, right] = find_maximum_subarray(values);

    std::cout << sum << '\n' << left << ' ' << right << '\n';
}
