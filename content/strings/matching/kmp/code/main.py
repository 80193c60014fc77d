# Algorytm Knutha-Morrisa-Pratta: wszystkie wystąpienia wzorca w tekście.
# Wejście: wiersz z tekstem i wiersz z niepustym wzorcem (ASCII).
# Wyjście: liczba wystąpień, a pod nią ich początki liczone od 0.
import sys


def advance_match(
    pattern: str, prefix: list[int], matched: int, symbol: str
) -> int:
    """Zwraca długość dopasowania po przeczytaniu kolejnego znaku."""
    # Próbujemy przedłużyć coraz krótsze prefikso-sufiksy.
    while matched > 0 and pattern[matched] != symbol:
        matched = prefix[matched - 1]
    return matched + 1 if pattern[matched] == symbol else 0


def compute_prefix_function(pattern: str) -> list[int]:
    prefix = [0] * len(pattern)
    for i in range(1, len(pattern)):
        prefix[i] = advance_match(pattern, prefix, prefix[i - 1], pattern[i])
    return prefix


def search_kmp(text: str, pattern: str) -> list[int]:
    prefix = compute_prefix_function(pattern)
    positions = []
    matched = 0
    for i, symbol in enumerate(text):
        matched = advance_match(pattern, prefix, matched, symbol)
        if matched == len(pattern):
            positions.append(i - matched + 1)
            # Koniec tego wystąpienia może być początkiem następnego.
            matched = prefix[-1]
    return positions


def main() -> None:
    text = sys.stdin.readline().rstrip("\r\n")
    pattern = sys.stdin.readline().rstrip("\r\n")
    positions = search_kmp(text, pattern)
    print(len(positions))
    print(*positions)


if __name__ == "__main__":
    main()
