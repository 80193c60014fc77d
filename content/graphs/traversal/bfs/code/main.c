// Przeszukiwanie wszerz: najkrótsze ścieżki ze źródła s w grafie bez wag.
// Wejście: n, m i s, a potem m krawędzi nieskierowanych u v.
// Wyjście: kolejność, odległości (lub INF) i ścieżka do n - 1 (lub BRAK).
#include <limits.h>
#include <stdio.h>
#include <stdlib.h>

#define INF INT_MAX
#define NONE (-1)

typedef struct {
    int *items;
    int size;
    int capacity;
} List;

// Wypełnia trzy tablice o rozmiarze n. Zwraca liczbę odkrytych wierzchołków.
int bfs(const List graph[], int n, int source, int order[], int distances[],
        int previous[]) {
    for (int v = 0; v < n; v++) {
        distances[v] = INF;
        previous[v] = NONE;
    }
    distances[source] = 0;
    order[0] = source;
    int tail = 1;
    // Kolejką jest fragment tablicy order od head do tail - 1.
    for (int head = 0; head < tail; head++) {
        int u = order[head];
        for (int i = 0; i < graph[u].size; i++) {
            int v = graph[u].items[i];
            if (distances[v] == INF) {
                // Oznaczamy v od razu, żeby trafił do kolejki tylko raz.
                distances[v] = distances[u] + 1;
                previous[v] = u;
                order[tail++] = v;
            }
        }
    }
    return tail;
}

// Zapisuje distance + 1 wierzchołków ścieżki do celu odległego o distance.
void restore_path(const int previous[], int target, int distance, int path[]) {
    path[distance] = target;
    for (int i = distance; i > 0; i--) {
        path[i - 1] = previous[path[i]];
    }
}

// Kończy program, gdy przydział pamięci się nie powiódł.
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

static int read_number(void) {
    int number;
    if (scanf("%d", &number) != 1) {
        exit(EXIT_FAILURE);
    }
    return number;
}

static void print_values(const int values[], int count) {
    for (int i = 0; i < count; i++) {
        if (values[i] == INF) {
            printf("INF");
        } else {
            printf("%d", values[i]);
        }
        putchar(i + 1 < count ? ' ' : '\n');
    }
}

int main(void) {
    int n = read_number();
    int m = read_number();
    int source = read_number();
    List *graph = check_allocation(calloc(n, sizeof *graph));
    for (int i = 0; i < m; i++) {
        int u = read_number();
        int v = read_number();
        append_item(&graph[u], v);
        append_item(&graph[v], u);
    }
    int *order = check_allocation(calloc(n, sizeof *order));
    int *distances = check_allocation(calloc(n, sizeof *distances));
    int *previous = check_allocation(calloc(n, sizeof *previous));
    int *path = check_allocation(calloc(n, sizeof *path));

    int visited_count = bfs(graph, n, source, order, distances, previous);

    print_values(order, visited_count);
    print_values(distances, n);
    if (distances[n - 1] == INF) {
        puts("BRAK");
    } else {
        restore_path(previous, n - 1, distances[n - 1], path);
        print_values(path, distances[n - 1] + 1);
    }
    free(path);
    free(previous);
    free(distances);
    free(order);
    for (int v = 0; v < n; v++) {
        free(graph[v].items);
    }
    free(graph);
    return EXIT_SUCCESS;
}
