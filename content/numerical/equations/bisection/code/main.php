<?php
// Metoda bisekcji: szuka miejsca zerowego wielomianu w przedziale [a, b].
// Wejście: stopień, współczynniki od najwyższej potęgi, a, b, dokładność.
// Wyjście: miejsce zerowe albo BRAK, gdy na końcach nie ma zmiany znaku.
declare(strict_types=1);

function findRootBisection(
    callable $f,
    float $a,
    float $b,
    float $epsilon,
): ?float {
    $leftSign = $f($a) <=> 0;
    $rightSign = $f($b) <=> 0;
    if ($leftSign === 0 || $rightSign === 0) {
        return $leftSign === 0 ? $a : $b;
    }
    if ($leftSign === $rightSign) {
        return null;
    }
    // Niezmiennik: f(a) i f(b) mają różne znaki.
    while ($b - $a > 2 * $epsilon) {
        $midpoint = ($a + $b) / 2;
        $sign = $f($midpoint) <=> 0;
        // Środek równy końcowi oznacza, że przedziału nie da się skrócić.
        if ($sign === 0 || $midpoint === $a || $midpoint === $b) {
            return $midpoint;
        }
        if ($sign === $leftSign) {
            $a = $midpoint;
        } else {
            $b = $midpoint;
        }
    }
    return ($a + $b) / 2;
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
    $coefficients = array_slice($numbers, 1, -3);
    [$a, $b, $epsilon] = array_slice($numbers, -3);
    $f = fn(float $x): float => evaluatePolynomial($coefficients, $x);
    $root = findRootBisection($f, $a, $b, $epsilon);
    echo $root === null ? 'BRAK' : sprintf('%.10F', $root), "\n";
}

main();
