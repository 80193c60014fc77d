// Oblicza wartość wyrażenia w odwrotnej notacji polskiej.
// Wejście: q, a potem q wierszy z tokenami oddzielonymi spacjami.
// Wyjście: wartości wyrażeń; BRAK przy złym zapisie lub dzieleniu przez 0.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define MAX_LINE_LENGTH 100000
#define SEPARATORS " \r\n"

static bool is_operator(const char *token) {
    return strlen(token) == 1 && strchr("+-*/", token[0]) != NULL;
}

static double apply_operator(char symbol, double left, double right) {
    switch (symbol) {
        case '+':
            return left + right;
        case '-':
            return left - right;
        case '*':
            return left * right;
        default:
            return left / right;
    }
}

// Zwraca false, gdy wyrażenie nie ma wartości.
bool evaluate_rpn(const char *tokens[], size_t token_count, double *value) {
    if (token_count == 0) {
        return false;
    }
    double *stack = malloc(token_count * sizeof *stack);
    if (stack == NULL) {
        exit(EXIT_FAILURE);
    }
    size_t size = 0;
    bool is_valid = true;
    for (size_t i = 0; i < token_count && is_valid; i++) {
        const char *token = tokens[i];
        if (!is_operator(token)) {
            stack[size++] = strtod(token, NULL);
        } else if (size < 2 || (token[0] == '/' && stack[size - 1] == 0)) {
            is_valid = false;
        } else {
            // Prawy argument trafił na stos później, więc schodzi pierwszy.
            double right = stack[--size];
            double left = stack[--size];
            stack[size++] = apply_operator(token[0], left, right);
        }
    }
    bool has_value = is_valid && size == 1;
    if (has_value) {
        *value = stack[0];
    }
    free(stack);
    return has_value;
}

int main(void) {
    static char line[MAX_LINE_LENGTH + sizeof "\r\n"];
    static const char *tokens[MAX_LINE_LENGTH];
    if (fgets(line, sizeof line, stdin) == NULL) {
        return EXIT_FAILURE;
    }
    int query_count = atoi(line);
    for (int i = 0; i < query_count && fgets(line, sizeof line, stdin); i++) {
        size_t token_count = 0;
        const char *token = strtok(line, SEPARATORS);
        while (token != NULL) {
            tokens[token_count++] = token;
            token = strtok(NULL, SEPARATORS);
        }
        double value;
        if (evaluate_rpn(tokens, token_count, &value)) {
            printf("%.4f\n", value);
        } else {
            puts("BRAK");
        }
    }
    return EXIT_SUCCESS;
}
