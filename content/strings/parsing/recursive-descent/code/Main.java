// Metoda zejść rekurencyjnych: kalkulator z działaniami + - * / i nawiasami.
// Wejście: q, a potem q wyrażeń, po jednym w wierszu.
// Wyjście: wartość każdego wyrażenia albo BRAK i indeks błędu.
import java.text.ParseException;
import java.util.Locale;
import java.util.Scanner;

public class Main {
    static class RecursiveDescentParser {
        private final String text;
        private int index; // Pierwszy nieprzeczytany znak.

        RecursiveDescentParser(String text) {
            this.text = text;
        }

        double evaluateText() throws ParseException {
            double value = parseExpression();
            if (index < text.length()) {
                throw new ParseException("expected end of text", index);
            }
            return value;
        }

        private double parseExpression() throws ParseException {
            // Pętla zamiast rekurencji daje łączność lewostronną.
            double value = parseTerm();
            while (true) {
                if (acceptSymbol('+')) {
                    value += parseTerm();
                } else if (acceptSymbol('-')) {
                    value -= parseTerm();
                } else {
                    return value;
                }
            }
        }

        private double parseTerm() throws ParseException {
            double value = parseFactor();
            while (true) {
                if (acceptSymbol('*')) {
                    value *= parseFactor();
                } else if (acceptSymbol('/')) {
                    int operatorIndex = index - 1;
                    double divisor = parseFactor();
                    if (divisor == 0) {
                        throw new ParseException("divisor is 0", operatorIndex);
                    }
                    value /= divisor;
                } else {
                    return value;
                }
            }
        }

        private double parseFactor() throws ParseException {
            if (acceptSymbol('-')) {
                return -parseFactor();
            }
            if (acceptSymbol('(')) {
                double value = parseExpression();
                if (!acceptSymbol(')')) {
                    throw new ParseException("expected ')'", index);
                }
                return value;
            }
            return parseNumber();
        }

        private double parseNumber() throws ParseException {
            int start = index;
            while (peekSymbol() >= '0' && peekSymbol() <= '9') {
                index++;
            }
            if (index == start) {
                throw new ParseException("expected a digit", start);
            }
            return Double.parseDouble(text.substring(start, index));
        }

        private boolean acceptSymbol(char expected) {
            // Spacje pomijamy także wtedy, gdy znak za nimi nie pasuje.
            while (peekSymbol() == ' ') {
                index++;
            }
            if (peekSymbol() != expected) {
                return false;
            }
            index++;
            return true;
        }

        private char peekSymbol() {
            return index < text.length() ? text.charAt(index) : '\0';
        }
    }

    public static void main(String[] args) {
        Scanner input = new Scanner(System.in);
        int queryCount = Integer.parseInt(input.nextLine().trim());
        for (int i = 0; i < queryCount; i++) {
            var parser = new RecursiveDescentParser(input.nextLine());
            try {
                System.out.printf(Locale.ROOT, "%.4f%n", parser.evaluateText());
            } catch (ParseException error) {
                System.out.println("BRAK " + error.getErrorOffset());
            }
        }
    }
}
