<?php
// Kolejka dwustronna w buforze cyklicznym, który podwaja pojemność.
// Wejście: q, a potem q poleceń dodania, pobrania lub odczytu elementu.
// Wyjście: pobrane i odczytane wartości (lub BRAK), na końcu cała kolejka.
declare(strict_types=1);

final class Deque implements Countable, IteratorAggregate
{
    private const INITIAL_CAPACITY = 4;

    private SplFixedArray $items;
    private int $head = 0;
    private int $size = 0;

    public function __construct()
    {
        $this->items = new SplFixedArray(self::INITIAL_CAPACITY);
    }

    public function count(): int
    {
        return $this->size;
    }

    public function get(int $index): mixed
    {
        if ($index < 0 || $index >= $this->size) {
            throw new OutOfRangeException("invalid index $index");
        }
        return $this->items[$this->getCellIndex($index)];
    }

    public function getFront(): mixed
    {
        return $this->get(0);
    }

    public function getBack(): mixed
    {
        return $this->get($this->size - 1);
    }

    public function pushBack(mixed $value): void
    {
        $this->growIfFull();
        $this->items[$this->getCellIndex($this->size)] = $value;
        $this->size++;
    }

    public function pushFront(mixed $value): void
    {
        $this->growIfFull();
        // Krok w lewo zapisany tak, żeby reszta nie wyszła ujemna.
        $this->head = $this->getCellIndex(count($this->items) - 1);
        $this->items[$this->head] = $value;
        $this->size++;
    }

    public function popBack(): mixed
    {
        $value = $this->getBack();
        $this->size--;
        $this->items[$this->getCellIndex($this->size)] = null;
        return $value;
    }

    public function popFront(): mixed
    {
        $value = $this->getFront();
        $this->items[$this->head] = null;
        $this->head = $this->getCellIndex(1);
        $this->size--;
        return $value;
    }

    public function getIterator(): Generator
    {
        for ($i = 0; $i < $this->size; $i++) {
            yield $this->get($i);
        }
    }

    private function getCellIndex(int $index): int
    {
        return ($this->head + $index) % count($this->items);
    }

    private function growIfFull(): void
    {
        if ($this->size < count($this->items)) {
            return;
        }
        // Kopiujemy według numerów, bo kolejka może być zawinięta.
        $block = new SplFixedArray(2 * $this->size);
        foreach ($this as $i => $value) {
            $block[$i] = $value;
        }
        $this->items = $block;
        $this->head = 0;
    }
}

function runCommand(Deque $deque, string $line): void
{
    [$command, $parameter] = sscanf($line, '%s %d');
    switch ($command) {
        case 'push_front':
            $deque->pushFront($parameter);
            break;
        case 'push_back':
            $deque->pushBack($parameter);
            break;
        case 'pop_front':
            echo $deque->popFront(), PHP_EOL;
            break;
        case 'pop_back':
            echo $deque->popBack(), PHP_EOL;
            break;
        case 'front':
            echo $deque->getFront(), PHP_EOL;
            break;
        case 'back':
            echo $deque->getBack(), PHP_EOL;
            break;
        case 'get':
            echo $deque->get($parameter), PHP_EOL;
            break;
    }
}

function main(): void
{
    $deque = new Deque();
    $commandCount = (int) fgets(STDIN);
    for ($i = 0; $i < $commandCount; $i++) {
        try {
            runCommand($deque, fgets(STDIN));
        } catch (OutOfRangeException) {
            echo 'BRAK', PHP_EOL;
        }
    }
    echo implode(' ', [...$deque]), PHP_EOL;
}

main();
