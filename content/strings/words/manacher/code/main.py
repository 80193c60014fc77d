# Algorytm Manachera: wszystkie palindromy w tekście w czasie liniowym.
# Wejście: jeden wiersz znaków ASCII.
# Wyjście: najdłuższy palindrom, a pod nim liczba wystąpień palindromów.
import sys


def compute_manacher_radii(text: str) -> list[int]:
    """Zwraca długości najdłuższych palindromów dla 2n + 1 środków."""
    t = "#" + "".join(character + "#" for character in text)
    radii: list[int] = []
    # Środek i ostatni indeks palindromu, który sięga najdalej w prawo.
    center = boundary = 0
    for i in range(len(t)):
        k = 0
        if i < boundary:
            # Odbiciu można ufać tylko do granicy.
            k = min(radii[2 * center - i], boundary - i)
        max_radius = min(i, len(t) - 1 - i)
        while k < max_radius and t[i - k - 1] == t[i + k + 1]:
            k += 1
        radii.append(k)
        if i + k > boundary:
            center, boundary = i, i + k
    return radii


def find_longest_palindrome(text: str, radii: list[int]) -> str:
    length = max(radii)
    start = (radii.index(length) - length) // 2
    return text[start : start + length]


def count_palindromes(radii: list[int]) -> int:
    return sum((radius + 1) // 2 for radius in radii)


def main() -> None:
    text = sys.stdin.readline().rstrip("\r\n")
    radii = compute_manacher_radii(text)
    print(find_longest_palindrome(text, radii))
    print(count_palindromes(radii))


if __name__ == "__main__":
    main()
