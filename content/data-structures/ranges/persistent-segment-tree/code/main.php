<?php
// Trwałe drzewo przedziałowe: sumy przedziałów w dowolnej wersji tablicy.
// Wejście: n, q, n liczb i q operacji: 0 t p x (nowa wersja) lub 1 t l r.
// Wyjście: dla każdego zapytania suma przedziału [l, r) w wersji t.
declare(strict_types=1);

final class Node
{
    public function __construct(
        public readonly int $total,
        public readonly ?Node $left = null,
        public readonly ?Node $right = null,
    ) {}
}

final class PersistentSegmentTree
{
    private int $size;
    /** @var list<Node> */
    private array $roots;

    /** @param list<int> $values niepusta tablica, czyli wersja 0 */
    public function __construct(array $values)
    {
        $this->size = count($values);
        $this->roots = [buildTree($values, 0, $this->size)];
    }

    /** Zwraca numer nowej wersji. */
    public function addValue(int $version, int $index, int $delta): int
    {
        $root = $this->roots[$version];
        $this->roots[] = copyPath($root, 0, $this->size, $index, $delta);
        return count($this->roots) - 1;
    }

    public function getSum(int $version, int $start, int $stop): int
    {
        return sumRange($this->roots[$version], 0, $this->size, $start, $stop);
    }
}

/** @param list<int> $values */
function buildTree(array $values, int $begin, int $end): Node
{
    if ($end - $begin === 1) {
        return new Node($values[$begin]);
    }
    $middle = intdiv($begin + $end, 2);
    $left = buildTree($values, $begin, $middle);
    $right = buildTree($values, $middle, $end);
    return new Node($left->total + $right->total, $left, $right);
}

function copyPath(
    Node $node,
    int $begin,
    int $end,
    int $index,
    int $delta,
): Node {
    // Dziecko spoza ścieżki pozostaje wspólne ze starą wersją.
    $left = $node->left;
    $right = $node->right;
    if ($end - $begin > 1) {
        $middle = intdiv($begin + $end, 2);
        if ($index < $middle) {
            $left = copyPath($left, $begin, $middle, $index, $delta);
        } else {
            $right = copyPath($right, $middle, $end, $index, $delta);
        }
    }
    return new Node($node->total + $delta, $left, $right);
}

/** Sumuje część wspólną węzła [$begin, $end) i zapytania [$start, $stop). */
function sumRange(Node $node, int $begin, int $end, int $start, int $stop): int
{
    if ($stop <= $begin || $end <= $start) {
        return 0;
    }
    if ($start <= $begin && $end <= $stop) {
        return $node->total;
    }
    $middle = intdiv($begin + $end, 2);
    return sumRange($node->left, $begin, $middle, $start, $stop) +
        sumRange($node->right, $middle, $end, $start, $stop);
}

function main(): void
{
    // Funkcja strtok wydaje liczby po jednej, bez tablicy wszystkich napisów.
    $separators = " \t\r\n";
    $n = (int) strtok(stream_get_contents(STDIN), $separators);
    $readNumber = fn(): int => (int) strtok($separators);
    $q = $readNumber();
    $values = [];
    for ($i = 0; $i < $n; $i++) {
        $values[] = $readNumber();
    }

    $tree = new PersistentSegmentTree($values);
    for ($i = 0; $i < $q; $i++) {
        $operation = $readNumber();
        $version = $readNumber();
        if ($operation === 0) {
            $index = $readNumber();
            $delta = $readNumber();
            $tree->addValue($version, $index, $delta);
        } else {
            $start = $readNumber();
            $stop = $readNumber();
            echo $tree->getSum($version, $start, $stop), PHP_EOL;
        }
    }
}

main();
