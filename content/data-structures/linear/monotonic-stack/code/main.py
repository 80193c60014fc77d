# Stos monotoniczny: najbliższy wyższy słupek i największy prostokąt.
# Wejście: n, a potem n nieujemnych wysokości słupków.
# Wyjście: indeksy najbliższych wyższych po prawej (lub -1), potem pole.
import sys


def find_next_greater(values: list[int]) -> list[int]:
    next_greater = [-1] * len(values)
    # Indeksy bez odpowiedzi; ich wartości nie rosną w stronę szczytu.
    stack: list[int] = []
    for i, value in enumerate(values):
        while stack and values[stack[-1]] < value:
            next_greater[stack.pop()] = i
        stack.append(i)
    return next_greater


def find_largest_area(heights: list[int]) -> int:
    largest_area = 0
    stack: list[int] = []
    # Wartownik o wysokości 0 rozlicza słupki pozostałe na stosie.
    for right, height in enumerate([*heights, 0]):
        while stack and heights[stack[-1]] > height:
            top = stack.pop()
            # Prostokąt sięga w lewo do słupka odsłoniętego na szczycie.
            left = stack[-1] if stack else -1
            largest_area = max(largest_area, heights[top] * (right - left - 1))
        stack.append(right)
    return largest_area


def main() -> None:
    _, *heights = map(int, sys.stdin.read().split())
    print(*find_next_greater(heights))
    print(find_largest_area(heights))


if __name__ == "__main__":
    main()
