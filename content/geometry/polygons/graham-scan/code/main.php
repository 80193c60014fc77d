<?php
// Algorytm Grahama: otoczka wypukła z punktów posortowanych według kąta.
// Wejście: n (co najmniej 1), a potem n punktów x y.
// Wyjście: liczba wierzchołków i one same, przeciwnie do wskazówek zegara.
declare(strict_types=1);

final readonly class Point
{
    public function __construct(public int $x, public int $y) {}
}

/** Wynik dodatni oznacza skręt w lewo, a zero punkty współliniowe. */
function computeTurn(Point $a, Point $b, Point $c): int
{
    return ($b->x - $a->x) * ($c->y - $a->y) -
        ($b->y - $a->y) * ($c->x - $a->x);
}

function computeSquaredDistance(Point $a, Point $b): int
{
    return ($b->x - $a->x) ** 2 + ($b->y - $a->y) ** 2;
}

function compareAngles(Point $pivot, Point $a, Point $b): int
{
    $turn = computeTurn($pivot, $a, $b);
    if ($turn !== 0) {
        return $turn > 0 ? -1 : 1;
    }
    // Bliższy punkt musi być pierwszy, żeby dalszy zdjął go ze stosu.
    return computeSquaredDistance($pivot, $a) <=>
        computeSquaredDistance($pivot, $b);
}

/**
 * @param list<Point> $points
 * @return list<Point>
 */
function grahamScan(array $points): array
{
    $pivot = $points[0];
    foreach ($points as $point) {
        if ([$point->y, $point->x] < [$pivot->y, $pivot->x]) {
            $pivot = $point;
        }
    }
    // Operator != porównuje pola obiektów, więc odrzuca także kopie punktu.
    $others = array_filter($points, fn(Point $point): bool => $point != $pivot);
    usort(
        $others,
        fn(Point $a, Point $b): int => compareAngles($pivot, $a, $b),
    );

    // Stos zawiera otoczkę punktów rozpatrzonych do tej pory.
    $hull = [$pivot];
    $size = 1;
    foreach ($others as $point) {
        while (
            $size >= 2 &&
            computeTurn($hull[$size - 2], $hull[$size - 1], $point) <= 0
        ) {
            $size--;
        }
        $hull[$size++] = $point;
    }
    return array_slice($hull, 0, $size);
}

function main(): void
{
    $separators = " \t\r\n";
    $count = (int) strtok(stream_get_contents(STDIN), $separators);
    $points = [];
    for ($i = 0; $i < $count; $i++) {
        $x = (int) strtok($separators);
        $y = (int) strtok($separators);
        $points[] = new Point($x, $y);
    }
    $hull = grahamScan($points);
    echo count($hull), PHP_EOL;
    foreach ($hull as $vertex) {
        echo "$vertex->x $vertex->y", PHP_EOL;
    }
}

main();
