// Adresowanie otwarte z haszowaniem podwójnym: zbiór liczb całkowitych.
// Wejście: q, a potem q poleceń: + x (wstaw), - x (usuń), ? x (szukaj).
// Wyjście: TAK lub NIE dla każdego wyszukiwania.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

enum { MIN_CAPACITY = 11 };

// EMPTY ma wartość 0, więc calloc tworzy puste komórki.
typedef enum { EMPTY, OCCUPIED, TOMBSTONE } CellState;

typedef struct {
    CellState state;
    long long key;
} Cell;

typedef struct {
    Cell *cells;
    int capacity;
    int size;
    int used_count; // klucze razem z nagrobkami
} OpenAddressingSet;

static Cell *allocate_cells(int capacity) {
    Cell *cells = calloc(capacity, sizeof *cells);
    if (cells == NULL) {
        exit(EXIT_FAILURE);
    }
    return cells;
}

static bool is_prime(int number) {
    for (int divisor = 2; divisor <= number / divisor; divisor++) {
        if (number % divisor == 0) {
            return false;
        }
    }
    return number >= 2;
}

// Wynik jest nieujemny także dla ujemnego klucza.
static int get_remainder(long long key, int modulus) {
    return (int)((key % modulus + modulus) % modulus);
}

// Rozmiar jest liczbą pierwszą, więc każdy krok obchodzi całą tablicę.
static int get_next_index(int index, long long key, int capacity) {
    int step = 1 + get_remainder(key, capacity - 1);
    return (index + step) % capacity;
}

static int find_index(const OpenAddressingSet *set, long long key) {
    // Pętla się skończy, bo ponad połowa komórek jest pusta.
    int index = get_remainder(key, set->capacity);
    while (set->cells[index].state != EMPTY) {
        Cell cell = set->cells[index];
        if (cell.state == OCCUPIED && cell.key == key) {
            return index;
        }
        index = get_next_index(index, key, set->capacity);
    }
    return -1;
}

static void place_key(OpenAddressingSet *set, long long key) {
    int index = get_remainder(key, set->capacity);
    while (set->cells[index].state == OCCUPIED) {
        index = get_next_index(index, key, set->capacity);
    }
    if (set->cells[index].state == EMPTY) {
        set->used_count++;
    }
    set->cells[index] = (Cell){OCCUPIED, key};
}

static void rebuild_table(OpenAddressingSet *set) {
    OpenAddressingSet old_set = *set;
    set->capacity = 4 * set->size;
    while (set->capacity < MIN_CAPACITY || !is_prime(set->capacity)) {
        set->capacity++;
    }
    set->cells = allocate_cells(set->capacity);
    set->used_count = 0;
    for (int i = 0; i < old_set.capacity; i++) {
        if (old_set.cells[i].state == OCCUPIED) {
            place_key(set, old_set.cells[i].key);
        }
    }
    free(old_set.cells);
}

OpenAddressingSet create_set(void) {
    Cell *cells = allocate_cells(MIN_CAPACITY);
    return (OpenAddressingSet){.cells = cells, .capacity = MIN_CAPACITY};
}

void free_set(OpenAddressingSet *set) {
    free(set->cells);
}

bool contains_key(const OpenAddressingSet *set, long long key) {
    return find_index(set, key) != -1;
}

void insert_key(OpenAddressingSet *set, long long key) {
    if (contains_key(set, key)) {
        return;
    }
    place_key(set, key);
    set->size++;
    if (2 * set->used_count > set->capacity) {
        rebuild_table(set);
    }
}

void remove_key(OpenAddressingSet *set, long long key) {
    int index = find_index(set, key);
    if (index != -1) {
        set->cells[index].state = TOMBSTONE;
        set->size--;
    }
}

int main(void) {
    int q;
    if (scanf("%d", &q) != 1) {
        return EXIT_FAILURE;
    }
    OpenAddressingSet set = create_set();
    char command;
    long long key;
    for (int i = 0; i < q && scanf(" %c %lld", &command, &key) == 2; i++) {
        if (command == '+') {
            insert_key(&set, key);
        } else if (command == '-') {
            remove_key(&set, key);
        } else {
            puts(contains_key(&set, key) ? "TAK" : "NIE");
        }
    }
    free_set(&set);
    return EXIT_SUCCESS;
}
