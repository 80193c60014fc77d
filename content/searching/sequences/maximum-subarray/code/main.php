<?php
// Algorytm Kadane'a: niepusty spójny podciąg o największej sumie.
// Wejście: n (co najmniej 1), a potem n liczb.
// Wyjście: największa suma, a pod nią indeksy końców fragmentu.
declare(strict_types=1);

/**
 * Tablica $values nie może być pusta.
 *
 * @param list<int> $values
 * @return array{int, int, int} suma, pierwszy i ostatni indeks
 */
function findMaximumSubarray(array $values): array
{
    [$bestSum, $left, $right] = [$values[0], 0, 0];
    // Suma i początek najlepszego fragmentu o końcu w bieżącym elemencie.
    $currentSum = $values[0];
    $start = 0;
    for ($i = 1; $i < count($values); $i++) {
        // Przedłużać opłaca się tylko fragment o dodatniej sumie.
        if ($currentSum > 0) {
            $currentSum += $values[$i];
        } else {
            $currentSum = $values[$i];
            $start = $i;
        }
        if ($currentSum > $bestSum) {
            [$bestSum, $left, $right] = [$currentSum, $start, $i];
        }
    }
    return [$bestSum, $left, $right];
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $count = (int) $tokens[0];
    $values = array_map('intval', array_slice($tokens, 1, $count));
    [$sum, $left, $right] = findMaximumSubarray($values);
    echo $sum, PHP_EOL;
    echo "$left $right", PHP_EOL;
}

main();
