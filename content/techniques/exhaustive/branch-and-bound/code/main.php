<?php
// Metoda podziału i ograniczeń: dyskretny problem plecakowy.
// Wejście: n i udźwig, a potem n par: waga i wartość.
// Wyjście: największa wartość, a pod nią numery wziętych przedmiotów.
declare(strict_types=1);

final class Item
{
    public function __construct(
        public readonly int $id,
        public readonly int $weight,
        public readonly int $value,
    ) {}
}

function compareByDensity(Item $a, Item $b): int
{
    return $b->value * $a->weight <=> $a->value * $b->weight;
}

final class BranchAndBound
{
    /** @var list<Item> */
    private array $taken = [];
    /** @var list<Item> */
    private array $bestItems = [];
    private int $bestValue = 0;

    /** @param list<Item> $items */
    private function __construct(private readonly array $items) {}

    /**
     * @param list<Item> $items
     * @return list<Item>
     */
    public static function findBestItems(array $items, int $maxWeight): array
    {
        // Ograniczenie jest poprawne tylko dla tej kolejności.
        usort($items, compareByDensity(...));
        $search = new self($items);
        $search->visitNode(0, $maxWeight, 0);
        return $search->bestItems;
    }

    private function visitNode(int $i, int $capacity, int $value): void
    {
        if ($value > $this->bestValue) {
            $this->bestValue = $value;
            $this->bestItems = $this->taken;
        }
        // Ten warunek kończy też rekurencję po ostatnim przedmiocie.
        if ($this->computeBound($i, $capacity, $value) <= $this->bestValue) {
            return;
        }
        $item = $this->items[$i];
        if ($item->weight <= $capacity) {
            $this->taken[] = $item;
            $this->visitNode(
                $i + 1,
                $capacity - $item->weight,
                $value + $item->value,
            );
            array_pop($this->taken);
        }
        $this->visitNode($i + 1, $capacity, $value);
    }

    // Dopełnia plecak zachłannie, pozwalając przeciąć ostatni przedmiot.
    private function computeBound(int $start, int $capacity, int $value): int
    {
        foreach (array_slice($this->items, $start) as $item) {
            if ($item->weight > $capacity) {
                return $value + intdiv($capacity * $item->value, $item->weight);
            }
            $capacity -= $item->weight;
            $value += $item->value;
        }
        return $value;
    }
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $pairs = array_chunk(array_map('intval', $tokens), 2);
    [, $maxWeight] = array_shift($pairs);
    $items = [];
    foreach ($pairs as $id => [$weight, $value]) {
        $items[] = new Item($id, $weight, $value);
    }

    $bestItems = BranchAndBound::findBestItems($items, $maxWeight);

    $ids = array_column($bestItems, 'id');
    sort($ids);
    echo array_sum(array_column($bestItems, 'value')), PHP_EOL;
    echo implode(' ', $ids), PHP_EOL;
}

main();
