<?php
// Kody Eliasa: gamma, delta i omega zapisują liczby bez separatorów.
// Wejście: n, a potem n dodatnich liczb całkowitych.
// Wyjście: dla każdego kodu wiersz bitów i wiersz odczytanych z nich liczb.
declare(strict_types=1);

function encodeGamma(int $x): string
{
    $binary = decbin($x);
    return str_repeat('0', strlen($binary) - 1) . $binary;
}

function encodeDelta(int $x): string
{
    $binary = decbin($x);
    return encodeGamma(strlen($binary)) . substr($binary, 1);
}

function encodeOmega(int $x): string
{
    // Słowo rośnie od końca: każda grupa zapowiada długość następnej.
    $codeword = '0';
    while ($x > 1) {
        $binary = decbin($x);
        $codeword = $binary . $codeword;
        $x = strlen($binary) - 1;
    }
    return $codeword;
}

final class BitReader
{
    private int $position = 0;

    public function __construct(private readonly string $bits) {}

    public function readBits(int $count): string
    {
        $chunk = substr($this->bits, $this->position, $count);
        $this->position += $count;
        return $chunk;
    }
}

/** Dokleja $bitCount kolejnych bitów do wiodącej jedynki. */
function readNumber(BitReader $reader, int $bitCount): int
{
    return bindec('1' . $reader->readBits($bitCount));
}

function decodeGamma(BitReader $reader): int
{
    $zeroCount = 0;
    while ($reader->readBits(1) === '0') {
        $zeroCount++;
    }
    return readNumber($reader, $zeroCount);
}

function decodeDelta(BitReader $reader): int
{
    return readNumber($reader, decodeGamma($reader) - 1);
}

function decodeOmega(BitReader $reader): int
{
    $x = 1;
    // Jedynka otwiera następną grupę, a zero kończy słowo.
    while ($reader->readBits(1) === '1') {
        $x = readNumber($reader, $x);
    }
    return $x;
}

/** @param list<int> $values */
function printRoundTrip(array $values, callable $encode, callable $decode): void
{
    $bits = implode(array_map($encode, $values));
    $reader = new BitReader($bits);
    $decoded = [];
    while (count($decoded) < count($values)) {
        $decoded[] = $decode($reader);
    }
    echo $bits, PHP_EOL, implode(' ', $decoded), PHP_EOL;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $values = array_map(intval(...), array_slice($tokens, 1));
    printRoundTrip($values, encodeGamma(...), decodeGamma(...));
    printRoundTrip($values, encodeDelta(...), decodeDelta(...));
    printRoundTrip($values, encodeOmega(...), decodeOmega(...));
}

main();
