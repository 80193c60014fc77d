// Porządek leksykograficzny: porównuje napisy według kodów znaków.
// Wejście: q, a potem q par napisów, każdy napis w osobnym wierszu.
// Wyjście: znak <, = albo > dla każdej pary.
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define MAX_LENGTH 100000

static const char RELATION_SYMBOLS[] = "<=>";

// Zwraca -1, gdy first < second, 1, gdy first > second, a inaczej 0.
int compare_texts(const char *first, const char *second) {
    size_t i = 0;
    while (first[i] != '\0' && first[i] == second[i]) {
        i++;
    }
    if (first[i] == second[i]) {
        return 0;
    }
    // Zero kończące napis jest najmniejszym z bajtów bez znaku, więc prefiks
    // wypada przed dłuższym napisem bez porównywania długości.
    return (unsigned char)first[i] < (unsigned char)second[i] ? -1 : 1;
}

static void read_line(char line[], int capacity) {
    if (fgets(line, capacity, stdin) == NULL) {
        line[0] = '\0';
    }
    line[strcspn(line, "\r\n")] = '\0';
}

int main(void) {
    static char first[MAX_LENGTH + sizeof "\r\n"];
    static char second[MAX_LENGTH + sizeof "\r\n"];
    char header[32];
    read_line(header, sizeof header);
    int pair_count = atoi(header);
    for (int i = 0; i < pair_count; i++) {
        read_line(first, sizeof first);
        read_line(second, sizeof second);
        printf("%c\n", RELATION_SYMBOLS[compare_texts(first, second) + 1]);
    }
    return EXIT_SUCCESS;
}
