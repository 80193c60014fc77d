<?php
// Działania na ułamkach: liczy dokładnie i skraca każdy wynik.
// Wejście: liczba zapytań, a potem czwórki a b c d, czyli ułamki a/b i c/d.
// Wyjście: suma, różnica, iloczyn, iloraz (albo BRAK) i wynik porównania.
declare(strict_types=1);

function findGcd(int $a, int $b): int
{
    return $b === 0 ? abs($a) : findGcd($b, $a % $b);
}

final class Fraction
{
    public readonly int $numerator;
    public readonly int $denominator;

    public function __construct(int $numerator, int $denominator)
    {
        if ($denominator === 0) {
            throw new DivisionByZeroError('denominator is 0');
        }
        $divisor = findGcd($numerator, $denominator);
        // Ujemny dzielnik przenosi minus z mianownika do licznika.
        if ($denominator < 0) {
            $divisor = -$divisor;
        }
        $this->numerator = intdiv($numerator, $divisor);
        $this->denominator = intdiv($denominator, $divisor);
    }

    public function add(self $other): self
    {
        $divisor = findGcd($this->denominator, $other->denominator);
        $common = intdiv($this->denominator, $divisor) * $other->denominator;
        $left = $this->numerator * intdiv($common, $this->denominator);
        $right = $other->numerator * intdiv($common, $other->denominator);
        return new self($left + $right, $common);
    }

    public function subtract(self $other): self
    {
        return $this->add(new self(-$other->numerator, $other->denominator));
    }

    public function multiply(self $other): self
    {
        return new self(
            $this->numerator * $other->numerator,
            $this->denominator * $other->denominator,
        );
    }

    public function divide(self $other): self
    {
        $reciprocal = new self($other->denominator, $other->numerator);
        return $this->multiply($reciprocal);
    }

    public function compareTo(self $other): int
    {
        // Mianowniki są dodatnie, więc mnożenie nie odwraca nierówności.
        $left = $this->numerator * $other->denominator;
        $right = $other->numerator * $this->denominator;
        return $left <=> $right;
    }

    public function __toString(): string
    {
        return "{$this->numerator}/{$this->denominator}";
    }
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', array_slice($tokens, 1));
    foreach (array_chunk($numbers, 4) as [$a, $b, $c, $d]) {
        $x = new Fraction($a, $b);
        $y = new Fraction($c, $d);
        $results = [
            $x->add($y),
            $x->subtract($y),
            $x->multiply($y),
            $c === 0 ? 'BRAK' : $x->divide($y),
            $x->compareTo($y),
        ];
        echo implode(' ', $results), PHP_EOL;
    }
}

main();
