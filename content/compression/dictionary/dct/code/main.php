<?php
// Transformata kosinusowa: koduje i dekoduje bloki obrazu tak jak JPEG.
// Wejście: jakość od 1 do 100, a potem obraz PGM (P2) o jasnościach do 255.
// Wyjście: wiersz współczynników na każdy blok i odtworzony obraz PGM.
declare(strict_types=1);

const SIZE = 8;
const LEVEL_SHIFT = 128;
const BASE_STEPS = [
    [16, 11, 10, 16, 24, 40, 51, 61],
    [12, 12, 14, 19, 26, 58, 60, 55],
    [14, 13, 16, 24, 40, 57, 69, 56],
    [14, 17, 22, 29, 51, 87, 80, 62],
    [18, 22, 37, 56, 68, 109, 103, 77],
    [24, 35, 55, 64, 81, 104, 113, 92],
    [49, 64, 78, 87, 103, 121, 120, 101],
    [72, 92, 95, 98, 112, 100, 103, 99],
];
define('BASIS', createBasis());
define('ZIGZAG', createZigzag());

function createBlock(): array
{
    return array_fill(0, SIZE, array_fill(0, SIZE, 0.0));
}

function createBasis(): array
{
    $basis = createBlock();
    for ($k = 0; $k < SIZE; $k++) {
        $scale = sqrt(($k === 0 ? 1 : 2) / SIZE);
        for ($j = 0; $j < SIZE; $j++) {
            $angle = ((2 * $j + 1) * $k * M_PI) / (2 * SIZE);
            $basis[$k][$j] = $scale * cos($angle);
        }
    }
    return $basis;
}

// Nieparzyste przekątne biegną w dół, a parzyste w górę.
function createZigzag(): array
{
    $cells = [];
    for ($diagonal = 0; $diagonal < 2 * SIZE - 1; $diagonal++) {
        $rows = range(max(0, $diagonal - SIZE + 1), min($diagonal, SIZE - 1));
        foreach ($diagonal % 2 === 1 ? $rows : array_reverse($rows) as $u) {
            $cells[] = [$u, $diagonal - $u];
        }
    }
    return $cells;
}

// Wynik jest transponowany, więc drugie wywołanie przekształci kolumny.
function transformRows(array $block, bool $inverse): array
{
    $result = createBlock();
    foreach ($block as $row => $values) {
        for ($k = 0; $k < SIZE; $k++) {
            foreach ($values as $j => $value) {
                $weight = $inverse ? BASIS[$j][$k] : BASIS[$k][$j];
                $result[$k][$row] += $weight * $value;
            }
        }
    }
    return $result;
}

function dct(array $block, bool $inverse = false): array
{
    return transformRows(transformRows($block, $inverse), $inverse);
}

// Margines 1e-9 zaokrągla w górę także połówki obliczone z niedomiarem.
function roundHalfUp(float $value): int
{
    return (int) floor($value + 0.5 + 1e-9);
}

function computeStep(int $u, int $v, int $quality): int
{
    $percent = $quality < 50 ? intdiv(5000, $quality) : 200 - 2 * $quality;
    return min(max(intdiv(BASE_STEPS[$u][$v] * $percent + 50, 100), 1), 255);
}

function encodeBlock(array $image, int $top, int $left, int $quality): array
{
    // Poza obrazem powtarzamy skrajne piksele.
    $block = createBlock();
    for ($y = 0; $y < SIZE; $y++) {
        $row = $image[min($top + $y, count($image) - 1)];
        for ($x = 0; $x < SIZE; $x++) {
            $pixel = $row[min($left + $x, count($row) - 1)];
            $block[$y][$x] = $pixel - LEVEL_SHIFT;
        }
    }
    $f = dct($block);
    $code = [];
    foreach (ZIGZAG as [$u, $v]) {
        $code[] = roundHalfUp($f[$u][$v] / computeStep($u, $v, $quality));
    }
    while (count($code) > 1 && end($code) === 0) {
        array_pop($code);
    }
    return $code;
}

function decodeBlock(
    array $code,
    array &$image,
    int $top,
    int $left,
    int $quality,
): void {
    $f = createBlock();
    foreach ($code as $i => $value) {
        [$u, $v] = ZIGZAG[$i];
        $f[$u][$v] = $value * computeStep($u, $v, $quality);
    }
    $block = dct($f, inverse: true);
    for ($y = 0; $y < SIZE && $top + $y < count($image); $y++) {
        for ($x = 0; $x < SIZE && $left + $x < count($image[0]); $x++) {
            $pixel = roundHalfUp($block[$y][$x] + LEVEL_SHIFT);
            $image[$top + $y][$left + $x] = min(max($pixel, 0), 255);
        }
    }
}

function main(): void
{
    // Komentarz w pliku PGM trwa od znaku # do końca wiersza.
    $input = preg_replace('/#.*/', '', stream_get_contents(STDIN));
    $tokens = preg_split('/\s+/', trim($input));
    $quality = (int) $tokens[0];
    $width = (int) $tokens[2];
    $height = (int) $tokens[3];
    $image = array_chunk(array_map('intval', array_slice($tokens, 5)), $width);
    $decoded = array_fill(0, $height, array_fill(0, $width, 0));
    for ($top = 0; $top < $height; $top += SIZE) {
        for ($left = 0; $left < $width; $left += SIZE) {
            $code = encodeBlock($image, $top, $left, $quality);
            echo implode(' ', $code), "\n";
            decodeBlock($code, $decoded, $top, $left, $quality);
        }
    }
    echo "P2\n$width $height\n255\n";
    foreach ($decoded as $row) {
        echo implode(' ', $row), "\n";
    }
}

main();
