// Programowanie dynamiczne na maskach bitowych: najtańszy przydział zadań.
// Wejście: n (najwyżej 20), a potem koszty n zadań dla każdej z n osób.
// Wyjście: najmniejszy łączny koszt, a pod nim zadania kolejnych osób.
#include <limits.h>
#include <stdio.h>
#include <stdlib.h>

#define MAX_TASKS 20

typedef struct {
    long long best_cost;
    int last_task;
} State;

typedef struct {
    long long cost;
    int tasks[MAX_TASKS];
} Assignment;

static int count_bits(int mask) {
    int count = 0;
    while (mask != 0) {
        mask &= mask - 1; // Gasi najmłodszą jedynkę.
        count++;
    }
    return count;
}

// Kończy program, gdy zabraknie pamięci na tablicę stanów.
Assignment assign_tasks(int costs[][MAX_TASKS], int n) {
    int full_mask = (1 << n) - 1;
    State *states = calloc((size_t)full_mask + 1, sizeof *states);
    if (states == NULL) {
        exit(EXIT_FAILURE);
    }
    for (int mask = 1; mask <= full_mask; mask++) {
        // Zadania z maski dostało tyle pierwszych osób, ile ma ona jedynek.
        int person = count_bits(mask) - 1;
        states[mask].best_cost = LLONG_MAX;
        for (int task = 0; task < n; task++) {
            int bit = 1 << task;
            if ((mask & bit) == 0) {
                continue;
            }
            long long cost = states[mask ^ bit].best_cost + costs[person][task];
            if (cost < states[mask].best_cost) {
                states[mask] = (State){cost, task};
            }
        }
    }

    // Cofamy zapamiętane wybory, od ostatniej osoby do pierwszej.
    Assignment best = {.cost = states[full_mask].best_cost};
    int remaining = full_mask;
    for (int person = n - 1; person >= 0; person--) {
        best.tasks[person] = states[remaining].last_task;
        remaining ^= 1 << best.tasks[person];
    }
    free(states);
    return best;
}

int main(void) {
    int n;
    if (scanf("%d", &n) != 1 || n < 0 || n > MAX_TASKS) {
        return EXIT_FAILURE;
    }
    int costs[MAX_TASKS][MAX_TASKS];
    for (int person = 0; person < n; person++) {
        for (int task = 0; task < n; task++) {
            if (scanf("%d", &costs[person][task]) != 1) {
                return EXIT_FAILURE;
            }
        }
    }

    Assignment best = assign_tasks(costs, n);

    printf("%lld\n", best.cost);
    for (int person = 0; person < n; person++) {
        printf("%s%d", person > 0 ? " " : "", best.tasks[person]);
    }
    putchar('\n');
    return EXIT_SUCCESS;
}
