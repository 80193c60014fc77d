<?php
// Równanie diofantyczne: rozwiązuje a * x + b * y = c w liczbach całkowitych.
// Wejście: liczba równań, a potem trójki a, b, c, gdzie a > 0 i b > 0.
// Wyjście: x, y, ich kroki i liczba rozwiązań nieujemnych albo BRAK.
declare(strict_types=1);

// Opisuje pary (x + xStep * t, y - yStep * t), gdzie 0 <= x < xStep.
final readonly class Solution
{
    public function __construct(
        public int $x,
        public int $y,
        public int $xStep,
        public int $yStep,
    ) {}
}

// Zwraca takie [d, u, v], że d = NWD(a, b) = a * u + b * v.
function extendedEuclid(int $a, int $b): array
{
    if ($b === 0) {
        return [$a, 1, 0];
    }
    [$d, $u, $v] = extendedEuclid($b, $a % $b);
    return [$d, $v, $u - intdiv($a, $b) * $v];
}

function solveDiophantine(int $a, int $b, int $c): ?Solution
{
    [$d, $u] = extendedEuclid($a, $b);
    if ($c % $d !== 0) {
        return null;
    }
    $xStep = intdiv($b, $d);
    // Resztę bierzemy już przed mnożeniem, żeby uniknąć przepełnienia.
    $factor = intdiv($c, $d) % $xStep;
    $x = ($u * $factor) % $xStep;
    if ($x < 0) {
        $x += $xStep;
    }
    return new Solution($x, intdiv($c - $a * $x, $b), $xStep, intdiv($a, $d));
}

function countNonnegative(Solution $solution): int
{
    return $solution->y < 0 ? 0 : intdiv($solution->y, $solution->yStep) + 1;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    $queryCount = $numbers[0];
    for ($i = 0; $i < $queryCount; $i++) {
        [$a, $b, $c] = array_slice($numbers, 3 * $i + 1, 3);
        $solution = solveDiophantine($a, $b, $c);
        if ($solution === null) {
            echo 'BRAK', PHP_EOL;
        } else {
            echo "$solution->x $solution->y $solution->xStep $solution->yStep ";
            echo countNonnegative($solution), PHP_EOL;
        }
    }
}

main();
