// Soundex: zamienia nazwisko na kod fonetyczny z litery i trzech cyfr.
// Wejście: q, a potem q wierszy z nazwiskami; liczą się tylko A–Z i a–z.
// Wyjście: kod każdego nazwiska w osobnym wierszu.
#include <ctype.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

// Wiersz mieści 100 znaków UTF-8, parę CR LF i kończące zero.
enum { CODE_LENGTH = 4, LINE_SIZE = 4 * 100 + 3 };

// Cyfry liter od A do Z. Zero oznacza literę spoza sześciu grup.
static const char DIGITS[] = "01230120022455012623010202";

void soundex(const char *name, char code[CODE_LENGTH + 1]) {
    // Zera, których nie zastąpi żadna cyfra, zostaną jako dopełnienie.
    strcpy(code, "0000");
    int length = 0;
    char previous = '0';
    for (size_t i = 0; name[i] != '\0' && length < CODE_LENGTH; i++) {
        int letter = toupper((unsigned char)name[i]);
        if (letter < 'A' || letter > 'Z') {
            continue;
        }
        char digit = DIGITS[letter - 'A'];
        if (length == 0) {
            code[length++] = (char)letter;
        } else if (digit != '0' && digit != previous) {
            code[length++] = digit;
        }
        // H i W, inaczej niż samogłoski, nie przerywają serii.
        if (letter != 'H' && letter != 'W') {
            previous = digit;
        }
    }
}

int main(void) {
    char line[LINE_SIZE];
    int q;
    if (!fgets(line, sizeof line, stdin) || sscanf(line, "%d", &q) != 1) {
        return EXIT_FAILURE;
    }
    char code[CODE_LENGTH + 1];
    for (int i = 0; i < q && fgets(line, sizeof line, stdin); i++) {
        soundex(line, code);
        puts(code);
    }
    return EXIT_SUCCESS;
}
