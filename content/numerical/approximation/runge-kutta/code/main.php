<?php
// Metody Eulera i Rungego-Kutty: rozwiązują równanie y' = t - y.
// Wejście: chwile a i b, wartość y(a) oraz liczba kroków n >= 1.
// Wyjście: y(b) według metody Eulera, a niżej według RK4.
declare(strict_types=1);

function solveEuler(callable $f, float $a, float $b, float $y0, int $n): float
{
    $h = ($b - $a) / $n;
    $y = $y0;
    for ($i = 0; $i < $n; $i++) {
        $y += $h * $f($a + $i * $h, $y);
    }
    return $y;
}

function solveRungeKutta(
    callable $f,
    float $a,
    float $b,
    float $y0,
    int $n,
): float {
    $h = ($b - $a) / $n;
    $y = $y0;
    for ($i = 0; $i < $n; $i++) {
        $t = $a + $i * $h;
        // Każda próba wychodzi z (t, y), z nachyleniem z poprzedniej próby.
        $k1 = $f($t, $y);
        $k2 = $f($t + $h / 2, $y + ($k1 * $h) / 2);
        $k3 = $f($t + $h / 2, $y + ($k2 * $h) / 2);
        $k4 = $f($t + $h, $y + $k3 * $h);
        $y += ($h * ($k1 + 2 * $k2 + 2 * $k3 + $k4)) / 6;
    }
    return $y;
}

function evaluateSlope(float $t, float $y): float
{
    return $t - $y;
}

function main(): void
{
    [$a, $b, $y0, $n] = sscanf(stream_get_contents(STDIN), '%f %f %f %d');
    printf("%.6F\n", solveEuler(evaluateSlope(...), $a, $b, $y0, $n));
    printf("%.6F\n", solveRungeKutta(evaluateSlope(...), $a, $b, $y0, $n));
}

main();
