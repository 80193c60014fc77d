<?php
// Sortowanie kubełkowe: n kubełków, każdy sortowany przez wstawianie.
// Wejście: n, a potem n liczb całkowitych.
// Wyjście: posortowane liczby w jednym wierszu.
declare(strict_types=1);

/** @param list<int> $values */
function bucketSort(array &$values): void
{
    $count = count($values);
    if ($count === 0) {
        return;
    }
    $minimum = min($values);
    // Dzięki dodanej jedynce numer kubełka jest zawsze mniejszy od n.
    $rangeSize = max($values) - $minimum + 1;

    $buckets = array_fill(0, $count, []);
    foreach ($values as $value) {
        $index = intdiv(($value - $minimum) * $count, $rangeSize);
        $buckets[$index][] = $value;
    }

    // Wcześniejszy kubełek ma mniejsze liczby, więc wystarczy je skleić.
    $position = 0;
    foreach ($buckets as $bucket) {
        insertionSort($bucket);
        foreach ($bucket as $value) {
            $values[$position++] = $value;
        }
    }
}

/** @param list<int> $bucket */
function insertionSort(array &$bucket): void
{
    for ($i = 1; $i < count($bucket); $i++) {
        $value = $bucket[$i];
        $j = $i;
        while ($j > 0 && $bucket[$j - 1] > $value) {
            $bucket[$j] = $bucket[$j - 1];
            $j--;
        }
        $bucket[$j] = $value;
    }
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $count = (int) $tokens[0];
    $values = array_map('intval', array_slice($tokens, 1, $count));
    bucketSort($values);
    echo implode(' ', $values), PHP_EOL;
}

main();
