<?php
// Tablica haszująca z łańcuchami: zbiór liczb całkowitych.
// Wejście: q, a potem q poleceń: + x (wstaw), - x (usuń), ? x (szukaj).
// Wyjście: TAK lub NIE dla każdego wyszukiwania.
declare(strict_types=1);

final class Node
{
    public ?Node $next = null;

    public function __construct(public readonly int $key) {}
}

final class ChainedHashSet
{
    private const INITIAL_BUCKET_COUNT = 5;

    private array $buckets;
    private int $size = 0;

    public function __construct()
    {
        $this->buckets = array_fill(0, self::INITIAL_BUCKET_COUNT, null);
    }

    public function contains(int $key): bool
    {
        $node = $this->buckets[$this->hashKey($key)];
        while ($node !== null && $node->key !== $key) {
            $node = $node->next;
        }
        return $node !== null;
    }

    public function insert(int $key): void
    {
        if ($this->contains($key)) {
            return;
        }
        $this->linkNode(new Node($key));
        $this->size++;
        if ($this->size > count($this->buckets)) {
            $this->growTable();
        }
    }

    public function remove(int $key): void
    {
        $index = $this->hashKey($key);
        $previous = null;
        $node = $this->buckets[$index];
        while ($node !== null && $node->key !== $key) {
            $previous = $node;
            $node = $node->next;
        }
        if ($node === null) {
            return;
        }
        if ($previous === null) {
            $this->buckets[$index] = $node->next;
        } else {
            $previous->next = $node->next;
        }
        $this->size--;
    }

    private function hashKey(int $key): int
    {
        // Reszta z dzielenia ujemnego klucza bywa ujemna.
        $m = count($this->buckets);
        return (($key % $m) + $m) % $m;
    }

    private function linkNode(Node $node): void
    {
        $index = $this->hashKey($node->key);
        $node->next = $this->buckets[$index];
        $this->buckets[$index] = $node;
    }

    private function growTable(): void
    {
        $oldBuckets = $this->buckets;
        $bucketCount = 2 * count($oldBuckets) + 1;
        while (!isPrime($bucketCount)) {
            $bucketCount++;
        }
        $this->buckets = array_fill(0, $bucketCount, null);
        foreach ($oldBuckets as $node) {
            while ($node !== null) {
                // Dołączenie do nowego łańcucha nadpisze pole next.
                $nextNode = $node->next;
                $this->linkNode($node);
                $node = $nextNode;
            }
        }
    }
}

function isPrime(int $number): bool
{
    for ($divisor = 2; $divisor * $divisor <= $number; $divisor++) {
        if ($number % $divisor === 0) {
            return false;
        }
    }
    return $number >= 2;
}

function main(): void
{
    $separators = " \t\r\n";
    $q = (int) strtok(stream_get_contents(STDIN), $separators);
    $keys = new ChainedHashSet();
    for ($i = 0; $i < $q; $i++) {
        $command = strtok($separators);
        $key = (int) strtok($separators);
        if ($command === '+') {
            $keys->insert($key);
        } elseif ($command === '-') {
            $keys->remove($key);
        } else {
            echo $keys->contains($key) ? 'TAK' : 'NIE', PHP_EOL;
        }
    }
}

main();
