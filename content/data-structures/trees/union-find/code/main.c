// Zbiory rozłączne z łączeniem według rozmiaru i kompresją ścieżki.
// Wejście: n i q, a potem q operacji: 0 u v (połącz) lub 1 u v (sprawdź).
// Wyjście: dla każdego sprawdzenia 1 (ten sam zbiór) albo 0.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

// Korzeń jest własnym rodzicem i tylko on ma aktualny rozmiar.
typedef struct {
    int *parents;
    int *sizes;
} UnionFind;

UnionFind create_sets(int n) {
    int *parents = calloc((size_t)n, sizeof *parents);
    int *sizes = calloc((size_t)n, sizeof *sizes);
    if (n > 0 && (parents == NULL || sizes == NULL)) {
        exit(EXIT_FAILURE);
    }
    for (int v = 0; v < n; v++) {
        parents[v] = v;
        sizes[v] = 1;
    }
    return (UnionFind){parents, sizes};
}

void free_sets(UnionFind *sets) {
    free(sets->parents);
    free(sets->sizes);
}

int find_root(UnionFind *sets, int v) {
    int root = v;
    while (sets->parents[root] != root) {
        root = sets->parents[root];
    }
    // Drugie przejście przepina całą ścieżkę wprost do korzenia.
    while (sets->parents[v] != root) {
        int parent = sets->parents[v];
        sets->parents[v] = root;
        v = parent;
    }
    return root;
}

// Zwraca false, gdy u i v już były w jednym zbiorze.
bool unite_sets(UnionFind *sets, int u, int v) {
    int a = find_root(sets, u);
    int b = find_root(sets, v);
    if (a == b) {
        return false;
    }
    // Mniejsze drzewo trafia pod korzeń większego.
    if (sets->sizes[a] < sets->sizes[b]) {
        int smaller = a;
        a = b;
        b = smaller;
    }
    sets->parents[b] = a;
    sets->sizes[a] += sets->sizes[b];
    return true;
}

bool are_connected(UnionFind *sets, int u, int v) {
    return find_root(sets, u) == find_root(sets, v);
}

int main(void) {
    int n, q;
    if (scanf("%d %d", &n, &q) != 2) {
        return EXIT_FAILURE;
    }
    UnionFind sets = create_sets(n);
    int command, u, v;
    for (int i = 0; i < q && scanf("%d %d %d", &command, &u, &v) == 3; i++) {
        if (command == 0) {
            unite_sets(&sets, u, v);
        } else {
            puts(are_connected(&sets, u, v) ? "1" : "0");
        }
    }
    free_sets(&sets);
    return EXIT_SUCCESS;
}
