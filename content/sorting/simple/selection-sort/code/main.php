<?php
// Sortowanie przez wybieranie: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
declare(strict_types=1);

/** @param list<int> $values */
function selectionSort(array &$values): void
{
    $count = count($values);
    // Przed indeksem $i stoją najmniejsze elementy, już uporządkowane.
    for ($i = 0; $i < $count - 1; $i++) {
        $minIndex = $i;
        for ($j = $i + 1; $j < $count; $j++) {
            if ($values[$j] < $values[$minIndex]) {
                $minIndex = $j;
            }
        }
        // Minimum znamy dopiero po obejrzeniu całej reszty tablicy.
        if ($minIndex !== $i) {
            $minimum = $values[$minIndex];
            $values[$minIndex] = $values[$i];
            $values[$i] = $minimum;
        }
    }
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $count = (int) $tokens[0];
    $values = array_map('intval', array_slice($tokens, 1, $count));
    selectionSort($values);
    echo implode(' ', $values), PHP_EOL;
}

main();
