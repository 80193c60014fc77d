<?php
// Haszowanie spójne: pierścień, na którym każdy serwer ma v punktów.
// Wejście: v i q, a potem q poleceń: + serwer, - serwer lub ? klucz.
// Wyjście: dla każdego klucza jego serwer albo BRAK.
declare(strict_types=1);

final class Point
{
    public function __construct(
        public readonly int $position,
        public readonly string $server,
    ) {}
}

final class HashRing
{
    private const MIX_MULTIPLIER = 0x45d9f3b;
    private const MASK = 0xffffffff;

    /** @var list<Point> */
    private array $points = [];

    public function __construct(private readonly int $pointsPerServer) {}

    public function addServer(string $server): void
    {
        // Ponowne dodanie serwera nie powinno powielić jego punktów.
        $this->removeServer($server);
        for ($i = 0; $i < $this->pointsPerServer; $i++) {
            $this->points[] = new Point(self::hashText("$server:$i"), $server);
        }
        usort($this->points, self::comparePoints(...));
    }

    public function removeServer(string $server): void
    {
        $isKept = fn(Point $point): bool => $point->server !== $server;
        $this->points = array_values(array_filter($this->points, $isKept));
    }

    public function findServer(string $key): ?string
    {
        if ($this->points === []) {
            return null;
        }
        $position = self::hashText($key);
        $low = 0;
        $high = count($this->points);
        while ($low < $high) {
            $middle = intdiv($low + $high, 2);
            if ($this->points[$middle]->position < $position) {
                $low = $middle + 1;
            } else {
                $high = $middle;
            }
        }
        return $this->points[$low % count($this->points)]->server;
    }

    private static function comparePoints(Point $a, Point $b): int
    {
        return $a->position <=> $b->position ?: strcmp($a->server, $b->server);
    }

    private static function hashText(string $text): int
    {
        $hash = hexdec(hash('fnv1a32', $text));
        // Bez mieszania punkty jednego serwera leżałyby blisko siebie.
        $hash = (($hash ^ ($hash >> 16)) * self::MIX_MULTIPLIER) & self::MASK;
        $hash = (($hash ^ ($hash >> 16)) * self::MIX_MULTIPLIER) & self::MASK;
        return $hash ^ ($hash >> 16);
    }
}

function main(): void
{
    [$pointsPerServer, $commandCount] = fscanf(STDIN, '%d %d');
    $ring = new HashRing($pointsPerServer);
    for ($i = 0; $i < $commandCount; $i++) {
        [$command, $name] = fscanf(STDIN, '%s %s');
        if ($command === '+') {
            $ring->addServer($name);
        } elseif ($command === '-') {
            $ring->removeServer($name);
        } else {
            echo $ring->findServer($name) ?? 'BRAK', PHP_EOL;
        }
    }
}

main();
