# Przydział procesora: symulacja FCFS, SJF, SRTF i Round Robin.
# Wejście: n i kwant, potem n par (zgłoszenie, praca) w kolejności zgłoszeń.
# Wyjście: dla każdej strategii wiersz z czasami oczekiwania procesów.
import sys
from collections import deque
from enum import Enum, auto
from typing import NamedTuple


class Policy(Enum):
    FCFS = auto()
    SJF = auto()
    SRTF = auto()
    ROUND_ROBIN = auto()


class Process(NamedTuple):
    arrival: int
    burst: int


def schedule_processes(
    processes: list[Process], policy: Policy, quantum: int
) -> list[int]:
    """Zwraca czasy oczekiwania procesów podanych w kolejności zgłoszeń."""
    remaining = [process.burst for process in processes]
    waiting_times = [0] * len(processes)
    pending = deque(range(len(processes)))
    ready: list[int] = []
    time = 0

    def admit_arrivals() -> None:
        while pending and processes[pending[0]].arrival <= time:
            ready.append(pending.popleft())

    while ready or pending:
        if not ready:
            time = processes[pending[0]].arrival
            admit_arrivals()
        if policy in (Policy.SJF, Policy.SRTF):
            # Remis wygrywa mniejszy numer, czyli wcześniejsze zgłoszenie.
            current = min(ready, key=lambda i: (remaining[i], i))
        else:
            current = ready[0]
        ready.remove(current)

        duration = remaining[current]
        if policy is Policy.ROUND_ROBIN:
            duration = min(duration, quantum)
        elif policy is Policy.SRTF and pending:
            duration = min(duration, processes[pending[0]].arrival - time)
        time += duration
        remaining[current] -= duration

        # Nowe procesy stają w kolejce przed wywłaszczonym.
        admit_arrivals()
        if remaining[current] > 0:
            ready.append(current)
        else:
            arrival, burst = processes[current]
            waiting_times[current] = time - arrival - burst
    return waiting_times


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    n = next(numbers)
    quantum = next(numbers)
    processes = [Process(next(numbers), next(numbers)) for _ in range(n)]
    for policy in Policy:
        print(*schedule_processes(processes, policy, quantum))


if __name__ == "__main__":
    main()
