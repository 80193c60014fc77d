# Szyfr Vigenère'a: przesuwa litery według klucza. Kod służy do nauki.
# Wejście: klucz z liter, q, a potem q poleceń `E tekst` lub `D tekst`.
# Wyjście: szyfrogram (E) albo tekst jawny (D) dla każdego polecenia.
from itertools import cycle
from string import ascii_letters

ALPHABET_SIZE = 26
ENCRYPT = 1
DECRYPT = -1


def shift_letter(letter: str, shift: int) -> str:
    first = ord("A" if letter.isupper() else "a")
    return chr(first + (ord(letter) - first + shift) % ALPHABET_SIZE)


def apply_vigenere(text: str, key: str, direction: int) -> str:
    """Dodaje klucz do tekstu (ENCRYPT) albo go odejmuje (DECRYPT)."""
    shifts = cycle(ord(letter) - ord("A") for letter in key.upper())
    result = list(text)
    for i, character in enumerate(text):
        # Tylko litery zużywają klucz.
        if character in ascii_letters:
            result[i] = shift_letter(character, direction * next(shifts))
    return "".join(result)


def main() -> None:
    key = input().strip()
    query_count = int(input())
    for _ in range(query_count):
        mode, _, text = input().rstrip("\r").partition(" ")
        print(apply_vigenere(text, key, ENCRYPT if mode == "E" else DECRYPT))


if __name__ == "__main__":
    main()
