<?php
// Rysowanie okręgu: algorytm punktu środkowego na obrazie ze znaków.
// Wejście: szerokość, wysokość i q, a potem q okręgów (środek x y, promień).
// Wyjście: obraz, w którym # oznacza piksel okręgu, a kropka tło.
declare(strict_types=1);

final class Image
{
    /** @var list<string> */
    private array $rows;

    public function __construct(private int $width, private int $height)
    {
        $this->rows = array_fill(0, $height, str_repeat('.', $width));
    }

    public function setPixel(int $x, int $y): void
    {
        if ($x >= 0 && $x < $this->width && $y >= 0 && $y < $this->height) {
            $this->rows[$y][$x] = '#';
        }
    }

    public function __toString(): string
    {
        return implode("\n", $this->rows);
    }
}

function drawMidpointCircle(
    Image $image,
    int $centerX,
    int $centerY,
    int $radius,
): void {
    $y = $radius;
    // Ujemna wartość oznacza, że punkt (x + 1, y - 1/2) leży w kole.
    $decision = 1 - $radius;
    for ($x = 0; $x <= $y; $x++) {
        foreach ([[$x, $y], [-$x, $y], [$x, -$y], [-$x, -$y]] as [$dx, $dy]) {
            $image->setPixel($centerX + $dx, $centerY + $dy);
            $image->setPixel($centerX + $dy, $centerY + $dx);
        }
        // Przyrosty liczymy ze współrzędnych sprzed kroku.
        if ($decision < 0) {
            $decision += 2 * $x + 3;
        } else {
            $decision += 2 * ($x - $y) + 5;
            $y--;
        }
    }
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$width, $height] = $numbers;
    $circles = array_chunk(array_slice($numbers, 3), 3);
    $image = new Image($width, $height);
    foreach ($circles as [$centerX, $centerY, $radius]) {
        drawMidpointCircle($image, $centerX, $centerY, $radius);
    }
    echo $image, "\n";
}

main();
