<?php
// Sortowanie przez zliczanie: porządkuje liczby z wąskiego zakresu.
// Wejście: n, a potem n liczb całkowitych różniących się najwyżej o milion.
// Wyjście: posortowane liczby w jednym wierszu.
declare(strict_types=1);

/**
 * @param list<int> $values
 * @return list<int>
 */
function countingSort(array $values): array
{
    if ($values === []) {
        return [];
    }
    // Po odjęciu minimum także liczby ujemne są poprawnymi indeksami.
    $minimum = min($values);
    $keyCount = max($values) - $minimum + 1;
    $counts = array_fill(0, $keyCount, 0);
    foreach ($values as $value) {
        $counts[$value - $minimum]++;
    }

    // Blok danej wartości zaczyna się za wszystkimi mniejszymi.
    $positions = [0];
    for ($key = 1; $key < $keyCount; $key++) {
        $positions[] = $positions[$key - 1] + $counts[$key - 1];
    }

    // Bloki wypełniamy od lewej, więc równe klucze zachowują kolejność.
    $result = array_fill(0, count($values), 0);
    foreach ($values as $value) {
        $result[$positions[$value - $minimum]++] = $value;
    }
    return $result;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $count = (int) $tokens[0];
    $values = array_map('intval', array_slice($tokens, 1, $count));
    echo implode(' ', countingSort($values)), PHP_EOL;
}

main();
