// Algorytm Manachera: wszystkie palindromy w tekście w czasie liniowym.
// Wejście: jeden wiersz znaków ASCII.
// Wyjście: najdłuższy palindrom, a pod nim liczba wystąpień palindromów.
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define MAX_LENGTH 1000000

typedef struct {
    int start;
    int length;
} Substring;

static int get_minimum(int first, int second) {
    return first < second ? first : second;
}

// Odczytuje znak napisu z separatorami bez budowania go w pamięci.
static char get_symbol(const char *text, int index) {
    return index % 2 == 0 ? '#' : text[index / 2];
}

// Wpisuje do radii długości najdłuższych palindromów dla 2n + 1 środków.
void compute_manacher_radii(const char *text, int radii[], int center_count) {
    // Środek i ostatni indeks palindromu, który sięga najdalej w prawo.
    int center = 0;
    int boundary = 0;
    for (int i = 0; i < center_count; i++) {
        int k = 0;
        if (i < boundary) {
            // Odbiciu można ufać tylko do granicy.
            k = get_minimum(radii[2 * center - i], boundary - i);
        }
        int max_radius = get_minimum(i, center_count - 1 - i);
        while (k < max_radius &&
               get_symbol(text, i - k - 1) == get_symbol(text, i + k + 1)) {
            k++;
        }
        radii[i] = k;
        if (i + k > boundary) {
            center = i;
            boundary = i + k;
        }
    }
}

Substring find_longest_palindrome(const int radii[], int center_count) {
    Substring longest = {0, 0};
    for (int i = 0; i < center_count; i++) {
        if (radii[i] > longest.length) {
            longest = (Substring){(i - radii[i]) / 2, radii[i]};
        }
    }
    return longest;
}

long long count_palindromes(const int radii[], int center_count) {
    long long count = 0;
    for (int i = 0; i < center_count; i++) {
        count += (radii[i] + 1) / 2;
    }
    return count;
}

int main(void) {
    static char text[MAX_LENGTH + sizeof "\r\n"];
    if (fgets(text, sizeof text, stdin) != NULL) {
        text[strcspn(text, "\r\n")] = '\0';
    }
    int center_count = 2 * (int)strlen(text) + 1;
    int *radii = calloc((size_t)center_count, sizeof *radii);
    if (radii == NULL) {
        return EXIT_FAILURE;
    }

    compute_manacher_radii(text, radii, center_count);
    Substring longest = find_longest_palindrome(radii, center_count);

    printf("%.*s\n", longest.length, text + longest.start);
    printf("%lld\n", count_palindromes(radii, center_count));
    free(radii);
    return EXIT_SUCCESS;
}
