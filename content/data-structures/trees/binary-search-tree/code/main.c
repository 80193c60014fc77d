// Binarne drzewo poszukiwań: uporządkowany zbiór liczb całkowitych.
// Wejście: q, a potem q poleceń + x, - x, ? x, > x albo < x.
// Wyjście: odpowiedź na każde pytanie, na końcu klucze w preorder.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct Node {
    long long key;
    struct Node *left;
    struct Node *right;
} Node;

// Wyzerowana struktura jest pustym drzewem.
typedef struct {
    Node *root;
    size_t size;
} BinarySearchTree;

// Kończy program, gdy zabraknie pamięci.
static void *allocate_zeroed(size_t count, size_t size) {
    void *memory = calloc(count, size);
    if (memory == NULL && count > 0) {
        exit(EXIT_FAILURE);
    }
    return memory;
}

// Zwraca adres wskaźnika, pod którym klucz jest albo powinien się znaleźć.
static Node **find_link(BinarySearchTree *tree, long long key) {
    Node **link = &tree->root;
    while (*link != NULL && (*link)->key != key) {
        link = key < (*link)->key ? &(*link)->left : &(*link)->right;
    }
    return link;
}

bool bst_contains(BinarySearchTree *tree, long long key) {
    return *find_link(tree, key) != NULL;
}

void bst_insert(BinarySearchTree *tree, long long key) {
    Node **link = find_link(tree, key);
    if (*link == NULL) {
        *link = allocate_zeroed(1, sizeof(Node));
        (*link)->key = key;
        tree->size++;
    }
}

void bst_remove(BinarySearchTree *tree, long long key) {
    Node **link = find_link(tree, key);
    Node *node = *link;
    if (node == NULL) {
        return;
    }
    if (node->left != NULL && node->right != NULL) {
        // Wytniemy węzeł następnika, bo ten nie ma lewego dziecka.
        link = &node->right;
        while ((*link)->left != NULL) {
            link = &(*link)->left;
        }
        node->key = (*link)->key;
        node = *link;
    }
    *link = node->left != NULL ? node->left : node->right;
    free(node);
    tree->size--;
}

// Zwraca NULL, gdy nie ma większego klucza.
const Node *bst_find_successor(const BinarySearchTree *tree, long long key) {
    const Node *candidate = NULL;
    const Node *node = tree->root;
    while (node != NULL) {
        if (node->key > key) {
            candidate = node;
            node = node->left;
        } else {
            node = node->right;
        }
    }
    return candidate;
}

// Zwraca NULL, gdy nie ma mniejszego klucza.
const Node *bst_find_predecessor(const BinarySearchTree *tree, long long key) {
    const Node *candidate = NULL;
    const Node *node = tree->root;
    while (node != NULL) {
        if (node->key < key) {
            candidate = node;
            node = node->right;
        } else {
            node = node->left;
        }
    }
    return candidate;
}

// Drzewo bywa ścieżką, więc zamiast rekurencji używamy stosu.
// Zwróconą tablicę węzłów trzeba zwolnić.
Node **bst_list_preorder(const BinarySearchTree *tree) {
    Node **nodes = allocate_zeroed(tree->size, sizeof *nodes);
    Node **stack = allocate_zeroed(tree->size + 1, sizeof *stack);
    size_t node_count = 0;
    size_t stack_size = 0;
    stack[stack_size++] = tree->root;
    while (stack_size > 0) {
        Node *node = stack[--stack_size];
        if (node != NULL) {
            nodes[node_count++] = node;
            stack[stack_size++] = node->right;
            stack[stack_size++] = node->left;
        }
    }
    free(stack);
    return nodes;
}

void bst_free(BinarySearchTree *tree) {
    Node **nodes = bst_list_preorder(tree);
    for (size_t i = 0; i < tree->size; i++) {
        free(nodes[i]);
    }
    free(nodes);
    *tree = (BinarySearchTree){0};
}

static void print_key(const Node *node) {
    if (node != NULL) {
        printf("%lld\n", node->key);
    } else {
        puts("BRAK");
    }
}

int main(void) {
    int q;
    if (scanf("%d", &q) != 1) {
        return EXIT_FAILURE;
    }
    BinarySearchTree tree = {0};
    char command;
    long long key;
    for (int i = 0; i < q && scanf(" %c %lld", &command, &key) == 2; i++) {
        if (command == '+') {
            bst_insert(&tree, key);
        } else if (command == '-') {
            bst_remove(&tree, key);
        } else if (command == '>') {
            print_key(bst_find_successor(&tree, key));
        } else if (command == '<') {
            print_key(bst_find_predecessor(&tree, key));
        } else {
            puts(bst_contains(&tree, key) ? "TAK" : "NIE");
        }
    }
    Node **nodes = bst_list_preorder(&tree);
    for (size_t i = 0; i < tree.size; i++) {
        printf("%s%lld", i > 0 ? " " : "", nodes[i]->key);
    }
    putchar('\n');
    free(nodes);
    bst_free(&tree);
    return EXIT_SUCCESS;
}
