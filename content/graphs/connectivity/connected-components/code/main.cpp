// Spójne składowe: nadaje wspólny numer wierzchołkom połączonym ścieżką.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v.
// Wyjście: liczba składowych, składowe wierzchołków i rozmiary składowych.
#include <iostream>
#include <vector>

using Graph = std::vector<std::vector<int>>;

constexpr int UNASSIGNED = -1;

struct Partition {
    std::vector<int> components; // Numer składowej każdego wierzchołka.
    std::vector<int> sizes;
};

// Oznacza składową i zwraca liczbę jej wierzchołków.
int label_component(const Graph& graph, int source, int label,
                    std::vector<int>& components) {
    components[source] = label;
    std::vector<int> stack{source};
    int size = 0;
    while (!stack.empty()) {
        const int u = stack.back();
        stack.pop_back();
        ++size;
        for (const int v : graph[u]) {
            if (components[v] == UNASSIGNED) {
                // Numer nadajemy od razu, żeby v trafił na stos tylko raz.
                components[v] = label;
                stack.push_back(v);
            }
        }
    }
    return size;
}

Partition find_components(const Graph& graph) {
    const int n = static_cast<int>(graph.size());
    std::vector<int> components(n, UNASSIGNED);
    std::vector<int> sizes;
    for (int source = 0; source < n; ++source) {
        if (components[source] == UNASSIGNED) {
            const int label = static_cast<int>(sizes.size());
            sizes.push_back(label_component(graph, source, label, components));
        }
    }
    return {components, sizes};
}

void print_values(const std::vector<int>& values) {
    const char* separator = "";
    for (const int value : values) {
        std::cout << separator << value;
        separator = " ";
    }
    std::cout << '\n';
}

int main() {
    std::ios::sync_with_stdio(false);
    int n, m;
    std::cin >> n >> m;
    Graph graph(n);
    for (int i = 0; i < m; ++i) {
        int u, v;
        std::cin >> u >> v;
        graph[u].push_back(v);
        graph[v].push_back(u);
    }

    const auto [components, sizes] = find_components(graph);

    std::cout << sizes.size() << '\n';
    print_values(components);
    print_values(sizes);
}
