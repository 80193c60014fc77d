<?php
// Naiwne wyszukiwanie wzorca: sprawdza każde jego położenie w tekście.
// Wejście: wiersz z tekstem i wiersz z niepustym wzorcem.
// Wyjście: liczba wystąpień, a pod nią ich indeksy.
declare(strict_types=1);

/** @return list<int> */
function findNaiveMatches(string $text, string $pattern): array
{
    $n = strlen($text);
    $m = strlen($pattern);
    $positions = [];
    for ($i = 0; $i <= $n - $m; $i++) {
        // Pierwsze $j znaków wzorca pasuje do tekstu od indeksu $i.
        $j = 0;
        while ($j < $m && $text[$i + $j] === $pattern[$j]) {
            $j++;
        }
        if ($j === $m) {
            $positions[] = $i;
        }
    }
    return $positions;
}

function main(): void
{
    $text = rtrim((string) fgets(STDIN), "\r\n");
    $pattern = rtrim((string) fgets(STDIN), "\r\n");
    $positions = findNaiveMatches($text, $pattern);
    echo count($positions), PHP_EOL;
    echo implode(' ', $positions), PHP_EOL;
}

main();
