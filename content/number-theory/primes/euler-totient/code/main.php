<?php
// Funkcja Eulera: zlicza liczby od 1 do n względnie pierwsze z n.
// Wejście: q i m, a potem q liczb.
// Wyjście: wartości dla tych liczb, a pod nimi wartości dla 1, ..., m.
declare(strict_types=1);

function computeTotient(int $n): int
{
    $totient = $n;
    for ($p = 2; $p * $p <= $n; $p++) {
        if ($n % $p === 0) {
            // Czynnik $p zmniejsza wynik raz, niezależnie od wykładnika.
            $totient -= intdiv($totient, $p);
            while ($n % $p === 0) {
                $n = intdiv($n, $p);
            }
        }
    }
    // W $n mógł zostać jeszcze jeden czynnik pierwszy.
    if ($n > 1) {
        $totient -= intdiv($totient, $n);
    }
    return $totient;
}

function sieveTotients(int $limit): array
{
    $totients = range(0, $limit);
    for ($p = 2; $p <= $limit; $p++) {
        // Nietknięta komórka oznacza, że $p jest liczbą pierwszą.
        if ($totients[$p] === $p) {
            for ($multiple = $p; $multiple <= $limit; $multiple += $p) {
                $totients[$multiple] -= intdiv($totients[$multiple], $p);
            }
        }
    }
    return $totients;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $limit = (int) $tokens[1];
    $numbers = array_map('intval', array_slice($tokens, 2));
    echo implode(' ', array_map('computeTotient', $numbers)), PHP_EOL;
    echo implode(' ', array_slice(sieveTotients($limit), 1)), PHP_EOL;
}

main();
