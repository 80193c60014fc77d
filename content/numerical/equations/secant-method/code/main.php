<?php
// Metoda siecznych: szuka miejsca zerowego wielomianu bez pochodnej.
// Wejście: stopień, współczynniki od najwyższej potęgi, x0, x1, epsilon, delta.
// Wyjście: miejsce zerowe albo BRAK, gdy metoda zawiedzie.
declare(strict_types=1);

const MAX_ITERATIONS = 100;

function findRootSecant(
    callable $f,
    float $x0,
    float $x1,
    float $epsilon,
    float $delta,
): ?float {
    $y0 = $f($x0);
    $y1 = $f($x1);
    for ($i = 0; $i < MAX_ITERATIONS; $i++) {
        if ($y1 == 0) {
            return $x1;
        }
        // Sieczna jest pozioma albo nastąpiło przepełnienie.
        if ($y1 == $y0 || !is_finite($y1)) {
            return null;
        }
        $step = ($y1 * ($x1 - $x0)) / ($y1 - $y0);
        [$x0, $y0] = [$x1, $y1];
        $x1 -= $step;
        $y1 = $f($x1);
        // Stroma sieczna daje mały krok także daleko od miejsca zerowego.
        if (abs($step) <= $epsilon && abs($y1) <= $delta) {
            return $x1;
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

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('floatval', $tokens);
    $coefficients = array_slice($numbers, 1, -4);
    [$x0, $x1, $epsilon, $delta] = array_slice($numbers, -4);
    $f = fn(float $x): float => evaluatePolynomial($coefficients, $x);
    $root = findRootSecant($f, $x0, $x1, $epsilon, $delta);
    echo $root === null ? 'BRAK' : sprintf('%.10F', $root), "\n";
}

main();
