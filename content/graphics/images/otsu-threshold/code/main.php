<?php
// Metoda Otsu: dobiera próg i zamienia obraz na czarno-biały.
// Wejście: obraz w tekstowym formacie PGM (P2).
// Wyjście: czarno-biały obraz PGM z progiem t w komentarzu.
declare(strict_types=1);

const TIE_TOLERANCE = 1e-14;

/** @param list<int> $pixels */
function findOtsuThreshold(array $pixels, int $maxValue): int
{
    $histogram = array_fill(0, $maxValue + 1, 0);
    foreach ($pixels as $value) {
        $histogram[$value]++;
    }
    $totalSum = array_sum($pixels);
    $darkCount = 0;
    $darkSum = 0;
    $threshold = 0;
    $bestScore = 0.0;
    foreach ($histogram as $t => $count) {
        // Klasa ciemna obejmuje jasności od 0 do $t włącznie.
        $darkCount += $count;
        $darkSum += $t * $count;
        $lightCount = count($pixels) - $darkCount;
        $lightSum = $totalSum - $darkSum;
        if ($darkCount === 0 || $lightCount === 0) {
            continue;
        }
        // Kwadrat tej różnicy może nie zmieścić się w 64 bitach.
        $difference = (float) ($darkCount * $lightSum - $lightCount * $darkSum);
        $score = $difference ** 2 / ($darkCount * $lightCount);
        // Margines sprawia, że o remisie nie rozstrzyga zaokrąglenie.
        if ($score > $bestScore * (1 + TIE_TOLERANCE)) {
            $bestScore = $score;
            $threshold = $t;
        }
    }
    return $threshold;
}

function main(): void
{
    // Komentarz w pliku PGM trwa od znaku # do końca wiersza.
    $input = preg_replace('/#.*/', '', stream_get_contents(STDIN));
    $tokens = preg_split('/\s+/', trim($input));
    $numbers = array_map('intval', array_slice($tokens, 1));
    [$width, $height, $maxValue] = $numbers;
    $pixels = array_slice($numbers, 3);
    $threshold = findOtsuThreshold($pixels, $maxValue);
    echo "P2\n# t = $threshold\n$width $height\n$maxValue\n";
    foreach (array_chunk($pixels, $width) as $row) {
        $binary = array_map(
            fn(int $value): int => $value <= $threshold ? 0 : $maxValue,
            $row,
        );
        echo implode(' ', $binary), "\n";
    }
}

main();
