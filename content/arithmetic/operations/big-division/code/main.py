# Dzielenie pisemne dużych liczb, zapisanych od cyfry jedności.
# Wejście: nieujemna dzielna i nieujemny dzielnik w osobnych wierszach.
# Wyjście: iloraz, a pod nim reszta, albo BRAK dla dzielnika 0.


def divide_big(a: list[int], b: list[int]) -> tuple[list[int], list[int]]:
    """Dzielnik b musi być dodatni i nie może mieć zer wiodących."""
    quotient = [0] * len(a)
    remainder = [0]
    for i in reversed(range(len(a))):
        # Nowa cyfra jedności przesuwa pozostałe, czyli mnoży je przez 10.
        remainder.insert(0, a[i])
        trim_zeros(remainder)
        # Reszta jest mniejsza od 10 * b, więc odejmiemy najwyżej 9 razy.
        while not is_less(remainder, b):
            subtract_in_place(remainder, b)
            quotient[i] += 1
    trim_zeros(quotient)
    return quotient, remainder


def is_less(a: list[int], b: list[int]) -> bool:
    if len(a) != len(b):
        return len(a) < len(b)
    return a[::-1] < b[::-1]


def subtract_in_place(a: list[int], b: list[int]) -> None:
    borrow = 0
    for i, digit in enumerate(a):
        column = digit - (b[i] if i < len(b) else 0) - borrow
        borrow = 1 if column < 0 else 0
        a[i] = column + 10 * borrow
    trim_zeros(a)


def trim_zeros(digits: list[int]) -> None:
    while len(digits) > 1 and digits[-1] == 0:
        digits.pop()


def read_number() -> list[int]:
    digits = [int(symbol) for symbol in reversed(input().strip())]
    trim_zeros(digits)
    return digits


def print_number(digits: list[int]) -> None:
    print(*reversed(digits), sep="")


def main() -> None:
    a = read_number()
    b = read_number()
    if b == [0]:
        print("BRAK")
        return
    quotient, remainder = divide_big(a, b)
    print_number(quotient)
    print_number(remainder)


if __name__ == "__main__":
    main()
