// Szyfr Playfaira: zamienia pary liter według kwadratu. Kod służy do nauki.
// Wejście: hasło, q, a potem q poleceń `E tekst` lub `D szyfrogram`.
// Wyjście: dla każdego polecenia pary liter rozdzielone spacjami.
#include <ctype.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define SIDE 5
#define ENCRYPT_STEP 1
#define DECRYPT_STEP (SIDE - 1)
#define MAX_LENGTH 20000

typedef struct {
    char first;
    char second;
} Pair;

// Zostawia w napisie same litery łacińskie: wielkie, z I w miejscu J.
static void normalize_text(char *text) {
    size_t length = 0;
    for (size_t i = 0; text[i] != '\0'; i++) {
        int letter = toupper((unsigned char)text[i]);
        if (letter >= 'A' && letter <= 'Z') {
            text[length++] = letter == 'J' ? 'I' : (char)letter;
        }
    }
    text[length] = '\0';
}

static void append_missing_letters(char *square, const char *letters) {
    for (size_t i = 0; letters[i] != '\0'; i++) {
        if (strchr(square, letters[i]) == NULL) {
            size_t length = strlen(square);
            square[length] = letters[i];
            square[length + 1] = '\0';
        }
    }
}

// Wpisuje do square napis z 25 liter, wiersz po wierszu. Zmienia key.
void build_square(char *key, char *square) {
    normalize_text(key);
    square[0] = '\0';
    append_missing_letters(square, key);
    append_missing_letters(square, "ABCDEFGHIKLMNOPQRSTUVWXYZ");
}

static int split_pairs(const char *letters, Pair pairs[]) {
    int pair_count = 0;
    size_t i = 0;
    while (letters[i] != '\0') {
        char first = letters[i++];
        if (letters[i] != '\0' && letters[i] != first) {
            pairs[pair_count] = (Pair){first, letters[i++]};
        } else {
            // Wypełniacz nie zużywa litery tekstu.
            pairs[pair_count] = (Pair){first, first == 'X' ? 'Q' : 'X'};
        }
        pair_count++;
    }
    return pair_count;
}

static Pair substitute_pair(const char *square, Pair pair, int step) {
    int index1 = (int)(strchr(square, pair.first) - square);
    int index2 = (int)(strchr(square, pair.second) - square);
    int row1 = index1 / SIDE;
    int row2 = index2 / SIDE;
    int column1 = index1 % SIDE;
    int column2 = index2 % SIDE;
    if (row1 == row2) {
        column1 = (column1 + step) % SIDE;
        column2 = (column2 + step) % SIDE;
    } else if (column1 == column2) {
        row1 = (row1 + step) % SIDE;
        row2 = (row2 + step) % SIDE;
    } else {
        int previous_column1 = column1;
        column1 = column2;
        column2 = previous_column1;
    }
    return (Pair){square[row1 * SIDE + column1], square[row2 * SIDE + column2]};
}

// Wpisuje wynik do pairs i zwraca liczbę par, nie większą niż długość tekstu.
// Zmienia text.
int apply_playfair(char *text, const char *square, int step, Pair pairs[]) {
    normalize_text(text);
    int pair_count = split_pairs(text, pairs);
    for (int i = 0; i < pair_count; i++) {
        pairs[i] = substitute_pair(square, pairs[i], step);
    }
    return pair_count;
}

int main(void) {
    static char line[MAX_LENGTH + sizeof "E \r\n"];
    static Pair pairs[sizeof line];
    int query_count;
    if (fgets(line, sizeof line, stdin) == NULL ||
        scanf("%d ", &query_count) != 1) {
        return EXIT_FAILURE;
    }
    char square[SIDE * SIDE + 1];
    build_square(line, square);
    for (int i = 0; i < query_count; i++) {
        if (fgets(line, sizeof line, stdin) == NULL) {
            return EXIT_FAILURE;
        }
        int step = line[0] == 'E' ? ENCRYPT_STEP : DECRYPT_STEP;
        int pair_count = apply_playfair(&line[1], square, step, pairs);
        for (int j = 0; j < pair_count; j++) {
            printf("%s%c%c", j > 0 ? " " : "", pairs[j].first, pairs[j].second);
        }
        putchar('\n');
    }
    return EXIT_SUCCESS;
}
