# Anagramy: sprawdza przez zliczanie, czy dwa słowa mają te same litery.
# Wejście: q, a potem q par słów z małych liter od a do z.
# Wyjście: TAK albo NIE dla każdej pary.
import sys
from string import ascii_lowercase


def are_anagrams(first: str, second: str) -> bool:
    if len(first) != len(second):
        return False
    counts = dict.fromkeys(ascii_lowercase, 0)
    for letter in first:
        counts[letter] += 1
    for letter in second:
        if counts[letter] == 0:
            return False
        counts[letter] -= 1
    # Długości są równe, więc skoro liter nie zabrakło, żadna nie została.
    return True


def main() -> None:
    pair_count, *words = sys.stdin.read().split()
    for i in range(int(pair_count)):
        first, second = words[2 * i], words[2 * i + 1]
        print("TAK" if are_anagrams(first, second) else "NIE")


if __name__ == "__main__":
    main()
