// Sortowanie kubełkowe: n kubełków, każdy sortowany przez wstawianie.
// Wejście: n, a potem n liczb całkowitych.
// Wyjście: posortowane liczby w jednym wierszu.
#include <stdbool.h>
#include <stdint.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct Node {
    int value;
    struct Node *next;
} Node;

// Kubełek to uporządkowana lista; węzeł staje przed pierwszym nie mniejszym.
static void insert_sorted(Node **link, Node *node) {
    while (*link != NULL && (*link)->value < node->value) {
        link = &(*link)->next;
    }
    node->next = *link;
    *link = node;
}

// Zwraca false, gdy zabraknie pamięci na kubełki.
bool bucket_sort(int values[], int count) {
    if (count <= 0) {
        return true;
    }
    Node **buckets = calloc((size_t)count, sizeof *buckets);
    Node *nodes = malloc((size_t)count * sizeof *nodes);
    if (buckets == NULL || nodes == NULL) {
        free(buckets);
        free(nodes);
        return false;
    }
    // Iloczyn we wzorze na numer kubełka wymaga 64 bitów.
    int64_t minimum = values[0];
    int64_t maximum = values[0];
    for (int i = 1; i < count; i++) {
        if (values[i] < minimum) {
            minimum = values[i];
        } else if (values[i] > maximum) {
            maximum = values[i];
        }
    }
    // Dzięki dodanej jedynce numer kubełka jest zawsze mniejszy od n.
    int64_t range_size = maximum - minimum + 1;

    // Idziemy od końca, żeby równe klucze zachowały kolejność.
    for (int i = count - 1; i >= 0; i--) {
        int64_t index = (values[i] - minimum) * count / range_size;
        nodes[i].value = values[i];
        insert_sorted(&buckets[index], &nodes[i]);
    }

    int position = 0;
    for (int index = 0; index < count; index++) {
        for (Node *node = buckets[index]; node != NULL; node = node->next) {
            values[position++] = node->value;
        }
    }
    free(buckets);
    free(nodes);
    return true;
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

    if (!bucket_sort(values, count)) {
        free(values);
        return EXIT_FAILURE;
    }

    for (int i = 0; i < count; i++) {
        printf("%s%d", i > 0 ? " " : "", values[i]);
    }
    putchar('\n');
    free(values);
    return EXIT_SUCCESS;
}
