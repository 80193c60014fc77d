<?php
// Kodowanie Huffmana: buduje optymalny kod prefiksowy, koduje i dekoduje.
// Wejście: wiersz znaków ASCII.
// Wyjście: k, potem k wierszy „znak słowo”, bity i odczytany z nich tekst.
declare(strict_types=1);

/**
 * Liść to znak, a węzeł wewnętrzny to para poddrzew: dla bitu 0 i dla bitu 1.
 * Tekst nie może być pusty.
 */
function buildHuffmanTree(string $text): array|string
{
    // Kopiec porównuje trójki po kolei: najpierw wagi, potem numery węzłów.
    $heap = new SplMinHeap();
    $order = 0;
    foreach (count_chars($text, 1) as $byte => $count) {
        $heap->insert([$count, $order++, chr($byte)]);
    }
    while (count($heap) > 1) {
        [$leftWeight, , $left] = $heap->extract();
        [$rightWeight, , $right] = $heap->extract();
        $heap->insert([$leftWeight + $rightWeight, $order++, [$left, $right]]);
    }
    [, , $root] = $heap->top();
    return $root;
}

/** @return array<string> słowa kodowe; kluczem jest znak */
function collectCodes(array|string $node, string $prefix = ''): array
{
    if (is_string($node)) {
        // Korzeń będący liściem miałby puste słowo, więc dostaje 0.
        return [$node => $prefix === '' ? '0' : $prefix];
    }
    [$left, $right] = $node;
    $leftCodes = collectCodes($left, $prefix . '0');
    return $leftCodes + collectCodes($right, $prefix . '1');
}

/** @param array<string> $codes */
function encodeText(string $text, array $codes): string
{
    return strtr($text, $codes);
}

function decodeBits(string $bits, array|string $root): string
{
    $text = '';
    $node = $root;
    for ($i = 0; $i < strlen($bits); $i++) {
        if (is_array($node)) {
            $node = $node[(int) $bits[$i]];
        }
        if (is_string($node)) {
            $text .= $node;
            $node = $root;
        }
    }
    return $text;
}

function main(): void
{
    $text = rtrim((string) fgets(STDIN), "\r\n");
    if ($text === '') {
        echo 0, PHP_EOL;
        return;
    }
    $root = buildHuffmanTree($text);
    $codes = collectCodes($root);
    $bits = encodeText($text, $codes);
    // Klucze będące cyframi stały się liczbami, a porównujemy je jako napisy.
    ksort($codes, SORT_STRING);
    echo count($codes), PHP_EOL;
    foreach ($codes as $symbol => $codeword) {
        echo "$symbol $codeword", PHP_EOL;
    }
    echo $bits, PHP_EOL, decodeBits($bits, $root), PHP_EOL;
}

main();
