# Ścieżka krytyczna: najkrótszy czas projektu złożonego z zależnych zadań.
# Wejście: n i m, czasy n zadań, a potem m par u v (v czeka na koniec u).
# Wyjście: czas, najwcześniejsze starty, zapasy i ścieżka albo BRAK (cykl).
import sys
from graphlib import CycleError, TopologicalSorter
from typing import NamedTuple


class Schedule(NamedTuple):
    total_time: int
    earliest: list[int]
    slacks: list[int]
    path: list[int]


def sort_topologically(graph: list[list[int]]) -> list[int]:
    # Biblioteka oczekuje list poprzedników, a dostaje listy następników,
    # więc jej wynik trzeba odwrócić.
    sorter = TopologicalSorter(dict(enumerate(graph)))
    return list(sorter.static_order())[::-1]


def find_critical_path(
    graph: list[list[int]], durations: list[int]
) -> Schedule:
    """Zgłasza CycleError, gdy zależności tworzą cykl."""
    n = len(graph)
    order = sort_topologically(graph)

    # W przód: zadanie czeka na ostatni ze swoich poprzedników.
    earliest = [0] * n
    total_time = 0
    for u in order:
        finish = earliest[u] + durations[u]
        total_time = max(total_time, finish)
        for v in graph[u]:
            earliest[v] = max(earliest[v], finish)

    # Wstecz: zadanie musi zdążyć przed najpilniejszym następnikiem.
    latest = [0] * n
    next_task: dict[int, int] = {}
    for u in reversed(order):
        deadline = total_time
        for v in graph[u]:
            if latest[v] < deadline:
                deadline = latest[v]
                next_task[u] = v
        latest[u] = deadline - durations[u]

    # Ścieżkę otwiera zadanie, które musi ruszyć w chwili 0.
    path = [latest.index(0)]
    while path[-1] in next_task:
        path.append(next_task[path[-1]])
    slacks = [latest[v] - earliest[v] for v in range(n)]
    return Schedule(total_time, earliest, slacks, path)


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    n, m = next(numbers), next(numbers)
    durations = [next(numbers) for _ in range(n)]
    graph: list[list[int]] = [[] for _ in range(n)]
    for _ in range(m):
        u, v = next(numbers), next(numbers)
        graph[u].append(v)

    try:
        schedule = find_critical_path(graph, durations)
    except CycleError:
        print("BRAK")
        return
    print(schedule.total_time)
    print(*schedule.earliest)
    print(*schedule.slacks)
    print(*schedule.path)


if __name__ == "__main__":
    main()
