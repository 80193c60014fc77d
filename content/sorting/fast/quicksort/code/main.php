<?php
// Sortowanie szybkie: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
declare(strict_types=1);

const SEED = 1;

/** @param list<int> $values */
function quicksort(array &$values, int $seed): void
{
    // Tasowanie burzy układy danych, które dawałyby nierówne podziały.
    shuffleValues($values, $seed);
    sortRange($values, 0, count($values) - 1);
}

/**
 * Sortuje fragment od $left do $right włącznie.
 *
 * @param list<int> $values
 */
function sortRange(array &$values, int $left, int $right): void
{
    // Krótszą część sortuje rekurencja, a dłuższą pętla:
    // dzięki temu stos ma głębokość O(log n).
    while ($left < $right) {
        $split = partition($values, $left, $right);
        if ($split - $left < $right - $split) {
            sortRange($values, $left, $split);
            $left = $split + 1;
        } else {
            sortRange($values, $split + 1, $right);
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

/**
 * Tasowanie Fishera-Yatesa z generatorem Lehmera; 0 < $seed < 2^31 - 1.
 *
 * @param list<int> $values
 */
function shuffleValues(array &$values, int $seed): void
{
    $state = $seed;
    for ($i = count($values) - 1; $i > 0; $i--) {
        $state = ($state * 48271) % 2147483647;
        $j = $state % ($i + 1);
        [$values[$i], $values[$j]] = [$values[$j], $values[$i]];
    }
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $count = (int) $tokens[0];
    $values = array_map('intval', array_slice($tokens, 1, $count));
    quicksort($values, SEED);
    echo implode(' ', $values), PHP_EOL;
}

main();
