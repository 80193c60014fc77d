// Wyszukiwanie idola: osoby znanej wszystkim, która sama nie zna nikogo.
// Wejście: n, a potem macierz n na n; 1 w wierszu i, kolumnie j: i zna j.
// Wyjście: numer idola (od zera) albo BRAK.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

#define NOT_FOUND (-1)

static bool is_celebrity(int count, bool knows[count][count], int candidate) {
    for (int person = 0; person < count; person++) {
        if (person == candidate) {
            continue;
        }
        if (knows[candidate][person] || !knows[person][candidate]) {
            return false;
        }
    }
    return true;
}

int find_celebrity(int count, bool knows[count][count]) {
    int candidate = 0;
    for (int person = 1; person < count; person++) {
        // Kandydat odpada, jeśli zna tę osobę; inaczej odpada ona.
        if (knows[candidate][person]) {
            candidate = person;
        }
    }
    // Eliminacja wykluczyła pozostałych, ale nie potwierdziła kandydata.
    return is_celebrity(count, knows, candidate) ? candidate : NOT_FOUND;
}

int main(void) {
    int count;
    if (scanf("%d", &count) != 1 || count < 1) {
        return EXIT_FAILURE;
    }
    bool (*knows)[count] = malloc((size_t)count * sizeof(bool[count]));
    if (knows == NULL) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < count; i++) {
        for (int j = 0; j < count; j++) {
            int answer;
            if (scanf("%d", &answer) != 1) {
                free(knows);
                return EXIT_FAILURE;
            }
            knows[i][j] = answer == 1;
        }
    }

    int celebrity = find_celebrity(count, knows);
    if (celebrity == NOT_FOUND) {
        puts("BRAK");
    } else {
        printf("%d\n", celebrity);
    }
    free(knows);
    return EXIT_SUCCESS;
}
