<?php
// Zasada włączeń i wyłączeń: zlicza wielokrotności podanych dzielników.
// Wejście: n i k, a potem k dodatnich dzielników.
// Wyjście: ile liczb od 1 do n dzieli się przez co najmniej jeden z nich.
declare(strict_types=1);

/**
 * Zlicza wielokrotności $lcm podzielne przez któryś z dzielników.
 *
 * @param list<int> $divisors
 */
function countByInclusionExclusion(int $n, array $divisors, int $lcm = 1): int
{
    $total = 0;
    foreach ($divisors as $i => $divisor) {
        $factor = intdiv($divisor, findGcd($lcm, $divisor));
        // Porównanie przed mnożeniem chroni NWW przed przepełnieniem.
        if ($factor <= intdiv($n, $lcm)) {
            $nextLcm = $lcm * $factor;
            $remaining = array_slice($divisors, $i + 1);
            $total += intdiv($n, $nextLcm);
            $total -= countByInclusionExclusion($n, $remaining, $nextLcm);
        }
    }
    return $total;
}

function findGcd(int $a, int $b): int
{
    return $b === 0 ? $a : findGcd($b, $a % $b);
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$n, $k] = $numbers;
    echo countByInclusionExclusion($n, array_slice($numbers, 2, $k)), PHP_EOL;
}

main();
