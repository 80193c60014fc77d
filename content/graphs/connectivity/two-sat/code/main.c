// Problem 2-SAT: wartości zmiennych z silnie spójnych składowych grafu.
// Wejście: n i m, a potem m klauzul a b (liczba ujemna oznacza negację).
// Wyjście: NIE albo TAK, a pod nim wartości zmiennych (0 lub 1).
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

#define NONE (-1)

typedef struct {
    int a;
    int b;
} Clause;

typedef struct Edge {
    int target;
    struct Edge *next;
} Edge;

typedef struct {
    Edge *first_edge;
    bool visited;
    int component;
} Vertex;

// Kończy program, gdy zabraknie pamięci.
static void *allocate_array(int count, size_t item_size) {
    void *array = calloc((size_t)count, item_size);
    if (array == NULL && count > 0) {
        exit(EXIT_FAILURE);
    }
    return array;
}

// Literały 1, -1, 2, -2 mają numery 0, 1, 2, 3: negacją v jest v ^ 1.
static int get_vertex(int literal) {
    return 2 * (abs(literal) - 1) + (literal < 0);
}

static void prepend_edge(Vertex *vertex, Edge *edge, int target) {
    *edge = (Edge){target, vertex->first_edge};
    vertex->first_edge = edge;
}

static void visit_vertex(Vertex graph[], int u, int order[], int *order_size) {
    graph[u].visited = true;
    for (Edge *edge = graph[u].first_edge; edge; edge = edge->next) {
        if (!graph[edge->target].visited) {
            visit_vertex(graph, edge->target, order, order_size);
        }
    }
    order[(*order_size)++] = u;
}

static void assign_component(Vertex graph[], int u, int component) {
    graph[u].component = component;
    // Graf odwrócony: poprzedniki u to negacje sąsiadów negacji u.
    for (Edge *edge = graph[u ^ 1].first_edge; edge; edge = edge->next) {
        if (graph[edge->target ^ 1].component == NONE) {
            assign_component(graph, edge->target ^ 1, component);
        }
    }
}

// Algorytm Kosaraju: numeruje składowe w porządku topologicznym.
static void find_components(Vertex graph[], int vertex_count) {
    int *order = allocate_array(vertex_count, sizeof *order);
    int order_size = 0;
    for (int u = 0; u < vertex_count; u++) {
        graph[u].component = NONE;
        if (!graph[u].visited) {
            visit_vertex(graph, u, order, &order_size);
        }
    }
    int component_count = 0;
    for (int i = order_size - 1; i >= 0; i--) {
        if (graph[order[i]].component == NONE) {
            assign_component(graph, order[i], component_count++);
        }
    }
    free(order);
}

// Wypełnia values albo zwraca false, gdy formuła jest niespełnialna.
bool solve_two_sat(int n, const Clause clauses[], int m, bool values[]) {
    Vertex *graph = allocate_array(2 * n, sizeof *graph);
    Edge *edges = allocate_array(2 * m, sizeof *edges);
    // Idziemy od końca, żeby listy sąsiedztwa zachowały kolejność klauzul.
    for (int i = m - 1; i >= 0; i--) {
        int a = clauses[i].a;
        int b = clauses[i].b;
        prepend_edge(&graph[get_vertex(-a)], &edges[2 * i], get_vertex(b));
        prepend_edge(&graph[get_vertex(-b)], &edges[2 * i + 1], get_vertex(a));
    }
    find_components(graph, 2 * n);
    bool is_satisfiable = true;
    for (int x = 1; x <= n && is_satisfiable; x++) {
        int positive = graph[get_vertex(x)].component;
        int negative = graph[get_vertex(-x)].component;
        is_satisfiable = positive != negative;
        values[x - 1] = positive > negative;
    }
    free(edges);
    free(graph);
    return is_satisfiable;
}

// Kończy program, gdy na wejściu nie ma liczby.
static int read_number(void) {
    int number;
    if (scanf("%d", &number) != 1) {
        exit(EXIT_FAILURE);
    }
    return number;
}

int main(void) {
    int n = read_number();
    int m = read_number();
    Clause *clauses = allocate_array(m, sizeof *clauses);
    for (int i = 0; i < m; i++) {
        clauses[i].a = read_number();
        clauses[i].b = read_number();
    }
    bool *values = allocate_array(n, sizeof *values);

    if (solve_two_sat(n, clauses, m, values)) {
        puts("TAK");
        for (int i = 0; i < n; i++) {
            printf("%d%c", values[i], i + 1 < n ? ' ' : '\n');
        }
    } else {
        puts("NIE");
    }
    free(values);
    free(clauses);
    return EXIT_SUCCESS;
}
