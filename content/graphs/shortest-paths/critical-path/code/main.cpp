// Ścieżka krytyczna: najkrótszy czas projektu złożonego z zależnych zadań.
// Wejście: n i m, czasy n zadań, a potem m par u v (v czeka na koniec u).
// Wyjście: czas, najwcześniejsze starty, zapasy i ścieżka albo BRAK (cykl).
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <optional>
#include <vector>

constexpr int NONE = -1;

using Graph = std::vector<std::vector<int>>;
using Times = std::vector<long long>;

struct Schedule {
    long long total_time;
    Times earliest;
    Times slacks;
    std::vector<int> path;
};

// Gdy graf ma cykl, wynik nie zawiera wszystkich wierzchołków.
std::vector<int> sort_topologically(const Graph& graph) {
    const int n = static_cast<int>(graph.size());
    std::vector<int> in_degrees(n);
    for (const auto& successors : graph) {
        for (const int v : successors) {
            ++in_degrees[v];
        }
    }
    std::vector<int> order;
    for (int v = 0; v < n; ++v) {
        if (in_degrees[v] == 0) {
            order.push_back(v);
        }
    }
    for (std::size_t i = 0; i < order.size(); ++i) {
        for (const int v : graph[order[i]]) {
            if (--in_degrees[v] == 0) {
                order.push_back(v);
            }
        }
    }
    return order;
}

// Wynik jest pusty, gdy zależności tworzą cykl.
std::optional<Schedule> find_critical_path(const Graph& graph,
                                           const Times& durations) {
    const std::size_t n = graph.size();
    std::vector<int> order = sort_topologically(graph);
    if (order.size() < n) {
        return std::nullopt;
    }

    // W przód: zadanie czeka na ostatni ze swoich poprzedników.
    Times earliest(n);
    long long total_time = 0;
    for (const int u : order) {
        const long long finish = earliest[u] + durations[u];
        total_time = std::max(total_time, finish);
        for (const int v : graph[u]) {
            earliest[v] = std::max(earliest[v], finish);
        }
    }

    // Wstecz: zadanie musi zdążyć przed najpilniejszym następnikiem.
    Times latest(n);
    Times slacks(n);
    std::vector<int> next_task(n, NONE);
    std::reverse(order.begin(), order.end());
    for (const int u : order) {
        long long deadline = total_time;
        for (const int v : graph[u]) {
            if (latest[v] < deadline) {
                deadline = latest[v];
                next_task[u] = v;
            }
        }
        latest[u] = deadline - durations[u];
        slacks[u] = latest[u] - earliest[u];
    }

    // Ścieżkę otwiera zadanie, które musi ruszyć w chwili 0.
    const int first_task = static_cast<int>(
        std::find(latest.begin(), latest.end(), 0) - latest.begin());
    std::vector<int> path;
    for (int v = first_task; v != NONE; v = next_task[v]) {
        path.push_back(v);
    }
    return Schedule{total_time, earliest, slacks, path};
}

template <typename T>
void print_line(const std::vector<T>& values) {
    for (std::size_t i = 0; i < values.size(); ++i) {
        std::cout << values[i] << (i + 1 < values.size() ? ' ' : '\n');
    }
}

int main() {
    std::ios::sync_with_stdio(false);
    int n, m;
    std::cin >> n >> m;
    Times durations(n);
    for (long long& duration : durations) {
        std::cin >> duration;
    }
    Graph graph(n);
    for (int i = 0; i < m; ++i) {
        int u, v;
        std::cin >> u >> v;
        graph[u].push_back(v);
    }

    if (const auto schedule = find_critical_path(graph, durations)) {
        std::cout << schedule->total_time << '\n';
        print_line(schedule->earliest);
        print_line(schedule->slacks);
        print_line(schedule->path);
    } else {
        std::cout << "BRAK\n";
    }
}
