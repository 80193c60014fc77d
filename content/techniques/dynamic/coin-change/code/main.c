// Wydawanie reszty metodą dynamiczną: najmniej monet o danej sumie.
// Wejście: n i kwota, a potem n dodatnich nominałów.
// Wyjście: liczba monet, a pod nią ich nominały, albo samo -1.
#include <stdio.h>
#include <stdlib.h>

// Zwraca wyzerowaną tablicę. Kończy program, gdy zabraknie pamięci.
static int *allocate_integers(int count) {
    int *array = calloc((size_t)count, sizeof *array);
    if (array == NULL && count > 0) {
        exit(EXIT_FAILURE);
    }
    return array;
}

// Wpisuje monety do tablicy change, która musi mieć amount pól.
// Zwraca ich liczbę albo -1, gdy kwoty nie da się wydać.
int make_change(const int coins[], int count, int amount, int change[]) {
    // Tylu monet nie ma żaden zestaw, więc ta liczba zastępuje nieskończoność.
    const int unreachable = amount + 1;
    int *fewest = allocate_integers(amount + 1);
    int *last_coin = allocate_integers(amount + 1);
    for (int x = 1; x <= amount; x++) {
        fewest[x] = unreachable;
        for (int i = 0; i < count; i++) {
            if (coins[i] <= x && fewest[x - coins[i]] + 1 < fewest[x]) {
                fewest[x] = fewest[x - coins[i]] + 1;
                last_coin[x] = coins[i];
            }
        }
    }

    int length = fewest[amount] == unreachable ? -1 : fewest[amount];
    int remaining = amount;
    // Zapisany nominał prowadzi do kwoty, która wymaga o monetę mniej.
    for (int i = 0; i < length; i++) {
        change[i] = last_coin[remaining];
        remaining -= change[i];
    }
    free(last_coin);
    free(fewest);
    return length;
}

int main(void) {
    int count, amount;
    if (scanf("%d %d", &count, &amount) != 2 || count < 0 || amount < 0) {
        return EXIT_FAILURE;
    }
    int *coins = allocate_integers(count);
    for (int i = 0; i < count; i++) {
        if (scanf("%d", &coins[i]) != 1) {
            free(coins);
            return EXIT_FAILURE;
        }
    }
    int *change = allocate_integers(amount);

    int length = make_change(coins, count, amount, change);

    printf("%d\n", length);
    for (int i = 0; i < length; i++) {
        printf("%d%c", change[i], i + 1 < length ? ' ' : '\n');
    }
    free(change);
    free(coins);
    return EXIT_SUCCESS;
}
