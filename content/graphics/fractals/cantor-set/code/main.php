<?php
// Zbiór Cantora: wyznacza odcinki stopnia n i bada przynależność ułamków.
// Wejście: stopień n i liczba k, a potem k ułamków p q z przedziału [0, 1].
// Wyjście: końce kawałków odcinka [0, 3^n], a potem k słów TAK lub NIE.
declare(strict_types=1);

// Długość musi być podzielna przez 3^n.
function generateCantor(int $start, int $length, int $n): Generator
{
    if ($n === 0) {
        yield [$start, $start + $length];
        return;
    }
    $third = intdiv($length, 3);
    yield from generateCantor($start, $third, $n - 1);
    yield from generateCantor($start + 2 * $third, $third, $n - 1);
}

function isInCantorSet(int $p, int $q): bool
{
    // Licznik ma q + 1 możliwych wartości, więc później tylko się powtarza.
    for ($i = 0; $i <= $q; $i++) {
        $p *= 3;
        if ($q < $p && $p < 2 * $q) {
            return false;
        }
        if ($p >= 2 * $q) {
            $p -= 2 * $q;
        }
    }
    return true;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $pairs = array_chunk(array_map(intval(...), $tokens), 2);
    [$n, $fractionCount] = $pairs[0];
    foreach (generateCantor(0, 3 ** $n, $n) as [$start, $end]) {
        echo "$start $end\n";
    }
    foreach (array_slice($pairs, 1, $fractionCount) as [$p, $q]) {
        echo isInCantorSet($p, $q) ? "TAK\n" : "NIE\n";
    }
}

main();
