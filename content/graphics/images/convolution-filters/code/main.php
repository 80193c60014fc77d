<?php
// Filtr splotowy: zastępuje każdy piksel ważoną sumą jego otoczenia.
// Wejście: obraz PGM (P2), nieparzyste k i maska k na k.
// Wyjście: przefiltrowany obraz PGM.
declare(strict_types=1);

function clampValue(int $value, int $limit): int
{
    return min(max($value, 0), $limit);
}

function computeWeightedSum(array $image, array $kernel, int $y, int $x): int
{
    $radius = intdiv(count($kernel), 2);
    $sum = 0;
    // Odejmowanie indeksów obraca maskę o 180 stopni, a ich przycinanie
    // powiela piksele z brzegu obrazu.
    foreach ($kernel as $i => $weights) {
        $row = $image[clampValue($y + $radius - $i, count($image) - 1)];
        foreach ($weights as $j => $weight) {
            $pixel = $row[clampValue($x + $radius - $j, count($row) - 1)];
            $sum += $weight * $pixel;
        }
    }
    return $sum;
}

/**
 * @param list<list<int>> $image
 * @param list<list<int>> $kernel
 * @return list<list<int>>
 */
function convolveImage(array $image, array $kernel, int $maxValue): array
{
    $divisor = max(array_sum(array_merge(...$kernel)), 1);
    $result = [];
    foreach ($image as $y => $row) {
        foreach (array_keys($row) as $x) {
            $sum = computeWeightedSum($image, $kernel, $y, $x);
            $rounded = (int) round($sum / $divisor);
            $result[$y][$x] = clampValue($rounded, $maxValue);
        }
    }
    return $result;
}

function main(): void
{
    // Komentarz w pliku PGM trwa od znaku # do końca wiersza.
    $input = preg_replace('/#.*/', '', stream_get_contents(STDIN));
    $tokens = preg_split('/\s+/', trim($input));
    $numbers = array_map('intval', array_slice($tokens, 1));
    [$width, $height, $maxValue] = array_splice($numbers, 0, 3);
    $image = array_chunk(array_splice($numbers, 0, $width * $height), $width);
    $k = array_shift($numbers);
    $kernel = array_chunk($numbers, $k);
    echo "P2\n$width $height\n$maxValue\n";
    foreach (convolveImage($image, $kernel, $maxValue) as $row) {
        echo implode(' ', $row), "\n";
    }
}

main();
