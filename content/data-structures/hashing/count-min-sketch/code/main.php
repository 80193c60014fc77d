<?php
// Szkic Count-Min: szacuje z góry liczbę wystąpień klucza.
// Wejście: d, w i q, a potem q poleceń: + x c (dolicz), ? x (oszacuj).
// Wyjście: oszacowanie dla każdego pytania.
declare(strict_types=1);

final class CountMinSketch
{
    private const PRIME = 2147483647;
    private const RANDOM_MULTIPLIER = 48271;

    private array $coefficients = [];
    private array $counters;

    /** Klucze to liczby od 0 do PRIME - 1, a ziarno od 1 do PRIME - 1. */
    public function __construct(int $depth, int $width, int $seed)
    {
        $this->counters = array_fill(0, $depth, array_fill(0, $width, 0));
        for ($row = 0; $row < $depth; $row++) {
            // Współczynniki to kolejne stany generatora liniowego.
            $a = ($seed * self::RANDOM_MULTIPLIER) % self::PRIME;
            $b = ($a * self::RANDOM_MULTIPLIER) % self::PRIME;
            $seed = $b;
            $this->coefficients[] = [$a, $b];
        }
    }

    public function add(int $key, int $count = 1): void
    {
        foreach ($this->generateColumns($key) as $row => $column) {
            $this->counters[$row][$column] += $count;
        }
    }

    public function estimateCount(int $key): int
    {
        // Kolizje tylko zawyżają liczniki, więc najmniejszy jest najlepszy.
        $estimate = PHP_INT_MAX;
        foreach ($this->generateColumns($key) as $row => $column) {
            $estimate = min($estimate, $this->counters[$row][$column]);
        }
        return $estimate;
    }

    private function generateColumns(int $key): Generator
    {
        foreach ($this->coefficients as $row => [$a, $b]) {
            $hash = ($a * $key + $b) % self::PRIME;
            yield $row => $hash % count($this->counters[$row]);
        }
    }
}

function main(): void
{
    [$depth, $width, $commandCount] = fscanf(STDIN, '%d %d %d');
    $sketch = new CountMinSketch($depth, $width, seed: 123456789);
    for ($i = 0; $i < $commandCount; $i++) {
        [$command, $key, $count] = fscanf(STDIN, '%s %d %d');
        if ($command === '+') {
            $sketch->add($key, $count);
        } else {
            echo $sketch->estimateCount($key), PHP_EOL;
        }
    }
}

main();
