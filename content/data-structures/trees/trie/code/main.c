// Drzewo trie: zbiór słów z wyszukiwaniem według prefiksu.
// Wejście: q i q poleceń: `insert s`, `remove s`, `contains s`, `complete s`.
// Wyjście: TAK lub NIE dla `contains`; liczba słów i słowa dla `complete`.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

// Słowo to najwyżej MAX_LENGTH liter od a do z.
enum { ALPHABET_SIZE = 26, MAX_LENGTH = 2000 };

typedef struct Trie {
    struct Trie *children[ALPHABET_SIZE];
    bool is_word;
    // Liczba słów, które kończą się w tym węźle lub pod nim.
    int word_count;
} Trie;

typedef void (*WordVisitor)(const char *word);

Trie *create_trie(void) {
    Trie *node = calloc(1, sizeof *node);
    if (node == NULL) {
        exit(EXIT_FAILURE);
    }
    return node;
}

void free_trie(Trie *node) {
    if (node == NULL) {
        return;
    }
    for (int i = 0; i < ALPHABET_SIZE; i++) {
        free_trie(node->children[i]);
    }
    free(node);
}

static const Trie *find_node(const Trie *node, const char *prefix) {
    for (size_t i = 0; node != NULL && prefix[i] != '\0'; i++) {
        node = node->children[prefix[i] - 'a'];
    }
    return node;
}

bool contains_word(const Trie *root, const char *word) {
    const Trie *node = find_node(root, word);
    return node != NULL && node->is_word;
}

void insert_word(Trie *root, const char *word) {
    if (contains_word(root, word)) {
        return;
    }
    Trie *node = root;
    node->word_count++;
    for (size_t i = 0; word[i] != '\0'; i++) {
        int index = word[i] - 'a';
        if (node->children[index] == NULL) {
            node->children[index] = create_trie();
        }
        node = node->children[index];
        node->word_count++;
    }
    node->is_word = true;
}

void remove_word(Trie *root, const char *word) {
    if (!contains_word(root, word)) {
        return;
    }
    Trie *node = root;
    node->word_count--;
    for (size_t i = 0; word[i] != '\0'; i++) {
        int index = word[i] - 'a';
        // Z tej gałęzi korzysta tylko usuwane słowo.
        if (node->children[index]->word_count == 1) {
            free_trie(node->children[index]);
            node->children[index] = NULL;
            return;
        }
        node = node->children[index];
        node->word_count--;
    }
    node->is_word = false;
}

int count_words(const Trie *root, const char *prefix) {
    const Trie *node = find_node(root, prefix);
    return node != NULL ? node->word_count : 0;
}

// Pierwsze length znaków path to litery na drodze od korzenia do node.
static void visit_words(const Trie *node, char *path, size_t length,
                        WordVisitor visit) {
    if (node->is_word) {
        path[length] = '\0';
        visit(path);
    }
    for (int i = 0; i < ALPHABET_SIZE; i++) {
        if (node->children[i] != NULL) {
            path[length] = (char)('a' + i);
            visit_words(node->children[i], path, length + 1, visit);
        }
    }
}

// Wywołuje visit dla słów o danym prefiksie w kolejności alfabetycznej.
void list_words(const Trie *root, const char *prefix, WordVisitor visit) {
    const Trie *node = find_node(root, prefix);
    if (node != NULL) {
        char path[MAX_LENGTH + 1];
        strcpy(path, prefix);
        visit_words(node, path, strlen(prefix), visit);
    }
}

static void print_word(const char *word) {
    printf(" %s", word);
}

int main(void) {
    int q;
    if (scanf("%d", &q) != 1) {
        return EXIT_FAILURE;
    }
    Trie *trie = create_trie();
    char command[16];
    char word[MAX_LENGTH + 1];
    for (int i = 0; i < q && scanf("%15s %2000s", command, word) == 2; i++) {
        if (strcmp(command, "insert") == 0) {
            insert_word(trie, word);
        } else if (strcmp(command, "remove") == 0) {
            remove_word(trie, word);
        } else if (strcmp(command, "contains") == 0) {
            puts(contains_word(trie, word) ? "TAK" : "NIE");
        } else {
            printf("%d", count_words(trie, word));
            list_words(trie, word, print_word);
            putchar('\n');
        }
    }
    free_trie(trie);
    return EXIT_SUCCESS;
}
