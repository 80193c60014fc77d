# Zachłanne wydawanie reszty: zawsze największy nominał, który się mieści.
# Wejście: n (co najmniej 1) i kwota, a potem n różnych dodatnich nominałów.
# Wyjście: liczba monet i wiersze „nominał sztuki” albo BRAK.
import sys


def make_greedy_change(
    denominations: list[int], amount: int
) -> dict[int, int] | None:
    """Zwraca liczby sztuk użytych nominałów, od największego.

    Zwraca None, gdy metoda utknie, choć inny zestaw monet może istnieć.
    """
    change = {}
    remaining = amount
    for denomination in sorted(denominations, reverse=True):
        # Jedno dzielenie zastępuje wielokrotne odejmowanie tej samej monety.
        count, remaining = divmod(remaining, denomination)
        if count > 0:
            change[denomination] = count
    return change if remaining == 0 else None


def main() -> None:
    n, amount, *numbers = map(int, sys.stdin.read().split())
    change = make_greedy_change(numbers[:n], amount)
    if change is None:
        print("BRAK")
        return
    print(sum(change.values()))
    for denomination, count in change.items():
        print(denomination, count)


if __name__ == "__main__":
    main()
