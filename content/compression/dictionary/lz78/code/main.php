<?php
// Algorytm LZ78: dzieli tekst na frazy i odtwarza go z ich opisów.
// Wejście: jeden wiersz znaków ASCII.
// Wyjście: pary (numer frazy,znak), a pod nimi zdekodowany tekst.
declare(strict_types=1);

/** @return list<array{int, string}> */
function encodeLz78(string $text): array
{
    $dictionary = [];
    $tokens = [];
    // Numer dopasowanej frazy; 0 to fraza pusta.
    $prefix = 0;
    for ($i = 0; $i < strlen($text); $i++) {
        $key = "{$prefix},{$text[$i]}";
        // Ostatni znak zamyka parę nawet wtedy, gdy fraza jest znana.
        if (isset($dictionary[$key]) && $i < strlen($text) - 1) {
            $prefix = $dictionary[$key];
        } else {
            $tokens[] = [$prefix, $text[$i]];
            $dictionary[$key] = count($tokens);
            $prefix = 0;
        }
    }
    return $tokens;
}

/** @param list<array{int, string}> $tokens */
function decodeLz78(array $tokens): string
{
    $text = '';
    // Frazę pamiętamy jako początek i długość w odtworzonym tekście.
    $phrases = [[0, 0]];
    foreach ($tokens as [$prefix, $symbol]) {
        [$start, $length] = $phrases[$prefix];
        $phrases[] = [strlen($text), $length + 1];
        $text .= substr($text, $start, $length) . $symbol;
    }
    return $text;
}

function main(): void
{
    $tokens = encodeLz78(rtrim((string) fgets(STDIN), "\r\n"));
    $formatToken = fn(array $token): string => vsprintf('(%d,%s)', $token);
    echo implode(' ', array_map($formatToken, $tokens)), PHP_EOL;
    echo decodeLz78($tokens), PHP_EOL;
}

main();
