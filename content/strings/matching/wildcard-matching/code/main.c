// Dopasowanie wzorca, w którym ? zastępuje jeden znak, a * dowolny napis.
// Wejście: q, a potem q par wierszy: tekst i wzorzec.
// Wyjście: dla każdej pary TAK, jeśli pasuje cały tekst, albo NIE.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

// Bufor mieści też znaki CR i LF oraz kończące zero.
enum { MAX_LENGTH = 10000, BUFFER_SIZE = MAX_LENGTH + 3 };

bool match_wildcard(const char *text, const char *pattern) {
    const char *star = NULL;
    // Od tego miejsca tekstu przykładamy blok stojący za ostatnią gwiazdką.
    const char *block_start = text;
    while (*text != '\0') {
        if (*pattern == '*') {
            star = pattern;
            block_start = text;
            pattern++;
        } else if (*pattern == '?' || *pattern == *text) {
            text++;
            pattern++;
        } else if (star != NULL) {
            // Nawrót: ostatnia gwiazdka pochłania o jeden znak więcej.
            block_start++;
            text = block_start;
            pattern = star + 1;
        } else {
            return false;
        }
    }
    // Do pustej reszty tekstu pasują już tylko gwiazdki.
    while (*pattern == '*') {
        pattern++;
    }
    return *pattern == '\0';
}

static void read_line(char line[BUFFER_SIZE]) {
    if (fgets(line, BUFFER_SIZE, stdin) == NULL) {
        line[0] = '\0';
    }
    line[strcspn(line, "\r\n")] = '\0';
}

int main(void) {
    char header[BUFFER_SIZE], text[BUFFER_SIZE], pattern[BUFFER_SIZE];
    int query_count;
    read_line(header);
    if (sscanf(header, "%d", &query_count) != 1) {
        return EXIT_FAILURE;
    }
    for (int query = 0; query < query_count; query++) {
        read_line(text);
        read_line(pattern);
        puts(match_wildcard(text, pattern) ? "TAK" : "NIE");
    }
    return EXIT_SUCCESS;
}
