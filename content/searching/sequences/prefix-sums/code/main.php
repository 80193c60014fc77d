<?php
// Sumy prefiksowe: suma dowolnego fragmentu tablicy w stałym czasie.
// Wejście: n i q, potem n liczb oraz q par indeksów l r.
// Wyjście: suma a[l..r] dla każdej pary, w osobnych wierszach.
declare(strict_types=1);

/**
 * @param list<int> $values
 * @return list<int>
 */
function buildPrefixSums(array $values): array
{
    // Pod indeksem $i stoi suma pierwszych $i elementów.
    $prefixSums = [0];
    foreach ($values as $i => $value) {
        $prefixSums[] = $prefixSums[$i] + $value;
    }
    return $prefixSums;
}

/**
 * Zwraca sumę elementów o indeksach od $left do $right włącznie.
 *
 * @param list<int> $prefixSums
 */
function sumRange(array $prefixSums, int $left, int $right): int
{
    return $prefixSums[$right + 1] - $prefixSums[$left];
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$count, $queryCount] = $numbers;
    $prefixSums = buildPrefixSums(array_slice($numbers, 2, $count));
    $ends = array_slice($numbers, 2 + $count);
    for ($i = 0; $i < $queryCount; $i++) {
        echo sumRange($prefixSums, $ends[2 * $i], $ends[2 * $i + 1]), PHP_EOL;
    }
}

main();
