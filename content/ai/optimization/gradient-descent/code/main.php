<?php
// Metoda gradientu prostego: szuka minimum wielomianu dwóch zmiennych.
// Wejście: m, m wyrazów c i j, start x y, współczynnik, dokładność, limit.
// Wyjście: liczba kroków i znaleziony punkt albo BRAK.
declare(strict_types=1);

// Dłuższy gradient uznajemy za rozbieżność, zanim dojdzie do przepełnienia.
const DIVERGENCE_LIMIT = 1e9;

/** @return array{int, list<float>}|null liczba kroków i punkt */
function gradientDescent(
    callable $gradient,
    array $start,
    float $learningRate,
    float $tolerance,
    int $maxSteps,
): ?array {
    $point = $start;
    for ($stepCount = 0; $stepCount <= $maxSteps; $stepCount++) {
        $g = $gradient($point);
        $length = array_reduce($g, 'hypot', 0.0);
        if ($length < $tolerance) {
            return [$stepCount, $point];
        }
        if ($length > DIVERGENCE_LIMIT) {
            break;
        }
        foreach ($g as $i => $slope) {
            $point[$i] -= $learningRate * $slope;
        }
    }
    return null;
}

// Trójka [c, i, j] oznacza wyraz c * x^i * y^j.
function computeGradient(array $terms, array $point): array
{
    [$x, $y] = $point;
    $g = [0.0, 0.0];
    foreach ($terms as [$c, $i, $j]) {
        // Wyraz z zerowym wykładnikiem nie zależy od danej zmiennej.
        if ($i > 0) {
            $g[0] += $c * $i * $x ** ($i - 1) * $y ** $j;
        }
        if ($j > 0) {
            $g[1] += $c * $j * $x ** $i * $y ** ($j - 1);
        }
    }
    return $g;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $m = (int) array_shift($tokens);
    $numbers = array_map('floatval', $tokens);
    $terms = array_chunk(array_splice($numbers, 0, 3 * $m), 3);
    [$x, $y, $learningRate, $tolerance, $maxSteps] = $numbers;
    $result = gradientDescent(
        fn(array $point): array => computeGradient($terms, $point),
        [$x, $y],
        $learningRate,
        $tolerance,
        (int) $maxSteps,
    );
    if ($result === null) {
        echo "BRAK\n";
    } else {
        [$stepCount, $point] = $result;
        printf("%d\n%.6F %.6F\n", $stepCount, ...$point);
    }
}

main();
