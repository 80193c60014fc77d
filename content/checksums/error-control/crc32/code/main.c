// CRC-32: oblicza sumę kontrolną stosowaną w formatach ZIP i PNG.
// Wejście: jeden wiersz, traktowany jako bajty UTF-8.
// Wyjście: suma zapisana ośmioma cyframi szesnastkowymi.
#include <inttypes.h>
#include <stdint.h>
#include <stdio.h>
#include <stdlib.h>

#define REVERSED_POLYNOMIAL UINT32_C(0xEDB88320)

typedef struct {
    uint32_t table[256];
    uint32_t remainder;
} Crc32;

// Wykonuje osiem kroków dzielenia dla rejestru równego `index`.
uint32_t compute_table_entry(uint32_t index) {
    uint32_t entry = index;
    for (int step = 0; step < 8; step++) {
        entry = (entry & 1) ? (entry >> 1) ^ REVERSED_POLYNOMIAL : entry >> 1;
    }
    return entry;
}

void initialize_crc32(Crc32 *crc) {
    for (uint32_t index = 0; index < 256; index++) {
        crc->table[index] = compute_table_entry(index);
    }
    // Dzięki jedynkom na starcie liczą się też początkowe bajty zerowe.
    crc->remainder = UINT32_MAX;
}

void update_crc32(Crc32 *crc, uint8_t byte) {
    uint32_t index = (crc->remainder ^ byte) & 0xFF;
    crc->remainder = (crc->remainder >> 8) ^ crc->table[index];
}

uint32_t get_crc32(const Crc32 *crc) {
    return ~crc->remainder;
}

int main(void) {
    Crc32 crc;
    initialize_crc32(&crc);
    int byte;
    while ((byte = getchar()) != EOF && byte != '\r' && byte != '\n') {
        update_crc32(&crc, (uint8_t)byte);
    }
    printf("%08" PRIx32 "\n", get_crc32(&crc));
    return EXIT_SUCCESS;
}
