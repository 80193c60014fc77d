<?php
// Mnożenie macierzy: oblicza iloczyn dwóch macierzy liczb całkowitych.
// Wejście: n, m, p, potem wierszami macierze A (n x m) i B (m x p).
// Wyjście: iloczyn AB, n wierszy po p liczb.
declare(strict_types=1);

function multiplyMatrices(array $a, array $b): array
{
    $p = count($b[0]);
    $c = [];
    foreach ($a as $i => $row) {
        for ($j = 0; $j < $p; $j++) {
            // Indeks k biegnie wzdłuż wiersza A i w dół kolumny B.
            $sum = 0;
            foreach ($row as $k => $value) {
                $sum += $value * $b[$k][$j];
            }
            $c[$i][$j] = $sum;
        }
    }
    return $c;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$n, $m, $p] = $numbers;
    $a = array_chunk(array_slice($numbers, 3, $n * $m), $m);
    $b = array_chunk(array_slice($numbers, 3 + $n * $m), $p);
    foreach (multiplyMatrices($a, $b) as $row) {
        echo implode(' ', $row), "\n";
    }
}

main();
