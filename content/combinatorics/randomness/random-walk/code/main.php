<?php
// Błądzenie losowe: symuluje ruchy Browna krokami długości 1.
// Wejście: liczba kroków n i ziarno (od 1 do 2^31 - 2).
// Wyjście: x i y po każdym kroku, a na końcu odległość od startu.
declare(strict_types=1);

final readonly class Point
{
    public function __construct(public float $x, public float $y) {}
}

final class LehmerGenerator
{
    private const MULTIPLIER = 48271;
    private const MODULUS = 2147483647;

    public function __construct(private int $state) {}

    // Zwraca liczbę z przedziału (0, 1).
    public function generateReal(): float
    {
        $this->state = ($this->state * self::MULTIPLIER) % self::MODULUS;
        return $this->state / self::MODULUS;
    }
}

function advanceRandomWalk(Point $position, LehmerGenerator $generator): Point
{
    // Kąt jest w radianach i obejmuje pełny obrót.
    $angle = 2 * M_PI * $generator->generateReal();
    return new Point($position->x + cos($angle), $position->y + sin($angle));
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    [$stepCount, $seed] = array_map('intval', $tokens);
    $generator = new LehmerGenerator($seed);
    $position = new Point(0.0, 0.0);
    for ($i = 0; $i < $stepCount; $i++) {
        $position = advanceRandomWalk($position, $generator);
        printf("%.4F %.4F\n", $position->x, $position->y);
    }
    printf("%.4F\n", hypot($position->x, $position->y));
}

main();
