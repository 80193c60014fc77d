// Kopiec binarny: kolejka priorytetowa wydająca najmniejszy klucz.
// Wejście: n, n kluczy, q, a potem q poleceń: push, pop, top, remove, change.
// Wyjście: minima dla pop i top, BRAK przy braku klucza, na końcu tablica.
#include <assert.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

typedef struct {
    long long *keys;
    size_t size;
    size_t capacity;
} BinaryHeap;

// Kończy program, gdy zabraknie pamięci.
static long long *resize_array(long long *keys, size_t capacity) {
    keys = realloc(keys, capacity * sizeof *keys);
    if (keys == NULL) {
        exit(EXIT_FAILURE);
    }
    return keys;
}

static void swap_keys(long long *keys, size_t i, size_t j) {
    long long key = keys[i];
    keys[i] = keys[j];
    keys[j] = key;
}

static void sift_up(long long *keys, size_t i) {
    while (i > 0) {
        size_t parent = (i - 1) / 2;
        if (keys[parent] <= keys[i]) {
            break;
        }
        swap_keys(keys, i, parent);
        i = parent;
    }
}

static void sift_down(long long *keys, size_t n, size_t i) {
    while (2 * i + 1 < n) {
        // Tylko mniejsze dziecko może stanąć nad swoim rodzeństwem.
        size_t child = 2 * i + 1;
        if (child + 1 < n && keys[child + 1] < keys[child]) {
            child++;
        }
        if (keys[i] <= keys[child]) {
            break;
        }
        swap_keys(keys, i, child);
        i = child;
    }
}

// Buduje kopiec od dołu, w czasie O(n), z kopii podanych kluczy.
BinaryHeap heap_build(const long long *keys, size_t n) {
    BinaryHeap heap = {.size = n, .capacity = n + 1};
    heap.keys = resize_array(NULL, heap.capacity);
    for (size_t i = 0; i < n; i++) {
        heap.keys[i] = keys[i];
    }
    for (size_t i = n / 2; i > 0; i--) {
        sift_down(heap.keys, n, i - 1);
    }
    return heap;
}

void heap_push(BinaryHeap *heap, long long key) {
    if (heap->size == heap->capacity) {
        heap->capacity = 2 * heap->capacity + 1;
        heap->keys = resize_array(heap->keys, heap->capacity);
    }
    heap->keys[heap->size] = key;
    sift_up(heap->keys, heap->size);
    heap->size++;
}

long long heap_top(const BinaryHeap *heap) {
    assert(heap->size > 0);
    return heap->keys[0];
}

long long heap_pop(BinaryHeap *heap) {
    long long minimum = heap_top(heap);
    heap->size--;
    heap->keys[0] = heap->keys[heap->size];
    sift_down(heap->keys, heap->size, 0);
    return minimum;
}

// Szuka klucza w czasie O(n); gdy go nie ma, zwraca false.
bool heap_find_index(const BinaryHeap *heap, long long key, size_t *index) {
    for (size_t i = 0; i < heap->size; i++) {
        if (heap->keys[i] == key) {
            *index = i;
            return true;
        }
    }
    return false;
}

void heap_change_key(BinaryHeap *heap, size_t i, long long key) {
    assert(i < heap->size);
    heap->keys[i] = key;
    // Najwyżej jedno z dwóch przesiewań coś przestawi.
    sift_up(heap->keys, i);
    sift_down(heap->keys, heap->size, i);
}

void heap_remove_at(BinaryHeap *heap, size_t i) {
    assert(i < heap->size);
    heap->size--;
    if (i < heap->size) {
        heap_change_key(heap, i, heap->keys[heap->size]);
    }
}

void heap_free(BinaryHeap *heap) {
    free(heap->keys);
    *heap = (BinaryHeap){0};
}

static long long read_integer(void) {
    long long value;
    if (scanf("%lld", &value) != 1) {
        exit(EXIT_FAILURE);
    }
    return value;
}

int main(void) {
    size_t n = read_integer();
    long long *keys = resize_array(NULL, n + 1);
    for (size_t i = 0; i < n; i++) {
        keys[i] = read_integer();
    }
    BinaryHeap heap = heap_build(keys, n);
    free(keys);

    size_t q = read_integer();
    char command[8];
    for (size_t i = 0; i < q && scanf("%7s", command) == 1; i++) {
        if (strcmp(command, "push") == 0) {
            heap_push(&heap, read_integer());
        } else if (strcmp(command, "remove") == 0) {
            size_t index;
            if (heap_find_index(&heap, read_integer(), &index)) {
                heap_remove_at(&heap, index);
            } else {
                puts("BRAK");
            }
        } else if (strcmp(command, "change") == 0) {
            long long key = read_integer();
            long long new_key = read_integer();
            size_t index;
            if (heap_find_index(&heap, key, &index)) {
                heap_change_key(&heap, index, new_key);
            } else {
                puts("BRAK");
            }
        } else if (heap.size == 0) {
            puts("BRAK");
        } else if (strcmp(command, "pop") == 0) {
            printf("%lld\n", heap_pop(&heap));
        } else {
            printf("%lld\n", heap_top(&heap));
        }
    }
    for (size_t i = 0; i < heap.size; i++) {
        printf("%s%lld", i > 0 ? " " : "", heap.keys[i]);
    }
    putchar('\n');
    heap_free(&heap);
    return EXIT_SUCCESS;
}
