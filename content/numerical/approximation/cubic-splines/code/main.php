<?php
// Naturalna funkcja sklejana trzeciego stopnia: gładko łączy dane punkty.
// Wejście: n >= 2 i q, potem n par x y (x rosnąco) oraz q argumentów.
// Wyjście: q wartości funkcji sklejanej, po jednej w wierszu.
declare(strict_types=1);

final class CubicSpline
{
    private array $moments;

    public function __construct(private array $x, private array $y)
    {
        $this->moments = self::computeMoments($x, $y);
    }

    public function evaluate(float $t): float
    {
        $i = $this->findInterval($t);
        $h = $this->x[$i + 1] - $this->x[$i];
        $v = ($t - $this->x[$i]) / $h;
        $u = 1 - $v;
        $chord = $u * $this->y[$i] + $v * $this->y[$i + 1];
        $correction =
            ($u ** 3 - $u) * $this->moments[$i] +
            ($v ** 3 - $v) * $this->moments[$i + 1];
        return $chord + ($correction * $h * $h) / 6;
    }

    // Zwraca indeks od 0 do n - 2, także dla t równego ostatniemu węzłowi.
    private function findInterval(float $t): int
    {
        $left = 0;
        $right = count($this->x) - 1;
        while ($right - $left > 1) {
            $middle = intdiv($left + $right, 2);
            if ($this->x[$middle] <= $t) {
                $left = $middle;
            } else {
                $right = $middle;
            }
        }
        return $left;
    }

    // Wyznacza drugie pochodne w węzłach algorytmem Thomasa.
    private static function computeMoments(array $x, array $y): array
    {
        $n = count($x);
        $h = [];
        $slopes = [];
        for ($i = 0; $i < $n - 1; $i++) {
            $h[$i] = $x[$i + 1] - $x[$i];
            $slopes[$i] = ($y[$i + 1] - $y[$i]) / $h[$i];
        }
        $diagonal = [];
        $rightSide = [];
        for ($i = 1; $i < $n - 1; $i++) {
            $diagonal[$i] = 2 * ($h[$i - 1] + $h[$i]);
            $rightSide[$i] = 6 * ($slopes[$i] - $slopes[$i - 1]);
            if ($i > 1) {
                $factor = $h[$i - 1] / $diagonal[$i - 1];
                $diagonal[$i] -= $factor * $h[$i - 1];
                $rightSide[$i] -= $factor * $rightSide[$i - 1];
            }
        }
        // Na obu końcach zostają zera: to warunek naturalny.
        $moments = array_fill(0, $n, 0.0);
        for ($i = $n - 2; $i > 0; $i--) {
            $knownTerm = $h[$i] * $moments[$i + 1];
            $moments[$i] = ($rightSide[$i] - $knownTerm) / $diagonal[$i];
        }
        return $moments;
    }
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $n = (int) $tokens[0];
    $queryCount = (int) $tokens[1];
    $numbers = array_map('floatval', array_slice($tokens, 2));
    $pairs = array_chunk(array_slice($numbers, 0, 2 * $n), 2);
    $spline = new CubicSpline(array_column($pairs, 0), array_column($pairs, 1));
    foreach (array_slice($numbers, 2 * $n, $queryCount) as $t) {
        printf("%.6F\n", $spline->evaluate($t));
    }
}

main();
