// Enigma I z reflektorem B: to samo ustawienie szyfruje i odszyfrowuje.
// Wejście: w pięciu wierszach wirniki, pierścienie, pozycje, łącznica, tekst.
// Wyjście: litery kolejno zapalonych lampek.
#include <ctype.h>
#include <stdio.h>
#include <stdlib.h>

#define LETTER_COUNT 26
#define ROTOR_COUNT 3
#define LINE_SIZE 128

static const char *const WIRINGS[] = {
    "EKMFLGDQVZNTOWYHXUSPAIBRCJ", // I
    "AJDKSIRUXBLHWTMCQGZNPYFVOE", // II
    "BDFHJLCPRTXVZNYEIWGAKMUSQO", // III
    "ESOVPZJAYQUIRHXLNFTGKDCMWB", // IV
    "VZBRGITYUPSDNHLXAWMJQOFECK", // V
};
static const char NOTCHES[] = "QEVJZ";
static const char REFLECTOR[] = "YRUHQSLDPXNGOKMIEBFZCWVJAT";

typedef struct {
    int forward[LETTER_COUNT];
    int backward[LETTER_COUNT];
    int notch;
    int ring;
    int position;
} Rotor;

typedef struct {
    Rotor rotors[ROTOR_COUNT];
    int plugboard[LETTER_COUNT];
} Enigma;

Rotor create_rotor(int number, char ring, char position) {
    Rotor rotor;
    for (int i = 0; i < LETTER_COUNT; i++) {
        rotor.forward[i] = WIRINGS[number - 1][i] - 'A';
        rotor.backward[rotor.forward[i]] = i;
    }
    rotor.notch = NOTCHES[number - 1] - 'A';
    rotor.ring = ring - 'A';
    rotor.position = position - 'A';
    return rotor;
}

// Pary w napisie plug_pairs są rozdzielone spacjami.
void set_plugboard(Enigma *enigma, const char *plug_pairs) {
    for (int i = 0; i < LETTER_COUNT; i++) {
        enigma->plugboard[i] = i;
    }
    char first;
    char second;
    int read_count;
    while (sscanf(plug_pairs, " %c%c%n", &first, &second, &read_count) == 2) {
        enigma->plugboard[first - 'A'] = second - 'A';
        enigma->plugboard[second - 'A'] = first - 'A';
        plug_pairs += read_count;
    }
}

static void advance_position(Rotor *rotor) {
    rotor->position = (rotor->position + 1) % LETTER_COUNT;
}

static int map_signal(const Rotor *rotor, const int wiring[], int signal) {
    // O tyle przewody są obrócone względem nieruchomych styków.
    int offset = rotor->position - rotor->ring;
    int contact = wiring[(signal + offset + LETTER_COUNT) % LETTER_COUNT];
    return (contact - offset + LETTER_COUNT) % LETTER_COUNT;
}

static void step_rotors(Rotor *left, Rotor *middle, Rotor *right) {
    if (middle->position == middle->notch) {
        // Podwójny krok: środkowy wirnik rusza razem z lewym.
        advance_position(left);
        advance_position(middle);
    } else if (right->position == right->notch) {
        advance_position(middle);
    }
    advance_position(right);
}

char press_key(Enigma *enigma, char letter) {
    Rotor *rotors = enigma->rotors;
    step_rotors(&rotors[0], &rotors[1], &rotors[2]);
    int signal = enigma->plugboard[letter - 'A'];
    for (int i = ROTOR_COUNT - 1; i >= 0; i--) {
        signal = map_signal(&rotors[i], rotors[i].forward, signal);
    }
    signal = REFLECTOR[signal] - 'A';
    for (int i = 0; i < ROTOR_COUNT; i++) {
        signal = map_signal(&rotors[i], rotors[i].backward, signal);
    }
    return (char)('A' + enigma->plugboard[signal]);
}

int main(void) {
    int numbers[ROTOR_COUNT];
    char rings[LINE_SIZE];
    char positions[LINE_SIZE];
    char plug_pairs[LINE_SIZE];
    if (scanf("%d %d %d ", &numbers[0], &numbers[1], &numbers[2]) != 3 ||
        fgets(rings, sizeof rings, stdin) == NULL ||
        fgets(positions, sizeof positions, stdin) == NULL ||
        fgets(plug_pairs, sizeof plug_pairs, stdin) == NULL) {
        return EXIT_FAILURE;
    }
    Enigma enigma;
    for (int i = 0; i < ROTOR_COUNT; i++) {
        enigma.rotors[i] = create_rotor(numbers[i], rings[i], positions[i]);
    }
    set_plugboard(&enigma, plug_pairs);
    for (int letter = getchar(); isupper(letter); letter = getchar()) {
        putchar(press_key(&enigma, (char)letter));
    }
    putchar('\n');
    return EXIT_SUCCESS;
}
