<?php
// Sortowanie przez kopcowanie: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
declare(strict_types=1);

/** @param list<int> $values */
function heapSort(array &$values): void
{
    $count = count($values);
    // Idziemy od dołu, więc poddrzewa dzieci są już kopcami.
    for ($parent = intdiv($count, 2) - 1; $parent >= 0; $parent--) {
        siftDown($values, $parent, $count);
    }
    // Maksimum trafia tuż za kopiec, na swoje ostateczne miejsce.
    for ($size = $count - 1; $size > 0; $size--) {
        [$values[0], $values[$size]] = [$values[$size], $values[0]];
        siftDown($values, 0, $size);
    }
}

// Przesiewa w dół w kopcu złożonym z pierwszych $size elementów.
function siftDown(array &$values, int $parent, int $size): void
{
    while (2 * $parent + 1 < $size) {
        $child = 2 * $parent + 1;
        // Tylko większe dziecko może zostać rodzicem drugiego.
        if ($child + 1 < $size && $values[$child + 1] > $values[$child]) {
            $child++;
        }
        if ($values[$parent] >= $values[$child]) {
            break;
        }
        $smaller = $values[$parent];
        $values[$parent] = $values[$child];
        $values[$child] = $smaller;
        $parent = $child;
    }
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $count = (int) $tokens[0];
    $values = array_map('intval', array_slice($tokens, 1, $count));
    heapSort($values);
    echo implode(' ', $values), PHP_EOL;
}

main();
