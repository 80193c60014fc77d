<?php
// Algorytm Boyera-Moore'a z regułami złego znaku, dobrego sufiksu i Galila.
// Wejście: wiersz z tekstem i wiersz z niepustym wzorcem (ASCII).
// Wyjście: liczba wystąpień, a pod nią ich początki liczone od 0.
declare(strict_types=1);

/** @return list<int> */
function computeZFunction(string $text): array
{
    $n = strlen($text);
    $z = [$n];
    $left = 0;
    $right = 0;
    for ($i = 1; $i < $n; $i++) {
        $k = $i < $right ? min($z[$i - $left], $right - $i) : 0;
        while ($i + $k < $n && $text[$k] === $text[$i + $k]) {
            $k++;
        }
        $z[] = $k;
        if ($i + $k > $right) {
            $left = $i;
            $right = $i + $k;
        }
    }
    return $z;
}

/**
 * Element k to skok po dopasowaniu k ostatnich znaków wzorca.
 *
 * @return list<int>
 */
function computeSuffixShifts(string $pattern): array
{
    $m = strlen($pattern);
    $z = computeZFunction(strrev($pattern));
    $shifts = [$m];
    // Skoki, po których pod dobrym sufiksem zostaje początek wzorca.
    for ($k = 1; $k <= $m; $k++) {
        $isBorder = $k < $m && $z[$m - $k] === $k;
        $shifts[] = $isBorder ? $m - $k : $shifts[$k - 1];
    }
    // Skoki do pełnej kopii sufiksu; krótsze nadpisują dłuższe.
    for ($shift = $m - 1; $shift > 0; $shift--) {
        $shifts[$z[$shift]] = $shift;
    }
    return $shifts;
}

/** @return list<int> */
function searchBoyerMoore(string $text, string $pattern): array
{
    $m = strlen($pattern);
    // Z powtórzonych wartości array_flip zachowuje ostatnią.
    $lastIndex = array_flip(str_split($pattern));
    $suffixShifts = computeSuffixShifts($pattern);
    $period = $suffixShifts[$m];
    $positions = [];
    $start = 0;
    $knownLength = 0;
    while ($start + $m <= strlen($text)) {
        $j = $m - 1;
        while ($j >= $knownLength && $pattern[$j] === $text[$start + $j]) {
            $j--;
        }
        if ($j < $knownLength) {
            $positions[] = $start;
            $start += $period;
            // Po skoku o okres początek wzorca pasuje bez sprawdzania.
            $knownLength = $m - $period;
        } else {
            $symbolShift = $j - ($lastIndex[$text[$start + $j]] ?? -1);
            $start += max($symbolShift, $suffixShifts[$m - 1 - $j]);
            $knownLength = 0;
        }
    }
    return $positions;
}

function main(): void
{
    [$text, $pattern] = preg_split('/\r?\n/', stream_get_contents(STDIN));
    $positions = searchBoyerMoore($text, $pattern);
    echo count($positions), PHP_EOL;
    echo implode(' ', $positions), PHP_EOL;
}

main();
