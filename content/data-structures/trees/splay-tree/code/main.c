// Drzewo splay: zbiór, który każdy użyty klucz wynosi do korzenia.
// Wejście: q, a potem q poleceń + x, - x albo ? x.
// Wyjście: TAK lub NIE dla każdego pytania, na końcu klucze w preorder.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct Node {
    long long key;
    struct Node *parent;
    struct Node *left;
    struct Node *right;
} Node;

typedef struct {
    Node *root;
} SplayTree;

// Kończy program, gdy zabraknie pamięci.
static Node *create_node(long long key, Node *parent) {
    Node *node = malloc(sizeof *node);
    if (node == NULL) {
        exit(EXIT_FAILURE);
    }
    *node = (Node){.key = key, .parent = parent};
    return node;
}

static bool is_left_child(const Node *node) {
    return node == node->parent->left;
}

static void replace_node(SplayTree *tree, Node *node, Node *replacement) {
    if (node->parent == NULL) {
        tree->root = replacement;
    } else if (is_left_child(node)) {
        node->parent->left = replacement;
    } else {
        node->parent->right = replacement;
    }
    if (replacement != NULL) {
        replacement->parent = node->parent;
    }
}

static void rotate_up(SplayTree *tree, Node *node) {
    Node *parent = node->parent;
    Node **inner = is_left_child(node) ? &node->right : &node->left;
    replace_node(tree, node, *inner);
    replace_node(tree, parent, node);
    *inner = parent;
    parent->parent = node;
}

static void splay_node(SplayTree *tree, Node *node) {
    while (node->parent != NULL) {
        Node *parent = node->parent;
        if (parent->parent != NULL) {
            // Zig-zig zaczyna od rodzica: to skraca ścieżkę o połowę.
            bool is_zig_zig = is_left_child(node) == is_left_child(parent);
            rotate_up(tree, is_zig_zig ? parent : node);
        }
        rotate_up(tree, node);
    }
}

// Drzewo nie może być puste.
static Node *find_last_visited(const SplayTree *tree, long long key) {
    Node *node = tree->root;
    while (key != node->key) {
        Node *child = key < node->key ? node->left : node->right;
        if (child == NULL) {
            break;
        }
        node = child;
    }
    return node;
}

// Przebudowuje drzewo także wtedy, gdy klucza nie ma.
bool contains_key(SplayTree *tree, long long key) {
    if (tree->root == NULL) {
        return false;
    }
    splay_node(tree, find_last_visited(tree, key));
    return tree->root->key == key;
}

void insert_key(SplayTree *tree, long long key) {
    if (tree->root == NULL) {
        tree->root = create_node(key, NULL);
        return;
    }
    Node *node = find_last_visited(tree, key);
    if (key != node->key) {
        Node **link = key < node->key ? &node->left : &node->right;
        *link = create_node(key, node);
        node = *link;
    }
    splay_node(tree, node);
}

void remove_key(SplayTree *tree, long long key) {
    if (!contains_key(tree, key)) {
        return;
    }
    // Wyszukiwanie wyniosło usuwany klucz do korzenia.
    Node *node = tree->root;
    replace_node(tree, node, node->left != NULL ? node->left : node->right);
    if (node->left != NULL) {
        // Szukanie usuniętego klucza kończy się w maksimum lewego drzewa.
        splay_node(tree, find_last_visited(tree, key));
        tree->root->right = node->right;
        if (node->right != NULL) {
            node->right->parent = tree->root;
        }
    }
    free(node);
}

// Bez rekurencji, bo drzewo może być bardzo długą ścieżką.
void free_tree(SplayTree *tree) {
    while (tree->root != NULL) {
        Node *node = tree->root;
        if (node->left != NULL) {
            rotate_up(tree, node->left);
        } else {
            replace_node(tree, node, node->right);
            free(node);
        }
    }
}

// Za ostatnim węzłem zwraca NULL.
const Node *find_next_in_preorder(const Node *node) {
    if (node->left != NULL) {
        return node->left;
    }
    // Cofamy się do węzła z nieodwiedzonym prawym poddrzewem.
    const Node *child = NULL;
    while (node != NULL && (node->right == NULL || node->right == child)) {
        child = node;
        node = node->parent;
    }
    return node != NULL ? node->right : NULL;
}

int main(void) {
    int q;
    if (scanf("%d", &q) != 1) {
        return EXIT_FAILURE;
    }
    SplayTree tree = {NULL};
    char command;
    long long key;
    for (int i = 0; i < q && scanf(" %c %lld", &command, &key) == 2; i++) {
        if (command == '+') {
            insert_key(&tree, key);
        } else if (command == '-') {
            remove_key(&tree, key);
        } else {
            puts(contains_key(&tree, key) ? "TAK" : "NIE");
        }
    }
    const Node *node = tree.root;
    while (node != NULL) {
        printf("%s%lld", node == tree.root ? "" : " ", node->key);
        node = find_next_in_preorder(node);
    }
    putchar('\n');
    free_tree(&tree);
    return EXIT_SUCCESS;
}
