// Optymalne drzewo poszukiwań z przyspieszeniem Knutha.
// Wejście: n, a potem częstości kluczy 0, 1, ..., n - 1.
// Wyjście: najmniejszy koszt, a pod nim klucze drzewa w kolejności preorder.
#include <iostream>
#include <limits>
#include <vector>

struct SearchTree {
    long long cost;
    std::vector<int> preorder;
};

void collect_preorder(const std::vector<std::vector<int>>& roots, int i, int j,
                      std::vector<int>& preorder) {
    if (i < j) {
        const int root = roots[i][j];
        preorder.push_back(root);
        collect_preorder(roots, i, root, preorder);
        collect_preorder(roots, root + 1, j, preorder);
    }
}

SearchTree find_optimal_bst(const std::vector<int>& frequencies) {
    const int n = static_cast<int>(frequencies.size());
    std::vector<long long> prefix_sums(n + 1);
    // Pole [i][j] opisuje drzewo z kluczy od i do j - 1.
    std::vector costs(n + 1, std::vector<long long>(n + 1));
    std::vector roots(n + 1, std::vector<int>(n + 1));
    for (int i = 0; i < n; ++i) {
        prefix_sums[i + 1] = prefix_sums[i] + frequencies[i];
        costs[i][i + 1] = frequencies[i];
        roots[i][i + 1] = i;
    }
    for (int length = 2; length <= n; ++length) {
        for (int i = 0; i + length <= n; ++i) {
            const int j = i + length;
            const long long weight = prefix_sums[j] - prefix_sums[i];
            costs[i][j] = std::numeric_limits<long long>::max();
            // Korzeń leży między korzeniami przedziałów krótszych o klucz.
            for (int k = roots[i][j - 1]; k <= roots[i + 1][j]; ++k) {
                const long long cost = weight + costs[i][k] + costs[k + 1][j];
                if (cost < costs[i][j]) {
                    costs[i][j] = cost;
                    roots[i][j] = k;
                }
            }
        }
    }
    SearchTree tree{costs[0][n], {}};
    collect_preorder(roots, 0, n, tree.preorder);
    return tree;
}

int main() {
    int n = 0;
    std::cin >> n;
    std::vector<int> frequencies(n);
    for (int& frequency : frequencies) {
        std::cin >> frequency;
    }

    const auto [cost, preorder] = find_optimal_bst(frequencies);

    std::cout << cost << '\n';
    for (int i = 0; i < n; ++i) {
        std::cout << (i > 0 ? " " : "") << preorder[i];
    }
    std::cout << '\n';
}
