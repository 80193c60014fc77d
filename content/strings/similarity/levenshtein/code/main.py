# Odległość Levenshteina: najmniej operacji zmieniających napis a w napis b.
# Wejście: dwa wiersze, a i b.
# Wyjście: odległość, a pod nią decyzje: = zostaw, Z zamień, U usuń, W wstaw.
import sys

KEEP = "="
REPLACE = "Z"
DELETE = "U"
INSERT = "W"


def compute_levenshtein(a: str, b: str) -> tuple[int, str]:
    """Zwraca odległość i ciąg decyzji, który ją osiąga."""
    previous = list(range(len(b) + 1))
    # moves[i][j] to ostatnia decyzja dla prefiksów o długościach i oraz j.
    moves = [INSERT * (len(b) + 1)]
    for i, source in enumerate(a, start=1):
        current = [i]
        row_moves = [DELETE]
        for j, target in enumerate(b, start=1):
            if source == target:
                cost, move = previous[j - 1], KEEP
            else:
                cost, move = previous[j - 1] + 1, REPLACE
            if previous[j] + 1 < cost:
                cost, move = previous[j] + 1, DELETE
            if current[j - 1] + 1 < cost:
                cost, move = current[j - 1] + 1, INSERT
            current.append(cost)
            row_moves.append(move)
        moves.append("".join(row_moves))
        previous = current
    return previous[-1], trace_script(moves, len(a), len(b))


def trace_script(moves: list[str], i: int, j: int) -> str:
    script = []
    while i > 0 or j > 0:
        move = moves[i][j]
        script.append(move)
        # Wstawienie nie zużywa znaku z a, usunięcie nie zużywa znaku z b.
        if move != INSERT:
            i -= 1
        if move != DELETE:
            j -= 1
    return "".join(reversed(script))


def main() -> None:
    a = sys.stdin.readline().rstrip("\r\n")
    b = sys.stdin.readline().rstrip("\r\n")
    distance, script = compute_levenshtein(a, b)
    print(distance)
    print(script)


if __name__ == "__main__":
    main()
