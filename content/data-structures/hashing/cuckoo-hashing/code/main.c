// Haszowanie kukułcze: każdy klucz leży w jednej z dwóch komórek.
// Wejście: q, a potem q poleceń: + x (wstaw), - x (usuń), ? x (szukaj).
// Wyjście: TAK lub NIE dla każdego wyszukiwania.
#include <stdbool.h>
#include <stdint.h>
#include <stdio.h>
#include <stdlib.h>

enum { INITIAL_TABLE_LENGTH = 8, MAX_EVICTIONS = 100, KEY_BYTES = 8 };
static const double MAX_LOAD_FACTOR = 0.4;

typedef struct {
    bool is_occupied;
    long long key;
} Cell;

typedef struct {
    // Pierwsze m komórek to tablica 0, następne m to tablica 1.
    Cell *cells;
    int m;
    int size;
    // Każda z dwóch funkcji ma osobną tabelę dla każdego bajtu klucza.
    int byte_hashes[2 * KEY_BYTES][256];
    long long random_state;
} CuckooHashSet;

// Nie zwalnia poprzednich komórek: robi to funkcja wywołująca.
static void reset_tables(CuckooHashSet *set, int m) {
    set->m = m;
    set->cells = calloc(2 * m, sizeof *set->cells);
    if (set->cells == NULL) {
        exit(EXIT_FAILURE);
    }
    for (int row = 0; row < 2 * KEY_BYTES; row++) {
        for (int byte = 0; byte < 256; byte++) {
            set->random_state = set->random_state * 48271 % INT32_MAX;
            set->byte_hashes[row][byte] = (int)set->random_state;
        }
    }
}

static int get_index(const CuckooHashSet *set, int side, long long key) {
    int hash = 0;
    for (int i = 0; i < KEY_BYTES; i++) {
        uint8_t byte = (uint8_t)((uint64_t)key >> (8 * i));
        hash ^= set->byte_hashes[side * KEY_BYTES + i][byte];
    }
    return side * set->m + hash % set->m;
}

static int find_index(const CuckooHashSet *set, long long key) {
    for (int side = 0; side < 2; side++) {
        int index = get_index(set, side, key);
        if (set->cells[index].is_occupied && set->cells[index].key == key) {
            return index;
        }
    }
    return -1;
}

// Po niepowodzeniu *key zawiera klucz, który został bez miejsca.
static bool place_key(CuckooHashSet *set, long long *key) {
    for (int turn = 0; turn < MAX_EVICTIONS; turn++) {
        int index = get_index(set, turn % 2, *key);
        Cell evicted = set->cells[index];
        set->cells[index] = (Cell){true, *key};
        if (!evicted.is_occupied) {
            return true;
        }
        *key = evicted.key;
    }
    return false;
}

static bool place_keys(CuckooHashSet *set, const Cell *cells, int count) {
    for (int i = 0; i < count; i++) {
        long long key = cells[i].key;
        if (cells[i].is_occupied && !place_key(set, &key)) {
            return false;
        }
    }
    return true;
}

static void rehash_keys(CuckooHashSet *set, int m, long long extra_key) {
    Cell *old_cells = set->cells;
    int old_count = 2 * set->m;
    set->cells = NULL;
    do {
        free(set->cells);
        reset_tables(set, m);
        // W pustych tablicach pierwszy klucz niczego nie wypycha.
        set->cells[get_index(set, 0, extra_key)] = (Cell){true, extra_key};
    } while (!place_keys(set, old_cells, old_count));
    free(old_cells);
}

// Ziarno jest liczbą od 1 do 2^31 - 2.
void initialize_set(CuckooHashSet *set, int seed) {
    set->size = 0;
    set->random_state = seed;
    reset_tables(set, INITIAL_TABLE_LENGTH);
}

void free_set(CuckooHashSet *set) {
    free(set->cells);
}

bool contains_key(const CuckooHashSet *set, long long key) {
    return find_index(set, key) != -1;
}

void insert_key(CuckooHashSet *set, long long key) {
    if (contains_key(set, key)) {
        return;
    }
    set->size++;
    if (set->size > MAX_LOAD_FACTOR * 2 * set->m) {
        rehash_keys(set, 2 * set->m, key);
    } else if (!place_key(set, &key)) {
        rehash_keys(set, set->m, key);
    }
}

void remove_key(CuckooHashSet *set, long long key) {
    int index = find_index(set, key);
    if (index != -1) {
        set->cells[index].is_occupied = false;
        set->size--;
    }
}

int main(void) {
    int q;
    if (scanf("%d", &q) != 1) {
        return EXIT_FAILURE;
    }
    CuckooHashSet set;
    initialize_set(&set, 123456789);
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
