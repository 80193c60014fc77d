// Algorytm Aho-Corasick: wystąpienia wielu wzorców w jednym przejściu.
// Wejście: tekst, liczba k i k niepustych wzorców, w osobnych wierszach.
// Wyjście: liczba wystąpień, a dla każdego wiersz: początek i wzorzec.
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

typedef struct Node {
    char symbol;
    // Długość wzorca, który się tu kończy, albo 0.
    int pattern_length;
    // Dzieci jednego węzła tworzą listę.
    struct Node *first_child;
    struct Node *next_sibling;
    // Najdłuższy sufiks właściwy obecny w drzewie.
    const struct Node *suffix_link;
    // Najdłuższy sufiks właściwy, który jest wzorcem.
    const struct Node *output_link;
} Node;

// Wszystkie węzły leżą w jednej tablicy, a pierwszy z nich jest korzeniem.
typedef struct {
    Node *nodes;
    size_t node_count;
} AhoCorasick;

typedef struct {
    int start;
    int length;
} Match;

// Działa jak `realloc`, ale przy braku pamięci kończy program.
static void *resize_block(void *block, size_t size) {
    void *resized = realloc(block, size);
    if (resized == NULL) {
        exit(EXIT_FAILURE);
    }
    return resized;
}

static Node *find_child(const Node *node, char symbol) {
    Node *child = node->first_child;
    while (child != NULL && child->symbol != symbol) {
        child = child->next_sibling;
    }
    return child;
}

static const Node *follow_symbol(const Node *root, const Node *node,
                                 char symbol) {
    for (; node != NULL; node = node->suffix_link) {
        const Node *child = find_child(node, symbol);
        if (child != NULL) {
            return child;
        }
    }
    return root;
}

static const Node *get_longest_match(const Node *node) {
    return node->pattern_length > 0 ? node : node->output_link;
}

static void insert_pattern(AhoCorasick *automaton, const char *pattern) {
    Node *node = automaton->nodes;
    for (const char *symbol = pattern; *symbol != '\0'; symbol++) {
        Node *child = find_child(node, *symbol);
        if (child == NULL) {
            child = &automaton->nodes[automaton->node_count++];
            *child = (Node){.symbol = *symbol};
            child->next_sibling = node->first_child;
            node->first_child = child;
        }
        node = child;
    }
    node->pattern_length = (int)strlen(pattern);
}

static void build_links(AhoCorasick *automaton) {
    Node *root = automaton->nodes;
    // Idziemy wszerz, więc łącza płytszych węzłów są już gotowe.
    Node **queue = resize_block(NULL, automaton->node_count * sizeof *queue);
    size_t tail = 0;
    queue[tail++] = root;
    for (size_t head = 0; head < tail; head++) {
        const Node *parent = queue[head];
        Node *child = parent->first_child;
        for (; child != NULL; child = child->next_sibling) {
            child->suffix_link =
                follow_symbol(root, parent->suffix_link, child->symbol);
            child->output_link = get_longest_match(child->suffix_link);
            queue[tail++] = child;
        }
    }
    free(queue);
}

// Tablicę nodes zwróconego automatu zwalnia wywołujący.
AhoCorasick build_automaton(char *const patterns[], size_t count) {
    size_t capacity = 1;
    for (size_t i = 0; i < count; i++) {
        capacity += strlen(patterns[i]);
    }
    AhoCorasick automaton = {resize_block(NULL, capacity * sizeof(Node)), 1};
    automaton.nodes[0] = (Node){0};
    for (size_t i = 0; i < count; i++) {
        insert_pattern(&automaton, patterns[i]);
    }
    build_links(&automaton);
    return automaton;
}

// Zwraca tablicę do zwolnienia, a jej długość zapisuje w count.
Match *find_matches(const AhoCorasick *automaton, const char *text,
                    size_t *count) {
    Match *matches = NULL;
    size_t capacity = 0;
    *count = 0;
    const Node *root = automaton->nodes;
    const Node *node = root;
    for (int i = 0; text[i] != '\0'; i++) {
        node = follow_symbol(root, node, text[i]);
        const Node *output = get_longest_match(node);
        for (; output != NULL; output = output->output_link) {
            if (*count == capacity) {
                capacity = 2 * capacity + 16;
                matches = resize_block(matches, capacity * sizeof *matches);
            }
            int length = output->pattern_length;
            matches[(*count)++] = (Match){i + 1 - length, length};
        }
    }
    return matches;
}

static char *read_line(void) {
    size_t capacity = 16;
    size_t length = 0;
    char *line = resize_block(NULL, capacity);
    for (int c = getchar(); c != EOF && c != '\n'; c = getchar()) {
        if (c != '\r') {
            line[length++] = (char)c;
        }
        if (length == capacity) {
            capacity *= 2;
            line = resize_block(line, capacity);
        }
    }
    line[length] = '\0';
    return line;
}

static AhoCorasick read_automaton(void) {
    char *count_line = read_line();
    size_t count = strtoul(count_line, NULL, 10);
    free(count_line);
    char **patterns = resize_block(NULL, (count + 1) * sizeof *patterns);
    for (size_t i = 0; i < count; i++) {
        patterns[i] = read_line();
    }
    AhoCorasick automaton = build_automaton(patterns, count);
    for (size_t i = 0; i < count; i++) {
        free(patterns[i]);
    }
    free(patterns);
    return automaton;
}

int main(void) {
    char *text = read_line();
    AhoCorasick automaton = read_automaton();

    size_t count;
    Match *matches = find_matches(&automaton, text, &count);

    printf("%zu\n", count);
    for (size_t i = 0; i < count; i++) {
        Match match = matches[i];
        printf("%d %.*s\n", match.start, match.length, text + match.start);
    }
    free(matches);
    free(automaton.nodes);
    free(text);
    return EXIT_SUCCESS;
}
