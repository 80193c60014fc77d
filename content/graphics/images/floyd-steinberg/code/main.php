<?php
// Algorytm Floyda-Steinberga: oddaje szarości czarnymi i białymi pikselami.
// Wejście: obraz w tekstowym formacie PGM (P2).
// Wyjście: czarno-biały obraz PGM po rozproszeniu błędu.
declare(strict_types=1);

/** @param list<list<int>> $image obraz zmieniany w miejscu */
function applyFloydSteinberg(array &$image, int $maxValue): void
{
    $width = count($image[0]);
    // Kolumna $x ma indeks $x + 1, a skrajne pola leżą poza obrazem.
    $errors = array_fill(0, $width + 2, 0.0);
    foreach ($image as &$row) {
        $nextErrors = array_fill(0, $width + 2, 0.0);
        for ($x = 0; $x < $width; $x++) {
            $value = $row[$x] + $errors[$x + 1];
            $row[$x] = $value < $maxValue / 2 ? 0 : $maxValue;
            // Błąd dostaje prawy sąsiad i trzej dolni, licząc od lewej.
            $error = $value - $row[$x];
            $errors[$x + 2] += ($error * 7) / 16;
            $nextErrors[$x] += ($error * 3) / 16;
            $nextErrors[$x + 1] += ($error * 5) / 16;
            $nextErrors[$x + 2] += $error / 16;
        }
        $errors = $nextErrors;
    }
}

function main(): void
{
    // Komentarz w pliku PGM trwa od znaku # do końca wiersza.
    $input = preg_replace('/#.*/', '', stream_get_contents(STDIN));
    $tokens = preg_split('/\s+/', trim($input));
    $numbers = array_map('intval', array_slice($tokens, 1));
    [$width, $height, $maxValue] = $numbers;
    $image = array_chunk(array_slice($numbers, 3), $width);
    applyFloydSteinberg($image, $maxValue);
    echo "P2\n$width $height\n$maxValue\n";
    foreach ($image as $row) {
        echo implode(' ', $row), "\n";
    }
}

main();
