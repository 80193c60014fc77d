<?php
// Algorytm Douglasa-Peuckera: upraszcza łamaną z zadaną tolerancją.
// Wejście: n i tolerancja, a potem n kolejnych punktów x y.
// Wyjście: liczba zachowanych punktów, a pod nią ich indeksy.
declare(strict_types=1);

final class Point
{
    public function __construct(public int $x, public int $y) {}
}

/**
 * @param list<Point> $points
 * @return list<int>
 */
function douglasPeucker(array $points, int $tolerance): array
{
    $n = count($points);
    if ($n === 0) {
        return [];
    }
    $isKept = array_fill(0, $n, false);
    $isKept[0] = true;
    $isKept[$n - 1] = true;
    $stack = [[0, $n - 1]];
    while ($stack !== []) {
        [$first, $last] = array_pop($stack);
        $a = $points[$first];
        $b = $points[$last];
        $farthest = $first;
        $maxError = 0;
        for ($i = $first + 1; $i < $last; $i++) {
            $error = computeError($a, $b, $points[$i]);
            if ($error > $maxError) {
                $maxError = $error;
                $farthest = $i;
            }
        }
        if ($maxError > $tolerance ** 2 * computeScale($a, $b)) {
            $isKept[$farthest] = true;
            array_push($stack, [$farthest, $last], [$first, $farthest]);
        }
    }
    return array_keys(array_filter($isKept));
}

// Zwraca kwadrat odległości $p od odcinka ab pomnożony przez skalę.
function computeError(Point $a, Point $b, Point $p): int
{
    $scale = computeScale($a, $b);
    $dx = $b->x - $a->x;
    $dy = $b->y - $a->y;
    // Iloczyn skalarny mówi, czy rzut $p wypada poza odcinkiem.
    $dot = $dx * ($p->x - $a->x) + $dy * ($p->y - $a->y);
    if ($dot <= 0) {
        return computeSquaredDistance($a, $p) * $scale;
    }
    if ($dot >= $scale) {
        return computeSquaredDistance($b, $p) * $scale;
    }
    $cross = $dx * ($p->y - $a->y) - $dy * ($p->x - $a->x);
    return $cross ** 2;
}

function computeScale(Point $a, Point $b): int
{
    // Skala zastępuje dzielenie. Musi być dodatnia także dla a = b.
    return max(computeSquaredDistance($a, $b), 1);
}

function computeSquaredDistance(Point $a, Point $b): int
{
    return ($b->x - $a->x) ** 2 + ($b->y - $a->y) ** 2;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$n, $tolerance] = $numbers;
    $points = [];
    for ($i = 1; $i <= $n; $i++) {
        $points[] = new Point($numbers[2 * $i], $numbers[2 * $i + 1]);
    }
    $indexes = douglasPeucker($points, $tolerance);
    echo count($indexes), PHP_EOL;
    echo implode(' ', $indexes), PHP_EOL;
}

main();
