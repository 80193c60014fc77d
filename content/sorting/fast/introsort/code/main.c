// Sortowanie introspektywne: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

#define INSERTION_THRESHOLD 16

static void swap_values(int *first, int *second) {
    int saved = *first;
    *first = *second;
    *second = saved;
}

static void insertion_sort(int values[], int count) {
    for (int i = 1; i < count; i++) {
        int key = values[i];
        int j = i;
        while (j > 0 && values[j - 1] > key) {
            values[j] = values[j - 1];
            j--;
        }
        values[j] = key;
    }
}

static void sift_down(int values[], int parent, int size) {
    while (2 * parent + 1 < size) {
        int child = 2 * parent + 1;
        if (child + 1 < size && values[child + 1] > values[child]) {
            child++;
        }
        if (values[parent] >= values[child]) {
            return;
        }
        swap_values(&values[parent], &values[child]);
        parent = child;
    }
}

static void heap_sort(int values[], int count) {
    for (int parent = count / 2 - 1; parent >= 0; parent--) {
        sift_down(values, parent, count);
    }
    for (int last = count - 1; last > 0; last--) {
        swap_values(&values[0], &values[last]);
        sift_down(values, 0, last);
    }
}

static void order_pair(int *first, int *second) {
    if (*first > *second) {
        swap_values(first, second);
    }
}

// Podział Hoare'a. Zwraca ostatni indeks lewej części.
static int partition_range(int values[], int left, int right) {
    int middle = left + (right - left) / 2;
    // Po tych trzech krokach mediana z trzech leży pośrodku.
    order_pair(&values[left], &values[middle]);
    order_pair(&values[middle], &values[right]);
    order_pair(&values[left], &values[middle]);
    int pivot = values[middle];
    int i = left;
    int j = right;
    while (true) {
        while (values[i] < pivot) {
            i++;
        }
        while (values[j] > pivot) {
            j--;
        }
        if (i >= j) {
            return j;
        }
        swap_values(&values[i], &values[j]);
        i++;
        j--;
    }
}

// Sortuje fragment od left do right włącznie.
static void sort_range(int values[], int left, int right, int depth_limit) {
    int count = right - left + 1;
    if (count <= INSERTION_THRESHOLD) {
        // Przesunięty wskaźnik pozwala liczyć indeksy fragmentu od zera.
        insertion_sort(values + left, count);
    } else if (depth_limit == 0) {
        // Dalsze podziały groziłyby czasem kwadratowym.
        heap_sort(values + left, count);
    } else {
        int split = partition_range(values, left, right);
        sort_range(values, left, split, depth_limit - 1);
        sort_range(values, split + 1, right, depth_limit - 1);
    }
}

void introsort(int values[], int count) {
    // Limit to podwojony logarytm: po 2 za każde połowienie długości.
    int depth_limit = 0;
    for (int length = count; length > 1; length /= 2) {
        depth_limit += 2;
    }
    if (count > 1) {
        sort_range(values, 0, count - 1, depth_limit);
    }
}

int main(void) {
    int count;
    if (scanf("%d", &count) != 1 || count < 0) {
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

    introsort(values, count);

    for (int i = 0; i < count; i++) {
        printf("%s%d", i > 0 ? " " : "", values[i]);
    }
    putchar('\n');
    free(values);
    return EXIT_SUCCESS;
}
