// Pokrycie zbioru: zachłanny algorytm aproksymacyjny.
// Wejście: n i m, a potem m zbiorów: rozmiar i elementy od 0 do n - 1.
// Wyjście: liczba wybranych zbiorów, a pod nią ich numery, albo BRAK.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

enum { NO_COVER = -1 };

typedef struct {
    int size;
    int *elements;
} Set;

static void *allocate_array(int count, size_t item_size) {
    void *array = calloc(count, item_size);
    if (array == NULL && count > 0) {
        exit(EXIT_FAILURE);
    }
    return array;
}

static int count_uncovered(Set set, const bool covered[]) {
    int count = 0;
    for (int i = 0; i < set.size; i++) {
        if (!covered[set.elements[i]]) {
            count++;
        }
    }
    return count;
}

// Zapisuje numery zbiorów w chosen. Zwraca ich liczbę albo NO_COVER.
int greedy_set_cover(int n, const Set sets[], int m, int chosen[]) {
    bool *covered = allocate_array(n, sizeof *covered);
    int covered_count = 0;
    int chosen_count = 0;
    while (covered_count < n) {
        int best_index = -1;
        int best_gain = 0;
        // Poprzedni wybór zmienił zyski, więc liczymy je od nowa.
        for (int i = 0; i < m; i++) {
            int gain = count_uncovered(sets[i], covered);
            if (gain > best_gain) {
                best_index = i;
                best_gain = gain;
            }
        }
        if (best_gain == 0) {
            // Pozostałych elementów nie zawiera żaden zbiór.
            break;
        }
        chosen[chosen_count++] = best_index;
        for (int i = 0; i < sets[best_index].size; i++) {
            covered[sets[best_index].elements[i]] = true;
        }
        covered_count += best_gain;
    }
    free(covered);
    return covered_count == n ? chosen_count : NO_COVER;
}

static int read_number(void) {
    int number;
    if (scanf("%d", &number) != 1 || number < 0) {
        exit(EXIT_FAILURE);
    }
    return number;
}

int main(void) {
    int n = read_number();
    int m = read_number();
    Set *sets = allocate_array(m, sizeof *sets);
    for (int i = 0; i < m; i++) {
        sets[i].size = read_number();
        sets[i].elements = allocate_array(sets[i].size, sizeof(int));
        for (int j = 0; j < sets[i].size; j++) {
            sets[i].elements[j] = read_number();
        }
    }

    int *chosen = allocate_array(m, sizeof *chosen);
    int chosen_count = greedy_set_cover(n, sets, m, chosen);

    if (chosen_count == NO_COVER) {
        puts("BRAK");
    } else {
        printf("%d\n", chosen_count);
        for (int i = 0; i < chosen_count; i++) {
            printf("%s%d", i > 0 ? " " : "", chosen[i]);
        }
        putchar('\n');
    }
    for (int i = 0; i < m; i++) {
        free(sets[i].elements);
    }
    free(sets);
    free(chosen);
    return EXIT_SUCCESS;
}
