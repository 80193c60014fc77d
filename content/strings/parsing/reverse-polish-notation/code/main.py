# Oblicza wartość wyrażenia w odwrotnej notacji polskiej.
# Wejście: q, a potem q wierszy z tokenami oddzielonymi spacjami.
# Wyjście: wartości wyrażeń; BRAK przy złym zapisie lub dzieleniu przez 0.
import operator

OPERATIONS = {
    "+": operator.add,
    "-": operator.sub,
    "*": operator.mul,
    "/": operator.truediv,
}


def evaluate_rpn(tokens: list[str]) -> float | None:
    stack: list[float] = []
    for token in tokens:
        if token not in OPERATIONS:
            stack.append(float(token))
            continue
        if len(stack) < 2:
            return None
        # Prawy argument trafił na stos później, więc schodzi pierwszy.
        right = stack.pop()
        left = stack.pop()
        if token == "/" and right == 0:
            return None
        stack.append(OPERATIONS[token](left, right))
    return stack[0] if len(stack) == 1 else None


def main() -> None:
    for _ in range(int(input())):
        value = evaluate_rpn(input().split())
        print("BRAK" if value is None else f"{value:.4f}")


if __name__ == "__main__":
    main()
