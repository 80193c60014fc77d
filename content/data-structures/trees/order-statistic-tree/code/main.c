// Drzewo statystyk pozycyjnych, równoważone według rozmiarów poddrzew.
// Wejście: q, a potem q poleceń: insert x, remove x, select k lub rank x.
// Wyjście: klucz o indeksie k (lub BRAK); liczba kluczy mniejszych od x.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

// Dla tych stałych jedna rotacja, zwykła lub podwójna, naprawia węzeł.
enum { MAX_WEIGHT_RATIO = 3, DOUBLE_ROTATION_RATIO = 2 };

// Puste drzewo to NULL. Funkcje zmieniające drzewo zwracają nowy korzeń.
typedef struct Node {
    long long key;
    int size;
    struct Node *left;
    struct Node *right;
} Node;

int get_size(const Node *node) {
    return node != NULL ? node->size : 0;
}

// Najmniejszy klucz ma indeks 0. Zwraca false dla indeksu spoza drzewa.
bool select_key(const Node *node, long long index, long long *key) {
    while (node != NULL) {
        int left_size = get_size(node->left);
        if (index == left_size) {
            *key = node->key;
            return true;
        }
        if (index < left_size) {
            node = node->left;
        } else {
            index -= left_size + 1;
            node = node->right;
        }
    }
    return false;
}

// Zwraca liczbę kluczy mniejszych od key.
int get_rank(const Node *node, long long key) {
    int rank = 0;
    while (node != NULL) {
        if (key <= node->key) {
            node = node->left;
        } else {
            rank += get_size(node->left) + 1;
            node = node->right;
        }
    }
    return rank;
}

static int get_weight(const Node *node) {
    return get_size(node) + 1;
}

static void update_size(Node *node) {
    node->size = get_size(node->left) + 1 + get_size(node->right);
}

static Node *rotate_left(Node *node) {
    Node *child = node->right;
    node->right = child->left;
    child->left = node;
    // Rozmiar child zależy od rozmiaru node, stąd ta kolejność.
    update_size(node);
    update_size(child);
    return child;
}

static Node *rotate_right(Node *node) {
    Node *child = node->left;
    node->left = child->right;
    child->right = node;
    update_size(node);
    update_size(child);
    return child;
}

static bool needs_double_rotation(const Node *inner, const Node *outer) {
    return get_weight(inner) >= DOUBLE_ROTATION_RATIO * get_weight(outer);
}

static Node *rebalance_node(Node *node) {
    if (get_weight(node->left) > MAX_WEIGHT_RATIO * get_weight(node->right)) {
        if (needs_double_rotation(node->left->right, node->left->left)) {
            node->left = rotate_left(node->left);
        }
        return rotate_right(node);
    }
    if (get_weight(node->right) > MAX_WEIGHT_RATIO * get_weight(node->left)) {
        if (needs_double_rotation(node->right->left, node->right->right)) {
            node->right = rotate_right(node->right);
        }
        return rotate_left(node);
    }
    update_size(node);
    return node;
}

Node *insert_key(Node *node, long long key) {
    if (node == NULL) {
        Node *leaf = malloc(sizeof *leaf);
        if (leaf == NULL) {
            exit(EXIT_FAILURE);
        }
        *leaf = (Node){.key = key, .size = 1};
        return leaf;
    }
    if (key < node->key) {
        node->left = insert_key(node->left, key);
    } else {
        node->right = insert_key(node->right, key);
    }
    return rebalance_node(node);
}

static Node *remove_minimum(Node *node, long long *minimum) {
    if (node->left == NULL) {
        Node *child = node->right;
        *minimum = node->key;
        free(node);
        return child;
    }
    node->left = remove_minimum(node->left, minimum);
    return rebalance_node(node);
}

// Usuwa jedno wystąpienie klucza, jeśli istnieje.
Node *remove_key(Node *node, long long key) {
    if (node == NULL) {
        return NULL;
    }
    if (key < node->key) {
        node->left = remove_key(node->left, key);
    } else if (key > node->key) {
        node->right = remove_key(node->right, key);
    } else if (node->right == NULL) {
        Node *child = node->left;
        free(node);
        return child;
    } else {
        // Miejsce usuwanego klucza zajmuje jego następnik.
        node->right = remove_minimum(node->right, &node->key);
    }
    return rebalance_node(node);
}

void free_tree(Node *node) {
    if (node != NULL) {
        free_tree(node->left);
        free_tree(node->right);
        free(node);
    }
}

int main(void) {
    int q;
    if (scanf("%d", &q) != 1) {
        return EXIT_FAILURE;
    }
    Node *root = NULL;
    char command[16];
    long long value, key;
    for (int i = 0; i < q && scanf("%15s %lld", command, &value) == 2; i++) {
        if (strcmp(command, "insert") == 0) {
            root = insert_key(root, value);
        } else if (strcmp(command, "remove") == 0) {
            root = remove_key(root, value);
        } else if (strcmp(command, "rank") == 0) {
            printf("%d\n", get_rank(root, value));
        } else if (select_key(root, value, &key)) {
            printf("%lld\n", key);
        } else {
            puts("BRAK");
        }
    }
    free_tree(root);
    return EXIT_SUCCESS;
}
