<?php
// Sortowanie przez wstawianie: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
declare(strict_types=1);

/** @param list<int> $values */
function insertionSort(array &$values): void
{
    $count = count($values);
    // Elementy przed indeksem $i są uporządkowane między sobą.
    for ($i = 1; $i < $count; $i++) {
        $key = $values[$i];
        $j = $i;
        // Ustępują tylko większe elementy, więc równe zachowują kolejność.
        while ($j > 0 && $values[$j - 1] > $key) {
            $values[$j] = $values[$j - 1];
            $j--;
        }
        $values[$j] = $key;
    }
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $count = (int) $tokens[0];
    $values = array_map('intval', array_slice($tokens, 1, $count));
    insertionSort($values);
    echo implode(' ', $values), PHP_EOL;
}

main();
