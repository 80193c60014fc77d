<?php
// Silnia: oblicza iloczyn liczb od 1 do n.
// Wejście: liczba n od 0 do 20.
// Wyjście: n! z wersji iteracyjnej, a niżej z rekurencyjnej.
declare(strict_types=1);

// Dla n > 20 iloczyn zmienia typ na `float` i funkcja zgłasza `TypeError`.
function factorial(int $n): int
{
    $product = 1;
    // Po każdym obrocie iloczyn jest równy i!.
    for ($i = 2; $i <= $n; $i++) {
        $product *= $i;
    }
    return $product;
}

function factorialRecursive(int $n): int
{
    return $n === 0 ? 1 : $n * factorialRecursive($n - 1);
}

function main(): void
{
    $n = (int) trim(stream_get_contents(STDIN));
    echo factorial($n), PHP_EOL;
    echo factorialRecursive($n), PHP_EOL;
}

main();
