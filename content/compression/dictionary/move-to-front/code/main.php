<?php
// Kodowanie Move-To-Front: zamienia znaki na indeksy i z powrotem.
// Wejście: wiersz z alfabetem (ASCII) i wiersz z tekstem nad tym alfabetem.
// Wyjście: indeksy liczone od 0, a pod nimi zdekodowany tekst.
declare(strict_types=1);

/** Pozostałe znaki zachowują wzajemną kolejność. */
function moveToFront(string $symbols, int $index): string
{
    return $symbols[$index] . substr_replace($symbols, '', $index, 1);
}

/** @return list<int> */
function encodeMtf(string $alphabet, string $text): array
{
    $symbols = $alphabet;
    $indexes = [];
    for ($i = 0; $i < strlen($text); $i++) {
        $index = strpos($symbols, $text[$i]);
        $indexes[] = $index;
        $symbols = moveToFront($symbols, $index);
    }
    return $indexes;
}

/** @param list<int> $indexes */
function decodeMtf(string $alphabet, array $indexes): string
{
    // Zaczynamy od tej samej listy co koder i powtarzamy jego ruchy.
    $symbols = $alphabet;
    $text = '';
    foreach ($indexes as $index) {
        $text .= $symbols[$index];
        $symbols = moveToFront($symbols, $index);
    }
    return $text;
}

function main(): void
{
    $alphabet = rtrim((string) fgets(STDIN), "\r\n");
    $text = rtrim((string) fgets(STDIN), "\r\n");
    $indexes = encodeMtf($alphabet, $text);
    echo implode(' ', $indexes), PHP_EOL;
    echo decodeMtf($alphabet, $indexes), PHP_EOL;
}

main();
