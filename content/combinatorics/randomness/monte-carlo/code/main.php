<?php
// Metoda Monte Carlo: przybliża liczbę pi, losując punkty w kwadracie.
// Wejście: liczba punktów n >= 1 i ziarno (od 1 do 2^31 - 2).
// Wyjście: przybliżenie z sześcioma cyframi po kropce.
declare(strict_types=1);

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

function estimatePiMonteCarlo(int $pointCount, int $seed): float
{
    $generator = new LehmerGenerator($seed);
    $hitCount = 0;
    for ($i = 0; $i < $pointCount; $i++) {
        $x = $generator->generateReal();
        $y = $generator->generateReal();
        if ($x * $x + $y * $y <= 1.0) {
            $hitCount++;
        }
    }
    // Ćwiartka koła zajmuje pi / 4 pola kwadratu.
    return (4.0 * $hitCount) / $pointCount;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    [$pointCount, $seed] = array_map('intval', $tokens);
    printf("%.6F\n", estimatePiMonteCarlo($pointCount, $seed));
}

main();
