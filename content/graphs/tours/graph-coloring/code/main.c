// Kolorowanie grafu: zachłannie, od największych stopni (algorytm LF).
// Wejście: n i m, a potem m krawędzi nieskierowanych u v.
// Wyjście: liczba kolorów i kolory wierzchołków; BRAK, gdy graf ma pętlę.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    int *items;
    int size;
    int capacity;
} List;

typedef struct {
    int vertex;
    int degree;
} VertexDegree;

static void *check_allocation(void *memory) {
    if (memory == NULL) {
        exit(EXIT_FAILURE);
    }
    return memory;
}

// Najpierw większy stopień, a przy remisie mniejszy numer.
static int compare_degrees(const void *left, const void *right) {
    const VertexDegree *a = left;
    const VertexDegree *b = right;
    if (a->degree != b->degree) {
        return b->degree - a->degree;
    }
    return a->vertex - b->vertex;
}

static bool has_loop(const List graph[], int n) {
    for (int u = 0; u < n; u++) {
        for (int i = 0; i < graph[u].size; i++) {
            if (graph[u].items[i] == u) {
                return true;
            }
        }
    }
    return false;
}

// Wypełnia colors i zwraca liczbę kolorów, a dla grafu z pętlą zwraca 0.
int color_graph(const List graph[], int n, int colors[]) {
    if (has_loop(graph, n)) {
        return 0;
    }
    VertexDegree *order = check_allocation(calloc(n, sizeof *order));
    for (int u = 0; u < n; u++) {
        order[u] = (VertexDegree){u, graph[u].size};
        colors[u] = 0;
    }
    qsort(order, n, sizeof *order, compare_degrees);

    // blocked_for[c] == u oznacza, że któryś sąsiad u ma kolor c.
    int *blocked_for = check_allocation(calloc(n + 1, sizeof *blocked_for));
    for (int color = 0; color <= n; color++) {
        blocked_for[color] = -1;
    }
    int color_count = 0;
    for (int i = 0; i < n; i++) {
        int u = order[i].vertex;
        for (int j = 0; j < graph[u].size; j++) {
            blocked_for[colors[graph[u].items[j]]] = u;
        }
        int color = 1;
        while (blocked_for[color] == u) {
            color++;
        }
        colors[u] = color;
        if (color > color_count) {
            color_count = color;
        }
    }
    free(order);
    free(blocked_for);
    return color_count;
}

static void append_item(List *list, int item) {
    if (list->size == list->capacity) {
        list->capacity = 2 * list->capacity + 1;
        size_t byte_count = list->capacity * sizeof(int);
        list->items = check_allocation(realloc(list->items, byte_count));
    }
    list->items[list->size++] = item;
}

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
    List *graph = check_allocation(calloc(n, sizeof *graph));
    int *colors = check_allocation(calloc(n, sizeof *colors));
    for (int i = 0; i < m; i++) {
        int u = read_number();
        int v = read_number();
        append_item(&graph[u], v);
        append_item(&graph[v], u);
    }

    int color_count = color_graph(graph, n, colors);

    if (color_count == 0) {
        puts("BRAK");
    } else {
        printf("%d\n", color_count);
        for (int v = 0; v < n; v++) {
            printf("%d%c", colors[v], v + 1 < n ? ' ' : '\n');
        }
    }
    for (int v = 0; v < n; v++) {
        free(graph[v].items);
    }
    free(graph);
    free(colors);
    return EXIT_SUCCESS;
}
