# Sumowanie Kahana: dodaje liczby, odzyskując błędy zaokrągleń.
# Wejście: n, a potem n liczb rzeczywistych.
# Wyjście: zwykła suma, a pod nią suma Kahana.
import sys
from collections.abc import Iterable


def compute_kahan_sum(values: Iterable[float]) -> float:
    total = 0.0
    compensation = 0.0
    for value in values:
        term = value + compensation
        next_total = total + term
        # W nawiasie jest to, o ile suma naprawdę urosła.
        compensation = term - (next_total - total)
        total = next_total
    return total


def compute_naive_sum(values: Iterable[float]) -> float:
    # Własna pętla, bo od Pythona 3.12 funkcja `sum` stosuje poprawkę.
    total = 0.0
    for value in values:
        total += value
    return total


def main() -> None:
    values = [float(token) for token in sys.stdin.read().split()[1:]]
    print(f"{compute_naive_sum(values):.6f}")
    print(f"{compute_kahan_sum(values):.6f}")


if __name__ == "__main__":
    main()
