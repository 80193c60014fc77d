// Problem Collatza: wyznacza ciąg liczby n i najdłuższy z ciągów liczb 1..n.
// Wejście: dodatnia liczba całkowita n.
// Wyjście: ciąg; liczba jego kroków; początek i liczba kroków najdłuższego.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    int start;
    int step_count;
} LongestSequence;

// Wyrazy przekraczają 2^31 już w ciągu liczby 113383.
long long compute_next_term(long long term) {
    return term % 2 == 0 ? term / 2 : 3 * term + 1;
}

int count_steps(long long start) {
    int step_count = 0;
    for (long long term = start; term != 1; term = compute_next_term(term)) {
        step_count++;
    }
    return step_count;
}

// Zwraca tablicę, którą trzeba zwolnić, albo NULL, gdy zabraknie pamięci.
long long *collatz_sequence(long long start, int *length) {
    *length = count_steps(start) + 1;
    long long *terms = malloc((size_t)*length * sizeof *terms);
    if (terms == NULL) {
        return NULL;
    }
    terms[0] = start;
    for (int i = 1; i < *length; i++) {
        terms[i] = compute_next_term(terms[i - 1]);
    }
    return terms;
}

// Zwraca false, gdy zabraknie pamięci.
bool find_longest_sequence(int n, LongestSequence *longest) {
    int *step_counts = calloc((size_t)n + 1, sizeof *step_counts);
    if (step_counts == NULL) {
        return false;
    }
    int best_start = 1;
    for (int start = 2; start <= n; start++) {
        long long term = start;
        int step_count = 0;
        while (term >= start) {
            term = compute_next_term(term);
            step_count++;
        }
        // Wyniki liczb mniejszych od start są już w tablicy.
        step_counts[start] = step_count + step_counts[term];
        if (step_counts[start] > step_counts[best_start]) {
            best_start = start;
        }
    }
    *longest = (LongestSequence){best_start, step_counts[best_start]};
    free(step_counts);
    return true;
}

int main(void) {
    int n;
    if (scanf("%d", &n) != 1 || n < 1) {
        return EXIT_FAILURE;
    }
    int length;
    long long *terms = collatz_sequence(n, &length);
    LongestSequence longest;
    if (terms == NULL || !find_longest_sequence(n, &longest)) {
        free(terms);
        return EXIT_FAILURE;
    }
    for (int i = 0; i < length; i++) {
        printf("%s%lld", i > 0 ? " " : "", terms[i]);
    }
    printf("\n%d\n", length - 1);
    printf("%d %d\n", longest.start, longest.step_count);
    free(terms);
    return EXIT_SUCCESS;
}
