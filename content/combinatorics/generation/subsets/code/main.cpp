// Generowanie podzbiorów: za pomocą masek bitowych i rekurencyjnie.
// Wejście: n, a potem n liczb.
// Wyjście: podzbiory z pierwszej metody, pusty wiersz i podzbiory z drugiej.
#include <cstddef>
#include <functional>
#include <iostream>
#include <vector>

using Visitor = std::function<void(const std::vector<int>&)>;

// Maska typu int wystarcza dla najwyżej 30 elementów.
void generate_subsets(const std::vector<int>& values, const Visitor& visit) {
    for (int mask = 0; mask < (1 << values.size()); mask++) {
        std::vector<int> subset;
        for (std::size_t i = 0; i < values.size(); i++) {
            // Bit o wadze 2^i mówi, czy bierzemy element o indeksie i.
            if ((mask & (1 << i)) != 0) {
                subset.push_back(values[i]);
            }
        }
        visit(subset);
    }
}

void extend_subset(const std::vector<int>& values, std::size_t index,
                   std::vector<int>& subset, const Visitor& visit) {
    if (index == values.size()) {
        visit(subset);
        return;
    }
    extend_subset(values, index + 1, subset, visit);
    subset.push_back(values[index]);
    extend_subset(values, index + 1, subset, visit);
    // Podzbiór wraca do stanu sprzed tego wywołania.
    subset.pop_back();
}

void generate_subsets_recursive(const std::vector<int>& values,
                                const Visitor& visit) {
    std::vector<int> subset;
    extend_subset(values, 0, subset, visit);
}

void print_subset(const std::vector<int>& subset) {
    std::cout << '{';
    for (std::size_t i = 0; i < subset.size(); i++) {
        std::cout << (i > 0 ? ", " : "") << subset[i];
    }
    std::cout << "}\n";
}

int main() {
    std::size_t n = 0;
    std::cin >> n;
    std::vector<int> values(n);
    for (int& value : values) {
        std::cin >> value;
    }
    generate_subsets(values, print_subset);
    std::cout << '\n';
    generate_subsets_recursive(values, print_subset);
}
