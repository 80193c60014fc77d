<?php
// Rozkład na czynniki pierwsze metodą dzielenia próbnego.
// Wejście: liczba całkowita n, co najmniej 2.
// Wyjście: czynniki pierwsze n, niemalejąco, w jednym wierszu.
declare(strict_types=1);

function findPrimeFactors(int $n): array
{
    $factors = [];
    $divisor = 2;
    // Liczba $n nie ma dzielników od 2 do $divisor - 1, więc znaleziony
    // dzielnik jest zawsze pierwszy.
    while ($divisor * $divisor <= $n) {
        if ($n % $divisor === 0) {
            $factors[] = $divisor;
            $n = intdiv($n, $divisor);
        } else {
            $divisor++;
        }
    }
    // Została liczba pierwsza, chyba że funkcję wywołano dla $n = 1.
    if ($n > 1) {
        $factors[] = $n;
    }
    return $factors;
}

function main(): void
{
    $n = (int) trim(stream_get_contents(STDIN));
    echo implode(' ', findPrimeFactors($n)), PHP_EOL;
}

main();
