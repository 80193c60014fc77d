// Szyfr afiniczny: zamienia literę x na (ax + b) mod 26. Kod służy do nauki.
// Wejście: a i b, potem q oraz q poleceń `E tekst` lub `D tekst`.
// Wyjście: wynik każdego polecenia albo BRAK, gdy klucza nie da się odwrócić.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define ALPHABET_SIZE 26
#define MAX_LENGTH 100000

typedef struct {
    int a;
    int b;
} Key;

static char map_letter(char letter, char first, Key key) {
    int x = letter - first;
    return (char)(first + (key.a * x + key.b) % ALPHABET_SIZE);
}

void apply_affine(char *text, Key key) {
    for (size_t i = 0; text[i] != '\0'; i++) {
        if (text[i] >= 'A' && text[i] <= 'Z') {
            text[i] = map_letter(text[i], 'A', key);
        } else if (text[i] >= 'a' && text[i] <= 'z') {
            text[i] = map_letter(text[i], 'a', key);
        }
    }
}

// Wyznacza klucz odszyfrowujący. Zwraca false, gdy a nie ma odwrotności.
bool invert_key(Key key, Key *inverse) {
    for (int c = 1; c < ALPHABET_SIZE; c++) {
        if (key.a * c % ALPHABET_SIZE == 1) {
            inverse->a = c;
            // 26 - b zastępuje -b, żeby reszta nie wyszła ujemna.
            inverse->b = c * (ALPHABET_SIZE - key.b) % ALPHABET_SIZE;
            return true;
        }
    }
    return false;
}

int main(void) {
    Key key;
    int query_count;
    if (scanf("%d %d %d ", &key.a, &key.b, &query_count) != 3) {
        return EXIT_FAILURE;
    }
    Key inverse;
    if (!invert_key(key, &inverse)) {
        puts("BRAK");
        return EXIT_SUCCESS;
    }
    static char line[MAX_LENGTH + sizeof "E \r\n"];
    for (int i = 0; i < query_count; i++) {
        if (fgets(line, sizeof line, stdin) == NULL) {
            return EXIT_FAILURE;
        }
        line[strcspn(line, "\r\n")] = '\0';
        char *text = line[1] == ' ' ? &line[2] : &line[1];
        apply_affine(text, line[0] == 'E' ? key : inverse);
        puts(text);
    }
    return EXIT_SUCCESS;
}
