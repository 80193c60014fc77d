// Stos w tablicy, która po zapełnieniu podwaja długość.
// Wejście: q, a potem q poleceń: push x, pop, top lub size.
// Wyjście: odpowiedzi na pop, top i size; BRAK, gdy nie ma szczytu.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define INITIAL_CAPACITY 4

typedef struct {
    long long *items;
    size_t size; // Zarazem indeks pierwszej wolnej komórki.
    size_t capacity;
} Stack;

void push_item(Stack *stack, long long value) {
    if (stack->size == stack->capacity) {
        size_t capacity = stack->size > 0 ? 2 * stack->size : INITIAL_CAPACITY;
        long long *items = realloc(stack->items, capacity * sizeof *items);
        if (items == NULL) {
            exit(EXIT_FAILURE);
        }
        stack->items = items;
        stack->capacity = capacity;
    }
    stack->items[stack->size] = value;
    stack->size++;
}

// Odczyt i zdjęcie zwracają false, gdy stos jest pusty.
bool get_top(const Stack *stack, long long *value) {
    if (stack->size == 0) {
        return false;
    }
    *value = stack->items[stack->size - 1];
    return true;
}

bool pop_item(Stack *stack, long long *value) {
    if (!get_top(stack, value)) {
        return false;
    }
    stack->size--;
    return true;
}

void free_stack(Stack *stack) {
    free(stack->items);
    *stack = (Stack){NULL, 0, 0};
}

static void run_command(Stack *stack, const char *command) {
    long long value;
    if (strcmp(command, "push") == 0) {
        if (scanf("%lld", &value) != 1) {
            exit(EXIT_FAILURE);
        }
        push_item(stack, value);
    } else if (strcmp(command, "size") == 0) {
        printf("%zu\n", stack->size);
    } else {
        bool is_pop = strcmp(command, "pop") == 0;
        if (is_pop ? pop_item(stack, &value) : get_top(stack, &value)) {
            printf("%lld\n", value);
        } else {
            puts("BRAK");
        }
    }
}

int main(void) {
    int command_count;
    if (scanf("%d", &command_count) != 1) {
        return EXIT_FAILURE;
    }
    Stack stack = {NULL, 0, 0};
    char command[8];
    for (int i = 0; i < command_count && scanf("%7s", command) == 1; i++) {
        run_command(&stack, command);
    }
    free_stack(&stack);
    return EXIT_SUCCESS;
}
