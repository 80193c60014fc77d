// Kolejka w buforze cyklicznym o stałej pojemności c.
// Wejście: c i q, a potem q poleceń: enqueue x, dequeue, front lub size.
// Wyjście: odpowiedzi; NIE przy pełnej kolejce, BRAK przy pustej.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

// Element numer i, licząc od początku, leży w items[(head + i) % capacity].
typedef struct {
    long long *items;
    size_t capacity;
    size_t head;
    size_t size;
} CircularQueue;

CircularQueue create_queue(size_t capacity) {
    long long *items = calloc(capacity, sizeof *items);
    if (items == NULL) {
        exit(EXIT_FAILURE);
    }
    return (CircularQueue){items, capacity, 0, 0};
}

void free_queue(CircularQueue *queue) {
    free(queue->items);
}

// Zwraca false, gdy kolejka jest pełna.
bool enqueue(CircularQueue *queue, long long value) {
    if (queue->size == queue->capacity) {
        return false;
    }
    queue->items[(queue->head + queue->size) % queue->capacity] = value;
    queue->size++;
    return true;
}

// Odczyt i pobranie zwracają false, gdy kolejka jest pusta.
bool get_front(const CircularQueue *queue, long long *value) {
    if (queue->size == 0) {
        return false;
    }
    *value = queue->items[queue->head];
    return true;
}

bool dequeue(CircularQueue *queue, long long *value) {
    if (!get_front(queue, value)) {
        return false;
    }
    queue->head = (queue->head + 1) % queue->capacity;
    queue->size--;
    return true;
}

static long long read_number(void) {
    long long number;
    if (scanf("%lld", &number) != 1) {
        exit(EXIT_FAILURE);
    }
    return number;
}

static void run_command(CircularQueue *queue, const char *command) {
    if (strcmp(command, "enqueue") == 0) {
        if (!enqueue(queue, read_number())) {
            puts("NIE");
        }
    } else if (strcmp(command, "size") == 0) {
        printf("%zu\n", queue->size);
    } else {
        long long value;
        bool is_dequeue = strcmp(command, "dequeue") == 0;
        if (is_dequeue ? dequeue(queue, &value) : get_front(queue, &value)) {
            printf("%lld\n", value);
        } else {
            puts("BRAK");
        }
    }
}

int main(void) {
    CircularQueue queue = create_queue((size_t)read_number());
    int command_count = (int)read_number();
    char command[16];
    for (int i = 0; i < command_count && scanf("%15s", command) == 1; i++) {
        run_command(&queue, command);
    }
    free_queue(&queue);
    return EXIT_SUCCESS;
}
