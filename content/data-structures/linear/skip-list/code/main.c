// Lista z przeskokami: uporządkowany zbiór liczb z losowymi skrótami.
// Wejście: q, a potem q poleceń + x, - x albo ? x.
// Wyjście: TAK lub NIE dla każdego pytania, potem poziomy od najwyższego.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

#define MAX_HEIGHT 32
#define MULTIPLIER 48271
#define MODULUS 2147483647

typedef struct Node {
    long long key;
    int height;
    struct Node *next[];
} Node;

typedef struct {
    Node *head;
    int level_count;
    long long random_state;
} SkipList;

static Node *create_node(long long key, int height) {
    Node *node = calloc(1, sizeof(Node) + (size_t)height * sizeof(Node *));
    if (node == NULL) {
        exit(EXIT_FAILURE);
    }
    node->key = key;
    node->height = height;
    return node;
}

// Ziarno musi być liczbą od 1 do MODULUS - 1.
SkipList create_skip_list(long long seed) {
    // Klucza głowy nigdy nie odczytujemy.
    return (SkipList){create_node(0, MAX_HEIGHT), 0, seed};
}

void free_skip_list(SkipList *list) {
    Node *node = list->head;
    while (node != NULL) {
        Node *successor = node->next[0];
        free(node);
        node = successor;
    }
}

static int generate_bit(SkipList *list) {
    list->random_state = list->random_state * MULTIPLIER % MODULUS;
    return (int)(list->random_state % 2);
}

// Każdy następny poziom węzeł osiąga z prawdopodobieństwem 1/2.
static int generate_height(SkipList *list) {
    int height = 1;
    while (height < MAX_HEIGHT && generate_bit(list) == 1) {
        height++;
    }
    return height;
}

static void find_predecessors(const SkipList *list, long long key,
                              Node *predecessors[MAX_HEIGHT]) {
    // Na pustych poziomach poprzednikiem pozostaje głowa.
    for (int level = 0; level < MAX_HEIGHT; level++) {
        predecessors[level] = list->head;
    }
    Node *node = list->head;
    for (int level = list->level_count - 1; level >= 0; level--) {
        while (node->next[level] != NULL && node->next[level]->key < key) {
            node = node->next[level];
        }
        predecessors[level] = node;
    }
}

bool contains_key(const SkipList *list, long long key) {
    Node *predecessors[MAX_HEIGHT];
    find_predecessors(list, key, predecessors);
    const Node *node = predecessors[0]->next[0];
    return node != NULL && node->key == key;
}

void insert_key(SkipList *list, long long key) {
    Node *predecessors[MAX_HEIGHT];
    find_predecessors(list, key, predecessors);
    const Node *successor = predecessors[0]->next[0];
    if (successor != NULL && successor->key == key) {
        return;
    }
    Node *node = create_node(key, generate_height(list));
    for (int level = 0; level < node->height; level++) {
        node->next[level] = predecessors[level]->next[level];
        predecessors[level]->next[level] = node;
    }
    if (node->height > list->level_count) {
        list->level_count = node->height;
    }
}

void remove_key(SkipList *list, long long key) {
    Node *predecessors[MAX_HEIGHT];
    find_predecessors(list, key, predecessors);
    Node *node = predecessors[0]->next[0];
    if (node == NULL || node->key != key) {
        return;
    }
    for (int level = 0; level < node->height; level++) {
        predecessors[level]->next[level] = node->next[level];
        if (list->head->next[level] == NULL) {
            list->level_count--;
        }
    }
    free(node);
}

static void print_levels(const SkipList *list) {
    for (int level = list->level_count - 1; level >= 0; level--) {
        const Node *node = list->head->next[level];
        while (node != NULL) {
            printf("%lld%c", node->key, node->next[level] ? ' ' : '\n');
            node = node->next[level];
        }
    }
}

int main(void) {
    int q;
    if (scanf("%d", &q) != 1) {
        return EXIT_FAILURE;
    }
    SkipList list = create_skip_list(324);
    char command;
    long long key;
    for (int i = 0; i < q && scanf(" %c %lld", &command, &key) == 2; i++) {
        if (command == '+') {
            insert_key(&list, key);
        } else if (command == '-') {
            remove_key(&list, key);
        } else {
            puts(contains_key(&list, key) ? "TAK" : "NIE");
        }
    }
    print_levels(&list);
    free_skip_list(&list);
    return EXIT_SUCCESS;
}
