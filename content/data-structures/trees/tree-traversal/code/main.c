// Przechodzenie drzewa binarnego w głąb i poziomami.
// Wejście: n, a potem n węzłów: etykieta i numery dzieci (-1 to brak).
// Wyjście: preorder, inorder, postorder, kolejność poziomami i wysokość.
#include <stdio.h>
#include <stdlib.h>

typedef struct Node {
    char label[81]; // Znak w UTF-8 zajmuje do 4 bajtów.
    struct Node *left;
    struct Node *right;
} Node;

// Wynik przejścia. Tablica musi pomieścić wszystkie węzły drzewa.
typedef struct {
    const Node **nodes;
    int count;
} NodeList;

static void append_node(NodeList *list, const Node *node) {
    list->nodes[list->count++] = node;
}

void traverse_preorder(const Node *node, NodeList *visited) {
    if (node != NULL) {
        append_node(visited, node);
        traverse_preorder(node->left, visited);
        traverse_preorder(node->right, visited);
    }
}

void traverse_inorder(const Node *node, NodeList *visited) {
    if (node != NULL) {
        traverse_inorder(node->left, visited);
        append_node(visited, node);
        traverse_inorder(node->right, visited);
    }
}

void traverse_postorder(const Node *node, NodeList *visited) {
    if (node != NULL) {
        traverse_postorder(node->left, visited);
        traverse_postorder(node->right, visited);
        append_node(visited, node);
    }
}

void traverse_level_order(const Node *root, NodeList *visited) {
    // Końcówka wyniku, od indeksu head, służy zarazem jako kolejka.
    int head = visited->count;
    if (root != NULL) {
        append_node(visited, root);
    }
    while (head < visited->count) {
        const Node *node = visited->nodes[head++];
        if (node->left != NULL) {
            append_node(visited, node->left);
        }
        if (node->right != NULL) {
            append_node(visited, node->right);
        }
    }
}

// Liczymy krawędzie: liść ma wysokość 0, a puste drzewo -1.
int get_height(const Node *node) {
    if (node == NULL) {
        return -1;
    }
    int left = get_height(node->left);
    int right = get_height(node->right);
    return 1 + (left > right ? left : right);
}

// Kończy program, gdy zabraknie pamięci.
static void *allocate_zeroed(size_t count, size_t size) {
    void *memory = calloc(count, size);
    if (memory == NULL && count > 0) {
        exit(EXIT_FAILURE);
    }
    return memory;
}

// Wypełnia tablicę węzłów i zwraca korzeń.
static Node *read_tree(Node *nodes, int n) {
    for (int i = 0; i < n; i++) {
        int left, right;
        if (scanf("%80s %d %d", nodes[i].label, &left, &right) != 3) {
            exit(EXIT_FAILURE);
        }
        nodes[i].left = left >= 0 ? &nodes[left] : NULL;
        nodes[i].right = right >= 0 ? &nodes[right] : NULL;
    }
    return n > 0 ? &nodes[0] : NULL;
}

typedef void (*Traversal)(const Node *, NodeList *);

static void print_traversal(Traversal traverse, const Node *root, int n) {
    NodeList visited = {allocate_zeroed(n, sizeof(Node *)), 0};
    traverse(root, &visited);
    for (int i = 0; i < visited.count; i++) {
        printf("%s%s", i > 0 ? " " : "", visited.nodes[i]->label);
    }
    putchar('\n');
    free(visited.nodes);
}

int main(void) {
    int n;
    if (scanf("%d", &n) != 1) {
        return EXIT_FAILURE;
    }
    Node *nodes = allocate_zeroed(n, sizeof *nodes);
    const Node *root = read_tree(nodes, n);
    print_traversal(traverse_preorder, root, n);
    print_traversal(traverse_inorder, root, n);
    print_traversal(traverse_postorder, root, n);
    print_traversal(traverse_level_order, root, n);
    printf("%d\n", get_height(root));
    free(nodes);
    return EXIT_SUCCESS;
}
