// Spotkanie w połowie drogi: największa suma podzbioru w granicach limitu.
// Wejście: n i nieujemny limit, a potem n liczb całkowitych.
// Wyjście: największa suma, a pod nią indeksy jej składników.
#include <stdio.h>
#include <stdlib.h>

#define MAX_COUNT 40

// Kolejne bity maski mówią, które elementy należą do podzbioru.
typedef struct {
    long long sum;
    unsigned long long mask;
} Subset;

static int compare_sums(const void *first, const void *second) {
    const Subset *a = first;
    const Subset *b = second;
    return (a->sum > b->sum) - (a->sum < b->sum);
}

// Zwraca nową tablicę podzbiorów zakresu [start, end) w kolejności sum.
static Subset *list_subsets(const long long values[], int start, int end) {
    Subset *subsets = calloc((size_t)1 << (end - start), sizeof *subsets);
    if (subsets == NULL) {
        exit(EXIT_FAILURE);
    }
    size_t count = 1;
    for (int i = start; i < end; i++) {
        for (size_t k = 0; k < count; k++) {
            subsets[count + k].sum = subsets[k].sum + values[i];
            subsets[count + k].mask = subsets[k].mask | (1ULL << i);
        }
        count *= 2;
    }
    qsort(subsets, count, sizeof *subsets, compare_sums);
    return subsets;
}

Subset meet_in_the_middle(const long long values[], int n, long long limit) {
    int middle = n / 2;
    Subset *left = list_subsets(values, 0, middle);
    Subset *right = list_subsets(values, middle, n);
    int left_count = 1 << middle;
    int right_count = 1 << (n - middle);

    Subset best = {0, 0};
    int i = 0;
    int j = right_count - 1;
    // Para lepsza od rekordu ma lewy indeks >= i, a prawy <= j.
    while (i < left_count && j >= 0) {
        long long total = left[i].sum + right[j].sum;
        if (total > limit) {
            j--;
        } else {
            if (total > best.sum) {
                best = (Subset){total, left[i].mask | right[j].mask};
            }
            i++;
        }
    }
    free(left);
    free(right);
    return best;
}

int main(void) {
    int n;
    long long limit;
    if (scanf("%d %lld", &n, &limit) != 2 || n < 0 || n > MAX_COUNT) {
        return EXIT_FAILURE;
    }
    long long values[MAX_COUNT] = {0};
    for (int i = 0; i < n; i++) {
        if (scanf("%lld", &values[i]) != 1) {
            return EXIT_FAILURE;
        }
    }

    Subset best = meet_in_the_middle(values, n, limit);

    printf("%lld\n", best.sum);
    const char *separator = "";
    for (int i = 0; i < n; i++) {
        if ((best.mask >> i) & 1) {
            printf("%s%d", separator, i);
            separator = " ";
        }
    }
    putchar('\n');
    return EXIT_SUCCESS;
}
