<?php
// Kodowanie Shannona-Fano: kod z podziałów znaków na grupy o bliskich sumach.
// Wejście: wiersz znaków ASCII.
// Wyjście: k, potem k wierszy „znak słowo”, bity i odczytany z nich tekst.
declare(strict_types=1);

/** @return array<string> słowa kodowe; kluczem jest znak */
function buildShannonFanoCodes(string $text): array
{
    $counts = count_chars($text, 1);
    // Sortowanie jest stabilne: równe liczniki zachowają kolejność bajtów.
    arsort($counts);
    return $counts === [] ? [] : assignCodes($counts, '');
}

/**
 * @param array<int, int> $group liczniki; kluczem jest bajt
 * @return array<string>
 */
function assignCodes(array $group, string $prefix): array
{
    if (count($group) === 1) {
        // Jedyny znak tekstu nie przechodzi żadnego podziału i dostaje 0.
        return [chr(array_key_first($group)) => $prefix === '' ? '0' : $prefix];
    }
    $split = findSplit(array_values($group));
    $left = array_slice($group, 0, $split, preserve_keys: true);
    $right = array_slice($group, $split, preserve_keys: true);
    return assignCodes($left, "{$prefix}0") + assignCodes($right, "{$prefix}1");
}

/** @param list<int> $counts */
function findSplit(array $counts): int
{
    $total = array_sum($counts);
    $leftSum = $counts[0];
    $split = 1;
    // Przesuwamy granicę, dopóki zmniejsza to różnicę sum obu części.
    while (2 * $leftSum + $counts[$split] < $total) {
        $leftSum += $counts[$split];
        $split++;
    }
    return $split;
}

/** @param array<string> $codes */
function encodeText(string $text, array $codes): string
{
    return strtr($text, $codes);
}

/** @param array<string> $codes */
function decodeBits(string $bits, array $codes): string
{
    $symbols = array_flip($codes);
    $text = '';
    $prefix = '';
    for ($i = 0; $i < strlen($bits); $i++) {
        $prefix .= $bits[$i];
        // W kodzie prefiksowym pierwsze pasujące słowo jest jedynym.
        if (isset($symbols[$prefix])) {
            $text .= $symbols[$prefix];
            $prefix = '';
        }
    }
    return $text;
}

function main(): void
{
    $text = rtrim((string) fgets(STDIN), "\r\n");
    $codes = buildShannonFanoCodes($text);
    $bits = encodeText($text, $codes);
    echo count($codes), PHP_EOL;
    foreach ($codes as $symbol => $codeword) {
        echo "$symbol $codeword", PHP_EOL;
    }
    echo $bits, PHP_EOL, decodeBits($bits, $codes), PHP_EOL;
}

main();
