<?php
// HyperLogLog: szacuje liczbę różnych słów za pomocą 2^p rejestrów.
// Wejście: p, długości dwóch strumieni, a potem ich słowa, po jednym w wierszu.
// Wyjście: oszacowania dla pierwszego strumienia, drugiego i obu razem.
declare(strict_types=1);

const HASH_BITS = 32;
const HASH_MASK = 0xffffffff;
const MIX_MULTIPLIER = 0x45d9f3b;

final class HyperLogLog
{
    // Każdy bajt napisu to jeden rejestr; tablica zajęłaby dużo więcej.
    private string $registers;

    public function __construct(private readonly int $precision)
    {
        $this->registers = str_repeat("\0", 1 << $precision);
    }

    public function add(string $word): void
    {
        $hash = hashWord($word);
        $suffixBits = HASH_BITS - $this->precision;
        // Ranga to liczba zer tuż za numerem rejestru powiększona o 1.
        $rank = 1;
        $mask = 2 ** ($suffixBits - 1);
        while ($mask !== 0 && ($hash & $mask) === 0) {
            $rank++;
            $mask >>= 1;
        }
        $this->updateRegister($hash >> $suffixBits, $rank);
    }

    public function merge(self $other): void
    {
        if ($other->precision !== $this->precision) {
            throw new ValueError('other has a different precision');
        }
        for ($i = 0; $i < strlen($this->registers); $i++) {
            $this->updateRegister($i, ord($other->registers[$i]));
        }
    }

    public function estimateCount(): float
    {
        $m = strlen($this->registers);
        $inverseSum = 0.0;
        for ($i = 0; $i < $m; $i++) {
            $inverseSum += 2 ** -ord($this->registers[$i]);
        }
        $alpha = 0.7213 / (1 + 1.079 / $m);
        $estimate = ($alpha * $m * $m) / $inverseSum;
        $emptyCount = substr_count($this->registers, "\0");
        // Mały zbiór dokładniej opisuje liczba pustych rejestrów.
        if ($estimate <= 2.5 * $m && $emptyCount > 0) {
            return $m * log($m / $emptyCount);
        }
        return $estimate;
    }

    private function updateRegister(int $index, int $rank): void
    {
        if ($rank > ord($this->registers[$index])) {
            $this->registers[$index] = chr($rank);
        }
    }
}

function hashWord(string $word): int
{
    $hash = hexdec(hash('fnv1a32', $word));
    // Bez mieszania podobne słowa miałyby podobne początki haszy.
    $hash = (($hash ^ ($hash >> 16)) * MIX_MULTIPLIER) & HASH_MASK;
    $hash = (($hash ^ ($hash >> 16)) * MIX_MULTIPLIER) & HASH_MASK;
    return $hash ^ ($hash >> 16);
}

function readSketch(int $precision, int $wordCount): HyperLogLog
{
    $sketch = new HyperLogLog($precision);
    for ($i = 0; $i < $wordCount; $i++) {
        $sketch->add(trim(fgets(STDIN)));
    }
    return $sketch;
}

function main(): void
{
    [$precision, $firstCount, $secondCount] = fscanf(STDIN, '%d %d %d');
    $first = readSketch($precision, $firstCount);
    $second = readSketch($precision, $secondCount);
    echo round($first->estimateCount()), PHP_EOL;
    echo round($second->estimateCount()), PHP_EOL;
    $first->merge($second);
    echo round($first->estimateCount()), PHP_EOL;
}

main();
