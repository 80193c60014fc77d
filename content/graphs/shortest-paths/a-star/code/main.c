// Algorytm A*: najtańsza trasa z S do M na planszy (# to ściana, ~ to bagno).
// Wejście: wysokość i szerokość planszy, a potem jej wiersze.
// Wyjście: koszt i kolejne pola trasy (wiersz, kolumna) albo BRAK.
#include <limits.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define INF INT_MAX
#define NONE (-1)
#define SWAMP_COST 3
#define DIRECTION_COUNT 4

// Pole w wierszu y i kolumnie x ma numer y * width + x.
typedef struct {
    int height;
    int width;
    char *cells;
} Board;

typedef struct {
    int f;
    int h;
    int cell;
} Entry;

typedef struct {
    Entry *entries;
    int size;
} MinHeap;

// Zwraca wyzerowaną tablicę. Kończy program, gdy zabraknie pamięci.
static void *allocate_array(int count, size_t item_size) {
    void *array = calloc((size_t)count, item_size);
    if (array == NULL) {
        exit(EXIT_FAILURE);
    }
    return array;
}

// Przy równych f wygrywa pole bliższe celu.
static bool is_before(Entry a, Entry b) {
    if (a.f != b.f) {
        return a.f < b.f;
    }
    return a.h != b.h ? a.h < b.h : a.cell < b.cell;
}

static void push_entry(MinHeap *heap, Entry entry) {
    Entry *entries = heap->entries;
    int i = heap->size++;
    while (i > 0 && is_before(entry, entries[(i - 1) / 2])) {
        entries[i] = entries[(i - 1) / 2];
        i = (i - 1) / 2;
    }
    entries[i] = entry;
}

static Entry pop_entry(MinHeap *heap) {
    Entry *entries = heap->entries;
    Entry top = entries[0];
    Entry last = entries[--heap->size];
    int i = 0;
    for (int child = 1; child < heap->size; child = 2 * i + 1) {
        if (child + 1 < heap->size &&
            is_before(entries[child + 1], entries[child])) {
            child++;
        }
        if (!is_before(entries[child], last)) {
            break;
        }
        entries[i] = entries[child];
        i = child;
    }
    entries[i] = last;
    return top;
}

// Odległość Manhattan nie zawyża, bo krok kosztuje co najmniej 1.
static int estimate_cost(const Board *board, int cell, int target) {
    int dy = cell / board->width - target / board->width;
    int dx = cell % board->width - target % board->width;
    return abs(dy) + abs(dx);
}

// Zwraca NONE, gdy w tym kierunku jest ściana albo brzeg planszy.
static int find_neighbor(const Board *board, int cell, int direction) {
    static const int DY[DIRECTION_COUNT] = {-1, 0, 0, 1};
    static const int DX[DIRECTION_COUNT] = {0, -1, 1, 0};
    int y = cell / board->width + DY[direction];
    int x = cell % board->width + DX[direction];
    if (y < 0 || y >= board->height || x < 0 || x >= board->width) {
        return NONE;
    }
    int neighbor = y * board->width + x;
    return board->cells[neighbor] == '#' ? NONE : neighbor;
}

// Wypełnia poprzedniki. Zwraca koszt trasy albo INF, gdy jej nie ma.
int a_star(const Board *board, int source, int target, int previous[]) {
    int n = board->height * board->width;
    int *costs = allocate_array(n, sizeof *costs);
    for (int v = 0; v < n; v++) {
        costs[v] = INF;
        previous[v] = NONE;
    }
    // Heurystyka jest spójna, więc każde pole dodaje sąsiadów najwyżej raz.
    MinHeap queue = {allocate_array(DIRECTION_COUNT * n, sizeof(Entry)), 0};
    costs[source] = 0;
    int estimate = estimate_cost(board, source, target);
    push_entry(&queue, (Entry){estimate, estimate, source});
    while (queue.size > 0) {
        Entry entry = pop_entry(&queue);
        int u = entry.cell;
        if (u == target) {
            break;
        }
        // Nieaktualny wpis: znamy już tańsze dojście do tego pola.
        if (entry.f > costs[u] + entry.h) {
            continue;
        }
        for (int direction = 0; direction < DIRECTION_COUNT; direction++) {
            int v = find_neighbor(board, u, direction);
            if (v == NONE) {
                continue;
            }
            int weight = board->cells[v] == '~' ? SWAMP_COST : 1;
            if (costs[u] + weight < costs[v]) {
                costs[v] = costs[u] + weight;
                previous[v] = u;
                estimate = estimate_cost(board, v, target);
                push_entry(&queue, (Entry){costs[v] + estimate, estimate, v});
            }
        }
    }
    int cost = costs[target];
    free(queue.entries);
    free(costs);
    return cost;
}

static void print_path(const Board *board, const int previous[], int target) {
    int *path = allocate_array(board->height * board->width, sizeof *path);
    int length = 0;
    for (int v = target; v != NONE; v = previous[v]) {
        path[length++] = v;
    }
    for (int i = length - 1; i >= 0; i--) {
        printf("%d %d\n", path[i] / board->width, path[i] % board->width);
    }
    free(path);
}

// Kończy program, gdy plansza jest niepełna.
static Board read_board(void) {
    int height, width;
    if (scanf("%d %d", &height, &width) != 2) {
        exit(EXIT_FAILURE);
    }
    char *cells = allocate_array(height * width + 1, sizeof *cells);
    for (int v = 0; v < height * width; v++) {
        if (scanf(" %c", &cells[v]) != 1) {
            exit(EXIT_FAILURE);
        }
    }
    return (Board){height, width, cells};
}

int main(void) {
    Board board = read_board();
    int source = (int)strcspn(board.cells, "S");
    int target = (int)strcspn(board.cells, "M");
    int *previous = allocate_array(board.height * board.width, sizeof(int));

    int cost = a_star(&board, source, target, previous);

    if (cost == INF) {
        puts("BRAK");
    } else {
        printf("%d\n", cost);
        print_path(&board, previous, target);
    }
    free(previous);
    free(board.cells);
    return EXIT_SUCCESS;
}
