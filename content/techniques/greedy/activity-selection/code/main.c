// Wybór zajęć: najliczniejszy zbiór rozłącznych przedziałów [początek, koniec).
// Wejście: n, a potem n par „początek koniec”.
// Wyjście: liczba wybranych zajęć, a pod nią ich przedziały.
#include <limits.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    int start;
    int end;
} Activity;

static int compare_ends(const void *first, const void *second) {
    const Activity *a = first;
    const Activity *b = second;
    return (a->end > b->end) - (a->end < b->end);
}

// Nadpisuje początek tablicy wybranymi zajęciami i zwraca ich liczbę.
int select_activities(Activity activities[], int count) {
    if (count == 0) {
        return 0;
    }
    // Najwcześniejszy koniec zostawia najwięcej czasu następnym zajęciom.
    qsort(activities, (size_t)count, sizeof *activities, compare_ends);
    int selected_count = 0;
    int last_end = INT_MIN;
    for (int i = 0; i < count; i++) {
        // Równość jest dozwolona: koniec nie należy do przedziału.
        if (activities[i].start >= last_end) {
            last_end = activities[i].end;
            activities[selected_count++] = activities[i];
        }
    }
    return selected_count;
}

int main(void) {
    int count;
    if (scanf("%d", &count) != 1 || count < 0) {
        return EXIT_FAILURE;
    }
    Activity *activities = malloc((size_t)count * sizeof *activities);
    if (activities == NULL && count > 0) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < count; i++) {
        if (scanf("%d %d", &activities[i].start, &activities[i].end) != 2) {
            free(activities);
            return EXIT_FAILURE;
        }
    }

    int selected_count = select_activities(activities, count);

    printf("%d\n", selected_count);
    for (int i = 0; i < selected_count; i++) {
        printf("%d %d\n", activities[i].start, activities[i].end);
    }
    free(activities);
    return EXIT_SUCCESS;
}
