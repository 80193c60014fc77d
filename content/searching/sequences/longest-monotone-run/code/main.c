// Najdłuższy spójny podciąg niemalejący (przy remisie pierwszy).
// Wejście: n, a potem n liczb.
// Wyjście: długość podciągu, a pod nią jego elementy.
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    int start;
    int length;
} Run;

Run find_longest_run(const int values[], int count) {
    Run best = {0, 0};
    int start = 0;
    for (int i = 0; i < count; i++) {
        // Element mniejszy od poprzednika otwiera nową serię.
        if (i > 0 && values[i] < values[i - 1]) {
            start = i;
        }
        // Mierzymy w każdym kroku, bo ostatniej serii nie kończy spadek.
        int length = i - start + 1;
        if (length > best.length) {
            best = (Run){start, length};
        }
    }
    return best;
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

    Run run = find_longest_run(values, count);

    printf("%d\n", run.length);
    for (int i = 0; i < run.length; i++) {
        printf("%s%d", i > 0 ? " " : "", values[run.start + i]);
    }
    putchar('\n');
    free(values);
    return EXIT_SUCCESS;
}
