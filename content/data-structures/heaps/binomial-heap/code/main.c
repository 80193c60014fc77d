// Kopiec dwumianowy: kolejka priorytetowa z drzew o różnych stopniach.
// Wejście: k, q, a potem q poleceń: push, pop, top, merge, decrease, remove.
// Wyjście: klucz i numer elementu albo BRAK dla każdego pop i top.
#include <assert.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

// Tyle stopni wystarcza na ponad cztery miliardy elementów.
enum { DEGREE_COUNT = 32 };

// Element zmienia węzły, ale jego adres jest ważny aż do usunięcia.
typedef struct {
    long long key;
    int id;
    struct Node *node;
} Item;

typedef struct Node {
    Item *item;
    int degree;
    struct Node *parent;
    struct Node *child;
    struct Node *sibling;
} Node;

// Wyzerowana struktura jest pustym kopcem.
typedef struct {
    Node *trees[DEGREE_COUNT];
} BinomialHeap;

// Kończy program, gdy zabraknie pamięci.
static void *allocate_zeroed(size_t count, size_t size) {
    void *memory = calloc(count, size);
    if (memory == NULL && count > 0) {
        exit(EXIT_FAILURE);
    }
    return memory;
}

static Node *link_trees(Node *a, Node *b) {
    Node *root = b->item->key < a->item->key ? b : a;
    Node *child = root == a ? b : a;
    child->parent = root;
    child->sibling = root->child;
    root->child = child;
    root->degree++;
    return root;
}

static void add_tree(BinomialHeap *heap, Node *tree) {
    // Zajęte miejsce daje przeniesienie, jak w dodawaniu dwójkowym.
    while (heap->trees[tree->degree] != NULL) {
        Node *other = heap->trees[tree->degree];
        heap->trees[tree->degree] = NULL;
        tree = link_trees(tree, other);
    }
    heap->trees[tree->degree] = tree;
}

static void assign_item(Node *node, Item *item) {
    node->item = item;
    item->node = node;
}

static void swap_with_parent(Item *item) {
    Node *parent = item->node->parent;
    assign_item(item->node, parent->item);
    assign_item(parent, item);
}

Item *heap_push(BinomialHeap *heap, long long key, int id) {
    Item *item = allocate_zeroed(1, sizeof *item);
    *item = (Item){.key = key, .id = id};
    Node *node = allocate_zeroed(1, sizeof *node);
    assign_item(node, item);
    add_tree(heap, node);
    return item;
}

// Przejmuje drzewa drugiego kopca i zostawia go pustym.
void heap_merge(BinomialHeap *heap, BinomialHeap *other) {
    BinomialHeap source = *other;
    *other = (BinomialHeap){0};
    for (int degree = 0; degree < DEGREE_COUNT; degree++) {
        if (source.trees[degree] != NULL) {
            add_tree(heap, source.trees[degree]);
        }
    }
}

// Dla pustego kopca zwraca NULL.
Item *heap_top(const BinomialHeap *heap) {
    Item *minimum = NULL;
    for (int degree = 0; degree < DEGREE_COUNT; degree++) {
        const Node *root = heap->trees[degree];
        if (root == NULL) {
            continue;
        }
        if (minimum == NULL || root->item->key < minimum->key) {
            minimum = root->item;
        }
    }
    return minimum;
}

// Klucz większy od obecnego niczego nie zmienia.
void heap_decrease_key(Item *item, long long key) {
    if (key >= item->key) {
        return;
    }
    item->key = key;
    while (item->node->parent != NULL && key < item->node->parent->item->key) {
        swap_with_parent(item);
    }
}

void heap_remove(BinomialHeap *heap, Item *item) {
    while (item->node->parent != NULL) {
        swap_with_parent(item);
    }
    Node *root = item->node;
    heap->trees[root->degree] = NULL;
    while (root->child != NULL) {
        Node *child = root->child;
        root->child = child->sibling;
        child->parent = NULL;
        child->sibling = NULL;
        add_tree(heap, child);
    }
    free(root);
    free(item);
}

// Zwraca kopię usuniętego elementu.
Item heap_pop(BinomialHeap *heap) {
    Item *minimum = heap_top(heap);
    assert(minimum != NULL);
    Item copy = {.key = minimum->key, .id = minimum->id};
    heap_remove(heap, minimum);
    return copy;
}

void heap_free(BinomialHeap *heap) {
    while (heap_top(heap) != NULL) {
        heap_pop(heap);
    }
}

static long long read_integer(void) {
    long long value;
    if (scanf("%lld", &value) != 1) {
        exit(EXIT_FAILURE);
    }
    return value;
}

int main(void) {
    size_t k = read_integer();
    size_t q = read_integer();
    BinomialHeap *heaps = allocate_zeroed(k, sizeof *heaps);
    Item **items = allocate_zeroed(q, sizeof *items);
    int item_count = 0;
    char command[16];
    for (size_t i = 0; i < q && scanf("%15s", command) == 1; i++) {
        BinomialHeap *heap = &heaps[read_integer()];
        if (strcmp(command, "push") == 0) {
            items[item_count] = heap_push(heap, read_integer(), item_count);
            item_count++;
        } else if (strcmp(command, "merge") == 0) {
            heap_merge(heap, &heaps[read_integer()]);
        } else if (strcmp(command, "decrease") == 0) {
            Item *item = items[read_integer()];
            heap_decrease_key(item, read_integer());
        } else if (strcmp(command, "remove") == 0) {
            heap_remove(heap, items[read_integer()]);
        } else if (heap_top(heap) == NULL) {
            puts("BRAK");
        } else {
            Item minimum =
                strcmp(command, "pop") == 0 ? heap_pop(heap) : *heap_top(heap);
            printf("%lld %d\n", minimum.key, minimum.id);
        }
    }
    for (size_t i = 0; i < k; i++) {
        heap_free(&heaps[i]);
    }
    free(heaps);
    free(items);
    return EXIT_SUCCESS;
}
