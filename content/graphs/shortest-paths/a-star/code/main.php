<?php
// Algorytm A*: najtańsza trasa z S do M na planszy (# to ściana, ~ to bagno).
// Wejście: wysokość i szerokość planszy, a potem jej wiersze.
// Wyjście: koszt i kolejne pola trasy (wiersz, kolumna) albo BRAK.
declare(strict_types=1);

const SWAMP_COST = 3;
const DIRECTIONS = [[-1, 0], [0, -1], [0, 1], [1, 0]];

// Pole w wierszu $y i kolumnie $x ma numer $y * $width + $x.
final class Board
{
    public function __construct(
        public readonly int $height,
        public readonly int $width,
        public readonly string $cells,
    ) {}
}

/** @return ?array{int, list<int>} koszt i pola trasy albo null, gdy jej brak */
function aStar(Board $board, int $source, int $target): ?array
{
    $costs = [$source => 0];
    $previous = [$source => null];
    // Wpis to [f, h, pole]: przy równych f wygrywa pole bliższe celu.
    $queue = new SplMinHeap();
    $estimate = estimateCost($board, $source, $target);
    $queue->insert([$estimate, $estimate, $source]);
    while (!$queue->isEmpty()) {
        [$f, $h, $u] = $queue->extract();
        if ($u === $target) {
            return [$costs[$u], restorePath($previous, $target)];
        }
        // Nieaktualny wpis: znamy już tańsze dojście do tego pola.
        if ($f > $costs[$u] + $h) {
            continue;
        }
        foreach (listNeighbors($board, $u) as $v) {
            $weight = $board->cells[$v] === '~' ? SWAMP_COST : 1;
            $candidate = $costs[$u] + $weight;
            if ($candidate < ($costs[$v] ?? PHP_INT_MAX)) {
                $costs[$v] = $candidate;
                $previous[$v] = $u;
                $estimate = estimateCost($board, $v, $target);
                $queue->insert([$candidate + $estimate, $estimate, $v]);
            }
        }
    }
    return null;
}

// Odległość Manhattan nie zawyża, bo krok kosztuje co najmniej 1.
function estimateCost(Board $board, int $cell, int $target): int
{
    [$y, $x] = getCoordinates($board, $cell);
    [$targetY, $targetX] = getCoordinates($board, $target);
    return abs($y - $targetY) + abs($x - $targetX);
}

/** @return array{int, int} wiersz i kolumna */
function getCoordinates(Board $board, int $cell): array
{
    return [intdiv($cell, $board->width), $cell % $board->width];
}

/** @return list<int> */
function listNeighbors(Board $board, int $cell): array
{
    [$row, $column] = getCoordinates($board, $cell);
    $neighbors = [];
    foreach (DIRECTIONS as [$dy, $dx]) {
        $y = $row + $dy;
        $x = $column + $dx;
        if ($y < 0 || $y >= $board->height || $x < 0 || $x >= $board->width) {
            continue;
        }
        $neighbor = $y * $board->width + $x;
        if ($board->cells[$neighbor] !== '#') {
            $neighbors[] = $neighbor;
        }
    }
    return $neighbors;
}

/**
 * @param array<int, ?int> $previous
 * @return list<int>
 */
function restorePath(array $previous, int $target): array
{
    $path = [];
    for ($v = $target; $v !== null; $v = $previous[$v]) {
        $path[] = $v;
    }
    return array_reverse($path);
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $cells = implode('', array_slice($tokens, 2));
    $board = new Board((int) $tokens[0], (int) $tokens[1], $cells);

    $route = aStar($board, strpos($cells, 'S'), strpos($cells, 'M'));

    if ($route === null) {
        echo 'BRAK', PHP_EOL;
        return;
    }
    [$cost, $path] = $route;
    echo $cost, PHP_EOL;
    foreach ($path as $cell) {
        echo implode(' ', getCoordinates($board, $cell)), PHP_EOL;
    }
}

main();
