// B-drzewo: zbiór liczb całkowitych z wieloma kluczami w węźle.
// Wejście: q, a potem q poleceń + x, - x albo ? x.
// Wyjście: TAK lub NIE dla każdego pytania, na końcu poziomy drzewa.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

#define MIN_DEGREE 2
#define MAX_KEY_COUNT (2 * MIN_DEGREE - 1)

typedef struct Node {
    int key_count;
    long long keys[MAX_KEY_COUNT];
    struct Node *children[MAX_KEY_COUNT + 1]; // W liściu same NULL.
} Node;

typedef struct {
    Node *root;
} BTree;

// Strona klucza, po której leży wstawiane lub usuwane wraz z nim dziecko.
typedef enum { LEFT, RIGHT } Side;

// Kończy program, gdy zabraknie pamięci.
static Node *create_node(Node *first_child) {
    Node *node = malloc(sizeof *node);
    if (node == NULL) {
        exit(EXIT_FAILURE);
    }
    *node = (Node){.children = {first_child}};
    return node;
}

BTree create_tree(void) {
    return (BTree){create_node(NULL)};
}

static bool is_leaf(const Node *node) {
    return node->children[0] == NULL;
}

static bool has_spare_key(const Node *node) {
    return node->key_count >= MIN_DEGREE;
}

static bool has_key_at(const Node *node, int index, long long key) {
    return index < node->key_count && node->keys[index] == key;
}

// Zwraca liczbę kluczy węzła mniejszych od key.
static int find_index(const Node *node, long long key) {
    int low = 0;
    int high = node->key_count;
    while (low < high) {
        int middle = (low + high) / 2;
        if (node->keys[middle] < key) {
            low = middle + 1;
        } else {
            high = middle;
        }
    }
    return low;
}

static long long find_minimum(const Node *node) {
    while (!is_leaf(node)) {
        node = node->children[0];
    }
    return node->keys[0];
}

static long long find_maximum(const Node *node) {
    while (!is_leaf(node)) {
        node = node->children[node->key_count];
    }
    return node->keys[node->key_count - 1];
}

static void insert_entry(Node *node, int index, long long key, Node *child,
                         Side side) {
    for (int i = node->key_count; i > index; i--) {
        node->keys[i] = node->keys[i - 1];
    }
    node->keys[index] = key;
    node->key_count++;
    int child_index = side == LEFT ? index : index + 1;
    for (int i = node->key_count; i > child_index; i--) {
        node->children[i] = node->children[i - 1];
    }
    node->children[child_index] = child;
}

static void remove_entry(Node *node, int index, Side side) {
    int child_index = side == LEFT ? index : index + 1;
    for (int i = child_index; i < node->key_count; i++) {
        node->children[i] = node->children[i + 1];
    }
    node->key_count--;
    for (int i = index; i < node->key_count; i++) {
        node->keys[i] = node->keys[i + 1];
    }
}

static void append_entry(Node *node, long long key, Node *child) {
    insert_entry(node, node->key_count, key, child, RIGHT);
}

static void split_child(Node *parent, int index) {
    Node *child = parent->children[index];
    Node *right = create_node(child->children[MIN_DEGREE]);
    for (int i = MIN_DEGREE; i < MAX_KEY_COUNT; i++) {
        append_entry(right, child->keys[i], child->children[i + 1]);
    }
    insert_entry(parent, index, child->keys[MIN_DEGREE - 1], right, RIGHT);
    child->key_count = MIN_DEGREE - 1;
}

// Scala dzieci index i index + 1 z rozdzielającym je kluczem.
static void merge_children(Node *parent, int index) {
    Node *left = parent->children[index];
    Node *right = parent->children[index + 1];
    append_entry(left, parent->keys[index], right->children[0]);
    for (int i = 0; i < right->key_count; i++) {
        append_entry(left, right->keys[i], right->children[i + 1]);
    }
    remove_entry(parent, index, RIGHT);
    free(right);
}

static void borrow_from_left(Node *parent, int index) {
    Node *child = parent->children[index];
    Node *sibling = parent->children[index - 1];
    Node *subtree = sibling->children[sibling->key_count];
    insert_entry(child, 0, parent->keys[index - 1], subtree, LEFT);
    parent->keys[index - 1] = sibling->keys[sibling->key_count - 1];
    sibling->key_count--;
}

