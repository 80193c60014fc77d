// Najdłuższy podciąg ściśle rosnący w czasie O(n log n).
// Wejście: n, a potem n liczb.
// Wyjście: długość podciągu, a pod nią jego elementy.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <vector>

constexpr int NONE = -1;

std::vector<int> find_longest_increasing(const std::vector<int>& values) {
    const int count = static_cast<int>(values.size());
    // tails[k] to najmniejsza końcówka podciągu rosnącego długości k + 1.
    std::vector<int> tails;
    std::vector<int> tail_indexes(count);
    std::vector<int> previous(count);
    for (int i = 0; i < count; ++i) {
        auto tail = std::lower_bound(tails.begin(), tails.end(), values[i]);
        const auto k = tail - tails.begin();
        previous[i] = k > 0 ? tail_indexes[k - 1] : NONE;
        tail_indexes[k] = i;
        if (tail == tails.end()) {
            tails.push_back(values[i]);
        } else {
            *tail = values[i];
        }
    }

    // Same końcówki nie muszą tworzyć podciągu, więc idziemy po poprzednikach.
    std::vector<int> subsequence;
    int index = tails.empty() ? NONE : tail_indexes[tails.size() - 1];
    while (index != NONE) {
        subsequence.push_back(values[index]);
        index = previous[index];
    }
    std::reverse(subsequence.begin(), subsequence.end());
    return subsequence;
}

int main() {
    std::size_t count = 0;
    std::cin >> count;
    std::vector<int> values(count);
    for (int& value : values) {
        std::cin >> value;
    }

    const std::vector<int> subsequence = find_longest_increasing(values);

    std::cout << subsequence.size() << '\n';
    for (std::size_t k = 0; k < subsequence.size(); ++k) {
        std::cout << (k > 0 ? " " : "") << subsequence[k];
    }
    std::cout << '\n';
}
