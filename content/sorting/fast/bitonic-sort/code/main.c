// Sortowanie bitoniczne: porządkuje liczby całkowite niemalejąco.
// Wejście: n (niekoniecznie potęga dwójki), a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
#include <stdio.h>
#include <stdlib.h>

// Pary są rozłączne, więc można by je porównywać równolegle.
static void apply_layer(int values[], int count, int mask) {
    for (int i = 0; i < count; i++) {
        int j = i ^ mask;
        // Za końcem tablicy stoją umowne nieskończoności: pomijamy je.
        if (i < j && j < count && values[i] > values[j]) {
            int larger = values[i];
            values[i] = values[j];
            values[j] = larger;
        }
    }
}

void bitonic_sort(int values[], int count) {
    // Na początku fazy obie połowy każdego bloku są posortowane.
    for (int block_size = 2; block_size / 2 < count; block_size *= 2) {
        // Maska z samych jedynek łączy elementy bloku lustrzanie.
        apply_layer(values, count, block_size - 1);
        for (int distance = block_size / 4; distance > 0; distance /= 2) {
            apply_layer(values, count, distance);
        }
    }
}

int main(void) {
    int count;
    if (scanf("%d", &count) != 1 || count < 0) {
        return EXIT_FAILURE;
    }
    int *values = malloc((size_t)count * sizeof *values);
    if (values == NULL && count > 0) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < count; i++) {
        if (scanf("%d", &values[i]) != 1) {
            free(values);
            return EXIT_FAILURE;
        }
    }

    bitonic_sort(values, count);

    for (int i = 0; i < count; i++) {
        printf("%s%d", i > 0 ? " " : "", values[i]);
    }
    putchar('\n');
    free(values);
    return EXIT_SUCCESS;
}
