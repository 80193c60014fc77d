// Operator Sobela: wyznacza siłę krawędzi w każdym pikselu obrazu.
// Wejście: obraz w tekstowym formacie PGM (P2).
// Wyjście: obraz PGM z długościami gradientu podzielonymi przez 4.
#include <algorithm>
#include <cmath>
#include <iostream>
#include <string>
#include <vector>

using Image = std::vector<std::vector<int>>;

// Powielamy skrajne piksele, żeby brzeg obrazu nie udawał krawędzi.
int get_pixel(const Image& image, int y, int x) {
    const auto& row = image[std::clamp<int>(y, 0, image.size() - 1)];
    return row[std::clamp<int>(x, 0, row.size() - 1)];
}

double compute_magnitude(const Image& image, int y, int x) {
    int gx = 0;
    int gy = 0;
    for (int i = -1; i <= 1; i++) {
        const int weight = i == 0 ? 2 : 1;
        gx += weight * get_pixel(image, y + i, x + 1);
        gx -= weight * get_pixel(image, y + i, x - 1);
        gy += weight * get_pixel(image, y + 1, x + i);
        gy -= weight * get_pixel(image, y - 1, x + i);
    }
    return std::sqrt(gx * gx + gy * gy);
}

Image apply_sobel(const Image& image, int max_value) {
    const int height = image.size();
    const int width = image[0].size();
    Image edges(height, std::vector<int>(width));
    for (int y = 0; y < height; y++) {
        for (int x = 0; x < width; x++) {
            // Dzielimy przez sumę wag 1 + 2 + 1, by wrócić do skali jasności.
            const double strength = compute_magnitude(image, y, x) / 4;
            edges[y][x] = std::min<int>(std::lround(strength), max_value);
        }
    }
    return edges;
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
    std::cout << "P2\n" << width << ' ' << height << '\n' << max_value << '\n';
    for (const auto& row : apply_sobel(image, max_value)) {
        for (int x = 0; x < width; x++) {
            std::cout << row[x] << (x + 1 < width ? ' ' : '\n');
        }
    }
}
