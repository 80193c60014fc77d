// Szeregowanie jednodniowych zadań z terminami: plan o największym zysku.
// Wejście: n, a potem n par „termin zysk” (liczby dodatnie).
// Wyjście: łączny zysk, a pod nim numery zadań w kolejności wykonywania.
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    int id;
    int deadline;
    int profit;
} Job;

// Większy zysk idzie pierwszy.
static int compare_profits(const void *first, const void *second) {
    const Job *a = first;
    const Job *b = second;
    return (a->profit < b->profit) - (a->profit > b->profit);
}

// Zwraca ostatni wolny dzień nie późniejszy niż day albo wartownika 0.
static int find_free_day(int parents[], int day) {
    while (parents[day] != day) {
        // Skracamy ścieżkę, żeby następne szukanie trwało krócej.
        parents[day] = parents[parents[day]];
        day = parents[day];
    }
    return day;
}

// Nadpisuje początek jobs wybranymi zadaniami w kolejności wykonywania.
// Zwraca ich liczbę albo -1, gdy zabraknie pamięci.
int schedule_jobs(Job jobs[], int n) {
    if (n == 0) {
        return 0;
    }
    int *parents = calloc((size_t)n + 1, sizeof *parents);
    Job *slots = calloc((size_t)n + 1, sizeof *slots);
    if (parents == NULL || slots == NULL) {
        free(parents);
        free(slots);
        return -1;
    }
    for (int day = 0; day <= n; day++) {
        parents[day] = day;
    }

    qsort(jobs, (size_t)n, sizeof *jobs, compare_profits);
    for (int i = 0; i < n; i++) {
        // Na n zadań wystarczy n dni, więc dalsze terminy obcinamy.
        int deadline = jobs[i].deadline < n ? jobs[i].deadline : n;
        int day = find_free_day(parents, deadline);
        if (day > 0) {
            slots[day] = jobs[i];
            parents[day] = day - 1;
        }
    }

    int scheduled_count = 0;
    for (int day = 1; day <= n; day++) {
        if (parents[day] != day) {
            jobs[scheduled_count++] = slots[day];
        }
    }
    free(parents);
    free(slots);
    return scheduled_count;
}

static void print_schedule(const Job schedule[], int count) {
    long long total_profit = 0;
    for (int i = 0; i < count; i++) {
        total_profit += schedule[i].profit;
    }
    printf("%lld\n", total_profit);
    for (int i = 0; i < count; i++) {
        printf("%s%d", i > 0 ? " " : "", schedule[i].id);
    }
    putchar('\n');
}

int main(void) {
    int n;
    if (scanf("%d", &n) != 1 || n < 0) {
        return EXIT_FAILURE;
    }
    Job *jobs = malloc((size_t)n * sizeof *jobs);
    if (jobs == NULL && n > 0) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < n; i++) {
        jobs[i].id = i;
        if (scanf("%d %d", &jobs[i].deadline, &jobs[i].profit) != 2) {
            free(jobs);
            return EXIT_FAILURE;
        }
    }

    int scheduled_count = schedule_jobs(jobs, n);

    if (scheduled_count >= 0) {
        print_schedule(jobs, scheduled_count);
    }
    free(jobs);
    return scheduled_count >= 0 ? EXIT_SUCCESS : EXIT_FAILURE;
}
