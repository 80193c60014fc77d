# Algorytm Duvala: rozkład Lyndona i minimalna rotacja napisu.
# Wejście: jeden wiersz małych liter od a do z.
# Wyjście: czynniki rozkładu, a pod nimi minimalna rotacja.
import sys


def find_lyndon_factors(text: str) -> list[str]:
    factors = []
    i = 0
    while i < len(text):
        k = i
        j = i + 1
        # Znaki od i do j - 1 powtarzają słowo Lyndona o długości j - k.
        while j < len(text) and text[j] >= text[k]:
            # Większy znak skleja cały fragment w jedno słowo Lyndona.
            k = k + 1 if text[j] == text[k] else i
            j += 1
        # Odcinamy pełne kopie, a niedokończoną przeczytamy od nowa.
        period = j - k
        while i <= k:
            factors.append(text[i : i + period])
            i += period
    return factors


def find_minimal_rotation(text: str) -> str:
    start = 0
    # Szukamy ostatniego czynnika, który zaczyna się w pierwszej połowie.
    for factor in find_lyndon_factors(text + text):
        if start + len(factor) >= len(text):
            break
        start += len(factor)
    return text[start:] + text[:start]


def main() -> None:
    text = sys.stdin.readline().strip()
    print(" ".join(find_lyndon_factors(text)))
    print(find_minimal_rotation(text))


if __name__ == "__main__":
    main()
