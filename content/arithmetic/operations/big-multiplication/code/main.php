<?php
// Mnożenie pisemne dużych liczb w blokach po 4 cyfry, od najmłodszego.
// Wejście: nieujemne liczby całkowite a i b w osobnych wierszach.
// Wyjście: iloczyn a * b.
declare(strict_types=1);

const BLOCK_WIDTH = 4;
const BASE = 10 ** BLOCK_WIDTH;

function multiplyBig(array $a, array $b): array
{
    $product = array_fill(0, count($a) + count($b), 0);
    foreach ($b as $j => $bBlock) {
        $carry = 0;
        foreach ($a as $i => $aBlock) {
            // Ta suma jest zawsze mniejsza od BASE * BASE.
            $column = $product[$i + $j] + $aBlock * $bBlock + $carry;
            $product[$i + $j] = $column % BASE;
            $carry = intdiv($column, BASE);
        }
        $product[count($a) + $j] = $carry;
    }
    while (count($product) > 1 && end($product) === 0) {
        array_pop($product);
    }
    return $product;
}

function parseNumber(string $text): array
{
    $blocks = [];
    for ($end = strlen($text); $end > 0; $end -= BLOCK_WIDTH) {
        $start = max(0, $end - BLOCK_WIDTH);
        $blocks[] = (int) substr($text, $start, $end - $start);
    }
    return $blocks;
}

// Wszystkie bloki poza najstarszym dopełniamy zerami.
function formatNumber(array $blocks): string
{
    $text = (string) array_pop($blocks);
    foreach (array_reverse($blocks) as $block) {
        $text .= sprintf('%0*d', BLOCK_WIDTH, $block);
    }
    return $text;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    [$a, $b] = array_map('parseNumber', $tokens);
    echo formatNumber(multiplyBig($a, $b)), PHP_EOL;
}

main();
