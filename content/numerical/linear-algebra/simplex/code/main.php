<?php
// Algorytm sympleks: maksymalizuje cx przy warunkach Ax <= b oraz x >= 0.
// Wejście: n i m, potem n współczynników c oraz m wierszy macierzy [A | b].
// Wyjście: maksimum i wartości zmiennych albo BRAK, albo INF.
declare(strict_types=1);

enum Status
{
    case Optimal;
    case Infeasible;
    case Unbounded;
}

final class Solution
{
    public function __construct(
        public readonly Status $status,
        public readonly float $value = 0.0,
        public readonly array $x = [],
    ) {}
}

// Wiersz m opisuje cel, a kolumna p prawe strony.
final class Tableau
{
    private const EPSILON = 1e-9;

    private readonly int $n;
    private readonly int $m;
    private readonly int $p;
    private array $rows = [];
    private array $basis = [];

    public function __construct(array $a, array $b, array $c)
    {
        $this->n = count($c);
        $this->m = count($b);
        $this->p = $this->n + $this->m;
        foreach ($a as $i => $row) {
            $this->rows[] = [...array_pad($row, $this->p, 0.0), $b[$i]];
            $this->rows[$i][$this->n + $i] = 1.0;
            $this->basis[] = $this->n + $i;
        }
        $objective = array_map(fn(float $value): float => -$value, $c);
        $this->rows[] = array_pad($objective, $this->p + 1, 0.0);
    }

    // Usuwa ujemne prawe strony, o ile warunki nie są sprzeczne.
    public function makeFeasible(): bool
    {
        while (($row = $this->findInfeasibleRow()) !== null) {
            $column = $this->findNegativeColumn($row);
            if ($column === null) {
                return false;
            }
            $this->applyPivot($row, $column);
        }
        return true;
    }

    // Dochodzi do optimum, o ile funkcja celu jest ograniczona.
    public function maximizeObjective(): bool
    {
        while (($column = $this->findNegativeColumn($this->m)) !== null) {
            $row = $this->findLeavingRow($column);
            if ($row === null) {
                return false;
            }
            $this->applyPivot($row, $column);
        }
        return true;
    }

    public function getSolution(): Solution
    {
        $values = array_column($this->rows, $this->p);
        $x = array_fill(0, $this->n, 0.0);
        foreach ($this->basis as $i => $variable) {
            if ($variable < $this->n) {
                $x[$variable] = $values[$i];
            }
        }
        return new Solution(Status::Optimal, $values[$this->m], $x);
    }

    // Reguła Blanda: najmniejszy numer zmiennej chroni przed zapętleniem.
    private function chooseByBland(?int $best, int $row): int
    {
        $isBetter = $best === null || $this->basis[$row] < $this->basis[$best];
        return $isBetter ? $row : $best;
    }

    private function findNegativeColumn(int $row): ?int
    {
        for ($j = 0; $j < $this->p; $j++) {
            if ($this->rows[$row][$j] < -self::EPSILON) {
                return $j;
            }
        }
        return null;
    }

    private function findInfeasibleRow(): ?int
    {
        $best = null;
        for ($i = 0; $i < $this->m; $i++) {
            if ($this->rows[$i][$this->p] < -self::EPSILON) {
                $best = $this->chooseByBland($best, $i);
            }
        }
        return $best;
    }

    private function findLeavingRow(int $column): ?int
    {
        $best = null;
        $minRatio = INF;
        for ($i = 0; $i < $this->m; $i++) {
            if ($this->rows[$i][$column] <= self::EPSILON) {
                continue;
            }
            $ratio = $this->rows[$i][$this->p] / $this->rows[$i][$column];
            if ($ratio < $minRatio - self::EPSILON) {
                $minRatio = $ratio;
                $best = $i;
            } elseif ($ratio <= $minRatio + self::EPSILON) {
                $best = $this->chooseByBland($best, $i);
            }
        }
        return $best;
    }

    private function applyPivot(int $row, int $column): void
    {
        $pivot = $this->rows[$row][$column];
        $pivotRow = array_map(
            fn(float $value): float => $value / $pivot,
            $this->rows[$row],
        );
        foreach (array_column($this->rows, $column) as $i => $factor) {
            foreach ($pivotRow as $j => $value) {
                $this->rows[$i][$j] -= $factor * $value;
            }
        }
        $this->rows[$row] = $pivotRow;
        $this->basis[$row] = $column;
    }
}

function simplex(array $a, array $b, array $c): Solution
{
    $tableau = new Tableau($a, $b, $c);
    if (!$tableau->makeFeasible()) {
        return new Solution(Status::Infeasible);
    }
    if (!$tableau->maximizeObjective()) {
        return new Solution(Status::Unbounded);
    }
    return $tableau->getSolution();
}

function formatValue(float $value): string
{
    return sprintf('%.6F', $value);
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $n = (int) $tokens[0];
    $numbers = array_map('floatval', array_slice($tokens, 2));
    $c = array_slice($numbers, 0, $n);
    $rows = array_chunk(array_slice($numbers, $n), $n + 1);
    $a = array_map(fn(array $row): array => array_slice($row, 0, $n), $rows);
    $solution = simplex($a, array_column($rows, $n), $c);
    if ($solution->status === Status::Optimal) {
        echo formatValue($solution->value), "\n";
        echo implode(' ', array_map('formatValue', $solution->x)), "\n";
    } else {
        echo $solution->status === Status::Infeasible ? 'BRAK' : 'INF', "\n";
    }
}

main();
