# Automat sufiksowy: zlicza różne podsłowa i wystąpienia wzorców.
# Wejście: wiersz z tekstem, q i q niepustych wzorców; litery od a do z.
# Wyjście: liczba różnych podsłów, a potem liczba wystąpień każdego wzorca.
ROOT = 0
NO_STATE = -1


class SuffixAutomaton:
    """Stan to wspólny indeks w czterech listach."""

    def __init__(self, text: str) -> None:
        self._next: list[dict[str, int]] = [{}]
        self._link = [NO_STATE]
        # Długość najdłuższego podsłowa w każdym stanie.
        self._length = [0]
        self._occurrence_count = [0]
        last = ROOT
        for letter in text:
            last = self._append_letter(last, letter)
        # Łącze prowadzi do krótszego stanu, więc sumujemy od najdłuższych.
        states = range(1, len(self._link))
        for v in sorted(states, key=lambda state: -self._length[state]):
            self._occurrence_count[self._link[v]] += self._occurrence_count[v]

    def count_substrings(self) -> int:
        return sum(
            length - self._length[link]
            for length, link in zip(self._length, self._link, strict=True)
            if link != NO_STATE
        )

    def count_occurrences(self, pattern: str) -> int:
        state = ROOT
        for letter in pattern:
            if letter not in self._next[state]:
                return 0
            state = self._next[state][letter]
        return self._occurrence_count[state]

    def _add_state(self, length: int) -> int:
        self._next.append({})
        self._link.append(ROOT)
        self._length.append(length)
        self._occurrence_count.append(0)
        return len(self._link) - 1

    def _append_letter(self, last: int, letter: str) -> int:
        current = self._add_state(self._length[last] + 1)
        self._occurrence_count[current] = 1
        p = last
        while p != NO_STATE and letter not in self._next[p]:
            self._next[p][letter] = current
            p = self._link[p]
        if p != NO_STATE:
            self._link[current] = self._split_state(p, letter)
        return current

    def _split_state(self, p: int, letter: str) -> int:
        """Zwraca cel przejścia lub jego klon, gdy cel ma za długie podsłowa."""
        q = self._next[p][letter]
        if self._length[q] == self._length[p] + 1:
            return q
        clone = self._add_state(self._length[p] + 1)
        self._next[clone].update(self._next[q])
        self._link[clone] = self._link[q]
        self._link[q] = clone
        while p != NO_STATE and self._next[p][letter] == q:
            self._next[p][letter] = clone
            p = self._link[p]
        return clone


def main() -> None:
    automaton = SuffixAutomaton(input().strip())
    print(automaton.count_substrings())
    for _ in range(int(input())):
        print(automaton.count_occurrences(input().strip()))


if __name__ == "__main__":
    main()
