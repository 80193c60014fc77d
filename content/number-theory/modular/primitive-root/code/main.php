<?php
// Pierwiastek pierwotny: znajduje najmniejszy generator modulo p.
// Wejście: liczba zapytań, a potem liczby pierwsze p.
// Wyjście: dla każdego p najmniejszy pierwiastek pierwotny.
declare(strict_types=1);

function primitiveRoot(int $p): int
{
    $factors = findPrimeFactors($p - 1);
    // Jedynka przechodzi test tylko dla $p = 2.
    $g = 1;
    while (!isPrimitiveRoot($g, $p, $factors)) {
        $g++;
    }
    return $g;
}

/** @param list<int> $factors */
function isPrimitiveRoot(int $g, int $p, array $factors): bool
{
    // Każdy rząd mniejszy od $p - 1 dzieli któryś z badanych wykładników.
    foreach ($factors as $q) {
        if (computePower($g, intdiv($p - 1, $q), $p) === 1) {
            return false;
        }
    }
    return true;
}

/**
 * Zwraca dzielniki pierwsze bez powtórzeń.
 *
 * @return list<int>
 */
function findPrimeFactors(int $value): array
{
    $factors = [];
    for ($divisor = 2; $divisor * $divisor <= $value; $divisor++) {
        if ($value % $divisor === 0) {
            $factors[] = $divisor;
            while ($value % $divisor === 0) {
                $value = intdiv($value, $divisor);
            }
        }
    }
    if ($value > 1) {
        $factors[] = $value;
    }
    return $factors;
}

// Kwadrat modułu nie może przekraczać PHP_INT_MAX.
function computePower(int $base, int $exponent, int $modulus): int
{
    $result = 1;
    while ($exponent > 0) {
        if ($exponent % 2 === 1) {
            $result = ($result * $base) % $modulus;
        }
        $base = ($base * $base) % $modulus;
        $exponent = intdiv($exponent, 2);
    }
    return $result;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    foreach (array_slice($numbers, 1, $numbers[0]) as $p) {
        echo primitiveRoot($p), PHP_EOL;
    }
}

main();
