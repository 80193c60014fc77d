<?php
// Optymalizacja otoczką wypukłą: skok kosztuje kwadrat długości plus c.
// Wejście: n (co najmniej 1) i c, a potem n rosnących położeń.
// Wyjście: najmniejszy koszt trasy z 0 do n - 1, a pod nim jej czujniki.
declare(strict_types=1);

final class Line
{
    public function __construct(
        public readonly int $slope,
        public readonly int $intercept,
        public readonly int $source,
    ) {}

    public function evaluateAt(int $x): int
    {
        return $this->slope * $x + $this->intercept;
    }
}

final class LowerEnvelope
{
    /** @var list<Line> */
    private array $lines = [];
    // Proste przed indeksem $head opuściły już kolejkę.
    private int $head = 0;

    /** Nachylenia kolejnych prostych muszą maleć. */
    public function addLine(Line $line): void
    {
        while (count($this->lines) - $this->head >= 2) {
            $previous = $this->lines[count($this->lines) - 2];
            if (!self::isRedundant($previous, end($this->lines), $line)) {
                break;
            }
            array_pop($this->lines);
        }
        $this->lines[] = $line;
    }

    /** Punkty kolejnych zapytań nie mogą maleć. */
    public function findLowestLine(int $x): Line
    {
        while (count($this->lines) - $this->head >= 2) {
            $first = $this->lines[$this->head];
            $second = $this->lines[$this->head + 1];
            if ($first->evaluateAt($x) < $second->evaluateAt($x)) {
                break;
            }
            $this->head++;
        }
        return $this->lines[$this->head];
    }

    /** Czy $r wyprzedza $q nie później, niż $q wyprzedza $p? */
    private static function isRedundant(Line $p, Line $q, Line $r): bool
    {
        $left = ($r->intercept - $q->intercept) * ($p->slope - $q->slope);
        $right = ($q->intercept - $p->intercept) * ($q->slope - $r->slope);
        return $left <= $right;
    }
}

/**
 * @param list<int> $positions
 * @return array{int, list<int>} koszt trasy i jej czujniki
 */
function findCheapestRoute(array $positions, int $fixedCost): array
{
    $envelope = new LowerEnvelope();
    $senders = [0];
    $cost = 0;
    foreach ($positions as $i => $x) {
        if ($i > 0) {
            $lowest = $envelope->findLowestLine($x);
            $cost = $x * $x + $fixedCost + $lowest->evaluateAt($x);
            $senders[$i] = $lowest->source;
        }
        $envelope->addLine(new Line(-2 * $x, $cost + $x * $x, $i));
    }

    $sensors = [count($positions) - 1];
    while (end($sensors) !== 0) {
        $sensors[] = $senders[end($sensors)];
    }
    return [$cost, array_reverse($sensors)];
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $n = (int) $tokens[0];
    $fixedCost = (int) $tokens[1];
    $positions = array_map('intval', array_slice($tokens, 2, $n));
    [$cost, $sensors] = findCheapestRoute($positions, $fixedCost);
    echo $cost, PHP_EOL;
    echo implode(' ', $sensors), PHP_EOL;
}

main();
