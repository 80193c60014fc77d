// Nawiasowanie iloczynu macierzy: wybiera najtańszą kolejność mnożeń.
// Wejście: liczba macierzy n (co najmniej 1), a potem n + 1 wymiarów.
// Wyjście: najmniejsza liczba mnożeń, a pod nią iloczyn z nawiasami.
#include <cstddef>
#include <iostream>
#include <limits>
#include <string>
#include <utility>
#include <vector>

// Lewy czynnik iloczynu i..j kończy się na macierzy splits[i][j].
using Splits = std::vector<std::vector<std::size_t>>;

struct ChainOrder {
    long long cost;
    Splits splits;
};

ChainOrder find_matrix_chain_order(const std::vector<long long>& dimensions) {
    const std::size_t n = dimensions.size() - 1;
    std::vector costs(n, std::vector<long long>(n));
    Splits splits(n, std::vector<std::size_t>(n));
    // Przedział korzysta tylko z krótszych, więc te liczymy wcześniej.
    for (std::size_t length = 2; length <= n; ++length) {
        for (std::size_t i = 0; i + length <= n; ++i) {
            const std::size_t j = i + length - 1;
            const long long result_size = dimensions[i] * dimensions[j + 1];
            costs[i][j] = std::numeric_limits<long long>::max();
            for (std::size_t k = i; k < j; ++k) {
                const long long cost = costs[i][k] + costs[k + 1][j] +
                                       result_size * dimensions[k + 1];
                if (cost < costs[i][j]) {
                    costs[i][j] = cost;
                    splits[i][j] = k;
                }
            }
        }
    }
    return {costs[0][n - 1], std::move(splits)};
}

std::string format_product(const Splits& splits, std::size_t i, std::size_t j) {
    if (i == j) {
        return "A" + std::to_string(i);
    }
    const std::string left = format_product(splits, i, splits[i][j]);
    const std::string right = format_product(splits, splits[i][j] + 1, j);
    return "(" + left + " " + right + ")";
}

int main() {
    std::size_t n = 0;
    std::cin >> n;
    std::vector<long long> dimensions(n + 1);
    for (long long& dimension : dimensions) {
        std::cin >> dimension;
    }

    const auto [cost, splits] = find_matrix_chain_order(dimensions);

    std::cout << cost << '\n' << format_product(splits, 0, n - 1) << '\n';
}
