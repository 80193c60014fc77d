// L-system: rozwija aksjomat według reguł i zamienia wynik na odcinki.
// Wejście: liczba pokoleń, kąt, aksjomat, liczba reguł i pary: znak, zamiennik.
// Wyjście: rozwinięty napis, a pod nim odcinki x1 y1 x2 y2.
#include <limits.h>
#include <math.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

// Aksjomat i zamienniki mają najwyżej 255 znaków.
enum { WORD_CAPACITY = 256 };

static const double PI = 3.14159265358979323846;

// Indeksem jest kod znaku, a pusty napis oznacza brak reguły.
typedef struct {
    char replacements[UCHAR_MAX + 1][WORD_CAPACITY];
} Rules;

typedef struct {
    double x, y, heading;
} Turtle;

typedef void (*SegmentHandler)(Turtle start, Turtle end);

static void *allocate_array(size_t count, size_t item_size) {
    void *array = calloc(count, item_size);
    if (array == NULL) {
        exit(EXIT_FAILURE);
    }
    return array;
}

// Piszemy do nowego napisu, więc wstawione znaki czekają do następnej rundy.
static char *rewrite_word(const char *word, const Rules *rules) {
    size_t length = 0;
    for (const char *symbol = word; *symbol != '\0'; symbol++) {
        const char *replacement = rules->replacements[(unsigned char)*symbol];
        length += replacement[0] == '\0' ? 1 : strlen(replacement);
    }
    char *next_word = allocate_array(length + 1, 1);
    char *end = next_word;
    for (const char *symbol = word; *symbol != '\0'; symbol++) {
        const char *replacement = rules->replacements[(unsigned char)*symbol];
        if (replacement[0] == '\0') {
            *end++ = *symbol;
        } else {
            strcpy(end, replacement);
            end += strlen(replacement);
        }
    }
    return next_word;
}

// Zwrócony napis zwalnia wywołujący.
char *expand_l_system(const char *axiom, const Rules *rules, int n) {
    char *word = allocate_array(strlen(axiom) + 1, 1);
    strcpy(word, axiom);
    for (int i = 0; i < n; i++) {
        char *next_word = rewrite_word(word, rules);
        free(word);
        word = next_word;
    }
    return word;
}

// Nawiasy muszą być sparowane. Na stos trafia położenie razem z kierunkiem.
void trace_turtle(const char *word, double angle, SegmentHandler on_segment) {
    Turtle *stack = allocate_array(strlen(word) / 2 + 1, sizeof *stack);
    size_t depth = 0;
    Turtle turtle = {0, 0, 90};
    for (const char *symbol = word; *symbol != '\0'; symbol++) {
        if (*symbol == 'F') {
            Turtle start = turtle;
            turtle.x += cos(turtle.heading * PI / 180);
            turtle.y += sin(turtle.heading * PI / 180);
            on_segment(start, turtle);
        } else if (*symbol == '+') {
            turtle.heading += angle;
        } else if (*symbol == '-') {
            turtle.heading -= angle;
        } else if (*symbol == '[') {
            stack[depth++] = turtle;
        } else if (*symbol == ']') {
            turtle = stack[--depth];
        }
    }
    free(stack);
}

static void print_segment(Turtle start, Turtle end) {
    printf("%.4f %.4f %.4f %.4f\n", start.x, start.y, end.x, end.y);
}

int main(void) {
    int n, rule_count;
    double angle;
    char axiom[WORD_CAPACITY];
    if (scanf("%d %lf %255s %d", &n, &angle, axiom, &rule_count) != 4) {
        return EXIT_FAILURE;
    }
    Rules rules = {0};
    for (int i = 0; i < rule_count; i++) {
        char symbol;
        char replacement[WORD_CAPACITY];
        if (scanf(" %c %255s", &symbol, replacement) != 2) {
            return EXIT_FAILURE;
        }
        strcpy(rules.replacements[(unsigned char)symbol], replacement);
    }
    char *word = expand_l_system(axiom, &rules, n);
    puts(word);
    trace_turtle(word, angle, print_segment);
    free(word);
    return EXIT_SUCCESS;
}
