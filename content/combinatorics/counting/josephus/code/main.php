<?php
// Problem Józefa Flawiusza: rozstrzyga wyliczankę do k w kręgu n osób.
// Wejście: dodatnie liczby n i k.
// Wyjście: numer zwycięzcy, a pod nim kolejność opuszczania kręgu.
declare(strict_types=1);

function findJosephusSurvivor(int $n, int $k): int
{
    $index = 0;
    // Mniejszy krąg zaczyna się $k miejsc za początkiem większego.
    for ($size = 2; $size <= $n; $size++) {
        $index = ($index + $k) % $size;
    }
    return $index + 1;
}

/** @return list<int> */
function findJosephusOrder(int $n, int $k): array
{
    $circle = range(1, $n);
    $order = [];
    $index = 0;
    while ($circle !== []) {
        // Osoba zaczynająca też się liczy, stąd przesunięcie o $k - 1.
        $index = ($index + $k - 1) % count($circle);
        $order[] = $circle[$index];
        array_splice($circle, $index, 1);
    }
    return $order;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    [$n, $k] = array_map('intval', $tokens);
    echo findJosephusSurvivor($n, $k), PHP_EOL;
    echo implode(' ', findJosephusOrder($n, $k)), PHP_EOL;
}

main();
