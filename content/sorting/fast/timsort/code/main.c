// Timsort: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define MIN_MERGE 64
#define MIN_GALLOP 7
// Długości serii rosną w głąb stosu wykładniczo, więc tyle wystarczy.
#define MAX_RUNS 64

typedef struct {
    int start;
    int length;
} Run;

typedef struct {
    Run runs[MAX_RUNS];
    int size;
} RunStack;

static bool precedes_key(int value, int key, bool skip_equal) {
    return skip_equal ? value <= key : value < key;
}

// Mija elementy mniejsze od key, a przy skip_equal też równe.
static int find_boundary(const int values[], int low, int high, int key,
                         bool skip_equal) {
    while (low < high) {
        int middle = low + (high - low) / 2;
        if (precedes_key(values[middle], key, skip_equal)) {
            low = middle + 1;
        } else {
            high = middle;
        }
    }
    return low;
}

// Galop: coraz dłuższe skoki zawężają zakres wyszukiwania binarnego.
static int find_block_end(const int values[], int low, int high, int key,
                          bool skip_equal) {
    for (int step = 1; step <= high - low; step *= 2) {
        int probe = low + step - 1;
        if (!precedes_key(values[probe], key, skip_equal)) {
            high = probe;
            break;
        }
        low = probe + 1;
    }
    return find_boundary(values, low, high, key, skip_equal);
}

static void reverse_range(int values[], int start, int end) {
    for (int i = start, j = end - 1; i < j; i++, j--) {
        int saved = values[i];
        values[i] = values[j];
        values[j] = saved;
    }
}

static Run build_run(int values[], int count, int start, int min_run) {
    int end = start + 1;
    if (end < count && values[end] < values[start]) {
        // Tylko serię ściśle malejącą da się odwrócić stabilnie.
        while (end < count && values[end] < values[end - 1]) {
            end++;
        }
        reverse_range(values, start, end);
    } else {
        while (end < count && values[end] >= values[end - 1]) {
            end++;
        }
    }
    // Zbyt krótką serię wydłużamy przez wstawianie binarne.
    for (; end < count && end - start < min_run; end++) {
        int key = values[end];
        int index = find_boundary(values, start, end, key, true);
        for (int i = end; i > index; i--) {
            values[i] = values[i - 1];
        }
        values[index] = key;
    }
    return (Run){start, end - start};
}

static void merge_ranges(int values[], int buffer[], int start, int middle,
                         int end) {
    int length = middle - start;
    memcpy(buffer, values + start, (size_t)length * sizeof *values);
    int i = 0;
    int j = middle;
    int k = start;
    int left_wins = 0;
    int right_wins = 0;
    while (i < length && j < end) {
        if (buffer[i] <= values[j]) {
            left_wins++;
            right_wins = 0;
            int stop = i + 1;
            if (left_wins >= MIN_GALLOP) {
                stop = find_block_end(buffer, stop, length, values[j], true);
            }
            while (i < stop) {
                values[k++] = buffer[i++];
            }
        } else {
            right_wins++;
            left_wins = 0;
            int stop = j + 1;
            if (right_wins >= MIN_GALLOP) {
                stop = find_block_end(values, stop, end, buffer[i], false);
            }
            while (j < stop) {
                values[k++] = values[j++];
            }
        }
    }
    memcpy(values + k, buffer + i, (size_t)(length - i) * sizeof *values);
}

static void merge_runs(int values[], int buffer[], RunStack *stack, int index) {
    Run left = stack->runs[index];
    Run right = stack->runs[index + 1];
    int end = right.start + right.length;
    merge_ranges(values, buffer, left.start, right.start, end);
    stack->runs[index].length += right.length;
    stack->size--;
    for (int i = index + 1; i < stack->size; i++) {
        stack->runs[i] = stack->runs[i + 1];
    }
}

// Seria ma być dłuższa niż dwie następne razem.
static bool is_too_short(const Run runs[], int i) {
    return i >= 0 && runs[i].length <= runs[i + 1].length + runs[i + 2].length;
}

static void balance_stack(int values[], int buffer[], RunStack *stack) {
    const Run *runs = stack->runs;
    while (stack->size > 1) {
        int top = stack->size - 1;
        if (is_too_short(runs, top - 2) || is_too_short(runs, top - 3)) {
            // Środkową serię scalamy z krótszą sąsiadką.
            bool is_left_shorter = runs[top - 2].length < runs[top].length;
            int index = is_left_shorter ? top - 2 : top - 1;
            merge_runs(values, buffer, stack, index);
        } else if (runs[top - 1].length <= runs[top].length) {
            merge_runs(values, buffer, stack, top - 1);
        } else {
            break;
        }
    }
}

// Zwraca false, gdy zabraknie pamięci.
bool timsort(int values[], int count) {
    int *buffer = malloc((size_t)count * sizeof *buffer);
    if (buffer == NULL && count > 0) {
        return false;
    }
    int min_run = count;
    while (min_run >= MIN_MERGE) {
        min_run = (min_run + 1) / 2;
    }
    RunStack stack = {.size = 0};
    int start = 0;
    while (start < count) {
        Run run = build_run(values, count, start, min_run);
        stack.runs[stack.size++] = run;
        start += run.length;
        balance_stack(values, buffer, &stack);
    }
    while (stack.size > 1) {
        merge_runs(values, buffer, &stack, stack.size - 2);
    }
    free(buffer);
    return true;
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

    if (!timsort(values, count)) {
        free(values);
        return EXIT_FAILURE;
    }

    for (int i = 0; i < count; i++) {
        printf("%s%d", i > 0 ? " " : "", values[i]);
    }
    putchar('\n');
    free(values);
    return EXIT_SUCCESS;
}
