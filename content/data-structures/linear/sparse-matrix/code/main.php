<?php
// Macierz rzadka w formacie CSR: budowa, odczyt, zapis i mnożenie przez wektor.
// Wejście: n, m, t, t trójek i j v, u, u przypisań, wektor x, q oraz q par i j.
// Wyjście: trzy tablice CSR, iloczyn Ax i odczytane elementy.
declare(strict_types=1);

final class Entry
{
    public function __construct(
        public readonly int $row,
        public readonly int $column,
        public readonly int $value,
    ) {}
}

function comparePositions(Entry $a, Entry $b): int
{
    return $a->row <=> $b->row ?: $a->column <=> $b->column;
}

final class SparseMatrix
{
    // Wiersz i zajmuje indeksy [$rowStarts[i], $rowStarts[i + 1]).
    public array $rowStarts;
    public array $columns = [];
    public array $values = [];

    public function __construct(private readonly int $rowCount, array $entries)
    {
        $this->rowStarts = array_fill(0, $rowCount + 1, 0);
        // Po sortowaniu wpisy dotyczące tej samej komórki sąsiadują ze sobą.
        usort($entries, comparePositions(...));
        $k = 0;
        while ($k < count($entries)) {
            $first = $entries[$k];
            $value = 0;
            while (
                $k < count($entries) &&
                comparePositions($first, $entries[$k]) === 0
            ) {
                $value += $entries[$k++]->value;
            }
            if ($value !== 0) {
                $this->columns[] = $first->column;
                $this->values[] = $value;
                $this->rowStarts[$first->row + 1]++;
            }
        }
        // Sumy prefiksowe zamieniają długości wierszy na ich początki.
        for ($row = 0; $row < $rowCount; $row++) {
            $this->rowStarts[$row + 1] += $this->rowStarts[$row];
        }
    }

    public function getValue(int $row, int $column): int
    {
        $k = $this->findIndex($row, $column);
        $end = $this->rowStarts[$row + 1];
        $isStored = $k < $end && $this->columns[$k] === $column;
        return $isStored ? $this->values[$k] : 0;
    }

    /** Wpisanie zera usuwa element z tablic. */
    public function setValue(int $row, int $column, int $value): void
    {
        $k = $this->findIndex($row, $column);
        $isStored = $this->getValue($row, $column) !== 0;
        if ($isStored && $value !== 0) {
            $this->values[$k] = $value;
        } elseif ($isStored) {
            array_splice($this->columns, $k, 1);
            array_splice($this->values, $k, 1);
            $this->shiftRowsAfter($row, -1);
        } elseif ($value !== 0) {
            array_splice($this->columns, $k, 0, [$column]);
            array_splice($this->values, $k, 0, [$value]);
            $this->shiftRowsAfter($row, 1);
        }
    }

    public function multiplyVector(array $x): array
    {
        $product = array_fill(0, $this->rowCount, 0);
        for ($row = 0; $row < $this->rowCount; $row++) {
            $end = $this->rowStarts[$row + 1];
            for ($k = $this->rowStarts[$row]; $k < $end; $k++) {
                $product[$row] += $this->values[$k] * $x[$this->columns[$k]];
            }
        }
        return $product;
    }

    /** Zwraca indeks, pod którym element leży albo ma zostać wstawiony. */
    private function findIndex(int $row, int $column): int
    {
        $start = $this->rowStarts[$row];
        $end = $this->rowStarts[$row + 1];
        while ($start < $end) {
            $middle = intdiv($start + $end, 2);
            if ($this->columns[$middle] < $column) {
                $start = $middle + 1;
            } else {
                $end = $middle;
            }
        }
        return $start;
    }

    private function shiftRowsAfter(int $row, int $offset): void
    {
        for ($i = $row + 1; $i <= $this->rowCount; $i++) {
            $this->rowStarts[$i] += $offset;
        }
    }
}

function main(): void
{
    $separators = " \t\r\n";
    $rowCount = (int) strtok(stream_get_contents(STDIN), $separators);
    $readNumber = fn(): int => (int) strtok($separators);
    $columnCount = $readNumber();
    $entryCount = $readNumber();
    $entries = [];
    for ($k = 0; $k < $entryCount; $k++) {
        $entries[] = new Entry($readNumber(), $readNumber(), $readNumber());
    }
    $matrix = new SparseMatrix($rowCount, $entries);
    $updateCount = $readNumber();
    for ($i = 0; $i < $updateCount; $i++) {
        $matrix->setValue($readNumber(), $readNumber(), $readNumber());
    }
    $x = [];
    for ($column = 0; $column < $columnCount; $column++) {
        $x[] = $readNumber();
    }
    echo implode(' ', $matrix->rowStarts), PHP_EOL;
    echo implode(' ', $matrix->columns), PHP_EOL;
    echo implode(' ', $matrix->values), PHP_EOL;
    echo implode(' ', $matrix->multiplyVector($x)), PHP_EOL;
    $queryCount = $readNumber();
    for ($i = 0; $i < $queryCount; $i++) {
        echo $matrix->getValue($readNumber(), $readNumber()), PHP_EOL;
    }
}

main();
