// Problem 2-SAT: wartości zmiennych z silnie spójnych składowych grafu.
// Wejście: n i m, a potem m klauzul a b (liczba ujemna oznacza negację).
// Wyjście: NIE albo TAK, a pod nim wartości zmiennych (0 lub 1).
#include <algorithm>
#include <cstdlib>
#include <iostream>
#include <optional>
#include <utility>
#include <vector>

constexpr int NONE = -1;

using Clause = std::pair<int, int>;
using Graph = std::vector<std::vector<int>>;

// Literały 1, -1, 2, -2 mają numery 0, 1, 2, 3: negacją v jest v ^ 1.
int get_vertex(int literal) {
    return 2 * (std::abs(literal) - 1) + (literal < 0 ? 1 : 0);
}

void visit_vertex(const Graph& graph, int u, std::vector<bool>& visited,
                  std::vector<int>& order) {
    visited[u] = true;
    for (const int v : graph[u]) {
        if (!visited[v]) {
            visit_vertex(graph, v, visited, order);
        }
    }
    order.push_back(u);
}

void assign_component(const Graph& graph, int u, int component,
                      std::vector<int>& components) {
    components[u] = component;
    // Graf odwrócony: poprzedniki u to negacje sąsiadów negacji u.
    for (const int v : graph[u ^ 1]) {
        if (components[v ^ 1] == NONE) {
            assign_component(graph, v ^ 1, component, components);
        }
    }
}

// Algorytm Kosaraju: numeruje składowe w porządku topologicznym.
std::vector<int> find_components(const Graph& graph) {
    const int vertex_count = static_cast<int>(graph.size());
    std::vector<bool> visited(vertex_count);
    std::vector<int> order;
    for (int u = 0; u < vertex_count; ++u) {
        if (!visited[u]) {
            visit_vertex(graph, u, visited, order);
        }
    }
    std::reverse(order.begin(), order.end());
    std::vector<int> components(vertex_count, NONE);
    int component_count = 0;
    for (const int u : order) {
        if (components[u] == NONE) {
            assign_component(graph, u, component_count++, components);
        }
    }
    return components;
}

std::optional<std::vector<bool>>
solve_two_sat(int n, const std::vector<Clause>& clauses) {
    Graph graph(2 * n);
    for (const auto& [a, b] : clauses) {
        graph[get_vertex(-a)].push_back(get_vertex(b));
        graph[get_vertex(-b)].push_back(get_vertex(a));
    }
    const std::vector<int> components = find_components(graph);
    std::vector<bool> values;
    for (int x = 1; x <= n; ++x) {
        const int positive = components[get_vertex(x)];
        const int negative = components[get_vertex(-x)];
        if (positive == negative) {
            return std::nullopt;
        }
        values.push_back(positive > negative);
    }
    return values;
}

int main() {
    std::ios::sync_with_stdio(false);
    int n, m;
    std::cin >> n >> m;
    std::vector<Clause> clauses(m);
    for (auto& [a, b] : clauses) {
        std::cin >> a >> b;
    }

    if (const auto values = solve_two_sat(n, clauses)) {
        std::cout << "TAK\n";
        for (int i = 0; i < n; ++i) {
            std::cout << (*values)[i] << (i + 1 < n ? ' ' : '\n');
        }
    } else {
        std::cout << "NIE\n";
    }
}
