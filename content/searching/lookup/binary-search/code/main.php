<?php
// Wyszukiwanie binarne: znajduje klucz w posortowanej tablicy.
// Wejście: n i q, potem n liczb w kolejności niemalejącej i q kluczy.
// Wyjście: dla każdego klucza jego pierwszy indeks albo -1.
declare(strict_types=1);

/** @param list<int> $values */
function binarySearch(array $values, int $key): int
{
    $left = 0;
    $right = count($values);
    // Elementy przed $left są mniejsze od klucza, a od $right wzwyż nie są.
    while ($left < $right) {
        $middle = intdiv($left + $right, 2);
        if ($values[$middle] < $key) {
            $left = $middle + 1;
        } else {
            $right = $middle;
        }
    }
    return $left < count($values) && $values[$left] === $key ? $left : -1;
}

/**
 * Niezbadany przedział to [$left, $right), na początku cała tablica.
 *
 * @param list<int> $values
 */
function binarySearchRecursive(
    array $values,
    int $key,
    int $left,
    int $right,
): int {
    if ($left === $right) {
        return $left < count($values) && $values[$left] === $key ? $left : -1;
    }
    $middle = intdiv($left + $right, 2);
    if ($values[$middle] < $key) {
        return binarySearchRecursive($values, $key, $middle + 1, $right);
    }
    return binarySearchRecursive($values, $key, $left, $middle);
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$count, $queryCount] = $numbers;
    $values = array_slice($numbers, 2, $count);
    foreach (array_slice($numbers, 2 + $count, $queryCount) as $key) {
        $index = binarySearch($values, $key);
        // Obie wersje muszą wskazać ten sam indeks.
        if ($index !== binarySearchRecursive($values, $key, 0, $count)) {
            throw new LogicException("Index mismatch for key $key");
        }
        echo $index, PHP_EOL;
    }
}

main();
