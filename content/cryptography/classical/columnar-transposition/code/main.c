// Szyfr kolumnowy: czyta kolumny tekstu w kolejności liter hasła.
// Wejście: q, a potem q wierszy: E (szyfruj) albo D (odszyfruj), hasło, tekst.
// Wyjście: wynik każdego polecenia w osobnym wierszu.
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define MAX_KEY_LENGTH 1000
#define MAX_TEXT_LENGTH 100000

typedef struct {
    char letter;
    int index;
} Column;

// Funkcja qsort nie musi być stabilna, więc remis rozstrzyga numer kolumny.
static int compare_columns(const void *left, const void *right) {
    const Column *first = left;
    const Column *second = right;
    if (first->letter != second->letter) {
        return first->letter - second->letter;
    }
    return first->index - second->index;
}

static void sort_columns(const char *key, int width, Column columns[]) {
    for (int i = 0; i < width; i++) {
        columns[i] = (Column){key[i], i};
    }
    qsort(columns, (size_t)width, sizeof columns[0], compare_columns);
}

void encrypt_columnar(const char *plaintext, const char *key,
                      char *ciphertext) {
    int length = (int)strlen(plaintext);
    int width = (int)strlen(key);
    Column columns[MAX_KEY_LENGTH];
    sort_columns(key, width, columns);
    int position = 0;
    for (int rank = 0; rank < width; rank++) {
        for (int i = columns[rank].index; i < length; i += width) {
            ciphertext[position++] = plaintext[i];
        }
    }
    ciphertext[length] = '\0';
}

void decrypt_columnar(const char *ciphertext, const char *key,
                      char *plaintext) {
    int length = (int)strlen(ciphertext);
    int width = (int)strlen(key);
    Column columns[MAX_KEY_LENGTH];
    sort_columns(key, width, columns);
    int position = 0;
    // Odwiedzamy indeksy w tej samej kolejności co przy szyfrowaniu.
    for (int rank = 0; rank < width; rank++) {
        for (int i = columns[rank].index; i < length; i += width) {
            plaintext[i] = ciphertext[position++];
        }
    }
    plaintext[length] = '\0';
}

int main(void) {
    static char key[MAX_KEY_LENGTH + 1];
    static char text[MAX_TEXT_LENGTH + 1];
    static char result[MAX_TEXT_LENGTH + 1];
    int query_count;
    if (scanf("%d", &query_count) != 1) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < query_count; i++) {
        char command;
        if (scanf(" %c %1000s %100000s", &command, key, text) != 3) {
            return EXIT_FAILURE;
        }
        if (command == 'E') {
            encrypt_columnar(text, key, result);
        } else {
            decrypt_columnar(text, key, result);
        }
        puts(result);
    }
    return EXIT_SUCCESS;
}
