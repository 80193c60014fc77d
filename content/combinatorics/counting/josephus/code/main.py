# Problem Józefa Flawiusza: rozstrzyga wyliczankę do k w kręgu n osób.
# Wejście: dodatnie liczby n i k.
# Wyjście: numer zwycięzcy, a pod nim kolejność opuszczania kręgu.
import sys


def find_josephus_survivor(n: int, k: int) -> int:
    index = 0
    # Mniejszy krąg zaczyna się k miejsc za początkiem większego.
    for size in range(2, n + 1):
        index = (index + k) % size
    return index + 1


def find_josephus_order(n: int, k: int) -> list[int]:
    circle = list(range(1, n + 1))
    order = []
    index = 0
    while circle:
        # Osoba zaczynająca też się liczy, stąd przesunięcie o k - 1.
        index = (index + k - 1) % len(circle)
        order.append(circle.pop(index))
    return order


def main() -> None:
    n, k = map(int, sys.stdin.read().split())
    print(find_josephus_survivor(n, k))
    print(*find_josephus_order(n, k))


if __name__ == "__main__":
    main()
