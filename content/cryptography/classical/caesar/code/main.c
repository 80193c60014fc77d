// Szyfr Cezara: przesuwa litery łacińskie o k miejsc. Kod służy do nauki.
// Wejście: klucz k, a w drugim wierszu tekst.
// Wyjście: szyfrogram, a pod nim wynik jego odszyfrowania.
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define ALPHABET_SIZE 26
#define MAX_LENGTH 100000

static char shift_letter(char letter, char first, int shift) {
    return (char)(first + (letter - first + shift) % ALPHABET_SIZE);
}

void encrypt_caesar(char *text, int key) {
    // Dla ujemnego klucza sam operator % może dać ujemną resztę.
    int shift = (key % ALPHABET_SIZE + ALPHABET_SIZE) % ALPHABET_SIZE;
    for (size_t i = 0; text[i] != '\0'; i++) {
        if (text[i] >= 'A' && text[i] <= 'Z') {
            text[i] = shift_letter(text[i], 'A', shift);
        } else if (text[i] >= 'a' && text[i] <= 'z') {
            text[i] = shift_letter(text[i], 'a', shift);
        }
    }
}

void decrypt_caesar(char *text, int key) {
    encrypt_caesar(text, -key);
}

int main(void) {
    static char line[MAX_LENGTH + sizeof "\r\n"];
    if (fgets(line, sizeof line, stdin) == NULL) {
        return EXIT_FAILURE;
    }
    int key = atoi(line);
    if (fgets(line, sizeof line, stdin) == NULL) {
        line[0] = '\0';
    }
    line[strcspn(line, "\r\n")] = '\0';
    encrypt_caesar(line, key);
    puts(line);
    decrypt_caesar(line, key);
    puts(line);
    return EXIT_SUCCESS;
}
