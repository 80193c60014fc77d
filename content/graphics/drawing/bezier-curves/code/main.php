<?php
// Algorytm de Casteljau: przybliża krzywą Béziera łamaną.
// Wejście: stopień n, liczba odcinków k, a potem n + 1 punktów (pary x y).
// Wyjście: k + 1 punktów krzywej dla t = 0, 1/k, ..., 1.
declare(strict_types=1);

final readonly class Point
{
    public function __construct(public float $x, public float $y) {}
}

function interpolatePoints(Point $a, Point $b, float $t): Point
{
    return new Point(
        (1 - $t) * $a->x + $t * $b->x,
        (1 - $t) * $a->y + $t * $b->y,
    );
}

/** @param list<Point> $points punkty kontrolne */
function evaluateBezier(array $points, float $t): Point
{
    // Tablica jest przekazana przez wartość, więc rundy zmieniają jej kopię.
    for ($pointCount = count($points) - 1; $pointCount > 0; $pointCount--) {
        for ($i = 0; $i < $pointCount; $i++) {
            $points[$i] = interpolatePoints($points[$i], $points[$i + 1], $t);
        }
    }
    return $points[0];
}

/**
 * @param list<Point> $controlPoints
 * @return list<Point>
 */
function flattenBezier(array $controlPoints, int $segmentCount): array
{
    $polyline = [];
    for ($j = 0; $j <= $segmentCount; $j++) {
        // Dzielenie, inaczej niż sumowanie kroków, daje na końcu dokładnie 1.
        $polyline[] = evaluateBezier($controlPoints, $j / $segmentCount);
    }
    return $polyline;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $segmentCount = (int) $tokens[1];
    $controlPoints = [];
    foreach (array_chunk(array_slice($tokens, 2), 2) as [$x, $y]) {
        $controlPoints[] = new Point((float) $x, (float) $y);
    }
    foreach (flattenBezier($controlPoints, $segmentCount) as $point) {
        printf("%.4F %.4F\n", $point->x, $point->y);
    }
}

main();
