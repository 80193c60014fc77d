<?php
// Najniższy wspólny przodek metodą skoków binarnych. Korzeń ma numer 0.
// Wejście: n i q, rodzice wierzchołków od 1 do n - 1, a potem q par u v.
// Wyjście: dla każdej pary jej najniższy wspólny przodek.
declare(strict_types=1);

final class LowestCommonAncestor
{
    /** @var list<int> */
    private array $depths;
    /**
     * Wiersz k podaje przodków leżących 2^k poziomów wyżej. Jest spakowany
     * w napis, po 4 bajty na liczbę. Tablica zużywa ich po 16, więc przy
     * 500 000 wierzchołków wiersze przekroczyłyby domyślny limit 128 MB.
     *
     * @var list<string>
     */
    private array $ancestors;

    /** @param list<int> $parents korzeń 0 musi być własnym rodzicem */
    public function __construct(array $parents)
    {
        $this->depths = computeDepths($parents);
        $height = max($this->depths);
        $row = $parents;
        $this->ancestors = [pack('V*', ...$row)];
        for ($length = 2; $length <= $height; $length *= 2) {
            $previous = $row;
            $row = [];
            foreach ($previous as $ancestor) {
                $row[] = $previous[$ancestor];
            }
            $this->ancestors[] = pack('V*', ...$row);
        }
    }

    public function findLca(int $u, int $v): int
    {
        if ($this->depths[$u] < $this->depths[$v]) {
            [$u, $v] = [$v, $u];
        }
        for ($k = count($this->ancestors) - 1; $k >= 0; $k--) {
            if ($this->depths[$u] - $this->depths[$v] >= 1 << $k) {
                $u = $this->getAncestor($k, $u);
            }
        }
        if ($u === $v) {
            return $u;
        }
        // Pomijamy skoki kończące się spotkaniem, bo mogłyby minąć cel.
        for ($k = count($this->ancestors) - 1; $k >= 0; $k--) {
            $nextU = $this->getAncestor($k, $u);
            $nextV = $this->getAncestor($k, $v);
            if ($nextU !== $nextV) {
                $u = $nextU;
                $v = $nextV;
            }
        }
        return $this->getAncestor(0, $u);
    }

    private function getAncestor(int $k, int $v): int
    {
        return unpack('V', $this->ancestors[$k], 4 * $v)[1];
    }
}

/**
 * @param list<int> $parents
 * @return list<int>
 */
function computeDepths(array $parents): array
{
    $depths = array_fill(0, count($parents), null);
    $depths[0] = 0;
    // Na stosie czekają wierzchołki o nieznanej jeszcze głębokości.
    $stack = [];
    for ($start = 0; $start < count($parents); $start++) {
        for ($v = $start; $depths[$v] === null; $v = $parents[$v]) {
            $stack[] = $v;
        }
        while ($stack !== []) {
            $v = array_pop($stack);
            $depths[$v] = $depths[$parents[$v]] + 1;
        }
    }
    return $depths;
}

function main(): void
{
    // Funkcja strtok wydaje liczby po jednej, bez tablicy wszystkich napisów.
    $separators = " \t\r\n";
    $n = (int) strtok(stream_get_contents(STDIN), $separators);
    $q = (int) strtok($separators);
    $parents = [0];
    for ($v = 1; $v < $n; $v++) {
        $parents[] = (int) strtok($separators);
    }

    $tree = new LowestCommonAncestor($parents);
    $output = '';
    for ($i = 0; $i < $q; $i++) {
        $u = (int) strtok($separators);
        $v = (int) strtok($separators);
        $output .= $tree->findLca($u, $v) . PHP_EOL;
    }
    echo $output;
}

main();
