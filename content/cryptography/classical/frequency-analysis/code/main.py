# Analiza częstości: odgaduje klucz szyfru Cezara dla polskiego tekstu.
# Wejście: q, a potem q wierszy z szyfrogramami w ASCII.
# Wyjście: dla każdego szyfrogramu klucz, a pod nim odszyfrowany tekst.
import sys
from string import ascii_uppercase

LETTER_COUNT = 26
# Częstości liter od A do Z w promilach; Ą liczy się jako A, Ć jako C itd.
POLISH_FREQUENCIES = {
    "A": 104,
    "B": 18,
    "C": 44,
    "D": 33,
    "E": 92,
    "F": 2,
    "G": 15,
    "H": 10,
    "I": 88,
    "J": 22,
    "K": 35,
    "L": 49,
    "M": 32,
    "N": 53,
    "O": 78,
    "P": 31,
    "Q": 0,
    "R": 39,
    "S": 51,
    "T": 35,
    "U": 24,
    "V": 0,
    "W": 40,
    "X": 0,
    "Y": 38,
    "Z": 69,
}


def count_letters(text: str) -> list[int]:
    counts = [0] * LETTER_COUNT
    for character in text:
        if "A" <= character <= "Z":
            counts[ord(character) - ord("A")] += 1
    return counts


def score_key(counts: list[int], key: int) -> int:
    # Litera x tekstu jawnego występuje w szyfrogramie jako x + key.
    return sum(
        POLISH_FREQUENCIES[letter] * counts[(x + key) % LETTER_COUNT]
        for x, letter in enumerate(ascii_uppercase)
    )


def find_key_by_frequency(ciphertext: str) -> int:
    counts = count_letters(ciphertext)
    # Przy remisie max zwraca pierwszy, czyli najmniejszy klucz.
    return max(range(LETTER_COUNT), key=lambda key: score_key(counts, key))


def decrypt_caesar(ciphertext: str, key: int) -> str:
    shifted = ascii_uppercase[key:] + ascii_uppercase[:key]
    return ciphertext.translate(str.maketrans(shifted, ascii_uppercase))


def main() -> None:
    query_count = int(sys.stdin.readline())
    for _ in range(query_count):
        ciphertext = sys.stdin.readline().rstrip("\r\n").upper()
        key = find_key_by_frequency(ciphertext)
        print(key)
        print(decrypt_caesar(ciphertext, key))


if __name__ == "__main__":
    main()