static void borrow_from_right(Node *parent, int index) {
    Node *child = parent->children[index];
    Node *sibling = parent->children[index + 1];
    append_entry(child, parent->keys[index], sibling->children[0]);
    parent->keys[index] = sibling->keys[0];
    remove_entry(sibling, 0, LEFT);
}

// Zapewnia dziecku zapasowy klucz i zwraca jego nowy indeks.
static int fill_child(Node *parent, int index) {
    if (has_spare_key(parent->children[index])) {
        return index;
    }
    bool has_right = index < parent->key_count;
    if (index > 0 && has_spare_key(parent->children[index - 1])) {
        borrow_from_left(parent, index);
    } else if (has_right && has_spare_key(parent->children[index + 1])) {
        borrow_from_right(parent, index);
    } else {
        index = has_right ? index : index - 1;
        merge_children(parent, index);
    }
    return index;
}

bool contains_key(const BTree *tree, long long key) {
    const Node *node = tree->root;
    while (node != NULL) {
        int index = find_index(node, key);
        if (has_key_at(node, index, key)) {
            return true;
        }
        node = node->children[index];
    }
    return false;
}

void insert_key(BTree *tree, long long key) {
    if (contains_key(tree, key)) {
        return;
    }
    if (tree->root->key_count == MAX_KEY_COUNT) {
        tree->root = create_node(tree->root);
        split_child(tree->root, 0);
    }
    // Niezmiennik: node nie jest pełny.
    Node *node = tree->root;
    while (!is_leaf(node)) {
        int index = find_index(node, key);
        if (node->children[index]->key_count == MAX_KEY_COUNT) {
            split_child(node, index);
            index = find_index(node, key);
        }
        node = node->children[index];
    }
    insert_entry(node, find_index(node, key), key, NULL, RIGHT);
}

void remove_key(BTree *tree, long long key) {
    Node *root = tree->root;
    // Niezmiennik: node jest korzeniem albo może stracić klucz.
    Node *node = root;
    while (!is_leaf(node)) {
        int index = find_index(node, key);
        if (!has_key_at(node, index, key)) {
            index = fill_child(node, index);
        } else if (has_spare_key(node->children[index])) {
            // Dalej usuwamy już klucz, który zajął miejsce szukanego.
            key = find_maximum(node->children[index]);
            node->keys[index] = key;
        } else if (has_spare_key(node->children[index + 1])) {
            key = find_minimum(node->children[index + 1]);
            node->keys[index] = key;
            index++;
        } else {
            merge_children(node, index);
        }
        node = node->children[index];
    }
    int leaf_index = find_index(node, key);
    if (has_key_at(node, leaf_index, key)) {
        remove_entry(node, leaf_index, RIGHT);
    }
    if (root->key_count == 0 && !is_leaf(root)) {
        tree->root = root->children[0];
        free(root);
    }
}

int measure_height(const Node *node) {
    return is_leaf(node) ? 0 : 1 + measure_height(node->children[0]);
}

void free_subtree(Node *node) {
    if (node != NULL) {
        for (int i = 0; i <= node->key_count; i++) {
            free_subtree(node->children[i]);
        }
        free(node);
    }
}

static void print_level(const Node *node, int depth, bool is_first) {
    if (depth > 0) {
        for (int i = 0; i <= node->key_count; i++) {
            print_level(node->children[i], depth - 1, is_first && i == 0);
        }
        return;
    }
    printf("%s[", is_first ? "" : " ");
    for (int i = 0; i < node->key_count; i++) {
        printf("%s%lld", i == 0 ? "" : " ", node->keys[i]);
    }
    putchar(']');
}

int main(void) {
    int q;
    if (scanf("%d", &q) != 1) {
        return EXIT_FAILURE;
    }
    BTree tree = create_tree();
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
    int height = measure_height(tree.root);
    for (int depth = 0; depth <= height; depth++) {
        print_level(tree.root, depth, true);
        putchar('\n');
    }
    free_subtree(tree.root);
    return EXIT_SUCCESS;
}
