<?php
// Dopasowanie wzorca, w którym ? zastępuje jeden znak, a * dowolny napis.
// Wejście: q, a potem q par wierszy: tekst i wzorzec.
// Wyjście: dla każdej pary TAK, jeśli pasuje cały tekst, albo NIE.
declare(strict_types=1);

function matchWildcard(string $text, string $pattern): bool
{
    $i = 0;
    $j = 0;
    $starIndex = null;
    // Od tej pozycji tekstu przykładamy blok stojący za ostatnią gwiazdką.
    $blockStart = 0;
    while ($i < strlen($text)) {
        $symbol = $pattern[$j] ?? null;
        if ($symbol === '*') {
            $starIndex = $j;
            $blockStart = $i;
            $j++;
        } elseif ($symbol === '?' || $symbol === $text[$i]) {
            $i++;
            $j++;
        } elseif ($starIndex !== null) {
            // Nawrót: ostatnia gwiazdka pochłania o jeden znak więcej.
            $blockStart++;
            $i = $blockStart;
            $j = $starIndex + 1;
        } else {
            return false;
        }
    }
    // Do pustej reszty tekstu pasują już tylko gwiazdki.
    return $j + strspn($pattern, '*', $j) === strlen($pattern);
}

function readInputLine(): string
{
    return rtrim((string) fgets(STDIN), "\r\n");
}

function main(): void
{
    $queryCount = (int) readInputLine();
    for ($query = 0; $query < $queryCount; $query++) {
        $text = readInputLine();
        $pattern = readInputLine();
        echo matchWildcard($text, $pattern) ? 'TAK' : 'NIE', PHP_EOL;
    }
}

main();
