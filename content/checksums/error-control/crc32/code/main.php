<?php
// CRC-32: oblicza sumę kontrolną stosowaną w formatach ZIP i PNG.
// Wejście: jeden wiersz, traktowany jako bajty UTF-8.
// Wyjście: suma zapisana ośmioma cyframi szesnastkowymi.
declare(strict_types=1);

const REVERSED_POLYNOMIAL = 0xedb88320;

// Wykonuje osiem kroków dzielenia dla rejestru równego `$index`.
function computeTableEntry(int $index): int
{
    $entry = $index;
    for ($step = 0; $step < 8; $step++) {
        $entry = $entry & 1 ? ($entry >> 1) ^ REVERSED_POLYNOMIAL : $entry >> 1;
    }
    return $entry;
}

function computeCrc32(string $data): int
{
    static $table = null;
    $table ??= array_map(computeTableEntry(...), range(0, 255));

    // Dzięki jedynkom na starcie liczą się też początkowe bajty zerowe.
    $crc = 0xffffffff;
    for ($i = 0; $i < strlen($data); $i++) {
        $crc = ($crc >> 8) ^ $table[($crc ^ ord($data[$i])) & 0xff];
    }
    return $crc ^ 0xffffffff;
}

function main(): void
{
    $data = rtrim((string) fgets(STDIN), "\r\n");
    printf("%08x\n", computeCrc32($data));
}

main();
