// Kod Prüfera: zamienia drzewo na ciąg i ciąg na drzewo w czasie liniowym.
// Wejście: n, n - 1 krawędzi do zakodowania i n - 2 liczby do zdekodowania.
// Wyjście: kod drzewa, a pod nim krawędzie odczytane z podanego kodu.
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    int u;
    int v;
} Edge;

// Wskazuje najmniejszy liść drzewa, z którego odrywamy liście.
typedef struct {
    int *degrees;
    int scan_index;
    int smallest;
} LeafQueue;

// Zwraca wyzerowaną tablicę. Kończy program, gdy zabraknie pamięci.
static void *allocate_array(int count, size_t item_size) {
    void *array = calloc((size_t)count, item_size);
    if (array == NULL && count > 0) {
        exit(EXIT_FAILURE);
    }
    return array;
}

static void scan_to_next_leaf(LeafQueue *leaves) {
    do {
        leaves->scan_index++;
    } while (leaves->degrees[leaves->scan_index] != 1);
    leaves->smallest = leaves->scan_index;
}

static LeafQueue create_leaf_queue(int degrees[]) {
    LeafQueue leaves = {.degrees = degrees, .scan_index = -1};
    scan_to_next_leaf(&leaves);
    return leaves;
}

static void remove_smallest(LeafQueue *leaves, int neighbor) {
    leaves->degrees[neighbor]--;
    // Nowy liść na lewo od indeksu jest mniejszy od wszystkich innych.
    if (leaves->degrees[neighbor] == 1 && neighbor < leaves->scan_index) {
        leaves->smallest = neighbor;
    } else {
        scan_to_next_leaf(leaves);
    }
}

// Czyta n - 1 krawędzi i zapisuje w code n - 2 liczby.
void encode_prufer(int n, const Edge edges[], int code[]) {
    int *degrees = allocate_array(n, sizeof *degrees);
    // XOR numerów sąsiadów: w liściu jest to numer jedynego sąsiada.
    int *neighbor_xor = allocate_array(n, sizeof *neighbor_xor);
    for (int i = 0; i < n - 1; i++) {
        Edge edge = edges[i];
        degrees[edge.u]++;
        degrees[edge.v]++;
        neighbor_xor[edge.u] ^= edge.v;
        neighbor_xor[edge.v] ^= edge.u;
    }
    LeafQueue leaves = create_leaf_queue(degrees);
    for (int i = 0; i < n - 2; i++) {
        int neighbor = neighbor_xor[leaves.smallest];
        code[i] = neighbor;
        neighbor_xor[neighbor] ^= leaves.smallest;
        remove_smallest(&leaves, neighbor);
    }
    free(neighbor_xor);
    free(degrees);
}

// Czyta n - 2 liczby i zapisuje w edges n - 1 krawędzi.
void decode_prufer(int n, const int code[], Edge edges[]) {
    int *degrees = allocate_array(n, sizeof *degrees);
    for (int v = 0; v < n; v++) {
        degrees[v] = 1;
    }
    for (int i = 0; i < n - 2; i++) {
        degrees[code[i]]++;
    }
    LeafQueue leaves = create_leaf_queue(degrees);
    for (int i = 0; i < n - 2; i++) {
        edges[i] = (Edge){leaves.smallest, code[i]};
        remove_smallest(&leaves, code[i]);
    }
    edges[n - 2] = (Edge){leaves.smallest, n - 1};
    free(degrees);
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
    Edge *edges = allocate_array(n - 1, sizeof *edges);
    int *code = allocate_array(n - 2, sizeof *code);

    for (int i = 0; i < n - 1; i++) {
        edges[i].u = read_number();
        edges[i].v = read_number();
    }
    encode_prufer(n, edges, code);
    for (int i = 0; i < n - 2; i++) {
        printf("%s%d", i > 0 ? " " : "", code[i]);
    }
    putchar('\n');

    for (int i = 0; i < n - 2; i++) {
        code[i] = read_number();
    }
    decode_prufer(n, code, edges);
    for (int i = 0; i < n - 1; i++) {
        printf("%d %d\n", edges[i].u, edges[i].v);
    }

    free(code);
    free(edges);
    return EXIT_SUCCESS;
}
