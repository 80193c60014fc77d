<?php
// B+ drzewo: zbiór liczb całkowitych trzymanych w połączonych liściach.
// Wejście: q, a potem q poleceń + x, - x, ? x albo P a b.
// Wyjście: TAK lub NIE dla ?, klucze z [a, b] dla P, na końcu poziomy drzewa.
declare(strict_types=1);

final class Node
{
    public ?Node $nextLeaf = null;

    /**
     * @param list<int> $keys
     * @param list<Node> $children
     */
    public function __construct(public array $keys, public array $children) {}

    public function isLeaf(): bool
    {
        return $this->children === [];
    }

    public function hasKey(int $key): bool
    {
        return ($this->keys[$this->findIndex($key)] ?? null) === $key;
    }

    // Zwraca liczbę kluczy węzła mniejszych od $key.
    public function findIndex(int $key): int
    {
        $low = 0;
        $high = count($this->keys);
        while ($low < $high) {
            $middle = intdiv($low + $high, 2);
            if ($this->keys[$middle] < $key) {
                $low = $middle + 1;
            } else {
                $high = $middle;
            }
        }
        return $low;
    }

    // Klucz równy separatorowi leży na prawo od niego.
    public function findChildIndex(int $key): int
    {
        $index = $this->findIndex($key);
        return ($this->keys[$index] ?? null) === $key ? $index + 1 : $index;
    }

    public function splitChild(int $index): void
    {
        $child = $this->children[$index];
        $middle = intdiv(count($child->keys), 2);
        $right = new Node(
            array_splice($child->keys, $middle),
            array_splice($child->children, $middle + 1),
        );
        array_splice($this->keys, $index, 0, [$right->keys[0]]);
        array_splice($this->children, $index + 1, 0, [$right]);
        if ($child->isLeaf()) {
            $right->nextLeaf = $child->nextLeaf;
            $child->nextLeaf = $right;
        } else {
            // Tylko liść zachowuje klucz, który trafił do rodzica.
            array_shift($right->keys);
        }
    }

    // Scala dzieci $index i $index + 1.
    public function mergeChildren(int $index): void
    {
        $left = $this->children[$index];
        [$right] = array_splice($this->children, $index + 1, 1);
        [$separator] = array_splice($this->keys, $index, 1);
        if (!$left->isLeaf()) {
            $left->keys[] = $separator;
        }
        array_push($left->keys, ...$right->keys);
        array_push($left->children, ...$right->children);
        $left->nextLeaf = $right->nextLeaf;
    }
}

final class BPlusTree
{
    private Node $root;

    // Węzeł inny niż korzeń ma od $order do 2 * $order kluczy.
    public function __construct(private readonly int $order)
    {
        $this->root = new Node([], []);
    }

    public function contains(int $key): bool
    {
        return $this->findLeaf($key)->hasKey($key);
    }

    /** @return list<int> klucze od $low do $high włącznie, rosnąco */
    public function findRange(int $low, int $high): array
    {
        $range = [];
        $leaf = $this->findLeaf($low);
        while ($leaf !== null) {
            for ($i = $leaf->findIndex($low); $i < count($leaf->keys); $i++) {
                if ($leaf->keys[$i] > $high) {
                    return $range;
                }
                $range[] = $leaf->keys[$i];
            }
            $leaf = $leaf->nextLeaf;
        }
        return $range;
    }

    public function insert(int $key): void
    {
        $this->insertIntoSubtree($this->root, $key);
        if ($this->isOverfull($this->root)) {
            $this->root = new Node([], [$this->root]);
            $this->root->splitChild(0);
        }
    }

    public function remove(int $key): void
    {
        $this->removeFromSubtree($this->root, $key);
        if (count($this->root->children) === 1) {
            $this->root = $this->root->children[0];
        }
    }

    /** @return list<list<list<int>>> */
    public function listLevels(): array
    {
        $levels = [];
        $nodes = [$this->root];
        while ($nodes !== []) {
            $levels[] = array_column($nodes, 'keys');
            $nodes = array_merge(...array_column($nodes, 'children'));
        }
        return $levels;
    }

    private function isOverfull(Node $node): bool
    {
        return count($node->keys) > 2 * $this->order;
    }

    private function findLeaf(int $key): Node
    {
        $node = $this->root;
        while (!$node->isLeaf()) {
            $node = $node->children[$node->findChildIndex($key)];
        }
        return $node;
    }

    private function insertIntoSubtree(Node $node, int $key): void
    {
        if (!$node->isLeaf()) {
            $index = $node->findChildIndex($key);
            $this->insertIntoSubtree($node->children[$index], $key);
            if ($this->isOverfull($node->children[$index])) {
                $node->splitChild($index);
            }
        } elseif (!$node->hasKey($key)) {
            array_splice($node->keys, $node->findIndex($key), 0, [$key]);
        }
    }

    private function removeFromSubtree(Node $node, int $key): void
    {
        if (!$node->isLeaf()) {
            $index = $node->findChildIndex($key);
            $this->removeFromSubtree($node->children[$index], $key);
            if (count($node->children[$index]->keys) < $this->order) {
                // Scalenie i ponowny podział wyrównują węzeł z bratem.
                $leftIndex = max($index - 1, 0);
                $node->mergeChildren($leftIndex);
                if ($this->isOverfull($node->children[$leftIndex])) {
                    $node->splitChild($leftIndex);
                }
            }
        } elseif ($node->hasKey($key)) {
            array_splice($node->keys, $node->findIndex($key), 1);
        }
    }
}

/** @param list<int> $keys */
function formatKeys(array $keys): string
{
    return '[' . implode(' ', $keys) . ']';
}

function main(): void
{
    $whitespace = " \t\r\n";
    $q = (int) strtok(stream_get_contents(STDIN), $whitespace);
    $tree = new BPlusTree(order: 2);
    for ($i = 0; $i < $q; $i++) {
        $command = strtok($whitespace);
        $key = (int) strtok($whitespace);
        if ($command === '+') {
            $tree->insert($key);
        } elseif ($command === '-') {
            $tree->remove($key);
        } elseif ($command === '?') {
            echo $tree->contains($key) ? 'TAK' : 'NIE', PHP_EOL;
        } else {
            $high = (int) strtok($whitespace);
            echo formatKeys($tree->findRange($key, $high)), PHP_EOL;
        }
    }
    foreach ($tree->listLevels() as $level) {
        echo implode(' ', array_map(formatKeys(...), $level)), PHP_EOL;
    }
}

main();
