<?php
// Kodowanie długości serii (RLE): koduje napis i odtwarza go z kodu.
// Wejście: jeden wiersz znaków ASCII.
// Wyjście: pary (długość,znak), a pod nimi zdekodowany napis.
declare(strict_types=1);

// Długość serii ma się zmieścić w jednym bajcie.
const MAX_RUN_LENGTH = 255;

/** @return list<array{int, string}> */
function encodeRunLength(string $text): array
{
    $runs = [];
    $start = 0;
    while ($start < strlen($text)) {
        $limit = min(strlen($text), $start + MAX_RUN_LENGTH);
        $end = $start + 1;
        while ($end < $limit && $text[$end] === $text[$start]) {
            $end++;
        }
        $runs[] = [$end - $start, $text[$start]];
        // Znak, który nie wszedł do serii, rozpoczyna następną.
        $start = $end;
    }
    return $runs;
}

/** @param list<array{int, string}> $runs */
function decodeRunLength(array $runs): string
{
    $text = '';
    foreach ($runs as [$count, $symbol]) {
        $text .= str_repeat($symbol, $count);
    }
    return $text;
}

function main(): void
{
    $text = rtrim((string) fgets(STDIN), "\r\n");
    $runs = encodeRunLength($text);
    $formatRun = fn(array $run): string => vsprintf('(%d,%s)', $run);
    echo implode(' ', array_map($formatRun, $runs)), PHP_EOL;
    echo decodeRunLength($runs), PHP_EOL;
}

main();
