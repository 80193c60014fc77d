// Rysowanie okręgu: algorytm punktu środkowego na obrazie ze znaków.
// Wejście: szerokość, wysokość i q, a potem q okręgów (środek x y, promień).
// Wyjście: obraz, w którym # oznacza piksel okręgu, a kropka tło.
import java.util.Arrays;
import java.util.Scanner;

public class Main {
    record Point(int x, int y) {}

    static void setPixel(char[][] image, int x, int y) {
        if (y >= 0 && y < image.length && x >= 0 && x < image[y].length) {
            image[y][x] = '#';
        }
    }

    static void setMirroredPixels(char[][] image, Point center, int dx,
                                  int dy) {
        setPixel(image, center.x() + dx, center.y() + dy);
        setPixel(image, center.x() - dx, center.y() + dy);
        setPixel(image, center.x() + dx, center.y() - dy);
        setPixel(image, center.x() - dx, center.y() - dy);
    }

    static void drawMidpointCircle(char[][] image, Point center, int radius) {
        int y = radius;
        // Ujemna wartość oznacza, że punkt (x + 1, y - 1/2) leży w kole.
        int decision = 1 - radius;
        for (int x = 0; x <= y; x++) {
            setMirroredPixels(image, center, x, y);
            setMirroredPixels(image, center, y, x);
            // Przyrosty liczymy ze współrzędnych sprzed kroku.
            if (decision < 0) {
                decision += 2 * x + 3;
            } else {
                decision += 2 * (x - y) + 5;
                y--;
            }
        }
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int width = scanner.nextInt();
        int height = scanner.nextInt();
        int circleCount = scanner.nextInt();
        char[][] image = new char[height][width];
        for (char[] row : image) {
            Arrays.fill(row, '.');
        }
        for (int i = 0; i < circleCount; i++) {
            Point center = new Point(scanner.nextInt(), scanner.nextInt());
            int radius = scanner.nextInt();
            drawMidpointCircle(image, center, radius);
        }
        for (char[] row : image) {
            System.out.println(row);
        }
    }
}
