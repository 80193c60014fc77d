# Metoda zejść rekurencyjnych: kalkulator z działaniami + - * / i nawiasami.
# Wejście: q, a potem q wyrażeń, po jednym w wierszu.
# Wyjście: wartość każdego wyrażenia albo BRAK i indeks błędu.


class ExpressionError(ValueError):
    def __init__(self, index: int) -> None:
        super().__init__(f"invalid expression at index {index}")
        self.index = index


class RecursiveDescentParser:
    def __init__(self, text: str) -> None:
        self._text = text
        self._index = 0  # Pierwszy nieprzeczytany znak.

    def evaluate_text(self) -> float:
        value = self._parse_expression()
        if self._index < len(self._text):
            raise ExpressionError(self._index)
        return value

    def _parse_expression(self) -> float:
        # Pętla zamiast rekurencji daje łączność lewostronną.
        value = self._parse_term()
        while True:
            if self._accept_symbol("+"):
                value += self._parse_term()
            elif self._accept_symbol("-"):
                value -= self._parse_term()
            else:
                return value

    def _parse_term(self) -> float:
        value = self._parse_factor()
        while True:
            if self._accept_symbol("*"):
                value *= self._parse_factor()
            elif self._accept_symbol("/"):
                operator_index = self._index - 1
                divisor = self._parse_factor()
                if divisor == 0:
                    raise ExpressionError(operator_index)
                value /= divisor
            else:
                return value

    def _parse_factor(self) -> float:
        if self._accept_symbol("-"):
            return -self._parse_factor()
        if self._accept_symbol("("):
            value = self._parse_expression()
            if not self._accept_symbol(")"):
                raise ExpressionError(self._index)
            return value
        return self._parse_number()

    def _parse_number(self) -> float:
        start = self._index
        while self._peek_symbol().isdecimal():
            self._index += 1
        if self._index == start:
            raise ExpressionError(start)
        return float(self._text[start : self._index])

    def _accept_symbol(self, expected: str) -> bool:
        # Spacje pomijamy także wtedy, gdy znak za nimi nie pasuje.
        while self._peek_symbol() == " ":
            self._index += 1
        if self._peek_symbol() != expected:
            return False
        self._index += 1
        return True

    def _peek_symbol(self) -> str:
        # Za końcem tekstu wycinek jest pusty.
        return self._text[self._index : self._index + 1]


def main() -> None:
    for _ in range(int(input())):
        parser = RecursiveDescentParser(input().rstrip("\r\n"))
        try:
            print(f"{parser.evaluate_text():.4f}")
        except ExpressionError as error:
            print("BRAK", error.index)


if __name__ == "__main__":
    main()
