# ISBN i EAN-13: sprawdza numery i zamienia ISBN-10 na ISBN-13.
# Wejście: q, a potem q wierszy z numerami (spacje i kreski są pomijane).
# Wyjście: dla każdego numeru jego 13 cyfr albo NIE, gdy jest błędny.
import re


def compute_ean_check_digit(digits: str) -> int:
    values = [int(digit) for digit in digits[:12]]
    total = sum(values[0::2]) + 3 * sum(values[1::2])
    return (10 - total % 10) % 10


def is_valid_ean13(ean: str) -> bool:
    if not re.fullmatch("[0-9]{13}", ean):
        return False
    return compute_ean_check_digit(ean) == int(ean[-1])


def is_valid_isbn10(isbn: str) -> bool:
    if not re.fullmatch("[0-9]{9}[0-9Xx]", isbn):
        return False
    # Jedyną dozwoloną literą jest końcowe X, które oznacza 10.
    values = [int(symbol) if symbol.isdigit() else 10 for symbol in isbn]
    return sum((10 - i) * value for i, value in enumerate(values)) % 11 == 0


def convert_to_isbn13(isbn: str) -> str:
    # Stary znak kontrolny pochodzi z innego wzoru, więc go odrzucamy.
    digits = "978" + isbn[:9]
    return f"{digits}{compute_ean_check_digit(digits)}"


def main() -> None:
    for _ in range(int(input())):
        number = re.sub(r"[ \r-]", "", input())
        if is_valid_isbn10(number):
            print(convert_to_isbn13(number))
        else:
            print(number if is_valid_ean13(number) else "NIE")


if __name__ == "__main__":
    main()
