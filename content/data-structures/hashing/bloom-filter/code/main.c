// Filtr Blooma: przybliżony zbiór słów zapisany w m bitach.
// Wejście: m, k i q, a potem q poleceń: + słowo (dodaj), ? słowo (sprawdź).
// Wyjście: dla każdego pytania TAK (być może jest) lub NIE (na pewno nie ma).
#include <stdbool.h>
#include <stdint.h>
#include <stdio.h>
#include <stdlib.h>

static const uint32_t FNV_OFFSET = 2166136261u;
static const uint32_t FNV_PRIME = 16777619u;
static const uint32_t MIX_MULTIPLIER = 0x45D9F3Bu;

typedef struct {
    // Każdy bajt przechowuje osiem bitów filtra.
    uint8_t *bits;
    size_t bit_count;
    unsigned hash_count;
} BloomFilter;

static uint32_t hash_word(const char *word, uint32_t seed) {
    // Ziarno poprzedza bajty słowa, więc każde daje inną funkcję.
    uint32_t hash = (FNV_OFFSET ^ seed) * FNV_PRIME;
    for (size_t i = 0; word[i] != '\0'; i++) {
        hash = (hash ^ (unsigned char)word[i]) * FNV_PRIME;
    }
    // Mieszanie uzależnia młodsze bity wyniku od starszych.
    hash = (hash ^ (hash >> 16)) * MIX_MULTIPLIER;
    hash = (hash ^ (hash >> 16)) * MIX_MULTIPLIER;
    return hash ^ (hash >> 16);
}

BloomFilter create_filter(size_t bit_count, unsigned hash_count) {
    uint8_t *bits = calloc((bit_count + 7) / 8, sizeof *bits);
    if (bits == NULL) {
        exit(EXIT_FAILURE);
    }
    return (BloomFilter){bits, bit_count, hash_count};
}

void free_filter(BloomFilter *filter) {
    free(filter->bits);
}

void add_word(BloomFilter *filter, const char *word) {
    for (unsigned seed = 0; seed < filter->hash_count; seed++) {
        size_t index = hash_word(word, seed) % filter->bit_count;
        filter->bits[index / 8] |= 1 << (index % 8);
    }
}

bool might_contain(const BloomFilter *filter, const char *word) {
    for (unsigned seed = 0; seed < filter->hash_count; seed++) {
        size_t index = hash_word(word, seed) % filter->bit_count;
        if ((filter->bits[index / 8] & (1 << (index % 8))) == 0) {
            return false;
        }
    }
    return true;
}

int main(void) {
    size_t bit_count;
    unsigned hash_count;
    int q;
    if (scanf("%zu %u %d", &bit_count, &hash_count, &q) != 3) {
        return EXIT_FAILURE;
    }
    BloomFilter filter = create_filter(bit_count, hash_count);
    char command;
    char word[101];
    for (int i = 0; i < q && scanf(" %c %100s", &command, word) == 2; i++) {
        if (command == '+') {
            add_word(&filter, word);
        } else {
            puts(might_contain(&filter, word) ? "TAK" : "NIE");
        }
    }
    free_filter(&filter);
    return EXIT_SUCCESS;
}
