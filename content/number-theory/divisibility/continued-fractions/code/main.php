<?php
// Ułamki łańcuchowe: rozwija ułamek m/n i oblicza jego redukty.
// Wejście: liczba ułamków, a potem pary m, n, gdzie n > 0.
// Wyjście: dla każdego ułamka wiersz wyrazów i wiersz reduktów.
declare(strict_types=1);

final readonly class Convergent
{
    public function __construct(public int $p, public int $q) {}

    public function __toString(): string
    {
        return "$this->p/$this->q";
    }
}

/** @return list<int> */
function expandContinuedFraction(int $m, int $n): array
{
    $terms = [];
    while ($n !== 0) {
        $term = intdiv($m, $n);
        $remainder = $m % $n;
        // intdiv zaokrągla w stronę zera, a trzeba zaokrąglić w dół.
        if ($remainder < 0) {
            $term--;
            $remainder += $n;
        }
        $terms[] = $term;
        [$m, $n] = [$n, $remainder];
    }
    return $terms;
}

/**
 * @param list<int> $terms
 * @return list<Convergent>
 */
function computeConvergents(array $terms): array
{
    $convergents = [];
    // $u i $v to dwa ostatnie redukty, na początku umowne 0/1 i 1/0.
    $u = new Convergent(0, 1);
    $v = new Convergent(1, 0);
    foreach ($terms as $term) {
        $w = new Convergent($term * $v->p + $u->p, $term * $v->q + $u->q);
        $convergents[] = $w;
        [$u, $v] = [$v, $w];
    }
    return $convergents;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $queryCount = (int) $tokens[0];
    for ($i = 0; $i < $queryCount; $i++) {
        $m = (int) $tokens[2 * $i + 1];
        $n = (int) $tokens[2 * $i + 2];
        $terms = expandContinuedFraction($m, $n);
        echo implode(' ', $terms), PHP_EOL;
        echo implode(' ', computeConvergents($terms)), PHP_EOL;
    }
}

main();
