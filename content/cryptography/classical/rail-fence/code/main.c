// Szyfr płotkowy: zapisuje tekst zygzakiem w k wierszach i czyta wierszami.
// Wejście: q, a potem q wierszy: E (szyfruj) albo D (odszyfruj), k, tekst.
// Wyjście: wynik każdego polecenia w osobnym wierszu.
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define MAX_LENGTH 100000

// Zwraca indeksy tekstu jawnego w kolejności czytania wierszami.
// Tablicę zwalnia wywołujący.
static int *build_reading_order(int length, int row_count) {
    int *order = malloc((size_t)length * sizeof *order);
    if (order == NULL && length > 0) {
        exit(EXIT_FAILURE);
    }
    int period = row_count > 1 ? 2 * (row_count - 1) : 1;
    int count = 0;
    for (int row = 0; row < row_count && row < length; row++) {
        int index = row;
        int step = period - 2 * row;
        while (index < length) {
            // W skrajnych wierszach co drugi skok ma długość zero.
            if (step > 0) {
                order[count++] = index;
            }
            index += step;
            step = period - step;
        }
    }
    return order;
}

void encrypt_rail_fence(const char *plaintext, int row_count,
                        char *ciphertext) {
    int length = (int)strlen(plaintext);
    int *order = build_reading_order(length, row_count);
    for (int j = 0; j < length; j++) {
        ciphertext[j] = plaintext[order[j]];
    }
    ciphertext[length] = '\0';
    free(order);
}

void decrypt_rail_fence(const char *ciphertext, int row_count,
                        char *plaintext) {
    int length = (int)strlen(ciphertext);
    int *order = build_reading_order(length, row_count);
    for (int j = 0; j < length; j++) {
        plaintext[order[j]] = ciphertext[j];
    }
    plaintext[length] = '\0';
    free(order);
}

int main(void) {
    static char text[MAX_LENGTH + 1];
    static char result[MAX_LENGTH + 1];
    int query_count;
    if (scanf("%d", &query_count) != 1) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < query_count; i++) {
        char command;
        int row_count;
        if (scanf(" %c %d %100000s", &command, &row_count, text) != 3) {
            return EXIT_FAILURE;
        }
        if (command == 'E') {
            encrypt_rail_fence(text, row_count, result);
        } else {
            decrypt_rail_fence(text, row_count, result);
        }
        puts(result);
    }
    return EXIT_SUCCESS;
}
