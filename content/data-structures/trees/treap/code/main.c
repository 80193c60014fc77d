// Drzewiec: drzewo poszukiwań, które jest kopcem losowych priorytetów.
// Wejście: q, a potem q poleceń + x, - x albo ? x.
// Wyjście: TAK lub NIE dla każdego pytania, na końcu klucze w preorder.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

#define MULTIPLIER 48271
#define MODULUS 2147483647

typedef struct Node {
    long long key;
    long long priority;
    struct Node *left;
    struct Node *right;
} Node;

typedef struct {
    Node *root;
    long long random_state;
} Treap;

// Ziarno musi być liczbą od 1 do MODULUS - 1.
Treap create_treap(long long seed) {
    return (Treap){NULL, seed};
}

static long long generate_priority(Treap *treap) {
    treap->random_state = treap->random_state * MULTIPLIER % MODULUS;
    return treap->random_state;
}

// Do *left trafiają klucze mniejsze od key, a do *right pozostałe.
static void split_tree(Node *node, long long key, Node **left, Node **right) {
    if (node == NULL) {
        *left = NULL;
        *right = NULL;
    } else if (node->key < key) {
        split_tree(node->right, key, &node->right, right);
        *left = node;
    } else {
        split_tree(node->left, key, left, &node->left);
        *right = node;
    }
}

// Każdy klucz z left musi być mniejszy od każdego klucza z right.
static Node *merge_trees(Node *left, Node *right) {
    if (left == NULL || right == NULL) {
        return left != NULL ? left : right;
    }
    if (left->priority > right->priority) {
        left->right = merge_trees(left->right, right);
        return left;
    }
    right->left = merge_trees(left, right->left);
    return right;
}

bool contains_key(const Treap *treap, long long key) {
    const Node *node = treap->root;
    while (node != NULL && node->key != key) {
        node = key < node->key ? node->left : node->right;
    }
    return node != NULL;
}

// Kończy program, gdy zabraknie pamięci.
void insert_key(Treap *treap, long long key) {
    if (contains_key(treap, key)) {
        return;
    }
    Node *node = malloc(sizeof *node);
    if (node == NULL) {
        exit(EXIT_FAILURE);
    }
    *node = (Node){.key = key, .priority = generate_priority(treap)};
    Node *left;
    Node *right;
    split_tree(treap->root, key, &left, &right);
    treap->root = merge_trees(merge_trees(left, node), right);
}

void remove_key(Treap *treap, long long key) {
    Node **link = &treap->root;
    while (*link != NULL) {
        Node *node = *link;
        if (key == node->key) {
            *link = merge_trees(node->left, node->right);
            free(node);
            return;
        }
        link = key < node->key ? &node->left : &node->right;
    }
}

void free_subtree(Node *node) {
    if (node != NULL) {
        free_subtree(node->left);
        free_subtree(node->right);
        free(node);
    }
}

static void print_preorder(const Node *node, const char *separator) {
    if (node != NULL) {
        printf("%s%lld", separator, node->key);
        print_preorder(node->left, " ");
        print_preorder(node->right, " ");
    }
}

int main(void) {
    int q;
    if (scanf("%d", &q) != 1) {
        return EXIT_FAILURE;
    }
    Treap treap = create_treap(123456789);
    char command;
    long long key;
    for (int i = 0; i < q && scanf(" %c %lld", &command, &key) == 2; i++) {
        if (command == '+') {
            insert_key(&treap, key);
        } else if (command == '-') {
            remove_key(&treap, key);
        } else {
            puts(contains_key(&treap, key) ? "TAK" : "NIE");
        }
    }
    print_preorder(treap.root, "");
    putchar('\n');
    free_subtree(treap.root);
    return EXIT_SUCCESS;
}
