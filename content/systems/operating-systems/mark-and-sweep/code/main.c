// Sterta z odśmiecaniem metodą „oznacz i zamieć”.
// Wejście: c, r, q, a potem q poleceń: new, root i b, field a i b lub gc.
// Wyjście: dla new adres obiektu albo -1, dla gc liczba zwolnionych obiektów.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

enum { NULL_ADDRESS = -1, FIELD_COUNT = 2 };

typedef struct {
    int fields[FIELD_COUNT];
    bool marked;
} Cell;

typedef struct {
    Cell *cells;
    int capacity;
    int *roots;
    int root_count;
    int *free_list;
    int free_count;
    // Stos rezerwujemy z góry, bo odśmiecanie rusza, gdy pamięci brakuje.
    int *stack;
    int stack_size;
} MarkSweepHeap;

static void *allocate_array(int count, size_t item_size) {
    void *items = calloc((size_t)count, item_size);
    if (items == NULL) {
        exit(EXIT_FAILURE);
    }
    return items;
}

static void mark_targets(MarkSweepHeap *heap, const int *targets, int count) {
    for (int i = 0; i < count; i++) {
        int address = targets[i];
        // Bit sprawia, że nawet obiekt z cyklu trafia na stos tylko raz.
        if (address != NULL_ADDRESS && !heap->cells[address].marked) {
            heap->cells[address].marked = true;
            heap->stack[heap->stack_size++] = address;
        }
    }
}

static void mark_reachable(MarkSweepHeap *heap) {
    mark_targets(heap, heap->roots, heap->root_count);
    while (heap->stack_size > 0) {
        int address = heap->stack[--heap->stack_size];
        mark_targets(heap, heap->cells[address].fields, FIELD_COUNT);
    }
}

static void sweep_cells(MarkSweepHeap *heap) {
    // Przydzielamy z końca listy, więc tam ma leżeć najmniejszy adres.
    heap->free_count = 0;
    for (int address = heap->capacity - 1; address >= 0; address--) {
        if (!heap->cells[address].marked) {
            heap->free_list[heap->free_count++] = address;
        }
        heap->cells[address].marked = false;
    }
}

MarkSweepHeap create_heap(int capacity, int root_count) {
    MarkSweepHeap heap = {
        .cells = allocate_array(capacity, sizeof(Cell)),
        .capacity = capacity,
        .roots = allocate_array(root_count, sizeof(int)),
        .root_count = root_count,
        .free_list = allocate_array(capacity, sizeof(int)),
        .stack = allocate_array(capacity, sizeof(int)),
    };
    for (int i = 0; i < root_count; i++) {
        heap.roots[i] = NULL_ADDRESS;
    }
    sweep_cells(&heap);
    return heap;
}

void free_heap(MarkSweepHeap *heap) {
    free(heap->cells);
    free(heap->roots);
    free(heap->free_list);
    free(heap->stack);
}

// Zwraca liczbę zwolnionych obiektów.
int collect_garbage(MarkSweepHeap *heap) {
    int free_before = heap->free_count;
    mark_reachable(heap);
    sweep_cells(heap);
    return heap->free_count - free_before;
}

// Zwraca NULL_ADDRESS, gdy całą stertę zajmują żywe obiekty.
int allocate_object(MarkSweepHeap *heap) {
    if (heap->free_count == 0 && collect_garbage(heap) == 0) {
        return NULL_ADDRESS;
    }
    int address = heap->free_list[--heap->free_count];
    heap->cells[address] = (Cell){{NULL_ADDRESS, NULL_ADDRESS}, false};
    return address;
}

static int read_number(void) {
    int number;
    if (scanf("%d", &number) != 1) {
        exit(EXIT_FAILURE);
    }
    return number;
}

static void run_command(MarkSweepHeap *heap, const char *command) {
    if (strcmp(command, "new") == 0) {
        printf("%d\n", allocate_object(heap));
    } else if (strcmp(command, "root") == 0) {
        int index = read_number();
        heap->roots[index] = read_number();
    } else if (strcmp(command, "field") == 0) {
        int address = read_number();
        int index = read_number();
        heap->cells[address].fields[index] = read_number();
    } else {
        printf("%d\n", collect_garbage(heap));
    }
}

int main(void) {
    int capacity = read_number();
    int root_count = read_number();
    int command_count = read_number();
    MarkSweepHeap heap = create_heap(capacity, root_count);
    char command[8];
    for (int i = 0; i < command_count && scanf("%7s", command) == 1; i++) {
        run_command(&heap, command);
    }
    free_heap(&heap);
    return EXIT_SUCCESS;
}
