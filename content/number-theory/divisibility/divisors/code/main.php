<?php
// Dzielniki liczby: znajduje je parami, próbując tylko do pierwiastka.
// Wejście: liczba całkowita n od 1 do 10^12.
// Wyjście: dzielniki rosnąco, a pod nimi ich liczba i suma.
declare(strict_types=1);

/** @return list<int> */
function findDivisors(int $n): array
{
    $divisors = [];
    $cofactors = [];
    for ($d = 1; $d * $d <= $n; $d++) {
        if ($n % $d === 0) {
            $divisors[] = $d;
            // Pierwiastek tworzy parę sam ze sobą, więc bierzemy go raz.
            if ($d * $d !== $n) {
                $cofactors[] = intdiv($n, $d);
            }
        }
    }
    // Duże dzielniki pojawiały się malejąco.
    return [...$divisors, ...array_reverse($cofactors)];
}

function main(): void
{
    $n = (int) trim(stream_get_contents(STDIN));
    $divisors = findDivisors($n);
    echo implode(' ', $divisors), PHP_EOL;
    echo count($divisors), ' ', array_sum($divisors), PHP_EOL;
}

main();
