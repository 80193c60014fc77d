// Najdłuższe wspólne podsłowo, czyli spójny fragment obu napisów.
// Wejście: dwa wiersze, a i b.
// Wyjście: długość podsłowa, a pod nią samo podsłowo.
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

// Bufor mieści też znaki CR i LF oraz kończące zero.
enum { MAX_LENGTH = 10000, BUFFER_SIZE = MAX_LENGTH + 3 };

typedef struct {
    const char *start;
    int length;
} Substring;

// Wynik wskazuje fragment napisu a i nie kończy się zerem.
Substring find_longest_common_substring(const char *a, const char *b) {
    size_t n = strlen(a);
    size_t m = strlen(b);
    // Pole j: długość wspólnego sufiksu prefiksów o długościach i oraz j.
    int *suffix_lengths = calloc(m + 1, sizeof *suffix_lengths);
    if (suffix_lengths == NULL) {
        exit(EXIT_FAILURE);
    }
    Substring best = {a, 0};
    for (size_t i = 1; i <= n; i++) {
        // Malejąco, bo pole j - 1 musi pochodzić z poprzedniego wiersza.
        for (size_t j = m; j > 0; j--) {
            int length = a[i - 1] == b[j - 1] ? suffix_lengths[j - 1] + 1 : 0;
            suffix_lengths[j] = length;
            if (length > best.length) {
                best = (Substring){a + i - length, length};
            }
        }
    }
    free(suffix_lengths);
    return best;
}

static void read_line(char line[BUFFER_SIZE]) {
    if (fgets(line, BUFFER_SIZE, stdin) == NULL) {
        line[0] = '\0';
    }
    line[strcspn(line, "\r\n")] = '\0';
}

int main(void) {
    char a[BUFFER_SIZE], b[BUFFER_SIZE];
    read_line(a);
    read_line(b);
    Substring substring = find_longest_common_substring(a, b);
    printf("%d\n", substring.length);
    printf("%.*s\n", substring.length, substring.start);
    return EXIT_SUCCESS;
}
