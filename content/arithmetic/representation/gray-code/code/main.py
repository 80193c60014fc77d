# Kod Graya: koduje i dekoduje liczby nieujemne.
# Wejście: długość słowa n, liczba q, a potem q liczb.
# Wyjście: słowa n-bitowe, potem każda liczba zakodowana i zdekodowana.
import sys


def to_gray(number: int) -> int:
    # Jedynka powstaje tam, gdzie bit różni się od lewego sąsiada.
    return number ^ (number >> 1)


def from_gray(code: int) -> int:
    # Bit liczby to XOR bitów kodu od tej samej pozycji wzwyż.
    number = 0
    while code > 0:
        number ^= code
        code >>= 1
    return number


def main() -> None:
    n, _, *values = map(int, sys.stdin.read().split())
    print(" ".join(f"{to_gray(i):0{n}b}" for i in range(1 << n)))
    for value in values:
        print(to_gray(value), from_gray(value))


if __name__ == "__main__":
    main()
