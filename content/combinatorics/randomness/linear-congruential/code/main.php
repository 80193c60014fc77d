<?php
// Liniowy generator kongruencyjny: wytwarza liczby pseudolosowe.
// Wejście: n, a potem mnożnik, przyrost, moduł (do 2^32) i ziarno.
// Wyjście: n kolejnych wyrazów ciągu w jednym wierszu.
declare(strict_types=1);

final class LinearCongruential
{
    public function __construct(
        private readonly int $multiplier,
        private readonly int $increment,
        private readonly int $modulus,
        private int $state,
    ) {}

    public function generateValue(): int
    {
        // Iloczyn powyżej 2^63 zmieniłby się w liczbę zmiennoprzecinkową,
        // więc osobno mnożymy starsze i młodsze 16 bitów stanu.
        $high = ($this->multiplier * ($this->state >> 16)) % $this->modulus;
        $low = $this->multiplier * ($this->state & 0xffff);
        $product = ($high << 16) + $low;
        $this->state = ($product + $this->increment) % $this->modulus;
        return $this->state;
    }
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    [$count, $a, $c, $m, $seed] = array_map('intval', $tokens);
    $generator = new LinearCongruential($a, $c, $m, $seed);
    $values = [];
    for ($i = 0; $i < $count; $i++) {
        $values[] = $generator->generateValue();
    }
    echo implode(' ', $values), PHP_EOL;
}

main();
