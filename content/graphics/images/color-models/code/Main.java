// Modele barw: przelicza barwę z RGB na HSV i CMYK oraz z powrotem.
// Wejście: q, a potem q wierszy: RGB r g b, HSV h s v albo CMYK c m y k.
// Wyjście: dla barwy RGB jej zapis w HSV i CMYK, dla pozostałych w RGB.
import java.util.Locale;
import java.util.Scanner;

public class Main {
    record Rgb(int r, int g, int b) {}

    record Hsv(double h, double s, double v) {}

    record Cmyk(double c, double m, double y, double k) {}

    static Hsv convertRgbToHsv(int r, int g, int b) {
        double high = Math.max(r, Math.max(g, b));
        double delta = high - Math.min(r, Math.min(g, b));
        // Szarość nie ma odcienia, więc umownie przyjmujemy 0.
        if (delta == 0) {
            return new Hsv(0, 0, high / 255);
        }
        double hue;
        if (high == r) {
            hue = 60 * (g - b) / delta;
        } else if (high == g) {
            hue = 120 + 60 * (b - r) / delta;
        } else {
            hue = 240 + 60 * (r - g) / delta;
        }
        return new Hsv(hue < 0 ? hue + 360 : hue, delta / high, high / 255);
    }

    static Rgb roundChannels(double r, double g, double b) {
        return new Rgb((int) (r + 0.5), (int) (g + 0.5), (int) (b + 0.5));
    }

    static Rgb convertHsvToRgb(double h, double s, double v) {
        double high = 255 * v;
        double low = high * (1 - s);
        // W każdym wycinku koła barw zmienia się tylko środkowa składowa.
        int sector = (int) (h / 60);
        double offset = (high - low) * (h / 60 - sector);
        return switch (sector % 6) {
            case 0 -> roundChannels(high, low + offset, low);
            case 1 -> roundChannels(high - offset, high, low);
            case 2 -> roundChannels(low, high, low + offset);
            case 3 -> roundChannels(low, high - offset, high);
            case 4 -> roundChannels(low + offset, low, high);
            default -> roundChannels(high, low, high - offset);
        };
    }

    static Cmyk convertRgbToCmyk(int r, int g, int b) {
        double high = Math.max(r, Math.max(g, b));
        if (high == 0) {
            return new Cmyk(0, 0, 0, 1);
        }
        double black = 1 - high / 255;
        return new Cmyk(1 - r / high, 1 - g / high, 1 - b / high, black);
    }

    static Rgb convertCmykToRgb(double c, double m, double y, double k) {
        double high = 255 * (1 - k);
        return roundChannels(high * (1 - c), high * (1 - m), high * (1 - y));
    }

    static void printRgb(Rgb color) {
        System.out.printf("RGB %d %d %d%n", color.r(), color.g(), color.b());
    }

    static void printConversions(int r, int g, int b) {
        Hsv hsv = convertRgbToHsv(r, g, b);
        Cmyk cmyk = convertRgbToCmyk(r, g, b);
        System.out.printf(Locale.ROOT, "HSV %.3f %.3f %.3f%n", hsv.h(), hsv.s(),
                          hsv.v());
        System.out.printf(Locale.ROOT, "CMYK %.3f %.3f %.3f %.3f%n", cmyk.c(),
                          cmyk.m(), cmyk.y(), cmyk.k());
    }

    public static void main(String[] args) {
        Scanner in = new Scanner(System.in).useLocale(Locale.ROOT);
        int queryCount = in.nextInt();
        for (int i = 0; i < queryCount; i++) {
            String model = in.next();
            if (model.equals("RGB")) {
                printConversions(in.nextInt(), in.nextInt(), in.nextInt());
            } else if (model.equals("HSV")) {
                printRgb(convertHsvToRgb(in.nextDouble(), in.nextDouble(),
                                         in.nextDouble()));
            } else {
                printRgb(convertCmykToRgb(in.nextDouble(), in.nextDouble(),
                                          in.nextDouble(), in.nextDouble()));
            }
        }
    }
}
