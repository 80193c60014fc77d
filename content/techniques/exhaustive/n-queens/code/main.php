<?php
// Problem n hetmanów: zlicza ustawienia, przeszukując z nawrotami.
// Wejście: n (co najmniej 1).
// Wyjście: liczba rozwiązań, a pod nią pierwsze z nich albo BRAK.
declare(strict_types=1);

final class QueensSolver
{
    private array $queens = [];
    private array $usedColumns;
    // Przekątną wyznacza suma albo różnica współrzędnych pola.
    private array $usedSums;
    private array $usedDifferences;
    private int $solutionCount = 0;
    private ?array $firstSolution = null;

    private function __construct(private readonly int $n)
    {
        $this->usedColumns = array_fill(0, $n, false);
        $this->usedSums = array_fill(0, 2 * $n - 1, false);
        $this->usedDifferences = array_fill(0, 2 * $n - 1, false);
    }

    /** @return array{int, ?list<int>} liczba rozwiązań i pierwsze z nich */
    public static function solveQueens(int $n): array
    {
        $solver = new self($n);
        $solver->placeQueens(0);
        return [$solver->solutionCount, $solver->firstSolution];
    }

    private function placeQueens(int $row): void
    {
        if ($row === $this->n) {
            $this->firstSolution ??= $this->queens;
            $this->solutionCount++;
            return;
        }
        for ($column = 0; $column < $this->n; $column++) {
            if ($this->isAttacked($row, $column)) {
                continue;
            }
            $this->queens[$row] = $column;
            $this->markLines($row, $column, true);
            $this->placeQueens($row + 1);
            // Nawrót: zwalniamy kolumnę i obie przekątne.
            $this->markLines($row, $column, false);
        }
    }

    private function isAttacked(int $row, int $column): bool
    {
        return $this->usedColumns[$column] ||
            $this->usedSums[$row + $column] ||
            $this->usedDifferences[$row - $column + $this->n - 1];
    }

    private function markLines(int $row, int $column, bool $isUsed): void
    {
        $this->usedColumns[$column] = $isUsed;
        $this->usedSums[$row + $column] = $isUsed;
        $this->usedDifferences[$row - $column + $this->n - 1] = $isUsed;
    }
}

function main(): void
{
    $n = (int) trim(stream_get_contents(STDIN));
    [$count, $columns] = QueensSolver::solveQueens($n);
    echo $count, PHP_EOL;
    echo $columns === null ? 'BRAK' : implode(' ', $columns), PHP_EOL;
}

main();
