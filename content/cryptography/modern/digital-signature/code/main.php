<?php
// Podpis cyfrowy RSA z ćwiczebną funkcją skrótu, tylko do nauki.
// Wejście: n e d, dokument, liczba weryfikacji i pary: dokument, podpis.
// Wyjście: skrót i podpis, a potem TAK albo NIE dla każdej weryfikacji.
declare(strict_types=1);

function signDocument(string $document, int $n, int $d): int
{
    return computePower(computeDigest($document, $n), $d, $n);
}

function verifySignature(string $document, int $signature, int $n, int $e): bool
{
    // Bez tego warunku pasowałby także podpis powiększony o $n.
    if ($signature < 0 || $signature >= $n) {
        return false;
    }
    return computePower($signature, $e, $n) === computeDigest($document, $n);
}

// Skrót ćwiczebny: łatwo znaleźć dla niego kolizję.
function computeDigest(string $document, int $n): int
{
    $digest = 1;
    foreach (unpack('C*', $document) as $byte) {
        $digest = (256 * $digest + $byte) % $n;
    }
    return $digest;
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

function readInputLine(): string
{
    return rtrim((string) fgets(STDIN), "\r\n");
}

function main(): void
{
    [$n, $e, $d] = sscanf(readInputLine(), '%d %d %d');
    $document = readInputLine();
    $digest = computeDigest($document, $n);
    echo $digest, ' ', signDocument($document, $n, $d), PHP_EOL;
    $count = (int) readInputLine();
    for ($i = 0; $i < $count; $i++) {
        $received = readInputLine();
        $signature = (int) readInputLine();
        $isValid = verifySignature($received, $signature, $n, $e);
        echo $isValid ? 'TAK' : 'NIE', PHP_EOL;
    }
}

main();
