# Entropia informacji: średnia liczba bitów, jaką niesie jeden znak tekstu.
# Wejście: wiersz znaków ASCII.
# Wyjście: entropia w bitach na znak, a pod nią liczba bitów całego tekstu.
import math
import sys
from collections import Counter


def compute_entropy(text: str) -> float:
    entropy = 0.0
    # Liczniki mają tylko znaki obecne w tekście, więc p jest dodatnie.
    for count in Counter(text).values():
        p = count / len(text)
        entropy += p * math.log2(1 / p)
    return entropy


def main() -> None:
    text = sys.stdin.readline().rstrip("\r\n")
    entropy = compute_entropy(text)
    print(f"{entropy:.4f}")
    print(f"{entropy * len(text):.4f}")


if __name__ == "__main__":
    main()
