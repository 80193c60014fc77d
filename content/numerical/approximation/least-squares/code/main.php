<?php
// Metoda najmniejszych kwadratów: dopasowuje do punktów prostą y = ax + b.
// Wejście: n, a potem n par x y.
// Wyjście: a i b, niżej suma kwadratów reszt; BRAK, gdy x się nie zmienia.
declare(strict_types=1);

final class Line
{
    public function __construct(
        public readonly float $slope,
        public readonly float $intercept,
        public readonly float $meanX,
        public readonly float $meanY,
    ) {}
}

// Każdy punkt jest parą [x, y].
function fitLeastSquares(array $points): ?Line
{
    $xValues = array_column($points, 0);
    // Porównujemy same x: zaokrąglona średnia może dać niezerowy mianownik.
    if ($points === [] || min($xValues) === max($xValues)) {
        return null;
    }
    $meanX = array_sum($xValues) / count($points);
    $meanY = array_sum(array_column($points, 1)) / count($points);
    $sumXx = 0.0;
    $sumXy = 0.0;
    foreach ($points as [$x, $y]) {
        $sumXx += ($x - $meanX) ** 2;
        $sumXy += ($x - $meanX) * ($y - $meanY);
    }
    $slope = $sumXy / $sumXx;
    // Najlepsza prosta przechodzi przez środek ciężkości.
    return new Line($slope, $meanY - $slope * $meanX, $meanX, $meanY);
}

// Odchylenia od średnich, bo przy dużych x wyrazy ax i b prawie się znoszą.
function computeSquaredError(array $points, Line $line): float
{
    $error = 0.0;
    foreach ($points as [$x, $y]) {
        $error += ($y - $line->meanY - $line->slope * ($x - $line->meanX)) ** 2;
    }
    return $error;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $n = (int) $tokens[0];
    $numbers = array_map('floatval', array_slice($tokens, 1, 2 * $n));
    $points = array_chunk($numbers, 2);
    $line = fitLeastSquares($points);
    if ($line === null) {
        echo "BRAK\n";
    } else {
        printf("%.6F %.6F\n", $line->slope, $line->intercept);
        printf("%.6F\n", computeSquaredError($points, $line));
    }
}

main();
