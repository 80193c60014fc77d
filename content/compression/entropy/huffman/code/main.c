// Kodowanie Huffmana: buduje optymalny kod prefiksowy, koduje i dekoduje.
// Wejście: wiersz znaków ASCII.
// Wyjście: k, potem k wierszy „znak słowo”, bity i odczytany z nich tekst.
#include <stdbool.h>
#include <stdint.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

enum { ALPHABET_SIZE = 256 };

// Drzewo o k liściach ma wysokość mniejszą niż k.
typedef char Codeword[ALPHABET_SIZE];

typedef struct Node {
    size_t weight;
    unsigned char symbol;
    const struct Node *left;
    const struct Node *right;
} Node;

// Pobrane węzły zostają w tablicy, więc wskaźniki do nich są nadal ważne.
typedef struct {
    Node nodes[ALPHABET_SIZE];
    size_t head;
    size_t tail;
} Queue;

typedef struct {
    Queue leaves;
    Queue merged;
} Forest;

static bool is_leaf(const Node *node) {
    return node->left == NULL;
}

static int compare_leaves(const void *first, const void *second) {
    const Node *a = first;
    const Node *b = second;
    if (a->weight != b->weight) {
        return a->weight < b->weight ? -1 : 1;
    }
    return a->symbol - b->symbol;
}

static size_t peek_weight(const Queue *queue) {
    bool is_empty = queue->head == queue->tail;
    return is_empty ? SIZE_MAX : queue->nodes[queue->head].weight;
}

// Wagi w obu kolejkach nie maleją. Przy remisie pierwszy jest liść.
static const Node *pop_lightest(Queue *leaves, Queue *merged) {
    Queue *queue = peek_weight(leaves) <= peek_weight(merged) ? leaves : merged;
    return &queue->nodes[queue->head++];
}

// Tekst nie może być pusty. Węzły trafiają do wyzerowanej struktury forest.
const Node *build_huffman_tree(const char *text, Forest *forest) {
    size_t counts[ALPHABET_SIZE] = {0};
    for (; *text != '\0'; text++) {
        counts[(unsigned char)*text]++;
    }
    Queue *leaves = &forest->leaves;
    Queue *merged = &forest->merged;
    for (int symbol = 0; symbol < ALPHABET_SIZE; symbol++) {
        if (counts[symbol] > 0) {
            Node leaf = {.weight = counts[symbol], .symbol = symbol};
            leaves->nodes[leaves->tail++] = leaf;
        }
    }
    size_t k = leaves->tail;
    qsort(leaves->nodes, k, sizeof(Node), compare_leaves);
    for (size_t i = 1; i < k; i++) {
        Node parent = {0};
        parent.left = pop_lightest(leaves, merged);
        parent.right = pop_lightest(leaves, merged);
        parent.weight = parent.left->weight + parent.right->weight;
        merged->nodes[merged->tail++] = parent;
    }
    return pop_lightest(leaves, merged);
}

// Ścieżka do węzła zajmuje depth znaków w prefix. Zwraca liczbę liści.
int collect_codes(const Node *node, char prefix[], int depth,
                  Codeword codes[]) {
    if (is_leaf(node)) {
        prefix[depth] = '\0';
        // Korzeń będący liściem miałby puste słowo, więc dostaje 0.
        strcpy(codes[node->symbol], depth == 0 ? "0" : prefix);
        return 1;
    }
    prefix[depth] = '0';
    int leaf_count = collect_codes(node->left, prefix, depth + 1, codes);
    prefix[depth] = '1';
    return leaf_count + collect_codes(node->right, prefix, depth + 1, codes);
}

void encode_text(const char *text, Codeword codes[], char *bits) {
    *bits = '\0';
    for (; *text != '\0'; text++) {
        strcpy(bits, codes[(unsigned char)*text]);
        bits += strlen(bits);
    }
}

void decode_bits(const char *bits, const Node *root, char *text) {
    const Node *node = root;
    for (; *bits != '\0'; bits++) {
        if (!is_leaf(node)) {
            node = *bits == '0' ? node->left : node->right;
        }
        if (is_leaf(node)) {
            *text++ = (char)node->symbol;
            node = root;
        }
    }
    *text = '\0';
}

enum { MAX_LENGTH = 100000 };

int main(void) {
    static char text[MAX_LENGTH + 1];
    static char decoded[MAX_LENGTH + 1];
    // Optymalny kod nie jest dłuższy niż zapis po 8 bitów na znak.
    static char bits[8 * MAX_LENGTH + 1];
    static Codeword codes[ALPHABET_SIZE];
    if (fgets(text, sizeof text, stdin) != NULL) {
        text[strcspn(text, "\r\n")] = '\0';
    }
    if (text[0] == '\0') {
        puts("0");
        return EXIT_SUCCESS;
    }

    Forest forest = {0};
    Codeword prefix;
    const Node *root = build_huffman_tree(text, &forest);
    int k = collect_codes(root, prefix, 0, codes);
    encode_text(text, codes, bits);
    decode_bits(bits, root, decoded);

    printf("%d\n", k);
    for (int symbol = 0; symbol < ALPHABET_SIZE; symbol++) {
        if (codes[symbol][0] != '\0') {
            printf("%c %s\n", symbol, codes[symbol]);
        }
    }
    printf("%s\n%s\n", bits, decoded);
    return EXIT_SUCCESS;
}
