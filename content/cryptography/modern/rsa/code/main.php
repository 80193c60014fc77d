<?php
// Algorytm RSA bez dopełnienia, tylko do nauki.
// Wejście: p, q, e, liczba wiadomości, a potem wiadomości.
// Wyjście: n i d, potem szyfrogramy z odczytanymi wiadomościami, albo BRAK.
declare(strict_types=1);

final readonly class RsaKey
{
    public function __construct(public int $modulus, public int $exponent) {}
}

/**
 * Zwraca klucz publiczny i prywatny, o ile $e ma odwrotność.
 *
 * @return array{RsaKey, RsaKey}|null
 */
function generateRsaKeys(int $p, int $q, int $e): ?array
{
    $d = computeInverse($e, ($p - 1) * ($q - 1));
    if ($d === null) {
        return null;
    }
    return [new RsaKey($p * $q, $e), new RsaKey($p * $q, $d)];
}

// Wiadomość musi być nieujemna i mniejsza od modułu.
function encryptMessage(int $message, RsaKey $publicKey): int
{
    return computePower($message, $publicKey->exponent, $publicKey->modulus);
}

function decryptMessage(int $ciphertext, RsaKey $privateKey): int
{
    return computePower(
        $ciphertext,
        $privateKey->exponent,
        $privateKey->modulus,
    );
}

// Rozszerzony algorytm Euklidesa: po pętli $a jest równe NWD argumentów.
function computeInverse(int $value, int $modulus): ?int
{
    [$a, $b] = [$value, $modulus];
    [$u, $nextU] = [1, 0];
    while ($b !== 0) {
        [$u, $nextU] = [$nextU, $u - intdiv($a, $b) * $nextU];
        [$a, $b] = [$b, $a % $b];
    }
    return $a === 1 ? ($u + $modulus) % $modulus : null;
}

// Kwadrat modułu musi mieścić się w typie int.
function computePower(int $base, int $exponent, int $modulus): int
{
    $result = 1;
    while ($exponent > 0) {
        if ($exponent % 2 === 1) {
            $result = ($result * $base) % $modulus;
        }
        $base = ($base * $base) % $modulus;
        $exponent = intdiv($exponent, 2);
    }
    return $result;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$p, $q, $e, $count] = $numbers;
    $keys = generateRsaKeys($p, $q, $e);
    if ($keys === null) {
        echo 'BRAK', PHP_EOL;
        return;
    }
    [$publicKey, $privateKey] = $keys;
    echo $privateKey->modulus, ' ', $privateKey->exponent, PHP_EOL;
    foreach (array_slice($numbers, 4, $count) as $message) {
        $ciphertext = encryptMessage($message, $publicKey);
        $decrypted = decryptMessage($ciphertext, $privateKey);
        echo "$ciphertext $decrypted", PHP_EOL;
    }
}

main();
