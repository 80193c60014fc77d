# Algorytm żółwia i zająca: cykl w ciągu x, f(x), f(f(x)), ...
# Wejście: pierwszy wyraz oraz c i m ze wzoru f(x) = (x * x + c) mod m.
# Wyjście: długość ogona i długość cyklu.
import sys
from collections.abc import Callable


def find_cycle(f: Callable[[int], int], start: int) -> tuple[int, int]:
    """Zwraca długość ogona i długość cyklu."""
    tortoise = f(start)
    hare = f(f(start))
    while tortoise != hare:
        tortoise = f(tortoise)
        hare = f(f(hare))

    # Zając wyprzedza start o pełne okrążenia, więc w równym tempie
    # obaj dotrą do początku cyklu jednocześnie.
    tortoise = start
    tail_length = 0
    while tortoise != hare:
        tortoise = f(tortoise)
        hare = f(hare)
        tail_length += 1

    # Żółw stoi, a zając mierzy jedno okrążenie.
    hare = f(tortoise)
    cycle_length = 1
    while tortoise != hare:
        hare = f(hare)
        cycle_length += 1
    return tail_length, cycle_length


def main() -> None:
    start, increment, modulus = map(int, sys.stdin.read().split())
    print(*find_cycle(lambda x: (x * x + increment) % modulus, start))


if __name__ == "__main__":
    main()
