# Algorytm bankiera: spełnia żądanie, jeśli stan pozostanie bezpieczny.
# Wejście: n, m, q, wolne zasoby, n wierszy (przydział, maksimum), q żądań.
# Wyjście: ciąg bezpieczny lub BRAK, potem decyzje TAK, NIE, BRAK lub LIMIT.
from dataclasses import dataclass
from enum import Enum


class Decision(Enum):
    GRANTED = "TAK"
    UNSAFE = "NIE"
    UNAVAILABLE = "BRAK"
    OVER_LIMIT = "LIMIT"


def is_within(amounts: list[int], limits: list[int]) -> bool:
    return all(amount <= limits[j] for j, amount in enumerate(amounts))


@dataclass
class Process:
    allocation: list[int]
    need: list[int]


@dataclass
class Banker:
    available: list[int]
    processes: list[Process]

    def find_safe_sequence(self) -> list[int] | None:
        work = self.available.copy()
        pending = list(range(len(self.processes)))
        sequence = []
        while pending:
            runnable = (
                i for i in pending if is_within(self.processes[i].need, work)
            )
            index = next(runnable, None)
            if index is None:
                return None
            # Zasobów w work nie ubywa, więc wyboru nie trzeba cofać.
            for j, amount in enumerate(self.processes[index].allocation):
                work[j] += amount
            pending.remove(index)
            sequence.append(index)
        return sequence

    def request_resources(self, index: int, amounts: list[int]) -> Decision:
        process = self.processes[index]
        if not is_within(amounts, process.need):
            return Decision.OVER_LIMIT
        if not is_within(amounts, self.available):
            return Decision.UNAVAILABLE
        self._move_resources(process, amounts, 1)
        if self.find_safe_sequence() is None:
            self._move_resources(process, amounts, -1)
            return Decision.UNSAFE
        return Decision.GRANTED

    def _move_resources(
        self, process: Process, amounts: list[int], sign: int
    ) -> None:
        """Znak 1 przydziela zasoby, a -1 cofa przydział."""
        for j, amount in enumerate(amounts):
            self.available[j] -= sign * amount
            process.need[j] -= sign * amount
            process.allocation[j] += sign * amount


def read_numbers() -> list[int]:
    return [int(token) for token in input().split()]


def read_process(m: int) -> Process:
    row = read_numbers()
    allocation, maximum = row[:m], row[m:]
    return Process(allocation, [maximum[j] - allocation[j] for j in range(m)])


def main() -> None:
    n, m, request_count = read_numbers()
    available = read_numbers()
    banker = Banker(available, [read_process(m) for _ in range(n)])
    sequence = banker.find_safe_sequence()
    print("BRAK" if sequence is None else " ".join(map(str, sequence)))
    for _ in range(request_count):
        index, *amounts = read_numbers()
        print(banker.request_resources(index, amounts).value)


if __name__ == "__main__":
    main()
