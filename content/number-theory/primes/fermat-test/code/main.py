# Test Fermata: szuka losowej podstawy, która dowodzi złożoności liczby.
# Wejście: q, a potem q liczb od 1 do 10^18.
# Wyjście: dla każdej liczby TAK (prawdopodobnie pierwsza) albo NIE.
import sys

TRIAL_COUNT = 20
SEED = 12345


# Liczba Carmichaela może przejść wszystkie próby, choć jest złożona.
def fermat_test(n: int, trial_count: int, seed: int) -> bool:
    if n < 4:
        return n > 1
    state = seed
    for _ in range(trial_count):
        # Generator MINSTD wybiera podstawę od 2 do n - 2.
        state = state * 48271 % 2147483647
        base = 2 + state % (n - 3)
        if pow(base, n - 1, n) != 1:
            return False
    return True


def main() -> None:
    _, *numbers = map(int, sys.stdin.read().split())
    for n in numbers:
        print("TAK" if fermat_test(n, TRIAL_COUNT, SEED) else "NIE")


if __name__ == "__main__":
    main()
