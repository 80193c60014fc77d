// Metoda zejść rekurencyjnych: kalkulator z działaniami + - * / i nawiasami.
// Wejście: q, a potem q wyrażeń, po jednym w wierszu.
// Wyjście: wartość każdego wyrażenia albo BRAK i indeks błędu.
#include <ctype.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define MAX_LINE_LENGTH 100000
#define NO_ERROR (-1)

typedef struct {
    const char *text;
    int index; // Pierwszy nieprzeczytany znak.
    int error_index;
} Parser;

static double parse_expression(Parser *parser);

static void report_error(Parser *parser, int index) {
    if (parser->error_index == NO_ERROR) {
        parser->error_index = index;
    }
}

// Po błędzie żaden znak nie pasuje, więc wszystkie wywołania się kończą.
static bool accept_symbol(Parser *parser, char expected) {
    if (parser->error_index != NO_ERROR) {
        return false;
    }
    // Spacje pomijamy także wtedy, gdy znak za nimi nie pasuje.
    while (parser->text[parser->index] == ' ') {
        parser->index++;
    }
    if (parser->text[parser->index] != expected) {
        return false;
    }
    parser->index++;
    return true;
}

static double parse_number(Parser *parser) {
    int start = parser->index;
    double value = 0;
    while (isdigit((unsigned char)parser->text[parser->index])) {
        value = 10 * value + (parser->text[parser->index] - '0');
        parser->index++;
    }
    if (parser->index == start) {
        report_error(parser, start);
    }
    return value;
}

static double parse_factor(Parser *parser) {
    if (accept_symbol(parser, '-')) {
        return -parse_factor(parser);
    }
    if (accept_symbol(parser, '(')) {
        double value = parse_expression(parser);
        if (!accept_symbol(parser, ')')) {
            report_error(parser, parser->index);
        }
        return value;
    }
    return parse_number(parser);
}

static double parse_term(Parser *parser) {
    double value = parse_factor(parser);
    while (true) {
        if (accept_symbol(parser, '*')) {
            value *= parse_factor(parser);
        } else if (accept_symbol(parser, '/')) {
            int operator_index = parser->index - 1;
            double divisor = parse_factor(parser);
            if (divisor == 0) {
                report_error(parser, operator_index);
                return 0;
            }
            value /= divisor;
        } else {
            return value;
        }
    }
}

static double parse_expression(Parser *parser) {
    // Pętla zamiast rekurencji daje łączność lewostronną.
    double value = parse_term(parser);
    while (true) {
        if (accept_symbol(parser, '+')) {
            value += parse_term(parser);
        } else if (accept_symbol(parser, '-')) {
            value -= parse_term(parser);
        } else {
            return value;
        }
    }
}

// Zwraca indeks błędu albo NO_ERROR, gdy w value jest poprawny wynik.
int evaluate_text(const char *text, double *value) {
    Parser parser = {text, 0, NO_ERROR};
    *value = parse_expression(&parser);
    if (text[parser.index] != '\0') {
        report_error(&parser, parser.index);
    }
    return parser.error_index;
}

int main(void) {
    static char line[MAX_LINE_LENGTH + sizeof "\r\n"];
    if (fgets(line, sizeof line, stdin) == NULL) {
        return EXIT_FAILURE;
    }
    int query_count = atoi(line);
    for (int i = 0; i < query_count && fgets(line, sizeof line, stdin); i++) {
        line[strcspn(line, "\r\n")] = '\0';
        double value;
        int error_index = evaluate_text(line, &value);
        if (error_index == NO_ERROR) {
            printf("%.4f\n", value);
        } else {
            printf("BRAK %d\n", error_index);
        }
    }
    return EXIT_SUCCESS;
}
