# Algorytm Mo: liczba różnych wartości w każdym z podanych przedziałów.
# Wejście: n i q, potem n liczb oraz q par l r.
# Wyjście: dla każdej pary liczba różnych wartości w przedziale [l, r).
import math
import sys

Query = tuple[int, int]


class DistinctCounter:
    """Zawartość okna: numery wartości od 0 do size - 1."""

    def __init__(self, size: int) -> None:
        self._counts = [0] * size
        self.distinct_count = 0

    def add_value(self, value: int) -> None:
        self._counts[value] += 1
        if self._counts[value] == 1:
            self.distinct_count += 1

    def remove_value(self, value: int) -> None:
        self._counts[value] -= 1
        if self._counts[value] == 0:
            self.distinct_count -= 1


def run_mo_algorithm(values: list[int], queries: list[Query]) -> list[int]:
    ids = compress_values(values)
    counter = DistinctCounter(len(ids))
    answers = [0] * len(queries)
    left = right = 0
    for index in order_queries(queries, len(ids)):
        start, stop = queries[index]
        # Najpierw poszerzamy okno, żeby liczniki nie spadły poniżej zera.
        while left > start:
            left -= 1
            counter.add_value(ids[left])
        while right < stop:
            counter.add_value(ids[right])
            right += 1
        while left < start:
            counter.remove_value(ids[left])
            left += 1
        while right > stop:
            right -= 1
            counter.remove_value(ids[right])
        answers[index] = counter.distinct_count
    return answers


def order_queries(queries: list[Query], n: int) -> list[int]:
    """Zwraca numery zapytań w kolejności ich obsługi."""
    block_size = max(1, int(n / math.sqrt(max(1, len(queries)))))
    keys = [(start // block_size, stop) for start, stop in queries]
    return sorted(range(len(queries)), key=lambda index: keys[index])


def compress_values(values: list[int]) -> list[int]:
    """Zastępuje wartości numerami, które mogą być indeksami liczników."""
    id_by_value: dict[int, int] = {}
    return [id_by_value.setdefault(value, len(id_by_value)) for value in values]


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    n, q = next(numbers), next(numbers)
    values = [next(numbers) for _ in range(n)]
    queries = [(next(numbers), next(numbers)) for _ in range(q)]
    for answer in run_mo_algorithm(values, queries):
        print(answer)


if __name__ == "__main__":
    main()
