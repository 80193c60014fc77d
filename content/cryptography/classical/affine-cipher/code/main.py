# Szyfr afiniczny: zamienia literę x na (ax + b) mod 26. Kod służy do nauki.
# Wejście: a i b, potem q oraz q poleceń `E tekst` lub `D tekst`.
# Wyjście: wynik każdego polecenia albo BRAK, gdy klucza nie da się odwrócić.
from string import ascii_letters
from typing import NamedTuple

ALPHABET_SIZE = 26


class Key(NamedTuple):
    a: int
    b: int


def apply_affine(text: str, key: Key) -> str:
    result = list(text)
    for i, character in enumerate(text):
        if character in ascii_letters:
            first = ord("A" if character.isupper() else "a")
            x = ord(character) - first
            result[i] = chr(first + (key.a * x + key.b) % ALPHABET_SIZE)
    return "".join(result)


def invert_key(key: Key) -> Key | None:
    """Zwraca klucz odszyfrowujący albo None, gdy a nie ma odwrotności."""
    for c in range(1, ALPHABET_SIZE):
        if key.a * c % ALPHABET_SIZE == 1:
            return Key(c, c * (ALPHABET_SIZE - key.b) % ALPHABET_SIZE)
    return None


def main() -> None:
    key = Key(*map(int, input().split()))
    inverse = invert_key(key)
    if inverse is None:
        print("BRAK")
        return
    query_count = int(input())
    for _ in range(query_count):
        mode, _, text = input().rstrip("\r").partition(" ")
        print(apply_affine(text, key if mode == "E" else inverse))


if __name__ == "__main__":
    main()
