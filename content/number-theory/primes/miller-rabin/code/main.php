<?php
// Test Millera-Rabina: rozstrzyga, czy liczba jest pierwsza.
// Wejście: q, a potem q liczb od 1 do 10^18.
// Wyjście: dla każdej liczby TAK (pierwsza) albo NIE.
declare(strict_types=1);

// Te podstawy wykrywają każdą liczbę złożoną do 10^18.
const BASES = [2, 3, 5, 7, 11, 13, 17, 19, 23];

// Mnoży $a przez kolejne cyfry ósemkowe $b. Wyniki pośrednie są mniejsze
// od 8 * $n, więc dla $n do 10^18 nie ma przepełnienia.
function multiplyMod(int $a, int $b, int $n): int
{
    $product = 0;
    for (; $b > 0; $b >>= 3) {
        $product = ($product + $a * ($b & 7)) % $n;
        $a = ($a * 8) % $n;
    }
    return $product;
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

function isWitness(int $a, int $n): bool
{
    // Zapisujemy n - 1 jako 2^s * d, gdzie d jest nieparzyste.
    $d = $n - 1;
    $s = 0;
    while ($d % 2 === 0) {
        $d >>= 1;
        $s++;
    }
    $x = powerMod($a, $d, $n);
    if ($x === 1) {
        return false;
    }
    // Dla liczby pierwszej kolejne kwadraty dochodzą do 1 przez n - 1.
    for ($i = 0; $i < $s; $i++) {
        if ($x === $n - 1) {
            return false;
        }
        $x = multiplyMod($x, $x, $n);
    }
    return true;
}

function millerRabin(int $n): bool
{
    if ($n < 2) {
        return false;
    }
    foreach (BASES as $a) {
        if ($n % $a === 0) {
            return $n === $a;
        }
    }
    foreach (BASES as $a) {
        if (isWitness($a, $n)) {
            return false;
        }
    }
    return true;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    foreach (array_slice($tokens, 1) as $token) {
        echo millerRabin((int) $token) ? 'TAK' : 'NIE', PHP_EOL;
    }
}

main();
