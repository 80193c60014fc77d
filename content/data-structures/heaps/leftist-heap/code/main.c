// Kopiec lewicowy: kolejka priorytetowa ze scalaniem w czasie O(log n).
// Wejście: k, q, a potem q poleceń: push, push_all, pop, top, merge.
// Wyjście: minimum kopca albo BRAK dla każdego pop i top.
#include <assert.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

typedef struct Node {
    long long key;
    int rank; // Liczba węzłów na prawej ścieżce.
    struct Node *left;
    struct Node *right;
} Node;

// Wyzerowana struktura jest pustym kopcem.
typedef struct {
    Node *root;
} LeftistHeap;

// Kończy program, gdy zabraknie pamięci.
static void *allocate_zeroed(size_t count, size_t size) {
    void *memory = calloc(count, size);
    if (memory == NULL && count > 0) {
        exit(EXIT_FAILURE);
    }
    return memory;
}

static Node *create_node(long long key) {
    Node *node = allocate_zeroed(1, sizeof *node);
    node->key = key;
    node->rank = 1;
    return node;
}

static int get_rank(const Node *node) {
    return node != NULL ? node->rank : 0;
}

static Node *merge_trees(Node *a, Node *b) {
    if (a == NULL || b == NULL) {
        return a != NULL ? a : b;
    }
    if (b->key < a->key) {
        return merge_trees(b, a);
    }
    a->right = merge_trees(a->right, b);
    // Krótsza droga do wolnego miejsca musi prowadzić w prawo.
    if (get_rank(a->left) < get_rank(a->right)) {
        Node *child = a->left;
        a->left = a->right;
        a->right = child;
    }
    a->rank = get_rank(a->right) + 1;
    return a;
}

// Buduje kopiec z kluczy o indeksach [start, end) w czasie liniowym.
static Node *build_tree(const long long *keys, size_t start, size_t end) {
    if (start == end) {
        return NULL;
    }
    if (end - start == 1) {
        return create_node(keys[start]);
    }
    size_t middle = (start + end) / 2;
    return merge_trees(build_tree(keys, start, middle),
                       build_tree(keys, middle, end));
}

// Przejmuje węzły drugiego kopca i zostawia go pustym.
void heap_merge(LeftistHeap *heap, LeftistHeap *other) {
    if (heap != other) {
        heap->root = merge_trees(heap->root, other->root);
        other->root = NULL;
    }
}

void heap_push(LeftistHeap *heap, long long key) {
    heap->root = merge_trees(heap->root, create_node(key));
}

void heap_push_all(LeftistHeap *heap, const long long *keys, size_t count) {
    heap->root = merge_trees(heap->root, build_tree(keys, 0, count));
}

long long heap_top(const LeftistHeap *heap) {
    assert(heap->root != NULL);
    return heap->root->key;
}

long long heap_pop(LeftistHeap *heap) {
    long long minimum = heap_top(heap);
    Node *root = heap->root;
    heap->root = merge_trees(root->left, root->right);
    free(root);
    return minimum;
}

// Lewa ścieżka bywa za długa na zwalnianie rekurencyjne.
void heap_free(LeftistHeap *heap) {
    while (heap->root != NULL) {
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
    LeftistHeap *heaps = allocate_zeroed(k, sizeof *heaps);
    char command[16];
    for (size_t i = 0; i < q && scanf("%15s", command) == 1; i++) {
        LeftistHeap *heap = &heaps[read_integer()];
        if (strcmp(command, "push") == 0) {
            heap_push(heap, read_integer());
        } else if (strcmp(command, "push_all") == 0) {
            size_t count = read_integer();
            long long *keys = allocate_zeroed(count, sizeof *keys);
            for (size_t j = 0; j < count; j++) {
                keys[j] = read_integer();
            }
            heap_push_all(heap, keys, count);
            free(keys);
        } else if (strcmp(command, "merge") == 0) {
            heap_merge(heap, &heaps[read_integer()]);
        } else if (heap->root == NULL) {
            puts("BRAK");
        } else if (strcmp(command, "pop") == 0) {
            printf("%lld\n", heap_pop(heap));
        } else {
            printf("%lld\n", heap_top(heap));
        }
    }
    for (size_t i = 0; i < k; i++) {
        heap_free(&heaps[i]);
    }
    free(heaps);
    return EXIT_SUCCESS;
}
