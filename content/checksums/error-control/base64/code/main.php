<?php
// Base64: zamienia dowolne bajty na drukowalny tekst i z powrotem.
// Wejście: wiersz do zakodowania, potem ewentualne wiersze do zdekodowania.
// Wyjście: zapis Base64, potem odzyskane bajty (szesnastkowo) albo BRAK.
declare(strict_types=1);

const ALPHABET =
    'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz' . '0123456789+/';

function encodeBase64(string $data): string
{
    $text = '';
    for ($i = 0; $i < strlen($data); $i += 3) {
        $k = min(3, strlen($data) - $i);
        $x = 0;
        for ($j = 0; $j < 3; $j++) {
            $x = ($x << 8) | ($j < $k ? ord($data[$i + $j]) : 0);
        }
        // Grupa $k bajtów daje $k + 1 znaków alfabetu; reszta to dopełnienie.
        foreach ([18, 12, 6, 0] as $j => $shift) {
            $text .= $j <= $k ? ALPHABET[($x >> $shift) & 63] : '=';
        }
    }
    return $text;
}

// Dla niepoprawnego napisu zwraca null.
function decodeBase64(string $text): ?string
{
    $digits = rtrim($text, '=');
    if (strlen($text) % 4 !== 0 || strlen($text) - strlen($digits) > 2) {
        return null;
    }
    $data = '';
    $buffer = 0;
    $bitCount = 0;
    for ($i = 0; $i < strlen($digits); $i++) {
        $value = strpos(ALPHABET, $digits[$i]);
        if ($value === false) {
            return null;
        }
        // Na odczyt czeka najwyżej 12 bitów, więc starsze odrzucamy.
        $buffer = (($buffer << 6) | $value) & 0xfff;
        $bitCount += 6;
        if ($bitCount >= 8) {
            $bitCount -= 8;
            $data .= chr(($buffer >> $bitCount) & 0xff);
        }
    }
    return $data;
}

function main(): void
{
    echo encodeBase64(rtrim((string) fgets(STDIN), "\r\n")), PHP_EOL;

    $rest = stream_get_contents(STDIN);
    $encodedLines = preg_split('/\r?\n/', $rest, flags: PREG_SPLIT_NO_EMPTY);
    foreach ($encodedLines as $text) {
        $data = decodeBase64($text);
        echo $data === null ? 'BRAK' : bin2hex($data), PHP_EOL;
    }
}

main();
