// Konstrukcja Thompsona: wyrażenia regularne z . | * + ? i nawiasami.
// Wejście: q, a potem q par wierszy: wzorzec i tekst.
// Wyjście: TAK, gdy pasuje cały tekst, albo NIE; BRAK dla złego wzorca.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define MAX_PATTERN_LENGTH 200
#define MAX_TEXT_LENGTH 100000
// Najwięcej stanów dodaje kreska: dwa własne i dwa dla pustej gałęzi.
#define MAX_STATE_COUNT (4 * MAX_PATTERN_LENGTH + 2)
#define NO_SYMBOL '\0'

typedef struct {
    // Przejście po znaku zawsze prowadzi do stanu o następnym numerze.
    char symbol;
    int epsilon_targets[2];
    int epsilon_count;
} State;

typedef struct {
    int start;
    int end;
} Fragment;

typedef struct {
    State states[MAX_STATE_COUNT];
    int state_count;
    Fragment root;
} ThompsonNfa;

typedef struct {
    const char *cursor;
    bool has_error;
} Parser;

static Fragment add_fragment(ThompsonNfa *nfa, char symbol) {
    int start = nfa->state_count;
    nfa->states[start] = (State){.symbol = symbol};
    nfa->states[start + 1] = (State){.symbol = NO_SYMBOL};
    nfa->state_count += 2;
    return (Fragment){start, start + 1};
}

static void add_epsilon(ThompsonNfa *nfa, int source, int target) {
    State *state = &nfa->states[source];
    state->epsilon_targets[state->epsilon_count++] = target;
}

static void embed_fragment(ThompsonNfa *nfa, Fragment outer, Fragment inner) {
    add_epsilon(nfa, outer.start, inner.start);
    add_epsilon(nfa, inner.end, outer.end);
}

static bool is_quantifier(char symbol) {
    return symbol == '*' || symbol == '+' || symbol == '?';
}

static bool is_branch_end(char symbol) {
    return symbol == '\0' || symbol == '|' || symbol == ')';
}

static Fragment parse_alternation(Parser *parser, ThompsonNfa *nfa);

static Fragment parse_atom(Parser *parser, ThompsonNfa *nfa) {
    char symbol = *parser->cursor++;
    if (symbol == '(') {
        Fragment inner = parse_alternation(parser, nfa);
        if (*parser->cursor == ')') {
            parser->cursor++;
        } else {
            parser->has_error = true;
        }
        return inner;
    }
    if (is_quantifier(symbol)) {
        parser->has_error = true;
    }
    return add_fragment(nfa, symbol);
}

static Fragment parse_repetition(Parser *parser, ThompsonNfa *nfa) {
    Fragment inner = parse_atom(parser, nfa);
    if (!is_quantifier(*parser->cursor)) {
        return inner;
    }
    char quantifier = *parser->cursor++;
    Fragment outer = add_fragment(nfa, NO_SYMBOL);
    embed_fragment(nfa, outer, inner);
    if (quantifier != '?') {
        add_epsilon(nfa, inner.end, inner.start); // Powrót.
    }
    if (quantifier != '+') {
        add_epsilon(nfa, outer.start, outer.end); // Pominięcie.
    }
    return outer;
}

static Fragment parse_concatenation(Parser *parser, ThompsonNfa *nfa) {
    if (is_branch_end(*parser->cursor)) {
        Fragment empty = add_fragment(nfa, NO_SYMBOL);
        add_epsilon(nfa, empty.start, empty.end);
        return empty;
    }
    Fragment result = parse_repetition(parser, nfa);
    while (!is_branch_end(*parser->cursor)) {
        Fragment part = parse_repetition(parser, nfa);
        add_epsilon(nfa, result.end, part.start);
        result.end = part.end;
    }
    return result;
}

static Fragment parse_alternation(Parser *parser, ThompsonNfa *nfa) {
    Fragment result = parse_concatenation(parser, nfa);
    while (*parser->cursor == '|') {
        parser->cursor++;
        Fragment branch = parse_concatenation(parser, nfa);
        Fragment outer = add_fragment(nfa, NO_SYMBOL);
        embed_fragment(nfa, outer, result);
        embed_fragment(nfa, outer, branch);
        result = outer;
    }
    return result;
}

// Zwraca false, gdy wzorzec jest błędny lub za długi.
bool build_nfa(ThompsonNfa *nfa, const char *pattern) {
    if (strlen(pattern) > MAX_PATTERN_LENGTH) {
        return false;
    }
    Parser parser = {pattern, false};
    nfa->state_count = 0;
    nfa->root = parse_alternation(&parser, nfa);
    return !parser.has_error && *parser.cursor == '\0';
}

static void add_closure(const ThompsonNfa *nfa, bool active[], int state) {
    // Ten test przerywa cykle pustych przejść, jak we wzorcu `(a*)*`.
    if (active[state]) {
        return;
    }
    active[state] = true;
    for (int i = 0; i < nfa->states[state].epsilon_count; i++) {
        add_closure(nfa, active, nfa->states[state].epsilon_targets[i]);
    }
}

bool matches_text(const ThompsonNfa *nfa, const char *text) {
    bool active[MAX_STATE_COUNT] = {false};
    bool next_active[MAX_STATE_COUNT];
    size_t byte_count = nfa->state_count * sizeof *active;
    add_closure(nfa, active, nfa->root.start);
    for (size_t i = 0; text[i] != '\0'; i++) {
        memset(next_active, 0, byte_count);
        for (int state = 0; state < nfa->state_count; state++) {
            char expected = nfa->states[state].symbol;
            if (active[state] && (expected == text[i] || expected == '.')) {
                add_closure(nfa, next_active, state + 1);
            }
        }
        memcpy(active, next_active, byte_count);
    }
    return active[nfa->root.end];
}

static void read_line(char *line, int capacity) {
    if (fgets(line, capacity, stdin) == NULL) {
        line[0] = '\0';
    }
    line[strcspn(line, "\r\n")] = '\0';
}

int main(void) {
    static char pattern[MAX_PATTERN_LENGTH + sizeof "\r\n"];
    static char text[MAX_TEXT_LENGTH + sizeof "\r\n"];
    read_line(text, sizeof text);
    int query_count = atoi(text);
    for (int i = 0; i < query_count; i++) {
        read_line(pattern, sizeof pattern);
        read_line(text, sizeof text);
        ThompsonNfa nfa;
        if (build_nfa(&nfa, pattern)) {
            puts(matches_text(&nfa, text) ? "TAK" : "NIE");
        } else {
            puts("BRAK");
        }
    }
    return EXIT_SUCCESS;
}
