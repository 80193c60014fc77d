# Zegary Lamporta i wektorowe: nadają znaczniki zdarzeniom n procesów.
# Wejście: n, m, q, potem m zdarzeń (proces, numer wysłania lub -1) i q par.
# Wyjście: znaczniki zdarzeń, a dla pary x y: TAK, gdy x poprzedza y, lub NIE.
Vector = tuple[int, ...]

NO_SOURCE = -1


class LamportClock:
    def __init__(self) -> None:
        self._time = 0

    def record_event(self) -> int:
        """Zwraca znacznik, który przy wysyłaniu dołączamy do wiadomości."""
        self._time += 1
        return self._time

    def receive_message(self, timestamp: int) -> int:
        self._time = max(self._time, timestamp)
        return self.record_event()


class VectorClock:
    def __init__(self, process: int, process_count: int) -> None:
        self._process = process
        # Licznik i mówi, ile zdarzeń procesu i należy do naszej przeszłości.
        self._counters = [0] * process_count

    def record_event(self) -> Vector:
        self._counters[self._process] += 1
        # Kopia chroni znacznik przed dalszymi zmianami zegara.
        return tuple(self._counters)

    def receive_message(self, timestamp: Vector) -> Vector:
        self._counters = list(map(max, self._counters, timestamp))
        return self.record_event()


def happened_before(first: Vector, second: Vector) -> bool:
    pairs = zip(first, second, strict=True)
    return first != second and all(a <= b for a, b in pairs)


def main() -> None:
    n, event_count, query_count = map(int, input().split())
    lamport_clocks = [LamportClock() for _ in range(n)]
    vector_clocks = [VectorClock(process, n) for process in range(n)]
    times: list[int] = []
    vectors: list[Vector] = []
    for _ in range(event_count):
        process, source = map(int, input().split())
        if source == NO_SOURCE:
            time = lamport_clocks[process].record_event()
            vector = vector_clocks[process].record_event()
        else:
            time = lamport_clocks[process].receive_message(times[source])
            vector = vector_clocks[process].receive_message(vectors[source])
        times.append(time)
        vectors.append(vector)
        print(time, *vector)
    for _ in range(query_count):
        x, y = map(int, input().split())
        print("TAK" if happened_before(vectors[x], vectors[y]) else "NIE")


if __name__ == "__main__":
    main()
