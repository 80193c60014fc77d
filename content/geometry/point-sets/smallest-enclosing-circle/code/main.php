<?php
// Najmniejszy okrąg otaczający: dodaje punkty w losowej kolejności.
// Wejście: n (co najmniej 1), a potem n punktów x y od -10000 do 10000.
// Wyjście: środek okręgu, a pod nim promień.
declare(strict_types=1);

const MULTIPLIER = 48271;
const MODULUS = 2147483647;

final readonly class Point
{
    public function __construct(public int $x, public int $y) {}
}

/** Koło w(x^2 + y^2) <= ux + vy, gdzie x i y liczymy od punktu $origin. */
final readonly class Circle
{
    public function __construct(
        public Point $origin,
        public int $u,
        public int $v,
        public int $w,
    ) {}

    public function containsPoint(Point $point): bool
    {
        $x = $point->x - $this->origin->x;
        $y = $point->y - $this->origin->y;
        return $this->w * ($x * $x + $y * $y) <= $this->u * $x + $this->v * $y;
    }
}

function createDiameterCircle(Point $a, Point $b): Circle
{
    return new Circle($a, $b->x - $a->x, $b->y - $a->y, 1);
}

function createCircumcircle(Point $a, Point $b, Point $c): Circle
{
    [$bx, $by] = [$b->x - $a->x, $b->y - $a->y];
    [$cx, $cy] = [$c->x - $a->x, $c->y - $a->y];
    $u = ($bx ** 2 + $by ** 2) * $cy - ($cx ** 2 + $cy ** 2) * $by;
    $v = ($cx ** 2 + $cy ** 2) * $bx - ($bx ** 2 + $by ** 2) * $cx;
    $w = $bx * $cy - $by * $cx;
    // Ujemne $w odwróciłoby nierówność opisującą koło.
    return $w > 0 ? new Circle($a, $u, $v, $w) : new Circle($a, -$u, -$v, -$w);
}

/**
 * Tasuje za pomocą generatora Lehmera; 0 < $seed < MODULUS.
 *
 * @param list<Point> $points
 */
function shufflePoints(array &$points, int $seed): void
{
    $state = $seed;
    for ($i = count($points) - 1; $i > 0; $i--) {
        $state = ($state * MULTIPLIER) % MODULUS;
        $j = $state % ($i + 1);
        [$points[$i], $points[$j]] = [$points[$j], $points[$i]];
    }
}

/**
 * Otacza punkty sprzed indeksu $j okręgiem przez punkty $i oraz $j.
 *
 * @param list<Point> $points
 */
function encloseWithTwoPoints(array $points, int $i, int $j): Circle
{
    $circle = createDiameterCircle($points[$i], $points[$j]);
    for ($k = 0; $k < $j; $k++) {
        if (!$circle->containsPoint($points[$k])) {
            $circle = createCircumcircle($points[$i], $points[$j], $points[$k]);
        }
    }
    return $circle;
}

/**
 * Otacza punkty sprzed indeksu $i okręgiem przez punkt $i.
 *
 * @param list<Point> $points
 */
function encloseWithOnePoint(array $points, int $i): Circle
{
    $circle = createDiameterCircle($points[$i], $points[$i]);
    for ($j = 0; $j < $i; $j++) {
        if (!$circle->containsPoint($points[$j])) {
            $circle = encloseWithTwoPoints($points, $i, $j);
        }
    }
    return $circle;
}

/**
 * Zmienia kolejność punktów.
 *
 * @param list<Point> $points
 */
function findEnclosingCircle(array &$points, int $seed): Circle
{
    shufflePoints($points, $seed);
    $circle = createDiameterCircle($points[0], $points[0]);
    for ($i = 1; $i < count($points); $i++) {
        if (!$circle->containsPoint($points[$i])) {
            $circle = encloseWithOnePoint($points, $i);
        }
    }
    return $circle;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $count = (int) $tokens[0];
    $points = [];
    for ($i = 1; $i <= $count; $i++) {
        $points[] = new Point((int) $tokens[2 * $i - 1], (int) $tokens[2 * $i]);
    }
    $circle = findEnclosingCircle($points, seed: 1);
    $dx = $circle->u / (2 * $circle->w);
    $dy = $circle->v / (2 * $circle->w);
    printf("%.4F %.4F\n", $circle->origin->x + $dx, $circle->origin->y + $dy);
    printf("%.4F\n", hypot($dx, $dy));
}

main();
