# Palindromy: sprawdza, czy litery i cyfry tekstu czyta się wspak tak samo.
# Wejście: q, a potem q wierszy tekstu w UTF-8.
# Wyjście: TAK albo NIE dla każdego wiersza.
import sys


def is_palindrome(text: str) -> bool:
    left = 0
    right = len(text) - 1
    # Znaki poza przedziałem od left do right tworzą zgodne pary.
    while left < right:
        if text[left] != text[right]:
            return False
        left += 1
        right -= 1
    return True


def normalize_text(text: str) -> str:
    """Zostawia cyfry oraz litery zamienione na małe."""
    return "".join(filter(str.isalnum, text.lower()))


def main() -> None:
    sys.stdin.reconfigure(encoding="utf-8")
    query_count = int(sys.stdin.readline())
    for _ in range(query_count):
        text = normalize_text(sys.stdin.readline())
        print("TAK" if is_palindrome(text) else "NIE")


if __name__ == "__main__":
    main()
