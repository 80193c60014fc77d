<?php
// Sortowanie Shella: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
declare(strict_types=1);

/** @param list<int> $values */
function shellSort(array &$values): void
{
    $count = count($values);
    // Odstępy Knutha: 1, 4, 13, 40... Dzielenie przez 3 cofa o jeden wyraz.
    $firstGap = 1;
    while ($firstGap < intdiv($count, 3)) {
        $firstGap = 3 * $firstGap + 1;
    }
    for ($gap = $firstGap; $gap >= 1; $gap = intdiv($gap, 3)) {
        // Przed indeksem $i każda grupa (co $gap elementów) jest uporządkowana.
        for ($i = $gap; $i < $count; $i++) {
            $key = $values[$i];
            $j = $i;
            while ($j >= $gap && $values[$j - $gap] > $key) {
                $values[$j] = $values[$j - $gap];
                $j -= $gap;
            }
            $values[$j] = $key;
        }
    }
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $count = (int) $tokens[0];
    $values = array_map('intval', array_slice($tokens, 1, $count));
    shellSort($values);
    echo implode(' ', $values), PHP_EOL;
}

main();
