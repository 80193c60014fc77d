<?php
// Algorytm LZW z kodami 12-bitowymi: kompresja i dekompresja.
// Wejście: jeden wiersz znaków ASCII.
// Wyjście: kody fraz, a pod nimi zdekodowany tekst.
declare(strict_types=1);

const ALPHABET_SIZE = 256;
const MAX_CODE_COUNT = 4096;

/** @return list<int> */
function encodeLzw(string $text): array
{
    if ($text === '') {
        return [];
    }
    // Kodowi frazy i znakowi przypisuje kod frazy o ten znak dłuższej.
    $dictionary = [];
    $codes = [];
    $nextCode = ALPHABET_SIZE;
    $current = ord($text[0]);
    for ($i = 1; $i < strlen($text); $i++) {
        $symbol = ord($text[$i]);
        if (isset($dictionary[$current][$symbol])) {
            $current = $dictionary[$current][$symbol];
            continue;
        }
        $codes[] = $current;
        if ($nextCode < MAX_CODE_COUNT) {
            $dictionary[$current][$symbol] = $nextCode++;
        }
        $current = $symbol;
    }
    $codes[] = $current;
    return $codes;
}

/** @param list<int> $codes */
function decodeLzw(array $codes): string
{
    $phrases = array_map(chr(...), range(0, ALPHABET_SIZE - 1));
    $text = '';
    $previous = '';
    foreach ($codes as $code) {
        // Nieznany kod to poprzednia fraza i jej pierwszy znak.
        $phrase = $phrases[$code] ?? $previous . $previous[0];
        $text .= $phrase;
        if ($previous !== '' && count($phrases) < MAX_CODE_COUNT) {
            $phrases[] = $previous . $phrase[0];
        }
        $previous = $phrase;
    }
    return $text;
}

function main(): void
{
    $codes = encodeLzw(rtrim((string) fgets(STDIN), "\r\n"));
    echo implode(' ', $codes), PHP_EOL;
    echo decodeLzw($codes), PHP_EOL;
}

main();
