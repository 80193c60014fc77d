# Szyfr podstawieniowy: zamienia litery według tablicy. Kod służy do nauki.
# Wejście: klucz (pary albo 26 liter), q i q poleceń `E tekst` lub `D tekst`.
# Wyjście: tekst zaszyfrowany (E) lub odszyfrowany (D) dla każdego polecenia.
from string import ascii_lowercase, ascii_uppercase


def substitute_letters(text: str, alphabet: str) -> str:
    result = list(text)
    for i, character in enumerate(text):
        if character in ascii_uppercase:
            result[i] = alphabet[ord(character) - ord("A")]
        elif character in ascii_lowercase:
            result[i] = alphabet[ord(character) - ord("a")].lower()
    return "".join(result)


def invert_alphabet(alphabet: str) -> str:
    """Zwraca alfabet, który cofa podstawienie."""
    inverse = dict(zip(alphabet, ascii_uppercase, strict=True))
    return "".join(inverse[letter] for letter in ascii_uppercase)


def expand_pairs(key: str) -> str:
    """Buduje alfabet szyfrowy z klucza takiego jak GA-DE-RY-PO-LU-KI."""
    alphabet = list(ascii_uppercase)
    for first, second in key.split("-"):
        alphabet[ord(first) - ord("A")] = second
        alphabet[ord(second) - ord("A")] = first
    return "".join(alphabet)


def main() -> None:
    key = input().strip()
    alphabet = expand_pairs(key) if "-" in key else key
    inverse = invert_alphabet(alphabet)
    query_count = int(input())
    for _ in range(query_count):
        mode, _, text = input().rstrip("\r").partition(" ")
        print(substitute_letters(text, alphabet if mode == "E" else inverse))


if __name__ == "__main__":
    main()
