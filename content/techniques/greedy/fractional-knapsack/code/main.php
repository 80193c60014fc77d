<?php
// Ciągły problem plecakowy: najcenniejszy ładunek z podzielnych towarów.
// Wejście: n i udźwig, a potem n par „waga wartość” (wagi dodatnie).
// Wyjście: wartość ładunku, a pod nią zabrane ilości kolejnych towarów.
declare(strict_types=1);

final readonly class Item
{
    public function __construct(public int $weight, public int $value) {}
}

// Wyższa cena jednostkowa idzie pierwsza. Mnożenie na krzyż jest dokładne.
function compareUnitPrices(Item $a, Item $b): int
{
    return $b->value * $a->weight <=> $a->value * $b->weight;
}

/**
 * @param list<Item> $items
 * @return array{float, list<int>} wartość ładunku i ilości towarów
 */
function fillFractionalKnapsack(array $items, int $capacity): array
{
    // Funkcja uasort zachowuje klucze, czyli pierwotne indeksy towarów.
    uasort($items, compareUnitPrices(...));
    $amounts = array_fill(0, count($items), 0);
    $totalValue = 0.0;
    $remaining = $capacity;
    foreach ($items as $i => $item) {
        // Pierwszy za ciężki towar dopełnia plecak, a dalsze dostają zero.
        $amounts[$i] = min($item->weight, $remaining);
        $totalValue += ($item->value * $amounts[$i]) / $item->weight;
        $remaining -= $amounts[$i];
    }
    return [$totalValue, $amounts];
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$count, $capacity] = $numbers;
    $items = [];
    for ($i = 0; $i < $count; $i++) {
        $items[] = new Item($numbers[2 * $i + 2], $numbers[2 * $i + 3]);
    }

    [$totalValue, $amounts] = fillFractionalKnapsack($items, $capacity);

    printf("%.4F\n", $totalValue);
    echo implode(' ', $amounts), PHP_EOL;
}

main();
