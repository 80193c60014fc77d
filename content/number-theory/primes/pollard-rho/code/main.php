<?php
// Algorytm rho Pollarda: rozkłada duże liczby na czynniki pierwsze.
// Wejście: q, a potem q liczb od 2 do 10^18.
// Wyjście: dla każdej liczby wiersz z jej czynnikami, niemalejąco.
declare(strict_types=1);

// Z tymi podstawami test Millera-Rabina nie myli się do 10^18.
const BASES = [2, 3, 5, 7, 11, 13, 17, 19, 23];

// Mnoży $a przez kolejne cyfry ósemkowe $b, aby uniknąć przepełnienia.
function multiplyMod(int $a, int $b, int $n): int
{
    $product = 0;
    for (; $b > 0; $b >>= 3) {
        $product = ($product + $a * ($b & 7)) % $n;
        $a = ($a * 8) % $n;
    }
    return $product;
}

function computeGcd(int $a, int $b): int
{
    return $b === 0 ? $a : computeGcd($b, $a % $b);
}

function getNextTerm(int $x, int $c, int $n): int
{
    return (multiplyMod($x, $x, $n) + $c) % $n;
}

// Zwraca dzielnik liczby złożonej $n różny od 1 i od $n.
function pollardRho(int $n): int
{
    if ($n % 2 === 0) {
        return 2;
    }
    for ($c = 1; ; $c++) {
        $x = 2;
        $y = 2;
        do {
            $x = getNextTerm($x, $c, $n);
            $y = getNextTerm(getNextTerm($y, $c, $n), $c, $n);
            $divisor = computeGcd(abs($x - $y), $n);
        } while ($divisor === 1);
        // Wynik $n oznacza, że $x = $y. Próbujemy wtedy z następnym $c.
        if ($divisor < $n) {
            return $divisor;
        }
    }
}

function powerMod(int $base, int $exponent, int $n): int
{
    $power = 1;
    for (; $exponent > 0; $exponent >>= 1) {
        if ($exponent % 2 === 1) {
            $power = multiplyMod($power, $base, $n);
        }
        $base = multiplyMod($base, $base, $n);
    }
    return $power;
}

// Próba Millera-Rabina: czy podstawa $a dowodzi złożoności $n?
function isWitness(int $a, int $n): bool
{
    $exponent = $n - 1;
    while ($exponent % 2 === 0) {
        $exponent >>= 1;
    }
    $power = powerMod($a, $exponent, $n);
    if ($power === 1) {
        return false;
    }
    for (; $exponent < $n - 1; $exponent *= 2) {
        if ($power === $n - 1) {
            return false;
        }
        $power = multiplyMod($power, $power, $n);
    }
    return true;
}

// Zakłada, że $n > 1.
function isPrime(int $n): bool
{
    foreach (BASES as $a) {
        if ($n % $a === 0) {
            return $n === $a;
        }
        if (isWitness($a, $n)) {
            return false;
        }
    }
    return true;
}

// Zwraca czynniki w dowolnej kolejności.
function findPrimeFactors(int $n): array
{
    if ($n === 1) {
        return [];
    }
    if (isPrime($n)) {
        return [$n];
    }
    $divisor = pollardRho($n);
    $quotient = intdiv($n, $divisor);
    return [...findPrimeFactors($divisor), ...findPrimeFactors($quotient)];
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    foreach (array_slice($tokens, 1) as $token) {
        $factors = findPrimeFactors((int) $token);
        sort($factors);
        echo implode(' ', $factors), PHP_EOL;
    }
}

main();
