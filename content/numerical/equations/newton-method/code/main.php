<?php
// Metoda Newtona: przybliża miejsce zerowe wielomianu kolejnymi stycznymi.
// Wejście: stopień, współczynniki od najwyższej potęgi, start, dokładność.
// Wyjście: miejsce zerowe albo BRAK, gdy metoda zawiedzie.
declare(strict_types=1);

const MAX_ITERATIONS = 100;

function findRootNewton(
    callable $f,
    callable $derivative,
    float $x,
    float $epsilon,
): ?float {
    for ($i = 0; $i < MAX_ITERATIONS; $i++) {
        $value = $f($x);
        if ($value == 0) {
            return $x;
        }
        $slope = $derivative($x);
        // Pozioma styczna nie przecina osi, a pionowa dałaby zerowy krok.
        if ($slope == 0 || !is_finite($slope)) {
            return null;
        }
        $step = $value / $slope;
        $x -= $step;
        if (abs($step) <= $epsilon) {
            return $x;
        }
    }
    return null;
}

/** @param list<float> $coefficients */
function evaluatePolynomial(array $coefficients, float $x): float
{
    $value = 0.0;
    foreach ($coefficients as $coefficient) {
        $value = $value * $x + $coefficient;
    }
    return $value;
}

/** @param list<float> $coefficients */
function evaluateDerivative(array $coefficients, float $x): float
{
    $degree = count($coefficients) - 1;
    $slope = 0.0;
    for ($i = 0; $i < $degree; $i++) {
        $slope = $slope * $x + ($degree - $i) * $coefficients[$i];
    }
    return $slope;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('floatval', $tokens);
    $coefficients = array_slice($numbers, 1, -2);
    [$start, $epsilon] = array_slice($numbers, -2);
    $f = fn(float $x): float => evaluatePolynomial($coefficients, $x);
    $derivative = fn(float $x): float => evaluateDerivative($coefficients, $x);
    $root = findRootNewton($f, $derivative, $start, $epsilon);
    echo $root === null ? 'BRAK' : sprintf('%.10F', $root), "\n";
}

main();
