<?php
// Sortowanie grzebieniowe: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
declare(strict_types=1);

/** @param list<int> $values */
function combSort(array &$values): void
{
    $count = count($values);
    $gap = $count;
    // Porządek potwierdza dopiero przebieg z odstępem 1 i bez zamian.
    do {
        // Dzielimy odstęp przez 1,3, ale nie schodzimy poniżej 1.
        $gap = max(1, intdiv($gap * 10, 13));
        $swapped = false;
        for ($i = 0; $i + $gap < $count; $i++) {
            if ($values[$i] > $values[$i + $gap]) {
                $larger = $values[$i];
                $values[$i] = $values[$i + $gap];
                $values[$i + $gap] = $larger;
                $swapped = true;
            }
        }
    } while ($gap > 1 || $swapped);
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $count = (int) $tokens[0];
    $values = array_map('intval', array_slice($tokens, 1, $count));
    combSort($values);
    echo implode(' ', $values), PHP_EOL;
}

main();
