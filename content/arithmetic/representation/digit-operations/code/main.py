# Działania na cyfrach: rozkłada liczbę na cyfry dzieleniem przez 10.
# Wejście: q, a potem q liczb całkowitych.
# Wyjście: liczba cyfr, ich suma, pierwiastek cyfrowy i odwrócona liczba.
import sys


def count_digits(n: int) -> int:
    rest = abs(n)
    # Zaczynamy od 1, bo zero też ma jedną cyfrę.
    count = 1
    while rest >= 10:
        rest //= 10
        count += 1
    return count


def sum_digits(n: int) -> int:
    rest = abs(n)
    total = 0
    while rest > 0:
        total += rest % 10
        rest //= 10
    return total


def find_digital_root(n: int) -> int:
    root = abs(n)
    while root >= 10:
        root = sum_digits(root)
    return root


def reverse_digits(n: int) -> int:
    rest = abs(n)
    result = 0
    while rest > 0:
        # Mnożenie przez 10 robi na końcu miejsce na odciętą cyfrę.
        result = 10 * result + rest % 10
        rest //= 10
    return -result if n < 0 else result


def main() -> None:
    for n in map(int, sys.stdin.read().split()[1:]):
        root = find_digital_root(n)
        print(count_digits(n), sum_digits(n), root, reverse_digits(n))


if __name__ == "__main__":
    main()
