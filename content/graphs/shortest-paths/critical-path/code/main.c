// Ścieżka krytyczna: najkrótszy czas projektu złożonego z zależnych zadań.
// Wejście: n i m, czasy n zadań, a potem m par u v (v czeka na koniec u).
// Wyjście: czas, najwcześniejsze starty, zapasy i ścieżka albo BRAK (cykl).
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

#define NONE (-1)

typedef struct Edge {
    int target;
    const struct Edge *next;
} Edge;

typedef struct {
    long long duration;
    const Edge *edges; // Lista następników.
    // Pozostałe pola wypełnia algorytm.
    long long earliest;
    long long latest;
    int next_task; // Najpilniejszy następnik albo NONE.
} Task;

typedef struct {
    long long total_time;
    int first_task; // Dalszy ciąg ścieżki wskazują pola next_task.
} CriticalPath;

// Kończy program, gdy zabraknie pamięci.
static void *allocate_array(int count, size_t item_size) {
    void *array = calloc((size_t)count, item_size);
    if (array == NULL && count > 0) {
        exit(EXIT_FAILURE);
    }
    return array;
}

// Zwraca false, gdy cykl nie pozwala ustawić wszystkich zadań.
static bool sort_topologically(const Task tasks[], int n, int order[]) {
    int *in_degrees = allocate_array(n, sizeof *in_degrees);
    for (int u = 0; u < n; u++) {
        for (const Edge *edge = tasks[u].edges; edge; edge = edge->next) {
            in_degrees[edge->target]++;
        }
    }
    int count = 0;
    for (int v = 0; v < n; v++) {
        if (in_degrees[v] == 0) {
            order[count++] = v;
        }
    }
    for (int i = 0; i < count; i++) {
        int u = order[i];
        for (const Edge *edge = tasks[u].edges; edge; edge = edge->next) {
            if (--in_degrees[edge->target] == 0) {
                order[count++] = edge->target;
            }
        }
    }
    free(in_degrees);
    return count == n;
}

// Zadanie czeka na ostatni ze swoich poprzedników. Zwraca czas projektu.
static long long run_forward_pass(Task tasks[], int n, const int order[]) {
    for (int v = 0; v < n; v++) {
        tasks[v].earliest = 0;
    }
    long long total_time = 0;
    for (int i = 0; i < n; i++) {
        const Task *task = &tasks[order[i]];
        long long finish = task->earliest + task->duration;
        if (finish > total_time) {
            total_time = finish;
        }
        for (const Edge *edge = task->edges; edge; edge = edge->next) {
            if (finish > tasks[edge->target].earliest) {
                tasks[edge->target].earliest = finish;
            }
        }
    }
    return total_time;
}

// Zadanie musi zdążyć przed najpilniejszym następnikiem.
static void run_backward_pass(Task tasks[], int n, const int order[],
                              long long total_time) {
    for (int i = n - 1; i >= 0; i--) {
        Task *task = &tasks[order[i]];
        long long deadline = total_time;
        task->next_task = NONE;
        for (const Edge *edge = task->edges; edge; edge = edge->next) {
            if (tasks[edge->target].latest < deadline) {
                deadline = tasks[edge->target].latest;
                task->next_task = edge->target;
            }
        }
        task->latest = deadline - task->duration;
    }
}

// Zwraca false, gdy zależności tworzą cykl.
bool find_critical_path(Task tasks[], int n, CriticalPath *path) {
    int *order = allocate_array(n, sizeof *order);
    bool is_acyclic = sort_topologically(tasks, n, order);
    if (is_acyclic) {
        path->total_time = run_forward_pass(tasks, n, order);
        run_backward_pass(tasks, n, order, path->total_time);
        // Ścieżkę otwiera zadanie, które musi ruszyć w chwili 0.
        path->first_task = 0;
        while (tasks[path->first_task].latest != 0) {
            path->first_task++;
        }
    }
    free(order);
    return is_acyclic;
}

// Kończy program, gdy na wejściu nie ma liczby.
static int read_number(void) {
    int number;
    if (scanf("%d", &number) != 1) {
        exit(EXIT_FAILURE);
    }
    return number;
}

static void print_schedule(const Task tasks[], int n, CriticalPath path) {
    printf("%lld\n", path.total_time);
    for (int v = 0; v < n; v++) {
        printf("%lld%c", tasks[v].earliest, v + 1 < n ? ' ' : '\n');
    }
    for (int v = 0; v < n; v++) {
        long long slack = tasks[v].latest - tasks[v].earliest;
        printf("%lld%c", slack, v + 1 < n ? ' ' : '\n');
    }
    for (int v = path.first_task; v != NONE; v = tasks[v].next_task) {
        printf("%d%c", v, tasks[v].next_task != NONE ? ' ' : '\n');
    }
}

int main(void) {
    int n = read_number();
    int m = read_number();
    Task *tasks = allocate_array(n, sizeof *tasks);
    Edge *edges = allocate_array(m, sizeof *edges);
    for (int v = 0; v < n; v++) {
        tasks[v] = (Task){.duration = read_number()};
    }
    for (int i = 0; i < m; i++) {
        int u = read_number();
        edges[i] = (Edge){read_number(), tasks[u].edges};
        tasks[u].edges = &edges[i];
    }

    CriticalPath path;
    if (find_critical_path(tasks, n, &path)) {
        print_schedule(tasks, n, path);
    } else {
        puts("BRAK");
    }
    free(edges);
    free(tasks);
    return EXIT_SUCCESS;
}
