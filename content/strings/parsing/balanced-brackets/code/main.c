// Poprawność nawiasowania: sprawdza stosem pary (), [] i {}.
// Wejście: jeden wiersz; znaki inne niż nawiasy są pomijane.
// Wyjście: TAK albo NIE i w drugim wierszu pozycja błędu, liczona od zera.
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

static const char OPENING[] = "([{";
static const char CLOSING[] = ")]}";

// Zwraca pozycję błędnego nawiasu albo -1, gdy nawiasowanie jest poprawne.
int find_bracket_error(const char *text) {
    // Stos pozycji nawiasów, które czekają na zamknięcie.
    int *stack = malloc((strlen(text) + 1) * sizeof *stack);
    if (stack == NULL) {
        exit(EXIT_FAILURE);
    }
    int size = 0;
    for (int i = 0; text[i] != '\0'; i++) {
        const char *closing = strchr(CLOSING, text[i]);
        if (strchr(OPENING, text[i]) != NULL) {
            stack[size++] = i;
        } else if (closing != NULL) {
            char expected = OPENING[closing - CLOSING];
            if (size == 0 || text[stack[size - 1]] != expected) {
                free(stack);
                return i;
            }
            size--;
        }
    }
    int error_index = size == 0 ? -1 : stack[size - 1];
    free(stack);
    return error_index;
}

// Czyta wiersz dowolnej długości. Pamięć zwalnia wywołujący.
static char *read_line(void) {
    char *line = NULL;
    size_t capacity = 0;
    for (size_t length = 0;; length++) {
        if (length == capacity) {
            capacity = 2 * capacity + 64;
            line = realloc(line, capacity);
            if (line == NULL) {
                exit(EXIT_FAILURE);
            }
        }
        int character = getchar();
        if (character == EOF || character == '\n') {
            line[length] = '\0';
            return line;
        }
        line[length] = (char)character;
    }
}

int main(void) {
    char *text = read_line();
    int error_index = find_bracket_error(text);
    if (error_index == -1) {
        puts("TAK");
    } else {
        printf("NIE\n%d\n", error_index);
    }
    free(text);
    return EXIT_SUCCESS;
}
