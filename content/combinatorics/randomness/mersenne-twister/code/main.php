<?php
// Mersenne Twister (MT19937): wytwarza 32-bitowe liczby pseudolosowe.
// Wejście: n, liczba wyników do pominięcia i ziarno.
// Wyjście: n następnych wyników w jednym wierszu.
declare(strict_types=1);

final class MersenneTwister
{
    private const STATE_SIZE = 624;
    private const MIDDLE_OFFSET = 397;

    /** @var list<int> */
    private array $state;
    // Pierwsze losowanie zacznie od odświeżenia stanu.
    private int $index = self::STATE_SIZE;

    public function __construct(int $seed)
    {
        $this->state = [$seed];
        for ($i = 1; $i < self::STATE_SIZE; $i++) {
            $previous = $this->state[$i - 1];
            // Mnożnik ma 31 bitów, więc iloczyn jest mniejszy od 2^63.
            $word = 1812433253 * ($previous ^ ($previous >> 30)) + $i;
            $this->state[] = $word & 0xffffffff;
        }
    }

    public function generateValue(): int
    {
        if ($this->index === self::STATE_SIZE) {
            $this->twistState();
            $this->index = 0;
        }
        $value = $this->state[$this->index++];
        $value ^= $value >> 11;
        $value ^= ($value << 7) & 0x9d2c5680;
        $value ^= ($value << 15) & 0xefc60000;
        return $value ^ ($value >> 18);
    }

    // Działa w miejscu: dalsze słowa korzystają z już odświeżonych.
    private function twistState(): void
    {
        for ($i = 0; $i < self::STATE_SIZE; $i++) {
            $upper = $this->state[$i] & 0x80000000;
            $lower = $this->state[($i + 1) % self::STATE_SIZE] & 0x7fffffff;
            $combined = $upper | $lower;
            $middleIndex = ($i + self::MIDDLE_OFFSET) % self::STATE_SIZE;
            $this->state[$i] = $this->state[$middleIndex] ^ ($combined >> 1);
            if (($combined & 1) !== 0) {
                $this->state[$i] ^= 0x9908b0df;
            }
        }
    }
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    [$count, $skipCount, $seed] = array_map('intval', $tokens);
    $generator = new MersenneTwister($seed);
    for ($i = 0; $i < $skipCount; $i++) {
        $generator->generateValue();
    }
    $values = [];
    for ($i = 0; $i < $count; $i++) {
        $values[] = $generator->generateValue();
    }
    echo implode(' ', $values), PHP_EOL;
}

main();
