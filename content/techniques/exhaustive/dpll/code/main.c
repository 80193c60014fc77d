// Algorytm DPLL: rozstrzyga spełnialność formuły w postaci CNF.
// Wejście: n i m, a potem m klauzul zakończonych zerem; minus to negacja.
// Wyjście: TAK i wartości zmiennych od 1 do n albo NIE.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

#define MAX_VARIABLES 500

// Klauzule leżą jedna za drugą, a każdą kończy zero, tak jak na wejściu.
typedef struct {
    int *entries;
    int length;
    int capacity;
} Formula;

typedef struct {
    const int *literals;
    int size;
} Clause;

static void append_entry(Formula *formula, int entry) {
    if (formula->length == formula->capacity) {
        formula->capacity = 2 * formula->capacity + 1;
        formula->entries =
            realloc(formula->entries, formula->capacity * sizeof(int));
        if (formula->entries == NULL) {
            exit(EXIT_FAILURE);
        }
    }
    formula->entries[formula->length++] = entry;
}

static Formula simplify_formula(Formula formula, int literal) {
    Formula simplified = {0};
    int clause_start = 0;
    bool is_satisfied = false;
    for (int i = 0; i < formula.length; i++) {
        int entry = formula.entries[i];
        if (entry == literal) {
            is_satisfied = true;
        } else if (entry != -literal) {
            append_entry(&simplified, entry);
        }
        if (entry == 0) {
            // Klauzulę, która okazała się spełniona, wycofujemy z kopii.
            if (is_satisfied) {
                simplified.length = clause_start;
            }
            clause_start = simplified.length;
            is_satisfied = false;
        }
    }
    return simplified;
}

static Clause find_shortest_clause(Formula formula) {
    Clause shortest = {formula.entries, formula.length};
    int start = 0;
    for (int end = 0; end < formula.length; end++) {
        if (formula.entries[end] == 0) {
            if (end - start < shortest.size) {
                shortest = (Clause){formula.entries + start, end - start};
            }
            start = end + 1;
        }
    }
    return shortest;
}

// Zwraca 0, gdy żaden literał nie jest czysty.
static int find_pure_literal(Formula formula) {
    bool present[2 * MAX_VARIABLES + 1] = {false};
    for (int i = 0; i < formula.length; i++) {
        present[MAX_VARIABLES + formula.entries[i]] = true;
    }
    for (int i = 0; i < formula.length; i++) {
        if (!present[MAX_VARIABLES - formula.entries[i]]) {
            return formula.entries[i];
        }
    }
    return 0;
}

static bool try_literal(Formula formula, int literal, bool model[]);

bool dpll(Formula formula, bool model[]) {
    if (formula.length == 0) {
        return true;
    }
    Clause shortest = find_shortest_clause(formula);
    if (shortest.size == 0) {
        return false;
    }
    int literal = shortest.literals[0];
    if (shortest.size == 1) {
        return try_literal(formula, literal, model);
    }
    int pure_literal = find_pure_literal(formula);
    if (pure_literal != 0) {
        return try_literal(formula, pure_literal, model);
    }
    return try_literal(formula, literal, model) ||
           try_literal(formula, -literal, model);
}

// Wartość zmiennej zapisujemy dopiero po sukcesie, więc nie ma czego cofać.
static bool try_literal(Formula formula, int literal, bool model[]) {
    Formula simplified = simplify_formula(formula, literal);
    bool is_satisfiable = dpll(simplified, model);
    free(simplified.entries);
    if (is_satisfiable) {
        model[abs(literal)] = literal > 0;
    }
    return is_satisfiable;
}

int main(void) {
    int n, m;
    if (scanf("%d %d", &n, &m) != 2 || n > MAX_VARIABLES) {
        return EXIT_FAILURE;
    }
    Formula formula = {0};
    for (int i = 0; i < m; i++) {
        int entry;
        do {
            if (scanf("%d", &entry) != 1 || entry < -n || entry > n) {
                free(formula.entries);
                return EXIT_FAILURE;
            }
            append_entry(&formula, entry);
        } while (entry != 0);
    }

    bool model[MAX_VARIABLES + 1] = {false};
    if (dpll(formula, model)) {
        puts("TAK");
        for (int variable = 1; variable <= n; variable++) {
            printf("%d%c", model[variable], variable < n ? ' ' : '\n');
        }
    } else {
        puts("NIE");
    }
    free(formula.entries);
    return EXIT_SUCCESS;
}
