<?php
// Metoda węgierska: najtańszy przydział różnych kolumn do wierszy tabeli.
// Wejście: n i m (n <= m), a potem n wierszy po m kosztów.
// Wyjście: najmniejszy koszt, a pod nim kolumny kolejnych wierszy.
declare(strict_types=1);

final class Hungarian
{
    /** @var list<int> potencjały wierszy */
    private array $u;
    /** @var list<int> potencjały kolumn */
    private array $v;
    /** @var list<int> */
    private array $columnOfRow = [];
    /** @var array<int, int> tylko zajęte kolumny */
    private array $rowOfColumn = [];
    /** @var array<int, int> */
    private array $previousRows = [];

    /** @param list<list<int>> $costs */
    public function __construct(private readonly array $costs)
    {
        $this->u = array_fill(0, count($costs), 0);
        $this->v = array_fill(0, count($costs[0] ?? []), 0);
        foreach (array_keys($costs) as $row) {
            $this->augmentMatching($this->findFreeColumn($row));
        }
    }

    /** @return list<int> kolumny przydzielone kolejnym wierszom */
    public function getColumns(): array
    {
        return $this->columnOfRow;
    }

    private function findFreeColumn(int $startRow): int
    {
        // Zapas nieodwiedzonej kolumny: jej najmniejszy koszt zredukowany
        // w odwiedzonych wierszach.
        $slack = array_fill(0, count($this->v), PHP_INT_MAX);
        $visitedColumns = [];
        $row = $startRow;
        do {
            $rowCosts = $this->costs[$row];
            foreach (array_keys($slack) as $j) {
                $reducedCost = $rowCosts[$j] - $this->u[$row] - $this->v[$j];
                if ($reducedCost < $slack[$j]) {
                    $slack[$j] = $reducedCost;
                    $this->previousRows[$j] = $row;
                }
            }
            $delta = min($slack);
            $column = array_search($delta, $slack, true);
            // Zmiana potencjałów tworzy nowe zero i zachowuje zera w parach.
            $this->u[$startRow] += $delta;
            foreach ($visitedColumns as $j) {
                $this->u[$this->rowOfColumn[$j]] += $delta;
                $this->v[$j] -= $delta;
            }
            foreach (array_keys($slack) as $j) {
                $slack[$j] -= $delta;
            }
            unset($slack[$column]);
            $visitedColumns[] = $column;
            $row = $this->rowOfColumn[$column] ?? null;
        } while ($row !== null);
        return $column;
    }

    // Wiersze ze ścieżki biorą nowe kolumny i zwalniają dotychczasowe.
    private function augmentMatching(int $freeColumn): void
    {
        $column = $freeColumn;
        while ($column !== null) {
            $row = $this->previousRows[$column];
            $releasedColumn = $this->columnOfRow[$row] ?? null;
            $this->columnOfRow[$row] = $column;
            $this->rowOfColumn[$column] = $row;
            $column = $releasedColumn;
        }
    }
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $n = (int) $tokens[0];
    $m = (int) $tokens[1];
    $costs = [];
    for ($i = 0; $i < $n; $i++) {
        $costs[] = array_map('intval', array_slice($tokens, 2 + $i * $m, $m));
    }

    $columns = (new Hungarian($costs))->getColumns();

    $totalCost = 0;
    foreach ($columns as $row => $column) {
        $totalCost += $costs[$row][$column];
    }
    echo $totalCost, PHP_EOL;
    echo implode(' ', $columns), PHP_EOL;
}

main();
