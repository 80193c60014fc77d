<?php
// Operator Sobela: wyznacza siłę krawędzi w każdym pikselu obrazu.
// Wejście: obraz w tekstowym formacie PGM (P2).
// Wyjście: obraz PGM z długościami gradientu podzielonymi przez 4.
declare(strict_types=1);

// Powielamy skrajne piksele, żeby brzeg obrazu nie udawał krawędzi.
function getPixel(array $image, int $y, int $x): int
{
    $row = $image[min(max($y, 0), count($image) - 1)];
    return $row[min(max($x, 0), count($row) - 1)];
}

function computeMagnitude(array $image, int $y, int $x): float
{
    $gx = 0;
    $gy = 0;
    foreach ([-1 => 1, 0 => 2, 1 => 1] as $i => $weight) {
        $gx += $weight * getPixel($image, $y + $i, $x + 1);
        $gx -= $weight * getPixel($image, $y + $i, $x - 1);
        $gy += $weight * getPixel($image, $y + 1, $x + $i);
        $gy -= $weight * getPixel($image, $y - 1, $x + $i);
    }
    return sqrt($gx * $gx + $gy * $gy);
}

/**
 * @param list<list<int>> $image
 * @return list<list<int>>
 */
function applySobel(array $image, int $maxValue): array
{
    $edges = [];
    foreach ($image as $y => $row) {
        foreach (array_keys($row) as $x) {
            // Dzielimy przez sumę wag 1 + 2 + 1, by wrócić do skali jasności.
            $strength = computeMagnitude($image, $y, $x) / 4;
            $edges[$y][$x] = min((int) round($strength), $maxValue);
        }
    }
    return $edges;
}

function main(): void
{
    // Komentarz w pliku PGM trwa od znaku # do końca wiersza.
    $input = preg_replace('/#.*/', '', stream_get_contents(STDIN));
    $tokens = preg_split('/\s+/', trim($input));
    $numbers = array_map('intval', array_slice($tokens, 1));
    [$width, $height, $maxValue] = $numbers;
    $image = array_chunk(array_slice($numbers, 3), $width);
    echo "P2\n$width $height\n$maxValue\n";
    foreach (applySobel($image, $maxValue) as $row) {
        echo implode(' ', $row), "\n";
    }
}

main();
