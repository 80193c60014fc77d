// Algorytm Duvala: rozkład Lyndona i minimalna rotacja napisu.
// Wejście: jeden wiersz małych liter od a do z.
// Wyjście: czynniki rozkładu, a pod nimi minimalna rotacja.
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define MAX_LENGTH 100000

// Wpisuje do factor_lengths długości czynników i zwraca ich liczbę.
int find_lyndon_factors(const char *text, int factor_lengths[]) {
    int length = (int)strlen(text);
    int factor_count = 0;
    int i = 0;
    while (i < length) {
        int k = i;
        int j = i + 1;
        // Znaki od i do j - 1 powtarzają słowo Lyndona o długości j - k.
        while (j < length && text[j] >= text[k]) {
            // Większy znak skleja cały fragment w jedno słowo Lyndona.
            k = text[j] == text[k] ? k + 1 : i;
            j++;
        }
        // Odcinamy pełne kopie, a niedokończoną przeczytamy od nowa.
        int period = j - k;
        while (i <= k) {
            factor_lengths[factor_count++] = period;
            i += period;
        }
    }
    return factor_count;
}

// Zwraca indeks początku minimalnej rotacji albo -1, gdy zabraknie pamięci.
int find_minimal_rotation(const char *text) {
    int length = (int)strlen(text);
    size_t capacity = 2 * (size_t)length + 1;
    char *doubled = malloc(capacity);
    int *factor_lengths = malloc(capacity * sizeof *factor_lengths);
    if (doubled == NULL || factor_lengths == NULL) {
        free(doubled);
        free(factor_lengths);
        return -1;
    }
    strcpy(doubled, text);
    strcat(doubled, text);
    int factor_count = find_lyndon_factors(doubled, factor_lengths);
    int start = 0;
    // Szukamy ostatniego czynnika, który zaczyna się w pierwszej połowie.
    for (int i = 0; i < factor_count; i++) {
        if (start + factor_lengths[i] >= length) {
            break;
        }
        start += factor_lengths[i];
    }
    free(doubled);
    free(factor_lengths);
    return start;
}

int main(void) {
    static char text[MAX_LENGTH + 1];
    static int factor_lengths[MAX_LENGTH];
    if (fgets(text, sizeof text, stdin) != NULL) {
        text[strcspn(text, "\r\n")] = '\0';
    }

    int factor_count = find_lyndon_factors(text, factor_lengths);
    int start = find_minimal_rotation(text);
    if (start < 0) {
        return EXIT_FAILURE;
    }

    const char *factor = text;
    for (int i = 0; i < factor_count; i++) {
        printf("%s%.*s", i > 0 ? " " : "", factor_lengths[i], factor);
        factor += factor_lengths[i];
    }
    printf("\n%s%.*s\n", text + start, start, text);
    return EXIT_SUCCESS;
}
