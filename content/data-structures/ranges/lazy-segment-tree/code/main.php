<?php
// Drzewo przedziałowe z leniwą propagacją: dodawanie i suma na przedziale.
// Wejście: n i q, n liczb, a potem q operacji: 0 l r x (dodaj) lub 1 l r.
// Wyjście: dla każdego zapytania suma przedziału [l, r).
declare(strict_types=1);

final class LazySegmentTree
{
    private readonly int $size;
    private array $sums;
    // Przyrost wliczony do sumy węzła, ale jeszcze nie do sum jego dzieci.
    private array $pending;

    /** @param list<int> $values */
    public function __construct(array $values)
    {
        $this->size = count($values);
        $this->sums = array_fill(0, 4 * $this->size, 0);
        $this->pending = array_fill(0, 4 * $this->size, 0);
        if ($this->size > 0) {
            $this->buildNode(1, 0, $this->size, $values);
        }
    }

    public function addToRange(int $left, int $right, int $delta): void
    {
        $this->updateNode(1, 0, $this->size, $left, $right, $delta);
    }

    public function sumRange(int $left, int $right): int
    {
        return $this->queryNode(1, 0, $this->size, $left, $right);
    }

    // W metodach pomocniczych węzeł $v odpowiada za przedział [$start, $stop).
    private function buildNode(
        int $v,
        int $start,
        int $stop,
        array $values,
    ): void {
        if ($stop - $start === 1) {
            $this->sums[$v] = $values[$start];
            return;
        }
        $middle = intdiv($start + $stop, 2);
        $this->buildNode(2 * $v, $start, $middle, $values);
        $this->buildNode(2 * $v + 1, $middle, $stop, $values);
        $this->sums[$v] = $this->sums[2 * $v] + $this->sums[2 * $v + 1];
    }

    private function applyDelta(int $v, int $length, int $delta): void
    {
        $this->sums[$v] += $delta * $length;
        $this->pending[$v] += $delta;
    }

    private function pushPending(
        int $v,
        int $start,
        int $middle,
        int $stop,
    ): void {
        $this->applyDelta(2 * $v, $middle - $start, $this->pending[$v]);
        $this->applyDelta(2 * $v + 1, $stop - $middle, $this->pending[$v]);
        $this->pending[$v] = 0;
    }

    private function updateNode(
        int $v,
        int $start,
        int $stop,
        int $left,
        int $right,
        int $delta,
    ): void {
        if ($right <= $start || $stop <= $left) {
            return;
        }
        if ($left <= $start && $stop <= $right) {
            $this->applyDelta($v, $stop - $start, $delta);
            return;
        }
        $middle = intdiv($start + $stop, 2);
        // Dzieci muszą być aktualne, bo zaraz obliczymy z nich sumę węzła.
        $this->pushPending($v, $start, $middle, $stop);
        $this->updateNode(2 * $v, $start, $middle, $left, $right, $delta);
        $this->updateNode(2 * $v + 1, $middle, $stop, $left, $right, $delta);
        $this->sums[$v] = $this->sums[2 * $v] + $this->sums[2 * $v + 1];
    }

    private function queryNode(
        int $v,
        int $start,
        int $stop,
        int $left,
        int $right,
    ): int {
        if ($right <= $start || $stop <= $left) {
            return 0;
        }
        if ($left <= $start && $stop <= $right) {
            return $this->sums[$v];
        }
        $middle = intdiv($start + $stop, 2);
        $this->pushPending($v, $start, $middle, $stop);
        return $this->queryNode(2 * $v, $start, $middle, $left, $right) +
            $this->queryNode(2 * $v + 1, $middle, $stop, $left, $right);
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
    $tree = new LazySegmentTree($values);

    for ($i = 0; $i < $q; $i++) {
        $command = (int) strtok(WHITESPACE);
        $left = (int) strtok(WHITESPACE);
        $right = (int) strtok(WHITESPACE);
        if ($command === 0) {
            $tree->addToRange($left, $right, (int) strtok(WHITESPACE));
        } else {
            echo $tree->sumRange($left, $right), PHP_EOL;
        }
    }
}

main();
