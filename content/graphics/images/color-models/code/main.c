// Modele barw: przelicza barwę z RGB na HSV i CMYK oraz z powrotem.
// Wejście: q, a potem q wierszy: RGB r g b, HSV h s v albo CMYK c m y k.
// Wyjście: dla barwy RGB jej zapis w HSV i CMYK, dla pozostałych w RGB.
#include <math.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

typedef struct {
    int r, g, b;
} Rgb;

typedef struct {
    double h, s, v;
} Hsv;

typedef struct {
    double c, m, y, k;
} Cmyk;

Hsv convert_rgb_to_hsv(Rgb color) {
    double high = fmax(color.r, fmax(color.g, color.b));
    double delta = high - fmin(color.r, fmin(color.g, color.b));
    // Szarość nie ma odcienia, więc umownie przyjmujemy 0.
    if (delta == 0) {
        return (Hsv){0, 0, high / 255};
    }
    double hue;
    if (high == color.r) {
        hue = 60 * (color.g - color.b) / delta;
    } else if (high == color.g) {
        hue = 120 + 60 * (color.b - color.r) / delta;
    } else {
        hue = 240 + 60 * (color.r - color.g) / delta;
    }
    return (Hsv){hue < 0 ? hue + 360 : hue, delta / high, high / 255};
}

static Rgb round_channels(double r, double g, double b) {
    return (Rgb){(int)round(r), (int)round(g), (int)round(b)};
}

Rgb convert_hsv_to_rgb(Hsv color) {
    double high = 255 * color.v;
    double low = high * (1 - color.s);
    // W każdym wycinku koła barw zmienia się tylko środkowa składowa.
    int sector = (int)(color.h / 60);
    double offset = (high - low) * (color.h / 60 - sector);
    switch (sector % 6) {
        case 0:
            return round_channels(high, low + offset, low);
        case 1:
            return round_channels(high - offset, high, low);
        case 2:
            return round_channels(low, high, low + offset);
        case 3:
            return round_channels(low, high - offset, high);
        case 4:
            return round_channels(low + offset, low, high);
        default:
            return round_channels(high, low, high - offset);
    }
}

Cmyk convert_rgb_to_cmyk(Rgb color) {
    double high = fmax(color.r, fmax(color.g, color.b));
    if (high == 0) {
        return (Cmyk){0, 0, 0, 1};
    }
    return (Cmyk){1 - color.r / high, 1 - color.g / high, 1 - color.b / high,
                  1 - high / 255};
}

Rgb convert_cmyk_to_rgb(Cmyk color) {
    double high = 255 * (1 - color.k);
    return round_channels(high * (1 - color.c), high * (1 - color.m),
                          high * (1 - color.y));
}

static bool answer_query(const char *model) {
    Rgb rgb;
    Hsv hsv;
    Cmyk cmyk;
    if (strcmp(model, "RGB") == 0) {
        if (scanf("%d %d %d", &rgb.r, &rgb.g, &rgb.b) != 3) {
            return false;
        }
        hsv = convert_rgb_to_hsv(rgb);
        cmyk = convert_rgb_to_cmyk(rgb);
        printf("HSV %.3f %.3f %.3f\n", hsv.h, hsv.s, hsv.v);
        printf("CMYK %.3f %.3f %.3f %.3f\n", cmyk.c, cmyk.m, cmyk.y, cmyk.k);
        return true;
    }
    if (strcmp(model, "HSV") == 0) {
        if (scanf("%lf %lf %lf", &hsv.h, &hsv.s, &hsv.v) != 3) {
            return false;
        }
        rgb = convert_hsv_to_rgb(hsv);
    } else {
        if (scanf("%lf %lf %lf %lf", &cmyk.c, &cmyk.m, &cmyk.y, &cmyk.k) != 4) {
            return false;
        }
        rgb = convert_cmyk_to_rgb(cmyk);
    }
    printf("RGB %d %d %d\n", rgb.r, rgb.g, rgb.b);
    return true;
}

int main(void) {
    int query_count;
    if (scanf("%d", &query_count) != 1) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < query_count; i++) {
        char model[5];
        if (scanf("%4s", model) != 1 || !answer_query(model)) {
            return EXIT_FAILURE;
        }
    }
    return EXIT_SUCCESS;
}
