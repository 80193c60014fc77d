// Deterministyczny automat skończony ze stanem początkowym 0.
// Wejście: k i alfabet, k wierszy (przejścia, akceptacja 0/1), m, m słów.
// Wyjście: dla każdego słowa TAK, gdy automat je akceptuje, albo NIE.
#include <limits.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define MAX_WORD_LENGTH 100000
#define NO_TRANSITION (-1)

typedef struct {
    int transitions[UCHAR_MAX + 1]; // Indeksem jest kod znaku.
    bool is_accepting;
} State;

bool accepts_word(const State automaton[], const char *word) {
    int state = 0;
    for (size_t i = 0; word[i] != '\0'; i++) {
        state = automaton[state].transitions[(unsigned char)word[i]];
        // Brak przejścia działa jak wejście do stanu martwego.
        if (state == NO_TRANSITION) {
            return false;
        }
    }
    return automaton[state].is_accepting;
}

static int read_integer(void) {
    int value;
    if (scanf("%d", &value) != 1) {
        exit(EXIT_FAILURE);
    }
    return value;
}

static void read_state(State *state, const char *alphabet) {
    for (int code = 0; code <= UCHAR_MAX; code++) {
        state->transitions[code] = NO_TRANSITION;
    }
    for (size_t i = 0; alphabet[i] != '\0'; i++) {
        state->transitions[(unsigned char)alphabet[i]] = read_integer();
    }
    state->is_accepting = read_integer() == 1;
}

static void read_line(char *line, int capacity) {
    if (fgets(line, capacity, stdin) == NULL) {
        line[0] = '\0';
    }
    line[strcspn(line, "\r\n")] = '\0';
}

int main(void) {
    int state_count = read_integer();
    char alphabet[128];
    if (scanf("%127s", alphabet) != 1) {
        return EXIT_FAILURE;
    }
    State *automaton = malloc(state_count * sizeof *automaton);
    if (automaton == NULL) {
        return EXIT_FAILURE;
    }
    for (int state = 0; state < state_count; state++) {
        read_state(&automaton[state], alphabet);
    }
    int word_count = read_integer();
    static char line[MAX_WORD_LENGTH + sizeof "\r\n"];
    read_line(line, sizeof line); // Reszta wiersza z liczbą słów.
    for (int i = 0; i < word_count; i++) {
        read_line(line, sizeof line);
        puts(accepts_word(automaton, line) ? "TAK" : "NIE");
    }
    free(automaton);
    return EXIT_SUCCESS;
}
