<?php
// Metoda Simpsona: przybliża całkę z funkcji e^(-x^2) od a do b.
// Wejście: granice a i b oraz liczba par pasków m >= 1.
// Wyjście: przybliżenie z dziewięcioma cyframi po kropce.
declare(strict_types=1);

function integrateSimpson(
    callable $f,
    float $a,
    float $b,
    int $pairCount,
): float {
    $n = 2 * $pairCount;
    $h = ($b - $a) / $n;
    $total = $f($a) + $f($b);
    for ($i = 1; $i < $n; $i++) {
        // Środek pary ma wagę 4, a punkt wspólny dwóch par 1 + 1.
        $weight = $i % 2 === 1 ? 4 : 2;
        $total += $weight * $f($a + $i * $h);
    }
    return ($total * $h) / 3;
}

function evaluateGaussian(float $x): float
{
    return exp(-$x * $x);
}

function main(): void
{
    [$a, $b, $pairCount] = sscanf(stream_get_contents(STDIN), '%f %f %d');
    $integral = integrateSimpson(evaluateGaussian(...), $a, $b, $pairCount);
    printf("%.9F\n", $integral);
}

main();
