// Podziały liczby: zlicza i wypisuje rozkłady n na dodatnie składniki.
// Wejście: liczba n od 0 do 405.
// Wyjście: p(n), a dla n od 1 do 20 także podziały, po jednym w wierszu.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

#define MAX_N 405
#define MAX_LISTED_N 20

typedef struct {
    int parts[MAX_N];
    int length;
} Partition;

long long count_partitions(int n) {
    long long ways[MAX_N + 1] = {1};
    for (int part = 1; part <= n; part++) {
        // Sumy rosną, więc składnik part może wystąpić wiele razy.
        for (int total = part; total <= n; total++) {
            ways[total] += ways[total - part];
        }
    }
    return ways[n];
}

// Zamienia podział w następny. Dla samych jedynek zwraca fałsz.
bool advance_partition(Partition *partition) {
    int index = partition->length - 1;
    while (index >= 0 && partition->parts[index] == 1) {
        index--;
    }
    if (index < 0) {
        return false;
    }
    // Znaleziony składnik i jedynki za nim rozkładamy od nowa.
    int one_count = partition->length - 1 - index;
    int remaining = partition->parts[index] + one_count;
    int max_part = partition->parts[index] - 1;
    partition->length = index;
    while (remaining > 0) {
        int part = remaining < max_part ? remaining : max_part;
        partition->parts[partition->length++] = part;
        remaining -= part;
    }
    return true;
}

static void print_partition(const Partition *partition) {
    for (int i = 0; i < partition->length; i++) {
        printf("%s%d", i > 0 ? " " : "", partition->parts[i]);
    }
    putchar('\n');
}

int main(void) {
    int n;
    if (scanf("%d", &n) != 1 || n < 0 || n > MAX_N) {
        return EXIT_FAILURE;
    }
    printf("%lld\n", count_partitions(n));
    if (n >= 1 && n <= MAX_LISTED_N) {
        Partition partition = {.parts = {n}, .length = 1};
        do {
            print_partition(&partition);
        } while (advance_partition(&partition));
    }
    return EXIT_SUCCESS;
}
