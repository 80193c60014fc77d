<?php
// UTF-8: koduje punkty kodowe i dekoduje bajty, sprawdzając ich poprawność.
// Wejście: q, a potem q poleceń, np. „K U+0142” (koduj), „D C582” (dekoduj).
// Wyjście: dla K bajty, dla D punkty kodowe; BRAK dla niepoprawnych danych.
declare(strict_types=1);

// Prefiks bajtu początkowego dla każdej długości zapisu.
const PREFIXES = [1 => 0x00, 2 => 0xc0, 3 => 0xe0, 4 => 0xf0];

function getEncodedLength(int $codePoint): int
{
    $isSurrogate = $codePoint >= 0xd800 && $codePoint <= 0xdfff;
    if ($isSurrogate || $codePoint < 0 || $codePoint > 0x10ffff) {
        throw new ValueError("Invalid code point $codePoint");
    }
    return match (true) {
        $codePoint < 0x80 => 1,
        $codePoint < 0x800 => 2,
        $codePoint < 0x10000 => 3,
        default => 4,
    };
}

function getDeclaredLength(int $lead): int
{
    return match (true) {
        $lead >> 7 === 0b0 => 1,
        $lead >> 5 === 0b110 => 2,
        $lead >> 4 === 0b1110 => 3,
        $lead >> 3 === 0b11110 => 4,
        default => throw new ValueError("Invalid lead byte $lead"),
    };
}

function encodeUtf8(int $codePoint): string
{
    $length = getEncodedLength($codePoint);
    $tail = '';
    // Bajty kontynuacji biorą po sześć bitów, zaczynając od najmłodszych.
    for ($i = 1; $i < $length; $i++) {
        $tail = chr(0x80 | ($codePoint & 0x3f)) . $tail;
        $codePoint >>= 6;
    }
    return chr(PREFIXES[$length] | $codePoint) . $tail;
}

function decodeUtf8(string $bytes): array
{
    $codePoints = [];
    $start = 0;
    while ($start < strlen($bytes)) {
        $lead = ord($bytes[$start]);
        $length = getDeclaredLength($lead);
        $codePoint = $lead - PREFIXES[$length];
        for ($i = $start + 1; $i < $start + $length; $i++) {
            if ($i === strlen($bytes) || ord($bytes[$i]) >> 6 !== 0b10) {
                throw new ValueError("Missing continuation byte at index $i");
            }
            $codePoint = ($codePoint << 6) | (ord($bytes[$i]) & 0x3f);
        }
        // Poprawny jest tylko najkrótszy zapis danego numeru.
        if (getEncodedLength($codePoint) !== $length) {
            throw new ValueError("Overlong encoding at index $start");
        }
        $codePoints[] = $codePoint;
        $start += $length;
    }
    return $codePoints;
}

function formatCodePoint(int $codePoint): string
{
    return sprintf('U+%04X', $codePoint);
}

function answerQuery(string $command, string $argument): string
{
    if ($command === 'K') {
        $codePoint = intval(substr($argument, 2), 16);
        return strtoupper(bin2hex(encodeUtf8($codePoint)));
    }
    $codePoints = decodeUtf8(hex2bin($argument));
    return implode(' ', array_map(formatCodePoint(...), $codePoints));
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    foreach (array_chunk(array_slice($tokens, 1), 2) as [$command, $argument]) {
        try {
            echo answerQuery($command, $argument), PHP_EOL;
        } catch (ValueError) {
            echo 'BRAK', PHP_EOL;
        }
    }
}

main();
