# Ułamki łańcuchowe: rozwija ułamek m/n i oblicza jego redukty.
# Wejście: liczba ułamków, a potem pary m, n, gdzie n > 0.
# Wyjście: dla każdego ułamka wiersz wyrazów i wiersz reduktów.
import sys
from typing import NamedTuple


class Convergent(NamedTuple):
    p: int
    q: int


def expand_continued_fraction(m: int, n: int) -> list[int]:
    terms = []
    while n != 0:
        # Funkcja divmod zaokrągla iloraz w dół także dla ujemnego m.
        term, remainder = divmod(m, n)
        terms.append(term)
        m, n = n, remainder
    return terms


def compute_convergents(terms: list[int]) -> list[Convergent]:
    convergents = []
    # u i v to dwa ostatnie redukty, na początku umowne 0/1 i 1/0.
    u = Convergent(0, 1)
    v = Convergent(1, 0)
    for term in terms:
        u, v = v, Convergent(term * v.p + u.p, term * v.q + u.q)
        convergents.append(v)
    return convergents


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    query_count = next(numbers)
    for _ in range(query_count):
        m, n = next(numbers), next(numbers)
        terms = expand_continued_fraction(m, n)
        print(*terms)
        print(" ".join(f"{p}/{q}" for p, q in compute_convergents(terms)))


if __name__ == "__main__":
    main()
