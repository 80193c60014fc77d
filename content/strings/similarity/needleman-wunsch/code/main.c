// Algorytm Needlemana-Wunscha: najlepsze globalne dopasowanie sekwencji.
// Wejście: punkty za zgodność, niezgodność i przerwę, potem wiersze a i b.
// Wyjście: ocena, a pod nią dwa wiersze dopasowania.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

// Bufor mieści też znaki CR i LF oraz kończące zero.
enum { MAX_LENGTH = 2000, BUFFER_SIZE = MAX_LENGTH + 3 };

typedef struct {
    int match;
    int mismatch;
    int gap;
} Scoring;

static int score_pair(Scoring scoring, char x, char y) {
    return x == y ? scoring.match : scoring.mismatch;
}

static int get_max(int x, int y) {
    return x > y ? x : y;
}

static void reverse_string(char text[], int length) {
    for (int left = 0, right = length - 1; left < right; left++, right--) {
        char character = text[left];
        text[left] = text[right];
        text[right] = character;
    }
}

// Pole i * (m + 1) + j to najwyższa ocena dla prefiksów długości i oraz j.
static int *compute_scores(const char *a, int n, const char *b, int m,
                           Scoring scoring) {
    int *scores = malloc(sizeof *scores * (n + 1) * (m + 1));
    if (scores == NULL) {
        exit(EXIT_FAILURE);
    }
    for (int j = 0; j <= m; j++) {
        scores[j] = j * scoring.gap;
    }
    for (int i = 1; i <= n; i++) {
        const int *above = scores + (i - 1) * (m + 1);
        int *row = scores + i * (m + 1);
        row[0] = i * scoring.gap;
        for (int j = 1; j <= m; j++) {
            int pair_score = score_pair(scoring, a[i - 1], b[j - 1]);
            int with_gap = get_max(above[j], row[j - 1]) + scoring.gap;
            row[j] = get_max(above[j - 1] + pair_score, with_gap);
        }
    }
    return scores;
}

// Zwraca ocenę. Bufory top i bottom muszą mieć po n + m + 1 bajtów.
int align_needleman_wunsch(const char *a, const char *b, Scoring scoring,
                           char top[], char bottom[]) {
    int i = (int)strlen(a);
    int j = (int)strlen(b);
    int width = j + 1;
    int *scores = compute_scores(a, i, b, j, scoring);
    int best_score = scores[i * width + j];
    int length = 0;
    // Kolumny powstają od końca. Na brzegu tabeli zostają już tylko przerwy.
    while (i > 0 || j > 0) {
        int score = scores[i * width + j];
        bool is_diagonal = false;
        if (i > 0 && j > 0) {
            int pair_score = score_pair(scoring, a[i - 1], b[j - 1]);
            is_diagonal = score == scores[(i - 1) * width + j - 1] + pair_score;
        }
        if (is_diagonal) {
            top[length] = a[--i];
            bottom[length] = b[--j];
        } else if (i > 0 &&
                   score == scores[(i - 1) * width + j] + scoring.gap) {
            top[length] = a[--i];
            bottom[length] = '-';
        } else {
            top[length] = '-';
            bottom[length] = b[--j];
        }
        length++;
    }
    free(scores);
    top[length] = '\0';
    bottom[length] = '\0';
    reverse_string(top, length);
    reverse_string(bottom, length);
    return best_score;
}

static void read_line(char line[BUFFER_SIZE]) {
    if (fgets(line, BUFFER_SIZE, stdin) == NULL) {
        line[0] = '\0';
    }
    line[strcspn(line, "\r\n")] = '\0';
}

int main(void) {
    char header[BUFFER_SIZE], a[BUFFER_SIZE], b[BUFFER_SIZE];
    read_line(header);
    read_line(a);
    read_line(b);
    int match, mismatch, gap;
    if (sscanf(header, "%d %d %d", &match, &mismatch, &gap) != 3) {
        return EXIT_FAILURE;
    }

    Scoring scoring = {match, mismatch, gap};
    char top[2 * BUFFER_SIZE], bottom[2 * BUFFER_SIZE];
    int score = align_needleman_wunsch(a, b, scoring, top, bottom);
    printf("%d\n%s\n%s\n", score, top, bottom);
    return EXIT_SUCCESS;
}
