// Wyszukiwanie idola: osoby znanej wszystkim, która sama nie zna nikogo.
// Wejście: n, a potem macierz n na n; 1 w wierszu i, kolumnie j: i zna j.
// Wyjście: numer idola (od zera) albo BRAK.
#include <cstddef>
#include <iostream>
#include <optional>
#include <vector>

using Matrix = std::vector<std::vector<bool>>;

bool is_celebrity(const Matrix& knows, std::size_t candidate) {
    for (std::size_t person = 0; person < knows.size(); ++person) {
        if (person == candidate) {
            continue;
        }
        if (knows[candidate][person] || !knows[person][candidate]) {
            return false;
        }
    }
    return true;
}

std::optional<std::size_t> find_celebrity(const Matrix& knows) {
    std::size_t candidate = 0;
    for (std::size_t person = 1; person < knows.size(); ++person) {
        // Kandydat odpada, jeśli zna tę osobę; inaczej odpada ona.
        if (knows[candidate][person]) {
            candidate = person;
        }
    }
    // Eliminacja wykluczyła pozostałych, ale nie potwierdziła kandydata.
    if (is_celebrity(knows, candidate)) {
        return candidate;
    }
    return std::nullopt;
}

int main() {
    std::ios::sync_with_stdio(false);
    std::size_t count = 0;
    std::cin >> count;
    Matrix knows(count);
    for (std::vector<bool>& row : knows) {
        for (std::size_t j = 0; j < count; ++j) {
            bool answer = false;
            std::cin >> answer;
            row.push_back(answer);
        }
    }

    const auto celebrity = find_celebrity(knows);
    if (celebrity.has_value()) {
        std::cout << *celebrity << '\n';
    } else {
        std::cout << "BRAK\n";
    }
}
