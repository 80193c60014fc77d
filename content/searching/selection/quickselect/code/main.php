<?php
// Algorytm Hoare'a: znajduje liczbę, która po posortowaniu ma indeks k.
// Wejście: n i q, potem n liczb oraz q indeksów k, 0 <= k < n.
// Wyjście: znaleziona liczba dla każdego k, w osobnym wierszu.
declare(strict_types=1);

const SEED = 1;

/**
 * Przestawia tablicę. Losuje generatorem Lehmera; 0 < $seed < 2^31 - 1.
 *
 * @param list<int> $values
 */
function quickselect(array &$values, int $k, int $seed): int
{
    $state = $seed;
    $left = 0;
    $right = count($values);
    // Indeks $k przez cały czas leży w [$left, $right).
    while (true) {
        $state = ($state * 48271) % 2147483647;
        $pivot = $values[$left + ($state % ($right - $left))];
        $bounds = partitionRange($values, $left, $right, $pivot);
        [$equalStart, $largerStart] = $bounds;
        if ($k < $equalStart) {
            $right = $equalStart;
        } elseif ($k >= $largerStart) {
            $left = $largerStart;
        } else {
            return $pivot;
        }
    }
}

/**
 * Dzieli [$left, $right) na liczby mniejsze od $pivot, równe i większe.
 *
 * @param list<int> $values
 * @return array{int, int}
 */
function partitionRange(
    array &$values,
    int $left,
    int $right,
    int $pivot,
): array {
    $equalStart = $left;
    $largerStart = $right;
    $i = $left;
    while ($i < $largerStart) {
        if ($values[$i] < $pivot) {
            swapValues($values, $i, $equalStart);
            $equalStart++;
            $i++;
        } elseif ($values[$i] > $pivot) {
            // Zamiana przynosi niezbadaną liczbę, więc $i stoi w miejscu.
            $largerStart--;
            swapValues($values, $i, $largerStart);
        } else {
            $i++;
        }
    }
    return [$equalStart, $largerStart];
}

/** @param list<int> $values */
function swapValues(array &$values, int $first, int $second): void
{
    [$values[$first], $values[$second]] = [$values[$second], $values[$first]];
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$count, $queryCount] = $numbers;
    $values = array_slice($numbers, 2, $count);
    foreach (array_slice($numbers, 2 + $count, $queryCount) as $k) {
        echo quickselect($values, $k, SEED), PHP_EOL;
    }
}

main();
