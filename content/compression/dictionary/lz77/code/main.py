# Algorytm LZ77: kompresja z oknem przesuwnym i dekompresja.
# Wejście: rozmiar okna i limit długości dopasowania, niżej tekst (ASCII).
# Wyjście: trójki (odległość,długość,znak), a pod nimi zdekodowany tekst.
import sys
from typing import NamedTuple


class Token(NamedTuple):
    distance: int
    length: int
    symbol: str


def measure_match(text: str, source: int, target: int, limit: int) -> int:
    # Źródło może zachodzić na kodowany fragment.
    for length in range(limit):
        if text[source + length] != text[target + length]:
            return length
    return limit


def encode_lz77(text: str, window_size: int, max_length: int) -> list[Token]:
    tokens = []
    i = 0
    while i < len(text):
        # Ostatni znak tekstu zostawiamy na zamknięcie trójki.
        limit = min(max_length, len(text) - 1 - i)
        best = Token(0, 0, text[i])
        for distance in range(1, min(window_size, i) + 1):
            length = measure_match(text, i - distance, i, limit)
            if length > best.length:
                best = Token(distance, length, text[i + length])
        tokens.append(best)
        i += best.length + 1
    return tokens


def decode_lz77(tokens: list[Token]) -> str:
    symbols: list[str] = []
    for distance, length, symbol in tokens:
        # Po jednym znaku, bo kopia może czytać to, co sama dopisała.
        for _ in range(length):
            symbols.append(symbols[-distance])
        symbols.append(symbol)
    return "".join(symbols)


def main() -> None:
    window_size, max_length = map(int, sys.stdin.readline().split())
    text = sys.stdin.readline().rstrip("\r\n")
    tokens = encode_lz77(text, window_size, max_length)
    print(" ".join(f"({d},{k},{c})" for d, k, c in tokens))
    print(decode_lz77(tokens))


if __name__ == "__main__":
    main()
