<?php
// Soundex: zamienia nazwisko na kod fonetyczny z litery i trzech cyfr.
// Wejście: q, a potem q wierszy z nazwiskami; liczą się tylko A–Z i a–z.
// Wyjście: kod każdego nazwiska w osobnym wierszu.
declare(strict_types=1);

const CODE_LENGTH = 4;
// Cyfry liter od A do Z. Zero oznacza literę spoza sześciu grup.
const DIGITS = '01230120022455012623010202';

function getDigit(string $letter): string
{
    return DIGITS[ord($letter) - ord('A')];
}

// Nazwę `soundex` nosi już funkcja wbudowana w PHP.
function encodeSoundex(string $name): string
{
    $code = '';
    $previous = '0';
    for ($i = 0; $i < strlen($name) && strlen($code) < CODE_LENGTH; $i++) {
        $letter = strtoupper($name[$i]);
        if (!preg_match('/[A-Z]/', $letter)) {
            continue;
        }
        $digit = getDigit($letter);
        if ($code === '') {
            $code .= $letter;
        } elseif ($digit !== '0' && $digit !== $previous) {
            $code .= $digit;
        }
        // H i W, inaczej niż samogłoski, nie przerywają serii.
        if ($letter !== 'H' && $letter !== 'W') {
            $previous = $digit;
        }
    }
    return str_pad($code, CODE_LENGTH, '0');
}

function main(): void
{
    [$q] = fscanf(STDIN, '%d');
    for ($i = 0; $i < $q; $i++) {
        echo encodeSoundex(trim(fgets(STDIN))), PHP_EOL;
    }
}

main();
