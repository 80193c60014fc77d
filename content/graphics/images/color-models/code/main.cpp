// Modele barw: przelicza barwę z RGB na HSV i CMYK oraz z powrotem.
// Wejście: q, a potem q wierszy: RGB r g b, HSV h s v albo CMYK c m y k.
// Wyjście: dla barwy RGB jej zapis w HSV i CMYK, dla pozostałych w RGB.
#include <algorithm>
#include <cmath>
#include <iomanip>
#include <iostream>
#include <string>

struct Rgb {
    long r, g, b;
};

struct Hsv {
    double h, s, v;
};

struct Cmyk {
    double c, m, y, k;
};

Hsv convert_rgb_to_hsv(Rgb color) {
    const auto [r, g, b] = color;
    const double high = std::max({r, g, b});
    const double delta = high - std::min({r, g, b});
    // Szarość nie ma odcienia, więc umownie przyjmujemy 0.
    if (delta == 0) {
        return {0, 0, high / 255};
    }
    double hue = 0;
    if (high == r) {
        hue = 60 * (g - b) / delta;
    } else if (high == g) {
        hue = 120 + 60 * (b - r) / delta;
    } else {
        hue = 240 + 60 * (r - g) / delta;
    }
    return {hue < 0 ? hue + 360 : hue, delta / high, high / 255};
}

Rgb round_channels(double r, double g, double b) {
    return {std::lround(r), std::lround(g), std::lround(b)};
}

Rgb convert_hsv_to_rgb(Hsv color) {
    const double high = 255 * color.v;
    const double low = high * (1 - color.s);
    // W każdym wycinku koła barw zmienia się tylko środkowa składowa.
    const int sector = static_cast<int>(color.h / 60);
    const double offset = (high - low) * (color.h / 60 - sector);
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
    const auto [r, g, b] = color;
    const double high = std::max({r, g, b});
    if (high == 0) {
        return {0, 0, 0, 1};
    }
    return {1 - r / high, 1 - g / high, 1 - b / high, 1 - high / 255};
}

Rgb convert_cmyk_to_rgb(Cmyk color) {
    const auto [c, m, y, k] = color;
    const double high = 255 * (1 - k);
    return round_channels(high * (1 - c), high * (1 - m), high * (1 - y));
}

void print_rgb(Rgb color) {
    std::cout << "RGB " << color.r << ' ' << color.g << ' ' << color.b << '\n';
}

void print_conversions(Rgb color) {
    const auto [h, s, v] = convert_rgb_to_hsv(color);
    const auto [c, m, y, k] = convert_rgb_to_cmyk(color);
    std::cout << "HSV " << h << ' ' << s << ' ' << v << '\n';
    std::cout << "CMYK " << c << ' ' << m << ' ' << y << ' ' << k << '\n';
}

int main() {
    int query_count = 0;
    std::cin >> query_count;
    std::cout << std::fixed << std::setprecision(3);
    for (int i = 0; i < query_count; i++) {
        std::string model;
        std::cin >> model;
        if (model == "RGB") {
            Rgb color{};
            std::cin >> color.r >> color.g >> color.b;
            print_conversions(color);
        } else if (model == "HSV") {
            Hsv color{};
            std::cin >> color.h >> color.s >> color.v;
            print_rgb(convert_hsv_to_rgb(color));
        } else {
            Cmyk color{};
            std::cin >> color.c >> color.m >> color.y >> color.k;
            print_rgb(convert_cmyk_to_rgb(color));
        }
    }
}
