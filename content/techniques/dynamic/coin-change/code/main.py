# Wydawanie reszty metodą dynamiczną: najmniej monet o danej sumie.
# Wejście: n i kwota, a potem n dodatnich nominałów.
# Wyjście: liczba monet, a pod nią ich nominały, albo samo -1.
import sys


def make_change(coins: list[int], amount: int) -> list[int] | None:
    """Zwraca wydane monety albo None, gdy kwoty nie da się wydać."""
    # Tylu monet nie ma żaden zestaw, więc ta liczba zastępuje nieskończoność.
    unreachable = amount + 1
    fewest = [0] + [unreachable] * amount
    last_coin = [0] * (amount + 1)
    for x in range(1, amount + 1):
        for coin in coins:
            if coin <= x and fewest[x - coin] + 1 < fewest[x]:
                fewest[x] = fewest[x - coin] + 1
                last_coin[x] = coin
    if fewest[amount] == unreachable:
        return None

    change = []
    remaining = amount
    # Zapisany nominał prowadzi do kwoty, która wymaga o monetę mniej.
    while remaining > 0:
        change.append(last_coin[remaining])
        remaining -= last_coin[remaining]
    return change


def main() -> None:
    count, amount, *numbers = map(int, sys.stdin.read().split())
    change = make_change(numbers[:count], amount)
    if change is None:
        print(-1)
    else:
        print(len(change))
        print(*change)


if __name__ == "__main__":
    main()
