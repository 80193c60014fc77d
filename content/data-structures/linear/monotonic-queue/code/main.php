<?php
// Kolejka monotoniczna: maksimum każdego okna złożonego z k kolejnych liczb.
// Wejście: n i k, a potem n liczb całkowitych.
// Wyjście: maksima kolejnych okien w jednym wierszu.
declare(strict_types=1);

final class Candidate
{
    public function __construct(
        public readonly int $position,
        public readonly int $value,
    ) {}
}

/** Usunięcie i odczyt z pustej kolejki zgłaszają RuntimeException. */
final class MonotonicQueue
{
    // Wartości kandydatów maleją, a okno to numery od $left do $right - 1.
    private SplDoublyLinkedList $candidates;
    private int $left = 0;
    private int $right = 0;

    public function __construct()
    {
        $this->candidates = new SplDoublyLinkedList();
    }

    public function addValue(int $value): void
    {
        // Starszy element, który nie jest większy, nie będzie już potrzebny.
        while (
            !$this->candidates->isEmpty() &&
            $this->candidates->top()->value <= $value
        ) {
            $this->candidates->pop();
        }
        $this->candidates->push(new Candidate($this->right, $value));
        $this->right++;
    }

    public function removeOldest(): void
    {
        // Najstarszy element okna mógł zostać wyparty już wcześniej.
        if ($this->candidates->bottom()->position === $this->left) {
            $this->candidates->shift();
        }
        $this->left++;
    }

    public function getMaximum(): int
    {
        return $this->candidates->bottom()->value;
    }
}

function findWindowMaxima(array $values, int $k): array
{
    $queue = new MonotonicQueue();
    $maxima = [];
    foreach ($values as $i => $value) {
        if ($i >= $k) {
            $queue->removeOldest();
        }
        $queue->addValue($value);
        if ($i >= $k - 1) {
            $maxima[] = $queue->getMaximum();
        }
    }
    return $maxima;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $k = (int) $tokens[1];
    $values = array_map('intval', array_slice($tokens, 2));
    echo implode(' ', findWindowMaxima($values, $k)), PHP_EOL;
}

main();
