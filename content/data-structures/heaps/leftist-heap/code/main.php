<?php
// Kopiec lewicowy: kolejka priorytetowa ze scalaniem w czasie O(log n).
// Wejście: k, q, a potem q poleceń: push, push_all, pop, top, merge.
// Wyjście: minimum kopca albo BRAK dla każdego pop i top.
declare(strict_types=1);

final class Node
{
    public int $rank = 1; // Liczba węzłów na prawej ścieżce.
    public ?Node $left = null;
    public ?Node $right = null;

    public function __construct(public readonly int $key) {}
}

final class LeftistHeap
{
    private ?Node $root = null;

    // Lewa ścieżka bywa za długa na zwalnianie rekurencyjne.
    public function __destruct()
    {
        while (!$this->isEmpty()) {
            $this->pop();
        }
    }

    public function isEmpty(): bool
    {
        return $this->root === null;
    }

    public function top(): int
    {
        if ($this->isEmpty()) {
            throw new UnderflowException('heap is empty');
        }
        return $this->root->key;
    }

    public function push(int $key): void
    {
        $this->root = self::mergeTrees($this->root, new Node($key));
    }

    /** @param list<int> $keys */
    public function pushAll(array $keys): void
    {
        $tree = self::buildTree($keys, 0, count($keys));
        $this->root = self::mergeTrees($this->root, $tree);
    }

    public function pop(): int
    {
        $minimum = $this->top();
        $this->root = self::mergeTrees($this->root->left, $this->root->right);
        return $minimum;
    }

    // Przejmuje węzły drugiego kopca i zostawia go pustym.
    public function merge(self $other): void
    {
        if ($other !== $this) {
            $this->root = self::mergeTrees($this->root, $other->root);
            $other->root = null;
        }
    }

    private static function getRank(?Node $node): int
    {
        return $node?->rank ?? 0;
    }

    private static function mergeTrees(?Node $a, ?Node $b): ?Node
    {
        if ($a === null || $b === null) {
            return $a ?? $b;
        }
        if ($b->key < $a->key) {
            [$a, $b] = [$b, $a];
        }
        $a->right = self::mergeTrees($a->right, $b);
        // Krótsza droga do wolnego miejsca musi prowadzić w prawo.
        if (self::getRank($a->left) < self::getRank($a->right)) {
            [$a->left, $a->right] = [$a->right, $a->left];
        }
        $a->rank = self::getRank($a->right) + 1;
        return $a;
    }

    // Buduje kopiec z kluczy o indeksach [$start, $end) w czasie liniowym.
    private static function buildTree(array $keys, int $start, int $end): ?Node
    {
        if ($start === $end) {
            return null;
        }
        if ($end - $start === 1) {
            return new Node($keys[$start]);
        }
        $middle = intdiv($start + $end, 2);
        return self::mergeTrees(
            self::buildTree($keys, $start, $middle),
            self::buildTree($keys, $middle, $end),
        );
    }
}

function main(): void
{
    [$k, $q] = fscanf(STDIN, '%d %d');
    $heaps = [];
    for ($i = 0; $i < $k; $i++) {
        $heaps[] = new LeftistHeap();
    }
    for ($i = 0; $i < $q; $i++) {
        $tokens = preg_split('/\s+/', trim(fgets(STDIN)));
        $command = $tokens[0];
        $heap = $heaps[(int) $tokens[1]];
        if ($command === 'push') {
            $heap->push((int) $tokens[2]);
        } elseif ($command === 'push_all') {
            $heap->pushAll(array_map('intval', array_slice($tokens, 3)));
        } elseif ($command === 'merge') {
            $heap->merge($heaps[(int) $tokens[2]]);
        } elseif ($heap->isEmpty()) {
            echo 'BRAK', PHP_EOL;
        } else {
            echo $command === 'pop' ? $heap->pop() : $heap->top(), PHP_EOL;
        }
    }
}

main();
