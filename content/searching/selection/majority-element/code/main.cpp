// Wyszukiwanie lidera: znajduje wartość zajmującą ponad połowę ciągu.
// Wejście: n, a potem n liczb.
// Wyjście: lider albo BRAK.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <optional>
#include <vector>

std::optional<int> find_majority(const std::vector<int>& values) {
    int candidate = 0;
    // Przeczytane liczby to pary różnych wartości i surplus kopii kandydata.
    int surplus = 0;
    for (const int value : values) {
        if (surplus == 0) {
            candidate = value;
        }
        surplus += value == candidate ? 1 : -1;
    }

    // Jakiś kandydat zostaje także wtedy, gdy lidera nie ma.
    const std::size_t occurrence_count =
        std::count(values.begin(), values.end(), candidate);
    if (occurrence_count > values.size() / 2) {
        return candidate;
    }
    return std::nullopt;
}

int main() {
    std::ios::sync_with_stdio(false);
    int count = 0;
    std::cin >> count;
    std::vector<int> values(count);
    for (int& value : values) {
        std::cin >> value;
    }

    const std::optional<int> majority = find_majority(values);
    if (majority.has_value()) {
        std::cout << *majority << '\n';
    } else {
        std::cout << "BRAK\n";
    }
}
