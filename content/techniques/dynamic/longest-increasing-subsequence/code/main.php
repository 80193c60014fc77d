<?php
// Najdłuższy podciąg ściśle rosnący w czasie O(n log n).
// Wejście: n, a potem n liczb.
// Wyjście: długość podciągu, a pod nią jego elementy.
declare(strict_types=1);

/**
 * Zwraca liczbę elementów posortowanej tablicy mniejszych od $value.
 *
 * @param list<int> $sorted
 */
function findLowerBound(array $sorted, int $value): int
{
    $left = 0;
    $right = count($sorted);
    while ($left < $right) {
        $middle = intdiv($left + $right, 2);
        if ($sorted[$middle] < $value) {
            $left = $middle + 1;
        } else {
            $right = $middle;
        }
    }
    return $left;
}

/**
 * @param list<int> $values
 * @return list<int>
 */
function findLongestIncreasing(array $values): array
{
    // $tails[$k] to najmniejsza końcówka podciągu rosnącego długości $k + 1.
    $tails = [];
    $tailIndexes = [];
    $previous = [];
    foreach ($values as $i => $value) {
        $k = findLowerBound($tails, $value);
        $previous[] = $k > 0 ? $tailIndexes[$k - 1] : null;
        $tails[$k] = $value;
        $tailIndexes[$k] = $i;
    }

    // Same końcówki nie muszą tworzyć podciągu, więc idziemy po poprzednikach.
    $subsequence = [];
    $index = $tailIndexes[count($tails) - 1] ?? null;
    while ($index !== null) {
        $subsequence[] = $values[$index];
        $index = $previous[$index];
    }
    return array_reverse($subsequence);
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $count = (int) $tokens[0];
    $values = array_map('intval', array_slice($tokens, 1, $count));
    $subsequence = findLongestIncreasing($values);
    echo count($subsequence), PHP_EOL;
    echo implode(' ', $subsequence), PHP_EOL;
}

main();
