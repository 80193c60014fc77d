// Operator Sobela: wyznacza siłę krawędzi w każdym pikselu obrazu.
// Wejście: obraz w tekstowym formacie PGM (P2), bez komentarzy.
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
    std::cout << "P2\n" << width << ' ' << height << '\n' << max_value << '\n';
    for (const auto& row : apply_sobel(image, max_value)) {
        for (int x = 0; x < width; x++) {
            std::cout << row[x] << (x + 1 < width ? ' ' : '\n');
        }
    }
}
