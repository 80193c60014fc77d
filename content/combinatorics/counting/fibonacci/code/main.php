<?php
// Ciąg Fibonacciego: oblicza wyraz F(n), gdzie F(0) = 0 i F(1) = 1.
// Wejście: liczba n od 0 do 92.
// Wyjście: F(n) z pętli, a niżej z rekurencji ze spamiętywaniem.
declare(strict_types=1);

function fibonacci(int $n): int
{
    if ($n === 0) {
        return 0;
    }
    $previous = 0;
    $current = 1;
    // Po każdym obrocie zmienne przechowują F(i - 1) oraz F(i).
    for ($i = 2; $i <= $n; $i++) {
        [$previous, $current] = [$current, $previous + $current];
    }
    return $current;
}

// Dzięki referencji wszystkie wywołania dzielą jedną tablicę $memo.
function fibonacciMemoized(int $n, array &$memo = []): int
{
    if ($n < 2) {
        return $n;
    }
    $memo[$n] ??=
        fibonacciMemoized($n - 1, $memo) + fibonacciMemoized($n - 2, $memo);
    return $memo[$n];
}

function main(): void
{
    $n = (int) trim(stream_get_contents(STDIN));
    echo fibonacci($n), PHP_EOL;
    echo fibonacciMemoized($n), PHP_EOL;
}

main();
