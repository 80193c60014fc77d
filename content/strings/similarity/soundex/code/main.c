// Soundex: zamienia nazwisko na kod fonetyczny z litery i trzech cyfr.
// Wejście: q, a potem q niepustych nazwisk z liter A–Z dowolnej wielkości.
// Wyjście: kod każdego nazwiska w osobnym wierszu.
#include <ctype.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

enum { CODE_LENGTH = 4, MAX_NAME_LENGTH = 100 };

// Cyfry liter od A do Z. Zero oznacza literę spoza sześciu grup.
static const char DIGITS[] = "01230120022455012623010202";

void soundex(const char *name, char code[CODE_LENGTH + 1]) {
    // Zera, których nie zastąpi żadna cyfra, zostaną jako dopełnienie.
    strcpy(code, "0000");
    code[0] = (char)toupper((unsigned char)name[0]);
    int length = 1;
    char previous = DIGITS[code[0] - 'A'];
    for (size_t i = 1; name[i] != '\0' && length < CODE_LENGTH; i++) {
        int letter = toupper((unsigned char)name[i]);
        // H i W, inaczej niż samogłoski, nie przerywają serii.
        if (letter == 'H' || letter == 'W') {
            continue;
        }
        char digit = DIGITS[letter - 'A'];
        if (digit != '0' && digit != previous) {
            code[length++] = digit;
        }
        previous = digit;
    }
}

int main(void) {
    int q;
    if (scanf("%d", &q) != 1) {
        return EXIT_FAILURE;
    }
    char name[MAX_NAME_LENGTH + 1];
    char code[CODE_LENGTH + 1];
    for (int i = 0; i < q && scanf("%100s", name) == 1; i++) {
        soundex(name, code);
        puts(code);
    }
    return EXIT_SUCCESS;
}
