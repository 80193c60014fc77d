// Kolejka dwustronna w buforze cyklicznym, który podwaja pojemność.
// Wejście: q, a potem q poleceń dodania, pobrania lub odczytu elementu.
// Wyjście: pobrane i odczytane wartości (lub BRAK), na końcu cała kolejka.
#include <assert.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define INITIAL_CAPACITY 4

typedef struct {
    long long *items;
    int capacity;
    int head;
    int size;
} Deque;

static long long *allocate_items(int capacity) {
    long long *items = calloc((size_t)capacity, sizeof *items);
    if (items == NULL) {
        exit(EXIT_FAILURE);
    }
    return items;
}

Deque create_deque(void) {
    return (Deque){allocate_items(INITIAL_CAPACITY), INITIAL_CAPACITY, 0, 0};
}

void free_deque(Deque *deque) {
    free(deque->items);
}

static int get_cell_index(const Deque *deque, int index) {
    return (deque->head + index) % deque->capacity;
}

long long get_item(const Deque *deque, int index) {
    assert(index >= 0 && index < deque->size);
    return deque->items[get_cell_index(deque, index)];
}

long long get_front(const Deque *deque) {
    return get_item(deque, 0);
}

long long get_back(const Deque *deque) {
    return get_item(deque, deque->size - 1);
}

static void grow_if_full(Deque *deque) {
    if (deque->size < deque->capacity) {
        return;
    }
    // Kopiujemy według numerów, bo kolejka może być zawinięta.
    long long *block = allocate_items(2 * deque->capacity);
    for (int i = 0; i < deque->size; i++) {
        block[i] = get_item(deque, i);
    }
    free(deque->items);
    deque->items = block;
    deque->capacity *= 2;
    deque->head = 0;
}

void push_back(Deque *deque, long long value) {
    grow_if_full(deque);
    deque->items[get_cell_index(deque, deque->size)] = value;
    deque->size++;
}

void push_front(Deque *deque, long long value) {
    grow_if_full(deque);
    // Krok w lewo zapisany tak, żeby reszta nie wyszła ujemna.
    deque->head = get_cell_index(deque, deque->capacity - 1);
    deque->items[deque->head] = value;
    deque->size++;
}

// Oba pobrania wymagają niepustej kolejki.
long long pop_back(Deque *deque) {
    long long value = get_back(deque);
    deque->size--;
    return value;
}

long long pop_front(Deque *deque) {
    long long value = get_front(deque);
    deque->head = get_cell_index(deque, 1);
    deque->size--;
    return value;
}

static long long read_number(void) {
    long long number;
    if (scanf("%lld", &number) != 1) {
        exit(EXIT_FAILURE);
    }
    return number;
}

static void run_command(Deque *deque, const char *command) {
    if (strcmp(command, "push_front") == 0) {
        push_front(deque, read_number());
    } else if (strcmp(command, "push_back") == 0) {
        push_back(deque, read_number());
    } else if (strcmp(command, "get") == 0) {
        int index = (int)read_number();
        if (index >= 0 && index < deque->size) {
            printf("%lld\n", get_item(deque, index));
        } else {
            puts("BRAK");
        }
    } else if (deque->size == 0) {
        puts("BRAK");
    } else if (strcmp(command, "front") == 0) {
        printf("%lld\n", get_front(deque));
    } else if (strcmp(command, "back") == 0) {
        printf("%lld\n", get_back(deque));
    } else if (strcmp(command, "pop_front") == 0) {
        printf("%lld\n", pop_front(deque));
    } else {
        printf("%lld\n", pop_back(deque));
    }
}

int main(void) {
    Deque deque = create_deque();
    int command_count = (int)read_number();
    char command[16];
    for (int i = 0; i < command_count && scanf("%15s", command) == 1; i++) {
        run_command(&deque, command);
    }
    for (int i = 0; i < deque.size; i++) {
        printf("%s%lld", i > 0 ? " " : "", get_item(&deque, i));
    }
    putchar('\n');
    free_deque(&deque);
    return EXIT_SUCCESS;
}
