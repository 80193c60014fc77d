# Wyszukiwanie ternarne: minimum funkcji na przykładzie trasy ratownika.
# Wejście: odległości na lądzie, w wodzie i wzdłuż brzegu, dwie prędkości.
# Wyjście: najlepsze miejsce wejścia do wody i czas dotarcia do celu.
import sys
from collections.abc import Callable
from math import hypot

# Stała liczba iteracji kończy pętlę niezależnie od zaokrągleń.
ITERATION_COUNT = 100


def ternary_search(
    objective: Callable[[float], float], left: float, right: float
) -> float:
    for _ in range(ITERATION_COUNT):
        p = left + (right - left) / 3
        q = right - (right - left) / 3
        # Minimum nie leży za punktem o większej wartości.
        if objective(p) < objective(q):
            right = q
        else:
            left = p
    return (left + right) / 2


def main() -> None:
    numbers = map(float, sys.stdin.read().split())
    land, water, shore, run_speed, swim_speed = numbers

    def compute_time(x: float) -> float:
        return hypot(land, x) / run_speed + hypot(water, shore - x) / swim_speed

    best_x = ternary_search(compute_time, 0, shore)
    print(f"{best_x:.2f} {compute_time(best_x):.2f}")


if __name__ == "__main__":
    main()
