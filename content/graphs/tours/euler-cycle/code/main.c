// Cykl Eulera: algorytm Hierholzera dla grafu nieskierowanego.
// Wejście: n i m, a potem m krawędzi u v.
// Wyjście: m + 1 kolejnych wierzchołków cyklu albo BRAK.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    int u;
    int v;
} Edge;

// Numery krawędzi jednego wierzchołka; te przed head są już przeczytane.
typedef struct {
    int *items;
    int head;
    int size;
    int capacity;
} List;

static void *check_allocation(void *memory) {
    if (memory == NULL) {
        exit(EXIT_FAILURE);
    }
    return memory;
}

static void append_item(List *list, int item) {
    if (list->size == list->capacity) {
        list->capacity = 2 * list->capacity + 1;
        size_t byte_count = list->capacity * sizeof(int);
        list->items = check_allocation(realloc(list->items, byte_count));
    }
    list->items[list->size++] = item;
}

static bool has_odd_degree(const List incident[], int n) {
    for (int v = 0; v < n; v++) {
        if (incident[v].size % 2 == 1) {
            return true;
        }
    }
    return false;
}

// Obchodzi składową pierwszej krawędzi; zwraca liczbę wpisów w cycle.
static int walk_edges(List incident[], const Edge edges[], int m, int cycle[]) {
    bool *used = check_allocation(calloc(m, sizeof *used));
    int *stack = check_allocation(calloc(m + 1, sizeof *stack));
    int stack_size = 0;
    int cycle_size = 0;
    stack[stack_size++] = edges[0].u;
    while (stack_size > 0) {
        int u = stack[stack_size - 1];
        List *list = &incident[u];
        if (list->head == list->size) {
            cycle[cycle_size++] = u;
            stack_size--;
            continue;
        }
        int edge_index = list->items[list->head++];
        // Tą krawędzią mogliśmy już przejść z jej drugiego końca.
        if (!used[edge_index]) {
            used[edge_index] = true;
            Edge edge = edges[edge_index];
            stack[stack_size++] = edge.u == u ? edge.v : edge.u;
        }
    }
    free(used);
    free(stack);
    return cycle_size;
}

// Tablica cycle musi mieć miejsce na m + 1 wierzchołków.
bool find_euler_cycle(int n, const Edge edges[], int m, int cycle[]) {
    List *incident = check_allocation(calloc(n, sizeof *incident));
    for (int i = 0; i < m; i++) {
        append_item(&incident[edges[i].u], i);
        append_item(&incident[edges[i].v], i);
    }
    bool found = false;
    if (m > 0 && !has_odd_degree(incident, n)) {
        // Krótszy wynik oznacza krawędzie w innej składowej.
        found = walk_edges(incident, edges, m, cycle) == m + 1;
    }
    for (int v = 0; v < n; v++) {
        free(incident[v].items);
    }
    free(incident);
    return found;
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
    // Zapasowy element, bo dla zera calloc może zwrócić NULL.
    Edge *edges = check_allocation(calloc(m + 1, sizeof *edges));
    int *cycle = check_allocation(calloc(m + 1, sizeof *cycle));
    for (int i = 0; i < m; i++) {
        edges[i].u = read_number();
        edges[i].v = read_number();
    }

    if (find_euler_cycle(n, edges, m, cycle)) {
        for (int i = 0; i <= m; i++) {
            printf("%d%c", cycle[i], i < m ? ' ' : '\n');
        }
    } else {
        puts("BRAK");
    }
    free(edges);
    free(cycle);
    return EXIT_SUCCESS;
}
