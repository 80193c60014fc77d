<?php
// Dyskretny problem plecakowy: każdy przedmiot wolno wziąć najwyżej raz.
// Wejście: n i pojemność W, a potem n par: waga i wartość.
// Wyjście: największa wartość, a pod nią indeksy wybranych przedmiotów.
declare(strict_types=1);

/**
 * @param list<array{int, int}> $items pary: waga i wartość
 * @return array{int, list<int>} wartość zestawu i indeksy jego przedmiotów
 */
function solveKnapsack(array $items, int $capacity): array
{
    $best = array_fill(0, $capacity + 1, 0);
    // $taken[$i][$c] mówi, czy przedmiot $i poprawił wynik dla pojemności $c.
    // Wiersze są napisami, bo znak zajmuje tylko jeden bajt.
    $taken = array_fill(0, count($items), str_repeat('0', $capacity + 1));
    foreach ($items as $i => [$weight, $value]) {
        // Malejąco: pola po lewej nie uwzględniają jeszcze tego przedmiotu.
        for ($c = $capacity; $c >= $weight; $c--) {
            $candidate = $best[$c - $weight] + $value;
            if ($candidate > $best[$c]) {
                $best[$c] = $candidate;
                $taken[$i][$c] = '1';
            }
        }
    }

    $indexes = [];
    $remaining = $capacity;
    foreach (array_reverse($items, preserve_keys: true) as $i => [$weight]) {
        if ($taken[$i][$remaining] === '1') {
            $indexes[] = $i;
            $remaining -= $weight;
        }
    }
    return [$best[$capacity], array_reverse($indexes)];
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$count, $capacity] = $numbers;
    $items = array_chunk(array_slice($numbers, 2, 2 * $count), 2);
    [$value, $indexes] = solveKnapsack($items, $capacity);
    echo $value, PHP_EOL;
    echo implode(' ', $indexes), PHP_EOL;
}

main();
