<?php
// Filtr Blooma: przybliżony zbiór słów zapisany w m bitach.
// Wejście: m, k i q, a potem q poleceń: + słowo (dodaj), ? słowo (sprawdź).
// Wyjście: dla każdego pytania TAK (być może jest) lub NIE (na pewno nie ma).
declare(strict_types=1);

const FNV_OFFSET = 2166136261;
const FNV_PRIME = 16777619;
const MIX_MULTIPLIER = 0x45d9f3b;
const MASK_32 = 0xffffffff;

final class BloomFilter
{
    // Każda liczba przechowuje 64 bity filtra.
    private array $bits;

    public function __construct(
        private readonly int $bitCount,
        private readonly int $hashCount,
    ) {
        $this->bits = array_fill(0, intdiv($bitCount + 63, 64), 0);
    }

    public function add(string $word): void
    {
        for ($seed = 0; $seed < $this->hashCount; $seed++) {
            $index = hashWord($word, $seed) % $this->bitCount;
            $mask = 1 << $index % 64;
            $this->bits[intdiv($index, 64)] |= $mask;
        }
    }

    public function mightContain(string $word): bool
    {
        for ($seed = 0; $seed < $this->hashCount; $seed++) {
            $index = hashWord($word, $seed) % $this->bitCount;
            $mask = 1 << $index % 64;
            if (($this->bits[intdiv($index, 64)] & $mask) === 0) {
                return false;
            }
        }
        return true;
    }
}

function hashWord(string $word, int $seed): int
{
    // Ziarno poprzedza bajty słowa, więc każde daje inną funkcję.
    $hash = ((FNV_OFFSET ^ $seed) * FNV_PRIME) & MASK_32;
    for ($i = 0; $i < strlen($word); $i++) {
        $hash = (($hash ^ ord($word[$i])) * FNV_PRIME) & MASK_32;
    }
    // Mieszanie uzależnia młodsze bity wyniku od starszych.
    $hash = (($hash ^ ($hash >> 16)) * MIX_MULTIPLIER) & MASK_32;
    $hash = (($hash ^ ($hash >> 16)) * MIX_MULTIPLIER) & MASK_32;
    return $hash ^ ($hash >> 16);
}

function main(): void
{
    [$bitCount, $hashCount, $commandCount] = fscanf(STDIN, '%d %d %d');
    $filter = new BloomFilter($bitCount, $hashCount);
    for ($i = 0; $i < $commandCount; $i++) {
        [$command, $word] = explode(' ', trim(fgets(STDIN)));
        if ($command === '+') {
            $filter->add($word);
        } else {
            echo $filter->mightContain($word) ? 'TAK' : 'NIE', PHP_EOL;
        }
    }
}

main();
