# Poprawność nawiasowania: sprawdza stosem pary (), [] i {}.
# Wejście: jeden wiersz; znaki inne niż nawiasy są pomijane.
# Wyjście: TAK albo NIE i w drugim wierszu pozycja błędu, liczona od zera.
import sys

OPENING_BY_CLOSING = {")": "(", "]": "[", "}": "{"}


def find_bracket_error(text: str) -> int | None:
    """Zwraca pozycję błędnego nawiasu albo None, gdy błędu nie ma."""
    # Pozycje nawiasów, które czekają na zamknięcie.
    stack: list[int] = []
    for i, character in enumerate(text):
        if character in OPENING_BY_CLOSING.values():
            stack.append(i)
        elif character in OPENING_BY_CLOSING:
            if not stack or text[stack[-1]] != OPENING_BY_CLOSING[character]:
                return i
            stack.pop()
    return stack[-1] if stack else None


def main() -> None:
    error_index = find_bracket_error(sys.stdin.readline())
    if error_index is None:
        print("TAK")
    else:
        print("NIE")
        print(error_index)


if __name__ == "__main__":
    main()
