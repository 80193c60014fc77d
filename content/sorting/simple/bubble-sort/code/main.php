<?php
// Sortowanie bąbelkowe: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
declare(strict_types=1);

/** @param list<int> $values */
function bubbleSort(array &$values): void
{
    // Elementy za indeksem $last stoją już na swoich miejscach.
    for ($last = count($values) - 1; $last > 0; $last--) {
        $swapped = false;
        for ($i = 0; $i < $last; $i++) {
            // Ostra nierówność zachowuje kolejność równych elementów.
            if ($values[$i] > $values[$i + 1]) {
                $larger = $values[$i];
                $values[$i] = $values[$i + 1];
                $values[$i + 1] = $larger;
                $swapped = true;
            }
        }
        if (!$swapped) {
            break;
        }
    }
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $count = (int) $tokens[0];
    $values = array_map('intval', array_slice($tokens, 1, $count));
    bubbleSort($values);
    echo implode(' ', $values), PHP_EOL;
}

main();
