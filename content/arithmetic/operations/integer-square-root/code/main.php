<?php
// Całkowity pierwiastek kwadratowy: największe k, dla którego k * k <= n.
// Wejście: q, a potem q nieujemnych liczb całkowitych.
// Wyjście: dla każdej liczby wynik połowienia i wynik metody Herona.
declare(strict_types=1);

function integerSqrt(int $n): int
{
    if ($n < 2) {
        return $n;
    }
    // Niezmiennik: $left * $left <= $n < $right * $right.
    $left = 1;
    $right = $n;
    while ($right - $left > 1) {
        $middle = $left + intdiv($right - $left, 2);
        // Dzielimy, bo zbyt duży kwadrat straciłby dokładność.
        if ($middle <= intdiv($n, $middle)) {
            $left = $middle;
        } else {
            $right = $middle;
        }
    }
    return $left;
}

function integerSqrtHeron(int $n): int
{
    if ($n < 2) {
        return $n;
    }
    $x = intdiv($n, 2);
    $y = intdiv($x + intdiv($n, $x), 2);
    // Przybliżenia maleją, dopóki $x jest większe od wyniku.
    while ($y < $x) {
        $x = $y;
        $y = intdiv($x + intdiv($n, $x), 2);
    }
    return $x;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    foreach (array_map('intval', array_slice($tokens, 1)) as $n) {
        echo integerSqrt($n), ' ', integerSqrtHeron($n), PHP_EOL;
    }
}

main();
