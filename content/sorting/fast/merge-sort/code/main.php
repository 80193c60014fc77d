<?php
// Sortowanie przez scalanie: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
declare(strict_types=1);

/** @param list<int> $values */
function mergeSort(array &$values): void
{
    // Jeden bufor wystarcza wszystkim scaleniom.
    $buffer = array_fill(0, count($values), 0);
    sortRange($values, $buffer, 0, count($values) - 1);
}

// Sortuje fragment od $left do $right włącznie.
function sortRange(array &$values, array &$buffer, int $left, int $right): void
{
    if ($left >= $right) {
        return;
    }
    $middle = intdiv($left + $right, 2);
    sortRange($values, $buffer, $left, $middle);
    sortRange($values, $buffer, $middle + 1, $right);
    mergeHalves($values, $buffer, $left, $middle, $right);
}

function mergeHalves(
    array &$values,
    array &$buffer,
    int $left,
    int $middle,
    int $right,
): void {
    for ($k = $left; $k <= $right; $k++) {
        $buffer[$k] = $values[$k];
    }
    $i = $left;
    $j = $middle + 1;
    $k = $left;
    while ($i <= $middle && $j <= $right) {
        // Przy remisie wygrywa lewa połowa: stąd stabilność.
        if ($buffer[$i] <= $buffer[$j]) {
            $values[$k++] = $buffer[$i++];
        } else {
            $values[$k++] = $buffer[$j++];
        }
    }
    // Dopisujemy resztę lewej połowy. Reszta prawej już jest na miejscu.
    while ($i <= $middle) {
        $values[$k++] = $buffer[$i++];
    }
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $count = (int) $tokens[0];
    $values = array_map('intval', array_slice($tokens, 1, $count));
    mergeSort($values);
    echo implode(' ', $values), PHP_EOL;
}

main();
