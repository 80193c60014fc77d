# Algorytm Gale'a-Shapleya: stabilne skojarzenie najlepsze dla studentów.
# Wejście: n, potem n rankingów studentów i n rankingów firm.
# Wyjście: firmy przydzielone kolejnym studentom.
import sys

NONE = -1


def gale_shapley(
    student_preferences: list[list[int]], company_preferences: list[list[int]]
) -> list[int]:
    n = len(student_preferences)
    # Pozycje w rankingach pozwalają porównać kandydatów w stałym czasie.
    ranks = [invert_permutation(ranking) for ranking in company_preferences]
    choices = [iter(ranking) for ranking in student_preferences]
    student_of_company = [NONE] * n
    for student in range(n):
        proposer = student
        while proposer != NONE:
            company = next(choices[proposer])
            current = student_of_company[company]
            rank = ranks[company]
            if current == NONE or rank[proposer] < rank[current]:
                student_of_company[company] = proposer
                # Dalej szuka wyparty kandydat, jeśli taki był.
                proposer = current
    return invert_permutation(student_of_company)


def invert_permutation(permutation: list[int]) -> list[int]:
    inverse = [0] * len(permutation)
    for index, value in enumerate(permutation):
        inverse[value] = index
    return inverse


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    n = next(numbers)
    rankings = [[next(numbers) for _ in range(n)] for _ in range(2 * n)]

    print(*gale_shapley(rankings[:n], rankings[n:]))


if __name__ == "__main__":
    main()
