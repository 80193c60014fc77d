// Generowanie permutacji: wypisuje je w porządku leksykograficznym.
// Wejście: n, a potem n liczb, które mogą się powtarzać.
// Wyjście: różne permutacje, po jednej w wierszu, a na końcu ich liczba.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

static void swap_values(int values[], int i, int j) {
    int saved = values[i];
    values[i] = values[j];
    values[j] = saved;
}

// Zamienia permutację na następną. Dla ostatniej zwraca fałsz.
bool advance_permutation(int values[], int n) {
    // Nierosnącej końcówki nie da się już zwiększyć.
    int i = n - 2;
    while (i >= 0 && values[i] >= values[i + 1]) {
        i--;
    }
    if (i < 0) {
        return false;
    }
    int j = n - 1;
    while (values[j] <= values[i]) {
        j--;
    }
    swap_values(values, i, j);
    // Końcówka nadal jest nierosnąca, więc odwrócenie ją sortuje.
    for (int left = i + 1, right = n - 1; left < right; left++, right--) {
        swap_values(values, left, right);
    }
    return true;
}

static int compare_values(const void *left, const void *right) {
    int a = *(const int *)left;
    int b = *(const int *)right;
    return (a > b) - (a < b);
}

int main(void) {
    int n;
    if (scanf("%d", &n) != 1 || n < 0) {
        return EXIT_FAILURE;
    }
    // Zapasowy element daje poprawny wskaźnik także dla n = 0.
    int *values = malloc(((size_t)n + 1) * sizeof *values);
    if (values == NULL) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < n; i++) {
        if (scanf("%d", &values[i]) != 1) {
            free(values);
            return EXIT_FAILURE;
        }
    }

    qsort(values, (size_t)n, sizeof *values, compare_values);
    long long permutation_count = 0;
    do {
        for (int i = 0; i < n; i++) {
            printf("%s%d", i > 0 ? " " : "", values[i]);
        }
        putchar('\n');
        permutation_count++;
    } while (advance_permutation(values, n));
    printf("%lld\n", permutation_count);
    free(values);
    return EXIT_SUCCESS;
}
