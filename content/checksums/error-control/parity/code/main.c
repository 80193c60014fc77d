// Bit parzystości: zabezpiecza i sprawdza wiersze oraz kolumny bloku bitów.
// Wejście: r, potem r słów danych i r + 1 wierszy odebranego bloku.
// Wyjście: blok do wysłania, potem nieparzyste wiersze i kolumny odebranego.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

// Największy bok bloku, razem z bitami parzystości.
#define MAX_SIZE 201

typedef struct {
    int row_count;
    char rows[MAX_SIZE][MAX_SIZE + 1];
} Block;

int compute_parity(const char *bits) {
    int parity = 0;
    // Każda jedynka odwraca wynik, a zero go nie zmienia.
    for (int i = 0; bits[i] != '\0'; i++) {
        parity ^= bits[i] - '0';
    }
    return parity;
}

static Block get_columns(const Block *block) {
    Block columns = {.row_count = (int)strlen(block->rows[0])};
    for (int i = 0; i < block->row_count; i++) {
        for (int j = 0; j < columns.row_count; j++) {
            columns.rows[j][i] = block->rows[i][j];
        }
    }
    return columns;
}

// Dopisuje do bloku jedną kolumnę i jeden wiersz.
void encode_block(Block *block) {
    for (int i = 0; i < block->row_count; i++) {
        strcat(block->rows[i], compute_parity(block->rows[i]) ? "1" : "0");
    }
    // Ostatni wiersz obejmuje też kolumnę dopisanych bitów.
    Block columns = get_columns(block);
    char *parity_row = block->rows[block->row_count++];
    for (int j = 0; j < columns.row_count; j++) {
        parity_row[j] = compute_parity(columns.rows[j]) ? '1' : '0';
    }
    parity_row[columns.row_count] = '\0';
}

static bool read_block(Block *block, int row_count) {
    block->row_count = row_count;
    for (int i = 0; i < row_count; i++) {
        if (scanf("%201s", block->rows[i]) != 1) {
            return false;
        }
    }
    return true;
}

static void print_odd_indexes(const Block *block) {
    int odd_count = 0;
    for (int i = 0; i < block->row_count; i++) {
        if (compute_parity(block->rows[i]) == 1) {
            printf("%s%d", odd_count > 0 ? " " : "", i);
            odd_count++;
        }
    }
    puts(odd_count == 0 ? "BRAK" : "");
}

int main(void) {
    int word_count;
    Block block;
    Block received;
    if (scanf("%d", &word_count) != 1 || !read_block(&block, word_count) ||
        !read_block(&received, word_count + 1)) {
        return EXIT_FAILURE;
    }
    encode_block(&block);
    for (int i = 0; i < block.row_count; i++) {
        puts(block.rows[i]);
    }
    Block columns = get_columns(&received);
    print_odd_indexes(&received);
    print_odd_indexes(&columns);
    return EXIT_SUCCESS;
}
