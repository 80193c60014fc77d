# Najdłuższe wspólne podsłowo, czyli spójny fragment obu napisów.
# Wejście: dwa wiersze, a i b.
# Wyjście: długość podsłowa, a pod nią samo podsłowo.
import sys


def find_longest_common_substring(a: str, b: str) -> str:
    # suffix_lengths[j] to długość wspólnego sufiksu a[:i] oraz b[:j].
    suffix_lengths = [0] * (len(b) + 1)
    best_length = best_end = 0
    for i, character in enumerate(a, start=1):
        # Malejąco, bo pole j - 1 musi pochodzić z poprzedniego wiersza.
        for j in range(len(b), 0, -1):
            if character == b[j - 1]:
                suffix_lengths[j] = suffix_lengths[j - 1] + 1
            else:
                suffix_lengths[j] = 0
            if suffix_lengths[j] > best_length:
                best_length, best_end = suffix_lengths[j], i
    return a[best_end - best_length : best_end]


def main() -> None:
    a = sys.stdin.readline().rstrip("\r\n")
    b = sys.stdin.readline().rstrip("\r\n")
    substring = find_longest_common_substring(a, b)
    print(len(substring))
    print(substring)


if __name__ == "__main__":
    main()
