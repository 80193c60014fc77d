<?php
// Algorytm Duvala: rozkład Lyndona i minimalna rotacja napisu.
// Wejście: jeden wiersz małych liter od a do z.
// Wyjście: czynniki rozkładu, a pod nimi minimalna rotacja.
declare(strict_types=1);

/** @return list<string> */
function findLyndonFactors(string $text): array
{
    $length = strlen($text);
    $factors = [];
    $i = 0;
    while ($i < $length) {
        $k = $i;
        $j = $i + 1;
        // Znaki od $i do $j - 1 powtarzają słowo Lyndona o długości $j - $k.
        while ($j < $length && $text[$j] >= $text[$k]) {
            // Większy znak skleja cały fragment w jedno słowo Lyndona.
            $k = $text[$j] === $text[$k] ? $k + 1 : $i;
            $j++;
        }
        // Odcinamy pełne kopie, a niedokończoną przeczytamy od nowa.
        $period = $j - $k;
        while ($i <= $k) {
            $factors[] = substr($text, $i, $period);
            $i += $period;
        }
    }
    return $factors;
}

function findMinimalRotation(string $text): string
{
    $doubled = $text . $text;
    $start = 0;
    // Szukamy ostatniego czynnika, który zaczyna się w pierwszej połowie.
    foreach (findLyndonFactors($doubled) as $factor) {
        if ($start + strlen($factor) >= strlen($text)) {
            break;
        }
        $start += strlen($factor);
    }
    return substr($doubled, $start, strlen($text));
}

function main(): void
{
    $text = trim((string) fgets(STDIN));
    echo implode(' ', findLyndonFactors($text)), PHP_EOL;
    echo findMinimalRotation($text), PHP_EOL;
}

main();
