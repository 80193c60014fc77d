# L-system: rozwija aksjomat według reguł i zamienia wynik na odcinki.
# Wejście: liczba pokoleń, kąt, aksjomat, liczba reguł i pary: znak, zamiennik.
# Wyjście: rozwinięty napis, a pod nim odcinki x1 y1 x2 y2.
import math
import sys
from collections.abc import Iterator

Segment = tuple[float, float, float, float]


def expand_l_system(axiom: str, rules: dict[str, str], n: int) -> str:
    word = axiom
    for _ in range(n):
        # Powstaje nowy napis, więc wszystkie znaki zmieniają się naraz.
        word = "".join(rules.get(symbol, symbol) for symbol in word)
    return word


def trace_turtle(word: str, angle: float) -> Iterator[Segment]:
    """Nawiasy muszą być sparowane. Stos pamięta położenie i kierunek."""
    stack: list[tuple[float, float, float]] = []
    x, y, heading = 0.0, 0.0, 90.0
    for symbol in word:
        match symbol:
            case "F":
                next_x = x + math.cos(math.radians(heading))
                next_y = y + math.sin(math.radians(heading))
                yield x, y, next_x, next_y
                x, y = next_x, next_y
            case "+":
                heading += angle
            case "-":
                heading -= angle
            case "[":
                stack.append((x, y, heading))
            case "]":
                x, y, heading = stack.pop()


def main() -> None:
    tokens = iter(sys.stdin.read().split())
    n = int(next(tokens))
    angle = float(next(tokens))
    axiom = next(tokens)
    rule_count = int(next(tokens))
    rules = {}
    for _ in range(rule_count):
        symbol = next(tokens)
        rules[symbol] = next(tokens)
    word = expand_l_system(axiom, rules, n)
    print(word)
    for segment in trace_turtle(word, angle):
        print(" ".join(f"{coordinate:.4f}" for coordinate in segment))


if __name__ == "__main__":
    main()
