// Scalanie k ciągów niemalejących za pomocą kopca.
// Wejście: k, a potem dla każdego ciągu jego długość i elementy.
// Wyjście: scalony ciąg w jednym wierszu.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    int *values;
    int length;
} Sequence;

// Czoło ciągu: wartość, numer ciągu i indeks w tym ciągu.
typedef struct {
    int value;
    int source;
    int index;
} Head;

// Remis rozstrzyga numer ciągu, dzięki czemu scalanie jest stabilne.
static bool is_less(Head left, Head right) {
    if (left.value != right.value) {
        return left.value < right.value;
    }
    return left.source < right.source;
}

static void sift_down(Head heap[], int size, int parent) {
    while (2 * parent + 1 < size) {
        int child = 2 * parent + 1;
        if (child + 1 < size && is_less(heap[child + 1], heap[child])) {
            child++;
        }
        if (!is_less(heap[child], heap[parent])) {
            break;
        }
        Head saved = heap[parent];
        heap[parent] = heap[child];
        heap[child] = saved;
        parent = child;
    }
}

// Tablica merged musi pomieścić elementy wszystkich ciągów.
// Zwraca false, gdy zabraknie pamięci na kopiec.
bool k_way_merge(const Sequence sequences[], int count, int merged[]) {
    Head *heap = malloc((size_t)count * sizeof *heap);
    if (heap == NULL && count > 0) {
        return false;
    }
    int size = 0;
    for (int source = 0; source < count; source++) {
        if (sequences[source].length > 0) {
            heap[size++] = (Head){sequences[source].values[0], source, 0};
        }
    }
    for (int i = size / 2 - 1; i >= 0; i--) {
        sift_down(heap, size, i);
    }

    int position = 0;
    while (size > 0) {
        merged[position++] = heap[0].value;
        // Do korzenia trafia następca z ciągu, a gdy go brak, ostatni liść.
        const Sequence *sequence = &sequences[heap[0].source];
        heap[0].index++;
        if (heap[0].index < sequence->length) {
            heap[0].value = sequence->values[heap[0].index];
        } else {
            heap[0] = heap[--size];
        }
        sift_down(heap, size, 0);
    }
    free(heap);
    return true;
}

static int read_integer(void) {
    int value;
    if (scanf("%d", &value) != 1) {
        exit(EXIT_FAILURE);
    }
    return value;
}

static void *allocate_array(int count, size_t item_size) {
    void *array = calloc((size_t)count, item_size);
    if (array == NULL && count != 0) {
        exit(EXIT_FAILURE);
    }
    return array;
}

int main(void) {
    int count = read_integer();
    Sequence *sequences = allocate_array(count, sizeof *sequences);
    int total_length = 0;
    for (int source = 0; source < count; source++) {
        int length = read_integer();
        int *values = allocate_array(length, sizeof *values);
        for (int i = 0; i < length; i++) {
            values[i] = read_integer();
        }
        sequences[source] = (Sequence){values, length};
        total_length += length;
    }

    int *merged = allocate_array(total_length, sizeof *merged);
    bool succeeded = k_way_merge(sequences, count, merged);
    if (succeeded) {
        for (int i = 0; i < total_length; i++) {
            printf("%s%d", i > 0 ? " " : "", merged[i]);
        }
        putchar('\n');
    }

    for (int source = 0; source < count; source++) {
        free(sequences[source].values);
    }
    free(sequences);
    free(merged);
    return succeeded ? EXIT_SUCCESS : EXIT_FAILURE;
}
