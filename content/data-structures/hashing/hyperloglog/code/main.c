// HyperLogLog: szacuje liczbę różnych słów za pomocą 2^p rejestrów.
// Wejście: p, długości dwóch strumieni, a potem ich słowa, po jednym w wierszu.
// Wyjście: oszacowania dla pierwszego strumienia, drugiego i obu razem.
#include <assert.h>
#include <math.h>
#include <stdint.h>
#include <stdio.h>
#include <stdlib.h>

enum { HASH_BITS = 32 };
static const uint32_t FNV_OFFSET = 2166136261u;
static const uint32_t FNV_PRIME = 16777619u;
static const uint32_t MIX_MULTIPLIER = 0x45D9F3Bu;

typedef struct {
    uint8_t *registers;
    int register_count;
    int suffix_bits;
} HyperLogLog;

static uint32_t hash_word(const char *word) {
    uint32_t hash = FNV_OFFSET;
    for (size_t i = 0; word[i] != '\0'; i++) {
        hash = (hash ^ (unsigned char)word[i]) * FNV_PRIME;
    }
    // Bez mieszania podobne słowa miałyby podobne początki haszy.
    hash = (hash ^ (hash >> 16)) * MIX_MULTIPLIER;
    hash = (hash ^ (hash >> 16)) * MIX_MULTIPLIER;
    return hash ^ (hash >> 16);
}

HyperLogLog create_sketch(int precision) {
    int register_count = 1 << precision;
    uint8_t *registers = calloc(register_count, sizeof *registers);
    if (registers == NULL) {
        exit(EXIT_FAILURE);
    }
    return (HyperLogLog){registers, register_count, HASH_BITS - precision};
}

void free_sketch(HyperLogLog *sketch) {
    free(sketch->registers);
}

static void update_register(HyperLogLog *sketch, int index, uint8_t rank) {
    if (rank > sketch->registers[index]) {
        sketch->registers[index] = rank;
    }
}

void add_word(HyperLogLog *sketch, const char *word) {
    uint32_t hash = hash_word(word);
    // Ranga to liczba zer tuż za numerem rejestru powiększona o 1.
    uint8_t rank = 1;
    uint32_t mask = UINT32_C(1) << (sketch->suffix_bits - 1);
    while (mask != 0 && (hash & mask) == 0) {
        rank++;
        mask >>= 1;
    }
    update_register(sketch, (int)(hash >> sketch->suffix_bits), rank);
}

void merge_sketches(HyperLogLog *target, const HyperLogLog *source) {
    assert(target->register_count == source->register_count);
    for (int i = 0; i < target->register_count; i++) {
        update_register(target, i, source->registers[i]);
    }
}

double estimate_count(const HyperLogLog *sketch) {
    double inverse_sum = 0;
    int empty_count = 0;
    for (int i = 0; i < sketch->register_count; i++) {
        inverse_sum += pow(2, -sketch->registers[i]);
        if (sketch->registers[i] == 0) {
            empty_count++;
        }
    }
    double m = sketch->register_count;
    double alpha = 0.7213 / (1 + 1.079 / m);
    double estimate = alpha * m * m / inverse_sum;
    // Mały zbiór dokładniej opisuje liczba pustych rejestrów.
    if (estimate <= 2.5 * m && empty_count > 0) {
        return m * log(m / empty_count);
    }
    return estimate;
}

static HyperLogLog read_sketch(int precision, int word_count) {
    HyperLogLog sketch = create_sketch(precision);
    char word[101];
    for (int i = 0; i < word_count && scanf("%100s", word) == 1; i++) {
        add_word(&sketch, word);
    }
    return sketch;
}

int main(void) {
    int precision, first_count, second_count;
    if (scanf("%d %d %d", &precision, &first_count, &second_count) != 3) {
        return EXIT_FAILURE;
    }
    HyperLogLog first = read_sketch(precision, first_count);
    HyperLogLog second = read_sketch(precision, second_count);
    printf("%.0f\n%.0f\n", estimate_count(&first), estimate_count(&second));
    merge_sketches(&first, &second);
    printf("%.0f\n", estimate_count(&first));
    free_sketch(&first);
    free_sketch(&second);
    return EXIT_SUCCESS;
}
