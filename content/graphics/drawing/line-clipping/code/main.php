<?php
// Algorytm Cohena-Sutherlanda: obcina odcinki do prostokątnego okna.
// Wejście: n, lewy dolny i prawy górny róg okna, końce n odcinków (pary x y).
// Wyjście: dla każdego odcinka końce widocznej części albo BRAK.
declare(strict_types=1);

const LEFT = 0b0001;
const RIGHT = 0b0010;
const BOTTOM = 0b0100;
const TOP = 0b1000;

final readonly class Point
{
    public function __construct(public float $x, public float $y) {}
}

final readonly class Window
{
    public function __construct(public Point $min, public Point $max) {}
}

function computeOutcode(Window $window, Point $point): int
{
    return ($point->x < $window->min->x ? LEFT : 0) |
        ($point->x > $window->max->x ? RIGHT : 0) |
        ($point->y < $window->min->y ? BOTTOM : 0) |
        ($point->y > $window->max->y ? TOP : 0);
}

// Za wybraną prostą leży tylko jeden koniec, więc nie dzielimy przez zero.
function intersectEdge(Window $window, Point $a, Point $b, int $code): Point
{
    $dx = $b->x - $a->x;
    $dy = $b->y - $a->y;
    if ($code & (LEFT | RIGHT)) {
        $x = $code & LEFT ? $window->min->x : $window->max->x;
        return new Point($x, $a->y + ($dy * ($x - $a->x)) / $dx);
    }
    $y = $code & BOTTOM ? $window->min->y : $window->max->y;
    return new Point($a->x + ($dx * ($y - $a->y)) / $dy, $y);
}

/** @return array{Point, Point}|null końce widocznej części */
function clipSegment(Window $window, Point $a, Point $b): ?array
{
    $p = $a;
    $q = $b;
    while (true) {
        $codeP = computeOutcode($window, $p);
        $codeQ = computeOutcode($window, $q);
        if (($codeP | $codeQ) === 0) {
            return [$p, $q];
        }
        if (($codeP & $codeQ) !== 0) {
            return null;
        }
        // Liczymy z pierwotnych końców, aby nie gromadzić błędów zaokrągleń.
        if ($codeP !== 0) {
            $p = intersectEdge($window, $a, $b, $codeP);
        } else {
            $q = intersectEdge($window, $a, $b, $codeQ);
        }
    }
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $coordinates = array_map('floatval', array_slice($tokens, 1));
    $points = array_map(
        fn(array $pair): Point => new Point(...$pair),
        array_chunk($coordinates, 2),
    );
    $window = new Window($points[0], $points[1]);
    foreach (array_chunk(array_slice($points, 2), 2) as [$a, $b]) {
        $visible = clipSegment($window, $a, $b);
        if ($visible === null) {
            echo "BRAK\n";
        } else {
            [$p, $q] = $visible;
            printf("%.4F %.4F %.4F %.4F\n", $p->x, $p->y, $q->x, $q->y);
        }
    }
}

main();
