// Algorytm Gale'a-Shapleya: stabilne skojarzenie najlepsze dla studentów.
// Wejście: n, potem n rankingów studentów i n rankingów firm.
// Wyjście: firmy przydzielone kolejnym studentom.
#include <stdio.h>
#include <stdlib.h>

#define NONE (-1)

// Zwraca wyzerowaną tablicę. Kończy program, gdy zabraknie pamięci.
static int *allocate_integers(int count) {
    int *array = calloc((size_t)count, sizeof *array);
    if (array == NULL && count > 0) {
        exit(EXIT_FAILURE);
    }
    return array;
}

static void invert_permutation(int n, const int permutation[], int inverse[]) {
    for (int i = 0; i < n; i++) {
        inverse[permutation[i]] = i;
    }
}

// Ranking uczestnika i zaczyna się od indeksu i * n.
void gale_shapley(int n, const int student_preferences[],
                  const int company_preferences[], int company_of_student[]) {
    // Pozycje w rankingach pozwalają porównać kandydatów w stałym czasie.
    int *ranks = allocate_integers(n * n);
    int *next_choices = allocate_integers(n);
    int *student_of_company = allocate_integers(n);
    for (int company = 0; company < n; company++) {
        int offset = company * n;
        invert_permutation(n, &company_preferences[offset], &ranks[offset]);
        student_of_company[company] = NONE;
    }
    for (int student = 0; student < n; student++) {
        int proposer = student;
        while (proposer != NONE) {
            int choice = next_choices[proposer]++;
            int company = student_preferences[proposer * n + choice];
            int current = student_of_company[company];
            const int *rank = &ranks[company * n];
            if (current == NONE || rank[proposer] < rank[current]) {
                student_of_company[company] = proposer;
                // Dalej szuka wyparty kandydat, jeśli taki był.
                proposer = current;
            }
        }
    }
    invert_permutation(n, student_of_company, company_of_student);
    free(student_of_company);
    free(next_choices);
    free(ranks);
}

// Kończy program, gdy na wejściu nie ma liczby.
static int read_number(void) {
    int number;
    if (scanf("%d", &number) != 1) {
        exit(EXIT_FAILURE);
    }
    return number;
}

static int *read_preferences(int n) {
    int *preferences = allocate_integers(n * n);
    for (int i = 0; i < n * n; i++) {
        preferences[i] = read_number();
    }
    return preferences;
}

int main(void) {
    int n = read_number();
    int *student_preferences = read_preferences(n);
    int *company_preferences = read_preferences(n);
    int *companies = allocate_integers(n);

    gale_shapley(n, student_preferences, company_preferences, companies);

    for (int student = 0; student < n; student++) {
        printf("%s%d", student > 0 ? " " : "", companies[student]);
    }
    putchar('\n');
    free(companies);
    free(company_preferences);
    free(student_preferences);
    return EXIT_SUCCESS;
}
