<?php
// Drzewo czwórkowe: wyszukuje punkty leżące w prostokątnym oknie.
// Wejście: bok (potęga dwójki), pojemność, n, q, n punktów i q okien.
// Wyjście: dla każdego okna liczba punktów i ich numery.
declare(strict_types=1);

final readonly class Point
{
    public function __construct(public int $x, public int $y, public int $id) {}
}

// Brzeg należy do okna.
final readonly class Window
{
    public function __construct(
        public int $x1,
        public int $y1,
        public int $x2,
        public int $y2,
    ) {}

    public function containsPoint(Point $point): bool
    {
        return $this->x1 <= $point->x &&
            $point->x <= $this->x2 &&
            $this->y1 <= $point->y &&
            $point->y <= $this->y2;
    }
}

// Węzeł obejmuje kwadrat [x, x + size) na [y, y + size).
final class Quadtree
{
    /** @var list<Point> */
    private array $points = [];
    /** @var list<Quadtree> */
    private array $children = [];

    public function __construct(
        private readonly int $x,
        private readonly int $y,
        private readonly int $size,
        private readonly int $capacity,
    ) {}

    public function insertPoint(Point $point): void
    {
        if ($this->children !== []) {
            $half = intdiv($this->size, 2);
            $column = $point->x < $this->x + $half ? 0 : 1;
            $row = $point->y < $this->y + $half ? 0 : 1;
            $this->children[2 * $row + $column]->insertPoint($point);
            return;
        }
        $this->points[] = $point;
        // W kwadracie o boku 1 punkty są równe, więc podział nic nie da.
        if (count($this->points) > $this->capacity && $this->size > 1) {
            $this->splitLeaf();
        }
    }

    /** Dopisuje do $ids numery punktów leżących w oknie. */
    public function collectIds(Window $window, array &$ids): void
    {
        if (!$this->overlapsWindow($window)) {
            return;
        }
        foreach ($this->points as $point) {
            if ($window->containsPoint($point)) {
                $ids[] = $point->id;
            }
        }
        foreach ($this->children as $child) {
            $child->collectIds($window, $ids);
        }
    }

    private function overlapsWindow(Window $window): bool
    {
        return $window->x1 < $this->x + $this->size &&
            $window->x2 >= $this->x &&
            $window->y1 < $this->y + $this->size &&
            $window->y2 >= $this->y;
    }

    private function splitLeaf(): void
    {
        $half = intdiv($this->size, 2);
        foreach ([$this->y, $this->y + $half] as $y) {
            foreach ([$this->x, $this->x + $half] as $x) {
                $this->children[] = new self($x, $y, $half, $this->capacity);
            }
        }
        foreach ($this->points as $point) {
            $this->insertPoint($point);
        }
        $this->points = [];
    }
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map(intval(...), $tokens);
    [$size, $capacity, $n] = array_splice($numbers, 0, 4);
    $pairs = array_chunk(array_splice($numbers, 0, 2 * $n), 2);
    $tree = new Quadtree(0, 0, $size, $capacity);
    foreach ($pairs as $id => [$x, $y]) {
        $tree->insertPoint(new Point($x, $y, $id));
    }
    foreach (array_chunk($numbers, 4) as $coordinates) {
        $ids = [];
        $tree->collectIds(new Window(...$coordinates), $ids);
        sort($ids);
        echo implode(' ', [count($ids), ...$ids]), PHP_EOL;
    }
}

main();
