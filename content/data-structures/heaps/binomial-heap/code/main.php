<?php
// Kopiec dwumianowy: kolejka priorytetowa z drzew o różnych stopniach.
// Wejście: k, q, a potem q poleceń: push, pop, top, merge, decrease, remove.
// Wyjście: klucz i numer elementu albo BRAK dla każdego pop i top.
declare(strict_types=1);

// Element zmienia węzły, więc pamięta, w którym się teraz znajduje.
final class Item
{
    public Node $node;

    public function __construct(public int $key, public readonly int $id)
    {
        $this->node = new Node($this);
    }
}

final class Node
{
    public ?Node $parent = null;
    /** @var list<Node> */
    public array $children = [];

    public function __construct(public Item $item) {}

    public function isLessThanParent(): bool
    {
        return $this->parent && $this->item->key < $this->parent->item->key;
    }

    public function swapWithParent(): void
    {
        $parent = $this->parent;
        [$this->item, $parent->item] = [$parent->item, $this->item];
        $this->item->node = $this;
        $parent->item->node = $parent;
    }
}

final class BinomialHeap
{
    /** @var array<int, Node> */
    private array $treesByDegree = [];

    public function isEmpty(): bool
    {
        return $this->treesByDegree === [];
    }

    public function top(): Item
    {
        $minimum = null;
        foreach ($this->treesByDegree as $root) {
            if ($minimum === null || $root->item->key < $minimum->key) {
                $minimum = $root->item;
            }
        }
        return $minimum ?? throw new UnderflowException('heap is empty');
    }

    public function push(int $key, int $id): Item
    {
        $item = new Item($key, $id);
        $this->addTree($item->node);
        return $item;
    }

    public function pop(): Item
    {
        $minimum = $this->top();
        $this->remove($minimum);
        return $minimum;
    }

    // Przejmuje drzewa drugiego kopca i zostawia go pustym.
    public function merge(self $other): void
    {
        $trees = $other->treesByDegree;
        $other->treesByDegree = [];
        foreach ($trees as $tree) {
            $this->addTree($tree);
        }
    }

    // Klucz większy od obecnego niczego nie zmienia.
    public function decreaseKey(Item $item, int $key): void
    {
        $item->key = min($item->key, $key);
        while ($item->node->isLessThanParent()) {
            $item->node->swapWithParent();
        }
    }

    public function remove(Item $item): void
    {
        while ($item->node->parent !== null) {
            $item->node->swapWithParent();
        }
        unset($this->treesByDegree[count($item->node->children)]);
        foreach ($item->node->children as $child) {
            $child->parent = null;
            $this->addTree($child);
        }
    }

    private function addTree(Node $tree): void
    {
        // Zajęte miejsce daje przeniesienie, jak w dodawaniu dwójkowym.
        $degree = count($tree->children);
        while (isset($this->treesByDegree[$degree])) {
            $tree = self::linkTrees($tree, $this->treesByDegree[$degree]);
            unset($this->treesByDegree[$degree]);
            $degree++;
        }
        $this->treesByDegree[$degree] = $tree;
    }

    private static function linkTrees(Node $a, Node $b): Node
    {
        if ($b->item->key < $a->item->key) {
            [$a, $b] = [$b, $a];
        }
        $b->parent = $a;
        $a->children[] = $b;
        return $a;
    }
}

function main(): void
{
    [$k, $q] = fscanf(STDIN, '%d %d');
    $heaps = [];
    for ($i = 0; $i < $k; $i++) {
        $heaps[] = new BinomialHeap();
    }
    $items = [];
    for ($i = 0; $i < $q; $i++) {
        $fields = fscanf(STDIN, '%s %d %d %d');
        [$command, $heapIndex, $argument, $newKey] = $fields;
        $heap = $heaps[$heapIndex];
        if ($command === 'push') {
            $items[] = $heap->push($argument, count($items));
        } elseif ($command === 'merge') {
            $heap->merge($heaps[$argument]);
        } elseif ($command === 'decrease') {
            $heap->decreaseKey($items[$argument], $newKey);
        } elseif ($command === 'remove') {
            $heap->remove($items[$argument]);
        } elseif ($heap->isEmpty()) {
            echo 'BRAK', PHP_EOL;
        } else {
            $minimum = $command === 'pop' ? $heap->pop() : $heap->top();
            echo $minimum->key, ' ', $minimum->id, PHP_EOL;
        }
    }
}

main();
