# Deterministyczny automat skończony ze stanem początkowym 0.
# Wejście: k i alfabet, k wierszy (przejścia, akceptacja 0/1), m, m słów.
# Wyjście: dla każdego słowa TAK, gdy automat je akceptuje, albo NIE.
from dataclasses import dataclass


@dataclass(frozen=True)
class FiniteAutomaton:
    transitions: list[dict[str, int]]
    accepting: list[bool]

    def accepts_word(self, word: str) -> bool:
        state = 0
        for symbol in word:
            # Brak przejścia działa jak wejście do stanu martwego.
            if symbol not in self.transitions[state]:
                return False
            state = self.transitions[state][symbol]
        return self.accepting[state]


def read_automaton() -> FiniteAutomaton:
    state_count, alphabet = input().split()
    transitions = []
    accepting = []
    for _ in range(int(state_count)):
        *targets, flag = map(int, input().split())
        transitions.append(dict(zip(alphabet, targets, strict=True)))
        accepting.append(flag == 1)
    return FiniteAutomaton(transitions, accepting)


def main() -> None:
    automaton = read_automaton()
    for _ in range(int(input())):
        word = input().rstrip("\r\n")
        print("TAK" if automaton.accepts_word(word) else "NIE")


if __name__ == "__main__":
    main()
