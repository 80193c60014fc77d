# Problem Collatza: wyznacza ciąg liczby n i najdłuższy z ciągów liczb 1..n.
# Wejście: dodatnia liczba całkowita n.
# Wyjście: ciąg; liczba jego kroków; początek i liczba kroków najdłuższego.


def compute_next_term(term: int) -> int:
    return term // 2 if term % 2 == 0 else 3 * term + 1


def collatz_sequence(start: int) -> list[int]:
    terms = [start]
    while terms[-1] != 1:
        terms.append(compute_next_term(terms[-1]))
    return terms


def find_longest_sequence(n: int) -> tuple[int, int]:
    step_counts = [0] * (n + 1)
    best_start = 1
    for start in range(2, n + 1):
        term = start
        step_count = 0
        while term >= start:
            term = compute_next_term(term)
            step_count += 1
        # Wyniki liczb mniejszych od start są już w tablicy.
        step_counts[start] = step_count + step_counts[term]
        if step_counts[start] > step_counts[best_start]:
            best_start = start
    return best_start, step_counts[best_start]


def main() -> None:
    n = int(input())
    terms = collatz_sequence(n)
    print(*terms)
    print(len(terms) - 1)
    print(*find_longest_sequence(n))


if __name__ == "__main__":
    main()
