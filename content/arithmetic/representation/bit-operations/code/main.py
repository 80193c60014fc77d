# Operacje bitowe: odczyt i zmiana bitu oraz zliczanie jedynek.
# Wejście: q, a potem q par: 32-bitowa liczba x i numer bitu k (0–30).
# Wyjście: bit; x po jego ustawieniu, wyzerowaniu, odwróceniu; liczba jedynek.
import sys


def get_bit(x: int, k: int) -> int:
    return (x >> k) & 1


def set_bit(x: int, k: int) -> int:
    return x | (1 << k)


def clear_bit(x: int, k: int) -> int:
    return x & ~(1 << k)


def toggle_bit(x: int, k: int) -> int:
    return x ^ (1 << k)


def count_ones(x: int) -> int:
    # Bez obcięcia do 32 bitów liczba ujemna nigdy nie doszłaby do zera.
    bits = x & 0xFFFFFFFF
    count = 0
    while bits != 0:
        # Usuwamy najmłodszą jedynkę.
        bits &= bits - 1
        count += 1
    return count


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    for _ in range(next(numbers)):
        x, k = next(numbers), next(numbers)
        changed = set_bit(x, k), clear_bit(x, k), toggle_bit(x, k)
        print(get_bit(x, k), *changed, count_ones(x))


if __name__ == "__main__":
    main()
