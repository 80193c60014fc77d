<?php
// Drzewo przedziałowe dla dowolnego działania łącznego, tutaj dla sumy.
// Wejście: n i q, n liczb, a potem q operacji: 0 p x (dodaj) lub 1 l r.
// Wyjście: dla każdego zapytania suma przedziału [l, r).
declare(strict_types=1);

final class SegmentTree
{
    // Korzeń ma numer 1, a liście zajmują drugą połowę tablicy.
    private array $nodes;
    private int $leafCount = 1;

    /** Działanie $combine musi być łączne, a $identity neutralne. */
    public function __construct(
        array $values,
        private readonly Closure $combine,
        private readonly mixed $identity,
    ) {
        while ($this->leafCount < count($values)) {
            $this->leafCount *= 2;
        }
        $this->nodes = array_fill(0, 2 * $this->leafCount, $identity);
        foreach ($values as $index => $value) {
            $this->nodes[$this->leafCount + $index] = $value;
        }
        for ($v = $this->leafCount - 1; $v >= 1; $v--) {
            $this->updateNode($v);
        }
    }

    public function getValue(int $index): mixed
    {
        return $this->nodes[$this->leafCount + $index];
    }

    public function setValue(int $index, mixed $value): void
    {
        $v = $this->leafCount + $index;
        $this->nodes[$v] = $value;
        while ($v > 1) {
            $v = intdiv($v, 2);
            $this->updateNode($v);
        }
    }

    public function queryRange(int $left, int $right): mixed
    {
        // Dwa wyniki częściowe zachowują kolejność argumentów działania.
        $leftResult = $this->identity;
        $rightResult = $this->identity;
        $i = $this->leafCount + $left;
        $j = $this->leafCount + $right;
        // Do policzenia zostają węzły od $i do $j - 1.
        while ($i < $j) {
            if ($i % 2 === 1) {
                $leftResult = ($this->combine)($leftResult, $this->nodes[$i]);
                $i++;
            }
            if ($j % 2 === 1) {
                $j--;
                $rightResult = ($this->combine)($this->nodes[$j], $rightResult);
            }
            $i = intdiv($i, 2);
            $j = intdiv($j, 2);
        }
        return ($this->combine)($leftResult, $rightResult);
    }

    private function updateNode(int $v): void
    {
        $this->nodes[$v] = ($this->combine)(
            $this->nodes[2 * $v],
            $this->nodes[2 * $v + 1],
        );
    }
}

const WHITESPACE = " \t\r\n";

function main(): void
{
    $n = (int) strtok(stream_get_contents(STDIN), WHITESPACE);
    $q = (int) strtok(WHITESPACE);
    $values = [];
    for ($i = 0; $i < $n; $i++) {
        $values[] = (int) strtok(WHITESPACE);
    }
    $tree = new SegmentTree($values, fn(int $a, int $b): int => $a + $b, 0);

    for ($i = 0; $i < $q; $i++) {
        if (strtok(WHITESPACE) === '0') {
            $index = (int) strtok(WHITESPACE);
            $delta = (int) strtok(WHITESPACE);
            $tree->setValue($index, $tree->getValue($index) + $delta);
        } else {
            $left = (int) strtok(WHITESPACE);
            $right = (int) strtok(WHITESPACE);
            echo $tree->queryRange($left, $right) . PHP_EOL;
        }
    }
}

main();
