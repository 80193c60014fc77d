<?php
// SHA-256: oblicza 256-bitowy skrót wiadomości. Kod służy do nauki.
// Wejście: jeden wiersz, traktowany jako bajty UTF-8.
// Wyjście: skrót zapisany 64 cyframi szesnastkowymi.
declare(strict_types=1);

const BLOCK_SIZE = 64;
const ROUND_COUNT = 64;
const WORD_MASK = 0xffffffff;

function findPrimes(int $count): array
{
    $primes = [];
    for ($candidate = 2; count($primes) < $count; $candidate++) {
        $isDivisor = fn(int $prime): bool => $candidate % $prime === 0;
        if (array_filter($primes, $isDivisor) === []) {
            $primes[] = $candidate;
        }
    }
    return $primes;
}

// Zwraca pierwsze 32 bity po przecinku.
function extractFraction(float $root): int
{
    return (int) (fmod($root, 1) * 2 ** 32);
}

function rotateRight(int $word, int $shift): int
{
    return (($word >> $shift) | ($word << (32 - $shift))) & WORD_MASK;
}

function padMessage(string $message): string
{
    $padded = $message . "\x80";
    // Ostatnie 8 bajtów bloku zostawiamy na długość.
    while (strlen($padded) % BLOCK_SIZE !== BLOCK_SIZE - 8) {
        $padded .= "\0";
    }
    // Formaty J i N to 64 i 32 bity zapisane od najstarszego bajtu.
    return $padded . pack('J', 8 * strlen($message));
}

function expandBlock(string $block): array
{
    $w = array_values(unpack('N16', $block));
    for ($i = 16; $i < ROUND_COUNT; $i++) {
        $x = $w[$i - 15];
        $y = $w[$i - 2];
        $s0 = rotateRight($x, 7) ^ rotateRight($x, 18) ^ ($x >> 3);
        $s1 = rotateRight($y, 17) ^ rotateRight($y, 19) ^ ($y >> 10);
        $w[] = ($w[$i - 16] + $w[$i - 7] + $s0 + $s1) & WORD_MASK;
    }
    return $w;
}

function compressBlock(array $state, string $block, array $constants): array
{
    [$a, $b, $c, $d, $e, $f, $g, $h] = $state;
    foreach (expandBlock($block) as $i => $word) {
        $s0 = rotateRight($a, 2) ^ rotateRight($a, 13) ^ rotateRight($a, 22);
        $s1 = rotateRight($e, 6) ^ rotateRight($e, 11) ^ rotateRight($e, 25);
        $choice = ($e & $f) ^ (~$e & $g);
        $majority = ($a & $b) ^ ($a & $c) ^ ($b & $c);
        $t1 = $h + $s1 + $choice + $constants[$i] + $word;
        $t2 = $s0 + $majority;
        [$e, $f, $g, $h] = [($d + $t1) & WORD_MASK, $e, $f, $g];
        [$a, $b, $c, $d] = [($t1 + $t2) & WORD_MASK, $a, $b, $c];
    }
    // Bez dodania starego stanu kompresję znanego bloku dałoby się cofnąć.
    foreach ([$a, $b, $c, $d, $e, $f, $g, $h] as $i => $word) {
        $state[$i] = ($state[$i] + $word) & WORD_MASK;
    }
    return $state;
}

function computeSha256(string $message): string
{
    $state = [];
    $constants = [];
    foreach (findPrimes(ROUND_COUNT) as $i => $prime) {
        if ($i < 8) {
            $state[] = extractFraction(sqrt($prime));
        }
        $constants[] = extractFraction($prime ** (1 / 3));
    }
    foreach (str_split(padMessage($message), BLOCK_SIZE) as $block) {
        $state = compressBlock($state, $block, $constants);
    }
    return pack('N8', ...$state);
}

function main(): void
{
    $message = rtrim((string) fgets(STDIN), "\r\n");
    echo bin2hex(computeSha256($message)), PHP_EOL;
}

main();
