<?php
// Stos w tablicy, która po zapełnieniu podwaja długość.
// Wejście: q, a potem q poleceń: push x, pop, top lub size.
// Wyjście: odpowiedzi na pop, top i size; BRAK, gdy nie ma szczytu.
declare(strict_types=1);

final class Stack implements Countable
{
    private const INITIAL_CAPACITY = 4;

    private SplFixedArray $items;
    private int $size = 0; // Zarazem indeks pierwszej wolnej komórki.

    public function __construct()
    {
        $this->items = new SplFixedArray(self::INITIAL_CAPACITY);
    }

    public function count(): int
    {
        return $this->size;
    }

    public function push(mixed $value): void
    {
        if ($this->size === count($this->items)) {
            $this->items->setSize(2 * $this->size);
        }
        $this->items[$this->size] = $value;
        $this->size++;
    }

    public function top(): mixed
    {
        if ($this->size === 0) {
            throw new UnderflowException('stack is empty');
        }
        return $this->items[$this->size - 1];
    }

    public function pop(): mixed
    {
        $value = $this->top();
        $this->size--;
        // Pozostawiona referencja nie pozwoliłaby zwolnić obiektu.
        $this->items[$this->size] = null;
        return $value;
    }
}

function main(): void
{
    $stack = new Stack();
    $commandCount = (int) fgets(STDIN);
    for ($i = 0; $i < $commandCount; $i++) {
        [$command, $value] = fscanf(STDIN, '%s %d');
        if ($command === 'push') {
            $stack->push($value);
        } elseif ($command === 'size') {
            echo count($stack), PHP_EOL;
        } elseif (count($stack) === 0) {
            echo 'BRAK', PHP_EOL;
        } else {
            echo $command === 'pop' ? $stack->pop() : $stack->top(), PHP_EOL;
        }
    }
}

main();
