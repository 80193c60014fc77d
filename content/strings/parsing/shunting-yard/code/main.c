// Algorytm stacji rozrządowej: zamienia wyrażenie infiksowe na ONP.
// Wejście: q, a potem q wyrażeń z nawiasami i operatorami + - * / ^.
// Wyjście: tokeny każdego wyrażenia w kolejności ONP; BRAK przy złej składni.
#include <ctype.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

#define MAX_LINE_LENGTH 100000

// Fragment wiersza. Rodzaj tokenu poznajemy po jego pierwszym znaku.
typedef struct {
    const char *text;
    int length;
} Token;

static bool is_operand(Token token) {
    return isalnum((unsigned char)token.text[0]);
}

static int get_precedence(Token token) {
    switch (token.text[0]) {
        case '+':
        case '-':
            return 1;
        case '*':
        case '/':
            return 2;
        case '^':
            return 3;
        default:
            return 0;
    }
}

static bool has_precedence(Token top, Token incoming) {
    // Potęgowanie jest prawostronnie łączne, więc remis nie zdejmuje szczytu.
    if (incoming.text[0] == '^') {
        return get_precedence(top) > get_precedence(incoming);
    }
    return get_precedence(top) >= get_precedence(incoming);
}

static bool is_well_formed(const Token tokens[], size_t token_count) {
    bool expects_operand = true;
    int depth = 0;
    for (size_t i = 0; i < token_count; i++) {
        Token token = tokens[i];
        if (expects_operand && token.text[0] == '(') {
            depth++;
        } else if (expects_operand && is_operand(token)) {
            expects_operand = false;
        } else if (!expects_operand && token.text[0] == ')' && depth > 0) {
            depth--;
        } else if (!expects_operand && get_precedence(token) > 0) {
            expects_operand = true;
        } else {
            return false;
        }
    }
    return !expects_operand && depth == 0;
}

// Zwraca liczbę tokenów zapisanych w output albo 0 przy złej składni.
size_t convert_to_rpn(const Token tokens[], size_t token_count,
                      Token output[]) {
    if (!is_well_formed(tokens, token_count)) {
        return 0;
    }
    Token *stack = malloc(token_count * sizeof *stack);
    if (stack == NULL) {
        exit(EXIT_FAILURE);
    }
    size_t size = 0;
    size_t output_count = 0;
    for (size_t i = 0; i < token_count; i++) {
        Token token = tokens[i];
        if (is_operand(token)) {
            output[output_count++] = token;
        } else if (token.text[0] == '(') {
            stack[size++] = token;
        } else if (token.text[0] == ')') {
            while (stack[size - 1].text[0] != '(') {
                output[output_count++] = stack[--size];
            }
            size--;
        } else {
            // Nawias otwierający ma priorytet 0, więc zatrzymuje tę pętlę.
            while (size > 0 && has_precedence(stack[size - 1], token)) {
                output[output_count++] = stack[--size];
            }
            stack[size++] = token;
        }
    }
    while (size > 0) {
        output[output_count++] = stack[--size];
    }
    free(stack);
    return output_count;
}

size_t split_tokens(const char *expression, Token tokens[]) {
    size_t token_count = 0;
    while (*expression != '\0') {
        Token token = {expression, 1};
        if (is_operand(token)) {
            while (isalnum((unsigned char)expression[token.length])) {
                token.length++;
            }
        }
        if (!isspace((unsigned char)*expression)) {
            tokens[token_count++] = token;
        }
        expression += token.length;
    }
    return token_count;
}

int main(void) {
    static char line[MAX_LINE_LENGTH + sizeof "\r\n"];
    static Token tokens[sizeof line];
    static Token output[sizeof line];
    if (fgets(line, sizeof line, stdin) == NULL) {
        return EXIT_FAILURE;
    }
    int query_count = atoi(line);
    for (int i = 0; i < query_count && fgets(line, sizeof line, stdin); i++) {
        size_t token_count = split_tokens(line, tokens);
        size_t output_count = convert_to_rpn(tokens, token_count, output);
        if (output_count == 0) {
            puts("BRAK");
        }
        for (size_t j = 0; j < output_count; j++) {
            char separator = j + 1 < output_count ? ' ' : '\n';
            printf("%.*s%c", output[j].length, output[j].text, separator);
        }
    }
    return EXIT_SUCCESS;
}
