// Analiza częstości: odgaduje klucz szyfru Cezara dla polskiego tekstu.
// Wejście: q, a potem q wierszy z szyfrogramami w ASCII.
// Wyjście: dla każdego szyfrogramu klucz, a pod nim odszyfrowany tekst.
#include <ctype.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define LETTER_COUNT 26
#define MAX_LENGTH 100000

// Częstości liter od A do Z w promilach; Ą liczy się jako A, Ć jako C itd.
static const int POLISH_FREQUENCIES[LETTER_COUNT] = {
    104, 18, 44, 33, 92, 2,  15, 10, 88, 22, 35, 49, 32,
    53,  78, 31, 0,  39, 51, 35, 24, 0,  40, 0,  38, 69,
};

static long long score_key(const long long counts[], int key) {
    long long score = 0;
    // Litera x tekstu jawnego występuje w szyfrogramie jako x + key.
    for (int x = 0; x < LETTER_COUNT; x++) {
        score += POLISH_FREQUENCIES[x] * counts[(x + key) % LETTER_COUNT];
    }
    return score;
}

int find_key_by_frequency(const char *ciphertext) {
    long long counts[LETTER_COUNT] = {0};
    for (size_t i = 0; ciphertext[i] != '\0'; i++) {
        unsigned char character = (unsigned char)ciphertext[i];
        if (isalpha(character)) {
            counts[toupper(character) - 'A']++;
        }
    }
    int best_key = 0;
    long long best_score = 0;
    for (int key = 0; key < LETTER_COUNT; key++) {
        long long score = score_key(counts, key);
        // Ostra nierówność zostawia przy remisie najmniejszy klucz.
        if (score > best_score) {
            best_key = key;
            best_score = score;
        }
    }
    return best_key;
}

// Odszyfrowuje w miejscu, zamieniając przy tym litery na wielkie.
void decrypt_caesar(char *text, int key) {
    for (size_t i = 0; text[i] != '\0'; i++) {
        unsigned char character = (unsigned char)text[i];
        if (isalpha(character)) {
            int index = toupper(character) - 'A' - key + LETTER_COUNT;
            text[i] = (char)('A' + index % LETTER_COUNT);
        }
    }
}

int main(void) {
    static char line[MAX_LENGTH + sizeof "\r\n"];
    if (fgets(line, sizeof line, stdin) == NULL) {
        return EXIT_FAILURE;
    }
    int query_count = atoi(line);
    for (int i = 0; i < query_count; i++) {
        if (fgets(line, sizeof line, stdin) == NULL) {
            line[0] = '\0';
        }
        line[strcspn(line, "\r\n")] = '\0';
        int key = find_key_by_frequency(line);
        decrypt_caesar(line, key);
        printf("%d\n%s\n", key, line);
    }
    return EXIT_SUCCESS;
}
