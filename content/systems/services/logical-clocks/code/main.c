// Zegary Lamporta i wektorowe: nadają znaczniki zdarzeniom n procesów.
// Wejście: n, m, q, potem m zdarzeń (proces, numer wysłania lub -1) i q par.
// Wyjście: znaczniki zdarzeń, a dla pary x y: TAK, gdy x poprzedza y, lub NIE.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

enum { NO_SOURCE = -1 };

// Wskazanie obu zegarów: bieżące w procesie albo zapisane przy zdarzeniu.
typedef struct {
    int lamport;
    // Licznik i mówi, ile zdarzeń procesu i należy do przeszłości.
    int *vector;
} LogicalTime;

// Kopiuje nowe wskazanie do timestamp; przy wysyłaniu niesie je wiadomość.
void record_event(LogicalTime *clock, int process, int n,
                  LogicalTime *timestamp) {
    clock->lamport++;
    clock->vector[process]++;
    timestamp->lamport = clock->lamport;
    memcpy(timestamp->vector, clock->vector, (size_t)n * sizeof(int));
}

// Odbiór to scalenie znacznika z zegarem, a po nim record_event.
void merge_timestamp(LogicalTime *clock, const LogicalTime *timestamp, int n) {
    if (timestamp->lamport > clock->lamport) {
        clock->lamport = timestamp->lamport;
    }
    for (int i = 0; i < n; i++) {
        if (timestamp->vector[i] > clock->vector[i]) {
            clock->vector[i] = timestamp->vector[i];
        }
    }
}

bool happened_before(const int *first, const int *second, int n) {
    for (int i = 0; i < n; i++) {
        if (first[i] > second[i]) {
            return false;
        }
    }
    return memcmp(first, second, (size_t)n * sizeof(int)) != 0;
}

static void *allocate_zeroed(int count, size_t size) {
    void *memory = calloc((size_t)count, size);
    if (memory == NULL && count > 0) {
        exit(EXIT_FAILURE);
    }
    return memory;
}

LogicalTime *create_times(int count, int n) {
    LogicalTime *times = allocate_zeroed(count, sizeof *times);
    for (int i = 0; i < count; i++) {
        times[i].vector = allocate_zeroed(n, sizeof(int));
    }
    return times;
}

void free_times(LogicalTime *times, int count) {
    for (int i = 0; i < count; i++) {
        free(times[i].vector);
    }
    free(times);
}

static int read_number(void) {
    int number;
    if (scanf("%d", &number) != 1) {
        exit(EXIT_FAILURE);
    }
    return number;
}

static void print_timestamp(const LogicalTime *timestamp, int n) {
    printf("%d", timestamp->lamport);
    for (int i = 0; i < n; i++) {
        printf(" %d", timestamp->vector[i]);
    }
    putchar('\n');
}

int main(void) {
    int n = read_number();
    int event_count = read_number();
    int query_count = read_number();
    LogicalTime *clocks = create_times(n, n);
    LogicalTime *timestamps = create_times(event_count, n);
    for (int i = 0; i < event_count; i++) {
        int process = read_number();
        int source = read_number();
        if (source != NO_SOURCE) {
            merge_timestamp(&clocks[process], &timestamps[source], n);
        }
        record_event(&clocks[process], process, n, &timestamps[i]);
        print_timestamp(&timestamps[i], n);
    }
    for (int i = 0; i < query_count; i++) {
        const int *first = timestamps[read_number()].vector;
        const int *second = timestamps[read_number()].vector;
        puts(happened_before(first, second, n) ? "TAK" : "NIE");
    }
    free_times(timestamps, event_count);
    free_times(clocks, n);
    return EXIT_SUCCESS;
}
