// Minimum i maksimum: znajduje oba naraz, porównując liczby parami.
// Wejście: n >= 1, a potem n liczb.
// Wyjście: minimum i maksimum z pętli, a pod nimi z rekurencji.
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    int min;
    int max;
} MinMax;

static MinMax order_pair(int first, int second) {
    if (first < second) {
        return (MinMax){first, second};
    }
    return (MinMax){second, first};
}

// Dwa porównania; druga część może poprawić obie wartości naraz.
static MinMax merge_results(MinMax result, MinMax other) {
    if (other.min < result.min) {
        result.min = other.min;
    }
    if (other.max > result.max) {
        result.max = other.max;
    }
    return result;
}

MinMax find_min_max(const int values[], int count) {
    // Zaczynamy tak, żeby reszta tablicy dzieliła się na pełne pary.
    MinMax result = {values[0], values[0]};
    int start = 1;
    if (count % 2 == 0) {
        result = order_pair(values[0], values[1]);
        start = 2;
    }
    for (int i = start; i < count; i += 2) {
        result = merge_results(result, order_pair(values[i], values[i + 1]));
    }
    return result;
}

// Przeszukuje fragment od left do right włącznie.
MinMax find_min_max_recursive(const int values[], int left, int right) {
    if (left == right) {
        return (MinMax){values[left], values[left]};
    }
    // Tu powstaje oszczędność: para kosztuje jedno porównanie, nie dwa.
    if (left + 1 == right) {
        return order_pair(values[left], values[right]);
    }
    int middle = left + (right - left) / 2;
    MinMax left_half = find_min_max_recursive(values, left, middle);
    MinMax right_half = find_min_max_recursive(values, middle + 1, right);
    return merge_results(left_half, right_half);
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

    MinMax iterative = find_min_max(values, count);
    MinMax recursive = find_min_max_recursive(values, 0, count - 1);
    printf("%d %d\n", iterative.min, iterative.max);
    printf("%d %d\n", recursive.min, recursive.max);
    free(values);
    return EXIT_SUCCESS;
}
