// Przydział procesora: symulacja FCFS, SJF, SRTF i Round Robin.
// Wejście: n i kwant, potem n par (zgłoszenie, praca) w kolejności zgłoszeń.
// Wyjście: dla każdej strategii wiersz z czasami oczekiwania procesów.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

typedef enum { FCFS, SJF, SRTF, ROUND_ROBIN } Policy;

typedef struct {
    long long arrival;
    long long burst;
    long long remaining;
    long long waiting_time;
} Process;

static void *allocate_array(size_t count, size_t item_size) {
    void *items = calloc(count, item_size);
    if (items == NULL && count > 0) {
        exit(EXIT_FAILURE);
    }
    return items;
}

static long long get_minimum(long long a, long long b) {
    return a < b ? a : b;
}

// Remis wygrywa proces leżący wcześniej w tablicy, czyli zgłoszony wcześniej.
static bool is_shorter(const Process *a, const Process *b) {
    return a->remaining != b->remaining ? a->remaining < b->remaining : a < b;
}

static Process *take_process(Process **ready, size_t *count, Policy policy) {
    size_t best = 0;
    if (policy == SJF || policy == SRTF) {
        for (size_t i = 1; i < *count; i++) {
            if (is_shorter(ready[i], ready[best])) {
                best = i;
            }
        }
    }
    Process *process = ready[best];
    (*count)--;
    memmove(ready + best, ready + best + 1, (*count - best) * sizeof *ready);
    return process;
}

// Wypełnia pola waiting_time procesów podanych w kolejności zgłoszeń.
void schedule_processes(Process *processes, size_t n, Policy policy,
                        long long quantum) {
    for (size_t i = 0; i < n; i++) {
        processes[i].remaining = processes[i].burst;
    }
    Process **ready = allocate_array(n, sizeof *ready);
    size_t ready_count = 0;
    size_t next = 0;
    long long time = 0;
    while (ready_count > 0 || next < n) {
        if (ready_count == 0) {
            time = processes[next].arrival;
            while (next < n && processes[next].arrival == time) {
                ready[ready_count++] = &processes[next++];
            }
        }
        Process *current = take_process(ready, &ready_count, policy);

        long long duration = current->remaining;
        if (policy == ROUND_ROBIN) {
            duration = get_minimum(duration, quantum);
        } else if (policy == SRTF && next < n) {
            duration = get_minimum(duration, processes[next].arrival - time);
        }
        time += duration;
        current->remaining -= duration;

        // Nowe procesy stają w kolejce przed wywłaszczonym.
        while (next < n && processes[next].arrival <= time) {
            ready[ready_count++] = &processes[next++];
        }
        if (current->remaining > 0) {
            ready[ready_count++] = current;
        } else {
            current->waiting_time = time - current->arrival - current->burst;
        }
    }
    free(ready);
}

static long long read_number(void) {
    long long number;
    if (scanf("%lld", &number) != 1) {
        exit(EXIT_FAILURE);
    }
    return number;
}

int main(void) {
    size_t n = (size_t)read_number();
    long long quantum = read_number();
    Process *processes = allocate_array(n, sizeof *processes);
    for (size_t i = 0; i < n; i++) {
        processes[i].arrival = read_number();
        processes[i].burst = read_number();
    }
    for (Policy policy = FCFS; policy <= ROUND_ROBIN; policy++) {
        schedule_processes(processes, n, policy, quantum);
        for (size_t i = 0; i < n; i++) {
            printf("%s%lld", i > 0 ? " " : "", processes[i].waiting_time);
        }
        putchar('\n');
    }
    free(processes);
    return EXIT_SUCCESS;
}
