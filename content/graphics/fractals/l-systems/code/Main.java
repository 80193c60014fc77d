// L-system: rozwija aksjomat według reguł i zamienia wynik na odcinki.
// Wejście: liczba pokoleń, kąt, aksjomat, liczba reguł i pary: znak, zamiennik.
// Wyjście: rozwinięty napis, a pod nim odcinki x1 y1 x2 y2.
import java.util.ArrayDeque;
import java.util.ArrayList;
import java.util.Deque;
import java.util.HashMap;
import java.util.List;
import java.util.Locale;
import java.util.Map;
import java.util.Scanner;

public class Main {
    // Rekord jest niezmienny, więc dalsze ruchy nie psują stanów na stosie.
    record Turtle(double x, double y, double heading) {
        Turtle moveForward() {
            double nextX = x + Math.cos(Math.toRadians(heading));
            double nextY = y + Math.sin(Math.toRadians(heading));
            return new Turtle(nextX, nextY, heading);
        }

        Turtle turnBy(double degrees) {
            return new Turtle(x, y, heading + degrees);
        }
    }

    record Segment(Turtle start, Turtle end) {}

    static String expandLSystem(String axiom, Map<Character, String> rules,
                                int n) {
        String word = axiom;
        for (int i = 0; i < n; i++) {
            // Piszemy do nowego napisu, więc znaki zmieniają się naraz.
            StringBuilder nextWord = new StringBuilder();
            for (char symbol : word.toCharArray()) {
                String unchanged = String.valueOf(symbol);
                nextWord.append(rules.getOrDefault(symbol, unchanged));
            }
            word = nextWord.toString();
        }
        return word;
    }

    // Nawiasy muszą być sparowane. Na stos trafia położenie razem z kierunkiem.
    static List<Segment> traceTurtle(String word, double angle) {
        List<Segment> segments = new ArrayList<>();
        Deque<Turtle> stack = new ArrayDeque<>();
        Turtle turtle = new Turtle(0, 0, 90);
        for (char symbol : word.toCharArray()) {
            switch (symbol) {
                case 'F' -> {
                    Turtle start = turtle;
                    turtle = turtle.moveForward();
                    segments.add(new Segment(start, turtle));
                }
                case '+' -> turtle = turtle.turnBy(angle);
                case '-' -> turtle = turtle.turnBy(-angle);
                case '[' -> stack.push(turtle);
                case ']' -> turtle = stack.pop();
            }
        }
        return segments;
    }

    static String formatPosition(Turtle turtle) {
        return String.format(Locale.ROOT, "%.4f %.4f", turtle.x(), turtle.y());
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int n = scanner.nextInt();
        double angle = Double.parseDouble(scanner.next());
        String axiom = scanner.next();
        int ruleCount = scanner.nextInt();
        Map<Character, String> rules = new HashMap<>();
        for (int i = 0; i < ruleCount; i++) {
            rules.put(scanner.next().charAt(0), scanner.next());
        }
        String word = expandLSystem(axiom, rules, n);
        System.out.println(word);
        for (Segment segment : traceTurtle(word, angle)) {
            String start = formatPosition(segment.start());
            System.out.println(start + " " + formatPosition(segment.end()));
        }
    }
}
