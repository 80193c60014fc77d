# Kodowanie Move-To-Front: zamienia znaki na indeksy i z powrotem.
# Wejście: wiersz z alfabetem (ASCII) i wiersz z tekstem nad tym alfabetem.
# Wyjście: indeksy liczone od 0, a pod nimi zdekodowany tekst.
import sys


def move_to_front(symbols: list[str], index: int) -> None:
    """Pozostałe znaki zachowują wzajemną kolejność."""
    symbols.insert(0, symbols.pop(index))


def encode_mtf(alphabet: str, text: str) -> list[int]:
    symbols = list(alphabet)
    indexes = []
    for symbol in text:
        index = symbols.index(symbol)
        indexes.append(index)
        move_to_front(symbols, index)
    return indexes


def decode_mtf(alphabet: str, indexes: list[int]) -> str:
    # Zaczynamy od tej samej listy co koder i powtarzamy jego ruchy.
    symbols = list(alphabet)
    decoded = []
    for index in indexes:
        decoded.append(symbols[index])
        move_to_front(symbols, index)
    return "".join(decoded)


def main() -> None:
    alphabet = sys.stdin.readline().rstrip("\r\n")
    text = sys.stdin.readline().rstrip("\r\n")
    indexes = encode_mtf(alphabet, text)
    print(*indexes)
    print(decode_mtf(alphabet, indexes))


if __name__ == "__main__":
    main()
