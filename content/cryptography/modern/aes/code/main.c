// AES: szyfruje i odszyfrowuje pojedyncze bloki. Kod służy do nauki.
// Wejście: klucz, q, a potem q poleceń `E blok` lub `D blok`.
// Wyjście: wynik każdego polecenia. Klucz i bloki są szesnastkowe.
#include <inttypes.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

enum { BLOCK_SIZE = 16, MAX_KEY_SIZE = 32, MAX_ROUND_COUNT = 14 };

static const int MIX[4] = {2, 3, 1, 1};
static const int INVERSE_MIX[4] = {14, 11, 13, 9};

typedef struct {
    uint8_t sbox[256];
    uint8_t inverse_sbox[256];
    uint8_t schedule[BLOCK_SIZE * (MAX_ROUND_COUNT + 1)];
    int round_count;
} Aes;

// Mnoży w ciele GF(2^8): sumuje podwojenia a wskazane bitami b.
static int multiply_bytes(int a, int b) {
    int product = 0;
    for (; b > 0; b >>= 1) {
        if (b & 1) {
            product ^= a;
        }
        a <<= 1;
        if (a > 0xFF) {
            a ^= 0x11B;
        }
    }
    return product;
}

static uint8_t compute_substitute(int value) {
    // Zero nie ma odwrotności, więc w jej miejsce bierzemy zero.
    int inverse = 0;
    while (value != 0 && multiply_bytes(value, inverse) != 1) {
        inverse++;
    }
    int result = 0x63;
    for (int shift = 0; shift <= 4; shift++) {
        result ^= (inverse << shift) | (inverse >> (8 - shift));
    }
    return (uint8_t)result;
}

static void substitute_bytes(uint8_t bytes[], int size, const uint8_t table[]) {
    for (int i = 0; i < size; i++) {
        bytes[i] = table[bytes[i]];
    }
}

// Stan leży kolumnami, więc bajt i należy do wiersza i % 4.
static void shift_rows(uint8_t state[], int shift) {
    uint8_t shifted[BLOCK_SIZE];
    for (int i = 0; i < BLOCK_SIZE; i++) {
        shifted[i] = state[(i + 4 * shift * (i % 4)) % BLOCK_SIZE];
    }
    memcpy(state, shifted, BLOCK_SIZE);
}

static void mix_columns(uint8_t state[], const int coefficients[]) {
    uint8_t mixed[BLOCK_SIZE] = {0};
    for (int i = 0; i < BLOCK_SIZE; i++) {
        const uint8_t *column = &state[i - i % 4];
        for (int k = 0; k < 4; k++) {
            mixed[i] ^= multiply_bytes(column[(i + k) % 4], coefficients[k]);
        }
    }
    memcpy(state, mixed, BLOCK_SIZE);
}

static void add_round_key(const Aes *aes, uint8_t state[], int round) {
    for (int i = 0; i < BLOCK_SIZE; i++) {
        state[i] ^= aes->schedule[BLOCK_SIZE * round + i];
    }
}

static void expand_key(Aes *aes, const uint8_t key[], int key_size) {
    memcpy(aes->schedule, key, key_size);
    int round_constant = 1;
    for (int i = key_size; i < BLOCK_SIZE * (aes->round_count + 1); i += 4) {
        uint8_t word[4];
        memcpy(word, &aes->schedule[i - 4], 4);
        if (i % key_size == 0) {
            uint8_t first = word[0];
            memmove(word, word + 1, 3);
            word[3] = first;
            substitute_bytes(word, 4, aes->sbox);
            word[0] ^= round_constant;
            round_constant = multiply_bytes(round_constant, 2);
        } else if (key_size == 32 && i % 32 == 16) {
            // Tylko AES-256 podstawia także w połowie długości klucza.
            substitute_bytes(word, 4, aes->sbox);
        }
        for (int k = 0; k < 4; k++) {
            aes->schedule[i + k] = aes->schedule[i + k - key_size] ^ word[k];
        }
    }
}

void initialize_aes(Aes *aes, const uint8_t key[], int key_size) {
    for (int value = 0; value < 256; value++) {
        aes->sbox[value] = compute_substitute(value);
        aes->inverse_sbox[aes->sbox[value]] = (uint8_t)value;
    }
    aes->round_count = key_size / 4 + 6;
    expand_key(aes, key, key_size);
}

void encrypt_block(const Aes *aes, uint8_t state[]) {
    add_round_key(aes, state, 0);
    for (int round = 1; round <= aes->round_count; round++) {
        substitute_bytes(state, BLOCK_SIZE, aes->sbox);
        shift_rows(state, 1);
        if (round < aes->round_count) {
            mix_columns(state, MIX);
        }
        add_round_key(aes, state, round);
    }
}

void decrypt_block(const Aes *aes, uint8_t state[]) {
    for (int round = aes->round_count; round >= 1; round--) {
        add_round_key(aes, state, round);
        if (round < aes->round_count) {
            mix_columns(state, INVERSE_MIX);
        }
        // Trzy przesunięcia w lewo to jedno w prawo.
        shift_rows(state, 3);
        substitute_bytes(state, BLOCK_SIZE, aes->inverse_sbox);
    }
    add_round_key(aes, state, 0);
}

// Zwraca liczbę wczytanych bajtów, najwyżej capacity.
static int read_hex(uint8_t bytes[], int capacity) {
    char digits[2 * MAX_KEY_SIZE + 1];
    if (scanf("%64s", digits) != 1) {
        return 0;
    }
    int size = 0;
    while (size < capacity &&
           sscanf(&digits[2 * size], "%2" SCNx8, &bytes[size]) == 1) {
        size++;
    }
    return size;
}

int main(void) {
    uint8_t key[MAX_KEY_SIZE];
    int key_size = read_hex(key, MAX_KEY_SIZE);
    int command_count;
    if ((key_size != 16 && key_size != 24 && key_size != 32) ||
        scanf("%d", &command_count) != 1) {
        return EXIT_FAILURE;
    }

    Aes aes;
    initialize_aes(&aes, key, key_size);
    for (int i = 0; i < command_count; i++) {
        char command;
        uint8_t block[BLOCK_SIZE];
        if (scanf(" %c", &command) != 1 ||
            read_hex(block, BLOCK_SIZE) != BLOCK_SIZE) {
            return EXIT_FAILURE;
        }
        if (command == 'E') {
            encrypt_block(&aes, block);
        } else {
            decrypt_block(&aes, block);
        }
        for (int k = 0; k < BLOCK_SIZE; k++) {
            printf("%02x", block[k]);
        }
        putchar('\n');
    }
    return EXIT_SUCCESS;
}
