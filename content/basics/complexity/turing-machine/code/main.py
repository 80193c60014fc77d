# Maszyna Turinga: wykonuje podane reguły, najwyżej t kroków.
# Wejście: m i t, m reguł (stan, symbol, nowy stan, zapis, L lub P) i słowo.
# Wyjście: czy stanęła (TAK lub NIE), stan i liczba kroków, zawartość taśmy.
import sys
from typing import NamedTuple

BLANK = "_"


class Rule(NamedTuple):
    next_state: int
    written_symbol: str
    shift: int


class Outcome(NamedTuple):
    halted: bool
    state: int
    step_count: int
    tape: str


def run_turing_machine(
    rules: dict[tuple[int, str], Rule], word: str, step_limit: int
) -> Outcome:
    # W t krokach głowica nie odejdzie dalej niż o t komórek.
    padding = BLANK * step_limit
    tape = list(padding + word + padding)
    head = step_limit
    state = 0
    step_count = 0
    rule = rules.get((state, tape[head]))
    while rule is not None and step_count < step_limit:
        tape[head] = rule.written_symbol
        head += rule.shift
        state = rule.next_state
        step_count += 1
        rule = rules.get((state, tape[head]))
    return Outcome(rule is None, state, step_count, "".join(tape).strip(BLANK))


def main() -> None:
    tokens = iter(sys.stdin.read().split())
    rule_count = int(next(tokens))
    step_limit = int(next(tokens))
    rules = {}
    for _ in range(rule_count):
        state, symbol = int(next(tokens)), next(tokens)
        next_state, written_symbol = int(next(tokens)), next(tokens)
        shift = 1 if next(tokens) == "P" else -1
        rules[state, symbol] = Rule(next_state, written_symbol, shift)

    outcome = run_turing_machine(rules, next(tokens), step_limit)
    print("TAK" if outcome.halted else "NIE")
    print(outcome.state, outcome.step_count)
    print(outcome.tape or BLANK)


if __name__ == "__main__":
    main()
