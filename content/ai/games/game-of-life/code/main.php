<?php
// Gra w życie: oblicza kolejne pokolenia na planszy o sklejonych brzegach.
// Wejście: n, m, liczba pokoleń t, a potem n wierszy (# żywa, . martwa).
// Wyjście: plansza po t pokoleniach.
declare(strict_types=1);

const ALIVE = '#';
const DEAD = '.';

function countNeighbors(array $board, int $row, int $column): int
{
    $n = count($board);
    $m = strlen($board[0]);
    $count = 0;
    foreach ([-1, 0, 1] as $dr) {
        foreach ([-1, 0, 1] as $dc) {
            // Dodajemy n i m, żeby reszty nie wyszły ujemne.
            $cell = $board[($row + $dr + $n) % $n][($column + $dc + $m) % $m];
            if (($dr !== 0 || $dc !== 0) && $cell === ALIVE) {
                $count++;
            }
        }
    }
    return $count;
}

function computeNextState(array $board, int $row, int $column): string
{
    return match (countNeighbors($board, $row, $column)) {
        3 => ALIVE,
        2 => $board[$row][$column],
        default => DEAD,
    };
}

/** @param list<string> $board */
function simulateLife(array $board, int $generationCount): array
{
    $n = count($board);
    $m = strlen($board[0]);
    for ($k = 0; $k < $generationCount; $k++) {
        $next = array_fill(0, $n, '');
        for ($row = 0; $row < $n; $row++) {
            for ($column = 0; $column < $m; $column++) {
                $next[$row] .= computeNextState($board, $row, $column);
            }
        }
        // Nowa plansza zastępuje starą dopiero wtedy, gdy jest cała gotowa.
        $board = $next;
    }
    return $board;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $generationCount = (int) $tokens[2];
    $board = array_slice($tokens, 3);
    echo implode(PHP_EOL, simulateLife($board, $generationCount)), PHP_EOL;
}

main();
