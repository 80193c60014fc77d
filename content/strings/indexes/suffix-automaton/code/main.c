// Automat sufiksowy: zlicza różne podsłowa i wystąpienia wzorców.
// Wejście: wiersz z tekstem, q i q niepustych wzorców; litery od a do z.
// Wyjście: liczba różnych podsłów, a potem liczba wystąpień każdego wzorca.
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

enum { ALPHABET_SIZE = 26, MAX_LENGTH = 100000 };

typedef struct State {
    struct State *next[ALPHABET_SIZE];
    struct State *link;
    // Długość najdłuższego podsłowa w tym stanie.
    int length;
    int occurrence_count;
} State;

// Stanem początkowym jest states[0].
typedef struct {
    State **states;
    size_t size;
} SuffixAutomaton;

static void *allocate_zeroed(size_t count, size_t size) {
    void *memory = calloc(count, size);
    if (memory == NULL) {
        exit(EXIT_FAILURE);
    }
    return memory;
}

static State *add_state(SuffixAutomaton *automaton, int length) {
    State *state = allocate_zeroed(1, sizeof *state);
    state->length = length;
    automaton->states[automaton->size++] = state;
    return state;
}

// Zwraca cel przejścia lub jego klon, gdy cel ma za długie podsłowa.
static State *split_state(SuffixAutomaton *automaton, State *p, int letter) {
    State *q = p->next[letter];
    if (q->length == p->length + 1) {
        return q;
    }
    State *clone = add_state(automaton, p->length + 1);
    memcpy(clone->next, q->next, sizeof q->next);
    clone->link = q->link;
    q->link = clone;
    for (; p != NULL && p->next[letter] == q; p = p->link) {
        p->next[letter] = clone;
    }
    return clone;
}

static State *append_letter(SuffixAutomaton *automaton, State *last,
                            int letter) {
    State *current = add_state(automaton, last->length + 1);
    current->occurrence_count = 1;
    current->link = automaton->states[0];
    for (State *p = last; p != NULL; p = p->link) {
        if (p->next[letter] != NULL) {
            current->link = split_state(automaton, p, letter);
            break;
        }
        p->next[letter] = current;
    }
    return current;
}

static int compare_lengths(const void *left, const void *right) {
    const State *a = *(State *const *)left;
    const State *b = *(State *const *)right;
    return a->length - b->length;
}

SuffixAutomaton build_automaton(const char *text) {
    size_t n = strlen(text);
    State **states = allocate_zeroed(2 * n + 1, sizeof *states);
    SuffixAutomaton automaton = {states, 0};
    State *last = add_state(&automaton, 0);
    for (size_t i = 0; i < n; i++) {
        last = append_letter(&automaton, last, text[i] - 'a');
    }
    // Łącze prowadzi do krótszego stanu, więc sumujemy od najdłuższych.
    qsort(states, automaton.size, sizeof *states, compare_lengths);
    for (size_t i = automaton.size - 1; i > 0; i--) {
        states[i]->link->occurrence_count += states[i]->occurrence_count;
    }
    return automaton;
}

void free_automaton(SuffixAutomaton *automaton) {
    for (size_t i = 0; i < automaton->size; i++) {
        free(automaton->states[i]);
    }
    free(automaton->states);
}

long long count_substrings(const SuffixAutomaton *automaton) {
    long long total = 0;
    for (size_t i = 1; i < automaton->size; i++) {
        const State *state = automaton->states[i];
        total += state->length - state->link->length;
    }
    return total;
}

int count_occurrences(const SuffixAutomaton *automaton, const char *pattern) {
    const State *state = automaton->states[0];
    for (size_t i = 0; state != NULL && pattern[i] != '\0'; i++) {
        state = state->next[pattern[i] - 'a'];
    }
    return state != NULL ? state->occurrence_count : 0;
}

int main(void) {
    static char line[MAX_LENGTH + sizeof "\r\n"];
    int q;
    if (fgets(line, sizeof line, stdin) == NULL || scanf("%d", &q) != 1) {
        return EXIT_FAILURE;
    }
    line[strcspn(line, "\r\n")] = '\0';
    SuffixAutomaton automaton = build_automaton(line);
    printf("%lld\n", count_substrings(&automaton));
    for (int i = 0; i < q && scanf("%100000s", line) == 1; i++) {
        printf("%d\n", count_occurrences(&automaton, line));
    }
    free_automaton(&automaton);
    return EXIT_SUCCESS;
}
