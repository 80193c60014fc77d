<?php
// Chińskie twierdzenie o resztach: rozwiązuje układ kongruencji.
// Wejście: n, a potem n par: reszta i moduł.
// Wyjście: najmniejsze nieujemne rozwiązanie i okres albo BRAK.
declare(strict_types=1);

/**
 * @param list<array{int, int}> $congruences
 * @return array{int, int}|null
 */
function chineseRemainder(array $congruences): ?array
{
    $x = 0;
    $period = 1;
    // Rozwiązania dotychczasowych kongruencji to liczby $x + $k * $period.
    foreach ($congruences as [$remainder, $modulus]) {
        [$gcd, $u] = computeExtendedGcd($period, $modulus);
        $difference = reduceModulo($remainder - $x, $modulus);
        if ($difference % $gcd !== 0) {
            return null;
        }
        $factor = intdiv($modulus, $gcd);
        // Reszta wzięta przed mnożeniem przez okres zapobiega przepełnieniu.
        $k = reduceModulo(intdiv($difference, $gcd) * $u, $factor);
        $x += $k * $period;
        $period *= $factor;
    }
    return [$x, $period];
}

/**
 * Zwraca NWD($a, $b) i takie $u, że $u * $a przystaje do NWD modulo $b.
 *
 * @return array{int, int}
 */
function computeExtendedGcd(int $a, int $b): array
{
    [$u, $nextU] = [1, 0];
    while ($b !== 0) {
        [$u, $nextU] = [$nextU, $u - intdiv($a, $b) * $nextU];
        [$a, $b] = [$b, $a % $b];
    }
    return [$a, $u];
}

function reduceModulo(int $value, int $modulus): int
{
    return (($value % $modulus) + $modulus) % $modulus;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    $congruences = array_chunk(array_slice($numbers, 1, 2 * $numbers[0]), 2);
    $solution = chineseRemainder($congruences);
    echo $solution === null ? 'BRAK' : implode(' ', $solution), PHP_EOL;
}

main();
