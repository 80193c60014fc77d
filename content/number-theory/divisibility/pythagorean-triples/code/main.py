# Trójki pitagorejskie: generuje je ze wzorów Euklidesa.
# Wejście: n, największa dozwolona przeciwprostokątna.
# Wyjście: liczba trójek, a pod nią trójki a < b < c, po jednej w wierszu.
from math import gcd


def pythagorean_triples(n: int) -> list[tuple[int, int, int]]:
    triples = []
    u = 2
    while u * u < n:
        for v in range(1, u):
            # Taka para dałaby wielokrotność innej trójki.
            if (u + v) % 2 == 0 or gcd(u, v) != 1:
                continue
            a, b = sorted((u * u - v * v, 2 * u * v))
            c = u * u + v * v
            # Dla c > n ta pętla nie wykona się ani razu.
            for k in range(1, n // c + 1):
                triples.append((k * a, k * b, k * c))
        u += 1
    return triples


def main() -> None:
    triples = pythagorean_triples(int(input()))
    print(len(triples))
    for triple in triples:
        print(*triple)


if __name__ == "__main__":
    main()
