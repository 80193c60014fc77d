<?php
// Sito liniowe: wyznacza liczby pierwsze i najmniejsze dzielniki pierwsze.
// Wejście: n i q, a potem q liczb od 2 do n.
// Wyjście: wiersz liczb pierwszych do n i po wierszu czynników każdej liczby.
declare(strict_types=1);

/** @return array{list<int>, list<int>} */
function linearSieve(int $n): array
{
    $primes = [];
    $smallestFactors = array_fill(0, $n + 1, 0);
    for ($i = 2; $i <= $n; $i++) {
        if ($smallestFactors[$i] === 0) {
            $smallestFactors[$i] = $i;
            $primes[] = $i;
        }
        foreach ($primes as $p) {
            // Tworzymy tylko iloczyny, których najmniejszym czynnikiem jest p.
            if ($p > $smallestFactors[$i] || $p * $i > $n) {
                break;
            }
            $smallestFactors[$p * $i] = $p;
        }
    }
    return [$primes, $smallestFactors];
}

/**
 * @param list<int> $smallestFactors
 * @return list<int>
 */
function findFactors(int $value, array $smallestFactors): array
{
    $factors = [];
    while ($value > 1) {
        $factors[] = $smallestFactors[$value];
        $value = intdiv($value, $smallestFactors[$value]);
    }
    return $factors;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$n, $queryCount] = $numbers;
    [$primes, $smallestFactors] = linearSieve($n);
    echo implode(' ', $primes), PHP_EOL;
    foreach (array_slice($numbers, 2, $queryCount) as $value) {
        echo implode(' ', findFactors($value, $smallestFactors)), PHP_EOL;
    }
}

main();
