<?php
// Metoda zejść rekurencyjnych: kalkulator z działaniami + - * / i nawiasami.
// Wejście: q, a potem q wyrażeń, po jednym w wierszu.
// Wyjście: wartość każdego wyrażenia albo BRAK i indeks błędu.
declare(strict_types=1);

final class ExpressionException extends Exception
{
    public function __construct(public readonly int $index)
    {
        parent::__construct("invalid expression at index $index");
    }
}

final class RecursiveDescentParser
{
    private int $index = 0; // Pierwszy nieprzeczytany znak.

    public function __construct(private readonly string $text) {}

    public function evaluateText(): float
    {
        $value = $this->parseExpression();
        if ($this->index < strlen($this->text)) {
            throw new ExpressionException($this->index);
        }
        return $value;
    }

    private function parseExpression(): float
    {
        // Pętla zamiast rekurencji daje łączność lewostronną.
        $value = $this->parseTerm();
        while (true) {
            if ($this->acceptSymbol('+')) {
                $value += $this->parseTerm();
            } elseif ($this->acceptSymbol('-')) {
                $value -= $this->parseTerm();
            } else {
                return $value;
            }
        }
    }

    private function parseTerm(): float
    {
        $value = $this->parseFactor();
        while (true) {
            if ($this->acceptSymbol('*')) {
                $value *= $this->parseFactor();
            } elseif ($this->acceptSymbol('/')) {
                $operatorIndex = $this->index - 1;
                $divisor = $this->parseFactor();
                if ($divisor === 0.0) {
                    throw new ExpressionException($operatorIndex);
                }
                $value /= $divisor;
            } else {
                return $value;
            }
        }
    }

    private function parseFactor(): float
    {
        if ($this->acceptSymbol('-')) {
            return -$this->parseFactor();
        }
        if ($this->acceptSymbol('(')) {
            $value = $this->parseExpression();
            if (!$this->acceptSymbol(')')) {
                throw new ExpressionException($this->index);
            }
            return $value;
        }
        return $this->parseNumber();
    }

    private function parseNumber(): float
    {
        $start = $this->index;
        $digitCount = strspn($this->text, '0123456789', $start);
        if ($digitCount === 0) {
            throw new ExpressionException($start);
        }
        $this->index += $digitCount;
        return (float) substr($this->text, $start, $digitCount);
    }

    private function acceptSymbol(string $expected): bool
    {
        // Spacje pomijamy także wtedy, gdy znak za nimi nie pasuje.
        $this->index += strspn($this->text, ' ', $this->index);
        if (substr($this->text, $this->index, 1) !== $expected) {
            return false;
        }
        $this->index++;
        return true;
    }
}

function main(): void
{
    $queryCount = (int) fgets(STDIN);
    for ($i = 0; $i < $queryCount; $i++) {
        $line = rtrim((string) fgets(STDIN), "\r\n");
        $parser = new RecursiveDescentParser($line);
        try {
            echo sprintf('%.4F', $parser->evaluateText()), PHP_EOL;
        } catch (ExpressionException $error) {
            echo "BRAK {$error->index}", PHP_EOL;
        }
    }
}

main();
