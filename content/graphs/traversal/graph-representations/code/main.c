// Reprezentacje grafu: zamienia listę krawędzi na macierz i listy sąsiedztwa.
// Wejście: n, m, rodzaj (0: nieskierowany, 1: skierowany) i m krawędzi u v.
// Wyjście: n wierszy macierzy, a pod nimi n list w postaci „u: sąsiedzi”.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    int u;
    int v;
} Edge;

typedef struct {
    int *items;
    int size;
    int capacity;
} List;

// Zwraca wyzerowaną tablicę. Kończy program, gdy zabraknie pamięci.
static void *allocate_array(int count, size_t item_size) {
    void *array = calloc((size_t)count, item_size);
    if (array == NULL && count > 0) {
        exit(EXIT_FAILURE);
    }
    return array;
}

// Podwajanie pojemności daje stały koszt zamortyzowany.
static void append_item(List *list, int item) {
    if (list->size == list->capacity) {
        list->capacity = 2 * list->capacity + 1;
        list->items = realloc(list->items, list->capacity * sizeof(int));
        if (list->items == NULL) {
            exit(EXIT_FAILURE);
        }
    }
    list->items[list->size++] = item;
}

// Komórka [u][v] to liczba krawędzi z u do v. Pamięć zwalnia wywołujący.
int **build_adjacency_matrix(int n, const Edge edges[], int m,
                             bool is_directed) {
    int **matrix = allocate_array(n, sizeof *matrix);
    for (int u = 0; u < n; u++) {
        matrix[u] = allocate_array(n, sizeof(int));
    }
    for (int i = 0; i < m; i++) {
        matrix[edges[i].u][edges[i].v]++;
        if (!is_directed) {
            matrix[edges[i].v][edges[i].u]++;
        }
    }
    return matrix;
}

// Pętla nieskierowana trafia na listę dwa razy. Pamięć zwalnia wywołujący.
List *build_adjacency_lists(int n, const Edge edges[], int m,
                            bool is_directed) {
    List *lists = allocate_array(n, sizeof *lists);
    for (int i = 0; i < m; i++) {
        append_item(&lists[edges[i].u], edges[i].v);
        if (!is_directed) {
            append_item(&lists[edges[i].v], edges[i].u);
        }
    }
    return lists;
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
    bool is_directed = read_number() == 1;
    Edge *edges = allocate_array(m, sizeof *edges);
    for (int i = 0; i < m; i++) {
        edges[i].u = read_number();
        edges[i].v = read_number();
    }

    int **matrix = build_adjacency_matrix(n, edges, m, is_directed);
    List *lists = build_adjacency_lists(n, edges, m, is_directed);

    for (int u = 0; u < n; u++) {
        for (int v = 0; v < n; v++) {
            printf("%d%c", matrix[u][v], v + 1 < n ? ' ' : '\n');
        }
    }
    for (int u = 0; u < n; u++) {
        printf("%d:", u);
        for (int i = 0; i < lists[u].size; i++) {
            printf(" %d", lists[u].items[i]);
        }
        putchar('\n');
    }
    for (int u = 0; u < n; u++) {
        free(lists[u].items);
        free(matrix[u]);
    }
    free(lists);
    free(matrix);
    free(edges);
    return EXIT_SUCCESS;
}
