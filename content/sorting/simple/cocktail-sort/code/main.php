<?php
// Sortowanie koktajlowe: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
declare(strict_types=1);

/** @param list<int> $values */
function cocktailSort(array &$values): void
{
    // Elementy spoza zakresu od $left do $right są już na swoich miejscach.
    $left = 0;
    $right = count($values) - 1;
    while ($left < $right) {
        $lastSwap = $left;
        for ($i = $left; $i < $right; $i++) {
            if ($values[$i] > $values[$i + 1]) {
                swapValues($values, $i, $i + 1);
                $lastSwap = $i;
            }
        }
        // Za ostatnią zamianą wszystko jest uporządkowane.
        $right = $lastSwap;

        for ($i = $right; $i > $left; $i--) {
            if ($values[$i - 1] > $values[$i]) {
                swapValues($values, $i - 1, $i);
                $lastSwap = $i;
            }
        }
        // Po przebiegu bez zamian granice się spotykają.
        $left = $lastSwap;
    }
}

/** @param list<int> $values */
function swapValues(array &$values, int $first, int $second): void
{
    [$values[$first], $values[$second]] = [$values[$second], $values[$first]];
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $count = (int) $tokens[0];
    $values = array_map('intval', array_slice($tokens, 1, $count));
    cocktailSort($values);
    echo implode(' ', $values), PHP_EOL;
}

main();
