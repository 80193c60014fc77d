// Adler-32: oblicza sumę kontrolną złożoną z dwóch 16-bitowych liczników.
// Wejście: jeden wiersz, traktowany jako bajty UTF-8.
// Wyjście: suma zapisana ośmioma cyframi szesnastkowymi.
#include <inttypes.h>
#include <stdint.h>
#include <stdio.h>
#include <stdlib.h>

// Największa liczba pierwsza mniejsza od 2^16.
#define MODULUS 65521
// Suma pustych danych: a = 1, b = 0.
#define INITIAL_CHECKSUM 1

// Dotychczasowa suma zawiera oba liczniki, więc inny stan nie jest potrzebny.
uint32_t update_adler32(uint32_t checksum, uint8_t byte) {
    uint32_t a = checksum & 0xFFFF;
    uint32_t b = checksum >> 16;
    a = (a + byte) % MODULUS;
    // Im wcześniejszy bajt, tym więcej razy trafia do b.
    b = (b + a) % MODULUS;
    return (b << 16) | a;
}

int main(void) {
    uint32_t checksum = INITIAL_CHECKSUM;
    int byte;
    while ((byte = getchar()) != EOF && byte != '\r' && byte != '\n') {
        checksum = update_adler32(checksum, (uint8_t)byte);
    }
    printf("%08" PRIx32 "\n", checksum);
    return EXIT_SUCCESS;
}
