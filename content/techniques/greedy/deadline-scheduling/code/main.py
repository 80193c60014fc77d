# Szeregowanie jednodniowych zadań z terminami: plan o największym zysku.
# Wejście: n, a potem n par „termin zysk” (liczby dodatnie).
# Wyjście: łączny zysk, a pod nim numery zadań w kolejności wykonywania.
import sys
from typing import NamedTuple


class Job(NamedTuple):
    id: int
    deadline: int
    profit: int


def find_free_day(parents: list[int], day: int) -> int:
    """Zwraca ostatni wolny dzień nie późniejszy niż day albo wartownika 0."""
    while parents[day] != day:
        # Skracamy ścieżkę, żeby następne szukanie trwało krócej.
        parents[day] = parents[parents[day]]
        day = parents[day]
    return day


def schedule_jobs(jobs: list[Job]) -> list[Job]:
    """Zwraca wybrane zadania w kolejności wykonywania."""
    n = len(jobs)
    slots: list[Job | None] = [None] * (n + 1)
    parents = list(range(n + 1))
    for job in sorted(jobs, key=lambda job: job.profit, reverse=True):
        # Na n zadań wystarczy n dni, więc dalsze terminy obcinamy.
        day = find_free_day(parents, min(job.deadline, n))
        if day > 0:
            slots[day] = job
            parents[day] = day - 1
    return [job for job in slots if job is not None]


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    n = next(numbers)
    jobs = [Job(i, next(numbers), next(numbers)) for i in range(n)]
    schedule = schedule_jobs(jobs)
    print(sum(job.profit for job in schedule))
    print(*(job.id for job in schedule))


if __name__ == "__main__":
    main()
