<?php
// Sito Eratostenesa: wyznacza wszystkie liczby pierwsze od 2 do n.
// Wejście: nieujemna liczba całkowita n.
// Wyjście: ile jest liczb pierwszych, a w drugim wierszu ich lista.
declare(strict_types=1);

/** @return list<int> */
function sieveOfEratosthenes(int $n): array
{
    $isPrime = array_fill(0, $n + 1, true);
    $isPrime[0] = false;
    $isPrime[1] = false;
    for ($p = 2; $p * $p <= $n; $p++) {
        if ($isPrime[$p]) {
            // Wielokrotności poniżej p * p są już wykreślone.
            for ($multiple = $p * $p; $multiple <= $n; $multiple += $p) {
                $isPrime[$multiple] = false;
            }
        }
    }
    return array_keys(array_filter($isPrime));
}

function main(): void
{
    $primes = sieveOfEratosthenes((int) stream_get_contents(STDIN));
    echo count($primes), PHP_EOL;
    echo implode(' ', $primes), PHP_EOL;
}

main();
