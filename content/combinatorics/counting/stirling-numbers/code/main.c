// Liczby Stirlinga i Bella: zliczają podziały zbioru na bloki i na cykle.
// Wejście: liczba n od 0 do 20.
// Wyjście: wiersz liczb S(n, k), liczba B(n) i wiersz liczb c(n, k).
#include <stdio.h>
#include <stdlib.h>

#define MAX_N 20

// Wpisuje S(n, k) do row[k] dla k od 0 do n.
void stirling_second_kind(int n, long long row[]) {
    row[0] = 1;
    for (int i = 1; i <= n; i++) {
        row[i] = 0;
        // Element i tworzy nowy blok albo dołącza do jednego z k bloków.
        for (int k = i; k > 0; k--) {
            row[k] = row[k - 1] + k * row[k];
        }
        row[0] = 0;
    }
}

// Wpisuje c(n, k) do row[k] dla k od 0 do n.
void stirling_first_kind(int n, long long row[]) {
    row[0] = 1;
    for (int i = 1; i <= n; i++) {
        row[i] = 0;
        // Element i tworzy nowy cykl albo staje za jednym z i - 1 innych.
        for (int k = i; k > 0; k--) {
            row[k] = row[k - 1] + (i - 1) * row[k];
        }
        row[0] = 0;
    }
}

// Wymaga, aby n nie przekraczało MAX_N.
long long bell_number(int n) {
    long long row[MAX_N + 1];
    stirling_second_kind(n, row);
    long long sum = 0;
    for (int k = 0; k <= n; k++) {
        sum += row[k];
    }
    return sum;
}

static void print_row(int n, const long long row[]) {
    for (int k = 0; k <= n; k++) {
        printf("%lld%c", row[k], k < n ? ' ' : '\n');
    }
}

int main(void) {
    int n;
    if (scanf("%d", &n) != 1 || n < 0 || n > MAX_N) {
        return EXIT_FAILURE;
    }
    long long row[MAX_N + 1];
    stirling_second_kind(n, row);
    print_row(n, row);
    printf("%lld\n", bell_number(n));
    stirling_first_kind(n, row);
    print_row(n, row);
    return EXIT_SUCCESS;
}
