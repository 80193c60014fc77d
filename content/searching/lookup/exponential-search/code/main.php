<?php
// Wyszukiwanie wykładnicze: podwaja skoki, a potem połowi ostatni z nich.
// Wejście: n i q, potem n liczb w kolejności niemalejącej i q kluczy.
// Wyjście: dla każdego klucza jego pierwszy indeks albo -1.
declare(strict_types=1);

/** @param list<int> $values */
function exponentialSearch(array $values, int $key): int
{
    $count = count($values);
    $left = 0;
    $right = 0;
    // Sprawdzamy indeksy 0, 1, 3, 7, ... Elementy przed $left są za małe.
    while ($right < $count && $values[$right] < $key) {
        $left = $right + 1;
        $right = 2 * $right + 1;
    }
    // Ostatni skok mógł wyjść poza tablicę.
    $index = findLowerBound($values, $left, min($right, $count), $key);
    return $index < $count && $values[$index] === $key ? $index : -1;
}

/**
 * Zwraca pierwszy indeks z [$left, $right) o wartości >= $key albo $right.
 *
 * @param list<int> $values
 */
function findLowerBound(array $values, int $left, int $right, int $key): int
{
    while ($left < $right) {
        $middle = intdiv($left + $right, 2);
        if ($values[$middle] < $key) {
            $left = $middle + 1;
        } else {
            $right = $middle;
        }
    }
    return $left;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$count, $queryCount] = $numbers;
    $values = array_slice($numbers, 2, $count);
    foreach (array_slice($numbers, 2 + $count, $queryCount) as $key) {
        echo exponentialSearch($values, $key), PHP_EOL;
    }
}

main();
