<?php
// Sudoku: nawroty z wyborem pola o najmniejszej liczbie kandydatów.
// Wejście: 81 znaków planszy; 0 albo kropka oznacza puste pole.
// Wyjście: dziewięć wierszy rozwiązania albo BRAK.
declare(strict_types=1);

final class SudokuSolver
{
    private array $board;
    // Bit numer x mówi, że cyfra x jest już użyta.
    private array $rowMasks;
    private array $columnMasks;
    private array $blockMasks;

    private function __construct()
    {
        $this->board = array_fill(0, 81, 0);
        $this->rowMasks = array_fill(0, 9, 0);
        $this->columnMasks = array_fill(0, 9, 0);
        $this->blockMasks = array_fill(0, 9, 0);
    }

    /**
     * @param list<int> $givens 81 pól, wiersz po wierszu
     * @return ?list<int>
     */
    public static function solveSudoku(array $givens): ?array
    {
        $solver = new self();
        // Podane cyfry też mogą być ze sobą sprzeczne.
        foreach (array_filter($givens) as $cell => $digit) {
            if (!in_array($digit, $solver->listCandidates($cell), true)) {
                return null;
            }
            $solver->toggleDigit($cell, $digit);
        }
        return $solver->fillBoard() ? $solver->board : null;
    }

    /** @return array{int, int, int} wiersz, kolumna i blok pola */
    private static function getUnits(int $cell): array
    {
        $row = intdiv($cell, 9);
        $column = $cell % 9;
        return [$row, $column, intdiv($row, 3) * 3 + intdiv($column, 3)];
    }

    /** @return list<int> */
    private function listCandidates(int $cell): array
    {
        [$row, $column, $block] = self::getUnits($cell);
        $used =
            $this->rowMasks[$row] |
            $this->columnMasks[$column] |
            $this->blockMasks[$block];
        $candidates = [];
        for ($digit = 1; $digit <= 9; $digit++) {
            if (($used & (1 << $digit)) === 0) {
                $candidates[] = $digit;
            }
        }
        return $candidates;
    }

    // Wpisuje cyfrę w puste pole, a wywołana ponownie ją wymazuje.
    private function toggleDigit(int $cell, int $digit): void
    {
        [$row, $column, $block] = self::getUnits($cell);
        $this->board[$cell] = $this->board[$cell] === 0 ? $digit : 0;
        $this->rowMasks[$row] ^= 1 << $digit;
        $this->columnMasks[$column] ^= 1 << $digit;
        $this->blockMasks[$block] ^= 1 << $digit;
    }

    private function chooseCell(): ?int
    {
        $bestCell = null;
        $bestCount = PHP_INT_MAX;
        $emptyCells = array_keys($this->board, 0, true);
        foreach ($emptyCells as $cell) {
            // Pole bez kandydatów wygrywa i od razu wymusza nawrót.
            $count = count($this->listCandidates($cell));
            if ($count < $bestCount) {
                $bestCell = $cell;
                $bestCount = $count;
            }
        }
        return $bestCell;
    }

    private function fillBoard(): bool
    {
        $cell = $this->chooseCell();
        if ($cell === null) {
            return true;
        }
        foreach ($this->listCandidates($cell) as $digit) {
            $this->toggleDigit($cell, $digit);
            if ($this->fillBoard()) {
                return true;
            }
            $this->toggleDigit($cell, $digit);
        }
        return false;
    }
}

function main(): void
{
    $input = strtr(stream_get_contents(STDIN), '.', '0');
    $symbols = str_split(preg_replace('/\s/', '', $input));
    $solution = SudokuSolver::solveSudoku(array_map('intval', $symbols));
    if ($solution === null) {
        echo 'BRAK', PHP_EOL;
        return;
    }
    foreach (array_chunk($solution, 9) as $digits) {
        echo implode('', $digits), PHP_EOL;
    }
}

main();
