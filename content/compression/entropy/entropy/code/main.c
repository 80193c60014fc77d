// Entropia informacji: średnia liczba bitów, jaką niesie jeden znak tekstu.
// Wejście: wiersz znaków ASCII.
// Wyjście: entropia w bitach na znak, a pod nią liczba bitów całego tekstu.
#include <math.h>
#include <stdio.h>
#include <stdlib.h>

enum { ALPHABET_SIZE = 256 };

// Liczba n to długość tekstu, czyli suma wszystkich liczników.
double compute_entropy(const size_t counts[ALPHABET_SIZE], size_t n) {
    double entropy = 0.0;
    for (int symbol = 0; symbol < ALPHABET_SIZE; symbol++) {
        // Nieobecny znak nie wnosi nic, a wymagałby dzielenia przez zero.
        if (counts[symbol] > 0) {
            double p = (double)counts[symbol] / n;
            entropy += p * log2(1 / p);
        }
    }
    return entropy;
}

int main(void) {
    // Znaki zliczamy podczas czytania, bez zapamiętywania tekstu.
    size_t counts[ALPHABET_SIZE] = {0};
    size_t n = 0;
    int symbol;
    while ((symbol = getchar()) != EOF && symbol != '\n' && symbol != '\r') {
        counts[symbol]++;
        n++;
    }

    double entropy = compute_entropy(counts, n);

    printf("%.4f\n%.4f\n", entropy, entropy * n);
    return EXIT_SUCCESS;
}
