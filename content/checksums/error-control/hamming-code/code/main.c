// Kod Hamminga: dodaje bity kontrolne i naprawia pojedyncze przekłamanie.
// Wejście: q, a potem q poleceń: „K dane” (koduj) albo „D słowo” (dekoduj).
// Wyjście: dla K słowo kodowe, dla D dane i syndrom albo BRAK.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define BUFFER_SIZE 1024

// Pozycje liczymy od 1; bity kontrolne stoją na potęgach dwójki.
bool is_check_position(size_t position) {
    return (position & (position - 1)) == 0;
}

size_t compute_syndrome(const char *word) {
    size_t syndrome = 0;
    for (size_t i = 0; word[i] != '\0'; i++) {
        if (word[i] == '1') {
            syndrome ^= i + 1;
        }
    }
    return syndrome;
}

// Bufor `word` musi pomieścić dane, bity kontrolne i znak końca napisu.
void encode_hamming(const char *data, char *word) {
    size_t n = 0;
    for (const char *bit = data; *bit != '\0'; bit++) {
        while (is_check_position(n + 1)) {
            word[n++] = '0';
        }
        word[n++] = *bit;
    }
    word[n] = '\0';
    // Jedynka na pozycji p zeruje w syndromie bit o wadze p.
    size_t syndrome = compute_syndrome(word);
    for (size_t p = 1; p <= n; p *= 2) {
        if (syndrome & p) {
            word[p - 1] = '1';
        }
    }
}

// Naprawia `word` w miejscu. Zwraca false, gdy syndrom wskazuje poza słowo.
bool decode_hamming(char *word, char *data, size_t *syndrome) {
    size_t n = strlen(word);
    *syndrome = compute_syndrome(word);
    if (*syndrome > n) {
        return false;
    }
    if (*syndrome != 0) {
        word[*syndrome - 1] = word[*syndrome - 1] == '0' ? '1' : '0';
    }
    size_t k = 0;
    for (size_t position = 1; position <= n; position++) {
        if (!is_check_position(position)) {
            data[k++] = word[position - 1];
        }
    }
    data[k] = '\0';
    return true;
}

int main(void) {
    int query_count;
    if (scanf("%d", &query_count) != 1) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < query_count; i++) {
        char command;
        char bits[BUFFER_SIZE];
        char result[BUFFER_SIZE];
        size_t syndrome;
        if (scanf(" %c %1010s", &command, bits) != 2) {
            return EXIT_FAILURE;
        }
        if (command == 'K') {
            encode_hamming(bits, result);
            puts(result);
        } else if (decode_hamming(bits, result, &syndrome)) {
            printf("%s %zu\n", result, syndrome);
        } else {
            puts("BRAK");
        }
    }
    return EXIT_SUCCESS;
}
