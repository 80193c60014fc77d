// Maszyna Turinga: wykonuje podane reguły, najwyżej t kroków.
// Wejście: m i t, m reguł (stan, symbol, nowy stan, zapis, L lub P) i słowo.
// Wyjście: czy stanęła (TAK lub NIE), stan i liczba kroków, zawartość taśmy.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

enum { STATE_COUNT = 100, SYMBOL_COUNT = 256, BLANK = '_' };

typedef struct {
    bool exists;
    int next_state;
    char written_symbol;
    int shift;
} Rule;

typedef struct {
    bool halted;
    int state;
    int step_count;
    char *tape;
} Outcome;

static void trim_blanks(char *tape, size_t length) {
    while (length > 0 && tape[length - 1] == BLANK) {
        length--;
    }
    tape[length] = '\0';
    size_t start = 0;
    while (tape[start] == BLANK) {
        start++;
    }
    memmove(tape, tape + start, length - start + 1);
}

// Taśmę z wyniku zwalnia wywołujący. NULL oznacza brak pamięci.
Outcome run_turing_machine(Rule rules[][SYMBOL_COUNT], const char *word,
                           int step_limit) {
    // W t krokach głowica nie odejdzie dalej niż o t komórek.
    size_t word_length = strlen(word);
    size_t length = word_length + 2 * (size_t)step_limit;
    char *tape = malloc(length + 1);
    if (tape == NULL) {
        return (Outcome){.tape = NULL};
    }
    memset(tape, BLANK, length);
    memcpy(tape + step_limit, word, word_length);

    int head = step_limit;
    int state = 0;
    int step_count = 0;
    Rule rule = rules[state][(unsigned char)tape[head]];
    while (rule.exists && step_count < step_limit) {
        tape[head] = rule.written_symbol;
        head += rule.shift;
        state = rule.next_state;
        step_count++;
        rule = rules[state][(unsigned char)tape[head]];
    }
    trim_blanks(tape, length);
    return (Outcome){!rule.exists, state, step_count, tape};
}

static bool is_valid_state(int state) {
    return state >= 0 && state < STATE_COUNT;
}

int main(void) {
    static Rule rules[STATE_COUNT][SYMBOL_COUNT];
    static char word[100001];
    int rule_count, step_limit;
    if (scanf("%d %d", &rule_count, &step_limit) != 2) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < rule_count; i++) {
        Rule rule = {.exists = true};
        int state;
        char symbol, move;
        if (scanf("%d %c %d %c %c", &state, &symbol, &rule.next_state,
                  &rule.written_symbol, &move) != 5) {
            return EXIT_FAILURE;
        }
        if (!is_valid_state(state) || !is_valid_state(rule.next_state)) {
            return EXIT_FAILURE;
        }
        rule.shift = move == 'P' ? 1 : -1;
        rules[state][(unsigned char)symbol] = rule;
    }
    if (scanf("%100000s", word) != 1) {
        return EXIT_FAILURE;
    }

    Outcome outcome = run_turing_machine(rules, word, step_limit);
    if (outcome.tape == NULL) {
        return EXIT_FAILURE;
    }
    puts(outcome.halted ? "TAK" : "NIE");
    printf("%d %d\n", outcome.state, outcome.step_count);
    puts(outcome.tape[0] == '\0' ? "_" : outcome.tape);
    free(outcome.tape);
    return EXIT_SUCCESS;
}
