<?php
// Trasa skoczka: przeszukiwanie z nawrotami i regułą Warnsdorffa.
// Wejście: bok szachownicy n (do 30), wiersz i kolumna startu.
// Wyjście: plansza z numerami kolejnych pól trasy albo BRAK.
declare(strict_types=1);

const OFFSETS = [
    [-2, 1],
    [-1, 2],
    [1, 2],
    [2, 1],
    [2, -1],
    [1, -2],
    [-1, -2],
    [-2, -1],
];

/** @return list<array{int, int}> wiersze i kolumny wolnych pól */
function listExits(array $board, int $row, int $column): array
{
    $exits = [];
    foreach (OFFSETS as [$dy, $dx]) {
        // Pól spoza planszy nie ma w tablicy, więc odpadają.
        if (($board[$row + $dy][$column + $dx] ?? null) === 0) {
            $exits[] = [$row + $dy, $column + $dx];
        }
    }
    return $exits;
}

// Najpierw mniej wyjść, a przy remisie dalej od środka.
function rankMove(array $board, int $row, int $column): array
{
    $center = (count($board) - 1) / 2;
    $squaredDistance = ($row - $center) ** 2 + ($column - $center) ** 2;
    return [count(listExits($board, $row, $column)), -$squaredDistance];
}

function listMoves(array $board, int $row, int $column): array
{
    $moves = listExits($board, $row, $column);
    usort($moves, function (array $first, array $second) use ($board): int {
        return rankMove($board, ...$first) <=> rankMove($board, ...$second);
    });
    return $moves;
}

function extendTour(array &$board, int $row, int $column, int $step): bool
{
    $board[$row][$column] = $step;
    if ($step === count($board) ** 2) {
        return true;
    }
    foreach (listMoves($board, $row, $column) as [$nextRow, $nextColumn]) {
        if (extendTour($board, $nextRow, $nextColumn, $step + 1)) {
            return true;
        }
        // Na pole bez wyjść nie da się wskoczyć później.
        if (listExits($board, $nextRow, $nextColumn) === []) {
            break;
        }
    }
    $board[$row][$column] = 0;
    return false;
}

/** @return ?list<list<int>> */
function findKnightsTour(int $n, int $row, int $column): ?array
{
    // Przy nieparzystym boku trasa musi się zacząć na kolorze rogów.
    if ($n % 2 === 1 && ($row + $column) % 2 === 1) {
        return null;
    }
    $board = array_fill(0, $n, array_fill(0, $n, 0));
    return extendTour($board, $row, $column, 1) ? $board : null;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    [$n, $row, $column] = array_map('intval', $tokens);
    $board = findKnightsTour($n, $row, $column);
    if ($board === null) {
        echo 'BRAK', PHP_EOL;
        return;
    }
    foreach ($board as $numbers) {
        echo implode(' ', $numbers), PHP_EOL;
    }
}

main();
