<?php
// Modele barw: przelicza barwę z RGB na HSV i CMYK oraz z powrotem.
// Wejście: q, a potem q wierszy: RGB r g b, HSV h s v albo CMYK c m y k.
// Wyjście: dla barwy RGB jej zapis w HSV i CMYK, dla pozostałych w RGB.
declare(strict_types=1);

/** @return array{float, float, float} */
function convertRgbToHsv(int $r, int $g, int $b): array
{
    $high = max($r, $g, $b);
    $delta = $high - min($r, $g, $b);
    // Szarość nie ma odcienia, więc umownie przyjmujemy 0.
    if ($delta === 0) {
        return [0, 0, $high / 255];
    }
    $hue = match ($high) {
        $r => (60 * ($g - $b)) / $delta,
        $g => 120 + (60 * ($b - $r)) / $delta,
        $b => 240 + (60 * ($r - $g)) / $delta,
    };
    return [$hue < 0 ? $hue + 360 : $hue, $delta / $high, $high / 255];
}

/** @return array{int, int, int} */
function roundChannels(float $r, float $g, float $b): array
{
    return [(int) ($r + 0.5), (int) ($g + 0.5), (int) ($b + 0.5)];
}

/** @return array{int, int, int} */
function convertHsvToRgb(float $h, float $s, float $v): array
{
    $high = 255 * $v;
    $low = $high * (1 - $s);
    // W każdym wycinku koła barw zmienia się tylko środkowa składowa.
    $sector = (int) ($h / 60);
    $offset = ($high - $low) * ($h / 60 - $sector);
    return match ($sector % 6) {
        0 => roundChannels($high, $low + $offset, $low),
        1 => roundChannels($high - $offset, $high, $low),
        2 => roundChannels($low, $high, $low + $offset),
        3 => roundChannels($low, $high - $offset, $high),
        4 => roundChannels($low + $offset, $low, $high),
        5 => roundChannels($high, $low, $high - $offset),
    };
}

/** @return array{float, float, float, float} */
function convertRgbToCmyk(int $r, int $g, int $b): array
{
    $high = max($r, $g, $b);
    if ($high === 0) {
        return [0, 0, 0, 1];
    }
    return [1 - $r / $high, 1 - $g / $high, 1 - $b / $high, 1 - $high / 255];
}

/** @return array{int, int, int} */
function convertCmykToRgb(float $c, float $m, float $y, float $k): array
{
    $high = 255 * (1 - $k);
    return roundChannels($high * (1 - $c), $high * (1 - $m), $high * (1 - $y));
}

function main(): void
{
    $queryCount = (int) fgets(STDIN);
    for ($i = 0; $i < $queryCount; $i++) {
        $tokens = preg_split('/\s+/', trim(fgets(STDIN)));
        $model = array_shift($tokens);
        $color = array_map($model === 'RGB' ? 'intval' : 'floatval', $tokens);
        if ($model === 'RGB') {
            vprintf("HSV %.3F %.3F %.3F\n", convertRgbToHsv(...$color));
            vprintf("CMYK %.3F %.3F %.3F %.3F\n", convertRgbToCmyk(...$color));
        } elseif ($model === 'HSV') {
            vprintf("RGB %d %d %d\n", convertHsvToRgb(...$color));
        } else {
            vprintf("RGB %d %d %d\n", convertCmykToRgb(...$color));
        }
    }
}

main();
