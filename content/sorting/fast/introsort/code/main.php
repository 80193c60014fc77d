<?php
// Sortowanie introspektywne: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
declare(strict_types=1);

const INSERTION_THRESHOLD = 16;

/** @param list<int> $values */
function introsort(array &$values): void
{
    $count = count($values);
    if ($count > 1) {
        $depthLimit = 2 * (int) log($count, 2);
        sortRange($values, 0, $count - 1, $depthLimit);
    }
}

// Sortuje fragment od $left do $right włącznie.
function sortRange(array &$values, int $left, int $right, int $depthLimit): void
{
    if ($right - $left + 1 <= INSERTION_THRESHOLD) {
        insertionSort($values, $left, $right);
    } elseif ($depthLimit === 0) {
        // Dalsze podziały groziłyby czasem kwadratowym.
        heapSort($values, $left, $right);
    } else {
        $split = partitionRange($values, $left, $right);
        sortRange($values, $left, $split, $depthLimit - 1);
        sortRange($values, $split + 1, $right, $depthLimit - 1);
    }
}

// Podział Hoare'a. Zwraca ostatni indeks lewej części.
function partitionRange(array &$values, int $left, int $right): int
{
    $middle = intdiv($left + $right, 2);
    // Po tych trzech krokach mediana z trzech leży pośrodku.
    orderPair($values, $left, $middle);
    orderPair($values, $middle, $right);
    orderPair($values, $left, $middle);
    $pivot = $values[$middle];
    $i = $left;
    $j = $right;
    while (true) {
        while ($values[$i] < $pivot) {
            $i++;
        }
        while ($values[$j] > $pivot) {
            $j--;
        }
        if ($i >= $j) {
            return $j;
        }
        swapValues($values, $i, $j);
        $i++;
        $j--;
    }
}

function orderPair(array &$values, int $i, int $j): void
{
    if ($values[$i] > $values[$j]) {
        swapValues($values, $i, $j);
    }
}

function heapSort(array &$values, int $left, int $right): void
{
    $lastParent = $left + intdiv($right - $left + 1, 2) - 1;
    for ($parent = $lastParent; $parent >= $left; $parent--) {
        siftDown($values, $parent, $left, $right);
    }
    for ($last = $right; $last > $left; $last--) {
        swapValues($values, $left, $last);
        siftDown($values, $left, $left, $last - 1);
    }
}

function siftDown(array &$values, int $parent, int $left, int $right): void
{
    while (true) {
        // Korzeń kopca ma indeks $left, więc od niego liczymy pozycje.
        $child = $left + 2 * ($parent - $left) + 1;
        if ($child < $right && $values[$child + 1] > $values[$child]) {
            $child++;
        }
        if ($child > $right || $values[$parent] >= $values[$child]) {
            return;
        }
        swapValues($values, $parent, $child);
        $parent = $child;
    }
}

function insertionSort(array &$values, int $left, int $right): void
{
    for ($i = $left + 1; $i <= $right; $i++) {
        $key = $values[$i];
        $j = $i;
        while ($j > $left && $values[$j - 1] > $key) {
            $values[$j] = $values[$j - 1];
            $j--;
        }
        $values[$j] = $key;
    }
}

function swapValues(array &$values, int $i, int $j): void
{
    [$values[$i], $values[$j]] = [$values[$j], $values[$i]];
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $count = (int) $tokens[0];
    $values = array_map('intval', array_slice($tokens, 1, $count));
    introsort($values);
    echo implode(' ', $values), PHP_EOL;
}

main();
