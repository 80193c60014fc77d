<?php
// Drzewo potęgowe: zmiana elementu i suma przedziału w czasie O(log n).
// Wejście: n i q, n liczb, a potem q operacji: 0 p x (dodaj) lub 1 l r.
// Wyjście: dla każdego zapytania suma przedziału [l, r).
declare(strict_types=1);

final class FenwickTree
{
    /**
     * Komórka i to suma ostatnich i & -i elementów przed indeksem i.
     *
     * @var list<int>
     */
    private array $sums;

    /** @param list<int> $values */
    public function __construct(array $values)
    {
        $this->sums = [0, ...$values];
        for ($i = 1; $i < count($this->sums); $i++) {
            // Suma bloku i jest już gotowa, więc przekazujemy ją rodzicowi.
            $parent = $i + ($i & -$i);
            if ($parent < count($this->sums)) {
                $this->sums[$parent] += $this->sums[$i];
            }
        }
    }

    public function addValue(int $index, int $delta): void
    {
        // Elementy liczymy od 0, a komórki drzewa od 1.
        for ($i = $index + 1; $i < count($this->sums); $i += $i & -$i) {
            $this->sums[$i] += $delta;
        }
    }

    public function sumPrefix(int $length): int
    {
        $total = 0;
        for ($i = $length; $i > 0; $i -= $i & -$i) {
            $total += $this->sums[$i];
        }
        return $total;
    }

    public function sumRange(int $left, int $right): int
    {
        return $this->sumPrefix($right) - $this->sumPrefix($left);
    }
}

const WHITESPACE = " \t\r\n";

/** Czyta następną liczbę z tekstu przekazanego wcześniej do strtok. */
function readNumber(): int
{
    return (int) strtok(WHITESPACE);
}

function main(): void
{
    $n = (int) strtok(stream_get_contents(STDIN), WHITESPACE);
    $q = readNumber();
    $values = [];
    for ($i = 0; $i < $n; $i++) {
        $values[] = readNumber();
    }
    $tree = new FenwickTree($values);

    for ($i = 0; $i < $q; $i++) {
        if (readNumber() === 0) {
            $tree->addValue(index: readNumber(), delta: readNumber());
        } else {
            $total = $tree->sumRange(left: readNumber(), right: readNumber());
            echo $total . PHP_EOL;
        }
    }
}

main();
