<?php
// Tasowanie Fishera-Yatesa: ustawia liczby w losowej kolejności.
// Wejście: n i ziarno (od 1 do 2^31 - 2), a potem n liczb.
// Wyjście: potasowane liczby w jednym wierszu.
declare(strict_types=1);

final class LehmerGenerator
{
    private const MULTIPLIER = 48271;
    private const MODULUS = 2147483647;

    public function __construct(private int $state) {}

    // Zwraca liczbę od 0 do $bound - 1.
    public function generateIndex(int $bound): int
    {
        // Stany od 1 do $limit dają każdą resztę tyle samo razy.
        $limit = self::MODULUS - 1 - ((self::MODULUS - 1) % $bound);
        do {
            $this->state = ($this->state * self::MULTIPLIER) % self::MODULUS;
        } while ($this->state > $limit);
        return ($this->state - 1) % $bound;
    }
}

/** @param list<int> $values */
function fisherYatesShuffle(array &$values, LehmerGenerator $generator): void
{
    for ($i = count($values) - 1; $i > 0; $i--) {
        // Pula obejmuje też indeks $i: element może zostać na miejscu.
        $j = $generator->generateIndex($i + 1);
        [$values[$i], $values[$j]] = [$values[$j], $values[$i]];
    }
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$count, $seed] = $numbers;
    $values = array_slice($numbers, 2, $count);
    fisherYatesShuffle($values, new LehmerGenerator($seed));
    echo implode(' ', $values), PHP_EOL;
}

main();
