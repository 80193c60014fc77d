// Algorytm CYK dla gramatyki w postaci Chomsky'ego z symbolem startowym S.
// Wejście: g, g reguł typu `S AB` lub `A a`, a potem q i q słów.
// Wyjście: dla każdego słowa drzewo wyprowadzenia albo BRAK.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define START_SYMBOL 'S'
#define NONTERMINAL_COUNT 26

typedef struct {
    char head;
    char body[3];
} Rule;

typedef struct {
    Rule *rules;
    int rule_count;
} Grammar;

typedef struct {
    const char *body; // NULL, gdy wyprowadzenia nie ma.
    int split;        // Długość lewej części; 0 dla reguły z terminalem.
} Derivation;

typedef struct {
    Derivation derivations[NONTERMINAL_COUNT];
} Cell;

typedef struct {
    Cell *cells;
    int word_length;
} Table;

static void *allocate_array(size_t count, size_t item_size) {
    void *array = calloc(count, item_size);
    if (array == NULL && count > 0) {
        exit(EXIT_FAILURE);
    }
    return array;
}

static Cell *get_cell(Table table, int length, int start) {
    return &table.cells[(length - 1) * table.word_length + start];
}

static bool has_symbol(const Cell *cell, char symbol) {
    return cell->derivations[symbol - 'A'].body != NULL;
}

// Zachowujemy pierwsze znalezione wyprowadzenie.
static void add_derivation(Cell *cell, const Rule *rule, int split) {
    if (!has_symbol(cell, rule->head)) {
        cell->derivations[rule->head - 'A'] = (Derivation){rule->body, split};
    }
}

static void fill_cell(Table table, Grammar grammar, int length, int start) {
    for (int split = 1; split < length; split++) {
        const Cell *left = get_cell(table, split, start);
        const Cell *right = get_cell(table, length - split, start + split);
        for (int i = 0; i < grammar.rule_count; i++) {
            const Rule *rule = &grammar.rules[i];
            if (rule->body[1] != '\0' && has_symbol(left, rule->body[0]) &&
                has_symbol(right, rule->body[1])) {
                add_derivation(get_cell(table, length, start), rule, split);
            }
        }
    }
}

// Zapisuje drzewo w text i zwraca wskaźnik na koniec zapisu.
static char *format_tree(Table table, char symbol, int length, int start,
                         char *text) {
    const Cell *cell = get_cell(table, length, start);
    const char *body = cell->derivations[symbol - 'A'].body;
    int split = cell->derivations[symbol - 'A'].split;
    *text++ = symbol;
    *text++ = '(';
    if (length == 1) {
        *text++ = body[0];
    } else {
        text = format_tree(table, body[0], split, start, text);
        text = format_tree(table, body[1], length - split, start + split, text);
    }
    *text++ = ')';
    *text = '\0';
    return text;
}

// Zwraca NULL albo napis z drzewem, który wywołujący musi zwolnić.
char *parse_cyk(Grammar grammar, const char *word) {
    int n = (int)strlen(word);
    Table table = {allocate_array((size_t)n * n, sizeof(Cell)), n};
    for (int start = 0; start < n; start++) {
        for (int i = 0; i < grammar.rule_count; i++) {
            const Rule *rule = &grammar.rules[i];
            if (rule->body[0] == word[start] && rule->body[1] == '\0') {
                add_derivation(get_cell(table, 1, start), rule, 0);
            }
        }
    }
    for (int length = 2; length <= n; length++) {
        for (int start = 0; start + length <= n; start++) {
            fill_cell(table, grammar, length, start);
        }
    }
    char *tree = NULL;
    if (n > 0 && has_symbol(get_cell(table, n, 0), START_SYMBOL)) {
        // Po trzy znaki na każdy z 2n - 1 nieterminali, n liter i znak '\0'.
        tree = allocate_array(3 * (2 * n - 1) + n + 1, sizeof *tree);
        format_tree(table, START_SYMBOL, n, 0, tree);
    }
    free(table.cells);
    return tree;
}

static int read_count(void) {
    int count;
    if (scanf("%d", &count) != 1) {
        exit(EXIT_FAILURE);
    }
    return count;
}

static Grammar read_grammar(void) {
    int rule_count = read_count();
    Rule *rules = allocate_array(rule_count, sizeof *rules);
    for (int i = 0; i < rule_count; i++) {
        if (scanf(" %c %2s", &rules[i].head, rules[i].body) != 2) {
            exit(EXIT_FAILURE);
        }
    }
    return (Grammar){rules, rule_count};
}

int main(void) {
    Grammar grammar = read_grammar();
    int word_count = read_count();
    char word[201];
    for (int i = 0; i < word_count && scanf("%200s", word) == 1; i++) {
        char *tree = parse_cyk(grammar, word);
        puts(tree != NULL ? tree : "BRAK");
        free(tree);
    }
    free(grammar.rules);
    return EXIT_SUCCESS;
}
