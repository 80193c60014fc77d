<?php
// Sortowanie bitoniczne: porządkuje liczby całkowite niemalejąco.
// Wejście: n (niekoniecznie potęga dwójki), a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
declare(strict_types=1);

/** @param list<int> $values */
function bitonicSort(array &$values): void
{
    // Na początku fazy obie połowy każdego bloku są posortowane.
    for ($blockSize = 2; $blockSize / 2 < count($values); $blockSize *= 2) {
        // Maska z samych jedynek łączy elementy bloku lustrzanie.
        applyLayer($values, $blockSize - 1);
        $distance = intdiv($blockSize, 4);
        while ($distance > 0) {
            applyLayer($values, $distance);
            $distance = intdiv($distance, 2);
        }
    }
}

// Pary są rozłączne, więc można by je porównywać równolegle.
function applyLayer(array &$values, int $mask): void
{
    $count = count($values);
    for ($i = 0; $i < $count; $i++) {
        $j = $i ^ $mask;
        // Za końcem tablicy stoją umowne nieskończoności: pomijamy je.
        if ($i < $j && $j < $count && $values[$i] > $values[$j]) {
            [$values[$i], $values[$j]] = [$values[$j], $values[$i]];
        }
    }
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $count = (int) $tokens[0];
    $values = array_map('intval', array_slice($tokens, 1, $count));
    bitonicSort($values);
    echo implode(' ', $values), PHP_EOL;
}

main();
