// Stos monotoniczny: najbliższy wyższy słupek i największy prostokąt.
// Wejście: n, a potem n nieujemnych wysokości słupków.
// Wyjście: indeksy najbliższych wyższych po prawej (lub -1), potem pole.
#include <stdio.h>
#include <stdlib.h>

static void *allocate_array(int count, size_t item_size) {
    void *array = calloc((size_t)count, item_size);
    if (array == NULL && count > 0) {
        exit(EXIT_FAILURE);
    }
    return array;
}

// Zapisuje n odpowiedzi w tablicy next_greater.
void find_next_greater(const long long *values, int n, int *next_greater) {
    // Indeksy bez odpowiedzi; ich wartości nie rosną w stronę szczytu.
    int *stack = allocate_array(n, sizeof *stack);
    int size = 0;
    for (int i = 0; i < n; i++) {
        while (size > 0 && values[stack[size - 1]] < values[i]) {
            next_greater[stack[--size]] = i;
        }
        next_greater[i] = -1;
        stack[size++] = i;
    }
    free(stack);
}

long long find_largest_area(const long long *heights, int n) {
    long long largest_area = 0;
    int *stack = allocate_array(n + 1, sizeof *stack);
    int size = 0;
    for (int right = 0; right <= n; right++) {
        // Wartownik o wysokości 0 rozlicza słupki pozostałe na stosie.
        long long height = right < n ? heights[right] : 0;
        while (size > 0 && heights[stack[size - 1]] > height) {
            int top = stack[--size];
            // Prostokąt sięga w lewo do słupka odsłoniętego na szczycie.
            int left = size > 0 ? stack[size - 1] : -1;
            long long area = heights[top] * (right - left - 1);
            if (area > largest_area) {
                largest_area = area;
            }
        }
        stack[size++] = right;
    }
    free(stack);
    return largest_area;
}

static long long read_number(void) {
    long long number;
    if (scanf("%lld", &number) != 1) {
        exit(EXIT_FAILURE);
    }
    return number;
}

int main(void) {
    int n = (int)read_number();
    long long *heights = allocate_array(n, sizeof *heights);
    for (int i = 0; i < n; i++) {
        heights[i] = read_number();
    }
    int *next_greater = allocate_array(n, sizeof *next_greater);
    find_next_greater(heights, n, next_greater);
    for (int i = 0; i < n; i++) {
        printf("%s%d", i > 0 ? " " : "", next_greater[i]);
    }
    printf("\n%lld\n", find_largest_area(heights, n));
    free(next_greater);
    free(heights);
    return EXIT_SUCCESS;
}
