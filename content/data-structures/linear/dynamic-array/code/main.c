// Tablica dynamiczna: podwaja pełny blok, a zajęty w ćwierci zmniejsza.
// Wejście: q, a potem q poleceń wstawienia, usunięcia, odczytu lub zmiany.
// Wyjście: wyniki poleceń (lub BRAK), rozmiar i pojemność, elementy.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

typedef struct {
    long long *items;
    int size;
    int capacity;
} DynamicArray;

// Funkcja realloc sama kopiuje elementy, jeśli musi przenieść blok.
static void resize_block(DynamicArray *array, int capacity) {
    long long *items = realloc(array->items, (size_t)capacity * sizeof *items);
    if (items == NULL) {
        exit(EXIT_FAILURE);
    }
    array->items = items;
    array->capacity = capacity;
}

DynamicArray create_array(void) {
    DynamicArray array = {NULL, 0, 0};
    resize_block(&array, 1);
    return array;
}

void free_array(DynamicArray *array) {
    free(array->items);
}

// Operacje z indeksem zwracają false, gdy jest on poza zakresem.
bool get_item(const DynamicArray *array, int index, long long *value) {
    if (index < 0 || index >= array->size) {
        return false;
    }
    *value = array->items[index];
    return true;
}

bool set_item(DynamicArray *array, int index, long long value) {
    if (index < 0 || index >= array->size) {
        return false;
    }
    array->items[index] = value;
    return true;
}

bool insert_item(DynamicArray *array, int index, long long value) {
    if (index < 0 || index > array->size) {
        return false;
    }
    if (array->size == array->capacity) {
        resize_block(array, 2 * array->capacity);
    }
    // Idziemy od końca, żeby nie nadpisać elementu przed przesunięciem.
    for (int j = array->size; j > index; j--) {
        array->items[j] = array->items[j - 1];
    }
    array->items[index] = value;
    array->size++;
    return true;
}

void append_item(DynamicArray *array, long long value) {
    insert_item(array, array->size, value);
}

bool remove_item(DynamicArray *array, int index, long long *value) {
    if (!get_item(array, index, value)) {
        return false;
    }
    for (int j = index; j < array->size - 1; j++) {
        array->items[j] = array->items[j + 1];
    }
    array->size--;
    // Po zmniejszeniu połowa bloku nadal jest wolna.
    if (array->capacity > 1 && array->size <= array->capacity / 4) {
        resize_block(array, array->capacity / 2);
    }
    return true;
}

static long long read_number(void) {
    long long number;
    if (scanf("%lld", &number) != 1) {
        exit(EXIT_FAILURE);
    }
    return number;
}

static bool run_command(DynamicArray *array, const char *command) {
    if (strcmp(command, "append") == 0) {
        append_item(array, read_number());
        return true;
    }
    int index = (int)read_number();
    if (strcmp(command, "insert") == 0) {
        return insert_item(array, index, read_number());
    }
    if (strcmp(command, "set") == 0) {
        return set_item(array, index, read_number());
    }
    long long value;
    bool is_valid;
    if (strcmp(command, "remove") == 0) {
        is_valid = remove_item(array, index, &value);
    } else {
        is_valid = get_item(array, index, &value);
    }
    if (is_valid) {
        printf("%lld\n", value);
    }
    return is_valid;
}

int main(void) {
    DynamicArray array = create_array();
    int command_count = (int)read_number();
    char command[16];
    for (int i = 0; i < command_count && scanf("%15s", command) == 1; i++) {
        if (!run_command(&array, command)) {
            puts("BRAK");
        }
    }
    printf("%d %d\n", array.size, array.capacity);
    for (int i = 0; i < array.size; i++) {
        printf("%s%lld", i > 0 ? " " : "", array.items[i]);
    }
    putchar('\n');
    free_array(&array);
    return EXIT_SUCCESS;
}
