// Pamięć podręczna LRU: przechowuje c ostatnio używanych kluczy.
// Wejście: c i q, a potem q poleceń: put k x (zapisz) lub get k (odczytaj).
// Wyjście: dla każdego odczytu wartość albo BRAK.
#include <stdbool.h>
#include <stdint.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

// Węzeł należy jednocześnie do listy i do kubełka tablicy haszującej.
typedef struct Node {
    int key;
    int value;
    struct Node *previous;
    struct Node *next;
    struct Node *next_in_bucket;
} Node;

typedef struct {
    // Kubełków jest tyle, ile wynosi pojemność.
    Node **buckets;
    // Za wartownikiem stoi najnowszy wpis, a przed nim najstarszy.
    Node *sentinel;
    size_t capacity;
    size_t size;
} LruCache;

static void *allocate_zeroed(size_t count, size_t size) {
    void *memory = calloc(count, size);
    if (memory == NULL) {
        exit(EXIT_FAILURE);
    }
    return memory;
}

LruCache create_cache(size_t capacity) {
    Node **buckets = allocate_zeroed(capacity, sizeof *buckets);
    Node *sentinel = allocate_zeroed(1, sizeof *sentinel);
    sentinel->previous = sentinel;
    sentinel->next = sentinel;
    return (LruCache){buckets, sentinel, capacity, 0};
}

// Zwraca adres wskaźnika na węzeł z kluczem, a gdy go nie ma, końca kubełka.
static Node **find_link(LruCache *cache, int key) {
    // Mnożenie rozrzuca klucze, a o kubełku decydują starsze bity hasza.
    uint32_t hash = (uint32_t)key * 2654435761u;
    Node **link = &cache->buckets[((uint64_t)hash * cache->capacity) >> 32];
    while (*link != NULL && (*link)->key != key) {
        link = &(*link)->next_in_bucket;
    }
    return link;
}

static void unlink_node(Node *node) {
    node->previous->next = node->next;
    node->next->previous = node->previous;
}

static void push_front(LruCache *cache, Node *node) {
    node->previous = cache->sentinel;
    node->next = cache->sentinel->next;
    node->next->previous = node;
    cache->sentinel->next = node;
}

static void evict_oldest(LruCache *cache) {
    Node *oldest = cache->sentinel->previous;
    unlink_node(oldest);
    *find_link(cache, oldest->key) = oldest->next_in_bucket;
    free(oldest);
    cache->size--;
}

// Zwraca false w razie chybienia.
bool get_value(LruCache *cache, int key, int *value) {
    Node *node = *find_link(cache, key);
    if (node == NULL) {
        return false;
    }
    unlink_node(node);
    push_front(cache, node);
    *value = node->value;
    return true;
}

void put_value(LruCache *cache, int key, int value) {
    Node *node = *find_link(cache, key);
    if (node != NULL) {
        unlink_node(node);
    } else {
        if (cache->size == cache->capacity) {
            evict_oldest(cache);
        }
        node = allocate_zeroed(1, sizeof *node);
        node->key = key;
        // Szukamy od nowa, bo usunięty węzeł mógł kończyć ten sam kubełek.
        *find_link(cache, key) = node;
        cache->size++;
    }
    node->value = value;
    push_front(cache, node);
}

void free_cache(LruCache *cache) {
    while (cache->size > 0) {
        evict_oldest(cache);
    }
    free(cache->sentinel);
    free(cache->buckets);
}

static int read_number(void) {
    int number;
    if (scanf("%d", &number) != 1) {
        exit(EXIT_FAILURE);
    }
    return number;
}

int main(void) {
    LruCache cache = create_cache((size_t)read_number());
    int command_count = read_number();
    char command[4];
    for (int i = 0; i < command_count && scanf("%3s", command) == 1; i++) {
        int key = read_number();
        int value;
        if (strcmp(command, "put") == 0) {
            put_value(&cache, key, read_number());
        } else if (get_value(&cache, key, &value)) {
            printf("%d\n", value);
        } else {
            puts("BRAK");
        }
    }
    free_cache(&cache);
    return EXIT_SUCCESS;
}
