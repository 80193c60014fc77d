// Kodowanie Shannona-Fano: kod z podziałów znaków na grupy o bliskich sumach.
// Wejście: wiersz znaków ASCII.
// Wyjście: k, potem k wierszy „znak słowo”, bity i odczytany z nich tekst.
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

enum { ALPHABET_SIZE = 256, MAX_LENGTH = 100000 };

typedef struct {
    unsigned char symbol;
    size_t count;
    char codeword[ALPHABET_SIZE];
} Entry;

typedef struct {
    Entry by_symbol[ALPHABET_SIZE];
    // Tylko znaki obecne w tekście, od najczęstszego.
    Entry *sorted[ALPHABET_SIZE];
    size_t size;
} CodeTable;

static int compare_entries(const void *first, const void *second) {
    const Entry *a = *(Entry *const *)first;
    const Entry *b = *(Entry *const *)second;
    if (a->count != b->count) {
        return a->count > b->count ? -1 : 1;
    }
    return a->symbol - b->symbol;
}

static size_t find_split(Entry *const group[], size_t size) {
    size_t total = 0;
    for (size_t i = 0; i < size; i++) {
        total += group[i]->count;
    }
    size_t left_sum = group[0]->count;
    size_t split = 1;
    // Przesuwamy granicę, dopóki zmniejsza to różnicę sum obu części.
    while (2 * left_sum + group[split]->count < total) {
        left_sum += group[split]->count;
        split++;
    }
    return split;
}

// Słowa w grupie mają już po depth bitów, a dalej same bajty zerowe.
static void assign_codes(Entry *const group[], size_t size, size_t depth) {
    if (size <= 1) {
        return;
    }
    size_t split = find_split(group, size);
    for (size_t i = 0; i < size; i++) {
        group[i]->codeword[depth] = i < split ? '0' : '1';
    }
    assign_codes(group, split, depth + 1);
    assign_codes(group + split, size - split, depth + 1);
}

void build_shannon_fano_codes(const char *text, CodeTable *codes) {
    memset(codes, 0, sizeof *codes);
    for (; *text != '\0'; text++) {
        Entry *entry = &codes->by_symbol[(unsigned char)*text];
        if (entry->count == 0) {
            entry->symbol = (unsigned char)*text;
            codes->sorted[codes->size++] = entry;
        }
        entry->count++;
    }
    qsort(codes->sorted, codes->size, sizeof(Entry *), compare_entries);
    assign_codes(codes->sorted, codes->size, 0);
    // Jedyny znak tekstu nie przechodzi żadnego podziału i dostaje 0.
    if (codes->size == 1) {
        strcpy(codes->sorted[0]->codeword, "0");
    }
}

// Zwraca napis, który trzeba zwolnić, albo NULL, gdy zabraknie pamięci.
char *encode_text(const char *text, const CodeTable *codes) {
    size_t bit_count = 0;
    for (const char *c = text; *c != '\0'; c++) {
        bit_count += strlen(codes->by_symbol[(unsigned char)*c].codeword);
    }
    char *bits = calloc(bit_count + 1, 1);
    if (bits == NULL) {
        return NULL;
    }
    for (char *end = bits; *text != '\0'; text++) {
        strcpy(end, codes->by_symbol[(unsigned char)*text].codeword);
        end += strlen(end);
    }
    return bits;
}

static int compare_prefix(const void *bits, const void *element) {
    const Entry *entry = *(Entry *const *)element;
    return strncmp(bits, entry->codeword, strlen(entry->codeword));
}

// Napis bits musi składać się z całych słów kodowych.
void decode_bits(const char *bits, const CodeTable *codes, char *text) {
    while (*bits != '\0') {
        // Lewa część zawsze dostaje 0, więc słowa stoją w porządku słownikowym.
        Entry *const *match = bsearch(bits, codes->sorted, codes->size,
                                      sizeof(Entry *), compare_prefix);
        *text++ = (char)(*match)->symbol;
        bits += strlen((*match)->codeword);
    }
    *text = '\0';
}

int main(void) {
    static char text[MAX_LENGTH + 1];
    static char decoded[MAX_LENGTH + 1];
    static CodeTable codes;
    if (fgets(text, sizeof text, stdin) != NULL) {
        text[strcspn(text, "\r\n")] = '\0';
    }

    build_shannon_fano_codes(text, &codes);
    char *bits = encode_text(text, &codes);
    if (bits == NULL) {
        return EXIT_FAILURE;
    }
    decode_bits(bits, &codes, decoded);

    printf("%zu\n", codes.size);
    for (size_t i = 0; i < codes.size; i++) {
        printf("%c %s\n", codes.sorted[i]->symbol, codes.sorted[i]->codeword);
    }
    printf("%s\n%s\n", bits, decoded);
    free(bits);
    return EXIT_SUCCESS;
}
