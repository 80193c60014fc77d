// Najdłuższy spójny podciąg niemalejący (przy remisie pierwszy).
// Wejście: n, a potem n liczb.
// Wyjście: długość podciągu, a pod nią jego elementy.
#include <cstddef>
#include <iostream>
#include <vector>

struct Run {
    std::size_t start = 0;
    std::size_t length = 0;
};

Run find_longest_run(const std::vector<int>& values) {
    Run best;
    std::size_t start = 0;
    for (std::size_t i = 0; i < values.size(); ++i) {
        // Element mniejszy od poprzednika otwiera nową serię.
        if (i > 0 && values[i] < values[i - 1]) {
            start = i;
        }
        // Mierzymy w każdym kroku, bo ostatniej serii nie kończy spadek.
        const std::size_t length = i - start + 1;
        if (length > best.length) {
            best = {start, length};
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

    const auto [start, length] = find_longest_run(values);

    std::cout << length << '\n';
    for (std::size_t i = 0; i < length; ++i) {
        std::cout << (i > 0 ? " " : "") << values[start + i];
    }
    std::cout << '\n';
}
