// Szybka transformata Fouriera i oparte na niej mnożenie wielomianów.
// Wejście: długości obu wielomianów, potem współczynniki od wyrazu wolnego.
// Wyjście: współczynniki iloczynu w jednym wierszu.
import java.util.Arrays;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    record Complex(double re, double im) {
        Complex add(Complex other) {
            return new Complex(re + other.re, im + other.im);
        }

        Complex subtract(Complex other) {
            return new Complex(re - other.re, im - other.im);
        }

        Complex multiply(Complex other) {
            double productRe = re * other.re - im * other.im;
            double productIm = re * other.im + im * other.re;
            return new Complex(productRe, productIm);
        }
    }

    static int reverseBits(int index, int n) {
        int bitCount = Integer.numberOfTrailingZeros(n);
        return Integer.reverse(index) >>> (Integer.SIZE - bitCount);
    }

    // Długość ciągu musi być potęgą dwójki.
    static Complex[] fft(Complex[] a, boolean inverse) {
        int n = a.length;
        double angle = (inverse ? 2 : -2) * Math.PI / n;
        // Każdy pierwiastek liczymy osobno, żeby błędy się nie kumulowały.
        Complex[] roots = new Complex[n / 2];
        for (int k = 0; k < roots.length; k++) {
            roots[k] = new Complex(Math.cos(angle * k), Math.sin(angle * k));
        }
        Complex[] y = new Complex[n];
        Arrays.setAll(y, j -> a[reverseBits(j, n)]);
        // Bloki długości `half` są już gotowymi transformatami.
        for (int half = 1; half < n; half *= 2) {
            int stride = n / (2 * half);
            for (int start = 0; start < n; start += 2 * half) {
                for (int k = 0; k < half; k++) {
                    Complex p = y[start + k];
                    Complex t = roots[k * stride].multiply(y[start + k + half]);
                    y[start + k] = p.add(t);
                    y[start + k + half] = p.subtract(t);
                }
            }
        }
        if (inverse) {
            Arrays.setAll(y, j -> new Complex(y[j].re() / n, y[j].im() / n));
        }
        return y;
    }

    static Complex[] evaluateAtRoots(int[] a, int n) {
        Complex[] padded = new Complex[n];
        Arrays.setAll(padded, j -> new Complex(j < a.length ? a[j] : 0, 0));
        return fft(padded, false);
    }

    static long[] multiplyPolynomials(int[] a, int[] b) {
        // Transformata musi pomieścić wszystkie współczynniki iloczynu.
        long[] product = new long[a.length + b.length - 1];
        int n = 1;
        while (n < product.length) {
            n *= 2;
        }
        Complex[] aValues = evaluateAtRoots(a, n);
        Complex[] bValues = evaluateAtRoots(b, n);
        Complex[] values = new Complex[n];
        Arrays.setAll(values, k -> aValues[k].multiply(bValues[k]));
        Complex[] coefficients = fft(values, true);
        Arrays.setAll(product, j -> Math.round(coefficients[j].re()));
        return product;
    }

    static int[] readPolynomial(Scanner scanner, int length) {
        int[] coefficients = new int[length];
        for (int j = 0; j < length; j++) {
            coefficients[j] = Integer.parseInt(scanner.next());
        }
        return coefficients;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int aLength = scanner.nextInt();
        int bLength = scanner.nextInt();
        int[] a = readPolynomial(scanner, aLength);
        int[] b = readPolynomial(scanner, bLength);
        StringJoiner line = new StringJoiner(" ");
        for (long coefficient : multiplyPolynomials(a, b)) {
            line.add(Long.toString(coefficient));
        }
        System.out.println(line);
    }
}
