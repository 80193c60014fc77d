// Flaga holenderska: dzieli liczby na mniejsze od x, równe x i większe.
// Wejście: n i x, a potem n liczb.
// Wyjście: granice [l, r) liczb równych x, a pod nimi tablica po podziale.
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    int left;
    int right;
} Bounds;

static void swap_values(int *first, int *second) {
    int saved = *first;
    *first = *second;
    *second = saved;
}

Bounds partition_dutch_flag(int values[], int count, int pivot) {
    // Mniejsze są przed left, równe w [left, i), a większe od right.
    int left = 0;
    int i = 0;
    int right = count;
    while (i < right) {
        if (values[i] < pivot) {
            swap_values(&values[i], &values[left]);
            left++;
            i++;
        } else if (values[i] > pivot) {
            // Z prawej przychodzi element niezbadany, więc i nie rośnie.
            right--;
            swap_values(&values[i], &values[right]);
        } else {
            i++;
        }
    }
    return (Bounds){left, right};
}

int main(void) {
    int count;
    int pivot;
    if (scanf("%d %d", &count, &pivot) != 2 || count < 0) {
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

    Bounds bounds = partition_dutch_flag(values, count, pivot);

    printf("%d %d\n", bounds.left, bounds.right);
    for (int i = 0; i < count; i++) {
        printf("%s%d", i > 0 ? " " : "", values[i]);
    }
    putchar('\n');
    free(values);
    return EXIT_SUCCESS;
}
