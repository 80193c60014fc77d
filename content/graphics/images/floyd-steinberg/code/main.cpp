// Algorytm Floyda-Steinberga: oddaje szarości czarnymi i białymi pikselami.
// Wejście: obraz w tekstowym formacie PGM (P2), bez komentarzy.
// Wyjście: czarno-biały obraz PGM po rozproszeniu błędu.
#include <iostream>
#include <string>
#include <utility>
#include <vector>

using Image = std::vector<std::vector<int>>;

// Zmienia obraz w miejscu.
void apply_floyd_steinberg(Image& image, int max_value) {
    const int width = image[0].size();
    // Kolumna x ma indeks x + 1, a skrajne pola leżą poza obrazem.
    std::vector<double> errors(width + 2);
    for (auto& row : image) {
        std::vector<double> next_errors(width + 2);
        for (int x = 0; x < width; x++) {
            const double value = row[x] + errors[x + 1];
            row[x] = value < max_value / 2.0 ? 0 : max_value;
            // Błąd dostaje prawy sąsiad i trzej dolni, licząc od lewej.
            const double error = value - row[x];
            errors[x + 2] += error * 7 / 16;
            next_errors[x] += error * 3 / 16;
            next_errors[x + 1] += error * 5 / 16;
            next_errors[x + 2] += error / 16;
        }
        errors = std::move(next_errors);
    }
}

int main() {
    std::string signature;
    int width = 0, height = 0, max_value = 0;
    std::cin >> signature >> width >> height >> max_value;
    Image image(height, std::vector<int>(width));
    for (auto& row : image) {
        for (int& value : row) {
            std::cin >> value;
        }
    }
    apply_floyd_steinberg(image, max_value);
    std::cout << "P2\n" << width << ' ' << height << '\n' << max_value << '\n';
    for (const auto& row : image) {
        for (int x = 0; x < width; x++) {
            std::cout << row[x] << (x + 1 < width ? ' ' : '\n');
        }
    }
}
