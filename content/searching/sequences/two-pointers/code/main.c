// Metoda gąsienicy: najdłuższy fragment o sumie nie większej niż limit.
// Wejście: n i limit, a potem n liczb nieujemnych.
// Wyjście: długość tego fragmentu.
#include <stdio.h>
#include <stdlib.h>

// Elementy i limit muszą być nieujemne.
int find_longest_window(const int values[], int count, long long limit) {
    int best_length = 0;
    long long window_sum = 0;
    int left = 0;
    for (int right = 0; right < count; right++) {
        window_sum += values[right];
        // Pusty fragment ma sumę 0, więc left nie przekroczy right + 1.
        while (window_sum > limit) {
            window_sum -= values[left];
            left++;
        }
        int length = right - left + 1;
        if (length > best_length) {
            best_length = length;
        }
    }
    return best_length;
}

int main(void) {
    int count;
    long long limit;
    if (scanf("%d %lld", &count, &limit) != 2 || count < 0 || limit < 0) {
        return EXIT_FAILURE;
    }
    int *values = malloc((size_t)count * sizeof *values);
    if (values == NULL && count > 0) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < count; i++) {
        if (scanf("%d", &values[i]) != 1) {
            free(values);
            return EXIT_FAILURE;
        }
    }

    printf("%d\n", find_longest_window(values, count, limit));
    free(values);
    return EXIT_SUCCESS;
}
