<?php
// Krzywe eliptyczne: mnożenie punktu modulo p, tylko do nauki.
// Wejście: p, a, b, liczba zapytań, a potem trójki k, x, y.
// Wyjście: punkt k * (x, y), INF albo BRAK dla punktu spoza krzywej.
declare(strict_types=1);

final readonly class Point
{
    public function __construct(public int $x, public int $y) {}
}

// Punktem w nieskończoności jest null.
final readonly class EllipticCurve
{
    public function __construct(
        private int $p,
        private int $a,
        private int $b,
    ) {}

    public function containsPoint(int $x, int $y): bool
    {
        $right = $this->reduceModulo($x * $x + $this->a) * $x + $this->b;
        return ($right - $y * $y) % $this->p === 0;
    }

    public function addPoints(?Point $first, ?Point $second): ?Point
    {
        if ($first === null || $second === null) {
            return $first ?? $second;
        }
        [$x1, $y1, $x2, $y2] = [$first->x, $first->y, $second->x, $second->y];
        // Prosta pionowa, w tym styczna w punkcie z y = 0.
        if ($x1 === $x2 && ($y1 + $y2) % $this->p === 0) {
            return null;
        }
        if ($x1 === $x2) {
            // Reszta wzięta przed mnożeniem przez 3 zapobiega przepełnieniu.
            $square = ($x1 * $x1) % $this->p;
            $slope = $this->divideModulo(3 * $square + $this->a, 2 * $y1);
        } else {
            $slope = $this->divideModulo($y2 - $y1, $x2 - $x1);
        }
        $x3 = $this->reduceModulo($slope * $slope - $x1 - $x2);
        return new Point($x3, $this->reduceModulo($slope * ($x1 - $x3) - $y1));
    }

    public function multiplyPoint(int $k, ?Point $point): ?Point
    {
        $result = null;
        // Suma $result + $k * $point jest po każdym obrocie ta sama.
        while ($k > 0) {
            if ($k % 2 === 1) {
                $result = $this->addPoints($result, $point);
            }
            $point = $this->addPoints($point, $point);
            $k = intdiv($k, 2);
        }
        return $result;
    }

    private function reduceModulo(int $value): int
    {
        return (($value % $this->p) + $this->p) % $this->p;
    }

    // Z małego twierdzenia Fermata odwrotność to potęga o wykładniku p - 2.
    private function divideModulo(int $numerator, int $denominator): int
    {
        $result = $this->reduceModulo($numerator);
        $base = $this->reduceModulo($denominator);
        for ($exponent = $this->p - 2; $exponent > 0; $exponent >>= 1) {
            if ($exponent % 2 === 1) {
                $result = ($result * $base) % $this->p;
            }
            $base = ($base * $base) % $this->p;
        }
        return $result;
    }
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$p, $a, $b, $count] = $numbers;
    $curve = new EllipticCurve($p, $a, $b);
    $queries = array_chunk(array_slice($numbers, 4, 3 * $count), 3);
    foreach ($queries as [$k, $x, $y]) {
        if ($curve->containsPoint($x, $y)) {
            $result = $curve->multiplyPoint($k, new Point($x, $y));
            echo $result === null ? 'INF' : "$result->x $result->y", PHP_EOL;
        } else {
            echo 'BRAK', PHP_EOL;
        }
    }
}

main();
