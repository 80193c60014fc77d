<?php
// Lista z przeskokami: uporządkowany zbiór liczb z losowymi skrótami.
// Wejście: q, a potem q poleceń + x, - x albo ? x.
// Wyjście: TAK lub NIE dla każdego pytania, potem poziomy od najwyższego.
declare(strict_types=1);

final class Node
{
    public array $next;

    public function __construct(public readonly int $key, int $height)
    {
        $this->next = array_fill(0, $height, null);
    }
}

final class SkipList
{
    private const MAX_HEIGHT = 32;
    private const MULTIPLIER = 48271;
    private const MODULUS = 2147483647;

    private Node $head;
    private int $levelCount = 0;
    private int $randomState;

    /** Ziarno musi być liczbą od 1 do MODULUS - 1. */
    public function __construct(int $seed)
    {
        // Klucza głowy nigdy nie odczytujemy.
        $this->head = new Node(0, self::MAX_HEIGHT);
        $this->randomState = $seed;
    }

    /** PHP zwalnia połączone węzły rekurencyjnie i mógłby przepełnić stos. */
    public function __destruct()
    {
        $node = $this->head;
        while ($node !== null) {
            $successor = $node->next[0];
            $node->next = [];
            $node = $successor;
        }
    }

    public function getLevelCount(): int
    {
        return $this->levelCount;
    }

    public function contains(int $key): bool
    {
        return $this->findPredecessors($key)[0]->next[0]?->key === $key;
    }

    public function insert(int $key): void
    {
        $predecessors = $this->findPredecessors($key);
        if ($predecessors[0]->next[0]?->key === $key) {
            return;
        }
        $height = $this->generateHeight();
        $node = new Node($key, $height);
        for ($level = 0; $level < $height; $level++) {
            $node->next[$level] = $predecessors[$level]->next[$level];
            $predecessors[$level]->next[$level] = $node;
        }
        $this->levelCount = max($this->levelCount, $height);
    }

    public function remove(int $key): void
    {
        $predecessors = $this->findPredecessors($key);
        $node = $predecessors[0]->next[0];
        if ($node?->key !== $key) {
            return;
        }
        foreach ($node->next as $level => $successor) {
            $predecessors[$level]->next[$level] = $successor;
            if ($this->head->next[$level] === null) {
                $this->levelCount--;
            }
        }
    }

    public function traverseLevel(int $level): Generator
    {
        $node = $this->head->next[$level];
        while ($node !== null) {
            yield $node->key;
            $node = $node->next[$level];
        }
    }

    private function findPredecessors(int $key): array
    {
        // Na pustych poziomach poprzednikiem pozostaje głowa.
        $predecessors = array_fill(0, self::MAX_HEIGHT, $this->head);
        $node = $this->head;
        for ($level = $this->levelCount - 1; $level >= 0; $level--) {
            while ($node->next[$level] && $node->next[$level]->key < $key) {
                $node = $node->next[$level];
            }
            $predecessors[$level] = $node;
        }
        return $predecessors;
    }

    /** Każdy następny poziom węzeł osiąga z prawdopodobieństwem 1/2. */
    private function generateHeight(): int
    {
        $height = 1;
        while ($height < self::MAX_HEIGHT && $this->generateBit() === 1) {
            $height++;
        }
        return $height;
    }

    private function generateBit(): int
    {
        $this->randomState *= self::MULTIPLIER;
        $this->randomState %= self::MODULUS;
        return $this->randomState % 2;
    }
}

function main(): void
{
    $separators = " \t\r\n";
    $q = (int) strtok(stream_get_contents(STDIN), $separators);
    $list = new SkipList(seed: 324);
    for ($i = 0; $i < $q; $i++) {
        $command = strtok($separators);
        $key = (int) strtok($separators);
        if ($command === '+') {
            $list->insert($key);
        } elseif ($command === '-') {
            $list->remove($key);
        } else {
            echo $list->contains($key) ? 'TAK' : 'NIE', PHP_EOL;
        }
    }
    for ($level = $list->getLevelCount() - 1; $level >= 0; $level--) {
        echo implode(' ', [...$list->traverseLevel($level)]), PHP_EOL;
    }
}

main();
