// Kolejka monotoniczna: maksimum każdego okna złożonego z k kolejnych liczb.
// Wejście: n i k, a potem n liczb całkowitych.
// Wyjście: maksima kolejnych okien w jednym wierszu.
#include <assert.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    size_t position;
    long long value;
} Candidate;

// Kandydaci leżą w buforze cyklicznym, a ich wartości maleją.
// Okno to numery od left do right - 1; mieści najwyżej capacity elementów.
typedef struct {
    Candidate *candidates;
    size_t capacity, head, size;
    size_t left, right;
} MonotonicQueue;

static void *allocate_array(size_t count, size_t item_size) {
    void *array = calloc(count, item_size);
    if (array == NULL && count > 0) {
        exit(EXIT_FAILURE);
    }
    return array;
}

MonotonicQueue create_queue(size_t capacity) {
    Candidate *candidates = allocate_array(capacity, sizeof *candidates);
    return (MonotonicQueue){.candidates = candidates, .capacity = capacity};
}

void free_queue(MonotonicQueue *queue) {
    free(queue->candidates);
}

static Candidate *get_candidate(const MonotonicQueue *queue, size_t offset) {
    return &queue->candidates[(queue->head + offset) % queue->capacity];
}

void add_value(MonotonicQueue *queue, long long value) {
    assert(queue->right - queue->left < queue->capacity);
    // Starszy element, który nie jest większy, nie będzie już potrzebny.
    while (queue->size > 0 &&
           get_candidate(queue, queue->size - 1)->value <= value) {
        queue->size--;
    }
    *get_candidate(queue, queue->size) = (Candidate){queue->right, value};
    queue->size++;
    queue->right++;
}

void remove_oldest(MonotonicQueue *queue) {
    assert(queue->size > 0);
    // Najstarszy element okna mógł zostać wyparty już wcześniej.
    if (get_candidate(queue, 0)->position == queue->left) {
        queue->head = (queue->head + 1) % queue->capacity;
        queue->size--;
    }
    queue->left++;
}

long long get_maximum(const MonotonicQueue *queue) {
    assert(queue->size > 0);
    return get_candidate(queue, 0)->value;
}

// Zapisuje wyniki w tablicy maxima i zwraca ich liczbę.
size_t find_window_maxima(const long long *values, size_t n, size_t k,
                          long long *maxima) {
    MonotonicQueue queue = create_queue(k < n ? k : n);
    size_t window_count = 0;
    for (size_t i = 0; i < n; i++) {
        if (i >= k) {
            remove_oldest(&queue);
        }
        add_value(&queue, values[i]);
        if (i >= k - 1) {
            maxima[window_count++] = get_maximum(&queue);
        }
    }
    free_queue(&queue);
    return window_count;
}

static long long read_number(void) {
    long long number;
    if (scanf("%lld", &number) != 1) {
        exit(EXIT_FAILURE);
    }
    return number;
}

int main(void) {
    size_t n = (size_t)read_number();
    size_t k = (size_t)read_number();
    long long *values = allocate_array(n, sizeof *values);
    for (size_t i = 0; i < n; i++) {
        values[i] = read_number();
    }
    long long *maxima = allocate_array(n, sizeof *maxima);
    size_t window_count = find_window_maxima(values, n, k, maxima);
    for (size_t i = 0; i < window_count; i++) {
        printf("%s%lld", i > 0 ? " " : "", maxima[i]);
    }
    putchar('\n');
    free(maxima);
    free(values);
    return EXIT_SUCCESS;
}
