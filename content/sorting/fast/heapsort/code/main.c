// Sortowanie przez kopcowanie: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
#include <stdio.h>
#include <stdlib.h>

static void swap_values(int *first, int *second) {
    int saved = *first;
    *first = *second;
    *second = saved;
}

// Przesiewa w dół w kopcu złożonym z pierwszych size elementów.
static void sift_down(int values[], int parent, int size) {
    while (2 * parent + 1 < size) {
        int child = 2 * parent + 1;
        // Tylko większe dziecko może zostać rodzicem drugiego.
        if (child + 1 < size && values[child + 1] > values[child]) {
            child++;
        }
        if (values[parent] >= values[child]) {
            break;
        }
        swap_values(&values[parent], &values[child]);
        parent = child;
    }
}

void heap_sort(int values[], int count) {
    // Idziemy od dołu, więc poddrzewa dzieci są już kopcami.
    for (int parent = count / 2 - 1; parent >= 0; parent--) {
        sift_down(values, parent, count);
    }
    // Maksimum trafia tuż za kopiec, na swoje ostateczne miejsce.
    for (int size = count - 1; size > 0; size--) {
        swap_values(&values[0], &values[size]);
        sift_down(values, 0, size);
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

    heap_sort(values, count);

    for (int i = 0; i < count; i++) {
        printf("%s%d", i > 0 ? " " : "", values[i]);
    }
    putchar('\n');
    free(values);
    return EXIT_SUCCESS;
}
