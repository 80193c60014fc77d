# Algorytm Shift-And: wystąpienia wzorca, w którym ? to dowolny znak.
# Wejście: wiersz z tekstem i wiersz z wzorcem (od 1 do 64 znaków ASCII).
# Wyjście: liczba wystąpień, a pod nią ich początki liczone od 0.
import sys

WILDCARD = "?"


def search_shift_and(text: str, pattern: str) -> list[int]:
    # Bit j maski mówi, czy dany znak może stać na pozycji j wzorca.
    wildcard_mask = sum(
        1 << j for j, symbol in enumerate(pattern) if symbol == WILDCARD
    )
    masks = dict.fromkeys(pattern, wildcard_mask)
    for j, symbol in enumerate(pattern):
        masks[symbol] |= 1 << j

    match_bit = 1 << (len(pattern) - 1)
    positions = []
    # Bit j stanu: prefiks długości j + 1 pasuje do ostatnich znaków.
    state = 0
    for i, symbol in enumerate(text):
        state = ((state << 1) | 1) & masks.get(symbol, wildcard_mask)
        if state & match_bit:
            positions.append(i - len(pattern) + 1)
    return positions


def main() -> None:
    text = sys.stdin.readline().rstrip("\r\n")
    pattern = sys.stdin.readline().rstrip("\r\n")
    positions = search_shift_and(text, pattern)
    print(len(positions))
    print(*positions)


if __name__ == "__main__":
    main()
