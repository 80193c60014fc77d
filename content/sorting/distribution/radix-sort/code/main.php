<?php
// Sortowanie pozycyjne: porządkuje liczby całkowite od najmłodszej cyfry.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
declare(strict_types=1);

const BASE = 256;

/** @param list<int> $values */
function radixSort(array &$values): void
{
    if ($values === []) {
        return;
    }
    $minimum = min($values);
    $maxKey = max($values) - $minimum;
    for ($weight = 1; $weight <= $maxKey; $weight *= BASE) {
        sortByDigit($values, $minimum, $weight);
    }
}

/** @param list<int> $values */
function sortByDigit(array &$values, int $minimum, int $weight): void
{
    $counts = array_fill(0, BASE, 0);
    foreach ($values as $value) {
        $counts[getDigit($value, $minimum, $weight)]++;
    }
    $positions = [0];
    for ($digit = 1; $digit < BASE; $digit++) {
        $positions[] = $positions[$digit - 1] + $counts[$digit - 1];
    }
    // Liczby o równych cyfrach zachowują kolejność z poprzedniego przebiegu.
    $buffer = array_fill(0, count($values), 0);
    foreach ($values as $value) {
        $digit = getDigit($value, $minimum, $weight);
        $buffer[$positions[$digit]++] = $value;
    }
    $values = $buffer;
}

// Kluczem jest odległość od minimum, więc nigdy nie jest on ujemny.
function getDigit(int $value, int $minimum, int $weight): int
{
    return intdiv($value - $minimum, $weight) % BASE;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $count = (int) $tokens[0];
    $values = array_map('intval', array_slice($tokens, 1, $count));
    radixSort($values);
    echo implode(' ', $values), PHP_EOL;
}

main();
