<?php
// ISBN i EAN-13: sprawdza numery i zamienia ISBN-10 na ISBN-13.
// Wejście: q, a potem q wierszy z numerami (spacje i kreski są pomijane).
// Wyjście: dla każdego numeru jego 13 cyfr albo NIE, gdy jest błędny.
declare(strict_types=1);

// Korzysta tylko z dwunastu pierwszych cyfr.
function computeEanCheckDigit(string $digits): int
{
    $sum = 0;
    for ($i = 0; $i < 12; $i += 2) {
        $sum += (int) $digits[$i] + 3 * (int) $digits[$i + 1];
    }
    return (10 - ($sum % 10)) % 10;
}

function isValidEan13(string $ean): bool
{
    return preg_match('/\A\d{13}\z/', $ean) &&
        computeEanCheckDigit($ean) === (int) $ean[12];
}

function isValidIsbn10(string $isbn): bool
{
    if (!preg_match('/\A\d{9}[\dX]\z/i', $isbn)) {
        return false;
    }
    $sum = 0;
    foreach (str_split($isbn) as $i => $symbol) {
        // Jedyną dozwoloną literą jest końcowe X, które oznacza 10.
        $value = is_numeric($symbol) ? (int) $symbol : 10;
        $sum += (10 - $i) * $value;
    }
    return $sum % 11 === 0;
}

function convertToIsbn13(string $isbn): string
{
    // Stary znak kontrolny pochodzi z innego wzoru, więc go odrzucamy.
    $digits = '978' . substr($isbn, 0, 9);
    return $digits . computeEanCheckDigit($digits);
}

function main(): void
{
    $queryCount = (int) fgets(STDIN);
    for ($i = 0; $i < $queryCount; $i++) {
        $number = preg_replace('/[ \r\n-]/', '', (string) fgets(STDIN));
        $result = match (true) {
            isValidIsbn10($number) => convertToIsbn13($number),
            isValidEan13($number) => $number,
            default => 'NIE',
        };
        echo $result, PHP_EOL;
    }
}

main();
