// B+ drzewo: zbiór liczb całkowitych trzymanych w połączonych liściach.
// Wejście: q, a potem q poleceń + x, - x, ? x albo P a b.
// Wyjście: TAK lub NIE dla ?, klucze z [a, b] dla P, na końcu poziomy drzewa.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

// Węzeł inny niż korzeń ma od ORDER do 2 * ORDER kluczy.
#define ORDER 2
// Tyle kluczy może mieć węzeł między scaleniem a ponownym podziałem.
#define CAPACITY (3 * ORDER)

typedef struct Node {
    int key_count;
    long long keys[CAPACITY];
    struct Node *children[CAPACITY + 1]; // W liściu same NULL.
    struct Node *next_leaf;
} Node;

typedef struct {
    Node *root;
} BPlusTree;

// Traci ważność po każdej zmianie drzewa.
typedef struct {
    const Node *leaf;
    int index;
    long long high;
} RangeCursor;

// Kończy program, gdy zabraknie pamięci.
static Node *create_node(Node *first_child) {
    Node *node = malloc(sizeof *node);
    if (node == NULL) {
        exit(EXIT_FAILURE);
    }
    *node = (Node){.children = {first_child}};
    return node;
}

BPlusTree create_tree(void) {
    return (BPlusTree){create_node(NULL)};
}

static bool is_leaf(const Node *node) {
    return node->children[0] == NULL;
}

static bool is_overfull(const Node *node) {
    return node->key_count > 2 * ORDER;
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

// Klucz równy separatorowi leży na prawo od niego.
static int find_child_index(const Node *node, long long key) {
    int index = find_index(node, key);
    return has_key_at(node, index, key) ? index + 1 : index;
}

static const Node *find_leaf(const Node *node, long long key) {
    while (!is_leaf(node)) {
        node = node->children[find_child_index(node, key)];
    }
    return node;
}

// Wstawia klucz razem z dzieckiem po jego prawej stronie.
static void insert_entry(Node *node, int index, long long key, Node *child) {
    for (int i = node->key_count; i > index; i--) {
        node->keys[i] = node->keys[i - 1];
        node->children[i + 1] = node->children[i];
    }
    node->keys[index] = key;
    node->children[index + 1] = child;
    node->key_count++;
}

static void append_entry(Node *node, long long key, Node *child) {
    insert_entry(node, node->key_count, key, child);
}

// Usuwa klucz razem z dzieckiem po jego prawej stronie.
static void remove_entry(Node *node, int index) {
    node->key_count--;
    for (int i = index; i < node->key_count; i++) {
        node->keys[i] = node->keys[i + 1];
        node->children[i + 1] = node->children[i + 2];
    }
}

static void split_child(Node *parent, int index) {
    Node *child = parent->children[index];
    int middle = child->key_count / 2;
    Node *right = create_node(child->children[middle + 1]);
    if (is_leaf(child)) {
        // Liść zachowuje środkowy klucz; rodzic dostaje tylko kopię.
        append_entry(right, child->keys[middle], NULL);
        right->next_leaf = child->next_leaf;
        child->next_leaf = right;
    }
    for (int i = middle + 1; i < child->key_count; i++) {
        append_entry(right, child->keys[i], child->children[i + 1]);
    }
    insert_entry(parent, index, child->keys[middle], right);
    child->key_count = middle;
}

// Scala dzieci index i index + 1.
static void merge_children(Node *parent, int index) {
    Node *left = parent->children[index];
    Node *right = parent->children[index + 1];
    if (!is_leaf(left)) {
        append_entry(left, parent->keys[index], right->children[0]);
    }
    for (int i = 0; i < right->key_count; i++) {
        append_entry(left, right->keys[i], right->children[i + 1]);
    }
    left->next_leaf = right->next_leaf;
    remove_entry(parent, index);
    free(right);
}

static void insert_into_subtree(Node *node, long long key) {
    if (is_leaf(node)) {
        int key_index = find_index(node, key);
        if (!has_key_at(node, key_index, key)) {
            insert_entry(node, key_index, key, NULL);
        }
        return;
    }
    int index = find_child_index(node, key);
    insert_into_subtree(node->children[index], key);
    if (is_overfull(node->children[index])) {
        split_child(node, index);
    }
}

static void remove_from_subtree(Node *node, long long key) {
    if (is_leaf(node)) {
        int key_index = find_index(node, key);
        if (has_key_at(node, key_index, key)) {
            remove_entry(node, key_index);
        }
        return;
    }
    int index = find_child_index(node, key);
    remove_from_subtree(node->children[index], key);
    if (node->children[index]->key_count < ORDER) {
        // Scalenie i ponowny podział wyrównują węzeł z bratem.
        int left_index = index > 0 ? index - 1 : 0;
        merge_children(node, left_index);
        if (is_overfull(node->children[left_index])) {
            split_child(node, left_index);
        }
    }
}

bool contains_key(const BPlusTree *tree, long long key) {
    const Node *leaf = find_leaf(tree->root, key);
    return has_key_at(leaf, find_index(leaf, key), key);
}

// Kursor wydaje rosnąco klucze od low do high włącznie.
RangeCursor find_range(const BPlusTree *tree, long long low, long long high) {
    const Node *leaf = find_leaf(tree->root, low);
    return (RangeCursor){leaf, find_index(leaf, low), high};
}

// Zwraca false, gdy w przedziale nie ma już kluczy.
bool fetch_next_key(RangeCursor *cursor, long long *key) {
    if (cursor->index == cursor->leaf->key_count) {
        if (cursor->leaf->next_leaf == NULL) {
            return false;
        }
        cursor->leaf = cursor->leaf->next_leaf;
        cursor->index = 0;
    }
    *key = cursor->leaf->keys[cursor->index++];
    return *key <= cursor->high;
}

void insert_key(BPlusTree *tree, long long key) {
    insert_into_subtree(tree->root, key);
    if (is_overfull(tree->root)) {
        tree->root = create_node(tree->root);
        split_child(tree->root, 0);
    }
}

void remove_key(BPlusTree *tree, long long key) {
    Node *root = tree->root;
    remove_from_subtree(root, key);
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

static void print_range(RangeCursor cursor) {
    const char *separator = "";
    long long key;
    putchar('[');
    while (fetch_next_key(&cursor, &key)) {
        printf("%s%lld", separator, key);
        separator = " ";
    }
    puts("]");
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
    BPlusTree tree = create_tree();
    char command;
    long long key;
    long long high;
    for (int i = 0; i < q && scanf(" %c %lld", &command, &key) == 2; i++) {
        if (command == '+') {
            insert_key(&tree, key);
        } else if (command == '-') {
            remove_key(&tree, key);
        } else if (command == '?') {
            puts(contains_key(&tree, key) ? "TAK" : "NIE");
        } else if (command == 'P' && scanf("%lld", &high) == 1) {
            print_range(find_range(&tree, key, high));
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
