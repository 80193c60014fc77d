// Algorytm Stoera-Wagnera: minimalny przekrój grafu nieskierowanego.
// Wejście: n >= 2 i m, a potem m krawędzi u v w o nieujemnych wagach.
// Wyjście: waga przekroju, a pod nią wierzchołki jednej z jego stron.
#include <algorithm>
#include <iostream>
#include <limits>
#include <vector>

using Matrix = std::vector<std::vector<long long>>;

struct Cut {
    long long weight;
    std::vector<int> side;
};

// Dwa ostatnio wybrane wierzchołki i waga przekroju fazy.
struct Phase {
    int s;
    int t;
    long long cut_weight;
};

Phase run_phase(const Matrix& weights, std::vector<int> remaining) {
    std::vector<long long> attachments(weights.size());
    Phase phase{};
    while (!remaining.empty()) {
        const auto strongest = std::max_element(
            remaining.begin(), remaining.end(),
            [&](int a, int b) { return attachments[a] < attachments[b]; });
        const int u = *strongest;
        remaining.erase(strongest);
        phase = {phase.t, u, attachments[u]};
        for (const int v : remaining) {
            attachments[v] += weights[u][v];
        }
    }
    return phase;
}

Cut stoer_wagner(Matrix weights) {
    std::vector<int> vertices;
    // Pierwotne wierzchołki zawarte w każdym z tych, które pozostały.
    std::vector<std::vector<int>> groups;
    for (int v = 0; v < static_cast<int>(weights.size()); ++v) {
        vertices.push_back(v);
        groups.push_back({v});
    }
    Cut best{std::numeric_limits<long long>::max(), {}};
    while (vertices.size() > 1) {
        const auto [s, t, cut_weight] = run_phase(weights, vertices);
        if (cut_weight < best.weight) {
            best = {cut_weight, groups[t]};
        }
        // Lżejszy przekrój nie rozdziela s i t, więc wolno je skleić.
        groups[s].insert(groups[s].end(), groups[t].begin(), groups[t].end());
        vertices.erase(std::find(vertices.begin(), vertices.end(), t));
        for (const int v : vertices) {
            weights[s][v] += weights[t][v];
            weights[v][s] = weights[s][v];
        }
    }
    std::sort(best.side.begin(), best.side.end());
    return best;
}

int main() {
    std::ios::sync_with_stdio(false);
    int n, m;
    std::cin >> n >> m;
    Matrix graph(n, std::vector<long long>(n));
    for (int i = 0; i < m; ++i) {
        int u, v;
        long long weight;
        std::cin >> u >> v >> weight;
        graph[u][v] += weight;
        graph[v][u] += weight;
    }

    const Cut cut = stoer_wagner(graph);

    std::cout << cut.weight << '\n';
    for (const int v : cut.side) {
        std::cout << v << (v == cut.side.back() ? '\n' : ' ');
    }
}
