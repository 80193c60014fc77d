// Kodowanie arytmetyczne: zapisuje tekst jako jeden ułamek dwójkowy.
// Wejście: wiersz znaków ASCII.
// Wyjście: bity ułamka, a pod nimi odczytany z nich tekst.
#include <stdbool.h>
#include <stdint.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

enum { ALPHABET_SIZE = 256, PRECISION = 32, MAX_LENGTH = 100000 };

#define FULL (INT64_C(1) << PRECISION)
#define HALF (FULL / 2)
#define QUARTER (FULL / 4)

// Przedział [low, high), w którym FULL oznacza jedynkę.
typedef struct {
    int64_t low;
    int64_t high;
} Interval;

static void narrow_to_symbol(Interval *interval, int symbol,
                             const int starts[]) {
    int n = starts[ALPHABET_SIZE];
    int64_t width = interval->high - interval->low;
    interval->high = interval->low + width * starts[symbol + 1] / n;
    interval->low += width * starts[symbol] / n;
}

// Skaluje przedział, jeśli można, a użyte przesunięcie zapisuje w offset.
static bool double_width(Interval *interval, int64_t *offset) {
    if (interval->high <= HALF) {
        *offset = 0;
    } else if (interval->low >= HALF) {
        *offset = HALF;
    } else if (interval->low >= QUARTER && interval->high <= 3 * QUARTER) {
        *offset = QUARTER;
    } else {
        return false;
    }
    interval->low = 2 * (interval->low - *offset);
    interval->high = 2 * (interval->high - *offset);
    return true;
}

// starts[x] podaje, ile znaków tekstu ma kod mniejszy niż x.
void build_model(const char *text, int starts[ALPHABET_SIZE + 1]) {
    int counts[ALPHABET_SIZE] = {0};
    for (; *text != '\0'; text++) {
        counts[(unsigned char)*text]++;
    }
    starts[0] = 0;
    for (int symbol = 0; symbol < ALPHABET_SIZE; symbol++) {
        starts[symbol + 1] = starts[symbol] + counts[symbol];
    }
}

void encode_arithmetic(const char *text, const int starts[], char *bits) {
    Interval interval = {0, FULL};
    int pending_count = 0;
    for (; *text != '\0'; text++) {
        narrow_to_symbol(&interval, (unsigned char)*text, starts);
        int64_t offset;
        while (double_width(&interval, &offset)) {
            if (offset == QUARTER) {
                pending_count++;
            } else {
                *bits++ = offset == 0 ? '0' : '1';
                for (; pending_count > 0; pending_count--) {
                    *bits++ = offset == 0 ? '1' : '0';
                }
            }
        }
    }
    // Przedział zawiera teraz HALF, czyli jedynkę i same zera.
    strcpy(bits, "1");
}

// Za ostatnim bitem ułamka czytamy zera.
static int read_bit(const char **cursor) {
    if (**cursor == '\0') {
        return 0;
    }
    int bit = **cursor - '0';
    (*cursor)++;
    return bit;
}

void decode_arithmetic(const char *bits, const int starts[], char *text) {
    int n = starts[ALPHABET_SIZE];
    Interval interval = {0, FULL};
    int64_t value = 0;
    for (int i = 0; i < PRECISION; i++) {
        value = 2 * value + read_bit(&bits);
    }
    for (int i = 0; i < n; i++) {
        int64_t width = interval.high - interval.low;
        // Największa suma liczników, której granica nie przekracza value.
        int64_t rank = ((value - interval.low + 1) * n - 1) / width;
        int symbol = 0;
        while (starts[symbol + 1] <= rank) {
            symbol++;
        }
        text[i] = (char)symbol;
        narrow_to_symbol(&interval, symbol, starts);
        int64_t offset;
        while (double_width(&interval, &offset)) {
            value = 2 * (value - offset) + read_bit(&bits);
        }
    }
    text[n] = '\0';
}

int main(void) {
    static char text[MAX_LENGTH + 1];
    static char decoded[MAX_LENGTH + 1];
    // Entropia bajtu to najwyżej 8 bitów; dziewiąty pokrywa zaokrąglenia.
    static char bits[9 * MAX_LENGTH];
    if (fgets(text, sizeof text, stdin) != NULL) {
        text[strcspn(text, "\r\n")] = '\0';
    }

    int starts[ALPHABET_SIZE + 1];
    build_model(text, starts);
    encode_arithmetic(text, starts, bits);
    decode_arithmetic(bits, starts, decoded);

    printf("%s\n%s\n", bits, decoded);
    return EXIT_SUCCESS;
}
