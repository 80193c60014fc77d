<?php
// Próbkowanie rezerwuarowe: losuje k liczb ze strumienia.
// Wejście: wiersz z k i ziarnem (od 1 do 2^31 - 2), a potem strumień liczb.
// Wyjście: wylosowana próbka w jednym wierszu.
declare(strict_types=1);

const MULTIPLIER = 48271;
const MODULUS = 2147483647;

final class Reservoir
{
    /** @var list<int> */
    private array $sample = [];
    private int $seenCount = 0;
    private int $randomState;

    public function __construct(private readonly int $capacity, int $seed)
    {
        $this->randomState = $seed;
    }

    public function addItem(int $item): void
    {
        $this->seenCount++;
        if ($this->seenCount <= $this->capacity) {
            $this->sample[] = $item;
            return;
        }
        // Element wchodzi z prawdopodobieństwem capacity / seenCount.
        $index = $this->generateIndex($this->seenCount);
        if ($index < $this->capacity) {
            $this->sample[$index] = $item;
        }
    }

    /** @return list<int> */
    public function getSample(): array
    {
        return $this->sample;
    }

    // Generator Lehmera: zwraca liczbę od 0 do $bound - 1.
    private function generateIndex(int $bound): int
    {
        // Stany powyżej $limit odrzucamy, bo faworyzowałyby małe indeksy.
        $limit = MODULUS - 1 - ((MODULUS - 1) % $bound);
        do {
            $this->randomState = ($this->randomState * MULTIPLIER) % MODULUS;
        } while ($this->randomState > $limit);
        return ($this->randomState - 1) % $bound;
    }
}

function main(): void
{
    [$capacity, $seed] = fscanf(STDIN, '%d %d');
    $reservoir = new Reservoir($capacity, $seed);
    while (($line = fgets(STDIN)) !== false) {
        $tokens = preg_split('/\s+/', $line, flags: PREG_SPLIT_NO_EMPTY);
        foreach ($tokens as $token) {
            $reservoir->addItem((int) $token);
        }
    }
    echo implode(' ', $reservoir->getSample()), PHP_EOL;
}

main();
