<?php
// Funkcja Z: długość wspólnego prefiksu napisu i każdego jego sufiksu.
// Wejście: wiersz małych liter, być może pusty.
// Wyjście: tablica Z w jednym wierszu; Z[0] to długość napisu.
declare(strict_types=1);

/** @return list<int> */
function computeZFunction(string $text): array
{
    if ($text === '') {
        return [];
    }
    $n = strlen($text);
    $z = [$n];
    // Okno [$left, $right) to kopia prefiksu, która sięga najdalej w prawo.
    $left = 0;
    $right = 0;
    for ($i = 1; $i < $n; $i++) {
        // Wcześniejszemu wynikowi wolno ufać tylko do brzegu okna.
        $length = $i < $right ? min($z[$i - $left], $right - $i) : 0;
        while ($i + $length < $n && $text[$length] === $text[$i + $length]) {
            $length++;
        }
        $z[] = $length;
        if ($i + $length > $right) {
            $left = $i;
            $right = $i + $length;
        }
    }
    return $z;
}

function main(): void
{
    $text = trim(stream_get_contents(STDIN));
    echo implode(' ', computeZFunction($text)), PHP_EOL;
}

main();
