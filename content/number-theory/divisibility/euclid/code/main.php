<?php
// Algorytm Euklidesa: oblicza największy wspólny dzielnik.
// Wejście: dwie liczby całkowite a i b.
// Wyjście: NWD(a, b) z wersji iteracyjnej, a pod nim z rekurencyjnej.
declare(strict_types=1);

function euclidGcd(int $a, int $b): int
{
    // Przejście od pary (a, b) do (b, a mod b) nie zmienia NWD.
    while ($b !== 0) {
        [$a, $b] = [$b, $a % $b];
    }
    // Dla ujemnych danych w $a może zostać NWD ze znakiem minus.
    return abs($a);
}

function euclidGcdRecursive(int $a, int $b): int
{
    if ($b === 0) {
        return abs($a);
    }
    return euclidGcdRecursive($b, $a % $b);
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    [$a, $b] = array_map('intval', $tokens);
    echo euclidGcd($a, $b), PHP_EOL;
    echo euclidGcdRecursive($a, $b), PHP_EOL;
}

main();
