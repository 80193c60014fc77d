<?php
// Sortowanie szybkie: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
declare(strict_types=1);

/**
 * Sortuje fragment od $left do $right włącznie.
 *
 * @param list<int> $values
 */
function quicksort(array &$values, int $left, int $right): void
{
    // Krótszą część sortuje rekurencja, a dłuższą pętla:
    // dzięki temu stos ma głębokość O(log n).
    while ($left < $right) {
        $split = partition($values, $left, $right);
        if ($split - $left < $right - $split) {
            quicksort($values, $left, $split);
            $left = $split + 1;
        } else {
            quicksort($values, $split + 1, $right);
            $right = $split;
        }
    }
}

/**
 * Podział Hoare'a. Zwraca indeks, na którym kończy się lewa część.
 *
 * @param list<int> $values
 */
function partition(array &$values, int $left, int $right): int
{
    // Środek zaokrąglony w dół gwarantuje dwie niepuste części.
    $pivot = $values[intdiv($left + $right, 2)];
    $i = $left;
    $j = $right;
    while (true) {
        // Oba indeksy stają też na elementach równych osiowemu,
        // więc powtórzenia rozkładają się na obie części.
        while ($values[$i] < $pivot) {
            $i++;
        }
        while ($values[$j] > $pivot) {
            $j--;
        }
        if ($i >= $j) {
            return $j;
        }
        [$values[$i], $values[$j]] = [$values[$j], $values[$i]];
        $i++;
        $j--;
    }
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $count = (int) $tokens[0];
    $values = array_map('intval', array_slice($tokens, 1, $count));
    quicksort($values, 0, $count - 1);
    echo implode(' ', $values), PHP_EOL;
}

main();
