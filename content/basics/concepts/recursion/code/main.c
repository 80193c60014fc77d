// Rekurencja: sumuje tablicę, skracając ją o element lub dzieląc na połowy.
// Wejście: n, a potem n liczb całkowitych.
// Wyjście: suma z pierwszej metody, a pod nią suma z drugiej.
#include <stdio.h>
#include <stdlib.h>

// Sumuje count pierwszych elementów. Zajmuje count + 1 ramek stosu.
long long sum_prefix(const int values[], int count) {
    if (count == 0) {
        return 0;
    }
    return sum_prefix(values, count - 1) + values[count - 1];
}

// Sumuje fragment [left, right). Głębokość rekurencji jest logarytmiczna.
long long sum_range(const int values[], int left, int right) {
    if (left == right) {
        return 0;
    }
    // Jednego elementu nie da się podzielić na dwa krótsze fragmenty.
    if (right - left == 1) {
        return values[left];
    }
    int middle = left + (right - left) / 2;
    return sum_range(values, left, middle) + sum_range(values, middle, right);
}

int main(void) {
    int count;
    if (scanf("%d", &count) != 1 || count < 0) {
        return EXIT_FAILURE;
    }
    int *values = calloc((size_t)count, sizeof *values);
    if (values == NULL && count > 0) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < count; i++) {
        if (scanf("%d", &values[i]) != 1) {
            free(values);
            return EXIT_FAILURE;
        }
    }

    printf("%lld\n", sum_prefix(values, count));
    printf("%lld\n", sum_range(values, 0, count));
    free(values);
    return EXIT_SUCCESS;
}
