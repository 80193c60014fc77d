<?php
// Przecięcie okręgów: znajduje punkty wspólne dwóch okręgów.
// Wejście: q, a potem q par okręgów (całkowite trójki x y r, r > 0).
// Wyjście: liczba punktów i ich współrzędne albo INF (ten sam okrąg).
declare(strict_types=1);

final readonly class Circle
{
    public function __construct(
        public int $x,
        public int $y,
        public int $radius,
    ) {}
}

final readonly class Point
{
    public function __construct(public float $x, public float $y) {}
}

/**
 * Okręgi $a i $b nie mogą się pokrywać.
 *
 * @return list<Point>
 */
function intersectCircles(Circle $a, Circle $b): array
{
    $dx = $b->x - $a->x;
    $dy = $b->y - $a->y;
    // O liczbie punktów decydują znaki dwóch dokładnych liczb całkowitych.
    $squaredDistance = $dx ** 2 + $dy ** 2;
    $outerSlack = ($a->radius + $b->radius) ** 2 - $squaredDistance;
    $innerSlack = $squaredDistance - ($a->radius - $b->radius) ** 2;
    if ($outerSlack < 0 || $innerSlack < 0) {
        return [];
    }

    $denominator = 2 * $squaredDistance;
    $t = ($squaredDistance + $a->radius ** 2 - $b->radius ** 2) / $denominator;
    $midpoint = new Point($a->x + $t * $dx, $a->y + $t * $dy);
    if ($outerSlack === 0 || $innerSlack === 0) {
        return [$midpoint];
    }

    // Ze środka cięciwy idziemy w obie strony wzdłuż wektora (-dy, dx).
    // Iloczyn liczymy w typie float, bo może przekroczyć 64 bity.
    $k = sqrt((float) $outerSlack * $innerSlack) / $denominator;
    return [
        new Point($midpoint->x - $k * $dy, $midpoint->y + $k * $dx),
        new Point($midpoint->x + $k * $dy, $midpoint->y - $k * $dx),
    ];
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', array_slice($tokens, 1));
    foreach (array_chunk($numbers, 6) as $query) {
        [$first, $second] = array_chunk($query, 3);
        if ($first === $second) {
            echo 'INF', PHP_EOL;
            continue;
        }
        $points = intersectCircles(
            new Circle(...$first),
            new Circle(...$second),
        );
        echo count($points);
        foreach ($points as $point) {
            printf(' %.4F %.4F', $point->x, $point->y);
        }
        echo PHP_EOL;
    }
}

main();
