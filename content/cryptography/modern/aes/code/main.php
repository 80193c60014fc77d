<?php
// AES: szyfruje i odszyfrowuje pojedyncze bloki. Kod służy do nauki.
// Wejście: klucz, q, a potem q poleceń `E blok` lub `D blok`.
// Wyjście: wynik każdego polecenia. Klucz i bloki są szesnastkowe.
declare(strict_types=1);

const BLOCK_SIZE = 16;
const MIX = [2, 3, 1, 1];
const INVERSE_MIX = [14, 11, 13, 9];

// Mnoży w ciele GF(2^8): sumuje podwojenia a wskazane bitami b.
function multiplyBytes(int $a, int $b): int
{
    $product = 0;
    for (; $b > 0; $b >>= 1) {
        if (($b & 1) !== 0) {
            $product ^= $a;
        }
        $a <<= 1;
        if ($a > 0xff) {
            $a ^= 0x11b;
        }
    }
    return $product;
}

function computeSubstitute(int $value): int
{
    // Zero nie ma odwrotności, więc w jej miejsce bierzemy zero.
    $inverse = 0;
    while ($value !== 0 && multiplyBytes($value, $inverse) !== 1) {
        $inverse++;
    }
    $result = 0x63;
    for ($shift = 0; $shift <= 4; $shift++) {
        $result ^= ($inverse << $shift) | ($inverse >> (8 - $shift));
    }
    return $result & 0xff;
}

function substituteBytes(array $bytes, array $table): array
{
    return array_map(fn(int $value): int => $table[$value], $bytes);
}

// Stan leży kolumnami, więc bajt i należy do wiersza i % 4.
function shiftRows(array $state, int $shift): array
{
    $shifted = [];
    for ($i = 0; $i < BLOCK_SIZE; $i++) {
        $shifted[] = $state[($i + 4 * $shift * ($i % 4)) % BLOCK_SIZE];
    }
    return $shifted;
}

function mixColumns(array $state, array $coefficients): array
{
    $mixed = [];
    foreach (array_chunk($state, 4) as $column) {
        for ($row = 0; $row < 4; $row++) {
            $sum = 0;
            foreach ($coefficients as $k => $coefficient) {
                $sum ^= multiplyBytes($column[($row + $k) % 4], $coefficient);
            }
            $mixed[] = $sum;
        }
    }
    return $mixed;
}

// Klucz i bloki są listami liczb od 0 do 255.
final class Aes
{
    private array $sbox;
    private array $inverseSbox;
    private array $schedule;
    private int $roundCount;

    public function __construct(array $key)
    {
        $this->sbox = array_map('computeSubstitute', range(0, 255));
        $this->inverseSbox = array_flip($this->sbox);
        $this->roundCount = intdiv(count($key), 4) + 6;
        $this->schedule = $this->expandKey($key);
    }

    public function encryptBlock(array $block): array
    {
        $state = $this->addRoundKey($block, 0);
        for ($round = 1; $round <= $this->roundCount; $round++) {
            $state = shiftRows(substituteBytes($state, $this->sbox), 1);
            if ($round < $this->roundCount) {
                $state = mixColumns($state, MIX);
            }
            $state = $this->addRoundKey($state, $round);
        }
        return $state;
    }

    public function decryptBlock(array $block): array
    {
        $state = $block;
        for ($round = $this->roundCount; $round >= 1; $round--) {
            $state = $this->addRoundKey($state, $round);
            if ($round < $this->roundCount) {
                $state = mixColumns($state, INVERSE_MIX);
            }
            // Trzy przesunięcia w lewo to jedno w prawo.
            $state = substituteBytes(shiftRows($state, 3), $this->inverseSbox);
        }
        return $this->addRoundKey($state, 0);
    }

    private function expandKey(array $key): array
    {
        $keySize = count($key);
        $scheduleSize = BLOCK_SIZE * ($this->roundCount + 1);
        $schedule = $key;
        $roundConstant = 1;
        for ($i = $keySize; $i < $scheduleSize; $i += 4) {
            $word = array_slice($schedule, -4);
            if ($i % $keySize === 0) {
                $rotated = [$word[1], $word[2], $word[3], $word[0]];
                $word = substituteBytes($rotated, $this->sbox);
                $word[0] ^= $roundConstant;
                $roundConstant = multiplyBytes($roundConstant, 2);
            } elseif ($keySize === 32 && $i % 32 === 16) {
                // Tylko AES-256 podstawia także w połowie długości klucza.
                $word = substituteBytes($word, $this->sbox);
            }
            foreach ($word as $k => $value) {
                $schedule[] = $schedule[$i + $k - $keySize] ^ $value;
            }
        }
        return $schedule;
    }

    private function addRoundKey(array $state, int $round): array
    {
        for ($i = 0; $i < BLOCK_SIZE; $i++) {
            $state[$i] ^= $this->schedule[BLOCK_SIZE * $round + $i];
        }
        return $state;
    }
}

function parseHex(string $digits): array
{
    return array_map('hexdec', str_split($digits, 2));
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $aes = new Aes(parseHex($tokens[0]));
    $commands = array_chunk(array_slice($tokens, 2), 2);
    foreach ($commands as [$command, $digits]) {
        $result = match ($command) {
            'E' => $aes->encryptBlock(parseHex($digits)),
            'D' => $aes->decryptBlock(parseHex($digits)),
        };
        echo bin2hex(pack('C*', ...$result)), PHP_EOL;
    }
}

main();
