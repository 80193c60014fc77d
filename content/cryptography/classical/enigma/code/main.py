# Enigma I z reflektorem B: to samo ustawienie szyfruje i odszyfrowuje.
# Wejście: w pięciu wierszach wirniki, pierścienie, pozycje, łącznica, tekst.
# Wyjście: litery kolejno zapalonych lampek.
import sys

ALPHABET = "ABCDEFGHIJKLMNOPQRSTUVWXYZ"
LETTER_COUNT = len(ALPHABET)
WIRINGS = (
    "EKMFLGDQVZNTOWYHXUSPAIBRCJ",  # I
    "AJDKSIRUXBLHWTMCQGZNPYFVOE",  # II
    "BDFHJLCPRTXVZNYEIWGAKMUSQO",  # III
    "ESOVPZJAYQUIRHXLNFTGKDCMWB",  # IV
    "VZBRGITYUPSDNHLXAWMJQOFECK",  # V
)
NOTCHES = "QEVJZ"
REFLECTOR = "YRUHQSLDPXNGOKMIEBFZCWVJAT"


class Rotor:
    def __init__(self, number: int, ring: str, position: str) -> None:
        wiring = WIRINGS[number - 1]
        self.forward = [ALPHABET.index(letter) for letter in wiring]
        self.backward = [wiring.index(letter) for letter in ALPHABET]
        self.notch = ALPHABET.index(NOTCHES[number - 1])
        self.ring = ALPHABET.index(ring)
        self.position = ALPHABET.index(position)

    def is_at_notch(self) -> bool:
        return self.position == self.notch

    def advance_position(self) -> None:
        self.position = (self.position + 1) % LETTER_COUNT

    def map_signal(self, wiring: list[int], signal: int) -> int:
        # O tyle przewody są obrócone względem nieruchomych styków.
        offset = self.position - self.ring
        contact = wiring[(signal + offset) % LETTER_COUNT]
        return (contact - offset) % LETTER_COUNT


class Enigma:
    def __init__(self, rotors: list[Rotor], plug_pairs: list[str]) -> None:
        self._rotors = rotors
        self._plugboard = {letter: letter for letter in ALPHABET}
        for first, second in plug_pairs:
            self._plugboard[first] = second
            self._plugboard[second] = first

    def press_key(self, letter: str) -> str:
        self._step_rotors()
        signal = ALPHABET.index(self._plugboard[letter])
        for rotor in reversed(self._rotors):
            signal = rotor.map_signal(rotor.forward, signal)
        signal = ALPHABET.index(REFLECTOR[signal])
        for rotor in self._rotors:
            signal = rotor.map_signal(rotor.backward, signal)
        return self._plugboard[ALPHABET[signal]]

    def _step_rotors(self) -> None:
        left, middle, right = self._rotors
        if middle.is_at_notch():
            # Podwójny krok: środkowy wirnik rusza razem z lewym.
            left.advance_position()
            middle.advance_position()
        elif right.is_at_notch():
            middle.advance_position()
        right.advance_position()


def main() -> None:
    numbers = [int(token) for token in input().split()]
    rings = input()
    positions = input()
    rotors = [Rotor(numbers[i], rings[i], positions[i]) for i in range(3)]
    enigma = Enigma(rotors, input().split())
    text = sys.stdin.readline().strip()
    print("".join(enigma.press_key(letter) for letter in text))


if __name__ == "__main__":
    main()
