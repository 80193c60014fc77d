<?php
// Nieograniczony problem plecakowy: przedmioty mogą się powtarzać.
// Wejście: n i pojemność W, a potem n par: dodatnia waga i wartość.
// Wyjście: największa wartość, a pod nią liczby sztuk kolejnych rodzajów.
declare(strict_types=1);

/**
 * @param list<array{int, int}> $items pary: waga i wartość
 * @return array{int, list<int>} wartość i liczba sztuk każdego rodzaju
 */
function solveUnboundedKnapsack(array $items, int $capacity): array
{
    $best = array_fill(0, $capacity + 1, 0);
    // Rodzaj ostatniej sztuki w najlepszym zestawie dla każdej pojemności.
    $lastItem = array_fill(0, $capacity + 1, null);
    for ($c = 1; $c <= $capacity; $c++) {
        foreach ($items as $i => [$weight, $value]) {
            // Mniejszy zestaw może już zawierać ten sam rodzaj.
            if ($weight <= $c && $best[$c - $weight] + $value > $best[$c]) {
                $best[$c] = $best[$c - $weight] + $value;
                $lastItem[$c] = $i;
            }
        }
    }

    $quantities = array_fill(0, count($items), 0);
    $remaining = $capacity;
    while ($lastItem[$remaining] !== null) {
        $index = $lastItem[$remaining];
        [$weight] = $items[$index];
        $quantities[$index]++;
        $remaining -= $weight;
    }
    return [$best[$capacity], $quantities];
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$count, $capacity] = $numbers;
    $items = array_chunk(array_slice($numbers, 2, 2 * $count), 2);
    [$value, $quantities] = solveUnboundedKnapsack($items, $capacity);
    echo $value, PHP_EOL;
    echo implode(' ', $quantities), PHP_EOL;
}

main();
