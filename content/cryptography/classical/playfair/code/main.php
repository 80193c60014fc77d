<?php
// Szyfr Playfaira: zamienia pary liter według kwadratu. Kod służy do nauki.
// Wejście: hasło, q, a potem q poleceń `E tekst` lub `D szyfrogram`.
// Wyjście: dla każdego polecenia pary liter rozdzielone spacjami.
declare(strict_types=1);

const ALPHABET = 'ABCDEFGHIKLMNOPQRSTUVWXYZ';
const SIDE = 5;
const ENCRYPT_STEP = 1;
const DECRYPT_STEP = SIDE - 1;

function normalizeText(string $text): string
{
    return strtr(preg_replace('/[^A-Z]/', '', strtoupper($text)), 'J', 'I');
}

// Zwraca 25 liter kwadratu, wiersz po wierszu.
function buildSquare(string $key): string
{
    // Funkcja array_unique zostawia pierwsze wystąpienie każdej litery.
    return implode(array_unique(str_split(normalizeText($key) . ALPHABET)));
}

/** @return list<string> */
function splitPairs(string $letters): array
{
    $pairs = [];
    $i = 0;
    while ($i < strlen($letters)) {
        $first = $letters[$i++];
        if ($i < strlen($letters) && $letters[$i] !== $first) {
            $pairs[] = $first . $letters[$i++];
        } else {
            // Wypełniacz nie zużywa litery tekstu.
            $pairs[] = $first . ($first === 'X' ? 'Q' : 'X');
        }
    }
    return $pairs;
}

/** @return array{int, int} */
function findCell(string $square, string $letter): array
{
    $index = strpos($square, $letter);
    return [intdiv($index, SIDE), $index % SIDE];
}

function substitutePair(string $square, string $pair, int $step): string
{
    [$row1, $column1] = findCell($square, $pair[0]);
    [$row2, $column2] = findCell($square, $pair[1]);
    if ($row1 === $row2) {
        $column1 = ($column1 + $step) % SIDE;
        $column2 = ($column2 + $step) % SIDE;
    } elseif ($column1 === $column2) {
        $row1 = ($row1 + $step) % SIDE;
        $row2 = ($row2 + $step) % SIDE;
    } else {
        [$column1, $column2] = [$column2, $column1];
    }
    return $square[$row1 * SIDE + $column1] . $square[$row2 * SIDE + $column2];
}

/** @return list<string> */
function applyPlayfair(string $text, string $square, int $step): array
{
    return array_map(
        fn(string $pair): string => substitutePair($square, $pair, $step),
        splitPairs(normalizeText($text)),
    );
}

function main(): void
{
    $square = buildSquare((string) fgets(STDIN));
    $queryCount = (int) fgets(STDIN);
    for ($i = 0; $i < $queryCount; $i++) {
        $line = (string) fgets(STDIN);
        $step = $line[0] === 'E' ? ENCRYPT_STEP : DECRYPT_STEP;
        $pairs = applyPlayfair(substr($line, 1), $square, $step);
        echo implode(' ', $pairs), PHP_EOL;
    }
}

main();
