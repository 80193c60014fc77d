// Generowanie kombinacji: wybiera k liczb spośród 1, ..., n na każdy sposób.
// Wejście: nieujemne liczby n i k.
// Wyjście: kombinacje w porządku leksykograficznym, a na końcu ich liczba.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

// Zapisuje pierwszą kombinację. Zwraca fałsz, gdy nie ma żadnej.
bool initialize_combination(int combination[], int n, int k) {
    for (int i = 0; i < k; i++) {
        combination[i] = i + 1;
    }
    return k <= n;
}

// Zamienia kombinację na następną. Dla ostatniej zwraca fałsz.
bool advance_combination(int combination[], int n, int k) {
    // Element musi zostawić miejsce dla k - 1 - i większych od siebie.
    int i = k - 1;
    while (i >= 0 && combination[i] == n - k + 1 + i) {
        i--;
    }
    if (i < 0) {
        return false;
    }
    combination[i]++;
    for (int j = i + 1; j < k; j++) {
        combination[j] = combination[j - 1] + 1;
    }
    return true;
}

int main(void) {
    int n, k;
    if (scanf("%d %d", &n, &k) != 2 || k < 0) {
        return EXIT_FAILURE;
    }
    int *combination = malloc((size_t)k * sizeof *combination);
    if (combination == NULL && k > 0) {
        return EXIT_FAILURE;
    }

    long long combination_count = 0;
    bool has_combination = initialize_combination(combination, n, k);
    while (has_combination) {
        for (int i = 0; i < k; i++) {
            printf("%s%d", i > 0 ? " " : "", combination[i]);
        }
        putchar('\n');
        combination_count++;
        has_combination = advance_combination(combination, n, k);
    }
    printf("%lld\n", combination_count);
    free(combination);
    return EXIT_SUCCESS;
}
