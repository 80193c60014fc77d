<?php
// Kolejka w buforze cyklicznym o stałej pojemności c.
// Wejście: c i q, a potem q poleceń: enqueue x, dequeue, front lub size.
// Wyjście: odpowiedzi; NIE przy pełnej kolejce, BRAK przy pustej.
declare(strict_types=1);

final class CircularQueue implements Countable
{
    // Kolejka zaczyna się w $head, a za ostatnią komórką wraca do pierwszej.
    private SplFixedArray $items;
    private int $head = 0;
    private int $size = 0;

    public function __construct(private readonly int $capacity)
    {
        $this->items = new SplFixedArray($capacity);
    }

    public function count(): int
    {
        return $this->size;
    }

    /** Zwraca false, gdy kolejka jest pełna. */
    public function enqueue(mixed $value): bool
    {
        if ($this->size === $this->capacity) {
            return false;
        }
        $this->items[($this->head + $this->size) % $this->capacity] = $value;
        $this->size++;
        return true;
    }

    public function front(): mixed
    {
        if ($this->size === 0) {
            throw new UnderflowException('queue is empty');
        }
        return $this->items[$this->head];
    }

    public function dequeue(): mixed
    {
        $value = $this->front();
        // Bufor nie powinien trzymać w pamięci wydanego obiektu.
        $this->items[$this->head] = null;
        $this->head = ($this->head + 1) % $this->capacity;
        $this->size--;
        return $value;
    }
}

function main(): void
{
    [$capacity, $commandCount] = fscanf(STDIN, '%d %d');
    $queue = new CircularQueue($capacity);
    for ($i = 0; $i < $commandCount; $i++) {
        [$command, $value] = fscanf(STDIN, '%s %d');
        if ($command === 'enqueue') {
            if (!$queue->enqueue($value)) {
                echo 'NIE', PHP_EOL;
            }
        } elseif ($command === 'dequeue') {
            echo count($queue) > 0 ? $queue->dequeue() : 'BRAK', PHP_EOL;
        } elseif ($command === 'front') {
            echo count($queue) > 0 ? $queue->front() : 'BRAK', PHP_EOL;
        } else {
            echo count($queue), PHP_EOL;
        }
    }
}

main();
