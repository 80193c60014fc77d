// Drzewo sufiksowe (algorytm Ukkonena): powtórzenia i wystąpienia wzorców.
// Wejście: wiersz z tekstem, q i q niepustych wzorców; litery od a do z.
// Wyjście: długość najdłuższego powtórzenia; liczby i pozycje wystąpień.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

enum { MAX_LENGTH = 100000 };

// Ścieżka od korzenia do węzła to depth znaków tekstu od pozycji start.
typedef struct Node {
    int start;
    int depth;
    struct Node *link;
    // Dzieci tworzą listę, która zajmuje mniej niż tablica 27 wskaźników.
    struct Node *first_child;
    struct Node *sibling;
} Node;

// Wartownikiem jest znak '\0' na końcu tekstu, a korzeniem nodes[0].
typedef struct {
    const char *text;
    Node *nodes;
    int node_count;
    int longest_repeat;
} SuffixTree;

static void *allocate_array(size_t count, size_t size) {
    void *array = calloc(count, size);
    if (array == NULL) {
        exit(EXIT_FAILURE);
    }
    return array;
}

static Node *add_node(SuffixTree *tree, int start, int depth) {
    Node *node = &tree->nodes[tree->node_count++];
    *node = (Node){.start = start, .depth = depth};
    return node;
}

// Zwraca adres wskaźnika na dziecko albo wskaźnika NULL na końcu listy.
static Node **find_child(const char *text, Node *node, char letter) {
    Node **slot = &node->first_child;
    while (*slot != NULL && text[(*slot)->start + node->depth] != letter) {
        slot = &(*slot)->sibling;
    }
    return slot;
}

// Schodzi wzdłuż sufiksu j całymi krawędziami, najdalej na głębokość depth.
static Node *skip_edges(const char *text, Node *node, int j, int depth) {
    while (true) {
        Node *child = *find_child(text, node, text[j + node->depth]);
        if (child == NULL || child->depth > depth) {
            return node;
        }
        node = child;
    }
}

static Node *split_edge(SuffixTree *tree, Node **slot, int depth) {
    Node *child = *slot;
    Node *middle = add_node(tree, child->start, depth);
    middle->first_child = child;
    middle->sibling = child->sibling;
    child->sibling = NULL;
    *slot = middle;
    if (depth > tree->longest_repeat) {
        tree->longest_repeat = depth;
    }
    return middle;
}

// Drzewo nie kopiuje tekstu, więc tekst musi istnieć tak długo jak ono.
SuffixTree build_suffix_tree(const char *text) {
    int length = (int)strlen(text) + 1;
    SuffixTree tree = {.text = text};
    tree.nodes = allocate_array(2 * (size_t)length, sizeof *tree.nodes);
    Node *root = add_node(&tree, 0, 0);
    Node *node = root;
    // Pozycja pierwszego sufiksu, który nie ma jeszcze liścia.
    int j = 0;
    for (int i = 0; i < length; i++) {
        Node *previous = NULL;
        for (; j <= i; j++) {
            node = skip_edges(text, node, j, i - j);
            Node **slot = find_child(text, node, text[j + node->depth]);
            bool is_present = *slot && text[(*slot)->start + i - j] == text[i];
            Node *parent = node;
            if (*slot != NULL && !is_present) {
                parent = split_edge(&tree, slot, i - j);
            }
            if (previous != NULL) {
                previous->link = parent;
            }
            // Krótsze sufiksy też już są w drzewie.
            if (is_present) {
                break;
            }
            Node *leaf = add_node(&tree, j, length - j);
            *find_child(text, parent, text[i]) = leaf;
            previous = parent;
            node = node == root ? root : node->link;
        }
    }
    return tree;
}

// Zwraca pierwszy węzeł, którego ścieżka zaczyna się od wzorca, albo NULL.
static const Node *find_node(const SuffixTree *tree, const char *pattern) {
    Node *node = tree->nodes;
    for (int h = 0; pattern[h] != '\0'; h++) {
        if (h == node->depth) {
            node = *find_child(tree->text, node, pattern[h]);
        }
        if (node == NULL || tree->text[node->start + h] != pattern[h]) {
            return NULL;
        }
    }
    return node;
}

// Zapisuje w positions nieposortowane pozycje i zwraca ich liczbę.
int find_occurrences(const SuffixTree *tree, const char *pattern,
                     int *positions) {
    const Node *node = find_node(tree, pattern);
    if (node == NULL) {
        return 0;
    }
    // Stosu nie zerujemy, bo trwałoby to dłużej niż samo zapytanie.
    const Node **stack = malloc(tree->node_count * sizeof *stack);
    if (stack == NULL) {
        exit(EXIT_FAILURE);
    }
    stack[0] = node;
    int size = 1;
    int count = 0;
    while (size > 0) {
        node = stack[--size];
        if (node->first_child == NULL) {
            positions[count++] = node->start;
        }
        for (Node *child = node->first_child; child; child = child->sibling) {
            stack[size++] = child;
        }
    }
    free(stack);
    return count;
}

static int compare_positions(const void *a, const void *b) {
    return *(const int *)a - *(const int *)b;
}

int main(void) {
    static char text[MAX_LENGTH + sizeof "\r\n"];
    static char pattern[MAX_LENGTH + 1];
    static int positions[MAX_LENGTH];
    int q;
    if (fgets(text, sizeof text, stdin) == NULL || scanf("%d", &q) != 1) {
        return EXIT_FAILURE;
    }
    text[strcspn(text, "\r\n")] = '\0';
    SuffixTree tree = build_suffix_tree(text);
    printf("%d\n", tree.longest_repeat);
    for (int i = 0; i < q && scanf("%100000s", pattern) == 1; i++) {
        int count = find_occurrences(&tree, pattern, positions);
        qsort(positions, count, sizeof *positions, compare_positions);
        printf("%d", count);
        for (int k = 0; k < count; k++) {
            printf(" %d", positions[k]);
        }
        putchar('\n');
    }
    free(tree.nodes);
    return EXIT_SUCCESS;
}
