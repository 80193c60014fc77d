<?php
// Wiadro z żetonami: mieści b żetonów i dostaje r nowych na sekundę.
// Wejście: b, r i q, a potem q żądań: czas w milisekundach oraz koszt.
// Wyjście: dla każdego żądania TAK albo NIE z czasem oczekiwania.
declare(strict_types=1);

final class TokenBucket
{
    // Przez milisekundę przybywa dokładnie r tysięcznych części żetonu.
    private const UNITS_PER_TOKEN = 1000;

    private readonly int $maxUnits;
    private int $units;
    private int $lastRefillMs = 0;

    public function __construct(int $capacity, private readonly int $rate)
    {
        $this->maxUnits = $capacity * self::UNITS_PER_TOKEN;
        $this->units = $this->maxUnits;
    }

    /** Czasy żądań nie mogą maleć, a koszt przekraczać pojemności. */
    public function tryAcquire(int $nowMs, int $cost): bool
    {
        $this->refillTokens($nowMs);
        $costUnits = $cost * self::UNITS_PER_TOKEN;
        if ($this->units < $costUnits) {
            return false;
        }
        $this->units -= $costUnits;
        return true;
    }

    /** Liczy czas od ostatniego żądania i zaokrągla go w górę. */
    public function getWaitMs(int $cost): int
    {
        $missingUnits = max(0, $cost * self::UNITS_PER_TOKEN - $this->units);
        return intdiv($missingUnits + $this->rate - 1, $this->rate);
    }

    private function refillTokens(int $nowMs): void
    {
        $elapsedMs = $nowMs - $this->lastRefillMs;
        // Dzielimy, bo po długiej przerwie iloczyn przekroczyłby zakres.
        if ($elapsedMs > intdiv($this->maxUnits - $this->units, $this->rate)) {
            $this->units = $this->maxUnits;
        } else {
            $this->units += $elapsedMs * $this->rate;
        }
        $this->lastRefillMs = $nowMs;
    }
}

function main(): void
{
    [$capacity, $rate, $requestCount] = fscanf(STDIN, '%d %d %d');
    $bucket = new TokenBucket($capacity, $rate);
    for ($i = 0; $i < $requestCount; $i++) {
        [$nowMs, $cost] = fscanf(STDIN, '%d %d');
        if ($bucket->tryAcquire($nowMs, $cost)) {
            echo 'TAK', PHP_EOL;
        } else {
            echo 'NIE ', $bucket->getWaitMs($cost), PHP_EOL;
        }
    }
}

main();
