<?php
// Tablica dynamiczna: podwaja pełny blok, a zajęty w ćwierci zmniejsza.
// Wejście: q, a potem q poleceń wstawienia, usunięcia, odczytu lub zmiany.
// Wyjście: wyniki poleceń (lub BRAK), rozmiar i pojemność, elementy.
declare(strict_types=1);

final class DynamicArray
{
    private SplFixedArray $items;
    private int $size = 0;

    public function __construct()
    {
        $this->items = new SplFixedArray(1);
    }

    public function getSize(): int
    {
        return $this->size;
    }

    public function getCapacity(): int
    {
        return count($this->items);
    }

    public function get(int $index): mixed
    {
        self::checkIndex($index, $this->size - 1);
        return $this->items[$index];
    }

    public function set(int $index, mixed $value): void
    {
        self::checkIndex($index, $this->size - 1);
        $this->items[$index] = $value;
    }

    public function append(mixed $value): void
    {
        $this->insert($this->size, $value);
    }

    public function insert(int $index, mixed $value): void
    {
        self::checkIndex($index, $this->size);
        if ($this->size === $this->getCapacity()) {
            $this->resizeBlock(2 * $this->size);
        }
        // Idziemy od końca, żeby nie nadpisać elementu przed przesunięciem.
        for ($j = $this->size; $j > $index; $j--) {
            $this->items[$j] = $this->items[$j - 1];
        }
        $this->items[$index] = $value;
        $this->size++;
    }

    public function remove(int $index): mixed
    {
        $value = $this->get($index);
        for ($j = $index; $j < $this->size - 1; $j++) {
            $this->items[$j] = $this->items[$j + 1];
        }
        $this->size--;
        // Referencja w wolnej komórce blokowałaby odśmiecanie.
        $this->items[$this->size] = null;
        $capacity = $this->getCapacity();
        if ($capacity > 1 && 4 * $this->size <= $capacity) {
            $this->resizeBlock(intdiv($capacity, 2));
        }
        return $value;
    }

    /** @return list<mixed> */
    public function toArray(): array
    {
        return array_slice($this->items->toArray(), 0, $this->size);
    }

    private static function checkIndex(int $index, int $maxIndex): void
    {
        if ($index < 0 || $index > $maxIndex) {
            throw new OutOfRangeException("invalid index $index");
        }
    }

    private function resizeBlock(int $capacity): void
    {
        $block = new SplFixedArray($capacity);
        for ($i = 0; $i < $this->size; $i++) {
            $block[$i] = $this->items[$i];
        }
        $this->items = $block;
    }
}

function runCommand(DynamicArray $array, string $line): void
{
    $tokens = explode(' ', trim($line));
    switch ($tokens[0]) {
        case 'append':
            $array->append((int) $tokens[1]);
            break;
        case 'insert':
            $array->insert((int) $tokens[1], (int) $tokens[2]);
            break;
        case 'set':
            $array->set((int) $tokens[1], (int) $tokens[2]);
            break;
        case 'remove':
            echo $array->remove((int) $tokens[1]), PHP_EOL;
            break;
        case 'get':
            echo $array->get((int) $tokens[1]), PHP_EOL;
            break;
    }
}

function main(): void
{
    $array = new DynamicArray();
    $commandCount = (int) fgets(STDIN);
    for ($i = 0; $i < $commandCount; $i++) {
        try {
            runCommand($array, fgets(STDIN));
        } catch (OutOfRangeException) {
            echo 'BRAK', PHP_EOL;
        }
    }
    echo $array->getSize(), ' ', $array->getCapacity(), PHP_EOL;
    echo implode(' ', $array->toArray()), PHP_EOL;
}

main();
