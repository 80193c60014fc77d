# Konstrukcja Thompsona: wyrażenia regularne z . | * + ? i nawiasami.
# Wejście: q, a potem q par wierszy: wzorzec i tekst.
# Wyjście: TAK, gdy pasuje cały tekst, albo NIE; BRAK dla złego wzorca.
from dataclasses import dataclass, field
from typing import NamedTuple


@dataclass
class State:
    # Przejście po znaku zawsze prowadzi do stanu o następnym numerze.
    symbol: str | None = None
    epsilon_targets: list[int] = field(default_factory=list)


class Fragment(NamedTuple):
    start: int
    end: int


class ThompsonNfa:
    def __init__(self, pattern: str) -> None:
        self._pattern = pattern
        self._index = 0
        self._states: list[State] = []
        self._root = self._parse_alternation()
        if self._index < len(pattern):
            raise ValueError("unmatched ')' in pattern")

    def matches_text(self, text: str) -> bool:
        active: set[int] = set()
        self._add_closure(active, self._root.start)
        for symbol in text:
            next_active: set[int] = set()
            for state in active:
                if self._states[state].symbol in (symbol, "."):
                    self._add_closure(next_active, state + 1)
            active = next_active
        return self._root.end in active

    def _add_closure(self, active: set[int], state: int) -> None:
        # Ten test przerywa cykle pustych przejść, jak we wzorcu `(a*)*`.
        if state not in active:
            active.add(state)
            for target in self._states[state].epsilon_targets:
                self._add_closure(active, target)

    def _parse_alternation(self) -> Fragment:
        result = self._parse_concatenation()
        while self._accept_symbol("|"):
            branch = self._parse_concatenation()
            outer = self._add_fragment()
            self._embed_fragment(outer, result)
            self._embed_fragment(outer, branch)
            result = outer
        return result

    def _parse_concatenation(self) -> Fragment:
        if self._is_branch_end():
            empty = self._add_fragment()
            self._add_epsilon(empty.start, empty.end)
            return empty
        start, end = self._parse_repetition()
        while not self._is_branch_end():
            part = self._parse_repetition()
            self._add_epsilon(end, part.start)
            end = part.end
        return Fragment(start, end)

    def _parse_repetition(self) -> Fragment:
        inner = self._parse_atom()
        quantifier = self._peek_symbol()
        if quantifier not in ("*", "+", "?"):
            return inner
        self._index += 1
        outer = self._add_fragment()
        self._embed_fragment(outer, inner)
        if quantifier != "?":
            self._add_epsilon(inner.end, inner.start)  # Powrót.
        if quantifier != "+":
            self._add_epsilon(outer.start, outer.end)  # Pominięcie.
        return outer

    def _parse_atom(self) -> Fragment:
        if self._accept_symbol("("):
            inner = self._parse_alternation()
            if not self._accept_symbol(")"):
                raise ValueError("unmatched '(' in pattern")
            return inner
        symbol = self._peek_symbol()
        if symbol in ("*", "+", "?"):
            raise ValueError("quantifier without an operand")
        self._index += 1
        return self._add_fragment(symbol)

    def _add_fragment(self, symbol: str | None = None) -> Fragment:
        start = len(self._states)
        self._states += [State(symbol), State()]
        return Fragment(start, start + 1)

    def _embed_fragment(self, outer: Fragment, inner: Fragment) -> None:
        self._add_epsilon(outer.start, inner.start)
        self._add_epsilon(inner.end, outer.end)

    def _add_epsilon(self, source: int, target: int) -> None:
        self._states[source].epsilon_targets.append(target)

    def _is_branch_end(self) -> bool:
        return self._peek_symbol() in ("", "|", ")")

    def _accept_symbol(self, expected: str) -> bool:
        if self._peek_symbol() != expected:
            return False
        self._index += 1
        return True

    def _peek_symbol(self) -> str:
        return self._pattern[self._index : self._index + 1]


def main() -> None:
    for _ in range(int(input())):
        pattern = input().rstrip("\r\n")
        text = input().rstrip("\r\n")
        try:
            print("TAK" if ThompsonNfa(pattern).matches_text(text) else "NIE")
        except ValueError:
            print("BRAK")


if __name__ == "__main__":
    main()
