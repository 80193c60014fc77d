<?php
// MD5: oblicza 128-bitowy skrót wiadomości. Kod służy do nauki.
// Wejście: jeden wiersz, traktowany jako bajty UTF-8.
// Wyjście: skrót zapisany 32 cyframi szesnastkowymi.
declare(strict_types=1);

const BLOCK_SIZE = 64;
const STEP_COUNT = 64;
const WORD_MASK = 0xffffffff;
const SHIFTS = [
    [7, 12, 17, 22],
    [5, 9, 14, 20],
    [4, 11, 16, 23],
    [6, 10, 15, 21],
];

function computeConstant(int $step): int
{
    return (int) (2 ** 32 * abs(sin($step + 1)));
}

function rotateLeft(int $word, int $shift): int
{
    return (($word << $shift) | ($word >> (32 - $shift))) & WORD_MASK;
}

function padMessage(string $message): string
{
    $padded = $message . "\x80";
    // Ostatnie 8 bajtów bloku zostawiamy na długość.
    while (strlen($padded) % BLOCK_SIZE !== BLOCK_SIZE - 8) {
        $padded .= "\0";
    }
    // Formaty P i V to 64 i 32 bity zapisane od najmłodszego bajtu.
    return $padded . pack('P', 8 * strlen($message));
}

function compressBlock(array $state, string $block, array $constants): array
{
    $words = array_values(unpack('V16', $block));
    [$a, $b, $c, $d] = $state;
    foreach ($constants as $i => $constant) {
        $round = intdiv($i, 16);
        [$f, $g] = match ($round) {
            0 => [($b & $c) | (~$b & $d), $i],
            1 => [($d & $b) | (~$d & $c), 5 * $i + 1],
            2 => [$b ^ $c ^ $d, 3 * $i + 5],
            3 => [$c ^ ($b | ~$d), 7 * $i],
        };
        // Negacja daje liczbę ujemną, ale maska zostawia właściwe 32 bity.
        $total = ($a + $f + $constant + $words[$g % 16]) & WORD_MASK;
        $rotated = rotateLeft($total, SHIFTS[$round][$i % 4]);
        [$a, $b, $c, $d] = [$d, ($b + $rotated) & WORD_MASK, $b, $c];
    }
    foreach ([$a, $b, $c, $d] as $i => $word) {
        $state[$i] = ($state[$i] + $word) & WORD_MASK;
    }
    return $state;
}

function computeMd5(string $message): string
{
    $constants = array_map('computeConstant', range(0, STEP_COUNT - 1));
    $state = [0x67452301, 0xefcdab89, 0x98badcfe, 0x10325476];
    foreach (str_split(padMessage($message), BLOCK_SIZE) as $block) {
        $state = compressBlock($state, $block, $constants);
    }
    return pack('V4', ...$state);
}

function main(): void
{
    $message = rtrim((string) fgets(STDIN), "\r\n");
    echo bin2hex(computeMd5($message)), PHP_EOL;
}

main();
