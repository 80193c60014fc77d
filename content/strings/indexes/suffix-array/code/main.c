// Tablica sufiksowa (podwajanie) i tablica LCP (algorytm Kasaiego).
// Wejście: jeden wiersz małych liter od a do z.
// Wyjście: tablica sufiksowa, a w drugim wierszu tablica LCP.
#include <ctype.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

enum { ALPHABET_SIZE = 26 };

// Zwraca tablicę zer. Dodatkowa komórka pozwala obsłużyć długość 0.
static int *create_array(int length) {
    int *array = calloc((size_t)length + 1, sizeof *array);
    if (array == NULL) {
        exit(EXIT_FAILURE);
    }
    return array;
}

// Stabilne sortowanie przez zliczanie. Wynik trafia do sorted.
static void sort_by_rank(const int *order, const int *rank, int n,
                         int *sorted) {
    int max_rank = n > ALPHABET_SIZE ? n : ALPHABET_SIZE;
    int *counts = create_array(max_rank + 1);
    for (int i = 0; i < n; i++) {
        counts[rank[i]]++;
    }
    for (int r = 1; r <= max_rank; r++) {
        counts[r] += counts[r - 1];
    }
    for (int j = n - 1; j >= 0; j--) {
        sorted[--counts[rank[order[j]]]] = order[j];
    }
    free(counts);
}

static bool has_same_key(const int *rank, int n, int k, int a, int b) {
    int second_a = a + k < n ? rank[a + k] : 0;
    int second_b = b + k < n ? rank[b + k] : 0;
    return rank[a] == rank[b] && second_a == second_b;
}

// Z rang fragmentów długości k tworzy rangi fragmentów długości 2k.
static int *combine_ranks(const int *sa, const int *rank, int n, int k) {
    int *combined = create_array(n);
    int key_count = 0;
    for (int j = 0; j < n; j++) {
        if (j == 0 || !has_same_key(rank, n, k, sa[j - 1], sa[j])) {
            key_count++;
        }
        combined[sa[j]] = key_count;
    }
    return combined;
}

int *build_suffix_array(const char *text, int n) {
    int *sa = create_array(n);
    int *rank = create_array(n);
    int *order = create_array(n);
    for (int i = 0; i < n; i++) {
        rank[i] = text[i] - 'a' + 1;
        order[i] = i;
    }
    sort_by_rank(order, rank, n, sa);
    for (int k = 1; k < n; k *= 2) {
        // Kolejność według drugich połówek; puste połówki idą pierwsze.
        int size = 0;
        for (int i = n - k; i < n; i++) {
            order[size++] = i;
        }
        for (int j = 0; j < n; j++) {
            if (sa[j] >= k) {
                order[size++] = sa[j] - k;
            }
        }
        sort_by_rank(order, rank, n, sa);
        int *combined = combine_ranks(sa, rank, n, k);
        free(rank);
        rank = combined;
        if (rank[sa[n - 1]] == n) {
            break;
        }
    }
    free(order);
    free(rank);
    return sa;
}

int *build_lcp_array(const char *text, const int *sa, int n) {
    int *row = create_array(n);
    for (int j = 0; j < n; j++) {
        row[sa[j]] = j;
    }
    int *lcp = create_array(n);
    int h = 0;
    for (int i = 0; i < n; i++) {
        if (row[i] == 0) {
            continue;
        }
        int previous = sa[row[i] - 1];
        // Pętlę zatrzyma najpóźniej znak '\0' za krótszym sufiksem.
        while (text[i + h] == text[previous + h]) {
            h++;
        }
        lcp[row[i]] = h;
        // Następny sufiks traci najwyżej jedną wspólną literę.
        if (h > 0) {
            h--;
        }
    }
    free(row);
    return lcp;
}

// Czyta dowolnie długi ciąg małych liter. Pamięć zwalnia wywołujący.
static char *read_text(void) {
    char *text = NULL;
    size_t capacity = 0;
    for (size_t length = 0;; length++) {
        if (length == capacity) {
            capacity = 2 * capacity + 1024;
            text = realloc(text, capacity);
            if (text == NULL) {
                exit(EXIT_FAILURE);
            }
        }
        int letter = getchar();
        if (!islower(letter)) {
            text[length] = '\0';
            return text;
        }
        text[length] = (char)letter;
    }
}

static void print_array(const int *values, int n) {
    for (int i = 0; i < n; i++) {
        printf("%s%d", i > 0 ? " " : "", values[i]);
    }
    putchar('\n');
}

int main(void) {
    char *text = read_text();
    int n = (int)strlen(text);
    int *sa = build_suffix_array(text, n);
    int *lcp = build_lcp_array(text, sa, n);
    print_array(sa, n);
    print_array(lcp, n);
    free(lcp);
    free(sa);
    free(text);
    return EXIT_SUCCESS;
}
