<?php
// Szyfr afiniczny: zamienia literę x na (ax + b) mod 26. Kod służy do nauki.
// Wejście: a i b, potem q oraz q poleceń `E tekst` lub `D tekst`.
// Wyjście: wynik każdego polecenia albo BRAK, gdy klucza nie da się odwrócić.
declare(strict_types=1);

const ALPHABET_SIZE = 26;

final readonly class Key
{
    public function __construct(public int $a, public int $b) {}
}

function mapLetter(string $letter, Key $key): string
{
    $first = ord($letter <= 'Z' ? 'A' : 'a');
    $x = ord($letter) - $first;
    return chr($first + (($key->a * $x + $key->b) % ALPHABET_SIZE));
}

function applyAffine(string $text, Key $key): string
{
    return preg_replace_callback(
        '/[A-Za-z]/',
        fn(array $match): string => mapLetter($match[0], $key),
        $text,
    );
}

// Zwraca klucz odszyfrowujący albo null, gdy a nie ma odwrotności.
function invertKey(Key $key): ?Key
{
    for ($c = 1; $c < ALPHABET_SIZE; $c++) {
        if (($key->a * $c) % ALPHABET_SIZE === 1) {
            // 26 - b zastępuje -b, żeby reszta nie wyszła ujemna.
            $shift = ($c * (ALPHABET_SIZE - $key->b)) % ALPHABET_SIZE;
            return new Key($c, $shift);
        }
    }
    return null;
}

function main(): void
{
    [$a, $b] = fscanf(STDIN, '%d %d');
    $key = new Key($a, $b);
    $inverse = invertKey($key);
    if ($inverse === null) {
        echo 'BRAK', PHP_EOL;
        return;
    }
    $queryCount = (int) fgets(STDIN);
    for ($i = 0; $i < $queryCount; $i++) {
        $line = rtrim((string) fgets(STDIN), "\r\n");
        $queryKey = $line[0] === 'E' ? $key : $inverse;
        echo applyAffine(substr($line, 2), $queryKey), PHP_EOL;
    }
}

main();
