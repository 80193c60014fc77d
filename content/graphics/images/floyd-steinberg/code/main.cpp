// Algorytm Floyda-Steinberga: oddaje szarości czarnymi i białymi pikselami.
// Wejście: obraz w tekstowym formacie PGM (P2).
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

// Komentarz w pliku PGM trwa od znaku # do końca wiersza.
int read_number() {
    while (std::cin >> std::ws && std::cin.peek() == '#') {
        std::string comment;
        std::getline(std::cin, comment);
    }
    int number = 0;
    std::cin >> number;
    return number;
}

int main() {
    std::cin.ignore(2); // Pomijamy napis P2.
    const int width = read_number();
    const int height = read_number();
    const int max_value = read_number();
    Image image(height, std::vector<int>(width));
    for (auto& row : image) {
        for (int& value : row) {
            value = read_number();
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
