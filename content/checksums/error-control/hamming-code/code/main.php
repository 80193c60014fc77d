<?php
// Kod Hamminga: dodaje bity kontrolne i naprawia pojedyncze przekłamanie.
// Wejście: q, a potem q poleceń: „K dane” (koduj) albo „D słowo” (dekoduj).
// Wyjście: dla K słowo kodowe, dla D dane i syndrom albo BRAK.
declare(strict_types=1);

// Pozycje liczymy od 1; bity kontrolne stoją na potęgach dwójki.
function isCheckPosition(int $position): bool
{
    return ($position & ($position - 1)) === 0;
}

function computeSyndrome(string $word): int
{
    $syndrome = 0;
    for ($position = 1; $position <= strlen($word); $position++) {
        if ($word[$position - 1] === '1') {
            $syndrome ^= $position;
        }
    }
    return $syndrome;
}

function encodeHamming(string $data): string
{
    $word = '';
    foreach (str_split($data) as $bit) {
        while (isCheckPosition(strlen($word) + 1)) {
            $word .= '0';
        }
        $word .= $bit;
    }
    // Jedynka na pozycji $p zeruje w syndromie bit o wadze $p.
    $syndrome = computeSyndrome($word);
    for ($p = 1; $p <= strlen($word); $p *= 2) {
        if (($syndrome & $p) !== 0) {
            $word[$p - 1] = '1';
        }
    }
    return $word;
}

// Zwraca dane i syndrom albo null, gdy syndrom wskazuje poza słowo.
function decodeHamming(string $word): ?array
{
    $syndrome = computeSyndrome($word);
    if ($syndrome > strlen($word)) {
        return null;
    }
    if ($syndrome !== 0) {
        $word[$syndrome - 1] = $word[$syndrome - 1] === '0' ? '1' : '0';
    }
    $data = '';
    for ($position = 1; $position <= strlen($word); $position++) {
        if (!isCheckPosition($position)) {
            $data .= $word[$position - 1];
        }
    }
    return [$data, $syndrome];
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    foreach (array_chunk(array_slice($tokens, 1), 2) as [$command, $bits]) {
        if ($command === 'K') {
            echo encodeHamming($bits), PHP_EOL;
        } else {
            $decoded = decodeHamming($bits);
            echo $decoded === null ? 'BRAK' : implode(' ', $decoded), PHP_EOL;
        }
    }
}

main();
