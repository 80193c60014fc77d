<?php
// Płatek Kocha: obchodzi brzeg fraktala za pomocą grafiki żółwia.
// Wejście: stopień n i bok początkowego trójkąta.
// Wyjście: współrzędne kolejnych wierzchołków, zaczynając od (0, 0).
declare(strict_types=1);

final class Turtle
{
    // Kierunek to całkowita liczba stopni, więc skręty nie gromadzą błędów.
    public int $heading = 0;
    private float $x = 0.0;
    private float $y = 0.0;

    public function __construct(private readonly Closure $onVertex) {}

    // Zgłasza początek kroku, dzięki czemu każdy wierzchołek pojawia się raz.
    public function moveForward(float $length): void
    {
        ($this->onVertex)($this->x, $this->y);
        $radians = deg2rad($this->heading);
        $this->x += $length * cos($radians);
        $this->y += $length * sin($radians);
    }
}

// Żółw kończy w tym samym miejscu i kierunku co po prostym kroku.
function traceKochCurve(Turtle $turtle, int $n, float $length): void
{
    if ($n === 0) {
        $turtle->moveForward($length);
        return;
    }
    traceKochCurve($turtle, $n - 1, $length / 3);
    $turtle->heading += 60;
    traceKochCurve($turtle, $n - 1, $length / 3);
    $turtle->heading -= 120;
    traceKochCurve($turtle, $n - 1, $length / 3);
    $turtle->heading += 60;
    traceKochCurve($turtle, $n - 1, $length / 3);
}

function traceKochSnowflake(int $n, float $side, Closure $onVertex): void
{
    $turtle = new Turtle($onVertex);
    for ($i = 0; $i < 3; $i++) {
        traceKochCurve($turtle, $n, $side);
        $turtle->heading -= 120;
    }
}

function printVertex(float $x, float $y): void
{
    printf("%.4F %.4F\n", $x, $y);
}

function main(): void
{
    [$n, $side] = sscanf(stream_get_contents(STDIN), '%d %f');
    traceKochSnowflake($n, $side, printVertex(...));
}

main();
