<?php
// Odwrotność modulo: znajduje takie x, że a * x przystaje do 1 modulo m.
// Wejście: liczba zapytań, a potem pary liczb a i m.
// Wyjście: dla każdej pary odwrotność od 0 do m - 1 albo BRAK.
declare(strict_types=1);

function modularInverse(int $a, int $m): ?int
{
    [$r, $s] = [$m, (($a % $m) + $m) % $m];
    [$x, $y] = [0, 1];
    // Modulo $m iloczyn $a * $x przystaje do $r, natomiast $a * $y do $s.
    while ($s !== 0) {
        $quotient = intdiv($r, $s);
        [$r, $s] = [$s, $r - $quotient * $s];
        [$x, $y] = [$y, $x - $quotient * $y];
    }
    // W $r został NWD liczb $a i $m.
    if ($r !== 1) {
        return null;
    }
    return $x < 0 ? $x + $m : $x;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    $queries = array_chunk(array_slice($numbers, 1, 2 * $numbers[0]), 2);
    foreach ($queries as [$a, $m]) {
        echo modularInverse($a, $m) ?? 'BRAK', PHP_EOL;
    }
}

main();
