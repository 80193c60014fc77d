// Liczby Catalana: zliczają poprawne nawiasowania z n par nawiasów.
// Wejście: liczba n od 0 do 35.
// Wyjście: liczby od C(0) do C(n) w jednym wierszu.
#include <stdio.h>
#include <stdlib.h>

// C(36) nie mieści się już w typie `long long`.
#define MAX_N 35

// Wypełnia pola od 0 do n tablicy catalan.
void catalan_numbers(int n, long long catalan[]) {
    catalan[0] = 1;
    for (int pairs = 1; pairs <= n; pairs++) {
        catalan[pairs] = 0;
        // W napisie (A)B część A ma inner par, a część B pozostałe.
        for (int inner = 0; inner < pairs; inner++) {
            catalan[pairs] += catalan[inner] * catalan[pairs - 1 - inner];
        }
    }
}

int main(void) {
    int n;
    if (scanf("%d", &n) != 1 || n < 0 || n > MAX_N) {
        return EXIT_FAILURE;
    }
    long long catalan[MAX_N + 1];
    catalan_numbers(n, catalan);
    for (int i = 0; i <= n; i++) {
        printf("%lld%c", catalan[i], i < n ? ' ' : '\n');
    }
    return EXIT_SUCCESS;
}
