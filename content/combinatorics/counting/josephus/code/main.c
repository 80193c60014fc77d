// Problem Józefa Flawiusza: rozstrzyga wyliczankę do k w kręgu n osób.
// Wejście: dodatnie liczby n i k.
// Wyjście: numer zwycięzcy, a pod nim kolejność opuszczania kręgu.
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

int find_josephus_survivor(int n, int k) {
    int index = 0;
    // Mniejszy krąg zaczyna się k miejsc za początkiem większego.
    for (int size = 2; size <= n; size++) {
        index = (index + k) % size;
    }
    return index + 1;
}

// Zwraca tablicę n numerów, którą trzeba zwolnić, albo NULL przy braku pamięci.
int *find_josephus_order(int n, int k) {
    int *circle = malloc((size_t)n * sizeof *circle);
    int *order = malloc((size_t)n * sizeof *order);
    if (circle == NULL || order == NULL) {
        free(circle);
        free(order);
        return NULL;
    }
    for (int i = 0; i < n; i++) {
        circle[i] = i + 1;
    }
    int index = 0;
    for (int size = n; size > 0; size--) {
        // Osoba zaczynająca też się liczy, stąd przesunięcie o k - 1.
        index = (index + k - 1) % size;
        order[n - size] = circle[index];
        size_t tail_bytes = (size_t)(size - index - 1) * sizeof *circle;
        memmove(circle + index, circle + index + 1, tail_bytes);
    }
    free(circle);
    return order;
}

int main(void) {
    int n, k;
    if (scanf("%d %d", &n, &k) != 2 || n < 1 || k < 1) {
        return EXIT_FAILURE;
    }
    printf("%d\n", find_josephus_survivor(n, k));

    int *order = find_josephus_order(n, k);
    if (order == NULL) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < n; i++) {
        printf("%s%d", i > 0 ? " " : "", order[i]);
    }
    putchar('\n');
    free(order);
    return EXIT_SUCCESS;
}
