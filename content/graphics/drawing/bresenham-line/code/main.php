<?php
// Algorytm Bresenhama: wyznacza piksele leżące najbliżej odcinka AB.
// Wejście: q, a potem q odcinków (całkowite współrzędne końców A i B).
// Wyjście: dla każdego odcinka liczba pikseli i ich pary x y od A do B.
declare(strict_types=1);

final readonly class Point
{
    public function __construct(public int $x, public int $y) {}

    public function addStep(Point $step): Point
    {
        return new Point($this->x + $step->x, $this->y + $step->y);
    }
}

/** @return list<Point> */
function computeBresenhamLine(Point $a, Point $b): array
{
    $width = abs($b->x - $a->x);
    $height = abs($b->y - $a->y);
    $n = max($width, $height);
    $m = min($width, $height);
    $signX = $b->x <=> $a->x;
    $signY = $b->y <=> $a->y;
    $diagonal = new Point($signX, $signY);
    $straight = $width >= $height ? new Point($signX, 0) : new Point(0, $signY);

    $pixels = [$a];
    // Dodatnia wartość oznacza, że bliżej odcinka leży piksel na ukos.
    $decision = 2 * $m - $n;
    for ($i = 0; $i < $n; $i++) {
        if ($decision > 0) {
            $pixels[] = $pixels[$i]->addStep($diagonal);
            $decision += 2 * ($m - $n);
        } else {
            $pixels[] = $pixels[$i]->addStep($straight);
            $decision += 2 * $m;
        }
    }
    return $pixels;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $coordinates = array_map('intval', array_slice($tokens, 1));
    foreach (array_chunk($coordinates, 4) as [$ax, $ay, $bx, $by]) {
        $a = new Point($ax, $ay);
        $b = new Point($bx, $by);
        $pixels = computeBresenhamLine($a, $b);
        echo count($pixels), "\n";
        foreach ($pixels as $pixel) {
            echo "$pixel->x $pixel->y\n";
        }
    }
}

main();
