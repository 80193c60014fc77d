# Algorytm DPLL: rozstrzyga spełnialność formuły w postaci CNF.
# Wejście: n i m, a potem m klauzul zakończonych zerem; minus to negacja.
# Wyjście: TAK i wartości zmiennych od 1 do n albo NIE.
import sys

Formula = list[list[int]]


def dpll(formula: Formula) -> set[int] | None:
    """Zwraca literały, które wystarczą do spełnienia formuły."""
    if not formula:
        return set()
    for literal in choose_candidates(formula):
        model = dpll(simplify_formula(formula, literal))
        if model is not None:
            model.add(literal)
            return model
    return None


def choose_candidates(formula: Formula) -> list[int]:
    shortest = min(formula, key=len)
    # Klauzula pusta nie daje żadnej możliwości, a jednostkowa tylko jedną.
    if len(shortest) <= 1:
        return shortest
    literals = {literal for clause in formula for literal in clause}
    for literal in literals:
        # Negacji czystego literału nie trzeba próbować.
        if -literal not in literals:
            return [literal]
    return [shortest[0], -shortest[0]]


def simplify_formula(formula: Formula, literal: int) -> Formula:
    return [
        [other for other in clause if other != -literal]
        for clause in formula
        if literal not in clause
    ]


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    n, m = next(numbers), next(numbers)
    formula: Formula = [[] for _ in range(m)]
    for clause in formula:
        while literal := next(numbers):
            clause.append(literal)

    model = dpll(formula)

    if model is None:
        print("NIE")
    else:
        print("TAK")
        print(*(int(variable in model) for variable in range(1, n + 1)))


if __name__ == "__main__":
    main()
