// Najniższy wspólny przodek metodą skoków binarnych. Korzeń ma numer 0.
// Wejście: n i q, rodzice wierzchołków od 1 do n - 1, a potem q par u v.
// Wyjście: dla każdej pary jej najniższy wspólny przodek.
#include <algorithm>
#include <iostream>
#include <stack>
#include <utility>
#include <vector>

class LowestCommonAncestor {
public:
    // Korzeń musi być własnym rodzicem: parents[0] == 0.
    explicit LowestCommonAncestor(const std::vector<int>& parents)
        : depths_(compute_depths(parents)), ancestors_{parents} {
        const int height = *std::max_element(depths_.begin(), depths_.end());
        for (int length = 2; length <= height; length *= 2) {
            const std::vector<int>& previous = ancestors_.back();
            std::vector<int> row;
            row.reserve(previous.size());
            for (const int ancestor : previous) {
                row.push_back(previous[ancestor]);
            }
            ancestors_.push_back(std::move(row));
        }
    }

    int find_lca(int u, int v) const {
        if (depths_[u] < depths_[v]) {
            std::swap(u, v);
        }
        const int row_count = static_cast<int>(ancestors_.size());
        for (int k = row_count - 1; k >= 0; --k) {
            if (depths_[u] - depths_[v] >= (1 << k)) {
                u = ancestors_[k][u];
            }
        }
        if (u == v) {
            return u;
        }
        // Pomijamy skoki kończące się spotkaniem, bo mogłyby minąć cel.
        for (int k = row_count - 1; k >= 0; --k) {
            if (ancestors_[k][u] != ancestors_[k][v]) {
                u = ancestors_[k][u];
                v = ancestors_[k][v];
            }
        }
        return ancestors_[0][u];
    }

private:
    static constexpr int UNKNOWN = -1;

    std::vector<int> depths_;
    // Wiersz k podaje przodków leżących 2^k poziomów wyżej.
    std::vector<std::vector<int>> ancestors_;

    static std::vector<int> compute_depths(const std::vector<int>& parents) {
        const int n = static_cast<int>(parents.size());
        std::vector<int> depths(n, UNKNOWN);
        depths[0] = 0;
        // Na stosie czekają wierzchołki o nieznanej jeszcze głębokości.
        std::stack<int> stack;
        for (int start = 0; start < n; ++start) {
            for (int v = start; depths[v] == UNKNOWN; v = parents[v]) {
                stack.push(v);
            }
            while (!stack.empty()) {
                const int v = stack.top();
                stack.pop();
                depths[v] = depths[parents[v]] + 1;
            }
        }
        return depths;
    }
};

int main() {
    std::ios::sync_with_stdio(false);
    std::cin.tie(nullptr);
    int n, q;
    std::cin >> n >> q;
    std::vector<int> parents(n, 0);
    for (int v = 1; v < n; ++v) {
        std::cin >> parents[v];
    }

    const LowestCommonAncestor tree(parents);
    for (int i = 0; i < q; ++i) {
        int u, v;
        std::cin >> u >> v;
        std::cout << tree.find_lca(u, v) << '\n';
    }
}
