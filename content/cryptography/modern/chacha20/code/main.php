<?php
// ChaCha20: szyfruje albo odszyfrowuje wiadomość. Kod służy do nauki.
// Wejście: wiersze z kluczem, liczbą jednorazową, licznikiem i wiadomością.
// Wyjście: szyfrogram. Wszystko poza licznikiem jest szesnastkowe.
declare(strict_types=1);

const BLOCK_SIZE = 64;
const DOUBLE_ROUND_COUNT = 10;
const WORD_MASK = 0xffffffff;

function rotateLeft(int $word, int $shift): int
{
    return (($word << $shift) | ($word >> (32 - $shift))) & WORD_MASK;
}

function applyQuarterRound(int &$a, int &$b, int &$c, int &$d): void
{
    $a = ($a + $b) & WORD_MASK;
    $d = rotateLeft($d ^ $a, 16);
    $c = ($c + $d) & WORD_MASK;
    $b = rotateLeft($b ^ $c, 12);
    $a = ($a + $b) & WORD_MASK;
    $d = rotateLeft($d ^ $a, 8);
    $c = ($c + $d) & WORD_MASK;
    $b = rotateLeft($b ^ $c, 7);
}

function generateBlock(string $key, string $nonce, int $counter): string
{
    // Format V to słowo 32-bitowe zapisane od najmłodszego bajtu.
    $packed = 'expand 32-byte k' . $key . pack('V', $counter) . $nonce;
    $state = array_values(unpack('V16', $packed));
    $x = $state;
    for ($i = 0; $i < DOUBLE_ROUND_COUNT; $i++) {
        // Najpierw cztery kolumny, potem cztery przekątne.
        applyQuarterRound($x[0], $x[4], $x[8], $x[12]);
        applyQuarterRound($x[1], $x[5], $x[9], $x[13]);
        applyQuarterRound($x[2], $x[6], $x[10], $x[14]);
        applyQuarterRound($x[3], $x[7], $x[11], $x[15]);
        applyQuarterRound($x[0], $x[5], $x[10], $x[15]);
        applyQuarterRound($x[1], $x[6], $x[11], $x[12]);
        applyQuarterRound($x[2], $x[7], $x[8], $x[13]);
        applyQuarterRound($x[3], $x[4], $x[9], $x[14]);
    }
    // Bez dodania stanu dałoby się cofnąć rundy i odczytać klucz.
    foreach ($state as $i => $word) {
        $x[$i] = ($x[$i] + $word) & WORD_MASK;
    }
    return pack('V16', ...$x);
}

// Para (key, nonce) może posłużyć tylko do jednej wiadomości.
function applyChaCha20(
    string $key,
    string $nonce,
    int $counter,
    string $message,
): string {
    $result = '';
    foreach (str_split($message, BLOCK_SIZE) as $blockIndex => $chunk) {
        // Xor napisów działa bajt po bajcie, do końca krótszego z nich.
        $result .= $chunk ^ generateBlock($key, $nonce, $counter + $blockIndex);
    }
    return $result;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $key = hex2bin($tokens[0]);
    $nonce = hex2bin($tokens[1]);
    $counter = (int) $tokens[2];
    $message = hex2bin($tokens[3] ?? '');
    echo bin2hex(applyChaCha20($key, $nonce, $counter, $message)), PHP_EOL;
}

main();
