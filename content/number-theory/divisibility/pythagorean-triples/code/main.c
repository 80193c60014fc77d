// Trójki pitagorejskie: generuje je ze wzorów Euklidesa.
// Wejście: n, największa dozwolona przeciwprostokątna.
// Wyjście: liczba trójek, a pod nią trójki a < b < c, po jednej w wierszu.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    int a, b, c;
} Triple;

typedef struct {
    Triple *items;
    size_t count;
    size_t capacity;
} TripleList;

static bool append_triple(TripleList *list, Triple triple) {
    if (list->count == list->capacity) {
        size_t capacity = 2 * list->capacity + 1;
        Triple *items = realloc(list->items, capacity * sizeof *items);
        if (items == NULL) {
            return false;
        }
        list->items = items;
        list->capacity = capacity;
    }
    list->items[list->count++] = triple;
    return true;
}

static int compute_gcd(int a, int b) {
    return b == 0 ? a : compute_gcd(b, a % b);
}

// Dopisuje trójki do listy. Zwraca false, gdy zabraknie pamięci.
bool pythagorean_triples(int n, TripleList *triples) {
    for (int u = 2; u * u < n; u++) {
        for (int v = 1; v < u; v++) {
            // Taka para dałaby wielokrotność innej trójki.
            if ((u + v) % 2 == 0 || compute_gcd(u, v) != 1) {
                continue;
            }
            int odd_leg = u * u - v * v;
            int even_leg = 2 * u * v;
            int a = odd_leg < even_leg ? odd_leg : even_leg;
            int b = odd_leg < even_leg ? even_leg : odd_leg;
            int c = u * u + v * v;
            // Dla c > n ta pętla nie wykona się ani razu.
            for (int k = 1; k <= n / c; k++) {
                if (!append_triple(triples, (Triple){k * a, k * b, k * c})) {
                    return false;
                }
            }
        }
    }
    return true;
}

int main(void) {
    int n;
    if (scanf("%d", &n) != 1) {
        return EXIT_FAILURE;
    }
    TripleList triples = {0};
    if (!pythagorean_triples(n, &triples)) {
        free(triples.items);
        return EXIT_FAILURE;
    }
    printf("%zu\n", triples.count);
    for (size_t i = 0; i < triples.count; i++) {
        Triple triple = triples.items[i];
        printf("%d %d %d\n", triple.a, triple.b, triple.c);
    }
    free(triples.items);
    return EXIT_SUCCESS;
}
