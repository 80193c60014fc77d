// Nawiasowanie iloczynu macierzy: wybiera najtańszą kolejność mnożeń.
// Wejście: liczba macierzy n (co najmniej 1), a potem n + 1 wymiarów.
// Wyjście: najmniejsza liczba mnożeń, a pod nią iloczyn z nawiasami.
#include <limits.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    long long cost;
    int split; // Ostatnia macierz lewego czynnika.
} Product;

// Zwraca tabelę, w której iloczyn macierzy i..j ma indeks i * n + j, albo
// NULL, gdy zabraknie pamięci. Tabelę zwalnia wywołujący.
Product *find_matrix_chain_order(const long long dimensions[], int n) {
    Product *table = calloc((size_t)n * n, sizeof *table);
    if (table == NULL) {
        return NULL;
    }
    // Przedział korzysta tylko z krótszych, więc te liczymy wcześniej.
    for (int length = 2; length <= n; length++) {
        for (int i = 0; i + length <= n; i++) {
            int j = i + length - 1;
            long long result_size = dimensions[i] * dimensions[j + 1];
            Product best = {LLONG_MAX, i};
            for (int k = i; k < j; k++) {
                long long cost = table[i * n + k].cost +
                                 table[(k + 1) * n + j].cost +
                                 result_size * dimensions[k + 1];
                if (cost < best.cost) {
                    best = (Product){cost, k};
                }
            }
            table[i * n + j] = best;
        }
    }
    return table;
}

static void print_product(const Product table[], int n, int i, int j) {
    if (i == j) {
        printf("A%d", i);
        return;
    }
    int k = table[i * n + j].split;
    putchar('(');
    print_product(table, n, i, k);
    putchar(' ');
    print_product(table, n, k + 1, j);
    putchar(')');
}

int main(void) {
    int n;
    if (scanf("%d", &n) != 1 || n < 1) {
        return EXIT_FAILURE;
    }
    long long *dimensions = malloc(((size_t)n + 1) * sizeof *dimensions);
    if (dimensions == NULL) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i <= n; i++) {
        if (scanf("%lld", &dimensions[i]) != 1) {
            free(dimensions);
            return EXIT_FAILURE;
        }
    }

    Product *table = find_matrix_chain_order(dimensions, n);
    free(dimensions);
    if (table == NULL) {
        return EXIT_FAILURE;
    }

    printf("%lld\n", table[n - 1].cost);
    print_product(table, n, 0, n - 1);
    putchar('\n');
    free(table);
    return EXIT_SUCCESS;
}
