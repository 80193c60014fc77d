# Algorytm stacji rozrządowej: zamienia wyrażenie infiksowe na ONP.
# Wejście: q, a potem q wyrażeń z nawiasami i operatorami + - * / ^.
# Wyjście: tokeny każdego wyrażenia w kolejności ONP; BRAK przy złej składni.
import re

PRECEDENCES = {"(": 0, "+": 1, "-": 1, "*": 2, "/": 2, "^": 3}
OPERATORS = PRECEDENCES.keys() - {"("}


def has_precedence(top: str, incoming: str) -> bool:
    # Potęgowanie jest prawostronnie łączne, więc remis nie zdejmuje szczytu.
    if incoming == "^":
        return PRECEDENCES[top] > PRECEDENCES[incoming]
    return PRECEDENCES[top] >= PRECEDENCES[incoming]


def is_well_formed(tokens: list[str]) -> bool:
    expects_operand = True
    depth = 0
    for token in tokens:
        if expects_operand and token == "(":
            depth += 1
        elif expects_operand and token.isalnum():
            expects_operand = False
        elif not expects_operand and token == ")" and depth > 0:
            depth -= 1
        elif not expects_operand and token in OPERATORS:
            expects_operand = True
        else:
            return False
    return not expects_operand and depth == 0


def convert_to_rpn(tokens: list[str]) -> list[str] | None:
    if not is_well_formed(tokens):
        return None
    output: list[str] = []
    stack: list[str] = []
    for token in tokens:
        if token.isalnum():
            output.append(token)
        elif token == "(":
            stack.append(token)
        elif token == ")":
            while stack[-1] != "(":
                output.append(stack.pop())
            stack.pop()
        else:
            # Nawias otwierający ma priorytet 0, więc zatrzymuje tę pętlę.
            while stack and has_precedence(stack[-1], token):
                output.append(stack.pop())
            stack.append(token)
    output.extend(reversed(stack))
    return output


def split_tokens(expression: str) -> list[str]:
    return re.findall(r"[A-Za-z0-9]+|\S", expression)


def main() -> None:
    for _ in range(int(input())):
        output = convert_to_rpn(split_tokens(input()))
        print("BRAK" if output is None else " ".join(output))


if __name__ == "__main__":
    main()
