# Najdłuższy wspólny podciąg dwóch napisów (przerwy są dozwolone).
# Wejście: dwa wiersze, a i b.
# Wyjście: długość podciągu, a pod nią sam podciąg.
import sys


def find_lcs(a: str, b: str) -> str:
    # lengths[i][j] to wynik dla prefiksów a[:i] oraz b[:j].
    lengths = [[0] * (len(b) + 1) for _ in range(len(a) + 1)]
    for i in range(1, len(a) + 1):
        for j in range(1, len(b) + 1):
            if a[i - 1] == b[j - 1]:
                lengths[i][j] = lengths[i - 1][j - 1] + 1
            else:
                lengths[i][j] = max(lengths[i - 1][j], lengths[i][j - 1])

    # Wracając od ostatniego pola, poznajemy znaki podciągu od końca.
    characters = []
    i, j = len(a), len(b)
    while i > 0 and j > 0:
        if a[i - 1] == b[j - 1]:
            characters.append(a[i - 1])
            i -= 1
            j -= 1
        elif lengths[i - 1][j] >= lengths[i][j - 1]:
            i -= 1
        else:
            j -= 1
    return "".join(reversed(characters))


def main() -> None:
    a = sys.stdin.readline().rstrip("\r\n")
    b = sys.stdin.readline().rstrip("\r\n")
    subsequence = find_lcs(a, b)
    print(len(subsequence))
    print(subsequence)


if __name__ == "__main__":
    main()
