// Szyfr podstawieniowy: zamienia litery według tablicy. Kod służy do nauki.
// Wejście: klucz (pary albo 26 liter), q i q poleceń `E tekst` lub `D tekst`.
// Wyjście: tekst zaszyfrowany (E) lub odszyfrowany (D) dla każdego polecenia.
#include <ctype.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define ALPHABET_SIZE 26
#define MAX_LENGTH 100000

void substitute_letters(char *text, const char alphabet[]) {
    for (size_t i = 0; text[i] != '\0'; i++) {
        if (text[i] >= 'A' && text[i] <= 'Z') {
            text[i] = alphabet[text[i] - 'A'];
        } else if (text[i] >= 'a' && text[i] <= 'z') {
            text[i] = (char)tolower(alphabet[text[i] - 'a']);
        }
    }
}

// Wpisuje do inverse alfabet, który cofa podstawienie.
void invert_alphabet(const char alphabet[], char inverse[]) {
    for (int x = 0; x < ALPHABET_SIZE; x++) {
        inverse[alphabet[x] - 'A'] = (char)('A' + x);
    }
}

// Buduje alfabet szyfrowy z klucza takiego jak GA-DE-RY-PO-LU-KI.
void expand_pairs(const char *key, char alphabet[]) {
    for (int x = 0; x < ALPHABET_SIZE; x++) {
        alphabet[x] = (char)('A' + x);
    }
    size_t key_length = strlen(key);
    // Para razem z łącznikiem zajmuje trzy znaki.
    for (size_t i = 0; i + 1 < key_length; i += 3) {
        alphabet[key[i] - 'A'] = key[i + 1];
        alphabet[key[i + 1] - 'A'] = key[i];
    }
}

int main(void) {
    char key[64];
    int query_count;
    if (scanf("%63s %d ", key, &query_count) != 2) {
        return EXIT_FAILURE;
    }
    char alphabet[ALPHABET_SIZE];
    if (strchr(key, '-') != NULL) {
        expand_pairs(key, alphabet);
    } else {
        memcpy(alphabet, key, sizeof alphabet);
    }
    char inverse[ALPHABET_SIZE];
    invert_alphabet(alphabet, inverse);

    static char line[MAX_LENGTH + sizeof "E \r\n"];
    for (int i = 0; i < query_count; i++) {
        if (fgets(line, sizeof line, stdin) == NULL) {
            return EXIT_FAILURE;
        }
        line[strcspn(line, "\r\n")] = '\0';
        char *text = line[1] == ' ' ? &line[2] : &line[1];
        substitute_letters(text, line[0] == 'E' ? alphabet : inverse);
        puts(text);
    }
    return EXIT_SUCCESS;
}
