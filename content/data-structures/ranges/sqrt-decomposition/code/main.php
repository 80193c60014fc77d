<?php
// Dekompozycja pierwiastkowa: dodawanie na przedziale i suma przedziału.
// Wejście: n, q, n liczb i q operacji: 0 l r x (dodaj x) lub 1 l r (suma).
// Wyjście: dla każdego zapytania suma przedziału [l, r).
declare(strict_types=1);

final class SqrtDecomposition
{
    private int $blockSize;
    /** @var list<int> */
    private array $sums;
    /** @var list<int> dodatki bloków, wliczone w sumy, ale nie w elementy */
    private array $pending;

    /** @param list<int> $values */
    public function __construct(private array $values)
    {
        $this->blockSize = max(1, (int) sqrt(count($values)));
        $blocks = array_chunk($values, $this->blockSize);
        $this->sums = array_map('array_sum', $blocks);
        $this->pending = array_fill(0, count($blocks), 0);
    }

    public function addToRange(int $start, int $stop, int $delta): void
    {
        $i = $start;
        while ($i < $stop) {
            $block = intdiv($i, $this->blockSize);
            if ($this->isFullBlock($i, $stop)) {
                $this->pending[$block] += $delta;
                $this->sums[$block] += $this->blockSize * $delta;
                $i += $this->blockSize;
            } else {
                $this->values[$i] += $delta;
                $this->sums[$block] += $delta;
                $i++;
            }
        }
    }

    public function getSum(int $start, int $stop): int
    {
        $total = 0;
        $i = $start;
        while ($i < $stop) {
            $block = intdiv($i, $this->blockSize);
            if ($this->isFullBlock($i, $stop)) {
                $total += $this->sums[$block];
                $i += $this->blockSize;
            } else {
                $total += $this->values[$i] + $this->pending[$block];
                $i++;
            }
        }
        return $total;
    }

    /** Krótszy ostatni blok zawsze obsługujemy element po elemencie. */
    private function isFullBlock(int $index, int $stop): bool
    {
        $size = $this->blockSize;
        return $index % $size === 0 && $index + $size <= $stop;
    }
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$n, $q] = $numbers;
    $blocks = new SqrtDecomposition(array_slice($numbers, 2, $n));

    $offset = 2 + $n;
    for ($i = 0; $i < $q; $i++) {
        $operation = $numbers[$offset++];
        $start = $numbers[$offset++];
        $stop = $numbers[$offset++];
        if ($operation === 0) {
            $blocks->addToRange($start, $stop, $numbers[$offset++]);
        } else {
            echo $blocks->getSum($start, $stop), PHP_EOL;
        }
    }
}

main();
