<?php
// Operacje bitowe: odczyt i zmiana bitu oraz zliczanie jedynek.
// Wejście: q, a potem q par: 32-bitowa liczba x i numer bitu k (0–30).
// Wyjście: bit; x po jego ustawieniu, wyzerowaniu, odwróceniu; liczba jedynek.
declare(strict_types=1);

function getBit(int $x, int $k): int
{
    return ($x >> $k) & 1;
}

function setBit(int $x, int $k): int
{
    return $x | (1 << $k);
}

function clearBit(int $x, int $k): int
{
    return $x & ~(1 << $k);
}

function toggleBit(int $x, int $k): int
{
    return $x ^ (1 << $k);
}

function countOnes(int $x): int
{
    // Typ int ma 64 bity, a liczymy jedynki tylko w 32 najmłodszych.
    $bits = $x & 0xffffffff;
    $count = 0;
    while ($bits !== 0) {
        // Usuwamy najmłodszą jedynkę.
        $bits &= $bits - 1;
        $count++;
    }
    return $count;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', array_slice($tokens, 1));
    foreach (array_chunk($numbers, 2) as [$x, $k]) {
        $results = [
            getBit($x, $k),
            setBit($x, $k),
            clearBit($x, $k),
            toggleBit($x, $k),
            countOnes($x),
        ];
        echo implode(' ', $results), PHP_EOL;
    }
}

main();
