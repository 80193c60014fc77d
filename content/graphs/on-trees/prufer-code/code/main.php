<?php
// Kod Prüfera: zamienia drzewo na ciąg i ciąg na drzewo w czasie liniowym.
// Wejście: n, n - 1 krawędzi do zakodowania i n - 2 liczby do zdekodowania.
// Wyjście: kod drzewa, a pod nim krawędzie odczytane z podanego kodu.
declare(strict_types=1);

/**
 * @param list<array{int, int}> $edges
 * @return list<int>
 */
function encodePrufer(array $edges): array
{
    $n = count($edges) + 1;
    $degrees = array_fill(0, $n, 0);
    // XOR numerów sąsiadów: w liściu jest to numer jedynego sąsiada.
    $neighborXor = array_fill(0, $n, 0);
    foreach ($edges as [$u, $v]) {
        $degrees[$u]++;
        $degrees[$v]++;
        $neighborXor[$u] ^= $v;
        $neighborXor[$v] ^= $u;
    }
    $leaves = new LeafQueue($degrees);
    $code = [];
    for ($i = 0; $i < $n - 2; $i++) {
        $leaf = $leaves->getSmallest();
        $neighbor = $neighborXor[$leaf];
        $code[] = $neighbor;
        $neighborXor[$neighbor] ^= $leaf;
        $leaves->removeSmallest($neighbor);
    }
    return $code;
}

/**
 * @param list<int> $code
 * @return list<array{int, int}>
 */
function decodePrufer(array $code): array
{
    $n = count($code) + 2;
    $degrees = array_fill(0, $n, 1);
    foreach ($code as $v) {
        $degrees[$v]++;
    }
    $leaves = new LeafQueue($degrees);
    $edges = [];
    foreach ($code as $neighbor) {
        $edges[] = [$leaves->getSmallest(), $neighbor];
        $leaves->removeSmallest($neighbor);
    }
    $edges[] = [$leaves->getSmallest(), $n - 1];
    return $edges;
}

// Wskazuje najmniejszy liść drzewa, z którego odrywamy liście.
final class LeafQueue
{
    private int $scanIndex = -1;
    private int $smallest;

    /** @param list<int> $degrees */
    public function __construct(private array $degrees)
    {
        $this->scanToNextLeaf();
    }

    public function getSmallest(): int
    {
        return $this->smallest;
    }

    public function removeSmallest(int $neighbor): void
    {
        $this->degrees[$neighbor]--;
        // Nowy liść na lewo od indeksu jest mniejszy od wszystkich innych.
        if ($this->degrees[$neighbor] === 1 && $neighbor < $this->scanIndex) {
            $this->smallest = $neighbor;
        } else {
            $this->scanToNextLeaf();
        }
    }

    private function scanToNextLeaf(): void
    {
        do {
            $this->scanIndex++;
        } while ($this->degrees[$this->scanIndex] !== 1);
        $this->smallest = $this->scanIndex;
    }
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    $n = array_shift($numbers);
    $edges = array_chunk(array_slice($numbers, 0, 2 * ($n - 1)), 2);
    $code = array_slice($numbers, 2 * ($n - 1));

    echo implode(' ', encodePrufer($edges)), PHP_EOL;
    foreach (decodePrufer($code) as $edge) {
        echo implode(' ', $edge), PHP_EOL;
    }
}

main();
