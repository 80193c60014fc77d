<?php
// Numer PESEL: sprawdza poprawność, odczytuje datę urodzenia i płeć.
// Wejście: q, a potem q numerów w osobnych wierszach.
// Wyjście: dla każdego numeru data RRRR-MM-DD i płeć (K, M) albo NIE.
declare(strict_types=1);

const WEIGHTS = [1, 3, 7, 9, 1, 3, 7, 9, 1, 3, 1];
const CENTURIES = [1900, 2000, 2100, 2200, 1800];

final class Person
{
    public function __construct(
        public readonly string $birthDate,
        public readonly string $sex,
    ) {}
}

function hasValidChecksum(string $pesel): bool
{
    $sum = 0;
    foreach (WEIGHTS as $i => $weight) {
        $sum += $weight * (int) $pesel[$i];
    }
    return $sum % 10 === 0;
}

function parsePesel(string $pesel): ?Person
{
    if (!preg_match('/\A\d{11}\z/', $pesel) || !hasValidChecksum($pesel)) {
        return null;
    }
    [$shortYear, $monthCode, $day] = array_map('intval', str_split($pesel, 2));
    // Iloraz z dzielenia kodu przez 20 wskazuje stulecie, a reszta miesiąc.
    $year = CENTURIES[intdiv($monthCode, 20)] + $shortYear;
    $month = $monthCode % 20;
    if (!checkdate($month, $day, $year)) {
        return null;
    }
    $sex = (int) $pesel[9] % 2 === 0 ? 'K' : 'M';
    return new Person(sprintf('%d-%02d-%02d', $year, $month, $day), $sex);
}

function main(): void
{
    $queryCount = (int) fgets(STDIN);
    for ($i = 0; $i < $queryCount; $i++) {
        $person = parsePesel(trim((string) fgets(STDIN)));
        echo $person ? "$person->birthDate $person->sex" : 'NIE', PHP_EOL;
    }
}

main();
