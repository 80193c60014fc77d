// Kopiec Fibonacciego: kolejka priorytetowa z tanim zmniejszaniem klucza.
// Wejście: k, q, a potem q poleceń: push, pop, top, merge, decrease, remove.
// Wyjście: klucz i numer węzła albo BRAK dla każdego pop i top.
#include <assert.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

// Drzewo stopnia 64 miałoby ponad 27 bilionów węzłów.
enum { DEGREE_COUNT = 64 };

typedef struct Node {
    long long key;
    int id;
    int degree;
    bool is_marked;
    struct Node *parent;
    struct Node *child;
    // Sąsiedzi na cyklicznej liście korzeni albo rodzeństwa.
    struct Node *previous;
    struct Node *next;
} Node;

// Wyzerowana struktura jest pustym kopcem.
typedef struct {
    Node *minimum;
} FibonacciHeap;

// Kończy program, gdy zabraknie pamięci.
static void *allocate_zeroed(size_t count, size_t size) {
    void *memory = calloc(count, size);
    if (memory == NULL && count > 0) {
        exit(EXIT_FAILURE);
    }
    return memory;
}

static Node *join_lists(Node *a, Node *b) {
    if (a == NULL || b == NULL) {
        return a != NULL ? a : b;
    }
    Node *last = b->previous;
    a->previous->next = b;
    b->previous = a->previous;
    last->next = a;
    a->previous = last;
    return a;
}

// Wyjmuje węzeł z listy i zwraca jej resztę.
static Node *unlink_node(Node *node) {
    Node *rest = node->next != node ? node->next : NULL;
    node->previous->next = node->next;
    node->next->previous = node->previous;
    node->previous = node;
    node->next = node;
    return rest;
}

static Node *link_trees(Node *a, Node *b) {
    Node *root = b->key < a->key ? b : a;
    Node *child = root == a ? b : a;
    child->parent = root;
    root->child = join_lists(root->child, child);
    root->degree++;
    return root;
}

// Dołącza listę korzeni, wskazaną przez najmniejszy z nich.
static void add_roots(FibonacciHeap *heap, Node *root) {
    heap->minimum = join_lists(heap->minimum, root);
    if (root->key < heap->minimum->key) {
        heap->minimum = root;
    }
}

static void consolidate_roots(FibonacciHeap *heap, Node *roots) {
    Node *trees_by_degree[DEGREE_COUNT] = {0};
    while (roots != NULL) {
        Node *tree = roots;
        roots = unlink_node(tree);
        tree->parent = NULL;
        tree->is_marked = false;
        while (trees_by_degree[tree->degree] != NULL) {
            Node *other = trees_by_degree[tree->degree];
            trees_by_degree[tree->degree] = NULL;
            tree = link_trees(tree, other);
        }
        trees_by_degree[tree->degree] = tree;
    }
    heap->minimum = NULL;
    for (int degree = 0; degree < DEGREE_COUNT; degree++) {
        if (trees_by_degree[degree] != NULL) {
            add_roots(heap, trees_by_degree[degree]);
        }
    }
}

// Odcina węzeł oraz kolejnych zaznaczonych przodków.
static void cut_node(FibonacciHeap *heap, Node *node) {
    while (node->parent != NULL) {
        Node *parent = node->parent;
        parent->child = unlink_node(node);
        parent->degree--;
        node->parent = NULL;
        node->is_marked = false;
        add_roots(heap, node);
        if (!parent->is_marked) {
            // Korzeni nie zaznaczamy.
            parent->is_marked = parent->parent != NULL;
            break;
        }
        node = parent;
    }
}

// Zwrócony wskaźnik jest ważny aż do usunięcia węzła.
Node *heap_push(FibonacciHeap *heap, long long key, int id) {
    Node *node = allocate_zeroed(1, sizeof *node);
    *node = (Node){.key = key, .id = id, .previous = node, .next = node};
    add_roots(heap, node);
    return node;
}

// Przejmuje korzenie drugiego kopca i zostawia go pustym.
void heap_merge(FibonacciHeap *heap, FibonacciHeap *other) {
    if (other != heap && other->minimum != NULL) {
        add_roots(heap, other->minimum);
        other->minimum = NULL;
    }
}

// Klucz większy od obecnego niczego nie zmienia.
void heap_decrease_key(FibonacciHeap *heap, Node *node, long long key) {
    if (key >= node->key) {
        return;
    }
    node->key = key;
    if (node->parent != NULL && key < node->parent->key) {
        cut_node(heap, node);
    }
    if (key < heap->minimum->key) {
        heap->minimum = node;
    }
}

void heap_remove(FibonacciHeap *heap, Node *node) {
    cut_node(heap, node);
    consolidate_roots(heap, join_lists(unlink_node(node), node->child));
    free(node);
}

// Zwraca kopię usuniętego węzła, bez wskaźników.
Node heap_pop(FibonacciHeap *heap) {
    assert(heap->minimum != NULL);
    Node copy = {.key = heap->minimum->key, .id = heap->minimum->id};
    heap_remove(heap, heap->minimum);
    return copy;
}

// Drzewa bywają za wysokie na zwalnianie rekurencyjne.
void heap_free(FibonacciHeap *heap) {
    Node *roots = heap->minimum;
    while (roots != NULL) {
        Node *node = roots;
        roots = join_lists(unlink_node(node), node->child);
        free(node);
    }
    heap->minimum = NULL;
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
    FibonacciHeap *heaps = allocate_zeroed(k, sizeof *heaps);
    Node **nodes = allocate_zeroed(q, sizeof *nodes);
    int node_count = 0;
    char command[16];
    for (size_t i = 0; i < q && scanf("%15s", command) == 1; i++) {
        FibonacciHeap *heap = &heaps[read_integer()];
        if (strcmp(command, "push") == 0) {
            nodes[node_count] = heap_push(heap, read_integer(), node_count);
            node_count++;
        } else if (strcmp(command, "merge") == 0) {
            heap_merge(heap, &heaps[read_integer()]);
        } else if (strcmp(command, "decrease") == 0) {
            Node *node = nodes[read_integer()];
            heap_decrease_key(heap, node, read_integer());
        } else if (strcmp(command, "remove") == 0) {
            heap_remove(heap, nodes[read_integer()]);
        } else if (heap->minimum == NULL) {
            puts("BRAK");
        } else {
            Node minimum =
                strcmp(command, "pop") == 0 ? heap_pop(heap) : *heap->minimum;
            printf("%lld %d\n", minimum.key, minimum.id);
        }
    }
    for (size_t i = 0; i < k; i++) {
        heap_free(&heaps[i]);
    }
    free(heaps);
    free(nodes);
    return EXIT_SUCCESS;
}
