# Rekurencja: sumuje tablicę, skracając ją o element lub dzieląc na połowy.
# Wejście: n, a potem n liczb całkowitych.
# Wyjście: suma z pierwszej metody, a pod nią suma z drugiej.
import sys


def sum_prefix(values: list[int], count: int) -> int:
    """Sumuje count pierwszych elementów. Zajmuje count + 1 ramek stosu."""
    if count == 0:
        return 0
    return sum_prefix(values, count - 1) + values[count - 1]


def sum_range(values: list[int], left: int, right: int) -> int:
    """Sumuje fragment [left, right). Głębokość jest logarytmiczna."""
    if left == right:
        return 0
    # Jednego elementu nie da się podzielić na dwa krótsze fragmenty.
    if right - left == 1:
        return values[left]
    middle = (left + right) // 2
    return sum_range(values, left, middle) + sum_range(values, middle, right)


def main() -> None:
    count, *values = map(int, sys.stdin.read().split())
    # Domyślny limit tysiąca ramek nie wystarczyłby funkcji sum_prefix.
    sys.setrecursionlimit(sys.getrecursionlimit() + count)
    print(sum_prefix(values, count))
    print(sum_range(values, 0, count))


if __name__ == "__main__":
    main()
