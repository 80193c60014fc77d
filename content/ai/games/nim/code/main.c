// Nim i liczby Grundy'ego: znajduje wygrywający ruch w grze w zapałki.
// Wejście: k i k dozwolonych ruchów (k = 0 to Nim), q, q razy n i n stosów.
// Wyjście: dla każdej pozycji numer stosu i liczba zapałek albo BRAK.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define NO_PILE (-1)

typedef struct {
    int pile_index;
    int count;
} Move;

static void *allocate_array(size_t length, size_t item_size) {
    void *array = calloc(length, item_size);
    if (array == NULL && length > 0) {
        exit(EXIT_FAILURE);
    }
    return array;
}

Move find_nim_move(const int *piles, int n) {
    int nim_sum = 0;
    for (int i = 0; i < n; i++) {
        nim_sum ^= piles[i];
    }
    for (int i = 0; i < n; i++) {
        int target = piles[i] ^ nim_sum;
        if (target < piles[i]) {
            return (Move){i, piles[i] - target};
        }
    }
    return (Move){NO_PILE, 0};
}

// Zwróconą tablicę zwalnia wywołujący.
int *compute_grundy_numbers(const int *allowed_counts, int k, int max_size) {
    int *grundy = allocate_array(max_size + 1, sizeof *grundy);
    // Przy k ruchach mex nie przekracza k.
    bool *reachable = allocate_array(k + 1, sizeof *reachable);
    for (int size = 0; size <= max_size; size++) {
        memset(reachable, 0, (k + 1) * sizeof *reachable);
        for (int j = 0; j < k; j++) {
            if (allowed_counts[j] <= size) {
                reachable[grundy[size - allowed_counts[j]]] = true;
            }
        }
        int mex = 0;
        while (reachable[mex]) {
            mex++;
        }
        grundy[size] = mex;
    }
    free(reachable);
    return grundy;
}

Move find_grundy_move(const int *piles, int n, const int *allowed_counts, int k,
                      const int *grundy) {
    // Gramy w Nim na liczbach Grundy'ego, a potem szukamy prawdziwego ruchu.
    int *values = allocate_array(n, sizeof *values);
    for (int i = 0; i < n; i++) {
        values[i] = grundy[piles[i]];
    }
    Move move = find_nim_move(values, n);
    if (move.pile_index != NO_PILE) {
        int size = piles[move.pile_index];
        int target = grundy[size] - move.count;
        // Z definicji mex każda mniejsza wartość jest osiągalna.
        for (int j = 0; j < k; j++) {
            int count = allowed_counts[j];
            if (count <= size && grundy[size - count] == target) {
                move.count = count;
                break;
            }
        }
    }
    free(values);
    return move;
}

typedef struct {
    int pile_count;
    int *piles;
} Position;

static int find_max_size(const Position *positions, int q) {
    int max_size = 0;
    for (int i = 0; i < q; i++) {
        for (int j = 0; j < positions[i].pile_count; j++) {
            int size = positions[i].piles[j];
            max_size = size > max_size ? size : max_size;
        }
    }
    return max_size;
}

static int read_number(void) {
    int number;
    if (scanf("%d", &number) != 1 || number < 0) {
        exit(EXIT_FAILURE);
    }
    return number;
}

static int *read_list(int length) {
    int *list = allocate_array(length, sizeof *list);
    for (int i = 0; i < length; i++) {
        list[i] = read_number();
    }
    return list;
}

int main(void) {
    int k = read_number();
    int *allowed_counts = read_list(k);
    int q = read_number();
    Position *positions = allocate_array(q, sizeof *positions);
    for (int i = 0; i < q; i++) {
        int n = read_number();
        positions[i] = (Position){n, read_list(n)};
    }
    // Jedna tablica służy wszystkim pozycjom. Nim jej nie potrzebuje.
    int max_size = k == 0 ? 0 : find_max_size(positions, q);
    int *grundy = compute_grundy_numbers(allowed_counts, k, max_size);
    for (int i = 0; i < q; i++) {
        int n = positions[i].pile_count;
        int *piles = positions[i].piles;
        Move move = k == 0
                        ? find_nim_move(piles, n)
                        : find_grundy_move(piles, n, allowed_counts, k, grundy);
        if (move.pile_index == NO_PILE) {
            puts("BRAK");
        } else {
            printf("%d %d\n", move.pile_index, move.count);
        }
        free(piles);
    }
    free(grundy);
    free(positions);
    free(allowed_counts);
    return EXIT_SUCCESS;
}
