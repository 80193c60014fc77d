// Drzewo AVL: zbiór liczb całkowitych równoważony rotacjami.
// Wejście: q, a potem q poleceń + x, - x albo ? x.
// Wyjście: TAK lub NIE dla każdego pytania, na końcu klucze w preorder.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

// Drzewo to wskaźnik na korzeń; puste drzewo to NULL.
typedef struct AvlNode {
    long long key;
    int height;
    struct AvlNode *left;
    struct AvlNode *right;
} AvlNode;

// Kończy program, gdy zabraknie pamięci.
static AvlNode *create_node(long long key) {
    AvlNode *node = malloc(sizeof *node);
    if (node == NULL) {
        exit(EXIT_FAILURE);
    }
    *node = (AvlNode){.key = key};
    return node;
}

static int get_height(const AvlNode *node) {
    return node != NULL ? node->height : -1;
}

static int get_balance(const AvlNode *node) {
    return get_height(node->left) - get_height(node->right);
}

static void update_height(AvlNode *node) {
    int left = get_height(node->left);
    int right = get_height(node->right);
    node->height = 1 + (left > right ? left : right);
}

static AvlNode *rotate_left(AvlNode *node) {
    AvlNode *child = node->right;
    node->right = child->left;
    child->left = node;
    update_height(node);
    update_height(child);
    return child;
}

static AvlNode *rotate_right(AvlNode *node) {
    AvlNode *child = node->left;
    node->left = child->right;
    child->right = node;
    update_height(node);
    update_height(child);
    return child;
}

static AvlNode *rebalance_node(AvlNode *node) {
    int balance = get_balance(node);
    if (balance > 1) {
        // Nadmiar po wewnętrznej stronie wymaga rotacji podwójnej.
        if (get_balance(node->left) < 0) {
            node->left = rotate_left(node->left);
        }
        return rotate_right(node);
    }
    if (balance < -1) {
        if (get_balance(node->right) > 0) {
            node->right = rotate_right(node->right);
        }
        return rotate_left(node);
    }
    update_height(node);
    return node;
}

bool avl_contains(const AvlNode *node, long long key) {
    while (node != NULL && node->key != key) {
        node = key < node->key ? node->left : node->right;
    }
    return node != NULL;
}

// Zwraca nowy korzeń.
AvlNode *avl_insert(AvlNode *node, long long key) {
    if (node == NULL) {
        return create_node(key);
    }
    if (key < node->key) {
        node->left = avl_insert(node->left, key);
    } else if (key > node->key) {
        node->right = avl_insert(node->right, key);
    }
    return rebalance_node(node);
}

// Zwraca nowy korzeń.
AvlNode *avl_remove(AvlNode *node, long long key) {
    if (node == NULL) {
        return NULL;
    }
    if (key < node->key) {
        node->left = avl_remove(node->left, key);
    } else if (key > node->key) {
        node->right = avl_remove(node->right, key);
    } else if (node->left != NULL && node->right != NULL) {
        // Klucz zastępujemy następnikiem, który nie ma lewego dziecka.
        const AvlNode *successor = node->right;
        while (successor->left != NULL) {
            successor = successor->left;
        }
        node->key = successor->key;
        node->right = avl_remove(node->right, node->key);
    } else {
        AvlNode *child = node->left != NULL ? node->left : node->right;
        free(node);
        return child;
    }
    return rebalance_node(node);
}

void avl_free(AvlNode *node) {
    if (node != NULL) {
        avl_free(node->left);
        avl_free(node->right);
        free(node);
    }
}

static void print_preorder(const AvlNode *node, const char *separator) {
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
    AvlNode *root = NULL;
    char command;
    long long key;
    for (int i = 0; i < q && scanf(" %c %lld", &command, &key) == 2; i++) {
        if (command == '+') {
            root = avl_insert(root, key);
        } else if (command == '-') {
            root = avl_remove(root, key);
        } else {
            puts(avl_contains(root, key) ? "TAK" : "NIE");
        }
    }
    print_preorder(root, "");
    putchar('\n');
    avl_free(root);
    return EXIT_SUCCESS;
}
