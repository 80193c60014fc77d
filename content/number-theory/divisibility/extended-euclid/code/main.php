<?php
// Rozszerzony algorytm Euklidesa: znajduje d = NWD(a, b) = a * x + b * y.
// Wejście: liczba par, a potem pary liczb całkowitych a i b.
// Wyjście: d, x, y z wersji iteracyjnej, a pod nimi z rekurencyjnej.
declare(strict_types=1);

// Każdy wiersz spełnia równość r = a * x + b * y.
final readonly class Row
{
    public function __construct(public int $r, public int $x, public int $y) {}
}

// Dla ujemnych danych r może wyjść ujemne; znak zmieniamy w całym wierszu.
function normalizeSign(Row $row): Row
{
    return $row->r < 0 ? new Row(-$row->r, -$row->x, -$row->y) : $row;
}

function extendedEuclid(int $a, int $b): Row
{
    $u = new Row($a, 1, 0);
    $v = new Row($b, 0, 1);
    while ($v->r !== 0) {
        $q = intdiv($u->r, $v->r);
        $w = new Row(
            $u->r - $q * $v->r,
            $u->x - $q * $v->x,
            $u->y - $q * $v->y,
        );
        [$u, $v] = [$v, $w];
    }
    return normalizeSign($u);
}

function extendedEuclidRecursive(int $a, int $b): Row
{
    if ($b === 0) {
        return normalizeSign(new Row($a, 1, 0));
    }
    $row = extendedEuclidRecursive($b, $a % $b);
    // Do równości dla mniejszej pary wstawiamy a mod b = a - q * b.
    $q = intdiv($a, $b);
    return new Row($row->r, $row->y, $row->x - $q * $row->y);
}

function printRow(Row $row): void
{
    echo "$row->r $row->x $row->y", PHP_EOL;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $queryCount = (int) $tokens[0];
    for ($i = 0; $i < $queryCount; $i++) {
        $a = (int) $tokens[2 * $i + 1];
        $b = (int) $tokens[2 * $i + 2];
        printRow(extendedEuclid($a, $b));
        printRow(extendedEuclidRecursive($a, $b));
    }
}

main();
