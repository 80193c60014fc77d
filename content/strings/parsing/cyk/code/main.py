# Algorytm CYK dla gramatyki w postaci Chomsky'ego z symbolem startowym S.
# Wejście: g, g reguł typu `S AB` lub `A a`, a potem q i q słów.
# Wyjście: dla każdego słowa drzewo wyprowadzenia albo BRAK.
from typing import NamedTuple

START_SYMBOL = "S"


class Rule(NamedTuple):
    head: str
    body: str


class Derivation(NamedTuple):
    body: str
    split: int  # Długość lewej części; 0 dla reguły z terminalem.


# Indeksy to długość podsłowa i jego początek, a kluczem jest nieterminal.
Table = list[list[dict[str, Derivation]]]


def fill_cell(table: Table, rules: list[Rule], length: int, start: int) -> None:
    cell = table[length][start]
    for split in range(1, length):
        left = table[split][start]
        right = table[length - split][start + split]
        for head, body in rules:
            if len(body) == 2 and body[0] in left and body[1] in right:
                # Zachowujemy pierwsze znalezione wyprowadzenie.
                cell.setdefault(head, Derivation(body, split))


def format_tree(table: Table, symbol: str, length: int, start: int) -> str:
    body, split = table[length][start][symbol]
    if length == 1:
        return f"{symbol}({body})"
    left = format_tree(table, body[0], split, start)
    right = format_tree(table, body[1], length - split, start + split)
    return f"{symbol}({left}{right})"


def parse_cyk(rules: list[Rule], word: str) -> str | None:
    n = len(word)
    table: Table = [[{} for _ in word] for _ in range(n + 1)]
    for start, terminal in enumerate(word):
        for head, body in rules:
            if body == terminal:
                table[1][start][head] = Derivation(body, 0)
    for length in range(2, n + 1):
        for start in range(n - length + 1):
            fill_cell(table, rules, length, start)
    if n == 0 or START_SYMBOL not in table[n][0]:
        return None
    return format_tree(table, START_SYMBOL, n, 0)


def main() -> None:
    rules = [Rule(*input().split()) for _ in range(int(input()))]
    for _ in range(int(input())):
        print(parse_cyk(rules, input().strip()) or "BRAK")


if __name__ == "__main__":
    main()
