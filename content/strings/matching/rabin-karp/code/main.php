<?php
// Algorytm Karpa-Rabina: wyszukiwanie wzorca za pomocą hasza kroczącego.
// Wejście: wiersz z tekstem i wiersz z niepustym wzorcem (ASCII).
// Wyjście: liczba wystąpień, a pod nią ich początki liczone od 0.
declare(strict_types=1);

const BASE = 257;
const MODULUS = 1_000_000_007;

function appendSymbol(int $hash, string $symbol): int
{
    return ($hash * BASE + ord($symbol)) % MODULUS;
}

function removeSymbol(int $hash, string $symbol, int $weight): int
{
    $contribution = (ord($symbol) * $weight) % MODULUS;
    // Dodany moduł nie pozwala różnicy spaść poniżej zera.
    return ($hash + MODULUS - $contribution) % MODULUS;
}

function computeHash(string $text): int
{
    return array_reduce(str_split($text), appendSymbol(...), 0);
}

/** @return list<int> */
function searchRabinKarp(string $text, string $pattern): array
{
    $n = strlen($text);
    $m = strlen($pattern);
    // Waga pierwszego znaku okna.
    $weight = 1;
    for ($j = 1; $j < $m; $j++) {
        $weight = ($weight * BASE) % MODULUS;
    }
    $patternHash = computeHash($pattern);
    $windowHash = computeHash(substr($text, 0, $m));
    $positions = [];
    for ($start = 0; $start + $m <= $n; $start++) {
        // Równe hasze mogą być kolizją, więc sprawdzamy też znaki.
        if (
            $windowHash === $patternHash &&
            substr($text, $start, $m) === $pattern
        ) {
            $positions[] = $start;
        }
        if ($start + $m < $n) {
            $windowHash = removeSymbol($windowHash, $text[$start], $weight);
            $windowHash = appendSymbol($windowHash, $text[$start + $m]);
        }
    }
    return $positions;
}

function main(): void
{
    [$text, $pattern] = preg_split('/\r?\n/', stream_get_contents(STDIN));
    $positions = searchRabinKarp($text, $pattern);
    echo count($positions), PHP_EOL;
    echo implode(' ', $positions), PHP_EOL;
}

main();
