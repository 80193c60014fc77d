<?php
// Metody prostokątów i trapezów: przybliżają całkę z wielomianu od a do b.
// Wejście: stopień, współczynniki od najwyższej potęgi, potem a, b i n >= 1.
// Wyjście: wynik dla n prostokątów środkowych, a niżej dla n trapezów.
declare(strict_types=1);

function integrateMidpoint(callable $f, float $a, float $b, int $n): float
{
    $h = ($b - $a) / $n;
    $total = 0.0;
    for ($i = 0; $i < $n; $i++) {
        $total += $f($a + ($i + 0.5) * $h);
    }
    return $total * $h;
}

function integrateTrapezoid(callable $f, float $a, float $b, int $n): float
{
    $h = ($b - $a) / $n;
    // Koniec przedziału należy do jednego trapezu, a inne punkty do dwóch.
    $total = ($f($a) + $f($b)) / 2;
    for ($i = 1; $i < $n; $i++) {
        $total += $f($a + $i * $h);
    }
    return $total * $h;
}

function evaluatePolynomial(array $coefficients, float $x): float
{
    $value = 0.0;
    foreach ($coefficients as $coefficient) {
        $value = $value * $x + $coefficient;
    }
    return $value;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('floatval', $tokens);
    $degree = (int) $tokens[0];
    $coefficients = array_slice($numbers, 1, $degree + 1);
    [$a, $b] = array_slice($numbers, $degree + 2, 2);
    $n = (int) $tokens[$degree + 4];
    $f = fn(float $x): float => evaluatePolynomial($coefficients, $x);
    printf("%.6F\n", integrateMidpoint($f, $a, $b, $n));
    printf("%.6F\n", integrateTrapezoid($f, $a, $b, $n));
}

main();
