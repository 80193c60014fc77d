<?php
// Zliczanie inwersji: liczy pary, w których większa liczba stoi wcześniej.
// Wejście: n, a potem n liczb całkowitych.
// Wyjście: liczba inwersji.
declare(strict_types=1);

/** @param list<int> $values */
function countInversions(array $values): int
{
    // Parametr jest kopią, więc sortowanie nie zmienia danych.
    $buffer = array_fill(0, count($values), 0);
    return sortAndCount($values, $buffer, 0, count($values));
}

// Sortuje fragment [$start, $end) i zwraca liczbę jego inwersji.
function sortAndCount(array &$values, array &$buffer, int $start, int $end): int
{
    if ($end - $start < 2) {
        return 0;
    }
    $middle = intdiv($start + $end, 2);
    $inversions = sortAndCount($values, $buffer, $start, $middle);
    $inversions += sortAndCount($values, $buffer, $middle, $end);

    for ($k = $start; $k < $end; $k++) {
        $buffer[$k] = $values[$k];
    }
    $i = $start;
    $j = $middle;
    for ($k = $start; $k < $end; $k++) {
        if ($i < $middle && ($j === $end || $buffer[$i] <= $buffer[$j])) {
            $values[$k] = $buffer[$i++];
        } else {
            $values[$k] = $buffer[$j++];
            // Cała reszta lewej połowy jest większa od tego elementu.
            $inversions += $middle - $i;
        }
    }
    return $inversions;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $count = (int) $tokens[0];
    $values = array_map('intval', array_slice($tokens, 1, $count));
    echo countInversions($values), PHP_EOL;
}

main();
