// Szyfr Vigenère'a: przesuwa litery według klucza. Kod służy do nauki.
// Wejście: klucz z liter, q, a potem q poleceń `E tekst` lub `D tekst`.
// Wyjście: szyfrogram (E) albo tekst jawny (D) dla każdego polecenia.
#include <ctype.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define ALPHABET_SIZE 26
#define MAX_KEY_LENGTH 1000
#define MAX_LENGTH 100000

typedef enum { ENCRYPT = 1, DECRYPT = -1 } Direction;

static bool is_latin_letter(char character) {
    return (character >= 'A' && character <= 'Z') ||
           (character >= 'a' && character <= 'z');
}

static char shift_letter(char letter, int shift) {
    char first = isupper(letter) ? 'A' : 'a';
    // Dodanie 26 chroni przed ujemną resztą przy odszyfrowaniu.
    int y = (letter - first + shift + ALPHABET_SIZE) % ALPHABET_SIZE;
    return (char)(first + y);
}

void apply_vigenere(char *text, const char *key, Direction direction) {
    size_t key_length = strlen(key);
    // Tylko litery zużywają klucz, więc liczymy je osobno.
    size_t letter_count = 0;
    for (size_t i = 0; text[i] != '\0'; i++) {
        if (is_latin_letter(text[i])) {
            int shift = toupper(key[letter_count % key_length]) - 'A';
            text[i] = shift_letter(text[i], direction * shift);
            letter_count++;
        }
    }
}

int main(void) {
    char key[MAX_KEY_LENGTH + 1];
    int query_count;
    if (scanf("%1000s %d ", key, &query_count) != 2) {
        return EXIT_FAILURE;
    }
    static char line[MAX_LENGTH + sizeof "E \r\n"];
    for (int i = 0; i < query_count; i++) {
        if (fgets(line, sizeof line, stdin) == NULL) {
            return EXIT_FAILURE;
        }
        line[strcspn(line, "\r\n")] = '\0';
        char *text = line[1] == ' ' ? &line[2] : &line[1];
        apply_vigenere(text, key, line[0] == 'E' ? ENCRYPT : DECRYPT);
        puts(text);
    }
    return EXIT_SUCCESS;
}
