// Anagramy: sprawdza przez zliczanie, czy dwa słowa mają te same litery.
// Wejście: q, a potem q par słów z małych liter od a do z.
// Wyjście: TAK albo NIE dla każdej pary.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define ALPHABET_SIZE 26
#define MAX_LENGTH 100000

bool are_anagrams(const char *first, const char *second) {
    size_t length = strlen(first);
    if (length != strlen(second)) {
        return false;
    }
    int counts[ALPHABET_SIZE] = {0};
    for (size_t i = 0; i < length; i++) {
        counts[first[i] - 'a']++;
    }
    for (size_t i = 0; i < length; i++) {
        int index = second[i] - 'a';
        if (counts[index] == 0) {
            return false;
        }
        counts[index]--;
    }
    // Długości są równe, więc skoro liter nie zabrakło, żadna nie została.
    return true;
}

int main(void) {
    static char first[MAX_LENGTH + 1];
    static char second[MAX_LENGTH + 1];
    int pair_count;
    if (scanf("%d", &pair_count) != 1) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < pair_count; i++) {
        if (scanf("%100000s %100000s", first, second) != 2) {
            return EXIT_FAILURE;
        }
        puts(are_anagrams(first, second) ? "TAK" : "NIE");
    }
    return EXIT_SUCCESS;
}
