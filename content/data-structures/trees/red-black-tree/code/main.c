// Drzewo czerwono-czarne: uporządkowany zbiór liczb całkowitych.
// Wejście: q, a potem q poleceń + x, - x albo ? x.
// Wyjście: TAK lub NIE dla pytań, potem klucze w preorder (czerwone z *).
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct Node {
    long long key;
    bool red;
    struct Node *parent;
    struct Node *left;
    struct Node *right;
} Node;

typedef struct {
    Node *root;
} RedBlackTree;

static bool is_red(const Node *node) {
    return node != NULL && node->red;
}

static bool is_left_child(const Node *node) {
    return node == node->parent->left;
}

static Node *get_sibling(const Node *node) {
    return is_left_child(node) ? node->parent->right : node->parent->left;
}

static Node *find_node(const RedBlackTree *tree, long long key) {
    Node *node = tree->root;
    while (node != NULL && node->key != key) {
        node = key < node->key ? node->left : node->right;
    }
    return node;
}

static void replace_node(RedBlackTree *tree, Node *node, Node *replacement) {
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

// Rotacja, po której węzeł zajmuje miejsce rodzica.
static void rotate_up(RedBlackTree *tree, Node *node) {
    Node *parent = node->parent;
    Node **inner = is_left_child(node) ? &node->right : &node->left;
    replace_node(tree, node, *inner);
    replace_node(tree, parent, node);
    *inner = parent;
    parent->parent = node;
}

static void fix_insertion(RedBlackTree *tree, Node *node) {
    while (is_red(node->parent)) {
        Node *parent = node->parent;
        Node *grandparent = parent->parent;
        Node *uncle = get_sibling(parent);
        if (is_red(uncle)) {
            // W1: konflikt może się powtórzyć dwa poziomy wyżej.
            parent->red = false;
            uncle->red = false;
            grandparent->red = true;
            node = grandparent;
        } else if (is_left_child(node) != is_left_child(parent)) {
            // W2: prostujemy zygzak.
            rotate_up(tree, node);
            node = parent;
        } else {
            // W3: czarny rodzic zajmuje miejsce dziadka.
            parent->red = false;
            grandparent->red = true;
            rotate_up(tree, parent);
        }
    }
    tree->root->red = false;
}

// Uzupełnia niedobór czerni na ścieżkach przez node.
static void fix_removal(RedBlackTree *tree, Node *node) {
    while (node->parent != NULL && !node->red) {
        Node *parent = node->parent;
        Node *sibling = get_sibling(node);
        Node *near = is_left_child(node) ? sibling->left : sibling->right;
        Node *far = is_left_child(node) ? sibling->right : sibling->left;
        if (sibling->red) {
            // U1: nowy brat będzie czarny.
            sibling->red = false;
            parent->red = true;
            rotate_up(tree, sibling);
        } else if (!is_red(near) && !is_red(far)) {
            // U2: niedobór przechodzi na rodzica.
            sibling->red = true;
            node = parent;
        } else if (!is_red(far)) {
            // U3: sprowadzamy układ do U4.
            near->red = false;
            sibling->red = true;
            rotate_up(tree, near);
        } else {
            // U4: nad node przybywa czarny węzeł.
            sibling->red = parent->red;
            parent->red = false;
            far->red = false;
            rotate_up(tree, sibling);
            return;
        }
    }
    node->red = false;
}

bool contains_key(const RedBlackTree *tree, long long key) {
    return find_node(tree, key) != NULL;
}

// Kończy program, gdy zabraknie pamięci.
void insert_key(RedBlackTree *tree, long long key) {
    Node *parent = NULL;
    Node **link = &tree->root;
    while (*link != NULL) {
        parent = *link;
        if (key == parent->key) {
            return;
        }
        link = key < parent->key ? &parent->left : &parent->right;
    }
    Node *leaf = malloc(sizeof *leaf);
    if (leaf == NULL) {
        exit(EXIT_FAILURE);
    }
    *leaf = (Node){.key = key, .red = true, .parent = parent};
    *link = leaf;
    fix_insertion(tree, leaf);
}

void remove_key(RedBlackTree *tree, long long key) {
    Node *node = find_node(tree, key);
    if (node == NULL) {
        return;
    }
    if (node->left != NULL && node->right != NULL) {
        Node *successor = node->right;
        while (successor->left != NULL) {
            successor = successor->left;
        }
        node->key = successor->key;
        node = successor;
    }
    Node *child = node->left != NULL ? node->left : node->right;
    if (child != NULL) {
        child->red = false;
    } else {
        // Liść odcinamy po naprawie, aby mogła znaleźć jego brata.
        fix_removal(tree, node);
    }
    replace_node(tree, node, child);
    free(node);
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
        printf("%s%lld%s", separator, node->key, node->red ? "*" : "");
        print_preorder(node->left, " ");
        print_preorder(node->right, " ");
    }
}

int main(void) {
    int q;
    if (scanf("%d", &q) != 1) {
        return EXIT_FAILURE;
    }
    RedBlackTree tree = {NULL};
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
    print_preorder(tree.root, "");
    putchar('\n');
    free_subtree(tree.root);
    return EXIT_SUCCESS;
}
