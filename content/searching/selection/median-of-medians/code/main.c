// Magiczne piątki: wybiera liczbę o indeksie k w kolejności niemalejącej.
// Wejście: n i q, potem n liczb oraz q indeksów k, 0 <= k < n.
// Wyjście: wybrana liczba dla każdego k, w osobnym wierszu.
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define GROUP_SIZE 5

int select_by_medians(const int values[], int count, int k);

static int *allocate_values(int count) {
    int *values = malloc((size_t)count * sizeof *values);
    if (values == NULL) {
        exit(EXIT_FAILURE);
    }
    return values;
}

static int compare_values(const void *first, const void *second) {
    int first_value = *(const int *)first;
    int second_value = *(const int *)second;
    return (first_value > second_value) - (first_value < second_value);
}

// Sortuje kopię grupy; count <= GROUP_SIZE.
static int select_in_group(const int group[], int count, int k) {
    int sorted[GROUP_SIZE];
    memcpy(sorted, group, (size_t)count * sizeof *sorted);
    qsort(sorted, (size_t)count, sizeof *sorted, compare_values);
    return sorted[k];
}

// Po każdej stronie wyniku leży najwyżej 7n/10 + 2 spośród n liczb.
static int find_median_of_medians(const int values[], int count) {
    int group_count = (count + GROUP_SIZE - 1) / GROUP_SIZE;
    int *medians = allocate_values(group_count);
    for (int i = 0; i < group_count; i++) {
        int start = i * GROUP_SIZE;
        int size = count - start < GROUP_SIZE ? count - start : GROUP_SIZE;
        medians[i] = select_in_group(values + start, size, size / 2);
    }
    // Sortowanie wszystkich median zepsułoby czas liniowy.
    int pivot = select_by_medians(medians, group_count, group_count / 2);
    free(medians);
    return pivot;
}

int select_by_medians(const int values[], int count, int k) {
    if (count <= GROUP_SIZE) {
        return select_in_group(values, count, k);
    }
    int pivot = find_median_of_medians(values, count);
    int *smaller = allocate_values(count);
    int *larger = allocate_values(count);
    int smaller_count = 0;
    int larger_count = 0;
    // Kopie elementu osiowego nie trafiają do żadnej z części.
    for (int i = 0; i < count; i++) {
        if (values[i] < pivot) {
            smaller[smaller_count++] = values[i];
        } else if (values[i] > pivot) {
            larger[larger_count++] = values[i];
        }
    }

    int larger_start = count - larger_count;
    int result = pivot;
    if (k < smaller_count) {
        result = select_by_medians(smaller, smaller_count, k);
    } else if (k >= larger_start) {
        result = select_by_medians(larger, larger_count, k - larger_start);
    }
    free(smaller);
    free(larger);
    return result;
}

int main(void) {
    int count;
    int query_count;
    if (scanf("%d %d", &count, &query_count) != 2 || count < 1) {
        return EXIT_FAILURE;
    }
    int *values = allocate_values(count);
    for (int i = 0; i < count; i++) {
        if (scanf("%d", &values[i]) != 1) {
            free(values);
            return EXIT_FAILURE;
        }
    }

    for (int query = 0; query < query_count; query++) {
        int k;
        if (scanf("%d", &k) != 1 || k < 0 || k >= count) {
            free(values);
            return EXIT_FAILURE;
        }
        printf("%d\n", select_by_medians(values, count, k));
    }
    free(values);
    return EXIT_SUCCESS;
}
