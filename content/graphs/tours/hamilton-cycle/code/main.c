// Cykl Hamiltona: przeszukiwanie z nawrotami w grafie nieskierowanym.
// Wejście: n i m, a potem m krawędzi u v.
// Wyjście: n + 1 kolejnych wierzchołków cyklu albo BRAK.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    int n;
    const bool *adjacent;
    int *path;
    bool *on_path;
} Search;

static void *allocate_zeroed(size_t count, size_t item_size) {
    void *memory = calloc(count, item_size);
    if (memory == NULL) {
        exit(EXIT_FAILURE);
    }
    return memory;
}

// Stawia u na pozycji depth i próbuje dokończyć cykl.
static bool extend_path(Search *search, int u, int depth) {
    const bool *row = search->adjacent + u * search->n;
    search->path[depth] = u;
    search->on_path[u] = true;
    if (depth == search->n - 1 && row[0]) {
        return true;
    }
    for (int v = 0; v < search->n; v++) {
        if (row[v] && !search->on_path[v] &&
            extend_path(search, v, depth + 1)) {
            return true;
        }
    }
    // Nawrót: u może się jeszcze przydać w innym miejscu ścieżki.
    search->on_path[u] = false;
    return false;
}

// Macierz adjacent jest zapisana wierszami; cycle mieści n + 1 liczb.
bool find_hamilton_cycle(int n, const bool adjacent[], int cycle[]) {
    // Przejście tam i z powrotem jedną krawędzią nie jest cyklem.
    if (n < 3) {
        return false;
    }
    Search search = {
        .n = n,
        .adjacent = adjacent,
        .path = cycle,
        .on_path = allocate_zeroed(n, sizeof(bool)),
    };
    bool found = extend_path(&search, 0, 0);
    cycle[n] = 0;
    free(search.on_path);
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
    bool *adjacent = allocate_zeroed((size_t)n * n, sizeof *adjacent);
    int *cycle = allocate_zeroed(n + 1, sizeof *cycle);
    for (int i = 0; i < m; i++) {
        int u = read_number();
        int v = read_number();
        adjacent[u * n + v] = true;
        adjacent[v * n + u] = true;
    }

    if (find_hamilton_cycle(n, adjacent, cycle)) {
        for (int i = 0; i <= n; i++) {
            printf("%d%c", cycle[i], i < n ? ' ' : '\n');
        }
    } else {
        puts("BRAK");
    }
    free(adjacent);
    free(cycle);
    return EXIT_SUCCESS;
}
