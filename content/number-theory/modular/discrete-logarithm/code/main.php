<?php
// Logarytm dyskretny: szuka najmniejszego x, dla którego a^x mod m = b.
// Wejście: liczba zapytań, a potem trójki a, b, m, gdzie 0 <= a, b < m.
// Wyjście: dla każdej trójki wykładnik x albo BRAK.
declare(strict_types=1);

// Rozwiązuje $start * $a^x = $b (mod $m) dla względnie pierwszych $a i $m.
function babyStepGiantStep(int $start, int $a, int $b, int $m): ?int
{
    if ($start % $m === $b % $m) {
        return 0;
    }
    $n = (int) sqrt($m) + 1;
    $babySteps = [];
    $multiplier = 1;
    for ($j = 0; $j < $n; $j++) {
        // Większe $j nadpisuje mniejsze, bo daje mniejszy wykładnik.
        $babySteps[($b * $multiplier) % $m] = $j;
        $multiplier = ($multiplier * $a) % $m;
    }
    $value = $start;
    for ($i = 1; $i <= $n; $i++) {
        $value = ($value * $multiplier) % $m;
        if (isset($babySteps[$value])) {
            return $i * $n - $babySteps[$value];
        }
    }
    return null;
}

function discreteLogarithm(int $a, int $b, int $m): ?int
{
    $power = 1 % $m;
    $offset = 0;
    $coprimePart = $m;
    // Usuwamy z modułu czynniki wspólne z $a i sprawdzamy początkowe potęgi.
    while (($gcd = computeGcd($a, $coprimePart)) > 1) {
        if ($power === $b) {
            return $offset;
        }
        $coprimePart = intdiv($coprimePart, $gcd);
        $power = ($power * $a) % $m;
        $offset++;
    }
    // Usunięta część modułu dzieli każdą dalszą potęgę, więc musi dzielić $b.
    if ($b % intdiv($m, $coprimePart) !== 0) {
        return null;
    }
    $exponent = babyStepGiantStep($power, $a, $b, $coprimePart);
    return $exponent === null ? null : $offset + $exponent;
}

function computeGcd(int $a, int $b): int
{
    return $b === 0 ? $a : computeGcd($b, $a % $b);
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    $queries = array_chunk(array_slice($numbers, 1, 3 * $numbers[0]), 3);
    foreach ($queries as [$a, $b, $m]) {
        echo discreteLogarithm($a, $b, $m) ?? 'BRAK', PHP_EOL;
    }
}

main();
