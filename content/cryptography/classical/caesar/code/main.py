# Szyfr Cezara: przesuwa litery łacińskie o k miejsc. Kod służy do nauki.
# Wejście: klucz k, a w drugim wierszu tekst.
# Wyjście: szyfrogram, a pod nim wynik jego odszyfrowania.
import sys

ALPHABET_SIZE = 26


def shift_character(character: str, shift: int) -> str:
    if "A" <= character <= "Z":
        first = ord("A")
    elif "a" <= character <= "z":
        first = ord("a")
    else:
        return character
    # W Pythonie reszta z dzielenia przez 26 nigdy nie jest ujemna.
    return chr(first + (ord(character) - first + shift) % ALPHABET_SIZE)


def encrypt_caesar(text: str, key: int) -> str:
    return "".join(shift_character(character, key) for character in text)


def decrypt_caesar(text: str, key: int) -> str:
    return encrypt_caesar(text, -key)


def main() -> None:
    key = int(sys.stdin.readline())
    text = sys.stdin.readline().rstrip("\r\n")
    ciphertext = encrypt_caesar(text, key)
    print(ciphertext)
    print(decrypt_caesar(ciphertext, key))


if __name__ == "__main__":
    main()
