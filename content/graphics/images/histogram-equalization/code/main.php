<?php
// Wyrównywanie histogramu: rozkłada jasności pikseli na całą skalę.
// Wejście: obraz w tekstowym formacie PGM (P2).
// Wyjście: obraz PGM o wyrównanym histogramie.
declare(strict_types=1);

/**
 * @param list<int> $pixels
 * @return list<int>
 */
function equalizeHistogram(array $pixels, int $maxValue): array
{
    $histogram = array_count_values($pixels);
    $darkest = min($pixels);
    $brighterCount = count($pixels) - $histogram[$darkest];
    // W jednolitym obrazie nie ma czego rozsuwać.
    if ($brighterCount === 0) {
        return $pixels;
    }
    $table = [$darkest => 0];
    $rank = 0;
    for ($v = $darkest + 1; $v <= $maxValue; $v++) {
        // Liczymy piksele o jasności najwyżej $v, pomijając najciemniejsze.
        $rank += $histogram[$v] ?? 0;
        $table[$v] = (int) round(($maxValue * $rank) / $brighterCount);
    }
    return array_map(fn(int $value): int => $table[$value], $pixels);
}

function main(): void
{
    // Komentarz w pliku PGM trwa od znaku # do końca wiersza.
    $input = preg_replace('/#.*/', '', stream_get_contents(STDIN));
    $tokens = preg_split('/\s+/', trim($input));
    $numbers = array_map('intval', array_slice($tokens, 1));
    [$width, $height, $maxValue] = $numbers;
    $equalized = equalizeHistogram(array_slice($numbers, 3), $maxValue);
    echo "P2\n$width $height\n$maxValue\n";
    foreach (array_chunk($equalized, $width) as $row) {
        echo implode(' ', $row), "\n";
    }
}

main();
