// Cykl Hamiltona: przeszukiwanie z nawrotami w grafie nieskierowanym.
// Wejście: n i m, a potem m krawędzi u v.
// Wyjście: n + 1 kolejnych wierzchołków cyklu albo BRAK.
#include <iostream>
#include <optional>
#include <vector>

using Matrix = std::vector<std::vector<bool>>;

bool extend_path(const Matrix& adjacent, int u, std::vector<int>& path,
                 std::vector<bool>& on_path) {
    path.push_back(u);
    on_path[u] = true;
    if (path.size() == adjacent.size() && adjacent[u][0]) {
        return true;
    }
    const int n = static_cast<int>(adjacent.size());
    for (int v = 0; v < n; ++v) {
        if (!on_path[v] && adjacent[u][v] &&
            extend_path(adjacent, v, path, on_path)) {
            return true;
        }
    }
    // Nawrót: u może się jeszcze przydać w innym miejscu ścieżki.
    on_path[u] = false;
    path.pop_back();
    return false;
}

std::optional<std::vector<int>> find_hamilton_cycle(const Matrix& adjacent) {
    std::vector<int> path;
    std::vector<bool> on_path(adjacent.size());
    // Przejście tam i z powrotem jedną krawędzią nie jest cyklem.
    if (adjacent.size() < 3 || !extend_path(adjacent, 0, path, on_path)) {
        return std::nullopt;
    }
    path.push_back(0);
    return path;
}

int main() {
    int n, m;
    std::cin >> n >> m;
    Matrix adjacent(n, std::vector<bool>(n));
    for (int i = 0; i < m; ++i) {
        int u, v;
        std::cin >> u >> v;
        adjacent[u][v] = true;
        adjacent[v][u] = true;
    }

    if (const auto cycle = find_hamilton_cycle(adjacent)) {
        for (int i = 0; i <= n; ++i) {
            std::cout << cycle->at(i) << (i < n ? ' ' : '\n');
        }
    } else {
        std::cout << "BRAK\n";
    }
}
