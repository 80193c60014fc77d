// Najdłuższy podciąg ściśle rosnący w czasie O(n log n).
// Wejście: n, a potem n liczb.
// Wyjście: długość podciągu, a pod nią jego elementy.
#include <stdio.h>
#include <stdlib.h>

#define NONE (-1)

// Kończy program, gdy zabraknie pamięci.
static int *allocate_integers(int count) {
    int *array = calloc((size_t)count, sizeof *array);
    if (array == NULL && count > 0) {
        exit(EXIT_FAILURE);
    }
    return array;
}

// Zwraca liczbę elementów posortowanej tablicy mniejszych od value.
static int find_lower_bound(const int sorted[], int length, int value) {
    int left = 0;
    int right = length;
    while (left < right) {
        int middle = left + (right - left) / 2;
        if (sorted[middle] < value) {
            left = middle + 1;
        } else {
            right = middle;
        }
    }
    return left;
}

// Wpisuje podciąg do tablicy subsequence o count polach i zwraca jego długość.
int find_longest_increasing(const int values[], int count, int subsequence[]) {
    // tails[k] to najmniejsza końcówka podciągu rosnącego długości k + 1.
    int *tails = allocate_integers(count);
    int *tail_indexes = allocate_integers(count);
    int *previous = allocate_integers(count);
    int length = 0;
    for (int i = 0; i < count; i++) {
        int k = find_lower_bound(tails, length, values[i]);
        previous[i] = k > 0 ? tail_indexes[k - 1] : NONE;
        tails[k] = values[i];
        tail_indexes[k] = i;
        if (k == length) {
            length++;
        }
    }

    // Same końcówki nie muszą tworzyć podciągu, więc idziemy po poprzednikach.
    int index = length > 0 ? tail_indexes[length - 1] : NONE;
    for (int k = length - 1; k >= 0; k--) {
        subsequence[k] = values[index];
        index = previous[index];
    }
    free(previous);
    free(tail_indexes);
    free(tails);
    return length;
}

int main(void) {
    int count;
    if (scanf("%d", &count) != 1 || count < 0) {
        return EXIT_FAILURE;
    }
    int *values = allocate_integers(count);
    for (int i = 0; i < count; i++) {
        if (scanf("%d", &values[i]) != 1) {
            free(values);
            return EXIT_FAILURE;
        }
    }
    int *subsequence = allocate_integers(count);

    int length = find_longest_increasing(values, count, subsequence);

    printf("%d\n", length);
    for (int k = 0; k < length; k++) {
        printf("%s%d", k > 0 ? " " : "", subsequence[k]);
    }
    putchar('\n');
    free(subsequence);
    free(values);
    return EXIT_SUCCESS;
}
