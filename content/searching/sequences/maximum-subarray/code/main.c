// Algorytm Kadane'a: niepusty spójny podciąg o największej sumie.
// Wejście: n (co najmniej 1), a potem n liczb.
// Wyjście: największa suma, a pod nią indeksy końców fragmentu.
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    long long sum;
    int left;
    int right;
} Subarray;

// Tablica values nie może być pusta.
Subarray find_maximum_subarray(const int values[], int count) {
    Subarray best = {values[0], 0, 0};
    // Suma i początek najlepszego fragmentu o końcu w bieżącym elemencie.
    long long current_sum = values[0];
    int start = 0;
    for (int i = 1; i < count; i++) {
        // Przedłużać opłaca się tylko fragment o dodatniej sumie.
        if (current_sum > 0) {
            current_sum += values[i];
        } else {
            current_sum = values[i];
            start = i;
        }
        if (current_sum > best.sum) {
            best = (Subarray){current_sum, start, i};
        }
    }
    return best;
}

int main(void) {
    int count;
    if (scanf("%d", &count) != 1 || count < 1) {
        return EXIT_FAILURE;
    }
    int *values = malloc((size_t)count * sizeof *values);
    if (values == NULL) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < count; i++) {
        if (scanf("%d", &values[i]) != 1) {
            free(values);
            return EXIT_FAILURE;
        }
    }

    Subarray best = find_maximum_subarray(values, count);

    printf("%lld\n%d %d\n", best.sum, best.left, best.right);
    free(values);
    return EXIT_SUCCESS;
}
