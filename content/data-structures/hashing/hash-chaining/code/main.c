// Tablica haszująca z łańcuchami: zbiór liczb całkowitych.
// Wejście: q, a potem q poleceń: + x (wstaw), - x (usuń), ? x (szukaj).
// Wyjście: TAK lub NIE dla każdego wyszukiwania.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

enum { INITIAL_BUCKET_COUNT = 5 };

typedef struct Node {
    long long key;
    struct Node *next;
} Node;

typedef struct {
    Node **buckets;
    int bucket_count;
    int size;
} ChainedHashSet;

static void *allocate_zeroed(size_t count, size_t item_size) {
    void *memory = calloc(count, item_size);
    if (memory == NULL) {
        exit(EXIT_FAILURE);
    }
    return memory;
}

static bool is_prime(int number) {
    for (int divisor = 2; divisor <= number / divisor; divisor++) {
        if (number % divisor == 0) {
            return false;
        }
    }
    return number >= 2;
}

static int hash_key(const ChainedHashSet *set, long long key) {
    // Reszta z dzielenia ujemnego klucza bywa ujemna.
    int index = (int)(key % set->bucket_count);
    return index < 0 ? index + set->bucket_count : index;
}

static void link_node(ChainedHashSet *set, Node *node) {
    int index = hash_key(set, node->key);
    node->next = set->buckets[index];
    set->buckets[index] = node;
}

static void grow_table(ChainedHashSet *set) {
    Node **old_buckets = set->buckets;
    int old_count = set->bucket_count;
    set->bucket_count = 2 * old_count + 1;
    while (!is_prime(set->bucket_count)) {
        set->bucket_count++;
    }
    set->buckets = allocate_zeroed(set->bucket_count, sizeof(Node *));
    for (int i = 0; i < old_count; i++) {
        while (old_buckets[i] != NULL) {
            Node *node = old_buckets[i];
            old_buckets[i] = node->next;
            link_node(set, node);
        }
    }
    free(old_buckets);
}

// Zwraca adres wskaźnika na węzeł z kluczem albo wskaźnika NULL, który kończy
// łańcuch. Dzięki temu głowę usuwa się tak samo jak każdy inny węzeł.
static Node **find_link(const ChainedHashSet *set, long long key) {
    Node **link = &set->buckets[hash_key(set, key)];
    while (*link != NULL && (*link)->key != key) {
        link = &(*link)->next;
    }
    return link;
}

ChainedHashSet create_set(void) {
    Node **buckets = allocate_zeroed(INITIAL_BUCKET_COUNT, sizeof(Node *));
    return (ChainedHashSet){buckets, INITIAL_BUCKET_COUNT, 0};
}

bool contains_key(const ChainedHashSet *set, long long key) {
    return *find_link(set, key) != NULL;
}

void insert_key(ChainedHashSet *set, long long key) {
    if (contains_key(set, key)) {
        return;
    }
    Node *node = allocate_zeroed(1, sizeof *node);
    node->key = key;
    link_node(set, node);
    set->size++;
    if (set->size > set->bucket_count) {
        grow_table(set);
    }
}

void remove_key(ChainedHashSet *set, long long key) {
    Node **link = find_link(set, key);
    Node *node = *link;
    if (node != NULL) {
        *link = node->next;
        free(node);
        set->size--;
    }
}

void free_set(ChainedHashSet *set) {
    for (int i = 0; i < set->bucket_count; i++) {
        while (set->buckets[i] != NULL) {
            remove_key(set, set->buckets[i]->key);
        }
    }
    free(set->buckets);
}

int main(void) {
    int q;
    if (scanf("%d", &q) != 1) {
        return EXIT_FAILURE;
    }
    ChainedHashSet set = create_set();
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
