<?php
// Wyszukiwanie interpolacyjne: szacuje indeks klucza z jego wartości.
// Wejście: n i q, potem n liczb w kolejności niemalejącej i q kluczy.
// Wyjście: dla każdego klucza jego pierwszy indeks albo -1.
declare(strict_types=1);

/**
 * Wymaga $values[$left] < $key <= $values[$right]: nie dzieli przez zero.
 *
 * @param list<int> $values
 */
function estimateIndex(array $values, int $left, int $right, int $key): int
{
    // W serii kopii klucza wzór cofałby się tylko o jedną komórkę.
    if ($values[$right - 1] === $key && $values[$right] === $key) {
        return intdiv($left + $right, 2);
    }
    $offset = $key - $values[$left];
    $span = $values[$right] - $values[$left];
    return $left + intdiv($offset * ($right - $left), $span);
}

/** @param list<int> $values */
function interpolationSearch(array $values, int $key): int
{
    $left = 0;
    $right = count($values) - 1;
    $found = -1;
    while (
        $left <= $right &&
        $values[$left] <= $key &&
        $key <= $values[$right]
    ) {
        if ($values[$left] === $key) {
            return $left;
        }
        $probe = estimateIndex($values, $left, $right, $key);
        // Po trafieniu szukamy jeszcze wcześniejszej kopii klucza.
        if ($values[$probe] === $key) {
            $found = $probe;
        }
        if ($values[$probe] < $key) {
            $left = $probe + 1;
        } else {
            $right = $probe - 1;
        }
    }
    return $found;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$count, $queryCount] = $numbers;
    $values = array_slice($numbers, 2, $count);
    foreach (array_slice($numbers, 2 + $count, $queryCount) as $key) {
        echo interpolationSearch($values, $key), PHP_EOL;
    }
}

main();
