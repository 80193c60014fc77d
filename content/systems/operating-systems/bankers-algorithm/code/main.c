// Algorytm bankiera: spełnia żądanie, jeśli stan pozostanie bezpieczny.
// Wejście: n, m, q, wolne zasoby, n wierszy (przydział, maksimum), q żądań.
// Wyjście: ciąg bezpieczny lub BRAK, potem decyzje TAK, NIE, BRAK lub LIMIT.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

typedef enum { GRANTED, UNSAFE, UNAVAILABLE, OVER_LIMIT } Decision;

typedef struct {
    int *allocation;
    int *need;
} Process;

typedef struct {
    int n;
    int m;
    int *available;
    Process *processes;
} Banker;

static void *allocate_array(int count, size_t item_size) {
    void *items = calloc((size_t)count, item_size);
    if (items == NULL) {
        exit(EXIT_FAILURE);
    }
    return items;
}

static bool is_within(const int *amounts, const int *limits, int m) {
    for (int j = 0; j < m; j++) {
        if (amounts[j] > limits[j]) {
            return false;
        }
    }
    return true;
}

static int find_runnable(const Banker *banker, const bool *finished,
                         const int *work) {
    for (int i = 0; i < banker->n; i++) {
        const int *need = banker->processes[i].need;
        if (!finished[i] && is_within(need, work, banker->m)) {
            return i;
        }
    }
    return -1;
}

// Zwraca false w stanie niebezpiecznym. Argument sequence może być NULL.
bool find_safe_sequence(const Banker *banker, int *sequence) {
    bool *finished = allocate_array(banker->n, sizeof *finished);
    int *work = allocate_array(banker->m, sizeof *work);
    memcpy(work, banker->available, (size_t)banker->m * sizeof *work);
    int finished_count = 0;
    int id;
    while ((id = find_runnable(banker, finished, work)) != -1) {
        // Zasobów w work nie ubywa, więc wyboru nie trzeba cofać.
        for (int j = 0; j < banker->m; j++) {
            work[j] += banker->processes[id].allocation[j];
        }
        finished[id] = true;
        if (sequence != NULL) {
            sequence[finished_count] = id;
        }
        finished_count++;
    }
    free(finished);
    free(work);
    return finished_count == banker->n;
}

// Znak 1 przydziela zasoby, a -1 cofa przydział.
static void move_resources(Banker *banker, int id, const int *amounts,
                           int sign) {
    for (int j = 0; j < banker->m; j++) {
        banker->available[j] -= sign * amounts[j];
        banker->processes[id].need[j] -= sign * amounts[j];
        banker->processes[id].allocation[j] += sign * amounts[j];
    }
}

Decision request_resources(Banker *banker, int id, const int *amounts) {
    if (!is_within(amounts, banker->processes[id].need, banker->m)) {
        return OVER_LIMIT;
    }
    if (!is_within(amounts, banker->available, banker->m)) {
        return UNAVAILABLE;
    }
    move_resources(banker, id, amounts, 1);
    if (!find_safe_sequence(banker, NULL)) {
        move_resources(banker, id, amounts, -1);
        return UNSAFE;
    }
    return GRANTED;
}

void free_banker(Banker *banker) {
    for (int i = 0; i < banker->n; i++) {
        free(banker->processes[i].allocation);
        free(banker->processes[i].need);
    }
    free(banker->processes);
    free(banker->available);
}

static int read_number(void) {
    int number;
    if (scanf("%d", &number) != 1) {
        exit(EXIT_FAILURE);
    }
    return number;
}

static int *read_vector(int m) {
    int *vector = allocate_array(m, sizeof *vector);
    for (int j = 0; j < m; j++) {
        vector[j] = read_number();
    }
    return vector;
}

static Banker read_banker(int n, int m) {
    int *available = read_vector(m);
    Process *processes = allocate_array(n, sizeof *processes);
    for (int i = 0; i < n; i++) {
        int *allocation = read_vector(m);
        int *need = allocate_array(m, sizeof *need);
        for (int j = 0; j < m; j++) {
            need[j] = read_number() - allocation[j];
        }
        processes[i] = (Process){allocation, need};
    }
    return (Banker){n, m, available, processes};
}

static void print_safe_sequence(const Banker *banker) {
    int *sequence = allocate_array(banker->n, sizeof *sequence);
    if (find_safe_sequence(banker, sequence)) {
        for (int i = 0; i < banker->n; i++) {
            printf("%d%c", sequence[i], i + 1 < banker->n ? ' ' : '\n');
        }
    } else {
        puts("BRAK");
    }
    free(sequence);
}

int main(void) {
    const char *labels[] = {"TAK", "NIE", "BRAK", "LIMIT"};
    int n = read_number();
    int m = read_number();
    int request_count = read_number();
    Banker banker = read_banker(n, m);
    print_safe_sequence(&banker);
    for (int i = 0; i < request_count; i++) {
        int id = read_number();
        int *amounts = read_vector(m);
        puts(labels[request_resources(&banker, id, amounts)]);
        free(amounts);
    }
    free_banker(&banker);
    return EXIT_SUCCESS;
}
