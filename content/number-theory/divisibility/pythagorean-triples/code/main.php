<?php
// Trójki pitagorejskie: generuje je ze wzorów Euklidesa.
// Wejście: n, największa dozwolona przeciwprostokątna.
// Wyjście: liczba trójek, a pod nią trójki a < b < c, po jednej w wierszu.
declare(strict_types=1);

/** @return list<array{int, int, int}> */
function pythagoreanTriples(int $n): array
{
    $triples = [];
    for ($u = 2; $u * $u < $n; $u++) {
        for ($v = 1; $v < $u; $v++) {
            // Taka para dałaby wielokrotność innej trójki.
            if (($u + $v) % 2 === 0 || computeGcd($u, $v) !== 1) {
                continue;
            }
            $oddLeg = $u * $u - $v * $v;
            $evenLeg = 2 * $u * $v;
            $a = min($oddLeg, $evenLeg);
            $b = max($oddLeg, $evenLeg);
            $c = $u * $u + $v * $v;
            // Dla c > n ta pętla nie wykona się ani razu.
            for ($k = 1; $k * $c <= $n; $k++) {
                $triples[] = [$k * $a, $k * $b, $k * $c];
            }
        }
    }
    return $triples;
}

function computeGcd(int $a, int $b): int
{
    return $b === 0 ? $a : computeGcd($b, $a % $b);
}

function main(): void
{
    $triples = pythagoreanTriples((int) stream_get_contents(STDIN));
    echo count($triples), PHP_EOL;
    foreach ($triples as $triple) {
        echo implode(' ', $triple), PHP_EOL;
    }
}

main();
